import type { Message } from '../messages';
import { lengthOf } from '../span';
import { placementOf, zoomOf } from './placement';
import type { ReelPlan } from './plan';
import { bitrateFor, hasSound, sizeWithin } from './size';

/** What else is spared to fit a size. */
export interface Budget {
  /** Bits a second, for all channels together. */
  readonly soundBitrate: number;
  /** Frames beyond this rate are dropped evenly. */
  readonly maxFps: number;
}

/** A plan whose `bitrate` is an average to keep to. */
export interface FittedPlan extends ReelPlan {
  readonly budget: Budget;
}

/** In bits a second. With less, the players cannot be made out at any size. */
const LEAST_BITRATE = 40_000;
/** Those that every AAC encoder takes, best first. Sound gets the best within its share of the whole. */
const SOUND_BITRATES = [128_000, 96_000, 64_000, 48_000];
const SOUND_SHARE = 0.08;
/** The MP4's index, in bytes: for each frame, for each second of sound, and once. */
const INDEX = { frame: 35, soundSecond: 2100, once: 3000 };
/** The sizes to step down through, by their shorter side. */
const SHORT_SIDES = [1440, 1080, 900, 720, 540, 432, 360, 270, 180];
/** A picture that gets this many times fewer bits than at full quality looks better made smaller. */
const MOST_SQUEEZE = 3;
/** Above this rate every other frame goes before the size does, which saves about a quarter. */
const [USUAL_FPS, HALVED_COST] = [30, 0.75];
const MOST_SQUEEZE_AT_HIGH_RATE = 1.7;

const fastestOf = ({ items }: ReelPlan): number =>
  items.reduce((most, { file }) => Math.max(most, file.fps), 1);

/** Of how many frames one is kept. A rate just above the limit, as uneven recordings have, is left alone. */
export const frameStep = (fps: number, maxFps: number): number =>
  Math.max(1, Math.ceil(fps / maxFps - 0.25));

type Contents = Pick<ReelPlan, 'items' | 'mute' | 'durationMs'>;

function indexBytes(plan: Contents, maxFps: number): number {
  const frames = plan.items.reduce(
    (sum, { file, reel }) => sum + (lengthOf(reel) * file.fps) / frameStep(file.fps, maxFps) / 1000,
    0,
  );
  const sound = hasSound(plan) ? (INDEX.soundSecond * plan.durationMs) / 1000 : 0;
  return INDEX.once + INDEX.frame * frames + sound;
}

/** What an MP4 holds beside its picture. */
export const overheadBytes = (plan: Contents, { soundBitrate, maxFps }: Budget): number =>
  indexBytes(plan, maxFps) + (hasSound(plan) ? (soundBitrate * plan.durationMs) / 8000 : 0);

const LEANEST: Budget = { soundBitrate: 32_000, maxFps: USUAL_FPS };

/** The refusal of a size limit, with the longest reel that it would hold. */
export function tooLarge(plan: ReelPlan, maxBytes: number, leastBytes: number): Message {
  const share = Math.max(0, maxBytes - INDEX.once) / (leastBytes - INDEX.once);
  const mostMs = Math.floor((share * plan.durationMs) / 1000) * 1000;
  return { id: 'reelCannotFit', maxBytes, durationMs: plan.durationMs, mostMs };
}

/** Why the reel cannot be made as small as `maxBytes` asks; null if it can. */
export function whyTooLarge(plan: ReelPlan): Message | null {
  const least = overheadBytes(plan, LEANEST) + (LEAST_BITRATE * plan.durationMs) / 8000;
  const { maxBytes, items } = plan;
  return maxBytes && items.length && least > maxBytes ? tooLarge(plan, maxBytes, least) : null;
}

function resized(plan: ReelPlan, shortSide: number): ReelPlan {
  const size = sizeWithin(plan, shortSide);
  const items = plan.items.map((item) => {
    const { fills, zoom } = zoomOf(item);
    return { ...item, place: placementOf(item.file, size, fills, zoom).place };
  });
  return { ...plan, ...size, items };
}

/**
 * The best picture that comes to `bytes`. `fullBytes` is what the reel would take at full quality,
 * which tells how hard its footage is: a still camera keeps its size where a hand-held one cannot.
 */
export function fitPlan(plan: ReelPlan, bytes: number, fullBytes: number): FittedPlan {
  const rateOf = (amount: number): number => (8000 * amount) / plan.durationMs;
  const soundBitrate =
    SOUND_BITRATES.find((rate) => rate <= SOUND_SHARE * rateOf(bytes)) ?? LEANEST.soundBitrate;
  const ownFps = Math.ceil(fastestOf(plan));
  const pictureRate = (total: number, budget: Budget): number =>
    Math.max(1000, rateOf(total - overheadBytes(plan, budget)));
  const fullRate = pictureRate(fullBytes, { soundBitrate, maxFps: ownFps });

  const dropsFrames =
    frameStep(ownFps, USUAL_FPS) > 1 && fullBytes > MOST_SQUEEZE_AT_HIGH_RATE * bytes;
  const budget = { soundBitrate, maxFps: dropsFrames ? USUAL_FPS : ownFps };
  const bitrate = Math.round(pictureRate(bytes, budget));
  const ownSide = Math.min(plan.width, plan.height);
  const sides = [ownSide, ...SHORT_SIDES.filter((side) => side < 0.9 * ownSide)];
  const wantedAt = (side: number): number =>
    (fullRate * (dropsFrames ? HALVED_COST : 1) * bitrateFor(sizeWithin(plan, side), ownFps)) /
    bitrateFor(plan, ownFps);
  const side =
    sides.find((tried) => wantedAt(tried) <= MOST_SQUEEZE * bitrate) ?? Math.min(...sides);
  return { ...resized(plan, side), bitrate, budget, fast: false };
}
