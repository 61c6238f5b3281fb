import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { durationOf } from '../source';
import { clamp } from '../maths';
import { byStart, contains, lengthOf, overlaps, type Span } from '../span';
import { confidenceOf, isPossible, playSpan } from '../timeline/clip';
import { roomForRallies } from './pauses';
import { counts, type Turn } from './turns';

/** Where to look for a rally that is missing or extra. */
export interface Place extends Span {
  /** The clip in question, if there is one. */
  readonly clipId: string | null;
  readonly reason:
    | 'possibleRally'
    | 'removedClip'
    | 'noPoint'
    | 'longPause'
    | 'ignored'
    | 'beforeSet'
    | 'afterSet'
    | 'unsureRally'
    | 'closeRallies'
    | 'inBreak'
    | 'sameServer';
}

type Suspect = Place & { readonly odds: number };

/** How many more places are named than there are rallies to find. */
const SPARE_PLACES = 2;
const MOST_PLACES = 12;
/** More than these, missing at once, are likelier to lie outside the recording than scattered in it. */
const MOST_SCATTERED = 6;
/** How much is shown before a set's first rally, or after its last. */
const EDGE_MS = 40_000;
/** The chance that a rally was lost there. Other places are rated against it. */
const EDGE_CHANCE = 0.03;
/** No team is ready to serve again sooner than this. */
const LEAST_PAUSE_MS = 6000;
/** A pause with lower odds than these is an ordinary one, and not worth a look. */
const LEAST_ODDS = -2;
/** What is added to a pause's odds by each thing that may lie in it. */
const ODDS = { possibleRally: 20, outside: 10, removedClip: 1, noPoint: 1, ignored: 2 };

const placesFor = (rallies: number): number => Math.min(MOST_PLACES, rallies + SPARE_PLACES);

const likeliest = (suspects: Suspect[], count: number): Place[] =>
  suspects
    .sort((a, b) => b.odds - a.odds)
    .slice(0, count)
    .map(({ startMs, endMs, clipId, reason }) => ({ startMs, endMs, clipId, reason }));

/** The stretches before a set's first rally and after its last. */
function edgesOf(project: Project, first: Turn, last: Turn): [Span, Span] {
  const played = ralliesOf(project).map(playSpan);
  const earlier = played.filter(({ endMs }) => endMs <= first.startMs).at(-1);
  const later = played.find(({ startMs }) => startMs >= last.timeMs);
  const fromMs = Math.max(earlier?.endMs ?? 0, first.startMs - EDGE_MS);
  const toMs = Math.min(later?.startMs ?? durationOf(project.sources), last.timeMs + EDGE_MS);
  return [
    { startMs: fromMs, endMs: first.startMs },
    { startMs: last.timeMs, endMs: toMs },
  ];
}

function clipSuspect(
  clip: Clip,
  reason: Place['reason'] & keyof typeof ODDS,
  odds: number,
): Suspect {
  return { ...playSpan(clip), clipId: clip.id, reason, odds: odds + ODDS[reason] };
}

/** Where in a set `count` rallies most likely hide: its possible rallies first, then in order. */
export function placesOfMissing(project: Project, turns: readonly Turn[], count: number): Place[] {
  const dropped = project.clips.filter((clip) => !clip.kept);
  function suspectsIn(pause: Span, reason: Place['reason'], odds: number): Suspect[] {
    const clips = dropped.filter((clip) => contains(pause, (clip.rawStartMs + clip.rawEndMs) / 2));
    if (clips.length) {
      return clips.map((clip) =>
        isPossible(clip)
          ? clipSuspect(clip, 'possibleRally', odds + 3 * confidenceOf(clip))
          : clipSuspect(clip, 'removedClip', odds),
      );
    }
    const suspect = project.ignored.some((span) => overlaps(span, pause))
      ? { reason: 'ignored' as const, odds: Math.max(odds, ODDS.ignored) }
      : { reason, odds };
    const hasRoom = lengthOf(pause) >= LEAST_PAUSE_MS && suspect.odds > LEAST_ODDS;
    return hasRoom ? [{ ...pause, clipId: null, ...suspect }] : [];
  }

  const suspects = turns.slice(0, -1).flatMap(({ timeMs, pauseMs, hidesRally }) => {
    const pause = { startMs: timeMs, endMs: timeMs + (pauseMs ?? 0) };
    return suspectsIn(pause, 'longPause', Math.log(hidesRally / EDGE_CHANCE));
  });
  for (const turn of turns) {
    if (turn.clip && !counts(turn)) suspects.push(clipSuspect(turn.clip, 'noPoint', 0));
  }
  const [first, last] = [turns[0], turns.at(-1)];
  if (first && last) {
    const [before, after] = edgesOf(project, first, last);
    const odds = count > MOST_SCATTERED ? ODDS.outside : 0;
    suspects.push(...suspectsIn(before, 'beforeSet', odds), ...suspectsIn(after, 'afterSet', odds));
  }
  const rank = ({ reason }: Place): number => Number(reason !== 'possibleRally');
  return likeliest(suspects, placesFor(count)).sort((a, b) => rank(a) - rank(b) || byStart(a, b));
}

/** How much speaks for the turn at `index` being no rally, and the strongest sign. */
function extraSuspect(counted: readonly Turn[], index: number, usualPauseS: number): Suspect | [] {
  const [earlier, turn, later] = [counted[index - 1], counted[index], counted[index + 1]];
  if (!turn?.clip) return [];
  const { clip, startMs, timeMs, given, servedNear, nextServedNear } = turn;
  const roomFrom = (from: Turn, to: Turn): number =>
    clamp(roomForRallies(to.startMs - from.timeMs, usualPauseS), 0, 1);
  // Without a false clip its neighbours are one ordinary pause apart, or it stands alone in a break.
  const crowding = earlier && later ? 1 - roomFrom(earlier, later) : 0;
  const isolation = earlier && later ? 0 : roomFrom(earlier ?? turn, later ?? turn);
  const signs: [Place['reason'], number][] = [
    ['unsureRally', clip.reviewed ? 0 : 5 * (1 - confidenceOf(clip)) + (clip.serve ? 0 : 1)],
    ['closeRallies', 5 * crowding],
    ['inBreak', 3 * isolation],
    ['sameServer', (servedNear - 0.5) * (nextServedNear - 0.5) > 0 ? 0.5 : 0],
  ];
  const [reason] = signs.reduce((strongest, sign) => (sign[1] > strongest[1] ? sign : strongest));
  const odds = signs.reduce((sum, [, sign]) => sum + sign, given ? -2 : 0);
  return { startMs, endMs: timeMs, clipId: clip.id, reason, odds };
}

/**
 * The rallies of a set that most likely count for nobody, the likeliest first. Each is judged
 * without those before it, since a false clip makes its true neighbours look crowded too.
 */
export function placesOfExtra(turns: readonly Turn[], count: number, usualPauseS: number): Place[] {
  const places: Place[] = [];
  let left = turns.filter(counts);
  while (places.length < placesFor(count)) {
    const suspects = left.flatMap((_, index, all) => extraSuspect(all, index, usualPauseS));
    const [place] = likeliest(suspects, 1);
    if (!place) break;
    places.push(place);
    left = left.filter(({ id }) => id !== place.clipId);
  }
  return places;
}
