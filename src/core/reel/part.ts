import type { MatchFeatures } from '../detection/types';
import type { Project } from '../project';
import { hasScore } from '../score/score';
import { piecesOf } from '../source';
import { contains, totalLength, type Span } from '../span';
import { makeCut, toReelTime, type Cut, type Segment } from '../timeline/cut';
import { reelEntries, type ReelEntry } from './entries';
import { scoreboardsOf, type Overlay } from './graphics/graphic';
import type { ItemSource } from './items';
import { followPlay } from './pan';
import { isCropped } from './size';
import { needsFeatures, type CardPart, type RalliesPart, type ReelOptions } from './spec';

export interface ReelSegment extends Segment {
  readonly projectId: string;
}

/** What one part of a spec adds to the plan. */
export interface PlannedPart {
  readonly sources: readonly ItemSource[];
  readonly segments: readonly ReelSegment[];
  readonly entries: readonly ReelEntry[];
  readonly overlays: readonly Overlay[];
  readonly endMs: number;
}

/** A part of a spec with its project, and the cut of just its rallies. */
export interface CutPart extends RalliesPart {
  readonly project: Project;
  readonly cut: Cut;
}

export function cutPart(part: RalliesPart, project: Project): CutPart {
  if (!part.clipIds) return { ...part, project, cut: makeCut(project) };
  const clips = project.clips.map((clip) => ({ ...clip, leftOut: false }));
  return { ...part, project, cut: makeCut({ ...project, clips, highlights: part.clipIds }) };
}

/** A segment as footage and, at each freeze in it, a still. */
function splitAtFreezes(
  segment: Span,
  freezes: NonNullable<RalliesPart['freezes']>,
): (Span & { holdMs?: number })[] {
  const own = freezes.filter(({ matchMs }) => contains(segment, matchMs));
  const endOf = (n: number): number => own[n]?.matchMs ?? segment.endMs;
  return [
    { startMs: segment.startMs, endMs: endOf(0) },
    ...own.flatMap(({ matchMs, durationMs }, n) => [
      { startMs: matchMs, endMs: matchMs + 1, holdMs: durationMs },
      { startMs: matchMs, endMs: endOf(n + 1) },
    ]),
  ].filter(({ startMs, endMs }) => startMs < endMs);
}

/** Plans the rallies of one project, from `startMs` on the reel's clock. */
export function planRallies(
  part: CutPart,
  startMs: number,
  options: ReelOptions,
  features: MatchFeatures | undefined,
): PlannedPart {
  const { projectId, project, cut, captions = [] } = part;
  const freezes = (part.freezes ?? [])
    .filter(({ matchMs }) => cut.segments.some((segment) => contains(segment, matchMs)))
    .filter(({ durationMs }) => durationMs > 0)
    .sort((a, b) => a.matchMs - b.matchMs);
  /** When the reel first shows a moment of the match. One that was cut out maps to the next join. */
  const toReel = (matchMs: number): number =>
    freezes.reduce(
      (reelMs, freeze) => reelMs + (freeze.matchMs < matchMs ? freeze.durationMs : 0),
      startMs + toReelTime(cut, matchMs),
    );

  const [sources, segments] = [[] as ItemSource[], [] as ReelSegment[]];
  let reelStartMs = startMs;
  for (const segment of cut.segments) {
    // Each segment has a path of its own, so nothing swings at a join.
    const path =
      features && needsFeatures(project, options)
        ? followPlay(features, segment, project.court)
        : () => 0.5;
    for (const { holdMs, ...span } of splitAtFreezes(segment, freezes)) {
      const pieces = piecesOf(project.sources, span);
      for (const piece of pieces) {
        const pan = isCropped(piece.file, options.shape) ? path : undefined;
        sources.push({ ...piece, projectId, holdMs, pan });
      }
      if (!holdMs) segments.push({ ...segment, ...span, projectId, reelStartMs });
      reelStartMs += holdMs ?? totalLength(pieces);
    }
  }

  const overlays = [
    ...(options.scoreboard && hasScore(project) ? scoreboardsOf(project) : []),
    ...captions.map(({ text, ...span }): Overlay => ({
      ...span,
      graphic: { kind: 'caption', text },
    })),
  ]
    .map((overlay) => ({
      ...overlay,
      startMs: toReel(overlay.startMs),
      endMs: toReel(overlay.endMs),
    }))
    .filter((overlay) => overlay.startMs < overlay.endMs);
  const entries = reelEntries(project, cut, toReel);
  return { sources, segments, entries, overlays, endMs: reelStartMs };
}

/** A card is an opaque overlay on a still of any frame, so engines need nothing new to show it. */
export function planCard(
  { lines, durationMs }: CardPart,
  startMs: number,
  under: CutPart,
): PlannedPart {
  const { projectId, project, cut } = under;
  const frameMs = cut.segments[0]?.startMs ?? 0;
  const frame = piecesOf(project.sources, { startMs: frameMs, endMs: frameMs + 1 });
  const endMs = startMs + durationMs;
  return {
    sources: frame.map((piece) => ({ ...piece, projectId, holdMs: durationMs })),
    overlays: [{ startMs, endMs, graphic: { kind: 'card', lines } }],
    segments: [],
    entries: [],
    endMs,
  };
}
