import { word } from '../../core/messages';
import type { Graphic } from '../../core/reel/graphics/graphic';
import { setLabelOf } from '../../core/reel/graphics/scoreboard';
import { namesOf, type ScoreState } from '../../core/score/state';
import type { Painter } from './painter';

/** Code points that Unicode leaves unassigned. A box for one above U+FFFF may be wider. */
const UNASSIGNED = ['\u0378', '\u{50000}'];
/** What is invisible, and what the bundled typeface surely has. */
const NEVER_MISSING = /[\s!-~\p{Cc}\p{Cf}\uFE00-\uFE0F]/u;
const MOST_NAMED = 3;

/** Those of the texts that would show boxes for some of their letters. */
function withMissingLetters(texts: readonly string[], painter: Painter): string[] {
  const boxes = UNASSIGNED.map((character) => painter.outlineOf(character));
  const missing = [...new Set(texts.join(''))].filter(
    (character) => !NEVER_MISSING.test(character) && boxes.includes(painter.outlineOf(character)),
  );
  return [...new Set(texts)].filter((text) => missing.some((letter) => text.includes(letter)));
}

/** Says which names the board would show with boxes for letters. Null if it can draw both. */
export function explainMissingLetters(
  score: Pick<ScoreState, 'teams'>,
  painter: Painter,
): string | null {
  const names = withMissingLetters(namesOf(score), painter);
  return names.length ? word({ id: 'missingLetters', names }) : null;
}

function textsOf(graphic: Graphic): readonly string[] {
  if (graphic.kind === 'scoreboard') return [...namesOf(graphic), setLabelOf(graphic.standing)];
  if (graphic.kind === 'caption') return graphic.text.split(' ');
  if (graphic.kind === 'spotlight') return [];
  return [graphic.title.heading, graphic.title.number, ...graphic.title.lines];
}

/** The same for all that a reel writes: its scoreboards, cards and captions. */
export function explainMissingLettersIn(
  { overlays }: { readonly overlays: readonly { readonly graphic: Graphic }[] },
  painter: Painter,
): string | null {
  const all = overlays.flatMap(({ graphic }) => textsOf(graphic));
  const texts = withMissingLetters(all, painter).slice(0, MOST_NAMED);
  return texts.length ? word({ id: 'missingLettersInText', texts }) : null;
}
