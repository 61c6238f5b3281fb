import type { MatchFeatures } from '../detection/types';
import type { Size } from '../geometry';
import type { Clip, Project } from '../project';
import { hasScore } from '../score/score';
import type { Sliced } from '../slices';
import { piecesOf, type SourceFile } from '../source';
import { contains, firstIndex, lengthOf, type Span } from '../span';
import { isSameTag } from '../tags';
import { makeCut, toReelTime, type Cut, type Segment } from '../timeline/cut';
import { cropOf, type Stretch } from './crop';
import { reelEntries, type ReelEntry } from './entries';
import { scoreboardsOf, type Overlay } from './graphics/graphic';
import { planItems, type Crop, type ReelItem } from './items';
import type { ReelOptions } from './options';
import { captionsOf, clearOfRings, ringOver } from './overlays';
import { needsFeatures, type CardPart, type RalliesPart } from './spec';

/** How long the picture stands still at a spotlight. */
export const FREEZE_MS = 1000;

export interface ReelSegment extends Segment {
  readonly projectId: string;
}

/** What one part of a spec adds to the plan. */
export interface PlannedPart {
  readonly items: readonly ReelItem[];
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

type Look = ReelOptions & { readonly size: Size };

export function cutPart(part: RalliesPart, whole: Project): CutPart {
  if (!part.clipIds) return { ...part, project: whole, cut: makeCut(whole) };
  const clips = whole.clips.map((clip) => (clip.leftOut ? { ...clip, leftOut: false } : clip));
  return { ...part, project: whole, cut: makeCut({ ...whole, clips, highlights: part.clipIds }) };
}

/** The spotlights of a cut's rallies that the reel shows, in order. */
function spotlightsIn(cut: Cut, clips: ReadonlyMap<string, Clip>, look: Look): Clip['spotlights'] {
  if (!look.spotlights) return [];
  return cut.segments
    .flatMap((segment) =>
      segment.clipIds
        .flatMap((id) => clips.get(id)?.spotlights ?? [])
        .filter(({ matchMs }) => contains(segment, matchMs)),
    )
    .filter(({ player }) => !player || !look.player || isSameTag(player, look.player))
    .sort((a, b) => a.matchMs - b.matchMs);
}

/** A span in pieces, divided at those of the moments that lie inside it. They must be in order. */
function divided(span: Span, moments: readonly number[]): Span[] {
  const inside = moments.filter((timeMs) => span.startMs < timeMs && timeMs < span.endMs);
  const starts = [span.startMs, ...new Set(inside)];
  return starts.map((startMs, n) => ({ startMs, endMs: starts[n + 1] ?? span.endMs }));
}

/** Rallies of one project, from `startMs` on the reel's clock. It pauses after each. */
export function* planRallies(
  { projectId, project, cut }: CutPart,
  startMs: number,
  look: Look,
  features: MatchFeatures | undefined,
): Sliced<PlannedPart> {
  const clips = new Map(project.clips.map((clip) => [clip.id, clip]));
  const spotlights = spotlightsIn(cut, clips, look);
  const freezes = [...new Set(spotlights.map(({ matchMs }) => matchMs))];
  /** When the reel first shows a moment of the match. One that was cut out maps to the next join. */
  const toReel = (matchMs: number): number =>
    startMs + toReelTime(cut, matchMs) + FREEZE_MS * firstIndex(freezes, (at) => at >= matchMs);
  const entries = reelEntries(project, cut, toReel);
  yield;

  // In a cropped reel each rally is framed by itself, so the window never swings from one to the next.
  const rallyStarts = needsFeatures(project, look) ? entries.map(({ matchMs }) => matchMs) : [];
  const [items, rings] = [[] as ReelItem[], [] as Overlay[]];
  for (const span of cut.segments.flatMap((segment) => divided(segment, rallyStarts))) {
    const entry = entries[firstIndex(entries, ({ matchMs }) => matchMs > span.startMs) - 1];
    const own = spotlights.filter(({ matchMs }) => contains(span, matchMs));
    const stretch: Stretch = { ...span, clip: entry && clips.get(entry.clipId), spotlights: own };
    const crops = new Map<SourceFile, Crop | undefined>();
    for (const { file } of piecesOf(project.sources, span))
      crops.set(file, yield* cropOf(stretch, file, project, look, features));
    const add = (shown: Span, holdMs?: number): void => {
      const sources = piecesOf(project.sources, shown).map((piece) => ({
        ...piece,
        projectId,
        holdMs,
        crop: crops.get(piece.file),
      }));
      items.push(...planItems(sources, look.size, items.at(-1)?.reel.endMs ?? startMs));
    };
    for (const footage of divided(span, freezes)) {
      const ringed = own.filter(({ matchMs }) => matchMs === footage.startMs);
      if (ringed.length) add({ startMs: footage.startMs, endMs: footage.startMs + 1 }, FREEZE_MS);
      for (const still of items.slice(-1))
        rings.push(...ringed.map((point) => ringOver(still, point, look.size)));
      add(footage);
    }
    yield;
  }

  const segments = cut.segments.flatMap((segment) =>
    divided(segment, freezes).map((span) => {
      const reelStartMs = toReel(span.startMs) + (freezes.includes(span.startMs) ? FREEZE_MS : 0);
      return { ...segment, ...span, projectId, reelStartMs };
    }),
  );
  const corner = look.scoreboard && hasScore(project) ? look.corner : null;
  const boards = (corner ? scoreboardsOf(project, corner) : [])
    .map((board) => ({ ...board, startMs: toReel(board.startMs), endMs: toReel(board.endMs) }))
    .filter((board) => lengthOf(board) > 0);
  const captions = (look.captions ? entries : []).flatMap(({ note, reel }) =>
    captionsOf(note, reel, corner),
  );
  const overlays = [...clearOfRings([...boards, ...captions], rings, look.size), ...rings];
  return { items, segments, entries, overlays, endMs: toReel(Infinity) };
}

/** A card is an opaque overlay on a still of any frame, so engines need nothing new to show it. */
export function planCard(
  { title, durationMs }: CardPart,
  startMs: number,
  size: Size,
  { projectId, project, cut }: CutPart,
): PlannedPart {
  const frameMs = cut.segments[0]?.startMs ?? 0;
  const sources = piecesOf(project.sources, { startMs: frameMs, endMs: frameMs + 1 }).map(
    (piece) => ({ ...piece, projectId, holdMs: durationMs, isCovered: true }),
  );
  const endMs = startMs + durationMs;
  return {
    items: planItems(sources, size, startMs),
    overlays: [{ startMs, endMs, graphic: { kind: 'card', title } }],
    segments: [],
    entries: [],
    endMs,
  };
}
