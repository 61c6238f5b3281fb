import type { Clip, Project } from '../project';
import { contains, firstIndex, overlapping } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { playableSpans } from '../timeline/range';
import { hidingJudge } from './pauses';
import type { Added, Call, MarkKind, Pair, Side } from './state';

/** No sighting of a serve is beyond doubt. */
const SUREST = 0.99;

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
  /** The same for the next rally. */
  nextServedNear: number;
  /** Null after the last turn. */
  pauseMs: number | null;
  /** The chance that a rally which was not found lies in the pause. */
  hidesRally: number;
  /** The user's side switches and new sets in the pause. */
  readonly marks: Added[];
  readonly vetoes: MarkKind[];
  /** The typed result of the set that it is in. Only one turn of a set carries it. */
  result: Pair | null;
}

export interface Turns {
  /** The user's side switches and new sets before the first turn. */
  readonly marks: readonly Added[];
  readonly turns: readonly Turn[];
}

/** The clips that count for the score, in the reel or left out of it. */
export function ralliesOf(project: Project): Clip[] {
  const playable = playableSpans(project);
  return project.clips.filter((clip) => clip.kept && overlapping(playable, rawSpan(clip)).length);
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
  marks: [],
  vetoes: [],
  result: null,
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

/** Puts the clips and all that the user has said in one order. */
export function turnsOf(project: Project): Turns {
  const { added, vetoes, results } = project.score;
  const marks: Added[] = [];
  const turns: Turn[] = [];
  for (const entry of [...rallyTurns(project), ...added].sort((a, b) => a.timeMs - b.timeMs)) {
    if (!('kind' in entry)) turns.push(entry);
    else if (entry.kind === 'point') turns.push(addedTurn(entry));
    else (turns.at(-1)?.marks ?? marks).push(entry);
  }

  let rally: Turn | undefined;
  turns.forEach((turn, index) => {
    const next = turns[index + 1];
    if (next) turn.pauseMs = Math.max(0, next.startMs - turn.timeMs);
    if (!turn.clip) return;
    if (rally) rally.nextServedNear = turn.servedNear;
    rally = turn;
  });

  const hidingChance = hidingJudge(turns);
  for (const turn of turns) turn.hidesRally = hidingChance(turn.pauseMs ?? 0);

  const lastBy = (timeMs: number): Turn | undefined =>
    turns[firstIndex(turns, (turn) => turn.timeMs > timeMs) - 1];
  for (const { timeMs, kind } of vetoes) lastBy(timeMs)?.vetoes.push(kind);
  for (const { timeMs, points } of results) {
    const turn = lastBy(timeMs) ?? turns[0];
    if (turn) turn.result = points;
  }
  return { marks, turns };
}

/** The middle of the pause, where a clip's padding on either side is least likely to reach. */
export const midPauseMs = ({ timeMs, pauseMs }: Turn): number =>
  timeMs + Math.floor((pauseMs ?? 0) / 2);
