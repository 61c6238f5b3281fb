import type { Size } from '../geometry';
import type { Resolution } from '../settings';
import { lengthOf } from '../span';
import type { ReelOptions } from './options';
import type { ReelPlan } from './plan';

export type ReelShape = ReelOptions['shape'];

export const VERTICAL_ASPECT = 9 / 16;
const SHORT_SIDE: Record<Resolution, number> = { source: Infinity, '1080p': 1080, '720p': 720 };
const SOUND_BITRATE = 160_000;
/** In bits a second. Small pictures are often the shaky, noisy ones. */
const LEAST_ESTIMATE = 3e6;
/** Export is blocked unless this many times the estimated size is free. */
export const SPACE_MARGIN = 1.2;

/** Whether the shape takes anything off the sides. A portrait recording is already vertical. */
export const isCropped = (source: Size, shape: ReelShape): boolean =>
  shape === 'vertical' && source.width > source.height * VERTICAL_ASPECT + 2;

/** The reel's picture size: even on both sides, as H.264 needs, and never above the source's. */
export function reelSize(source: Size, resolution: Resolution, shape: ReelShape = 'wide'): Size {
  const width = isCropped(source, shape) ? source.height * VERTICAL_ASPECT : source.width;
  const scale = Math.min(1, SHORT_SIDE[resolution] / Math.min(width, source.height));
  const even = (side: number, most: number): number =>
    Math.max(2, 2 * Math.min(Math.round((side * scale) / 2), Math.floor(most / 2)));
  return { width: even(width, source.width), height: even(source.height, source.height) };
}

/** Bits a second for the picture: 8 Mb/s at 1080p30, growing more slowly than pixels and frames. */
export function bitrateFor(size: Size, fps: number): number {
  const pixels = (size.width * size.height) / (1920 * 1080);
  return Math.round(8e6 * pixels ** 0.8 * Math.sqrt(Math.max(fps, 24) / 30));
}

/**
 * A reel's size, on the high side. At constant quality a hand-held picture can cost several times
 * what a tripod's does. A fast export copies the source's bit rate, but may have to encode after all.
 */
export function estimateBytes({ items, bitrate, fast }: ReelPlan): number {
  const encoded = (Math.max(LEAST_ESTIMATE, bitrate) + SOUND_BITRATE) / 8000;
  const bytes = items.map(
    ({ file, reel }) => lengthOf(reel) * Math.max(encoded, fast ? file.size / file.durationMs : 0),
  );
  return Math.ceil(bytes.reduce((sum, each) => sum + each, 0));
}
