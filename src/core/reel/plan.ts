import type { MatchFeatures } from '../detection/types';
import type { Size } from '../geometry';
import type { Project } from '../project';
import type { Cut } from '../timeline/cut';
import { chaptersOf, type Chapter } from './chapters';
import type { ReelEntry } from './entries';
import type { Overlay } from './graphics/graphic';
import { planItems, type ReelItem } from './items';
import {
  cutPart,
  planCard,
  planRallies,
  type CutPart,
  type PlannedPart,
  type ReelSegment,
} from './part';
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
  const shown = spec.parts.flatMap((part): (CutPart | CardPart)[] => {
    if (part.kind === 'card') return part.durationMs > 0 ? [part] : [];
    const project = projects.find(({ id }) => id === part.projectId);
    return project ? [cutPart(part, project)].filter(({ cut }) => cut.durationMs > 0) : [];
  });
  const first = shown.find((part) => part.kind === 'rallies');
  const parts: PlannedPart[] = [];
  for (const part of shown) {
    const startMs = parts.at(-1)?.endMs ?? 0;
    if (part.kind === 'rallies')
      parts.push(planRallies(part, startMs, spec, features?.get(part.projectId)));
    else if (first) parts.push(planCard(part, startMs, first));
  }

  const [source] = (first?.project ?? projects[0]).sources;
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
