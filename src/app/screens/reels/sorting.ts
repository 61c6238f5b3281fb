import type { SharedValue } from 'react-native-reanimated';
import { clamp } from '../../../core/maths';
import { device } from '../../platform/device';

/** The row that is held, where it would land, and how far it is from its own place. */
export interface Drag {
  readonly from: number;
  readonly to: number;
  readonly offset: number;
  readonly rowHeight: number;
}

export const AT_REST: Drag = { from: -1, to: -1, offset: 0, rowHeight: 0 };

interface List {
  readonly count: number;
  onMove(from: number, to: number): void;
  scrollTo(y: number): void;
}

/** In points. `top` is the height of what lies above the rows. */
interface Measures {
  viewHeight: number;
  scrolled: number;
  top: number;
  rowsHeight: number;
}

const SCROLL_EVERY_MS = 16;
/** The list scrolls by this share of how far the held row sticks out of it, each time. */
const SCROLL_SHARE = 0.2;

/** Follows a finger that drags one of a list's rows, and scrolls the list when the row reaches an edge. */
export class Sorting {
  private list: List | null = null;
  private readonly measures: Measures = { viewHeight: 0, scrolled: 0, top: 0, rowsHeight: 0 };
  private held: { from: number; startY: number; y: number; startScrolled: number } | null = null;
  private scrolling: ReturnType<typeof setInterval> | undefined;
  private to = -1;

  constructor(readonly drag: SharedValue<Drag>) {}

  attach(list: List): void {
    this.list = list;
  }

  measure(measures: Partial<Measures>): void {
    Object.assign(this.measures, measures);
  }

  isNearEnd(): boolean {
    const { viewHeight, scrolled, top, rowsHeight } = this.measures;
    return top + rowsHeight < scrolled + 2 * viewHeight;
  }

  /** `y` is where the finger is in the window, which scrolling does not change. */
  lift(from: number, y: number): void {
    this.settle();
    this.held = { from, startY: y, y, startScrolled: this.measures.scrolled };
    this.to = from;
    this.scrolling = setInterval(() => this.scrollAtEdge(), SCROLL_EVERY_MS);
  }

  follow(y: number): void {
    if (!this.held) return;
    this.held.y = y;
    this.show();
  }

  /** The rows stay as they are shown until the new order has been drawn, and `settle` is called. */
  drop(): void {
    const { held, to } = this;
    if (!held || to === held.from) return this.settle();
    this.release();
    this.list?.onMove(held.from, to);
  }

  settle(): void {
    this.release();
    this.drag.set(AT_REST);
  }

  step(from: number, by: 1 | -1): void {
    if (this.list && from + by >= 0 && from + by < this.list.count)
      this.list.onMove(from, from + by);
  }

  private release(): void {
    clearInterval(this.scrolling);
    this.held = null;
  }

  /** Shows the drag, and tells how far the held row sticks out above or below the list. */
  private show(): number {
    const { held, list, measures } = this;
    if (!held || !list) return 0;
    const { from } = held;
    const rowHeight = measures.rowsHeight / list.count;
    const moved = held.y - held.startY + measures.scrolled - held.startScrolled;
    const offset = clamp(moved, -from * rowHeight, (list.count - 1 - from) * rowHeight);
    const to = from + Math.round(offset / rowHeight);
    if (to !== this.to) device.tick();
    this.to = to;
    this.drag.set({ from, to, offset, rowHeight });
    const rowTop = measures.top + from * rowHeight + offset - measures.scrolled;
    return rowTop - clamp(rowTop, 0, Math.max(0, measures.viewHeight - rowHeight));
  }

  private scrollAtEdge(): void {
    const beyond = this.show();
    if (Math.abs(beyond) < 1) return;
    this.list?.scrollTo(this.measures.scrolled + Math.sign(beyond) + beyond * SCROLL_SHARE);
  }
}
