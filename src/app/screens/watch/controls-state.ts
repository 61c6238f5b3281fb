import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import type { Tag } from '../../../core/tags';
import { device } from '../../platform/device';
import { pressMark, type Mark } from './marks';
import type { WatchSession } from './session';
import { Viewport } from './viewport';

const IDLE_AFTER_MS = 3000;

interface ControlsState {
  /** It is playing, and the controls have not been touched for a while. */
  readonly idle: boolean;
  /** A mouse is in use. It shows the controls by moving, so it never presses one unseen. */
  readonly hasMouse: boolean;
  /** The tag last pressed, which stays at hand while the others have faded. */
  readonly lastTag: Tag | null;
}

/** How Watch is being handled: the zoom, and whether the controls over the picture are showing. */
export class Controls {
  readonly store = createStore<ControlsState>(() => ({
    idle: false,
    hasMouse: false,
    lastTag: null,
  }));
  readonly viewport: Viewport;

  private fades = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly session: WatchSession) {
    const { width, height } = session.player.sources[0];
    this.viewport = new Viewport(width / height);
  }

  /** Lets the controls fade, until the function returned is called. */
  startFading(): () => void {
    const setFades = (fades: boolean): void => {
      this.fades = fades;
      this.wake();
    };
    const stop = this.session.player.store.subscribe(
      (now, before) => now.playing !== before.playing && this.wake(),
    );
    setFades(true);
    return () => {
      stop();
      setFades(false);
    };
  }

  wake(): void {
    clearTimeout(this.timer);
    if (this.store.getState().idle) this.store.setState({ idle: false });
    if (!this.fades || !this.session.player.store.getState().playing) return;
    this.timer = setTimeout(() => this.store.setState({ idle: true }), IDLE_AFTER_MS);
  }

  notePointer(isMouse: boolean): void {
    if (isMouse !== this.store.getState().hasMouse) this.store.setState({ hasMouse: isMouse });
    if (isMouse) this.wake();
  }

  mark(mark: Mark): void {
    if (!pressMark(this.session, mark)) return;
    device.tick();
    if (mark !== 'star') this.noteTag(mark);
  }

  /** A player is kept at hand rather than a play, since people follow one player through a match. */
  noteTag(tag: Tag): void {
    const { lastTag } = this.store.getState();
    if (tag.kind === 'player' || lastTag?.kind !== 'player') this.store.setState({ lastTag: tag });
  }
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('This belongs inside the Watch screen.');
  return controls;
}

export const useControlsState = <T>(select: (state: ControlsState) => T): T =>
  useStore(useControls().store, select);
