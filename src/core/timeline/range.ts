import { ReelError } from '../errors';
import type { Message } from '../messages';
import type { Project } from '../project';
import { BAD_MERGE_GAP, BAD_PADDING, cutOptionsSchema, type CutOptions } from '../settings';
import { durationOf } from '../source';
import { intersect, lengthOf, subtract, union, type Span } from '../span';

export const MIN_GAME_MS = 60_000;

export const gameSpan = (project: Project): Span => ({
  startMs: project.gameStartMs,
  endMs: project.gameEndMs,
});

/** The game range without the ignored ranges: all that analysis and the reel may use. */
export const playableSpans = (project: Project): Span[] =>
  subtract(gameSpan(project), project.ignored);

/** Why `range` cannot be the game range of a recording this long, or null if it can. */
export function gameRangeProblem(range: Span, durationMs: number): Message | null {
  if (durationMs < MIN_GAME_MS) return { id: 'recordingTooShort', durationMs, minMs: MIN_GAME_MS };
  if (range.startMs < 0 || Math.max(range.startMs, range.endMs) > durationMs) {
    return { id: 'gameOutsideRecording', durationMs };
  }
  if (range.startMs >= range.endMs) return { id: 'gameReversed' };
  if (lengthOf(range) < MIN_GAME_MS) return { id: 'gameTooShort', minMs: MIN_GAME_MS };
  return null;
}

export function setGameRange(project: Project, range: Span): Project {
  const problem = gameRangeProblem(range, durationOf(project.sources));
  if (problem) throw new ReelError('invalid', problem);
  if (range.startMs === project.gameStartMs && range.endMs === project.gameEndMs) return project;
  return { ...project, gameStartMs: range.startMs, gameEndMs: range.endMs };
}

/** Merges the range with those it meets. It may lie outside the game range, which can move. */
export function addIgnored(project: Project, range: Span): Project {
  if (range.startMs >= range.endMs) throw new ReelError('invalid', { id: 'ignoredReversed' });
  const recorded = intersect(range, { startMs: 0, endMs: durationOf(project.sources) });
  if (!recorded) throw new ReelError('invalid', { id: 'ignoredOutsideRecording' });
  return { ...project, ignored: union([...project.ignored, recorded]) };
}

export const removeIgnored = (project: Project, range: Span): Project => ({
  ...project,
  ignored: project.ignored.filter((span) => span.startMs !== range.startMs),
});

export function setCutOptions(project: Project, change: Partial<CutOptions>): Project {
  const { data, error } = cutOptionsSchema.safeParse({ ...project, ...change });
  if (!error) return { ...project, ...data };
  throw new ReelError(
    'invalid',
    error.issues[0]?.path[0] === 'mergeGapMs' ? BAD_MERGE_GAP : BAD_PADDING,
  );
}
