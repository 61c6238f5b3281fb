import { createStore, useStore, type StoreApi } from 'zustand';
import { durationOf } from '../../core/source';
import { contains, type Span } from '../../core/span';
import type { Player } from '../player';
import { fitted, revealing, zoomed } from './window';

export const ZOOM_STEP = 2;

/** Which part of a player's recording a timeline shows. */
export class Viewport {
  readonly store: StoreApi<Span>;
  readonly durationMs: number;

  constructor(
    readonly player: Player,
    window: Span,
  ) {
    this.durationMs = durationOf(player.sources);
    this.store = createStore<Span>(() => window);
  }

  get window(): Span {
    return this.store.getState();
  }

  show(window: Span): void {
    this.store.setState(fitted(window, this.durationMs));
  }

  pan(byMs: number): void {
    const { startMs, endMs } = this.window;
    this.show({ startMs: startMs + byMs, endMs: endMs + byMs });
  }

  /** A factor above 1 zooms in. The moment at `aboutMs` stays where it is on the screen. */
  zoom(factor: number, aboutMs = this.player.timeMs): void {
    this.show(zoomed(this.window, factor, aboutMs, this.durationMs));
  }

  /** Keeps the playhead in view, until the function returned is called. */
  followPlayhead(): () => void {
    return this.player.store.subscribe(({ timeMs, playing }, before) => {
      if (timeMs === before.timeMs || contains(this.window, timeMs)) return;
      this.show(revealing(this.window, timeMs, playing));
    });
  }
}

export const useWindow = (viewport: Viewport): Span => useStore(viewport.store);
