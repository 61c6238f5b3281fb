// The user's corrections are stored by time, and stay stored when the game range or an ignored
// section takes their set out of the game. They must then not land on a neighbouring set.
import { clamp } from '../maths';
import type { Project } from '../project';
import { contains, type Span } from '../span';
import { gameSpan, playableSpans } from '../timeline/range';
import type { EventKind } from './state';

/** A correction this near the game is part of it, as a point added for a rally just before it is. */
const MARGIN_MS = 40_000;
/** A result is stored at its set's middle rally, which is further than this from any other set. */
const RESULT_REACH_MS = 120_000;

const widened = ({ startMs, endMs }: Span): Span => ({
  startMs: startMs - MARGIN_MS,
  endMs: endMs + MARGIN_MS + 1,
});

/**
 * Tells whether an added event or a veto applies. A new set or a side switch in an ignored section
 * does, as that is often the break itself. Without rules, as in an imported score, the user marks
 * every set, so nothing can land on another, and all of it applies.
 */
export function inScope(project: Project): (event: { timeMs: number; kind: EventKind }) => boolean {
  const [game, playable] = [widened(gameSpan(project)), playableSpans(project).map(widened)];
  return ({ timeMs, kind }) =>
    !project.score.rules ||
    (kind === 'point' ? playable.some((span) => contains(span, timeMs)) : contains(game, timeMs));
}

/** The nearest time at which a new set or a side switch applies. */
export const intoScope = (project: Project, timeMs: number): number =>
  clamp(timeMs, project.gameStartMs - MARGIN_MS, project.gameEndMs + MARGIN_MS);

/** The rally whose set a typed result belongs to. Undefined once the rallies around it are gone. */
export function rallyOfResult<Rally extends { readonly timeMs: number }>(
  rallies: readonly Rally[],
  { timeMs }: { readonly timeMs: number },
): Rally | undefined {
  const distance = (rally: Rally): number => Math.abs(rally.timeMs - timeMs);
  const near = rallies.filter((rally) => distance(rally) <= RESULT_REACH_MS);
  return near.sort((a, b) => distance(a) - distance(b))[0];
}
