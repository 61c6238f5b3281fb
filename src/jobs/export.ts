import type { MatchFeatures } from '../core/detection/types';
import { ReelError, throwIfCancelled } from '../core/errors';
import type { Size } from '../core/geometry';
import type { Project } from '../core/project';
import { planReel } from '../core/reel/plan';
import { estimateBytes, SPACE_MARGIN } from '../core/reel/size';
import { needsFeatures, type ReelSpec } from '../core/reel/spec';
import type { ExportResult } from '../media/engine';
import { exportRequestFor } from '../media/export/request';
import type { Painter } from '../media/graphics/painter';
import { gatherFeatures, type FeatureTools } from './features';
import { beginStage, type JobControl } from './progress';

/** Where a reel goes. Nothing shows at the destination, and no old file is touched, until `finish`. */
export interface ExportTarget {
  /** What the engine writes to. */
  readonly uri: string;
  /** The least free space among the places that get written; null where it cannot be known. */
  freeBytes(): Promise<number | null>;
  finish(): Promise<void>;
  discard(): Promise<void>;
}

export interface ExportOrder {
  readonly projects: readonly [Project, ...Project[]];
  readonly spec: ReelSpec;
  /** Those that the caller has at hand, by project id. Any others that are needed are gathered. */
  readonly features?: ReadonlyMap<string, MatchFeatures>;
  readonly target: ExportTarget;
}

export interface ExportTools extends FeatureTools {
  readonly loadPainter: () => Promise<Painter>;
}

/** Writes a reel to its target, which is discarded on any failure. */
export async function exportReel(
  { projects, spec, features: atHand, target }: ExportOrder,
  tools: ExportTools,
  control: JobControl = {},
): Promise<ExportResult & Size> {
  try {
    // Features only move the crop, so a plan without them already tells the footage and the size.
    const outline = planReel(projects, spec);
    if (!outline.items.length) throw new ReelError('invalid', { id: 'nothingToExport' });
    const [needed, free] = [estimateBytes(outline) * SPACE_MARGIN, await target.freeBytes()];
    if (free !== null && free < needed) {
      throw new ReelError('noSpace', { id: 'reelNeedsSpace', needed, free });
    }

    const features = new Map(atHand);
    for (const project of projects) {
      if (features.has(project.id) || !needsFeatures(project, spec)) continue;
      const spans = outline.segments.filter(({ projectId }) => projectId === project.id);
      const stage = beginStage('following', control);
      features.set(
        project.id,
        (await gatherFeatures(project.sources, spans, tools, stage)).features,
      );
    }

    const plan = features.size ? planReel(projects, spec, features) : outline;
    const stage = beginStage('writing', control);
    const request = await exportRequestFor(plan, target.uri, tools.loadPainter);
    const result = await tools.engine.export(request, stage);
    throwIfCancelled(control.signal);
    await target.finish();
    return { ...result, width: plan.width, height: plan.height };
  } catch (error) {
    await target.discard();
    throw error;
  }
}
