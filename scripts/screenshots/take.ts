// Takes the pictures in docs/images, by cutting the simulated sample in the built web app.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, LAPTOP, LONG, testInNewProfile } from '../../e2e/support';

const FOLDER = 'docs/images';
const [GAP, EDGE] = [24, 3];
/** Time for the picture and the thumbnails to come in. */
const SETTLE_MS = 3000;

/** Side by side, each inside a line of ink, on a clear ground. */
async function writeRow(name: string, shots: readonly Buffer[]): Promise<void> {
  const images = await Promise.all(shots.map((shot) => loadImage(shot)));
  const { width = 0, height = 0 } = images[0] ?? {};
  const step = width + 2 * EDGE + GAP;
  const canvas = createCanvas(images.length * step - GAP, height + 2 * EDGE);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#243A3D';
  images.forEach((image, index) => {
    pen.fillRect(index * step, 0, width + 2 * EDGE, canvas.height);
    pen.drawImage(image, index * step + EDGE, EDGE);
  });
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/${name}.webp`, await canvas.encode('webp', 80));
}

testInNewProfile('screenshots', async ({ app, page }) => {
  const shoot = async (): Promise<Buffer> => {
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  };

  const empty = await shoot();
  await app.button('Try a sample match').click();
  await app.seek(10);
  const range = await shoot();
  await app.button('Analyse').click();
  await expect(app.heading('Review')).toBeVisible(LONG);
  await page.getByTestId('clip').nth(1).click();
  await page.keyboard.press('k');
  const review = await shoot();
  await app.button('Export').click();
  await app.exportReel();
  await writeRow('phone', [empty, range, review, await shoot()]);

  await app.button('Back').click();
  await page.setViewportSize(LAPTOP);
  await page.emulateMedia({ colorScheme: 'dark' });
  await writeRow('laptop', [await shoot()]);
});
