import type { Clip, Project } from '../project';
import type { Proposal } from './hypothesis';
import { isFinal, isSetPoint, isWon, leaderOf, targetOf } from './rules';
import {
  endsOddly,
  decideWinners,
  type Certainty,
  type DecidedSet,
  type ResultMismatch,
  type PlayedRally,
  type PlayedSet,
} from './winners';
import { advance, withSetWon, type Standing } from './standing';
import {
  INDOOR,
  opponentOf,
  type AddedEvent,
  type Pair,
  type ScoreState,
  type Side,
} from './state';
import { openingFor, structureOf } from './structure';
import { counts, sequenceOf, type MatchRally, type RallySequence } from './sequence';

export interface ScoreEvent extends AddedEvent {
  /** Derived from the recording; false once the user has set or confirmed it. */
  readonly inferred: boolean;
  readonly certainty: Certainty;
  /** Who served the rally. */
  readonly serveSide: Side;
  /** Null for a point that was added without a clip, and for the other kinds. */
  readonly clipId: string | null;
  /** Where its rally begins; otherwise `timeMs`. */
  readonly startMs: number;
  readonly before: Standing;
  readonly after: Standing;
}

export interface SetScore {
  readonly number: number;
  /** As its events count up. */
  readonly points: Pair;
  /** The typed result, unless that is in question; otherwise `points`. */
  readonly outcome: Pair;
  /** Nobody while it goes on. */
  readonly winner: Side;
  /** Its points, its side switches, and the event that begins the next set. */
  readonly events: readonly ScoreEvent[];
  readonly firstServer: Side;
  readonly finished: boolean;
  /** As the user typed it. */
  readonly result: Pair | null;
  readonly problem: ResultMismatch | { readonly kind: 'oddEnd' } | null;
}

export interface Score {
  readonly opening: Standing;
  /** In order of time. */
  readonly events: readonly ScoreEvent[];
  readonly sets: readonly SetScore[];
}

type Mark = AddedEvent & Pick<ScoreEvent, 'inferred' | 'certainty'>;
type Entry = MatchRally | Mark;
const isRally = (entry: Entry): entry is MatchRally => 'clip' in entry;

/** A serve that is less certain than this puts no marker on the board. */
const KNOWN_SERVE = 0.7;

function proposed({ rally, kind, timeMs, doubtful }: Proposal): Mark {
  const certainty = doubtful ? 'doubtful' : 'sure';
  return { id: `${kind} ${rally.id}`, timeMs, kind, side: 'none', inferred: true, certainty };
}

/** Rallies and marks in order, cut after each mark that begins a set. */
function entriesBySet(
  { marks, rallies }: RallySequence,
  proposals: readonly Proposal[],
): Entry[][] {
  const own = (mark: AddedEvent): Mark => ({ ...mark, inferred: false, certainty: 'sure' });
  const sets: Entry[][] = [[]];
  const add = (entry: Entry): void => {
    sets.at(-1)?.push(entry);
    if (!isRally(entry) && entry.kind === 'newSet') sets.push([]);
  };
  marks.map(own).forEach(add);
  let next = 0;
  for (const rally of rallies) {
    add(rally);
    rally.marks.map(own).forEach(add);
    for (let due = proposals[next]; due?.rally === rally; due = proposals[++next])
      add(proposed(due));
  }
  return sets;
}

function playedSet(
  entries: Entry[],
  from: Standing,
  { rules, results }: ScoreState,
  isOver: boolean,
): PlayedSet {
  let near = from.left;
  const rallies = entries.flatMap((entry) => {
    if (isRally(entry)) return { rally: entry, near };
    if (entry.kind === 'sideSwitch') near = opponentOf(near);
    return [];
  });
  // Two sets that have become one may each have had a result. The one typed last holds.
  const result =
    results[Math.max(...rallies.flatMap(({ rally }) => rally.results))]?.points ?? null;
  const target = rules && targetOf(rules, from.setNumber);
  const finished = rallies.length > 0 && (isOver || result !== null);
  return { rallies, from: from.points, target, finished, result };
}

/** Who served a rally, going by its own serve alone. */
function seenServerOf(played: PlayedRally | undefined): Side {
  if (!played) return 'none';
  const { servedNear } = played.rally;
  if (Math.max(servedNear, 1 - servedNear) < KNOWN_SERVE) return 'none';
  return servedNear > 0.5 ? played.near : opponentOf(played.near);
}

const firstServerOf = ({ rallies }: PlayedSet): Side =>
  seenServerOf(rallies.find(({ rally }) => counts(rally)));

/** The targets that a set may have had, where there are no rules, as in an imported score. */
function likelyTargets({ sets: [a, b] }: Standing, earlier: readonly SetScore[]): number[] {
  const reached = earlier.map(({ outcome }) => Math.max(...outcome));
  const usual = Math.min(INDOOR.setPoints, ...reached.filter((top) => top >= INDOOR.deciderPoints));
  return a === b && a > 0 ? [usual, INDOOR.deciderPoints] : [usual];
}

/** Whether a set's counted points win it. */
function winsSet(
  points: Pair,
  set: PlayedSet,
  from: Standing,
  earlier: readonly SetScore[],
): boolean {
  const { target, finished } = set;
  if (target === null) return likelyTargets(from, earlier).some((goal) => isFinal(points, goal));
  return finished ? isWon(...points, target) : isFinal(points, target);
}

/** `from` has the set's first server. */
function scoreSet(
  entries: readonly Entry[],
  set: PlayedSet,
  { decisions, mismatch, points, trustedResult }: DecidedSet,
  from: Standing,
  earlier: readonly SetScore[],
): SetScore {
  const outcome = trustedResult ?? points;
  const isDecided = trustedResult !== null || winsSet(points, set, from, earlier);
  const winner = isDecided ? leaderOf(outcome) : 'none';
  const lastPoint = set.rallies.filter(({ rally }) => counts(rally)).at(-1)?.rally;
  let standing = from;
  let next = 0;
  const events = entries.map((entry): ScoreEvent => {
    const before = standing;
    const { id, timeMs } = entry;
    if (!isRally(entry)) {
      standing = advance(before, entry);
      return {
        ...entry,
        serveSide: 'none',
        clipId: null,
        startMs: timeMs,
        before,
        after: standing,
      };
    }
    const seenServer = entry.followsHiddenPlay ? seenServerOf(set.rallies[next]) : 'none';
    const { side = 'none', certainty = 'undecided' } = decisions[next++] ?? {};
    if (counts(entry)) standing = advance(before, { kind: 'point', side });
    if (entry === lastPoint && winner !== 'none') standing = withSetWon(standing, winner);
    return {
      id,
      timeMs,
      kind: 'point',
      side,
      inferred: entry.userWinner === null,
      certainty,
      serveSide: seenServer === 'none' ? before.serving : seenServer,
      clipId: entry.clip?.id ?? null,
      startMs: Math.min(entry.startMs, timeMs),
      before,
      after: standing,
    };
  });
  return {
    number: from.setNumber,
    points,
    outcome,
    winner: isDecided || events.at(-1)?.kind === 'newSet' ? leaderOf(outcome) : 'none',
    events,
    firstServer: from.serving,
    finished: set.finished,
    result: set.result,
    problem: mismatch ?? (endsOddly(set, points) ? { kind: 'oddEnd' } : null),
  };
}

function derive(project: Project): Score {
  const { score } = project;
  const rallies = sequenceOf(project);
  const structure = score.rules && structureOf(project, rallies, score.rules);
  const sets: SetScore[] = [];
  entriesBySet(rallies, structure?.proposals ?? []).forEach((entries, index, all) => {
    const from = sets.at(-1)?.events.at(-1)?.after ?? openingFor(project);
    const set = playedSet(entries, from, score, index < all.length - 1 || !!structure?.finished);
    const serving = score.firstServes[index] ?? firstServerOf(set);
    const decided = decideWinners(project, set, rallies.usualPauseS);
    sets.push(scoreSet(entries, set, decided, { ...from, serving }, sets));
  });
  const opening = { ...openingFor(project), serving: sets[0]?.firstServer ?? 'none' };
  return { opening, events: sets.flatMap((set) => set.events), sets };
}

const inputsOf = (project: Project): unknown[] => [
  project.ignored,
  project.analysed,
  project.sources,
  project.gameStartMs,
  project.gameEndMs,
  project.paddingAfterMs,
];

/** What of a clip can change the score. A star, a tag or a note cannot. */
const SCORED_FIELDS = [
  'id',
  'rawStartMs',
  'rawEndMs',
  'origin',
  'kept',
  'audioScore',
  'videoScore',
  'manualTrim',
  'play',
  'serve',
] as const;

/** Whether the score that was derived from some clips also holds for others. */
function holdsFor(score: Score, from: readonly Clip[], clips: readonly Clip[]): boolean {
  if (from === clips) return true;
  // Starring a rally also marks it reviewed, which matters only to the list of likely false ones.
  const listsFalseRallies = score.sets.some(({ problem }) => problem?.kind === 'extra');
  const isAlike = (clip: Clip, old: Clip | undefined): boolean =>
    SCORED_FIELDS.every((field) => clip[field] === old?.[field]) &&
    (clip.reviewed === old?.reviewed || (clip.kept && !listsFalseRallies));
  return (
    from.length === clips.length &&
    clips.every((clip, index) => clip === from[index] || isAlike(clip, from[index]))
  );
}

const derived = new WeakMap<
  Project['score'],
  { inputs: unknown[]; clips: readonly Clip[]; score: Score }
>();

/** The score that follows from a project's clips and all that its user has said. It is memoised. */
export function scoreOf(project: Project): Score {
  const inputs = inputsOf(project);
  const known = derived.get(project.score);
  const { clips } = project;
  const holds =
    known?.inputs.every((input, index) => input === inputs[index]) &&
    holdsFor(known.score, known.clips, clips);
  const score = known && holds ? known.score : derive(project);
  derived.set(project.score, { inputs, clips, score });
  return score;
}

/** Tracking is on, and some point has gone to a team. Until then there is no score to show. */
export const hasScore = (project: Project): boolean =>
  project.score.enabled && scoreOf(project).events.some(({ side }) => side !== 'none');

/** Each rally's point by the id of its clip. Empty while there is no score. */
export function pointsByClip(project: Project): Map<string, ScoreEvent> {
  const events = hasScore(project) ? scoreOf(project).events : [];
  return new Map(events.flatMap((event) => (event.clipId ? [[event.clipId, event]] : [])));
}

/** The ids of the clips in which a team could win the set. */
export function setPointClips(project: Project): Set<string> {
  const { enabled, rules } = project.score;
  const ids = (enabled ? scoreOf(project).sets : []).flatMap(({ events, finished, number }) => {
    const rallies = events.filter(({ clipId }) => clipId);
    const decides = (event: ScoreEvent): boolean =>
      (finished && event === rallies.at(-1)) ||
      (!!rules && isSetPoint(event.before.points, targetOf(rules, number)));
    return rallies.filter(decides).map(({ id }) => id);
  });
  return new Set(ids);
}
