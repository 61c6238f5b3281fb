import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '../../../core/project';
import { useControls } from './controls-state';
import { useWatch } from './session';
import { changeSpotlight } from './spotlight';

/** A drag is a swipe once it is this long, in points, or is let go this fast, in points a second. */
const SWIPE = { distance: 56, speed: 500 };
/** The share of a swipe that the picture follows, to show that it is being noticed. */
const FOLLOW = 0.35;
const SLOP = 10;
const DOUBLE_TAP = { withinMs: 300, withinPoints: 32 };

interface Tap extends Point {
  readonly atMs: number;
  readonly toggled: boolean;
}

const follows = (first: Tap, { x, y }: Point): boolean =>
  Date.now() - first.atMs < DOUBLE_TAP.withinMs &&
  Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.withinPoints;

/**
 * A tap pauses, a double tap or a pinch zooms, and a swipe changes the rally. While zoomed in, a drag
 * moves the picture, and is a swipe only if it starts with the picture at its edge.
 */
export function useStageGestures(pull: SharedValue<number>): ComposedGesture {
  const session = useWatch();
  const controls = useControls();
  const { viewport } = controls;
  const lastTap = useRef<Tap | null>(null);
  const focus = useRef<Point>({ x: 0, y: 0 });
  /** The directions in which the drag in progress may be a swipe. */
  const swipes = useRef<readonly number[]>([]);

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: ({ x, y }) => {
      if (session.state.spotlight) {
        const point = viewport.pointAt({ x, y });
        return point && changeSpotlight(session, { point });
      }
      // The first tap acts at once, so the second takes that back.
      const first = lastTap.current;
      if (first && follows(first, { x, y })) {
        if (first.toggled) session.player.toggle();
        lastTap.current = null;
        return viewport.toggleZoom({ x, y });
      }
      const toggled = !controls.store.getState().idle && !session.state.ended && !!session.rally;
      if (toggled) session.player.toggle();
      controls.wake();
      lastTap.current = { x, y, atMs: Date.now(), toggled };
    },
  });

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: SLOP,
    maxPointers: 1,
    onActivate: () => {
      swipes.current = session.state.spotlight ? [] : [-1, 1].filter((to) => !viewport.canPan(to));
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      const isSwiping = swipes.current.includes(Math.sign(translationX));
      viewport.panBy(isSwiping ? 0 : changeX, changeY);
      pull.set(isSwiping ? translationX * FOLLOW : 0);
    },
    onDeactivate: ({ translationX: x, translationY: y, velocityX, canceled }) => {
      pull.set(0);
      const direction = Math.sign(x);
      if (canceled || !swipes.current.includes(direction) || Math.abs(x) < Math.abs(y)) return;
      const isSwipe = Math.abs(x) > SWIPE.distance || direction * velocityX > SWIPE.speed;
      if (isSwipe) session.step(direction < 0 ? 1 : -1);
    },
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: ({ focalX: x, focalY: y }) => (focus.current = { x, y }),
    onUpdate: ({ focalX: x, focalY: y, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the middle of the two would jump to the other.
      if (numberOfPointers < 2) return;
      viewport.panBy(x - focus.current.x, y - focus.current.y);
      viewport.zoomBy(scaleChange, { x, y });
      focus.current = { x, y };
    },
  });
  return useCompetingGestures(pinch, drag, tap);
}
