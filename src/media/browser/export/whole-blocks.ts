import type { Size } from '../../../core/geometry';
import { croppedTo } from '../../h264/crop';
import { parameterSetsIn, splitAtStartCodes } from '../../h264/avc';

/*
 * H.264 codes blocks of 16 × 16, and tells players how much of the last ones to hide. Some of
 * Android's encoders refuse a size such as 1920 × 1080, or cut it down to 1072 without a word. So we
 * pad the frames to whole blocks ourselves, and write the true size into the encoder's header.
 */

const BLOCK = 16;

export const inWholeBlocks = ({ width, height }: Size): Size => ({
  width: BLOCK * Math.ceil(width / BLOCK),
  height: BLOCK * Math.ceil(height / BLOCK),
});

/** For each plane: how many pixels share a sample each way, and a sample's bytes. */
const PLANES: Partial<Record<VideoPixelFormat, readonly (readonly [number, number])[]>> = {
  I420: [
    [1, 1],
    [2, 1],
    [2, 1],
  ],
  NV12: [
    [1, 1],
    [2, 2],
  ],
};

/** For a frame whose planes only the browser can read. */
function paddedOnCanvas(frame: VideoFrame, size: Size, timing: Timing): VideoFrame {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { alpha: false })!;
  // The stretched picture underneath fills the margin with colours like those beside it.
  context.drawImage(frame, 0, 0, size.width, size.height);
  context.drawImage(frame, 0, 0);
  return new VideoFrame(canvas, timing);
}

interface Timing {
  readonly timestamp: number;
  readonly duration: number;
}

/** A new frame of `size`, with this one at its top left. The edge is repeated, so that it does not ring. */
export async function padded(frame: VideoFrame, size: Size, timing: Timing): Promise<VideoFrame> {
  const { format, colorSpace, visibleRect } = frame;
  const planes = format && PLANES[format];
  if (!planes) return paddedOnCanvas(frame, size, timing);
  const bytes = new Uint8Array(size.width * size.height * 1.5);
  let end = 0;
  const layout = planes.map(([step, sampleBytes]) => {
    const plane = { offset: end, stride: (size.width / step) * sampleBytes };
    end += (plane.stride * size.height) / step;
    return plane;
  });
  await frame.copyTo(bytes, { layout });
  planes.forEach(([step, sampleBytes], n) => {
    const { offset, stride } = layout[n]!;
    const [used, rows] = [(visibleRect!.width / step) * sampleBytes, visibleRect!.height / step];
    for (let y = 0, at = offset; y < size.height / step; y++, at += stride) {
      if (y >= rows) bytes.copyWithin(at, at - stride, at);
      else for (let x = at + used; x < at + stride; x++) bytes[x] = bytes[x - sampleBytes]!;
    }
  });
  return new VideoFrame(bytes, {
    ...timing,
    format,
    codedWidth: size.width,
    codedHeight: size.height,
    colorSpace: colorSpace.toJSON(),
  });
}

const START_CODE = [0, 0, 1];

/** An encoder's key frame, with its header changed to show only the top left `size`. */
export function showingOnly(keyFrame: Uint8Array, size: Size): Uint8Array {
  const given = splitAtStartCodes(keyFrame);
  const { sps } = parameterSetsIn(given);
  const units = given.map((unit) => (sps.includes(unit) ? croppedTo(unit, size) : unit));
  const data = new Uint8Array(
    units.reduce((sum, { length }) => sum + START_CODE.length + length, 0),
  );
  let at = 0;
  for (const part of units.flatMap((unit) => [START_CODE, unit])) {
    data.set(part, at);
    at += part.length;
  }
  return data;
}
