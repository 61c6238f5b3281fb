import type { Tag } from '../../../core/tags';
import type { KeyActions } from '../../keys';
import { fullScreen } from '../../platform/full-screen';
import { playerKeys } from '../../player';
import { redo, undo } from '../../state/project';
import { toggleFullScreen } from './buttons';
import type { Controls } from './controls-state';
import type { WatchSession } from './session';
import { beginSpotlight, nudgeSpotlight, saveSpotlight } from './spotlight';

const ZOOM_STEP = 1.25;
/** In points. */
const LOOK_STEP = 60;
/** In shares of the picture. */
const RING_STEP = 0.015;
/** Up, left, down and right, as the table of keys has them. */
const [ACROSS, DOWN] = [
  [0, -1, 0, 1],
  [-1, 0, 1, 0],
];
const stepTo = (place: number, length: number): { x: number; y: number } => ({
  x: length * (ACROSS[place] ?? 0),
  y: length * (DOWN[place] ?? 0),
});

function pictureKeys({ viewport }: Controls): KeyActions {
  const screen = fullScreen;
  return {
    zoomIn: () => viewport.zoomBy(ZOOM_STEP),
    zoomOut: () => viewport.zoomBy(1 / ZOOM_STEP),
    zoomOff: () => viewport.zoomBy(0),
    look(place) {
      const { x, y } = stepTo(place, -LOOK_STEP);
      viewport.panBy(x, y);
    },
    ...(screen && { fullScreen: () => toggleFullScreen(screen) }),
  };
}

export function spotlightKeys(session: WatchSession, controls: Controls): KeyActions {
  const { frameBack, frameOn } = playerKeys(session.player);
  return {
    ...pictureKeys(controls),
    frameBack,
    frameOn,
    moveRing: (place) => nudgeSpotlight(session, stepTo(place, RING_STEP)),
    keepRing: () => saveSpotlight(session),
    leave: () => session.release(),
  };
}

/** `offered` is null while there is no rally to act on. */
export function watchKeys(
  session: WatchSession,
  controls: Controls,
  offered: readonly Tag[] | null,
): KeyActions {
  const always = {
    ...pictureKeys(controls),
    filter: () => session.openSheet('filter'),
    undo,
    redo,
  };
  if (!offered) return always;
  return {
    ...always,
    ...playerKeys(session.player),
    previousRally: () => session.step(-1),
    nextRally: () => session.step(1),
    replay: () => session.replay(),
    star: () => controls.mark('star'),
    tagByNumber(place) {
      const tag = offered[place];
      if (tag) controls.mark(tag);
      // The chips show what the key did.
      controls.wake();
    },
    addPlayer: () => session.openSheet('player'),
    note: () => session.openSheet('note'),
    spotlight: () => beginSpotlight(session),
    share: () => session.openSheet('share'),
  };
}
