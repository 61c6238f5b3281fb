// What `cut` and `detect` say about an analysis, beyond its rallies.
import { countOf } from '../core/format';
import { describePoorQuality, filmingAdvice } from '../core/messages/quality';
import type { Quality } from '../core/quality';
import type { Span } from '../core/span';
import { formatSpan } from '../core/time';

export const NO_RALLIES =
  'No rallies were found. The ball must be in view: film from behind the court or beside it, ' +
  'with the whole net in the picture. With several courts in view, try --court. ' +
  'In "volleyreel app" you can also mark rallies yourself.';

export const countPossible = (count: number): string =>
  countOf(count, 'possible rally', 'possible rallies');

/** Nothing for a good recording. */
export function describeQuality(quality: Quality): string[] {
  const advice = filmingAdvice(quality).map(({ why, nextTime }) => `${why} ${nextTime}`);
  return advice.length ? [describePoorQuality(), ...advice] : [];
}

/** Says which possible rallies a reel lacks, and how to get them. */
export function describePossible(spans: readonly Span[]): string {
  const [were, them] = spans.length === 1 ? ['was', 'it'] : ['were', 'them'];
  return (
    `${countPossible(spans.length)} ${were} not put in the reel: ` +
    `${spans.map((span) => formatSpan(span)).join(', ')}. ` +
    `Add --with-possible to include ${them}, or check ${them} in "volleyreel app".`
  );
}
