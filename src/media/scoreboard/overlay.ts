import type { Size } from '../../core/detection/graphs';
import { standingsOf, type ListedScore } from '../../core/score/edit-list';
import { NO_SCORE } from '../../core/score/state';
import { overlapping, type Span } from '../../core/span';
import type { Overlay } from '../engine';
import { layOutBoard } from './layout';
import type { Painter } from './painter';

/** Draws each state of the board that shows in `segments`, for a picture of this size. */
export async function drawOverlay(
  score: ListedScore,
  segments: readonly Span[],
  size: Size,
  painter: Painter,
): Promise<Overlay> {
  const { teams, colours = NO_SCORE.colours } = score;
  const { box, shapesOf } = layOutBoard(size, { teams, colours }, painter.measure);
  const standings = standingsOf(score);
  const images: Overlay['images'][number][] = [];
  for (const [index, { fromMs, standing }] of standings.entries()) {
    const shown = { startMs: fromMs, endMs: standings[index + 1]?.fromMs ?? Infinity };
    if (!overlapping(segments, shown).length) continue;
    images.push({ fromMs, png: await painter.paint(box, shapesOf(standing)) });
  }
  return { box, images };
}
