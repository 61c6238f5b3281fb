import { ReelError } from '../../core/errors';
import { canvasPainter } from '../../media/graphics/canvas';
import type { Painter } from '../../media/graphics/painter';
import { FONT } from '../theme';

/** Draws the scoreboard, in the typeface that the page has already loaded. */
export async function loadPainter(): Promise<Painter> {
  await document.fonts.load(`16px "${FONT.semibold}"`).catch(() => undefined);
  return canvasPainter(FONT.semibold, ({ width, height }) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new ReelError('codec', { id: 'browserCannotPaint' });
    const toPng = async (): Promise<Uint8Array> =>
      new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    return { context, toPng };
  });
}
