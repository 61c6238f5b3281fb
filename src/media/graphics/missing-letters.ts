import { word } from '../../core/messages';
import { namesOf, type ScoreState } from '../../core/score/state';
import type { Painter } from './painter';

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
  return names.length ? word({ id: 'missingLetters', names }) : null;
}
