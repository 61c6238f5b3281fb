import { ReelError } from '../errors';
import type { Project } from '../project';
import { firstIndex } from '../span';
import { findClip, markReviewed } from '../timeline/edits';
import { scoreOf, type ScoreEvent, type SetScore } from './score';
import {
  MAX_EVENTS,
  opponentOf,
  type Added,
  type MarkKind,
  type Pair,
  type ScoreState,
  type Side,
  type Team,
} from './state';
import { callsByClip, midPauseMs, turnsOf } from './turns';

export const changeScore = (project: Project, change: Partial<ScoreState>): Project => ({
  ...project,
  score: { ...project.score, ...change },
});

function findEvent(project: Project, id: string): ScoreEvent {
  const event = scoreOf(project).events.find((candidate) => candidate.id === id);
  if (!event) throw new ReelError('invalid', 'That event is no longer in the score.');
  return event;
}

/** The id that the next added event will get. */
export const nextEventId = ({ score }: Project): string =>
  `e${score.added.reduce((last, { id }) => Math.max(last, Number(id.slice(1)) || 0), 0) + 1}`;

function add(project: Project, event: Omit<Added, 'id'>): Project {
  if (project.score.added.length >= MAX_EVENTS) {
    throw new ReelError('invalid', `A score can hold at most ${MAX_EVENTS} events.`);
  }
  const added = [...project.score.added, { id: nextEventId(project), ...event }];
  return changeScore(project, { added });
}

/**
 * Gives a point to a team, or with `none` a rally to nobody. Its clip counts as reviewed from then
 * on, which is what keeps it through re-analysis.
 */
export function setWinner(project: Project, id: string, side: Side): Project {
  const { clipId, timeMs, kind } = findEvent(project, id);
  if (kind !== 'point') return project;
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

/** To the other team; a point that is nobody's goes to A. */
export function flipPoint(project: Project, id: string): Project {
  const { side } = findEvent(project, id);
  return setWinner(project, id, side === 'none' ? 'A' : opponentOf(side));
}

/** A point that has no clip. It changes no other point. */
export const addPoint = (project: Project, timeMs: number, side: Team): Project =>
  add(project, { timeMs: Math.floor(timeMs), kind: 'point', side });

/**
 * Puts a side switch or a new set in the pause at the playhead, or after the rally that it is in.
 * It takes the place of the proposed one nearby.
 */
export function addMark(project: Project, playheadMs: number, kind: MarkKind): Project {
  const { marks, turns } = turnsOf(project);
  const turn = turns.filter(({ startMs }) => startMs <= playheadMs).at(-1);
  if ((turn?.marks ?? marks).some((mark) => mark.kind === kind)) {
    const already = kind === 'newSet' ? 'A new set already starts' : 'The teams already switch';
    throw new ReelError('invalid', `${already} here.`);
  }
  // Any sooner, and the board would change while the last rally's clip still runs.
  const earliestMs = turn
    ? midPauseMs(turn) + (turn.pauseMs === null ? project.paddingAfterMs : 0)
    : 0;
  const timeMs = turn?.pauseMs ? earliestMs : Math.max(earliestMs, Math.floor(playheadMs));
  const pauseOf = (atMs: number): number => firstIndex(turns, (other) => other.timeMs > atMs);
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

function pointsOf(set: SetScore | undefined): ScoreEvent[] {
  return set?.events.filter(({ kind }) => kind === 'point') ?? [];
}

/** "The set ended 25-21". Null forgets the result. */
export function setResult(project: Project, setNumber: number, points: Pair | null): Project {
  const { sets } = scoreOf(project);
  const index = sets.findIndex(({ number }) => number === setNumber);
  const played = pointsOf(sets[index]);
  // The middle of a set stays in it when its ends move.
  const middle = played[played.length >> 1];
  if (!middle) throw new ReelError('invalid', 'This set has no rallies yet.');
  const firstMs = (later: readonly SetScore[]): number =>
    later.flatMap(pointsOf)[0]?.timeMs ?? Infinity;
  const fromMs = index ? firstMs(sets.slice(index)) : 0;
  const toMs = firstMs(sets.slice(index + 1));
  const others = project.score.results.filter(({ timeMs }) => timeMs < fromMs || timeMs >= toMs);
  return changeScore(project, {
    results: points ? [...others, { timeMs: middle.timeMs, points }] : others,
  });
}
