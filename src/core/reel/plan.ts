import type { MatchFeatures } from '../detection/types';
import type { Size } from '../geometry';
import type { Project } from '../project';
import type { Cut } from '../timeline/cut';
import { chaptersOf, type Chapter } from './chapters';
import type { ReelEntry } from './entries';
import type { Overlay } from './graphics/graphic';
import { planItems, type ItemSource, type ReelItem } from './items';
import { planRallies, type PlannedPart, type ReelSegment } from './part';
import { bitrateFor, reelSize } from './size';
import { specOf, type CardPart, type ReelOptions, type ReelSpec } from './spec';

/**
 * Everything about a reel, as plain data. Preview, the engines and the formats all read it, so they
 * cannot disagree. Its size is even on both sides, and all its lists are in the reel's order.
 */
export interface ReelPlan extends Cut, Size {
  /** Bits a second for the picture, for encoders that cannot aim at a constant quality. */
  readonly bitrate: number;
  /** Whether a fast export was asked for. `whyNotFast` tells if the plan allows it. */
  readonly fast: boolean;
  /** What engines render: spans of files, and stills. Empty if the reel holds no rally. */
  readonly items: readonly ReelItem[];
  /** The same footage on its matches' clocks, for players and edit lists. */
  readonly segments: readonly ReelSegment[];
  /** On the reel's clock. Where several show at once, the later in this list lies on top. */
  readonly overlays: readonly Overlay[];
  readonly entries: readonly ReelEntry[];
  readonly chapters: readonly Chapter[];
}

/** A card is an opaque overlay on a still of any frame, so engines need nothing new to show it. */
function planCard(
  { lines, durationMs }: CardPart,
  startMs: number,
  under: ItemSource,
): PlannedPart {
  const endMs = startMs + durationMs;
  return {
    sources: [{ ...under, endMs: under.startMs + 1, holdMs: durationMs }],
    overlays: [{ startMs, endMs, graphic: { kind: 'card', lines } }],
    segments: [],
    entries: [],
    endMs,
  };
}

/**
 * Plans a reel. Its size and rate are those of its first project's first file. A part whose project
 * is not among `projects` is passed over. `features`, by project id, let a crop follow the play;
 * without them it stays in the middle.
 */
export function planReel(
  projects: readonly [Project, ...Project[]],
  spec: ReelSpec,
  features?: ReadonlyMap<string, MatchFeatures>,
): ReelPlan {
  const projectOf = (id: string): Project | undefined => projects.find((it) => it.id === id);
  function planParts(underCards: ItemSource | undefined): PlannedPart[] {
    const parts: PlannedPart[] = [];
    for (const part of spec.parts) {
      const startMs = parts.at(-1)?.endMs ?? 0;
      if (part.kind === 'card') {
        if (underCards && part.durationMs > 0) parts.push(planCard(part, startMs, underCards));
        continue;
      }
      const project = projectOf(part.projectId);
      if (project) parts.push(planRallies(part, project, startMs, spec, features?.get(project.id)));
    }
    return parts;
  }
  const rallies = planParts(undefined);
  const [first] = rallies.flatMap(({ sources }) => sources);
  const parts = spec.parts.some(({ kind }) => kind === 'card') ? planParts(first) : rallies;

  const [source] = ((first && projectOf(first.projectId)) ?? projects[0]).sources;
  const size = reelSize(source, spec.resolution, spec.shape);
  const entries = parts.flatMap((part) => part.entries);
  const durationMs = parts.at(-1)?.endMs ?? 0;
  return {
    ...size,
    bitrate: bitrateFor(size, source.fps),
    fast: spec.fast,
    durationMs,
    items: planItems(
      parts.flatMap(({ sources }) => sources),
      size,
    ),
    segments: parts.flatMap(({ segments }) => segments),
    overlays: parts.flatMap(({ overlays }) => overlays),
    entries,
    chapters: chaptersOf({ entries, durationMs }),
  };
}

/** The plan of a project's own cut. */
export const planOf = (
  project: Project,
  options?: Partial<ReelOptions>,
  features?: MatchFeatures,
): ReelPlan =>
  planReel([project], specOf(project, options), features && new Map([[project.id, features]]));
