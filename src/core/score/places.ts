import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { durationOf } from '../source';
import { clamp } from '../maths';
import { byStart, contains, lengthOf, overlaps, type Span } from '../span';
import { confidenceOf, isPossible, playSpan } from '../timeline/clip';
import { roomForRallies } from './pauses';
import { counts, type MatchRally } from './sequence';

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

type Candidate = Place & { readonly logit: number };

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
/** A pause with a lower logit than this is an ordinary one, and not worth a look. */
const LEAST_LOGIT = -2;
/** What is added to a pause's logit by each thing that may lie in it. */
const LOGITS = { possibleRally: 20, outside: 10, removedClip: 1, noPoint: 1, ignored: 2 };

const placesFor = (rallies: number): number => Math.min(MOST_PLACES, rallies + SPARE_PLACES);

const likeliest = (candidates: Candidate[], count: number): Place[] =>
  candidates
    .sort((a, b) => b.logit - a.logit)
    .slice(0, count)
    .map(({ startMs, endMs, clipId, reason }) => ({ startMs, endMs, clipId, reason }));

/** The spans before a set's first rally and after its last. */
function edgesOf(project: Project, first: MatchRally, last: MatchRally): [Span, Span] {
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

function clipCandidate(
  clip: Clip,
  reason: Place['reason'] & keyof typeof LOGITS,
  logit: number,
): Candidate {
  return { ...playSpan(clip), clipId: clip.id, reason, logit: logit + LOGITS[reason] };
}

/** Where in a set `count` rallies most likely hide: its possible rallies first, then in order. */
export function placesOfMissing(
  project: Project,
  rallies: readonly MatchRally[],
  count: number,
): Place[] {
  const dropped = project.clips.filter((clip) => !clip.kept);
  function candidatesIn(pause: Span, reason: Place['reason'], logit: number): Candidate[] {
    const clips = dropped.filter((clip) => contains(pause, (clip.rawStartMs + clip.rawEndMs) / 2));
    if (clips.length) {
      return clips.map((clip) =>
        isPossible(clip)
          ? clipCandidate(clip, 'possibleRally', logit + 3 * confidenceOf(clip))
          : clipCandidate(clip, 'removedClip', logit),
      );
    }
    const candidate = project.ignored.some((span) => overlaps(span, pause))
      ? { reason: 'ignored' as const, logit: Math.max(logit, LOGITS.ignored) }
      : { reason, logit };
    const hasRoom = lengthOf(pause) >= LEAST_PAUSE_MS && candidate.logit > LEAST_LOGIT;
    return hasRoom ? [{ ...pause, clipId: null, ...candidate }] : [];
  }

  const candidates = rallies.slice(0, -1).flatMap(({ timeMs, pauseMs, missedAfter }) => {
    const pause = { startMs: timeMs, endMs: timeMs + (pauseMs ?? 0) };
    return candidatesIn(pause, 'longPause', Math.log(missedAfter / EDGE_CHANCE));
  });
  for (const rally of rallies) {
    if (rally.clip && !counts(rally)) candidates.push(clipCandidate(rally.clip, 'noPoint', 0));
  }
  const [first, last] = [rallies[0], rallies.at(-1)];
  if (first && last) {
    const [before, after] = edgesOf(project, first, last);
    const logit = count > MOST_SCATTERED ? LOGITS.outside : 0;
    candidates.push(
      ...candidatesIn(before, 'beforeSet', logit),
      ...candidatesIn(after, 'afterSet', logit),
    );
  }
  const rank = ({ reason }: Place): number => Number(reason !== 'possibleRally');
  return likeliest(candidates, placesFor(count)).sort((a, b) => rank(a) - rank(b) || byStart(a, b));
}

/** The logit that the rally at `index` is a false detection, with its strongest sign as the reason. */
function extraCandidate(
  counted: readonly MatchRally[],
  index: number,
  usualPauseS: number,
): Candidate | [] {
  const [earlier, rally, later] = [counted[index - 1], counted[index], counted[index + 1]];
  if (!rally?.clip) return [];
  const { clip, startMs, timeMs, userWinner, servedNear, nextServedNear } = rally;
  const roomFrom = (from: MatchRally, to: MatchRally): number =>
    clamp(roomForRallies(to.startMs - from.timeMs, usualPauseS), 0, 1);
  // Without a false clip its neighbours are one ordinary pause apart, or it stands alone in a break.
  const crowding = earlier && later ? 1 - roomFrom(earlier, later) : 0;
  const isolation = earlier && later ? 0 : roomFrom(earlier ?? rally, later ?? rally);
  const signs: [Place['reason'], number][] = [
    ['unsureRally', clip.reviewed ? 0 : 5 * (1 - confidenceOf(clip)) + (clip.serve ? 0 : 1)],
    ['closeRallies', 5 * crowding],
    ['inBreak', 3 * isolation],
    ['sameServer', (servedNear - 0.5) * (nextServedNear - 0.5) > 0 ? 0.5 : 0],
  ];
  const [reason] = signs.reduce((strongest, sign) => (sign[1] > strongest[1] ? sign : strongest));
  const logit = signs.reduce((sum, [, sign]) => sum + sign, userWinner ? -2 : 0);
  return { startMs, endMs: timeMs, clipId: clip.id, reason, logit };
}

/**
 * The rallies of a set that most likely count for nobody, the likeliest first. Each is scored
 * without those before it, since a false clip makes its true neighbours look crowded too.
 */
export function placesOfExtra(
  rallies: readonly MatchRally[],
  count: number,
  usualPauseS: number,
): Place[] {
  const places: Place[] = [];
  let left = rallies.filter(counts);
  while (places.length < placesFor(count)) {
    const candidates = left.flatMap((_, index, all) => extraCandidate(all, index, usualPauseS));
    const [place] = likeliest(candidates, 1);
    if (!place) break;
    places.push(place);
    left = left.filter(({ id }) => id !== place.clipId);
  }
  return places;
}
