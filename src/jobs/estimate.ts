import type { MatchFeatures } from '../core/detection/types';
import type { Project } from '../core/project';
import { whyNotFast } from '../core/reel/fast';
import { itemAt } from '../core/reel/items';
import { planningReel, type ReelPlan } from '../core/reel/plan';
import { estimateBytes } from '../core/reel/size';
import { needsFeatures, type ReelSpec } from '../core/reel/spec';
import { inSlices } from '../core/slices';
import { union, type Span } from '../core/span';
import type { MediaEngine } from '../media/engine';
import { gatherFeatures, type FeatureTools } from './features';
import { beginStage, type JobControl } from './progress';

export interface ReelOrder {
  readonly projects: readonly [Project, ...Project[]];
  readonly spec: ReelSpec;
  /** Those that the caller has at hand, by project id. Any others that are needed are gathered. */
  readonly features?: ReadonlyMap<string, MatchFeatures>;
}

/**
 * The plan with crops that follow the play. `outline` is the same plan made without features, which
 * already tells the footage. A match's features are large, so only one project's are held at a time.
 */
export async function followedPlan(
  { projects, spec, features: atHand }: ReelOrder,
  outline: ReelPlan,
  tools: FeatureTools,
  control: JobControl,
): Promise<ReelPlan> {
  let { items, overlays } = outline;
  for (const project of projects) {
    const spans = outline.segments.filter(({ projectId }) => projectId === project.id);
    if (!spans.length || !needsFeatures(project, spec)) continue;
    const features =
      atHand?.get(project.id) ??
      (await gatherFeatures(project.sources, union(spans), tools, beginStage('following', control)))
        .features;
    const planning = planningReel(projects, spec, new Map([[project.id, features]]));
    const own = await inSlices(planning, control.signal);
    // Features move crops and the rings on them, and never a time. So the plans agree item by item.
    const isOwn = ({ startMs }: Span): boolean =>
      itemAt(own.items, startMs)?.projectId === project.id;
    items = items.map((item, n) => (isOwn(item.reel) ? (own.items[n] ?? item) : item));
    overlays = [...overlays.filter((overlay) => !isOwn(overlay)), ...own.overlays.filter(isOwn)];
  }
  return { ...outline, items, overlays };
}

/** What a reel would take with no limit on its size. An engine that can tell encodes a few seconds. */
export async function fullBytesOf(
  plan: ReelPlan,
  engine: MediaEngine,
  signal?: AbortSignal,
): Promise<number> {
  const { width, height, bitrate, fast, mute, items } = plan;
  const trial = { width, height, bitrate, mute, items, fast: fast && !whyNotFast(plan) };
  return engine.estimate ? engine.estimate(trial, { signal }) : estimateBytes(plan);
}
