import type { MatchFeatures } from '../detection/types';
import type { Size } from '../geometry';
import type { Project } from '../project';
import { atOnce, mapPausing, type Sliced } from '../slices';
import type { SourceFile } from '../source';
import type { Cut } from '../timeline/cut';
import { chaptersOf, type Chapter } from './chapters';
import type { ReelEntry } from './entries';
import type { Overlay } from './graphics/graphic';
import { withFades, type ReelItem } from './items';
import type { ReelOptions } from './options';
import {
  cutPart,
  planCard,
  planRallies,
  type CutPart,
  type PlannedPart,
  type ReelSegment,
} from './part';
import { bitrateFor, reelSize } from './size';
import type { CardPart, ReelSpec } from './spec';

/**
 * Everything about a reel, as plain data. Preview, the engines and the formats all read it, so they
 * cannot disagree. Its size is even on both sides, and all its lists are in the reel's order.
 */
export interface ReelPlan extends Cut, Size, Pick<ReelOptions, 'mute' | 'maxBytes'> {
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

type Projects = readonly [Project, ...Project[]];
/** By project id. */
type FeaturesOf = ReadonlyMap<string, MatchFeatures>;

/** The file that sets the reel's size: of the projects' first files, one whose size fills most of the time. */
function leadingFile(parts: readonly CutPart[]): SourceFile | undefined {
  const sizes = new Map<string, { file: SourceFile; shownMs: number }>();
  for (const { project, cut } of parts) {
    const [file] = project.sources;
    const key = `${file.width}x${file.height}`;
    const known = sizes.get(key) ?? { file, shownMs: 0 };
    sizes.set(key, { ...known, shownMs: known.shownMs + cut.durationMs });
  }
  return [...sizes.values()].sort((a, b) => b.shownMs - a.shownMs)[0]?.file;
}

/** `planReel` with a pause after each rally, for the app. Following a rally's play is memoised. */
export function* planningReel(
  projects: Projects,
  spec: ReelSpec,
  features?: FeaturesOf,
): Sliced<ReelPlan> {
  const found = yield* mapPausing(spec.parts, (part): (CutPart | CardPart)[] => {
    if (part.kind === 'card') return [part];
    const project = projects.find(({ id }) => id === part.projectId);
    return project ? [cutPart(part, project)].filter(({ cut }) => cut.durationMs > 0) : [];
  });
  const shown = found.flat();
  const rallies = shown.filter((part) => part.kind === 'rallies');
  const source = leadingFile(rallies) ?? projects[0].sources[0];
  const size = reelSize(source, spec.resolution, spec.shape);

  const parts: PlannedPart[] = [];
  for (const part of shown) {
    const startMs = parts.at(-1)?.endMs ?? 0;
    if (part.kind === 'rallies')
      parts.push(
        yield* planRallies(part, startMs, { ...spec, size }, features?.get(part.projectId)),
      );
    else if (rallies[0]) parts.push(planCard(part, startMs, size, rallies[0]));
  }

  const entries = parts.flatMap((part) => part.entries);
  const durationMs = parts.at(-1)?.endMs ?? 0;
  return {
    ...size,
    bitrate: bitrateFor(size, source.fps),
    fast: spec.fast,
    mute: spec.mute,
    maxBytes: spec.maxBytes,
    durationMs,
    items: withFades(parts.flatMap(({ items }) => items)),
    segments: parts.flatMap(({ segments }) => segments),
    overlays: parts.flatMap(({ overlays }) => overlays),
    entries,
    chapters: chaptersOf({ entries, durationMs }),
  };
}

/**
 * Plans a reel. A part whose project is not among `projects` is passed over. `features` let a crop
 * follow the play; without them it stays in the middle of the court.
 */
export const planReel = (projects: Projects, spec: ReelSpec, features?: FeaturesOf): ReelPlan =>
  atOnce(planningReel(projects, spec, features));
