import type { Size } from '../core/geometry';
import { ReelError, throwIfCancelled } from '../core/errors';
import { formatBytes } from '../core/format';
import type { ReelPlan } from '../core/reel/plan';
import { estimateBytes, SPACE_MARGIN } from '../core/reel/size';
import type { Control, ExportResult, MediaEngine } from '../media/engine';
import { exportRequestFor } from '../media/export/request';
import type { Painter } from '../media/graphics/painter';

/** Where a reel goes. Nothing shows at the destination, and no old file is touched, until `finish`. */
export interface ExportTarget {
  /** What the engine writes to. */
  readonly uri: string;
  /** The least free space among the places that get written; null where it cannot be known. */
  freeBytes(): Promise<number | null>;
  finish(): Promise<void>;
  discard(): Promise<void>;
}

export interface Reel {
  readonly plan: ReelPlan;
  readonly loadPainter: () => Promise<Painter>;
}

function checkSpace(free: number | null, estimate: number): void {
  const needed = estimate * SPACE_MARGIN;
  if (free === null || free >= needed) return;
  throw new ReelError(
    'noSpace',
    `The reel needs about ${formatBytes(needed)} of free space, and there is ${formatBytes(free)}. ` +
      'Free some space, or choose a lower resolution.',
  );
}

/** Writes a reel to its target, which is discarded on any failure. */
export async function exportReel(
  { plan, loadPainter }: Reel,
  engine: MediaEngine,
  target: ExportTarget,
  control: Control = {},
): Promise<ExportResult & Size> {
  try {
    if (!plan.items.length) throw new ReelError('invalid', 'There are no kept clips to export.');
    checkSpace(await target.freeBytes(), estimateBytes(plan));

    const request = await exportRequestFor(plan, target.uri, loadPainter);
    const result = await engine.export(request, control);
    throwIfCancelled(control.signal);
    await target.finish();
    return { ...result, width: plan.width, height: plan.height };
  } catch (error) {
    await target.discard();
    throw error;
  }
}
