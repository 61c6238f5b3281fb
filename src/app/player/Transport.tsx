import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../core/i18n';
import { formatTime } from '../../core/time';
import { IconButton } from '../components/Button';
import { Choice } from '../components/Chip';
import { Dialog } from '../components/Dialog';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { makeStyles, RADIUS, SPACE, TARGET } from '../theme';
import type { Clock } from './clock';
import { RATES, type Player } from './player';
import { usePlayerState } from './use-player';

interface Props {
  readonly player: Player;
  readonly clock?: Clock;
  /** Puts Previous and Next around the play button, in place of the frame steps. */
  readonly onJump?: (by: 1 | -1) => void;
  /** Leaves out the buttons around Play, for a narrow place. */
  readonly compact?: boolean;
  /** More buttons, at the end. */
  readonly children?: ReactNode;
}

const jumps = () => ({
  [-1]: { icon: SkipBack, label: i18n.t('Previous clip') },
  1: { icon: SkipForward, label: i18n.t('Next clip') },
});
const frameSteps = () => ({
  [-1]: { icon: StepBack, label: i18n.t('One frame back') },
  1: { icon: StepForward, label: i18n.t('One frame on') },
});

export function Transport({ player, clock, onJump, compact, children }: Props): ReactElement {
  const styles = useStyles();
  const step = (by: 1 | -1): ReactNode => {
    if (compact) return null;
    const button = (onJump ? jumps() : frameSteps())[by];
    const onPress = (): unknown => (onJump ? onJump(by) : player.stepFrames(by));
    return <IconButton repeats filled={!!onJump} {...button} onPress={onPress} />;
  };
  return (
    <View style={styles.bar}>
      {step(-1)}
      <PlayButton player={player} />
      {step(1)}
      <Time player={player} clock={clock} />
      <Speed player={player} />
      {children}
    </View>
  );
}

export function PlayButton({ player }: Pick<Props, 'player'>): ReactElement {
  const playing = usePlayerState(player, (state) => state.playing);
  return (
    <IconButton
      filled
      icon={playing ? Pause : Play}
      label={playing ? i18n.t('Pause') : i18n.t({ id: 'Play (a video)', message: 'Play' })}
      onPress={() => player.toggle()}
    />
  );
}

/** Hundredths tell one frame from the next, but would only flicker while it plays. */
function Time({ player, clock }: Props): ReactElement {
  const styles = useStyles();
  const time = usePlayerState(player, ({ timeMs, playing }) =>
    formatTime(clock?.fromMatch(timeMs) ?? timeMs, playing ? 0 : 2),
  );
  return (
    <Text testID="playhead-time" variant="figure" numberOfLines={1} style={styles.time}>
      {time}
    </Text>
  );
}

/** "0.5×". */
export const formatRate = (rate: number): string => `${i18n.number(rate)}×`;

function Speed({ player }: Props): ReactElement {
  const styles = useStyles();
  const rate = usePlayerState(player, (state) => state.rate);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={i18n.t('Speed, {rate}', { rate: formatRate(rate) })}
        onPress={() => setChoosing(true)}
        style={({ pressed }) => [styles.speed, pressed && styles.pressed]}
      >
        <Text variant="label">{formatRate(rate)}</Text>
      </Pressable>
      {choosing && (
        <Dialog title={i18n.t('Playback speed')} onClose={() => setChoosing(false)}>
          <Choice
            label={i18n.t('Playback speed')}
            options={RATES.map((value: number) => ({ value, label: formatRate(value) }))}
            value={rate}
            onChange={(chosen) => {
              player.setRate(chosen);
              setChoosing(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
  },
  time: { flexGrow: 1, paddingLeft: SPACE.xs },
  speed: {
    borderRadius: RADIUS.pill,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colours.fill },
}));
