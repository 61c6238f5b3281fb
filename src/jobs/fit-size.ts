import { ReelError } from '../core/errors';
import { fitPlan, overheadBytes, tooLarge, type FittedPlan } from '../core/reel/budget';
import type { ReelPlan } from '../core/reel/plan';

/** The share of the limit that each try aims at. Most encoders land within a few hundredths of the first. */
const AIMS = [0.96, 0.94, 0.85, 0.65, 0.4, 0.1];
/** A reel that is expected to be less than this many times the limit may well fit as it is. */
const WORTH_A_TRY = 1.05;
/** An encoder that overshoots by more than this is at its coarsest, and only a smaller picture helps. */
const OUT_OF_RANGE = 1.5;

/**
 * Writes a reel that is no larger than `maxBytes`. No encoder promises a size, so each result is
 * measured, and one that is over is written again with less. `fullBytes` is its expected size.
 */
export async function writeWithin<Written extends { readonly bytes: number }>(
  maxBytes: number,
  plan: ReelPlan,
  fullBytes: number,
  write: (plan: ReelPlan | FittedPlan) => Promise<Written>,
): Promise<Written> {
  let full = fullBytes;
  if (full < WORTH_A_TRY * maxBytes) {
    const written = await write(plan);
    if (written.bytes <= maxBytes) return written;
    full = written.bytes;
  }

  // How many times more the encoder has been spending on the picture than it was asked to.
  let [excess, least] = [1, Infinity];
  for (const aim of AIMS) {
    const bytes = aim * maxBytes;
    const overhead = Math.min(bytes, overheadBytes(plan, fitPlan(plan, bytes, full).budget));
    const fitted = fitPlan(plan, overhead + (bytes - overhead) / excess, full);
    const written = await write(fitted);
    if (written.bytes <= maxBytes) return written;
    least = Math.min(least, written.bytes);

    const asked = (fitted.bitrate * plan.durationMs) / 8000;
    const measured = (written.bytes - overheadBytes(plan, fitted.budget)) / asked;
    const canShrink = fitPlan(plan, bytes, Infinity).height < fitted.height;
    if (aim === AIMS[0] && measured > OUT_OF_RANGE && canShrink) full *= 2 * measured;
    else excess = Math.max(excess, measured);
  }
  throw new ReelError('invalid', tooLarge(plan, maxBytes, least));
}
