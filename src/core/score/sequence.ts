import { clamp } from '../maths';
import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { contains, firstIndex, subtract, totalLength } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { missedRallyChance, spuriousChance, usualPauseS } from './pauses';
import { inScope, rallyOfResult } from './scope';
import type { AddedEvent, WinnerCall, MarkKind, Side } from './state';

/** No sighting of a serve is beyond doubt. */
const SUREST = 0.99;
/** Of the clips that are given no point, the share that are replayed rallies and not stray balls. */
const REPLAYS = 0.5;
/** The most confidence in a serve that may not be the next one. It makes the point doubtful. */
const UNSURE_SERVE = 0.75;
/** Less footage than this that was never analysed hides no rally. */
const SHORTEST_HIDDEN_MS = 5000;

/** A rally, or a point that the user has added, and the pause that follows it. */
export interface MatchRally {
  readonly id: string;
  readonly clip: Clip | null;
  readonly startMs: number;
  /** When its point is scored. */
  readonly timeMs: number;
  /** Who the user says won it. */
  readonly userWinner: Side | null;
  /** The chance that it was served from the near or left end; a half when nothing is known. */
  readonly servedNear: number;
  /** The same for the serve that its winner made next. */
  nextServedNear: number;
  /** An ignored section before it may hide rallies, so the last winner need not be its server. */
  followsHiddenPlay: boolean;
  /** Null after the last rally. */
  pauseMs: number | null;
  /** The chance that a rally which was not found lies in the pause. */
  missedAfter: number;
  /** The chance that its clip is a false detection. */
  spurious: number;
  /** One of the recording's files ends in the pause. */
  changesFile: boolean;
  /** The user's side switches and new sets in the pause. */
  readonly marks: AddedEvent[];
  readonly vetoes: MarkKind[];
  /** The results that were typed for the set that it is in, as indices of `ScoreState.results`. */
  readonly results: number[];
}

export interface RallySequence {
  /** The user's side switches and new sets before the first rally. */
  readonly marks: readonly AddedEvent[];
  readonly rallies: readonly MatchRally[];
  /** From the rallies alone, so that no correction changes it. */
  readonly usualPauseS: number;
}

/** A clip that was lengthened by hand had lost the end of its rally, so the point waits for that. */
export function rallyEndMs(project: Project, clip: Clip): number {
  const { endMs } = playSpan(clip);
  return clip.manualTrim ? Math.max(endMs, clip.rawEndMs - project.paddingAfterMs) : endMs;
}

/** The user's calls by the id of the clip that each now belongs to. */
export function callsByClip({ clips, score }: Project): Map<string, WinnerCall> {
  const halves = clips.filter((clip) => clip.origin === 'split');
  const wasSplit = new Set(halves.map((clip) => clip.id));
  const ownerOf = ({ clipId, timeMs }: WinnerCall): Clip | undefined => {
    const holds = (clip: Clip): boolean =>
      contains(rawSpan(clip), timeMs - 1) ||
      (clip.rawStartMs < timeMs && clip.play?.endMs === timeMs);
    const named = halves.find((clip) => clip.id === clipId);
    return named && contains(rawSpan(named), timeMs - 1) ? named : halves.filter(holds).at(-1);
  };
  return new Map(
    score.calls.map((call) => [
      (wasSplit.has(call.clipId) && ownerOf(call)?.id) || call.clipId,
      call,
    ]),
  );
}

function servedNear({ serve }: Clip): number {
  if (!serve) return 0.5;
  const chance = Math.min(SUREST, Math.max(0.5, serve.confidence));
  return serve.side === 'near' || serve.side === 'left' ? chance : 1 - chance;
}

type Facts = Pick<MatchRally, 'id' | 'clip' | 'startMs' | 'timeMs' | 'userWinner' | 'servedNear'>;

// Field by field, since a phone's interpreter is slow to add fields to a spread.
const unlinkedRally = (facts: Facts): MatchRally => ({
  id: facts.id,
  clip: facts.clip,
  startMs: facts.startMs,
  timeMs: facts.timeMs,
  userWinner: facts.userWinner,
  servedNear: facts.servedNear,
  nextServedNear: 0.5,
  followsHiddenPlay: false,
  pauseMs: null,
  missedAfter: 0,
  spurious: 0,
  changesFile: false,
  marks: [],
  vetoes: [],
  results: [],
});

function filmedRallies(project: Project): MatchRally[] {
  const calls = callsByClip(project);
  return ralliesOf(project).map((clip) => {
    const call = calls.get(clip.id);
    return unlinkedRally({
      id: clip.id,
      clip,
      startMs: playSpan(clip).startMs,
      timeMs: call?.keepsTime ? call.timeMs : rallyEndMs(project, clip),
      userWinner: call?.side ?? null,
      // Until the user has said who plays where, a serve names no team.
      servedNear: project.score.nearTeam ? servedNear(clip) : 0.5,
    });
  });
}

function addedRally({ id, timeMs, side }: AddedEvent): MatchRally {
  const userWinner = side === 'none' ? null : side;
  return unlinkedRally({ id, clip: null, startMs: timeMs, timeMs, userWinner, servedNear: 0.5 });
}

/** False for a clip that the user has given no point. */
export const counts = ({ userWinner }: MatchRally): boolean => userWinner !== 'none';

/** The index of the rally whose pause holds a moment; -1 before the first point. */
export const rallyIndexAt = (rallies: readonly MatchRally[], timeMs: number): number =>
  firstIndex(rallies, (rally) => rally.timeMs > timeMs) - 1;

const pauseBetween = (rally: MatchRally, next: MatchRally): number =>
  Math.max(0, next.startMs - rally.timeMs);

/** Two sightings of one serve, each as its chance of being near, made into one. */
const combined = (one: number, other: number): number =>
  (one * other) / (one * other + (1 - one) * (1 - other));

/**
 * Sets each rally's `nextServedNear`. An added point has no serve, so the winner of the rally before
 * it stays unknown. A clip with no point is passed over, and its serve is weak extra evidence: it is
 * the winner's if the clip is a replayed rally, and noise if it is a stray ball.
 */
function linkServes(rallies: readonly MatchRally[]): void {
  let [counted, voided] = [0.5, 0.5];
  for (const rally of [...rallies].reverse()) {
    rally.nextServedNear = combined(counted, voided);
    if (counts(rally)) [counted, voided] = [rally.servedNear, 0.5];
    else voided = 0.5 + REPLAYS * (rally.servedNear - 0.5);
  }
}

/**
 * An ignored section may hide a rally, and then the next serve in view was not the winner's. The
 * function returned gives a rally's `nextServedNear` allowing for that, or null if nothing is hidden.
 * A hidden clip's serve is taken, but doubted, since people also ignore a section to be rid of a
 * false clip in it.
 */
function hiddenPlayCorrection(
  project: Project,
  filmed: readonly MatchRally[],
): (rally: MatchRally, next: MatchRally) => number | null {
  const shown = new Set(filmed.map(({ clip }) => clip));
  const hidden = project.clips.filter((clip) => clip.kept && !shown.has(clip));
  return ({ timeMs, nextServedNear }, next) => {
    const pause = { startMs: timeMs, endMs: next.startMs };
    const clip = hidden.find((each) => contains(pause, playSpan(each).startMs));
    const unanalysed = project.analysed ? subtract(pause, project.analysed.spans) : [];
    if (!clip && totalLength(unanalysed) < SHORTEST_HIDDEN_MS) return null;
    const chance = clip?.serve && project.score.nearTeam ? servedNear(clip) : nextServedNear;
    return clamp(chance, 1 - UNSURE_SERVE, UNSURE_SERVE);
  };
}

/** Puts the clips and all that the user has said in one order. */
export function sequenceOf(project: Project): RallySequence {
  const applies = inScope(project);
  const [added, vetoes] = [
    project.score.added.filter(applies),
    project.score.vetoes.filter(applies),
  ];
  const filmed = filmedRallies(project);
  const marks: AddedEvent[] = [];
  const rallies: MatchRally[] = [];
  for (const entry of [...filmed, ...added].sort((a, b) => a.timeMs - b.timeMs)) {
    if (!('kind' in entry)) rallies.push(entry);
    else if (entry.kind === 'point') rallies.push(addedRally(entry));
    else (rallies.at(-1)?.marks ?? marks).push(entry);
  }
  linkServes(rallies);

  const usualS = usualPauseS(
    filmed.slice(1).map((next, index) => pauseBetween(filmed[index] ?? next, next)),
  );
  const allowForHidden = hiddenPlayCorrection(project, filmed);
  rallies.forEach((rally, index) => {
    const next = rallies[index + 1];
    if (next) rally.pauseMs = pauseBetween(rally, next);
    const pastHidden = next?.clip ? allowForHidden(rally, next) : null;
    if (next && pastHidden !== null) {
      rally.nextServedNear = pastHidden;
      next.followsHiddenPlay = true;
    }
    rally.missedAfter = missedRallyChance(rally.pauseMs ?? 0, usualS);
    const earlier = rallies[index - 1];
    const gapMs = earlier?.clip && next?.clip ? pauseBetween(earlier, next) : Infinity;
    if (!rally.userWinner) rally.spurious = spuriousChance(gapMs, usualS);
  });

  let fileEndMs = 0;
  for (const { durationMs } of project.sources.slice(0, -1)) {
    fileEndMs += durationMs;
    const rally = rallies[rallyIndexAt(rallies, fileEndMs)];
    if (rally) rally.changesFile = fileEndMs <= rally.timeMs + (rally.pauseMs ?? 0);
  }
  for (const { timeMs, kind } of vetoes) rallies[rallyIndexAt(rallies, timeMs)]?.vetoes.push(kind);
  project.score.results.forEach((result, index) =>
    rallyOfResult(rallies, result)?.results.push(index),
  );
  return { marks, rallies, usualPauseS: usualS };
}

/** The middle of the pause, where a clip's padding on either side is least likely to reach. */
export const midPauseMs = ({ timeMs, pauseMs }: MatchRally): number =>
  timeMs + Math.floor((pauseMs ?? 0) / 2);
