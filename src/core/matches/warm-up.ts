import { clamp, logitOf } from '../maths';
import type { Clip } from '../project';
import { lengthOf, overlapping, subtract, union, type Span } from '../span';
import { confidenceOf, isPossible, playSpan } from '../timeline/clip';

/** A clip that may be a rally of a match, with the pause that leads up to it. */
export interface Exchange extends Span {
  readonly clip: Clip;
  /** Infinite before the first. */
  readonly pauseMs: number;
  /** The longest part of that pause in which the finder listed nothing at all. */
  readonly quietMs: number;
}

/** On hard footage most rallies are only possible ones, so the likelier of those count too. */
const LIKELY_ENOUGH = 0.3;
const LONGEST_RALLY_MS = 60_000;

/** Between two points of a match the ball is fetched and the referee waits. That takes this long. */
const PAUSE_MS = { shortest: 5000, shortestUsual: 9000, longestUsual: 40_000 };
/** Longer than any time-out. */
export const SHORTEST_BREAK_MS = 100_000;

/** Log likelihood ratios, of a match against a warm-up. */
const LOGIT = {
  usualPause: 0.8,
  shortPause: -0.5,
  hurriedPause: -2,
  /** The serve changes sides at about every second point of a match, and seldom in a drill. */
  serveChanges: 1,
  serveStays: -0.5,
  /** Each serve in a row from one side, beyond what a server's good run explains. */
  serveStaysLong: -1,
  noServe: -0.7,
  leastByConfidence: -2,
  mostByConfidence: 0.8,
};
const LONGEST_USUAL_SERVING_RUN = 5;
/** What it costs to change between warm-up and match. Teams line up first, so a pause makes it likelier. */
const CHANGE_COST = { withoutPause: 9, afterPause: 4, afterBreak: 2 };

/** Clips in order, as exchanges. Those that are plainly no rally only break up the quiet of a pause. */
export function exchangesOf(clips: readonly Clip[]): Exchange[] {
  const mayBeRally = (clip: Clip): boolean =>
    (clip.kept || (isPossible(clip) && confidenceOf(clip) >= LIKELY_ENOUGH)) &&
    (clip.reviewed || lengthOf(playSpan(clip)) <= LONGEST_RALLY_MS);
  const busy = union(clips.filter((clip) => !mayBeRally(clip)).map(playSpan));
  return clips.filter(mayBeRally).map((clip, index, all) => {
    const before = all[index - 1];
    const play = playSpan(clip);
    const pause = { startMs: before ? playSpan(before).endMs : -Infinity, endMs: play.startMs };
    const quietMs = Math.max(0, ...subtract(pause, overlapping(busy, pause)).map(lengthOf));
    return { ...play, clip, pauseMs: lengthOf(pause), quietMs };
  });
}

function pauseLogit({ pauseMs, quietMs }: Exchange): number {
  if (quietMs < PAUSE_MS.shortest) return LOGIT.hurriedPause;
  if (quietMs < PAUSE_MS.shortestUsual) return LOGIT.shortPause;
  return pauseMs <= PAUSE_MS.longestUsual ? LOGIT.usualPause : 0;
}

function changeCost({ pauseMs }: Exchange): number {
  if (pauseMs >= SHORTEST_BREAK_MS) return CHANGE_COST.afterBreak;
  return pauseMs > PAUSE_MS.longestUsual ? CHANGE_COST.afterPause : CHANGE_COST.withoutPause;
}

function serveLogits(exchanges: readonly Exchange[]): number[] {
  let [side, run]: [string | null, number] = [null, 0];
  return exchanges.map(({ clip: { serve, reviewed }, pauseMs }) => {
    if (pauseMs >= SHORTEST_BREAK_MS) [side, run] = [null, 0];
    if (!serve) return reviewed ? 0 : LOGIT.noServe;
    const before = side;
    [side, run] = [serve.side, serve.side === side ? run + 1 : 1];
    if (!before) return 0;
    const stays = run > LONGEST_USUAL_SERVING_RUN ? LOGIT.serveStaysLong : LOGIT.serveStays;
    // A serve whose side is a toss-up says nothing.
    return (2 * serve.confidence - 1) * (run === 1 ? LOGIT.serveChanges : stays);
  });
}

/** Whether each exchange is a rally of a match, by the likeliest alternation of warm-up and match (Viterbi). */
export function tellFromWarmUp(exchanges: readonly Exchange[]): boolean[] {
  const serves = serveLogits(exchanges);
  // How much better the best path that ends in a match is than the best that ends in a warm-up.
  let lead = 0;
  const steps = exchanges.map((exchange, index) => {
    const cost = changeCost(exchange);
    const byConfidence = exchange.clip.reviewed ? Infinity : logitOf(confidenceOf(exchange.clip));
    const leadBefore = lead + pauseLogit(exchange);
    lead =
      clamp(leadBefore, -cost, cost) +
      serves[index]! +
      clamp(byConfidence, LOGIT.leastByConfidence, LOGIT.mostByConfidence);
    return { leadBefore, cost };
  });

  // Walking back, a path changes state only where the other state led by more than the change costs.
  let isMatch = lead >= 0;
  return steps
    .reverse()
    .map(({ leadBefore, cost }) => {
      const own = isMatch;
      if (Math.abs(leadBefore) > cost) isMatch = leadBefore > 0;
      return own;
    })
    .reverse();
}
