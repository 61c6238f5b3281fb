import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import type { Size } from '../../core/geometry';

const FAMILY = 'Simulated label';
const FONT = '@expo-google-fonts/libre-franklin/600SemiBold/LibreFranklin_600SemiBold.ttf';
const TEXT = 'Simulated';

/** A clear picture with the word "Simulated" in its bottom right corner. */
export function paintLabel({ width, height }: Size): Canvas {
  // A machine may have no fonts of its own.
  if (!GlobalFonts.has(FAMILY)) {
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT), FAMILY);
  }
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const unit = Math.max(8, Math.round(height / 32));
  context.font = `${unit}px "${FAMILY}"`;
  const boxWidth = Math.round(context.measureText(TEXT).width + 1.2 * unit);
  const boxHeight = Math.round(1.7 * unit);
  const [left, top] = [width - unit - boxWidth, height - unit - boxHeight];
  context.fillStyle = 'rgba(36,23,13,0.85)';
  context.fillRect(left, top, boxWidth, boxHeight);
  context.fillStyle = '#FFF8EA';
  context.fillText(TEXT, left + 0.6 * unit, top + 1.21 * unit);
  return canvas;
}
