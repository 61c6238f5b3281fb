import { ReelError } from '../core/errors';
import { fitPlan, overheadBytes, tooLarge, type FittedPlan } from '../core/reel/budget';
import type { ReelPlan } from '../core/reel/plan';

/** The share of the limit to aim at. Encoders land within a few hundredths of their aim. */
const AIM = 0.96;
/** A reel that is expected to be less than this many times the limit may well fit as it is. */
const WORTH_A_TRY = 1.05;
/** An encoder that overshoots by more than this is at its coarsest, and only a smaller picture helps. */
const OUT_OF_RANGE = 1.2;
const MAX_TRIES = 6;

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

  let [aim, least] = [AIM * maxBytes, Infinity];
  for (let tries = 1; tries <= MAX_TRIES; tries++) {
    const fitted = fitPlan(plan, aim, full);
    const written = await write(fitted);
    if (written.bytes <= maxBytes) return written;
    least = Math.min(least, written.bytes);

    // Sound and index came out as planned, so the picture has to make up all of the excess.
    const overhead = Math.min(overheadBytes(plan, fitted.budget), 0.9 * aim);
    const excess = (written.bytes - overhead) / (AIM ** tries * maxBytes - overhead);
    const next = fitPlan(plan, aim, (full *= excess > OUT_OF_RANGE ? 2 * excess : 1));
    if (next.height === fitted.height || tries > 1)
      aim = overhead + (aim - overhead) / Math.abs(excess);
  }
  throw new ReelError('invalid', tooLarge(plan, maxBytes, least));
}
