import type { Size } from '../core/geometry';
import { ReelError, throwIfCancelled } from '../core/errors';
import { formatBytes } from '../core/format';
import { bitrateFor, estimateBytes, reelSize, SPACE_MARGIN } from '../core/reel/size';
import type { Resolution } from '../core/settings';
import { piecesOf, type Sources } from '../core/source';
import type { Cut } from '../core/timeline/cut';
import type { Chapter, Control, ExportResult, MediaEngine, Overlay, Pan } from '../media/engine';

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
  readonly sources: Sources;
  readonly cut: Cut;
  readonly resolution: Resolution;
  readonly fast: boolean;
  /** Makes the reel vertical. */
  readonly pan: Pan | null;
  readonly chapters: readonly Chapter[];
  /** Draws the scoreboard for a picture of this size. */
  readonly overlay: ((size: Size) => Promise<Overlay | null>) | null;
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
  { sources, cut, resolution, fast, pan, chapters, overlay }: Reel,
  engine: MediaEngine,
  target: ExportTarget,
  control: Control = {},
): Promise<ExportResult & Size> {
  try {
    const pieces = cut.segments.flatMap((segment) => piecesOf(sources, segment));
    if (!pieces.length) throw new ReelError('invalid', 'There are no kept clips to export.');
    const size = reelSize(sources[0], resolution, pan ? 'vertical' : 'wide');
    checkSpace(await target.freeBytes(), estimateBytes(sources[0], size, cut.durationMs, fast));

    const result = await engine.export(
      {
        pieces,
        ...size,
        bitrate: bitrateFor(size, sources[0].fps),
        overlay: overlay && (await overlay(size)),
        pan,
        chapters,
        fast,
        targetUri: target.uri,
      },
      control,
    );
    throwIfCancelled(control.signal);
    await target.finish();
    return { ...result, ...size };
  } catch (error) {
    await target.discard();
    throw error;
  }
}
