import { createCanvas, loadImage } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const [GAP, EDGE] = [24, 3];

/** Writes screenshots of one size side by side, each inside a line of ink, on a clear ground. */
export async function writeSheet(
  path: string,
  shots: readonly Buffer[],
  columns = shots.length,
): Promise<void> {
  const images = await Promise.all(shots.map((shot) => loadImage(shot)));
  const width = (images[0]?.width ?? 0) + 2 * EDGE;
  const height = (images[0]?.height ?? 0) + 2 * EDGE;
  const rows = Math.ceil(images.length / columns);
  const canvas = createCanvas(columns * (width + GAP) - GAP, rows * (height + GAP) - GAP);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#243A3D';
  images.forEach((image, index) => {
    const [x, y] = [
      (index % columns) * (width + GAP),
      Math.floor(index / columns) * (height + GAP),
    ];
    pen.fillRect(x, y, width, height);
    pen.drawImage(image, x + EDGE, y + EDGE);
  });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, await canvas.encode('webp', 80));
}
