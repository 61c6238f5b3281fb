import { createCanvas, ImageData, loadImage } from '@napi-rs/canvas';
import type { Size } from '../../../src/core/geometry';
import { interpolate } from '../../../src/core/maths';
import { contains, lengthOf } from '../../../src/core/span';
import type { VideoRequest } from '../../../src/media/phone/binding';
import type { Frame } from '../../media/export-mixed-reel';
import { readLuma, readPackets } from '../../support/ffmpeg';

export const frameTimesOf = (path: string): number[] =>
  readPackets(path)
    .map(({ timeS }) => Math.floor(timeS * 1000 + 1e-3))
    .sort((a, b) => a - b);

const decoded = new Map<string, { times: number[]; lumas: Uint8Array[] }>();

function framesOf(uri: string, size: Size): { times: number[]; lumas: Uint8Array[] } {
  const key = `${uri} ${size.width} ${size.height}`;
  if (!decoded.has(key)) decoded.set(key, { times: frameTimesOf(uri), lumas: readLuma(uri, size) });
  return decoded.get(key)!;
}

/** Draws a request's frames, in grey, from real recordings, as `binding.ts` says the module does. */
export async function renderFrames(reel: VideoRequest): Promise<Frame[]> {
  const { width, height } = reel;
  const boards = await Promise.all(
    reel.boards.map(({ png }) => loadImage(Buffer.from(png, 'base64'))),
  );
  const [source, context] = [
    createCanvas(width, height),
    createCanvas(width, height).getContext('2d'),
  ];
  // The canvas holds luma, in which black is 16.
  context.fillStyle = '#101010';
  return reel.shots.flatMap((shot) => {
    const { times, lumas } = framesOf(shot.uri, reel);
    if (shot.hasFrames && !times.some((fileMs) => contains(shot, fileMs))) {
      throw new Error('Media3 would wait for ever for a clip without a frame');
    }
    return times.flatMap((fileMs, n) => {
      if (!contains(shot, fileMs) || shot.skippedMs.includes(fileMs)) return [];
      const timeMs = shot.reelMs + fileMs - shot.startMs;
      const [grey, luma] = [new Uint32Array(width * height), lumas[n]!];
      for (let at = 0; at < grey.length; at++) grey[at] = 0xff000000 + 0x010101 * luma[at]!;
      const pixels = new Uint8ClampedArray(grey.buffer);
      source.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
      const position = ((timeMs - shot.reelMs) / lengthOf(shot)) * (shot.cropLefts.length - 1);
      const [left, top] = [shot.cropLefts, shot.cropTops].map((path) =>
        interpolate(path, position),
      );
      const crop = [
        left! * width,
        top! * height,
        shot.cropWidth * width,
        shot.cropHeight * height,
      ] as const;
      context.fillRect(0, 0, width, height);
      context.drawImage(source, ...crop, shot.left, shot.top, shot.width, shot.height);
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
