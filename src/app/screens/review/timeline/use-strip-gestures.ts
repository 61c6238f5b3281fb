import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Platform, type HostInstance } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { lengthOf } from '../../../../core/span';
import { currentProject } from '../../../state/project';
import { clipAt } from '../clips';
import { useSession, type Session } from '../session';
import { Finger } from './finger';
import { timeAt } from './window';

/** Points of wheel travel that zoom by a factor of two. A trackpad's pinch sends far fewer. */
const WHEEL_DOUBLING = { wheel: 240, pinch: 60 };

const timeUnder = (session: Session, width: number, x: number): number =>
  timeAt({ window: session.store.getState().window, width }, x);

const panBy = (session: Session, width: number, points: number): void =>
  session.pan((points * lengthOf(session.store.getState().window)) / width);

/** A tap moves the playhead, a drag scrubs, and two fingers zoom and slide the window. */
export function useStripGestures(width: number): ComposedGesture {
  const session = useSession();
  const { player } = session;
  const finger = useMemo(
    () => new Finger(session, width, (timeMs) => player.scrub(timeMs)),
    [session, player, width],
  );
  useEffect(() => () => finger.lift(), [finger]);
  const focusX = useRef(0);

  const scrub = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    maxPointers: 1,
    onActivate: ({ x }) => finger.move(x),
    onUpdate: ({ x }) => finger.move(x),
    onDeactivate: () => {
      finger.lift();
      player.endScrub();
    },
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 6,
    onActivate: ({ x }) => {
      const timeMs = timeUnder(session, width, x);
      const clip = clipAt(currentProject(), timeMs);
      if (clip) session.store.setState({ selectedId: clip.id });
      player.seek(timeMs);
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: ({ focalX }) => (focusX.current = focalX),
    onUpdate: ({ focalX, scaleChange }) => {
      panBy(session, width, focusX.current - focalX);
      session.zoom(scaleChange, timeUnder(session, width, focalX));
      focusX.current = focalX;
    },
  });
  return useCompetingGestures(pinch, scrub, tap);
}

/** The wheel zooms about the pointer, and slides the window when turned sideways. */
export function useWheel(strip: RefObject<HostInstance | null>, width: number): void {
  const session = useSession();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = strip.current as unknown as HTMLElement;
    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      const { deltaX, deltaY, shiftKey, ctrlKey, clientX } = event;
      if (shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) {
        return panBy(session, width, deltaX || deltaY);
      }
      const x = clientX - element.getBoundingClientRect().left;
      const factor = 2 ** (-deltaY / WHEEL_DOUBLING[ctrlKey ? 'pinch' : 'wheel']);
      session.zoom(factor, timeUnder(session, width, x));
    }
    // React's own wheel listener is passive, so a pinch would zoom the whole page.
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [session, strip, width]);
}
