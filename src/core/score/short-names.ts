import { firstIndex } from '../span';
import type { Pair } from './state';

type Fits = (text: string) => boolean;

/** Fewer letters than these before an ellipsis say nothing. */
const LEAST_KEPT = 3;

/** Characters with their accents, vowel signs and joiners, which must stay together. */
export const lettersOf = (text: string): string[] => text.match(/.(?:\p{M}|\u200D.)*/gu) ?? [];

const cutTo = (letters: readonly string[], count: number): string =>
  `${letters.slice(0, count).join('').trimEnd()}…`;

/** The most of `letters` that fit before an ellipsis and `ending`. */
function countThatFits(letters: readonly string[], fits: Fits, ending = ''): number {
  const counts = letters.map((_, index) => index + 1);
  return firstIndex(counts, (count) => !fits(cutTo(letters, count) + ending));
}

const cutToFit = (letters: readonly string[], fits: Fits): string =>
  fits(letters.join('')) ? letters.join('') : cutTo(letters, countThatFits(letters, fits));

function shorten(name: string, other: string, fits: Fits): string {
  if (fits(name)) return name;
  const [letters, others] = [lettersOf(name), lettersOf(other)];
  const differsAt = letters.findIndex((letter, index) => letter !== others[index]);
  if (differsAt <= 0) return cutToFit(letters, fits);

  // Keep from the word in which the names part, or from that very letter if the word is too long.
  const wordAt = letters.lastIndexOf(' ', differsAt) + 1;
  const partsAt = Math.max(wordAt, differsAt);
  const wordFits =
    fits(letters.slice(wordAt).join('')) ||
    fits(cutTo(letters.slice(wordAt), partsAt - wordAt + 1));
  const keptFrom = wordFits ? wordAt : partsAt;
  const [shared, own] = [letters.slice(0, keptFrom), letters.slice(keptFrom)];
  const ending = (wordFits ? ' ' : '') + own.join('');
  const count = countThatFits(shared, fits, ending);
  return count >= LEAST_KEPT ? cutTo(shared, count) + ending : cutToFit(own, fits);
}

/**
 * Both teams' names, cut until they fit. What they have in common goes first, so that two teams of
 * one club can still be told apart: "Northside… Blue" and "Northside… Gold".
 */
export function shortNames([a, b]: Pair<string>, fits: Fits): Pair<string> {
  const short = [shorten(a, b, fits), shorten(b, a, fits)] as const;
  return short[0] === short[1] && a !== b ? ['A', 'B'] : short;
}
