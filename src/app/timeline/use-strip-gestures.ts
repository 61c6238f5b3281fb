import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { lengthOf } from '../../core/span';
import { listenForWheel } from '../platform/wheel';
import { Finger } from './finger';
import type { Viewport } from './viewport';
import { timeAt } from './window';

const timeUnder = (viewport: Viewport, width: number, x: number): number =>
  timeAt({ window: viewport.window, width }, x);

const panBy = (viewport: Viewport, width: number, points: number): void =>
  viewport.pan((points * lengthOf(viewport.window)) / width);

/** A tap moves the playhead, a drag scrubs, and two fingers zoom and slide the window. */
export function useStripGestures(
  viewport: Viewport,
  width: number,
  onTap?: (timeMs: number) => void,
): ComposedGesture {
  const { player } = viewport;
  const finger = useMemo(
    () => new Finger(viewport, width, (timeMs) => player.scrub(timeMs)),
    [viewport, player, width],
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
      const timeMs = timeUnder(viewport, width, x);
      onTap?.(timeMs);
      player.seek(timeMs);
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: ({ focalX }) => (focusX.current = focalX),
    onUpdate: ({ focalX, scaleChange }) => {
      panBy(viewport, width, focusX.current - focalX);
      viewport.zoom(scaleChange, timeUnder(viewport, width, focalX));
      focusX.current = focalX;
    },
  });
  return useCompetingGestures(pinch, scrub, tap);
}

/** The wheel zooms about the pointer, and slides the window when turned sideways. */
export function useWheel(
  viewport: Viewport,
  strip: RefObject<HostInstance | null>,
  width: number,
): void {
  useEffect(() => {
    if (!strip.current) return;
    return listenForWheel?.(strip.current, ({ x, zoom, slide }) => {
      if (slide) panBy(viewport, width, slide);
      else viewport.zoom(zoom, timeUnder(viewport, width, x));
    });
  }, [viewport, strip, width]);
}
