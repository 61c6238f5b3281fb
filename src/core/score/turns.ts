import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { contains, firstIndex } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { hidingChance, madeUpChance, usualPauseS } from './pauses';
import type { Added, Call, MarkKind, Side } from './state';

/** No sighting of a serve is beyond doubt. */
const SUREST = 0.99;
/** The share of the clips that count for nobody which begin with the right team's serve. */
const REPLAYS = 0.5;

/** A rally, or a point that the user has added, and the pause that follows it. */
export interface Turn {
  readonly id: string;
  readonly clip: Clip | null;
  readonly startMs: number;
  /** When its point is scored. */
  readonly timeMs: number;
  /** Who the user says won it. */
  readonly given: Side | null;
  /** The chance that it was served from the near or left end; a half when nothing is known. */
  readonly servedNear: number;
  /** The same for the serve that its winner made next. */
  nextServedNear: number;
  /** Null after the last turn. */
  pauseMs: number | null;
  /** The chance that a rally which was not found lies in the pause. */
  hidesRally: number;
  /** The chance that it is no rally, though it counts. */
  madeUp: number;
  /** One of the recording's files ends in the pause. */
  changesFile: boolean;
  /** The user's side switches and new sets in the pause. */
  readonly marks: Added[];
  readonly vetoes: MarkKind[];
  /** The results that were typed for the set that it is in, as indices of `ScoreState.results`. */
  readonly results: number[];
}

export interface Turns {
  /** The user's side switches and new sets before the first turn. */
  readonly marks: readonly Added[];
  readonly turns: readonly Turn[];
  /** From the rallies alone, so that no correction changes it. */
  readonly usualPauseS: number;
}

/** A clip that was lengthened by hand had lost the end of its rally, so the point waits for that. */
export function rallyEndMs(project: Project, clip: Clip): number {
  const { endMs } = playSpan(clip);
  return clip.manualTrim ? Math.max(endMs, clip.rawEndMs - project.paddingAfterMs) : endMs;
}

/** The user's calls by the id of the clip that each now belongs to. */
export function callsByClip({ clips, score }: Project): Map<string, Call> {
  const halves = clips.filter((clip) => clip.origin === 'split');
  const wasSplit = new Set(halves.map((clip) => clip.id));
  const heirOf = ({ clipId, timeMs }: Call): Clip | undefined => {
    const holds = (clip: Clip): boolean =>
      contains(rawSpan(clip), timeMs - 1) ||
      (clip.rawStartMs < timeMs && clip.play?.endMs === timeMs);
    const named = halves.find((clip) => clip.id === clipId);
    return named && contains(rawSpan(named), timeMs - 1) ? named : halves.filter(holds).at(-1);
  };
  return new Map(
    score.calls.map((call) => [
      (wasSplit.has(call.clipId) && heirOf(call)?.id) || call.clipId,
      call,
    ]),
  );
}

function servedNear({ serve }: Clip): number {
  if (!serve) return 0.5;
  const chance = Math.min(SUREST, Math.max(0.5, serve.confidence));
  return serve.side === 'near' || serve.side === 'left' ? chance : 1 - chance;
}

type Facts = Pick<Turn, 'id' | 'clip' | 'startMs' | 'timeMs' | 'given' | 'servedNear'>;

const turnOf = ({ id, clip, startMs, timeMs, given, servedNear }: Facts): Turn => ({
  id,
  clip,
  startMs,
  timeMs,
  given,
  servedNear,
  nextServedNear: 0.5,
  pauseMs: null,
  hidesRally: 0,
  madeUp: 0,
  changesFile: false,
  marks: [],
  vetoes: [],
  results: [],
});

function rallyTurns(project: Project): Turn[] {
  const calls = callsByClip(project);
  return ralliesOf(project).map((clip) => {
    const call = calls.get(clip.id);
    return turnOf({
      id: clip.id,
      clip,
      startMs: playSpan(clip).startMs,
      timeMs: call?.keepsTime ? call.timeMs : rallyEndMs(project, clip),
      given: call?.side ?? null,
      // Until the user has said who plays where, a serve names no team.
      servedNear: project.score.nearTeam ? servedNear(clip) : 0.5,
    });
  });
}

function addedTurn({ id, timeMs, side }: Added): Turn {
  const given = side === 'none' ? null : side;
  return turnOf({ id, clip: null, startMs: timeMs, timeMs, given, servedNear: 0.5 });
}

export const counts = ({ given }: Turn): boolean => given !== 'none';

/** The index of the turn whose pause holds a moment; -1 before the first point. */
export const turnIndexAt = (turns: readonly Turn[], timeMs: number): number =>
  firstIndex(turns, (turn) => turn.timeMs > timeMs) - 1;

const pauseBetween = (turn: Turn, next: Turn): number => Math.max(0, next.startMs - turn.timeMs);

/** Two sightings of one serve, each as its chance of being near, made into one. */
const combined = (one: number, other: number): number =>
  (one * other) / (one * other + (1 - one) * (1 - other));

/**
 * Finds the serve that follows each turn. An added point has none, and the serve after that says
 * nothing of the rally before. A clip that counts for nobody is a replay, whose serve tells, or a
 * stray ball, whose serve does not; the next rally's tells either way.
 */
function linkServes(turns: readonly Turn[]): void {
  let [counted, voided] = [0.5, 0.5];
  for (const turn of [...turns].reverse()) {
    turn.nextServedNear = combined(counted, voided);
    if (counts(turn)) [counted, voided] = [turn.servedNear, 0.5];
    else voided = 0.5 + REPLAYS * (turn.servedNear - 0.5);
  }
}

/** Puts the clips and all that the user has said in one order. */
export function turnsOf(project: Project): Turns {
  const { added, vetoes, results } = project.score;
  const rallies = rallyTurns(project);
  const marks: Added[] = [];
  const turns: Turn[] = [];
  for (const entry of [...rallies, ...added].sort((a, b) => a.timeMs - b.timeMs)) {
    if (!('kind' in entry)) turns.push(entry);
    else if (entry.kind === 'point') turns.push(addedTurn(entry));
    else (turns.at(-1)?.marks ?? marks).push(entry);
  }
  linkServes(turns);

  const usualS = usualPauseS(
    rallies.slice(1).map((next, index) => pauseBetween(rallies[index] ?? next, next)),
  );
  turns.forEach((turn, index) => {
    const next = turns[index + 1];
    if (next) turn.pauseMs = pauseBetween(turn, next);
    turn.hidesRally = hidingChance(turn.pauseMs ?? 0, usualS);
    const earlier = turns[index - 1];
    const gapMs = earlier?.clip && next?.clip ? pauseBetween(earlier, next) : Infinity;
    if (!turn.given) turn.madeUp = madeUpChance(gapMs, usualS);
  });

  let fileEndMs = 0;
  for (const { durationMs } of project.sources.slice(0, -1)) {
    fileEndMs += durationMs;
    const turn = turns[turnIndexAt(turns, fileEndMs)];
    if (turn) turn.changesFile = fileEndMs <= turn.timeMs + (turn.pauseMs ?? 0);
  }
  for (const { timeMs, kind } of vetoes) turns[turnIndexAt(turns, timeMs)]?.vetoes.push(kind);
  results.forEach(({ timeMs }, index) =>
    turns[Math.max(0, turnIndexAt(turns, timeMs))]?.results.push(index),
  );
  return { marks, turns, usualPauseS: usualS };
}

/** The middle of the pause, where a clip's padding on either side is least likely to reach. */
export const midPauseMs = ({ timeMs, pauseMs }: Turn): number =>
  timeMs + Math.floor((pauseMs ?? 0) / 2);
