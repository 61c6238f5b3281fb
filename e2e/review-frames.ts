import type { Locator, Page } from '@playwright/test';
import { ffmpeg, frameNumberIn } from '../test/support/ffmpeg';

// Reads which frame of a `makeVideo` recording is on the screen, from the screen's own pixels.

const ROW = 64;

const pictureOf = (page: Page): Locator => page.getByTestId('picture').filter({ visible: true });

/** A black picture reads as frame 0, so tests keep that frame out of what they play. */
function numbersIn(pngs: readonly Buffer[], crop: string): number[] {
  const filter = `crop=${crop},scale=${ROW}:1:flags=area,format=gray`;
  const output = ['-vf', filter, '-vsync', 'passthrough', '-f', 'rawvideo', '-'];
  const rows = ffmpeg(['-f', 'image2pipe', '-i', '-', ...output], Buffer.concat(pngs));
  return pngs.map((_, n) => frameNumberIn(rows.subarray(n * ROW, (n + 1) * ROW)));
}

export async function frameShown(page: Page): Promise<number> {
  const clip = (await pictureOf(page).boundingBox())!;
  return numbersIn([await page.screenshot({ clip })], 'iw:2:0:ih/2')[0]!;
}

export interface Sighting {
  readonly frame: number;
  readonly atMs: number;
}

/** Films the screen while `act` runs, and tells each new frame that the browser put on it. */
export async function filmFrames(page: Page, act: () => Promise<void>): Promise<Sighting[]> {
  const box = (await pictureOf(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const shots: { png: Buffer; atMs: number }[] = [];
  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    shots.push({ png: Buffer.from(data, 'base64'), atMs: metadata.timestamp! * 1000 });
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  // Small pictures are quick to encode, so that few are dropped.
  const { width, height } = page.viewportSize()!;
  await session.send('Page.startScreencast', { format: 'png', maxWidth: Math.round(width / 3) });
  await act();
  await session.detach();

  shots.sort((a, b) => a.atMs - b.atMs);
  const middle = (box.y + box.height / 2) / height;
  const crop = `iw*${box.width / width}:2:iw*${box.x / width}:ih*${middle}`;
  return numbersIn(
    shots.map(({ png }) => png),
    crop,
  )
    .map((frame, n) => ({ frame, atMs: shots[n]!.atMs }))
    .filter(({ frame }, n, all) => frame !== all[n - 1]?.frame);
}
