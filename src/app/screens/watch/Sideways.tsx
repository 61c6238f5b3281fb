import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UndoRedo } from '../../components/UndoRedo';
import type { Tag } from '../../../core/tags';
import { ToastArea } from '../../components/Toasts';
import { useScreenReader } from '../../platform/screen-reader';
import { ScoreLine } from '../../scoreboard/ScoreLine';
import { makeStyles, RADIUS, SPACE, TARGET, useLayout } from '../../theme';
import {
  CloseButton,
  FilterButton,
  FullScreenButton,
  RallyTools,
  StepButtons,
  ViewTools,
} from './buttons';
import { useControls, useControlsState } from './controls-state';
import { EndCard } from './EndCard';
import { Fading } from './Fading';
import { QuickTag, STAR_SIZE, StarButton, Tags } from './MarkButtons';
import { useWatch, useWatchState } from './session';
import { SpotlightPanel } from './SpotlightPanel';
import { NoteCaption, Position, RallyScrubber } from './Whereabouts';

interface Props {
  readonly offered: readonly Tag[];
  readonly keys: ReactNode;
}

/**
 * The controls over a picture that fills the screen. They keep to its sides and its foot, since the
 * ball flies along the top. All fade but the Star, one tag, the score and the position.
 */
export function Sideways({ offered, keys }: Props): ReactElement {
  const styles = useStyles();
  const controls = useControls();
  const { short } = useLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const empty = useWatchState(({ entries }) => entries.length === 0);
  const placing = useWatchState(({ spotlight }) => spotlight !== null);
  const hasScreenReader = useScreenReader();
  useEffect(
    () => (hasScreenReader ? undefined : controls.startFading()),
    [controls, hasScreenReader],
  );

  const frame = [styles.frame, { top, left, right, bottom }];
  // The picture is still, and the players are in its lower part.
  if (placing) {
    return (
      <View style={frame}>
        <View style={styles.middle}>
          <View style={[styles.plate, styles.spotlight]}>
            <SpotlightPanel flat offered={offered} />
          </View>
          {keys}
          <ToastArea />
        </View>
      </View>
    );
  }
  return (
    <View style={frame}>
      <View style={styles.rail}>
        <Fading style={styles.plate}>
          <CloseButton />
          {!short && <FullScreenButton />}
          {keys}
        </Fading>
        <Fading style={styles.plate}>
          <FilterButton />
          <UndoRedo withRedo={false} />
          {!empty && <ViewTools />}
        </Fading>
      </View>
      <Middle offered={empty ? null : offered} />
      <View style={[styles.rail, styles.thumbRail]}>
        {!empty && (
          <>
            <Fading style={styles.plate}>
              <RallyTools />
            </Fading>
            <QuickTag offered={offered} />
            <StarButton />
          </>
        )}
      </View>
    </View>
  );
}

/** Between the rails. `offered` is null while there is no rally to show controls for. */
function Middle({ offered }: { readonly offered: readonly Tag[] | null }): ReactElement {
  const styles = useStyles();
  const { player } = useWatch();
  const { short } = useLayout();
  const idle = useControlsState((state) => state.idle);
  const [tagsHeight, setTagsHeight] = useState(0);
  return (
    <View style={styles.middle}>
      {/* The note and messages drop into the tags' place once those have faded. */}
      <View style={[styles.open, idle && { marginBottom: -tagsHeight - SPACE.s }]}>
        <NoteCaption large={!short} />
        <EndCard />
        <ToastArea />
      </View>
      {offered && (
        <>
          <View
            style={[styles.tags, short && styles.wholeWidth]}
            onLayout={({ nativeEvent }) => setTagsHeight(nativeEvent.layout.height)}
          >
            <Fading style={styles.plate}>
              <Tags offered={offered} layout={short ? 'line' : 'wrap'} />
            </Fading>
          </View>
          <View style={styles.foot}>
            <View style={styles.transportPlace}>
              <Fading style={[styles.plate, styles.transport]}>
                <StepButtons />
                <RallyScrubber />
              </Fading>
            </View>
            <View style={[styles.plate, styles.status, !short && styles.roomy]}>
              <ScoreLine player={player} large={!short} />
              <Position brief={short} />
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    gap: SPACE.xs,
    padding: SPACE.xs,
    pointerEvents: 'box-none',
  },
  rail: {
    width: STAR_SIZE,
    gap: SPACE.s,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  thumbRail: { justifyContent: 'flex-end' },
  middle: { flex: 1, gap: SPACE.xs, pointerEvents: 'box-none' },
  open: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  // Nearly opaque, so that the words keep their contrast over a bright floor.
  plate: { overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: `${colours.background}E0` },
  tags: { alignSelf: 'flex-start', maxWidth: '100%', pointerEvents: 'box-none' },
  wholeWidth: { width: '100%' },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs, pointerEvents: 'box-none' },
  transportPlace: { flex: 1, minWidth: 5 * TARGET, pointerEvents: 'box-none' },
  transport: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.l },
  status: {
    flexShrink: 1,
    maxWidth: '60%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingHorizontal: SPACE.m,
  },
  roomy: { gap: SPACE.xl, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.m },
  spotlight: { width: '100%', maxWidth: 720, alignSelf: 'center' },
}));
