import { ReelError } from '../errors';
import type { Project } from '../project';
import { findClip, markReviewed, restoreClip } from '../timeline/edits';
import { playableSpans } from '../timeline/range';
import { inScope, intoScope, rallyOfResult } from './scope';
import { scoreOf, type Score, type ScoreEvent, type SetScore } from './score';
import {
  MAX_EVENTS,
  opponentOf,
  type AddedEvent,
  type MarkKind,
  type Pair,
  type ScoreState,
  type Side,
  type Team,
} from './state';
import { callsByClip, midPauseMs, rallyIndexAt, sequenceOf, type MatchRally } from './sequence';

export const changeScore = (project: Project, change: Partial<ScoreState>): Project => ({
  ...project,
  score: { ...project.score, ...change },
});

function findEvent(project: Project, id: string): ScoreEvent {
  const event = scoreOf(project).events.find((candidate) => candidate.id === id);
  if (!event) throw new ReelError('invalid', { id: 'eventGone' });
  return event;
}

/** The id that the next added event will get. */
export const nextEventId = ({ score }: Project): string =>
  `e${score.added.reduce((last, { id }) => Math.max(last, Number(id.slice(1)) || 0), 0) + 1}`;

function add(project: Project, event: Omit<AddedEvent, 'id'>): Project {
  if (project.score.added.length >= MAX_EVENTS) {
    throw new ReelError('invalid', { id: 'tooManyEvents', max: MAX_EVENTS });
  }
  const added = [...project.score.added, { id: nextEventId(project), ...event }];
  return changeScore(project, { added });
}

const pointsOf = (set: SetScore | undefined): ScoreEvent[] =>
  set?.events.filter(({ kind }) => kind === 'point') ?? [];

/**
 * A corrected count can add or drop a side switch within its set, as on sand. The next set must not
 * be turned round by that, so the switch between the two makes up for it.
 */
function keepingSides(project: Project, corrected: Project): Project {
  const [before, after] = [scoreOf(project).sets, scoreOf(corrected).sets];
  if (before.length !== after.length) return corrected;
  const firstPointOf = (set: SetScore | undefined): ScoreEvent | undefined => pointsOf(set)[0];
  const turned = after.findIndex((set, index) => {
    const [was, is] = [firstPointOf(before[index]), firstPointOf(set)];
    return was && was.id === is?.id && was.before.left !== is.before.left;
  });
  const [last, first] = [pointsOf(after[turned - 1]).at(-1), firstPointOf(after[turned])];
  if (!last || !first) return corrected;
  const { events } = scoreOf(corrected);
  const between = events.slice(events.indexOf(last), events.indexOf(first));
  const change = between.find(({ kind }) => kind === 'sideSwitch');
  return change ? deleteEvent(corrected, change.id) : addMark(corrected, last.timeMs, 'sideSwitch');
}

function withWinner(project: Project, { id, clipId, timeMs }: ScoreEvent, side: Side): Project {
  if (clipId === null) {
    const added = project.score.added.flatMap((event) =>
      event.id !== id ? event : side === 'none' ? [] : { ...event, side },
    );
    return changeScore(project, { added });
  }
  const calls = callsByClip(project);
  calls.set(clipId, { clipId, timeMs, side, keepsTime: calls.get(clipId)?.keepsTime ?? false });
  const reviewed = findClip(project, clipId).reviewed ? project : markReviewed(project, clipId);
  return changeScore(reviewed, {
    calls: [...calls].map(([owner, call]) => ({ ...call, clipId: owner })),
  });
}

/**
 * Gives a point to a team, or with `none` a rally to nobody. Its clip counts as reviewed from then
 * on, which is what keeps it through re-analysis.
 */
export function setWinner(project: Project, id: string, side: Side): Project {
  const event = findEvent(project, id);
  return event.kind === 'point' ? keepingSides(project, withWinner(project, event, side)) : project;
}

/** Makes a rally of a clip that was removed, doubted or given no point. The serves say who won it. */
export function countClip(project: Project, clipId: string): Project {
  const voided = callsByClip(project).get(clipId);
  const calls = project.score.calls.filter((call) => call !== voided || call.side !== 'none');
  const restored = findClip(project, clipId).kept ? project : restoreClip(project, clipId);
  return keepingSides(project, changeScore(restored, { calls }));
}

/** To the other team; a point that is nobody's goes to A. */
export function flipPoint(project: Project, id: string): Project {
  const { side } = findEvent(project, id);
  return setWinner(project, id, side === 'none' ? 'A' : opponentOf(side));
}

const lastRallyBegun = (rallies: readonly MatchRally[], timeMs: number): MatchRally | undefined =>
  rallies.filter(({ startMs }) => startMs <= timeMs).at(-1);

/** A point that has no clip, at the playhead, or after the rally and the padding that it is in. */
export function addPoint(project: Project, playheadMs: number, side: Team): Project {
  const rally = lastRallyBegun(sequenceOf(project).rallies, playheadMs);
  const roomMs = Math.floor((rally?.pauseMs ?? Infinity) / 2);
  const earliestMs = rally?.clip ? rally.timeMs + Math.min(project.paddingAfterMs, roomMs) : 0;
  const point = {
    timeMs: Math.max(earliestMs, Math.floor(playheadMs)),
    kind: 'point',
    side,
  } as const;
  // Far from the game's footage it would not count, so there it goes next to the nearest rally.
  const besideMs = earliestMs || (rally?.timeMs ?? playableSpans(project)[0]?.startMs ?? 0);
  return keepingSides(
    project,
    add(project, inScope(project)(point) ? point : { ...point, timeMs: besideMs }),
  );
}

/**
 * Puts a side switch or a new set in the pause at the playhead, or after the rally that it is in.
 * It takes the place of the proposed one nearby.
 */
export function addMark(project: Project, playheadMs: number, kind: MarkKind): Project {
  const { marks, rallies } = sequenceOf(project);
  const rally = lastRallyBegun(rallies, playheadMs);
  if ((rally?.marks ?? marks).some((mark) => mark.kind === kind)) {
    throw new ReelError('invalid', {
      id: kind === 'newSet' ? 'setAlreadyStarts' : 'sidesAlreadySwitch',
    });
  }
  // Any sooner, and the board would change while the last rally's clip still runs.
  const earliestMs = rally
    ? midPauseMs(rally) + (rally.pauseMs === null ? project.paddingAfterMs : 0)
    : 0;
  const timeMs = intoScope(
    project,
    rally?.pauseMs ? earliestMs : Math.max(earliestMs, Math.floor(playheadMs)),
  );
  const pauseOf = (atMs: number): number => rallyIndexAt(rallies, atMs);
  const vetoes = project.score.vetoes.filter(
    (veto) => veto.kind !== kind || pauseOf(veto.timeMs) !== pauseOf(timeMs),
  );
  return add(changeScore(project, { vetoes }), { timeMs, kind, side: 'none' });
}

/** Makes an inferred event the user's own, as it stands. An undecided point stays as it is. */
export function confirmEvent(project: Project, id: string): Project {
  const { kind, side, timeMs, inferred, certainty } = findEvent(project, id);
  if (!inferred || certainty === 'undecided') return project;
  return kind === 'point' ? setWinner(project, id, side) : add(project, { timeMs, kind, side });
}

/** A rally stays, and counts for nobody. A side switch or a new set is not proposed there again. */
export function deleteEvent(project: Project, id: string): Project {
  const { kind, timeMs } = findEvent(project, id);
  if (kind === 'point') return setWinner(project, id, 'none');
  const without = changeScore(project, {
    added: project.score.added.filter((own) => own.id !== id),
  });
  const isProposed = scoreOf(without).events.some(
    (event) => event.inferred && event.kind === kind && event.timeMs === timeMs,
  );
  const vetoes = [...project.score.vetoes, { timeMs, kind }];
  return isProposed ? changeScore(without, { vetoes }) : without;
}

/** "The set ended 25-21". Null forgets the result. */
export function setResult(project: Project, setNumber: number, points: Pair | null): Project {
  const { sets } = scoreOf(project);
  const played = pointsOf(sets.find(({ number }) => number === setNumber));
  // The middle of a set stays in it when its ends move.
  const middle = played[played.length >> 1];
  if (!middle) throw new ReelError('invalid', { id: 'setEmpty' });
  const all = sets.flatMap(pointsOf);
  const own = new Set<ScoreEvent | undefined>(played);
  const others = project.score.results.filter((result) => !own.has(rallyOfResult(all, result)));
  return changeScore(project, {
    results: points ? [...others, { timeMs: middle.timeMs, points }] : others,
  });
}

/** A shorter pause may be a time-out. */
const CLEAR_BREAK_MS = 120_000;

/**
 * The point on which a set would have just the rallies of its typed result. It is offered only where
 * no clear break shows the set's end, and left to the user, since taking it changes the next set.
 */
export function lastPointByResult({ sets }: Score, set: SetScore): ScoreEvent | undefined {
  const { problem, events } = set;
  if (!problem || !('count' in problem) || !events.at(-1)?.inferred) return undefined;
  const counted = (of: SetScore | undefined): ScoreEvent[] =>
    pointsOf(of).filter(({ before, after }) => before !== after);
  const [own, next] = [counted(set), counted(sets[sets.indexOf(set) + 1])];
  const [last, first] = [pointsOf(set).at(-1), next[0]];
  if (!last || !first || first.startMs - last.timeMs >= CLEAR_BREAK_MS) return undefined;
  if (problem.count >= (problem.kind === 'extra' ? own : next).length / 2) return undefined;
  return problem.kind === 'extra' ? own.at(-1 - problem.count) : next[problem.count - 1];
}
