import type { Size } from '../../core/geometry';
import type { Measure, Shape, Words } from '../../core/reel/graphics/shapes';

/** All that a platform has to supply for a reel's overlays. */
export interface Painter {
  readonly measure: Measure;
  /**
   * Sums up how one character is drawn. No platform tells whether it has a font for a character,
   * but all characters that have none are drawn as the same box.
   */
  outlineOf(character: string): string;
  /** A PNG of the shapes, drawn in order on a clear ground. */
  paint(size: Size, shapes: readonly Shape[]): Promise<Uint8Array>;
}

/** Libre Franklin's capitals and figures, as a share of the font size. */
const CAP_HEIGHT = 0.742;

/** Where a line that is `width` wide begins, and the baseline that centres its capitals. */
export function originOf(words: Words, width: number): { x: number; baseline: number } {
  const share = { left: 0, centre: 0.5, right: 1 }[words.align];
  return {
    x: words.x + share * (words.width - width),
    baseline: Math.round(words.y + (words.height + CAP_HEIGHT * words.fontSize) / 2),
  };
}
