import { createCanvas, ImageData, loadImage } from '@napi-rs/canvas';
import { interpolate } from '../../../src/core/maths';
import { contains, lengthOf } from '../../../src/core/span';
import type { ReelRequest } from '../../../src/media/phone/binding';
import type { Frame } from '../../media/export-mixed-reel';
import { readLuma, readPackets } from '../../support/ffmpeg';

export const frameTimesOf = (path: string): number[] =>
  readPackets(path).map(({ timeS }) => Math.floor(timeS * 1000 + 1e-3));

/** Draws a request's frames, in grey, from real recordings, as `binding.ts` says the module does. */
export async function renderFrames(reel: ReelRequest): Promise<Frame[]> {
  const { width, height } = reel;
  const files = new Map(
    [...new Set(reel.shots.map(({ uri }) => uri))].map((uri) => [
      uri,
      { times: frameTimesOf(uri), lumas: readLuma(uri, reel) },
    ]),
  );
  const boards = await Promise.all(
    reel.boards.map(({ png }) => loadImage(Buffer.from(png, 'base64'))),
  );
  const [source, context] = [
    createCanvas(width, height),
    createCanvas(width, height).getContext('2d'),
  ];
  return reel.shots.flatMap((shot) => {
    const { times, lumas } = files.get(shot.uri)!;
    return times.flatMap((fileMs, n) => {
      if (!contains(shot, fileMs)) return [];
      const timeMs = shot.reelMs + fileMs - shot.startMs;
      const [grey, luma] = [new Uint32Array(width * height), lumas[n]!];
      for (let at = 0; at < grey.length; at++) grey[at] = 0xff000000 + 0x010101 * luma[at]!;
      const pixels = new Uint8ClampedArray(grey.buffer);
      source.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
      const left = interpolate(
        shot.lefts,
        ((timeMs - shot.reelMs) / lengthOf(shot)) * (shot.lefts.length - 1),
      );
      context.fillRect(0, 0, width, height);
      context.drawImage(source, left, (height - shot.height) / 2, shot.width, shot.height);
      const index = reel.boards.findLastIndex(({ reelMs }) => reelMs <= timeMs);
      const board = reel.boards[index];
      if (board) context.drawImage(boards[index]!, board.left, board.top);
      const { data } = context.getImageData(0, 0, width, height);
      const drawn = new Uint8Array(grey.length);
      for (let at = 0; at < drawn.length; at++) drawn[at] = data[4 * at]!;
      return { timeMs, luma: drawn };
    });
  });
}
