import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { i18n } from '../../core/i18n';
import { clamp } from '../../core/maths';
import { formatTime } from '../../core/time';
import { Track } from '../components/Track';
import { makeStyles, RADIUS } from '../theme';
import { matchClock, type Clock } from './clock';
import type { Player } from './player';
import { usePlayerState, usePlayerValue } from './use-player';

interface Props {
  readonly player: Player;
  readonly label: string;
  readonly clock?: Clock;
  /** A thin line with a round knob, for a short stretch that needs no marks. */
  readonly slim?: boolean;
  /** After a drag it plays on, if it was playing before. Otherwise it stays on that frame. */
  readonly resumes?: boolean;
  /** Marks inside the track. Place them by a percentage of its width. */
  readonly children?: ReactNode;
}

const KNOB = 4;
const SLIM_KNOB = 14;
const STEP_MS = 5000;
const END_MS = 250;

/** The whole recording, or the whole reel, as one track to tap or drag along. */
export function Scrubber({
  player,
  label,
  slim,
  resumes,
  children,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const clock = useMemo(() => props.clock ?? matchClock(player), [props.clock, player]);
  const { durationMs } = clock;
  const seconds = usePlayerState(player, ({ timeMs }) => Math.floor(clock.fromMatch(timeMs) / 1e3));

  const travel = useSharedValue(0);
  const share = usePlayerValue(
    player,
    useCallback(({ timeMs }) => clock.fromMatch(timeMs) / Math.max(1, clock.durationMs), [clock]),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: share.get() * travel.get() }],
  }));

  const timeAt = (at: number): number => clock.toMatch(at * durationMs);
  const skip = (byMs: number): void =>
    player.seek(clock.toMatch(clamp(clock.fromMatch(player.timeMs) + byMs, 0, durationMs)));
  const interrupted = useRef(false);
  const drag = (at: number): void => {
    interrupted.current ||= player.store.getState().playing;
    player.scrub(timeAt(at));
  };
  const release = (): void => {
    player.endScrub();
    // Played from its very end, a player would start all over.
    const isAtEnd = durationMs - clock.fromMatch(player.timeMs) < END_MS;
    if (resumes && interrupted.current && !isAtEnd) player.play();
    interrupted.current = false;
  };
  const text = i18n.t('{time} of {duration}', {
    time: formatTime(seconds * 1000),
    duration: formatTime(durationMs),
  });
  return (
    <Track
      label={label}
      value={{ min: 0, max: Math.ceil(durationMs / 1000), now: seconds, text }}
      knob={slim ? SLIM_KNOB : KNOB}
      onDrag={drag}
      onRelease={release}
      onJump={(at) => player.seek(timeAt(at))}
      onStep={(direction) => skip(direction * Math.min(STEP_MS, durationMs / 10))}
      onMeasure={(pixels) => travel.set(pixels)}
      style={styles.target}
    >
      <View style={[styles.track, slim && styles.slimTrack]}>{children}</View>
      <Animated.View style={[styles.knob, slim && styles.slimKnob, placed]} />
    </Track>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { justifyContent: 'center' },
  slimTrack: { height: 4, backgroundColor: colours.outline },
  slimKnob: { width: SLIM_KNOB, height: SLIM_KNOB },
  track: {
    height: 16,
    borderRadius: RADIUS.s,
    overflow: 'hidden',
    backgroundColor: colours.fill,
    pointerEvents: 'none',
  },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: 28,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
}));
