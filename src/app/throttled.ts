const INTERVAL_MS = 100;

/** Passes on the first report, the last, and ten a second between: drawing more only slows the work. */
export function throttled(report: (share: number) => void): (share: number) => void {
  let reportedAt = -Infinity;
  return (share) => {
    if (share < 1 && Date.now() - reportedAt < INTERVAL_MS) return;
    reportedAt = Date.now();
    report(share);
  };
}
