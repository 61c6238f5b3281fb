import { forEachIndex, type Sliced } from '../../slices';
import type { Point } from './points';

/** Points on one arc, at least two. */
export interface Arc {
  readonly points: readonly Point[];
  /** Whether a touch led here from the arc before. */
  readonly followsTouch: boolean;
}

/** In ball radii a step squared. It holds at any distance and zoom, since both scale alike. */
export const GRAVITY = 0.93;

/** In steps, and in pixels a step. */
const [LONGEST_LINK, FASTEST] = [5, 70];
/** Distances in pixels here hold for a ball of up to this radius, and grow with a nearer one's. */
const USUAL_RADIUS = 5;

/** What each part of a hypothesis costs or earns, in log odds. Chosen against a peer model's tracks. */
const LOGIT = {
  seen: 1.6,
  appearing: 8,
  missedStep: 1.2,
  touch: 2.5,
  eachPixelAtTouch: 0.05,
  newArc: 1,
  eachPixelOfNewArc: 0.033,
  onCourse: 1.5,
  /** The ball in play is larger and faster than heads, shoes and other courts' balls. */
  large: 0.7,
  fast: 1.9,
  changingSize: 4,
  asGuessed: 0.7,
  notAsGuessed: 1.5,
  /** A hypothesis this much worse than starting afresh is dropped. */
  hopeless: 2,
};

/** How far a velocity may stray: in pixels, and as shares of the speed along and across its way. */
const STRAY = { pixels: 1.4, along: 0.33, across: 0.06 };

/** A point's states: an arc starts at it, or passes through it in the best or second best way. */
const [STARTS, BEST, SECOND, STATES] = [0, 1, 2, 3];
const NONE = -1;

/** For each state, the best hypothesis that ends in it. */
interface Hypotheses {
  readonly points: readonly Point[];
  readonly value: Float64Array;
  readonly previous: Int32Array;
  readonly vx: Float32Array;
  readonly vy: Float32Array;
  readonly touched: Uint8Array;
}

/**
 * The likeliest hypothesis of a single ball among `points`: it appears, flies in arcs, is touched
 * between them and is lost again. A Viterbi search, whose values are log odds against no ball.
 */
export function* likeliestArcs(points: readonly Point[]): Sliced<Arc[]> {
  const count = points.length * STATES;
  const value = new Float64Array(count).fill(-Infinity);
  const [vx, vy] = [new Float32Array(count), new Float32Array(count)];
  const [previous, touched] = [new Int32Array(count), new Uint8Array(points.length)];
  const hypotheses = { points, value, previous, vx, vy, touched };
  const alive = new Int32Array(points.length);
  let [aliveCount, bestEnd, bestValue] = [0, NONE, 0];
  // What holds for all the points of one step: the cost of a fresh start, and who may lead to them.
  let [step, afresh, endBefore, earlierCount] = [NONE, 0, NONE, 0];

  const beginStep = (next: number): void => {
    step = next;
    afresh = bestValue - LOGIT.appearing;
    endBefore = bestEnd;
    earlierCount = 0;
    for (let at = 0; at < aliveCount; at++) {
      const earlier = alive[at]!;
      const steps = step - points[earlier]!.step;
      const lead = Math.max(value[earlier * STATES + STARTS]!, value[earlier * STATES + BEST]!);
      const hasHope = lead - LOGIT.missedStep * (steps - 1) > afresh - LOGIT.hopeless;
      if (hasHope && steps <= LONGEST_LINK) alive[earlierCount++] = earlier;
    }
    aliveCount = earlierCount;
  };

  yield* forEachIndex(points.length, (index) => {
    const point = points[index]!;
    if (point.step !== step) beginStep(point.step);
    const first = index * STATES;
    const reward = evidence(point);
    value[first + STARTS] = afresh + reward;
    previous[first + STARTS] = endBefore;
    for (let at = 0; at < earlierCount; at++) link(hypotheses, alive[at]!, index, reward);
    alive[aliveCount++] = index;
    if (value[first + BEST]! > bestValue) {
      bestEnd = first + BEST;
      bestValue = value[bestEnd]!;
    }
  });
  return arcsEndingIn(hypotheses, bestEnd);
}

function evidence({ score, radius }: Point): number {
  const odds = (score + 0.01) / (1.05 - score);
  return LOGIT.seen + Math.log(odds) + LOGIT.large * Math.log(radius / 3);
}

/** Offers the point `later` the hypotheses that reach it from `earlier`, by a touch or in flight. */
function link(hypotheses: Hypotheses, earlier: number, later: number, reward: number): void {
  const { points, value, previous, vx, vy } = hypotheses;
  const from = points[earlier]!;
  const to = points[later]!;
  const steps = to.step - from.step;
  const x = (to.x - from.x) / steps;
  const y = (to.y - from.y) / steps;
  const scale = Math.max(1, Math.min(from.radius, to.radius) / USUAL_RADIUS);
  const speed = Math.sqrt(x * x + y * y) / scale;
  if (speed > FASTEST) return;

  const source = earlier * STATES;
  const target = later * STATES;
  const sizeChange = Math.abs(from.radius - to.radius) / (from.radius + to.radius);
  const gain = reward - LOGIT.missedStep * (steps - 1) - LOGIT.changingSize * sizeChange;

  const byTouch =
    value[source + BEST]! + gain - LOGIT.touch - LOGIT.eachPixelAtTouch * speed * steps;
  if (byTouch > value[target + STARTS]!) {
    value[target + STARTS] = byTouch;
    previous[target + STARTS] = source + BEST;
    hypotheses.touched[later] = 1;
  }

  const halfFall = (GRAVITY * (from.radius + to.radius) * steps) / 4;
  let origin = source + STARTS;
  let total = value[origin]! - LOGIT.newArc - LOGIT.eachPixelOfNewArc * speed;
  for (let state = source + BEST; state <= source + SECOND; state++) {
    if (value[state]! + LOGIT.onCourse <= total) break;
    const onward =
      value[state]! +
      LOGIT.onCourse -
      straying(vx[state]!, vy[state]!, x, y - halfFall, STRAY.pixels * scale);
    if (onward <= total) continue;
    origin = state;
    total = onward;
  }
  total += gain + LOGIT.fast * (speed / (speed + 4) - 0.5);
  if (steps === 1) total += guessAgreement(from, to, x, y, speed * scale);

  if (total <= value[target + SECOND]!) return;
  const state = target + (total > value[target + BEST]! ? BEST : SECOND);
  value[target + SECOND] = value[state]!;
  previous[target + SECOND] = previous[state]!;
  vx[target + SECOND] = vx[state]!;
  vy[target + SECOND] = vy[state]!;
  value[state] = total;
  previous[state] = origin;
  vx[state] = x;
  vy[state] = y + halfFall;
}

/** Speed may stray more than direction, since frames seldom lie exactly on the steps. */
function straying(wasX: number, wasY: number, x: number, y: number, noise: number): number {
  const speed = Math.sqrt(wasX * wasX + wasY * wasY);
  if (speed === 0) return (x * x + y * y) / noise ** 2 / 2;
  const along = ((x * wasX + y * wasY) / speed - speed) / (noise + STRAY.along * speed);
  const across = (x * wasY - y * wasX) / speed / (noise + STRAY.across * speed);
  return (along * along + across * across) / 2;
}

/** How well a link of one step fits where the detector saw each of its ends going. */
function guessAgreement(from: Point, to: Point, x: number, y: number, speed: number): number {
  if (!from.travel || !to.travel) return 0;
  const ahead = Math.abs(from.travel.aheadX / 2 - x) + Math.abs(from.travel.aheadY / 2 - y);
  const back = Math.abs(to.travel.backX / 2 + x) + Math.abs(to.travel.backY / 2 + y);
  return LOGIT.asGuessed - Math.min(LOGIT.notAsGuessed, (ahead + back) / (6 + 0.8 * speed));
}

function arcsEndingIn({ points, previous, touched }: Hypotheses, end: number): Arc[] {
  const arcs: Arc[] = [];
  let arc: Point[] = [];
  for (let state = end; state !== NONE; state = previous[state]!) {
    const index = Math.floor(state / STATES);
    arc.push(points[index]!);
    if (state % STATES !== STARTS) continue;
    arcs.push({ points: arc.reverse(), followsTouch: touched[index] === 1 });
    arc = [];
  }
  return arcs.reverse();
}
