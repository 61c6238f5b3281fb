import { ReelError } from '../errors';
import type { Project } from '../project';
import { cutOptionsSchema, type CutOptions } from '../settings';
import { durationOf } from '../source';
import { intersect, lengthOf, subtract, union, type Span } from '../span';
import { formatTime } from '../time';

export const MIN_GAME_MS = 60_000;

export const gameSpan = (project: Project): Span => ({
  startMs: project.gameStartMs,
  endMs: project.gameEndMs,
});

/** The game range without the ignored ranges: all that analysis and the reel may use. */
export const playableSpans = (project: Project): Span[] =>
  subtract(gameSpan(project), project.ignored);

/** Why `range` cannot be the game range of a recording this long, or null if it can. */
export function gameRangeProblem(range: Span, durationMs: number): string | null {
  const length = formatTime(durationMs);
  if (durationMs < MIN_GAME_MS) {
    return `The recording is only ${length} long. Finding rallies needs at least 60 seconds.`;
  }
  if (range.startMs < 0 || Math.max(range.startMs, range.endMs) > durationMs) {
    return `The game range must lie inside the recording, which is ${length} long.`;
  }
  if (range.startMs >= range.endMs) return 'The game must start before it ends.';
  if (lengthOf(range) < MIN_GAME_MS) return 'The game range must be at least 60 seconds long.';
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
  if (range.startMs >= range.endMs) {
    throw new ReelError('invalid', 'An ignored section must start before it ends.');
  }
  const recorded = intersect(range, { startMs: 0, endMs: durationOf(project.sources) });
  if (!recorded) throw new ReelError('invalid', 'An ignored section must lie in the recording.');
  return { ...project, ignored: union([...project.ignored, recorded]) };
}

export const removeIgnored = (project: Project, range: Span): Project => ({
  ...project,
  ignored: project.ignored.filter((span) => span.startMs !== range.startMs),
});

export function setCutOptions(project: Project, change: Partial<CutOptions>): Project {
  const { data, error } = cutOptionsSchema.safeParse({ ...project, ...change });
  if (error) throw new ReelError('invalid', error.issues[0]?.message ?? error.message);
  return { ...project, ...data };
}
