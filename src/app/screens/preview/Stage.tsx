import CircleDot from 'lucide-react-native/icons/circle-dot';
import Move from 'lucide-react-native/icons/move';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { itemAt } from '../../../core/reel/items';
import { showsAll } from '../../../core/reel/placement';
import type { ReelPlan } from '../../../core/reel/plan';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { Tool } from '../../components/Tool';
import { Keys } from '../../keys';
import { PlayButton, playerKeys, Scrubber, Transport } from '../../player';
import { ReelView, useAtPlayhead, useReelClock, useShownPlan } from '../../player/reel';
import { useRoutes } from '../../routes';
import { notifyError } from '../../state/notices';
import { openProject } from '../../state/project';
import { makeStyles, SPACE, TARGET, useLayout } from '../../theme';
import { Aiming, PlacingSpotlight } from './Adjusting';
import type { Preview } from './use-preview';
import { useRallyEdits } from './use-rally-edits';

interface Props {
  readonly preview: Preview;
  /** Previous and Next show on a phone too. */
  readonly withTransport?: boolean;
  /** Tells of a change to a project, which matters where that is not the open one. */
  readonly onEdited?: (projectId: string) => void;
  /** Takes the place of Spotlight and Aim. */
  readonly tool?: ReactElement;
}

/** The most of an upright phone's height that the picture takes: alone, and over a form. */
const [PICTURE_SHARE, SMALL_PICTURE_SHARE] = [0.42, 0.34];
/** More marks than this would only grey the track. */
const MOST_MARKS = 60;

function isCroppedAt(plan: ReelPlan | null, reelMs: number): boolean {
  const item = plan && itemAt(plan.items, reelMs);
  return !!item && !showsAll(item);
}

/** A reel's picture with its controls, and the tools for the rally that it shows. */
export function Stage({ preview, withTransport, onEdited, tool }: Props): ReactElement {
  const { player, isAside } = preview;
  const styles = useStyles();
  const navigation = useRoutes();
  const { wide, short } = useLayout();
  const window = useWindowDimensions();
  const plan = useShownPlan(player);
  const clock = useReelClock(player);
  const edits = useRallyEdits(player, isAside ? null : preview.reel, onEdited);
  const isCropped = useAtPlayhead(player, isCroppedAt);
  const [wanted, setWanted] = useState<'spotlight' | 'aim' | null>(null);
  const mode = edits && (wanted !== 'aim' || isCropped) ? wanted : null;
  if (wanted !== mode) setWanted(null);

  const begin = (next: typeof wanted): void => {
    player.pause();
    setWanted(next);
  };
  const end = (): void => setWanted(null);
  const find = (projectId: string): void =>
    void openProject(projectId).then(() => navigation.navigate('Relink'), notifyError);

  const tools = (
    <>
      <Tool
        icon={Star}
        label={i18n.t({ id: 'Star (give a rally a star)', message: 'Star' })}
        aria-label={
          edits?.clip.starred
            ? i18n.t('Remove the star')
            : i18n.t({ id: 'Star (give a rally a star)', message: 'Star' })
        }
        filled={edits?.clip.starred}
        colour={edits?.clip.starred ? 'star' : undefined}
        disabled={!edits}
        onPress={() => edits?.star()}
      />
      {tool}
      {!tool && preview.reel.spec.spotlights && (
        <Tool
          icon={CircleDot}
          label={i18n.t({ id: 'Spotlight (a ring round a player)', message: 'Spotlight' })}
          colour={edits?.hasSpotlight ? 'accentText' : undefined}
          disabled={!edits}
          style={styles.wideTool}
          onPress={() => begin('spotlight')}
        />
      )}
      {!tool && plan && !plan.items.every(showsAll) && (
        <Tool
          icon={Move}
          label={i18n.t({ id: 'Aim (move the crop)', message: 'Aim' })}
          colour={edits?.clip.aim ? 'accentText' : undefined}
          disabled={!edits || !isCropped}
          onPress={() => begin('aim')}
        />
      )}
    </>
  );
  const prompt = (words: string, buttons: ReactNode): ReactElement => (
    <>
      <Text variant="tag" role="status" style={styles.prompt}>
        {words}
      </Text>
      {buttons}
    </>
  );
  const isRoomy = wide && !short;
  const hasTransport = isRoomy || (withTransport && !short);
  // A sideways phone has no height for a second line, but width for more buttons on the first.
  const hasJumps = withTransport && short;
  const aspect = plan?.items.length ? plan.width / plan.height : 16 / 9;
  const share = withTransport || mode ? PICTURE_SHARE : SMALL_PICTURE_SHARE;
  const height = Math.min(window.width / aspect, window.height * share);
  const entries = plan && plan.entries.length <= MOST_MARKS ? plan.entries : [];

  return (
    <>
      <ReelView player={player} onFind={find} style={wide ? styles.fill : { height }}>
        {(picture) =>
          edits &&
          (mode === 'aim' ? (
            <Aiming {...{ player, picture }} onAim={edits.aim} />
          ) : (
            mode === 'spotlight' && (
              <PlacingSpotlight
                {...{ player, picture }}
                onPlace={(tapped) => (edits.placeSpotlight(tapped), end())}
              />
            )
          ))
        }
      </ReelView>
      <View style={styles.bar}>
        {edits && mode === 'spotlight' ? (
          prompt(
            i18n.t('Tap the player. The reel stops there for a second.'),
            <>
              {edits.hasSpotlight && (
                <Button
                  label={i18n.t('Remove')}
                  onPress={() => (edits.removeSpotlights(), end())}
                />
              )}
              <Button label={i18n.t('Cancel')} onPress={end} />
            </>,
          )
        ) : edits && mode === 'aim' ? (
          prompt(
            i18n.t('Drag the picture to aim this rally.'),
            <>
              {edits.clip.aim && (
                <Button label={i18n.t('Follow the play')} onPress={() => edits.aim(null)} />
              )}
              <Button label={i18n.t('Done')} onPress={end} />
            </>,
          )
        ) : (
          <>
            {hasJumps && (
              <IconButton
                repeats
                filled
                icon={SkipBack}
                label={i18n.t('Previous clip')}
                onPress={() => player.jump(-1)}
              />
            )}
            {!hasTransport && <PlayButton player={player} />}
            {hasJumps && (
              <IconButton
                repeats
                filled
                icon={SkipForward}
                label={i18n.t('Next clip')}
                onPress={() => player.jump(1)}
              />
            )}
            <View style={[styles.fill, hasTransport && styles.inset]}>
              <Scrubber player={player} clock={clock} label={i18n.t('Position in the reel')}>
                {entries.map(({ reel }) => (
                  <View
                    key={reel.startMs}
                    style={[styles.mark, { left: `${(100 * reel.startMs) / clock.durationMs}%` }]}
                  />
                ))}
              </Scrubber>
            </View>
            {isAside ? <Badge label={i18n.t('Not in the reel')} /> : !isRoomy && tools}
          </>
        )}
      </View>
      {hasTransport && (
        <Transport player={player} clock={clock} onJump={(by) => player.jump(by)}>
          {isRoomy && tools}
          <Keys withButton actions={keysOf(preview, edits?.star)} />
        </Transport>
      )}
      {!hasTransport && <Keys actions={keysOf(preview, edits?.star)} />}
    </>
  );
}

const keysOf = ({ player }: Preview, star?: () => void) => ({
  ...playerKeys(player),
  previous: () => player.jump(-1),
  next: () => player.jump(1),
  star: () => star?.(),
});

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  bar: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
  },
  inset: { paddingLeft: SPACE.m, paddingRight: SPACE.s },
  prompt: { flex: 1, paddingLeft: SPACE.m },
  wideTool: { paddingHorizontal: SPACE.xs },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colours.background },
}));
