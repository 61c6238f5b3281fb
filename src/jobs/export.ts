import { ReelError, throwIfCancelled } from '../core/errors';
import type { Size } from '../core/geometry';
import { whyTooLarge, type FittedPlan } from '../core/reel/budget';
import { whyNotFast } from '../core/reel/fast';
import { planningReel, type ReelPlan } from '../core/reel/plan';
import { mostBytes, SPACE_MARGIN } from '../core/reel/size';
import { inSlices } from '../core/slices';
import type { ExportResult } from '../media/engine';
import { exportRequestFor } from '../media/export/request';
import type { Painter } from '../media/graphics/painter';
import { followedPlan, fullBytesOf, type ReelOrder } from './estimate';
import type { FeatureTools } from './features';
import { writeWithin } from './fit-size';
import { beginStage, type JobControl } from './progress';

/** An estimate from samples is seldom further off than this. */
const ESTIMATE_ERROR = 1.3;

/** Where a reel goes. Nothing shows at the destination, and no old file is touched, until `finish`. */
export interface ExportTarget {
  /** What the engine writes to. */
  readonly uri: string;
  /** The least free space among the places that get written; null where it cannot be known. */
  freeBytes(): Promise<number | null>;
  finish(): Promise<void>;
  discard(): Promise<void>;
}

export interface ExportOrder extends ReelOrder {
  readonly target: ExportTarget;
}

export interface ExportTools extends FeatureTools {
  readonly loadPainter: () => Promise<Painter>;
}

/** A rough bound settles nearly every case at once. Only where space is tight is the footage sampled. */
async function checkSpace(
  plan: ReelPlan,
  target: ExportTarget,
  { engine }: ExportTools,
  { signal }: JobControl,
): Promise<void> {
  const free = await target.freeBytes();
  const limit = ESTIMATE_ERROR * (plan.maxBytes ?? Infinity);
  if (free === null || free >= SPACE_MARGIN * Math.min(mostBytes(plan), limit)) return;
  const likely = await fullBytesOf(plan, engine, signal);
  const needed = SPACE_MARGIN * Math.min(engine.estimate ? ESTIMATE_ERROR * likely : likely, limit);
  if (free < needed) throw new ReelError('noSpace', { id: 'reelNeedsSpace', needed, free });
}

/** Writes a reel to its target, which is discarded on any failure. A size limit may make its picture smaller. */
export async function exportReel(
  { target, ...order }: ExportOrder,
  tools: ExportTools,
  control: JobControl = {},
): Promise<ExportResult & Size> {
  async function write(plan: ReelPlan | FittedPlan): Promise<ExportResult & Size> {
    const stage = beginStage('writing', control);
    const request = await exportRequestFor(plan, target.uri, tools.loadPainter);
    const result = await tools.engine.export(request, stage);
    const notFastBecause = !order.spec.fast
      ? null
      : 'budget' in plan
        ? ({ id: 'notFastSizeLimit' } as const)
        : result.notFastBecause && (whyNotFast(plan) ?? result.notFastBecause);
    return { ...result, notFastBecause, width: plan.width, height: plan.height };
  }

  try {
    const outline = await inSlices(planningReel(order.projects, order.spec), control.signal);
    if (!outline.items.length) throw new ReelError('invalid', { id: 'nothingToExport' });
    const refusal = whyTooLarge(outline);
    if (refusal) throw new ReelError('invalid', refusal);
    await checkSpace(outline, target, tools, control);

    const plan = await followedPlan(order, outline, tools, control);
    const result = plan.maxBytes
      ? await writeWithin(
          plan.maxBytes,
          plan,
          await fullBytesOf(plan, tools.engine, control.signal),
          write,
        )
      : await write(plan);
    throwIfCancelled(control.signal);
    await target.finish();
    return result;
  } catch (error) {
    await target.discard();
    throw error;
  }
}
