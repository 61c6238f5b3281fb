/** Before this much work has been timed, an estimate would jump about. */
const SETTLE_MS = 1500;

/**
 * Returns a function that turns the share done into milliseconds left, or null while it is too
 * early to say. The pace is timed from the first report, so work found in the cache does not count.
 */
export function timeLeftEstimator(now: () => number = Date.now): (share: number) => number | null {
  let first: { share: number; at: number } | undefined;
  return (share) => {
    first ??= { share, at: now() };
    const elapsed = now() - first.at;
    if (elapsed < SETTLE_MS || share <= first.share) return null;
    return (elapsed * (1 - share)) / (share - first.share);
  };
}
