import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { lengthOf } from '../../../../core/span';
import { listenForWheel } from '../../../platform/wheel';
import { currentProject } from '../../../state/project';
import { clipAt } from '../clips';
import type { Session } from '../session';
import { useSession } from '../use-session';
import { Finger } from './finger';
import { timeAt } from './window';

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
    if (!strip.current) return;
    return listenForWheel?.(strip.current, ({ x, zoom, slide }) => {
      if (slide) panBy(session, width, slide);
      else session.zoom(zoom, timeUnder(session, width, x));
    });
  }, [session, strip, width]);
}
