import type { ServeSearch } from '../detection/serves/find-serves';
import type { Clip, Project } from '../project';
import { intersect, union } from '../span';
import { playSpan } from '../timeline/clip';
import { playableSpans } from '../timeline/range';

/** This much play on either side of a rally shows where the court is. */
const CONTEXT_MS = 150_000;

/** The clips that the user added or split off, whose serve no analysis has looked for. */
export const clipsWithoutServe = ({ clips }: Project): Clip[] =>
  clips.filter(({ kept, serve, origin }) => kept && !serve && origin !== 'detected');

export function serveSearchFor(project: Project, clips: readonly Clip[]): ServeSearch {
  const rallies = clips.map(playSpan);
  const around = union(
    rallies.map(({ startMs, endMs }) => ({
      startMs: startMs - CONTEXT_MS,
      endMs: endMs + CONTEXT_MS,
    })),
  );
  return {
    spans: playableSpans(project).flatMap((span) =>
      around.flatMap((it) => intersect(span, it) ?? []),
    ),
    court: project.court,
    rallies,
    known: project.clips.find(({ kept, serve }) => kept && serve)?.serve ?? null,
  };
}
