import type { Size } from '../geometry';
import { sumOver } from '../maths';
import type { Resolution } from '../settings';
import { lengthOf } from '../span';
import type { ReelOptions } from './options';
import type { ReelPlan } from './plan';

export type ReelShape = ReelOptions['shape'];

const VERTICAL_ASPECT = 9 / 16;
const SHORT_SIDE: Record<Resolution, number> = { source: Infinity, '1080p': 1080, '720p': 720 };
export const SOUND_BITRATE = 160_000;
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

/** The same shape with its shorter side at most this long. */
export function sizeWithin({ width, height }: Size, shortSide: number): Size {
  const scale = Math.min(1, shortSide / Math.min(width, height));
  return {
    width: 2 * Math.round((width * scale) / 2),
    height: 2 * Math.round((height * scale) / 2),
  };
}

/** Bits a second for the picture: 8 Mb/s at 1080p30, growing more slowly than pixels and frames. */
export function bitrateFor(size: Size, fps: number): number {
  const pixels = (size.width * size.height) / (1920 * 1080);
  return Math.round(8e6 * pixels ** 0.8 * Math.sqrt(Math.max(fps, 24) / 30));
}

export const hasSound = ({ mute, items }: Pick<ReelPlan, 'mute' | 'items'>): boolean =>
  !mute && items.some(({ file }) => file.hasSound);

/** A reel's size from an encoder that keeps to the plan's bit rate, as a phone's does. */
export function estimateBytes(plan: ReelPlan): number {
  const bitrate = plan.bitrate + (hasSound(plan) ? SOUND_BITRATE : 0);
  return Math.ceil((bitrate * plan.durationMs) / 8000);
}

/**
 * A reel's size on the high side, for the check of free space. At a constant quality a hand-held
 * picture can cost several times what a tripod's does, and a fast export copies the camera's rate.
 */
export function mostBytes({ items, bitrate, fast }: ReelPlan): number {
  const encoded = (Math.max(LEAST_ESTIMATE, bitrate) + SOUND_BITRATE) / 8000;
  const bytes = items.map(
    ({ file, reel }) => lengthOf(reel) * Math.max(encoded, fast ? file.size / file.durationMs : 0),
  );
  return Math.ceil(sumOver(bytes));
}
