import { clamp } from '../../core/maths';
import { lengthOf } from '../../core/span';
import type { Viewport } from './viewport';
import { timeAt } from './window';

/** A finger this close to an end of the strip pushes the window along. */
const EDGE = 20;
const WINDOWS_A_SECOND = 0.6;

/**
 * Turns a finger on the strip into a time, at most once a frame however often it moves, and scrolls
 * the window while it rests at either end.
 */
export class Finger {
  private x = 0;
  private reportedMs = NaN;
  private frame: number | null = null;
  private lastAt = 0;

  constructor(
    private readonly viewport: Viewport,
    private readonly width: number,
    private readonly onTime: (timeMs: number) => void,
  ) {}

  move(x: number): void {
    this.x = clamp(x, 0, this.width - 1);
    if (this.frame !== null) return;
    this.lastAt = performance.now();
    this.reportedMs = NaN;
    this.frame = requestAnimationFrame(this.tick);
  }

  lift(): void {
    if (this.frame === null) return;
    cancelAnimationFrame(this.frame);
    this.frame = null;
    this.report();
  }

  private readonly tick = (): void => {
    const now = performance.now();
    const depth = Math.min(0, this.x - EDGE) + Math.max(0, this.x - (this.width - EDGE));
    const windows = ((depth / EDGE) * WINDOWS_A_SECOND * (now - this.lastAt)) / 1000;
    if (depth) this.viewport.pan(windows * lengthOf(this.viewport.window));
    this.lastAt = now;
    this.frame = requestAnimationFrame(this.tick);
    this.report();
  };

  private report(): void {
    const { window } = this.viewport;
    const timeMs = Math.ceil(timeAt({ window, width: this.width }, this.x));
    if (timeMs !== this.reportedMs) this.onTime(timeMs);
    this.reportedMs = timeMs;
  }
}
