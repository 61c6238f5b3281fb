import type { Clip, Project } from '../project';
import { adoptScore, listScore } from '../score/edit-list';
import { byStart, intersect, subtract, type Span } from '../span';
import { plainClip } from '../timeline/edits';
import { cutOfEditList, type EditList } from './edit-list';

type Placed = Span & { readonly play: Span | null; readonly leftOut: boolean };

/** Shares a segment among the rallies in it, cutting midway between them. */
function divide(segment: Span, plays: readonly Span[]): Placed[] {
  const placed: Placed[] = [];
  let startMs = segment.startMs;
  for (const [index, play] of plays.entries()) {
    const next = plays[index + 1];
    const endMs = next ? Math.floor((play.endMs + next.startMs) / 2) : segment.endMs;
    if (endMs <= startMs) continue;
    placed.push({ startMs, endMs, play, leftOut: false });
    startMs = endMs;
  }
  return placed.length ? placed : [{ ...segment, play: null, leftOut: false }];
}

/**
 * Replaces a project's clips and score so that its cut is exactly the edit list's. Where the list
 * was changed in an editor, its segments win over its rallies.
 */
export function importEditList(project: Project, list: EditList): Project {
  const { segments } = cutOfEditList(list);
  const rallies = new Map(list.rallies?.map((rally) => [rally.id, rally]));
  const inReel = segments.flatMap((segment) => {
    const listed = segment.clipIds.flatMap((id) => rallies.get(id) ?? []);
    return divide(segment, listed.flatMap((play) => intersect(play, segment) ?? []).sort(byStart));
  });
  const leftOut = [...rallies.values()]
    .filter((rally) => rally.leftOut)
    .map(({ startMs, endMs }): Placed => ({ startMs, endMs, play: null, leftOut: true }));

  const clips = [...inReel, ...leftOut].sort(byStart).map((placed, index): Clip => ({
    ...plainClip(`c${index + 1}`, placed),
    manualTrim: !placed.leftOut,
    leftOut: placed.leftOut,
    play: placed.play,
  }));
  const recut = {
    ...project,
    gameStartMs: Math.min(project.gameStartMs, ...clips.map((clip) => clip.rawStartMs)),
    gameEndMs: Math.max(project.gameEndMs, ...clips.map((clip) => clip.rawEndMs)),
    ignored: project.ignored.flatMap((span) => subtract(span, segments)),
    // The list's segments are already merged; a wider gap would join some that it keeps apart.
    mergeGapMs: 0,
    clips,
    highlights: null,
  };
  return adoptScore(recut, list.score ?? listScore(project));
}
