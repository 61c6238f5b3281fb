import type { Size } from '../../core/geometry';
import type { Project } from '../../core/project';
import { standingsOf } from '../../core/score/board';
import { namesOf, type ScoreState } from '../../core/score/state';
import { overlapping, type Span } from '../../core/span';
import type { Overlay } from '../engine';
import { layOutBoard } from './layout';
import type { Painter } from './painter';

/** Draws each state of the board that shows in `segments`, for a picture of this size. */
export async function drawScoreboard(
  project: Project,
  segments: readonly Span[],
  size: Size,
  painter: Painter,
): Promise<Overlay> {
  const { box, shapesOf } = layOutBoard(size, project.score, painter.measure);
  const standings = standingsOf(project);
  const images: Overlay['images'][number][] = [];
  for (const [index, { fromMs, standing }] of standings.entries()) {
    const shown = { startMs: fromMs, endMs: standings[index + 1]?.fromMs ?? Infinity };
    if (!overlapping(segments, shown).length) continue;
    images.push({ fromMs, png: await painter.paint(box, shapesOf(standing)) });
  }
  return { box, images };
}

/** Code points that Unicode leaves unassigned. A box for one above U+FFFF may be wider. */
const UNASSIGNED = ['\u0378', '\u{50000}'];
const INVISIBLE = /[\s\p{Cf}\uFE00-\uFE0F]/u;

/** Says which names the board would show with boxes for letters. Null if it can draw both. */
export function explainMissingLetters(
  score: Pick<ScoreState, 'teams'>,
  painter: Painter,
): string | null {
  const boxes = UNASSIGNED.map((character) => painter.outlineOf(character));
  const isMissing = (character: string): boolean =>
    !INVISIBLE.test(character) && boxes.includes(painter.outlineOf(character));
  const names = namesOf(score).filter((name) => [...name].some(isMissing));
  if (!names.length) return null;
  const quoted = names.map((name) => `"${name}"`).join(' and ');
  return `No font on this device has all the letters of ${quoted}, so the scoreboard would show boxes in their place.`;
}
