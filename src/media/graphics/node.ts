import { createRequire } from 'node:module';
import { canvasPainter } from './canvas';
import type { Painter } from './painter';

const FAMILY = 'VolleyReel Board';
export const FONT_FILE =
  '@expo-google-fonts/libre-franklin/600SemiBold/LibreFranklin_600SemiBold.ttf';

/** The canvas library reads every system font as it loads, so that waits until a board is drawn. */
export async function loadNodePainter(): Promise<Painter> {
  const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');
  if (!GlobalFonts.has(FAMILY)) {
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_FILE), FAMILY);
  }
  return canvasPainter(FAMILY, ({ width, height }) => {
    const canvas = createCanvas(width, height);
    return { context: canvas.getContext('2d'), toPng: () => canvas.encode('png') };
  });
}
