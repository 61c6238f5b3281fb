import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../../../core/maths';
import type { Span } from '../../../../core/span';
import { MIN_CLIP_MS } from '../../../../core/timeline/clip';
import { useProject } from '../../../state/project';
import { useSettledProject } from '../../../state/settled-project';
import { LINE, makeStyles, TARGET } from '../../../theme';
import { shownSpan, type Edge } from '../clips';
import { useSelectedClip, useSession, useSettledSelection } from '../use-session';
import { dragEdge, dropEdge } from '../trims';
import { Finger } from '../../../timeline/finger';
import { xOf, type Scale } from '../../../timeline/window';

const GRIP = 14;
/** Most of a handle's target lies outside the clip, which leaves the inside for scrubbing. */
const INSIDE = 10;
/** Zoomed out beyond this, grips would hide the neighbours, and a slip would trim minutes. */
const NARROWEST_CLIP = 20;

/** A frame around the selected clip, with a grip at each end. */
export function Handles({ scale, height }: { scale: Scale; height: number }): ReactElement | null {
  const styles = useStyles();
  const clip = useSelectedClip();
  const project = useProject();
  // Judged by the clip as it was grabbed, so that a grip never vanishes under the finger.
  const grabbed = useSettledSelection();
  const settled = useSettledProject();
  if (!clip || !grabbed) return null;
  const { startMs, endMs } = shownSpan(settled, grabbed);
  const gripped = xOf(scale, endMs) - xOf(scale, startMs) >= NARROWEST_CLIP;
  const span = shownSpan(project, clip);
  const [left, right] = [span.startMs, span.endMs].map((timeMs) =>
    clamp(xOf(scale, timeMs), -TARGET, scale.width + TARGET),
  ) as [number, number];
  const starts = { startMs: project.gameStartMs, endMs: span.endMs - MIN_CLIP_MS };
  const ends = { startMs: span.startMs + MIN_CLIP_MS, endMs: project.gameEndMs };
  return (
    <>
      <View
        style={[
          styles.frame,
          { left: left - LINE.thick, width: right - left + 2 * LINE.thick, height },
        ]}
      />
      {gripped && <Handle edge="start" x={left} travel={starts} {...{ scale, height }} />}
      {gripped && <Handle edge="end" x={right} travel={ends} {...{ scale, height }} />}
    </>
  );
}

interface HandleProps {
  readonly edge: Edge;
  readonly x: number;
  /** The times that it can be dragged to. */
  readonly travel: Span;
  readonly scale: Scale;
  readonly height: number;
}

/** The grip follows the finger on the UI thread. The clip and the picture come after it. */
function Handle({ edge, x, travel, scale, height }: HandleProps): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { width } = scale;
  /** From the finger, in the window, to the clip's edge, in the strip. */
  const grabOffset = useSharedValue(0);
  const fingerX = useSharedValue<number | null>(null);

  const { finger, move, drop } = useMemo(() => {
    const finger = new Finger(session.viewport, width, (timeMs) => dragEdge(session, edge, timeMs));
    const drop = (): void => {
      finger.lift();
      void dropEdge(session, edge).then(() => fingerX.set(null));
    };
    return { finger, drop, move: (to: number): void => finger.move(to) };
  }, [session, width, edge, fingerX]);
  useEffect(() => () => finger.lift(), [finger]);

  const low = Math.max(0, xOf(scale, travel.startMs));
  const high = Math.min(width, xOf(scale, travel.endMs));
  // A gesture's own translation leaves out the way that the finger went before it counted as a drag.
  const follow = ({ absoluteX }: { absoluteX: number }): void => {
    'worklet';
    const to = Math.min(high, Math.max(low, absoluteX + grabOffset.get()));
    fingerX.set(to);
    scheduleOnRN(move, to);
  };
  const pan = usePanGesture({
    minDistance: 3,
    maxPointers: 1,
    onBegin: ({ absoluteX }) => {
      'worklet';
      grabOffset.set(x - absoluteX);
    },
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(drop);
    },
  });
  const placed = useAnimatedStyle(() => {
    const at = fingerX.get() ?? x;
    // A grip lies outside its clip, so at either end of the strip it has to move in.
    const inView = edge === 'start' ? Math.max(at, GRIP) : Math.min(at, width - GRIP);
    return { transform: [{ translateX: at < 0 || at > width ? at : inView }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID={`${edge}-handle`} style={[styles.target, styles[edge], placed]}>
        <View style={[styles.grip, { height }]}>
          <View style={styles.notch} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    position: 'absolute',
    borderWidth: LINE.thick,
    borderColor: colours.text,
    pointerEvents: 'none',
  },
  target: { position: 'absolute', width: TARGET, cursor: 'pointer' },
  start: { left: INSIDE - TARGET, alignItems: 'flex-end', paddingRight: INSIDE },
  end: { left: -INSIDE, paddingLeft: INSIDE },
  grip: {
    width: GRIP,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.text,
    borderWidth: LINE.thin,
    borderColor: colours.background,
  },
  notch: { width: LINE.thick, height: 18, backgroundColor: colours.background },
}));
