import type { Project } from '../project';
import type { Proposal } from './reading';
import { isSetPoint, targetOf } from './rules';
import { endsOddly, judgeSet, type Certainty, type Misfit, type PlayedSet } from './set-points';
import { advance, openingOf, type Standing } from './standing';
import { opponentOf, type Added, type Pair, type Rules, type Side } from './state';
import { decodeStructure } from './structure';
import { midPauseMs, turnsOf, type Turn, type Turns } from './turns';

export interface ScoreEvent extends Added {
  /** False once the user has said so. */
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
  readonly points: Pair;
  /** Its points, its side switches, and the event that begins the next set. */
  readonly events: readonly ScoreEvent[];
  readonly firstServer: Side;
  readonly finished: boolean;
  /** As the user typed it. */
  readonly result: Pair | null;
  readonly problem: Misfit | { readonly kind: 'oddEnd' } | null;
}

export interface Score {
  readonly opening: Standing;
  /** In order of time. */
  readonly events: readonly ScoreEvent[];
  readonly sets: readonly SetScore[];
}

type Mark = Added & Pick<ScoreEvent, 'inferred' | 'certainty'>;
type Entry = Turn | Mark;
const isTurn = (entry: Entry): entry is Turn => 'clip' in entry;

/** A serve that is less certain than this puts no marker on the board. */
const KNOWN_SERVE = 0.7;

const openingFor = ({ score }: Project): Standing =>
  openingOf(score.start, score.nearTeam ?? 'A', 'none');

const structureOf = (project: Project, { marks, turns }: Turns, rules: Rules) =>
  decodeStructure(
    turns,
    marks.reduce((standing, mark) => advance(standing, mark), openingFor(project)),
    rules,
  );

function proposed({ turn, kind, doubtful }: Proposal): Mark {
  // A switch that comes with the user's own new set is made at the same moment.
  const timeMs = turn.marks.at(-1)?.timeMs ?? midPauseMs(turn);
  const certainty = doubtful ? 'doubtful' : 'sure';
  return { id: `${kind} ${turn.id}`, timeMs, kind, side: 'none', inferred: true, certainty };
}

/** Turns and marks in order, cut after each mark that begins a set. */
function entriesBySet({ marks, turns }: Turns, proposals: readonly Proposal[]): Entry[][] {
  const own = (mark: Added): Mark => ({ ...mark, inferred: false, certainty: 'sure' });
  const sets: Entry[][] = [[]];
  const add = (entry: Entry): void => {
    sets.at(-1)?.push(entry);
    if (!isTurn(entry) && entry.kind === 'newSet') sets.push([]);
  };
  marks.map(own).forEach(add);
  let next = 0;
  for (const turn of turns) {
    add(turn);
    turn.marks.map(own).forEach(add);
    for (let due = proposals[next]; due?.turn === turn; due = proposals[++next]) add(proposed(due));
  }
  return sets;
}

function playedSet(
  entries: Entry[],
  from: Standing,
  rules: Rules | null,
  finished: boolean,
): PlayedSet {
  let near = from.left;
  let result: Pair | null = null;
  const turns = entries.flatMap((entry) => {
    if (!isTurn(entry)) {
      if (entry.kind === 'sideSwitch') near = opponentOf(near);
      return [];
    }
    result = entry.result ?? result;
    return { turn: entry, near };
  });
  const target = rules && targetOf(rules, from.setNumber);
  return { turns, from: from.points, target, finished: finished && turns.length > 0, result };
}

function firstServerOf({ turns }: PlayedSet): Side {
  const first = turns.find(({ turn }) => turn.clip);
  if (!first) return 'none';
  const { servedNear } = first.turn;
  if (Math.max(servedNear, 1 - servedNear) < KNOWN_SERVE) return 'none';
  return servedNear > 0.5 ? first.near : opponentOf(first.near);
}

function derive(project: Project): Score {
  const { rules, firstServes } = project.score;
  const turns = turnsOf(project);
  const structure = rules && structureOf(project, turns, rules);
  let opening = openingFor(project);
  let standing = opening;

  const sets = entriesBySet(turns, structure?.proposals ?? []).map(
    (entries, index, all): SetScore => {
      const isOver = index < all.length - 1 || !!structure?.finished;
      const set = playedSet(entries, standing, rules, isOver);
      const { verdicts, misfit } = judgeSet(project, set);
      const firstServer = firstServes[index] ?? firstServerOf(set);
      standing = { ...standing, serving: firstServer };
      if (index === 0) opening = standing;
      const number = standing.setNumber;
      let { points } = standing;
      let next = 0;

      const events = entries.map((entry): ScoreEvent => {
        const before = standing;
        const { id, timeMs } = entry;
        if (!isTurn(entry)) {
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
        const { side = 'none', certainty = 'undecided' } = verdicts[next++] ?? {};
        if (entry.given !== 'none') standing = advance(before, { kind: 'point', side });
        points = standing.points;
        return {
          id,
          timeMs,
          kind: 'point',
          side,
          inferred: entry.given === null,
          certainty,
          serveSide: entry.clip ? before.serving : 'none',
          clipId: entry.clip?.id ?? null,
          startMs: Math.min(entry.startMs, timeMs),
          before,
          after: standing,
        };
      });
      const problem = misfit ?? (endsOddly(set, points) ? ({ kind: 'oddEnd' } as const) : null);
      const { finished, result } = set;
      return { number, points, events, firstServer, finished, result, problem };
    },
  );
  return { opening, events: sets.flatMap((set) => set.events), sets };
}

const inputsOf = (project: Project): unknown[] => [
  project.clips,
  project.ignored,
  project.gameStartMs,
  project.gameEndMs,
  project.paddingAfterMs,
];
const derived = new WeakMap<Project['score'], { inputs: unknown[]; score: Score }>();

/** The score that follows from a project's clips and all that its user has said. It is memoised. */
export function scoreOf(project: Project): Score {
  const inputs = inputsOf(project);
  const known = derived.get(project.score);
  if (known?.inputs.every((input, index) => input === inputs[index])) return known.score;
  const score = derive(project);
  derived.set(project.score, { inputs, score });
  return score;
}

/** Each rally's point by the id of its clip. Empty while the score is off. */
export function pointsByClip(project: Project): Map<string, ScoreEvent> {
  const events = project.score.enabled ? scoreOf(project).events : [];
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

/** The usual lengths of sets and matches, each with the log odds that it starts with. */
const FORMATS = [
  { setPoints: 25, bestOf: 5, odds: 0 },
  { setPoints: 25, bestOf: 3, odds: -0.5 },
  { setPoints: 21, bestOf: 5, odds: -2 },
  { setPoints: 21, bestOf: 3, odds: -1.5 },
  { setPoints: 15, bestOf: 5, odds: -4 },
  { setPoints: 15, bestOf: 3, odds: -3.5 },
];
const SET_AFTER_DECIDER = -6;

/** `rules`, with the length of the sets and of the match that best explain the rallies. */
export function likeliestRules(project: Project, rules: Rules): Rules {
  const turns = turnsOf(project);
  const rated = FORMATS.map(({ odds, ...format }) => {
    const tried = { ...rules, ...format };
    const structure = structureOf(project, turns, tried);
    const surplus = Math.max(0, structure.lastSet - tried.bestOf);
    return { rules: tried, odds: odds + structure.odds + surplus * SET_AFTER_DECIDER };
  });
  return rated.reduce((best, tried) => (tried.odds > best.odds ? tried : best)).rules;
}
