import type { Project } from '../project';
import { durationOf } from '../source';
import { byStart, lengthOf, overlaps, type Span } from '../span';
import { confidenceOf, playSpan, rawSpan } from '../timeline/clip';
import type { Turn } from './turns';

/** Where to look for a rally that is missing or extra. */
export interface Place extends Span {
  readonly reason:
    | 'removedClip'
    | 'longPause'
    | 'ignored'
    | 'beforeSet'
    | 'afterSet'
    | 'unsureRally'
    | 'closeRallies'
    | 'sameServer';
}

type Suspect = Place & { readonly odds: number };

/** How many more places are named than there are rallies to find. */
const SPARE_PLACES = 2;
const MOST_PLACES = 6;
/** How much is shown before a set's first rally, or after its last. */
const EDGE_MS = 40_000;
/** The chance that a rally was lost there. Other places are rated against it. */
const EDGE_CHANCE = 0.03;
/** No team is ready to serve again sooner than this. */
const LEAST_PAUSE_MS = 6000;
/** A pause with lower odds than these is an ordinary one, and not worth a look. */
const LEAST_ODDS = -2;

const likeliest = (suspects: Suspect[], count: number): Place[] =>
  suspects
    .sort((a, b) => b.odds - a.odds)
    .slice(0, Math.min(MOST_PLACES, count + SPARE_PLACES))
    .map(({ startMs, endMs, reason }) => ({ startMs, endMs, reason }))
    .sort(byStart);

/** The pauses of a set that most likely hide `count` rallies, in order. */
export function placesOfMissing(project: Project, turns: readonly Turn[], count: number): Place[] {
  const removed = project.clips.filter((clip) => !clip.kept);
  const suspectIn = (pause: Span, reason: Place['reason'], odds: number): Suspect => {
    const clip = removed.find((candidate) => overlaps(rawSpan(candidate), pause));
    if (clip)
      return { ...rawSpan(clip), reason: 'removedClip', odds: odds + (clip.reviewed ? 1 : 3) };
    const ignored = project.ignored.some((span) => overlaps(span, pause));
    return ignored
      ? { ...pause, reason: 'ignored', odds: Math.max(odds, 2) }
      : { ...pause, reason, odds };
  };
  const suspects = turns.slice(0, -1).map(({ timeMs, pauseMs, hidesRally }) => {
    const pause = { startMs: timeMs, endMs: timeMs + (pauseMs ?? 0) };
    return suspectIn(pause, 'longPause', Math.log(hidesRally / EDGE_CHANCE));
  });
  const [first, last] = [turns[0], turns.at(-1)];
  if (first && last) {
    const played = project.clips.filter((clip) => clip.kept).map(playSpan);
    const earlier = played.filter(({ endMs }) => endMs <= first.startMs).at(-1);
    const later = played.find(({ startMs }) => startMs >= last.timeMs);
    const fromMs = Math.max(earlier?.endMs ?? 0, first.startMs - EDGE_MS);
    const toMs = Math.min(later?.startMs ?? durationOf(project.sources), last.timeMs + EDGE_MS);
    const before = { startMs: fromMs, endMs: first.startMs };
    const after = { startMs: last.timeMs, endMs: toMs };
    // Many missing at once are more likely to lie outside the recording than scattered through it.
    const odds = count > MOST_PLACES ? Infinity : 0;
    suspects.push(suspectIn(before, 'beforeSet', odds), suspectIn(after, 'afterSet', odds));
  }
  const hasRoom = (place: Suspect): boolean =>
    place.reason === 'removedClip' ||
    (lengthOf(place) >= LEAST_PAUSE_MS && place.odds > LEAST_ODDS);
  return likeliest(suspects.filter(hasRoom), count);
}

/** The rallies of a set that most likely count for nobody, in order. */
export function placesOfExtra(turns: readonly Turn[], count: number): Place[] {
  const suspects = turns.flatMap((turn): Suspect | [] => {
    const { clip, startMs, timeMs, pauseMs, given, servedNear, nextServedNear } = turn;
    if (!clip || given === 'none') return [];
    const signs: [Place['reason'], number][] = [
      ['unsureRally', clip.reviewed ? 0 : 5 * (1 - confidenceOf(clip))],
      ['closeRallies', pauseMs !== null && pauseMs < LEAST_PAUSE_MS ? 3 : 0],
      ['sameServer', (servedNear - 0.5) * (nextServedNear - 0.5) > 0 ? 1 : 0],
    ];
    const [reason] = signs.reduce((strongest, sign) => (sign[1] > strongest[1] ? sign : strongest));
    const odds = signs.reduce((sum, [, sign]) => sum + sign, given ? -2 : 0);
    return { startMs, endMs: timeMs, reason, odds };
  });
  return likeliest(suspects, count);
}
