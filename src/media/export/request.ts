import type { Box } from '../../core/geometry';
import type { Budget } from '../../core/reel/budget';
import { layOut } from '../../core/reel/graphics/graphic';
import type { Drawing } from '../../core/reel/graphics/shapes';
import type { ReelPlan } from '../../core/reel/plan';
import { contains } from '../../core/span';
import type { ExportRequest, OverlayImage } from '../engine';
import type { Painter } from '../graphics/painter';

/** Several drawings as one, in the least box that holds them all. */
function merged(drawings: readonly Drawing[]): Drawing {
  const edges = (edgeOf: (box: Box) => number): number[] => drawings.map(({ box }) => edgeOf(box));
  const [x, y] = [Math.min(...edges((box) => box.x)), Math.min(...edges((box) => box.y))];
  const width = Math.max(...edges((box) => box.x + box.width)) - x;
  const height = Math.max(...edges((box) => box.y + box.height)) - y;
  const shapes = drawings.flatMap(({ box, shapes }) =>
    shapes.map((shape) => ({ ...shape, x: shape.x + box.x - x, y: shape.y + box.y - y })),
  );
  return { box: { x, y, width, height }, shapes };
}

/** Overlays that show together are painted as one image, so an engine draws only one at a time. */
async function paintOverlays(plan: ReelPlan, painter: Painter): Promise<OverlayImage[]> {
  const changes = new Set(plan.overlays.flatMap(({ startMs, endMs }) => [startMs, endMs]));
  const times = [...changes].sort((a, b) => a - b);
  const images: OverlayImage[] = [];
  for (const [n, startMs] of times.entries()) {
    const shown = plan.overlays.filter((overlay) => contains(overlay, startMs));
    if (!shown.length) continue;
    const { box, shapes } = merged(
      shown.map(({ graphic }) => layOut(graphic, plan, painter.measure)),
    );
    images.push({ startMs, endMs: times[n + 1]!, box, png: await painter.paint(box, shapes) });
  }
  return images;
}

/** Turns a plan into what an engine takes. The painter is loaded only if there is something to paint. */
export async function exportRequestFor(
  plan: ReelPlan & { readonly budget?: Budget },
  targetUri: string,
  loadPainter: () => Promise<Painter>,
): Promise<ExportRequest> {
  const { width, height, bitrate, fast, mute, budget, items, chapters } = plan;
  const overlays = plan.overlays.length ? await paintOverlays(plan, await loadPainter()) : [];
  return { width, height, bitrate, fast, mute, budget, items, chapters, overlays, targetUri };
}
