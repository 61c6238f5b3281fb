import type { Rally } from '../detection/types';
import type { Clip, Project } from '../project';
import { overlaps, union, type Span } from '../span';
import { rawSpan } from './clip';
import { applyRallies, nextClipId } from './edits';

/*
 * Rallies arrive while the user edits, and must reach every version of the project that Undo and Redo
 * can lead to. So the caller chooses their ids, and a rally has the same id in all of those versions.
 */

export interface NumberedRallies {
  readonly rallies: readonly Rally[];
  /** A rally that becomes a new clip gets the id `c` + (this + its index). */
  readonly firstNumber: number;
}

const freeNumbers = new WeakMap<Project, number>();

/** Worked out once for each version, since Undo keeps hundreds of them. */
function freeNumberIn(version: Project): number {
  const number = freeNumbers.get(version) ?? Number(nextClipId(version).slice(1));
  freeNumbers.set(version, number);
  return number;
}

/** The lowest number above that of every clip in these versions of a project. */
export const firstFreeNumber = (versions: readonly Project[]): number =>
  Math.max(...versions.map(freeNumberIn));

/** `applyRallies`, with the caller's ids for the clips that are new. */
export function replaceRallies(project: Project, found: NumberedRallies): Project {
  const { rallies, firstNumber } = found;
  const known = new Set(project.clips.map(({ id }) => id));
  const numbers = new Map(rallies.map(({ startMs }, index) => [startMs, firstNumber + index]));
  const after = applyRallies(project, rallies);
  const renamed = new Map(
    after.clips
      .filter(({ id }) => !known.has(id))
      .map(({ id, rawStartMs }) => [id, `c${numbers.get(rawStartMs)}`]),
  );
  const withItsId = (clip: Clip): Clip => {
    const id = renamed.get(clip.id);
    return id ? { ...clip, id } : clip;
  };
  return {
    ...after,
    clips: after.clips.map(withItsId),
    highlights: after.highlights?.map((id) => renamed.get(id) ?? id) ?? null,
  };
}

/**
 * Takes in the rallies of `spans`, which an analysis under way has just read, and notes that those
 * have been analysed. Every clip that the project has stays as it is.
 */
export function addEarlyRallies(
  project: Project,
  found: NumberedRallies & { readonly spans: readonly Span[]; readonly court: Project['court'] },
): Project {
  const own = project.clips.filter((clip) => clip.reviewed);
  const unchecked = project.clips.filter((clip) => !clip.reviewed).map(rawSpan);
  const added = replaceRallies({ ...project, clips: own }, found).clips.filter(
    (clip) => !clip.reviewed && !unchecked.some((span) => overlaps(span, rawSpan(clip))),
  );
  const { spans, court } = project.analysed ?? { spans: [], court: found.court };
  return {
    ...project,
    clips: added.length
      ? [...project.clips, ...added].sort((a, b) => a.rawStartMs - b.rawStartMs)
      : project.clips,
    analysed: { spans: union([...spans, ...found.spans]), court },
  };
}
