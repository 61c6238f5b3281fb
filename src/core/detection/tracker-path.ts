import type { Point } from './tracker-points';

/** Points on one arc, at least two. */
export interface Arc {
  readonly points: readonly Point[];
  /** Whether a touch led here from the arc before. */
  readonly followsTouch: boolean;
}

/** In ball radii a step squared. It holds at any distance and zoom, since both scale alike. */
export const GRAVITY = 0.93;

export const T = {
  longestGap: 5,
  fastest: 70,
  scoreBias: 1.6,
  scoreGain: 1,
  appear: 8,
  touch: 2.5,
  miss: 1.2,
  open: 1,
  smooth: 1.5,
  along: 0.33,
  across: 0.06,
  noise: 0.9,
  hintCap: 1.5,
  hintBonus: 0.7,
  touchDist: 20,
  radiusCost: 4,
  sizeGain: 0.7,
  speedGain: 0.7,
  speedCap: 12,
  openSpeed: 30,
  fallNoise: 0.4,
};

/** Each point has one state in which an arc starts at it, and the best two in which one passes. */
const STATES = 3;
const NONE = -1;

/**
 * The likeliest story of a single ball among `points`: it appears, flies in arcs, is touched
 * between them and is lost again. A Viterbi search, whose values are log odds against no ball.
 */
export function likeliestArcs(points: readonly Point[]): Arc[] {
  const value = new Float64Array(points.length * STATES).fill(-Infinity);
  const previous = new Int32Array(value.length).fill(NONE);
  const touched = new Uint8Array(points.length);
  const vx = new Float32Array(value.length);
  const vy = new Float32Array(value.length);
  let [bestEnd, bestValue, ended, reachable] = [NONE, 0, 0, 0];

  const offer = (state: number, total: number, from: number, x: number, y: number): void => {
    value[state] = total;
    previous[state] = from;
    vx[state] = x;
    vy[state] = y;
  };
  const endBefore = (step: number): void => {
    for (; ended < points.length && points[ended]!.step < step; ended++) {
      const state = ended * STATES + 1;
      if (value[state]! <= bestValue) continue;
      bestEnd = state;
      bestValue = value[state]!;
    }
  };

  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    endBefore(point.step);
    while (points[reachable]!.step < point.step - T.longestGap) reachable++;
    const start = index * STATES;
    const reward = evidence(point);
    offer(start, bestValue - T.appear + reward, bestEnd, 0, 0);

    for (let earlier = reachable; earlier < ended; earlier++) {
      const from = points[earlier]!;
      const steps = point.step - from.step;
      const x = (point.x - from.x) / steps;
      const y = (point.y - from.y) / steps;
      const speed = Math.sqrt(x * x + y * y);
      if (speed > T.fastest) continue;
      const base = earlier * STATES;
      const linked = reward - T.miss * (steps - 1) - sizeCost(from, point);

      const afterTouch = value[base + 1]! + linked - T.touch - (speed * steps) / T.touchDist;
      if (afterTouch > value[start]!) {
        offer(start, afterTouch, base + 1, 0, 0);
        touched[index] = 1;
      }

      const fall = (GRAVITY * (from.radius + point.radius) * steps) / 4;
      let source = base;
      let total = value[base]! - T.open - speed / T.openSpeed;
      for (let state = base + 1; state < base + STATES; state++) {
        if (value[state]! + T.smooth <= total) continue;
        const onward = value[state]! + smoothness(vx[state]!, vy[state]!, x, y - fall, fall);
        if (onward <= total) continue;
        source = state;
        total = onward;
      }
      total +=
        T.speedGain * Math.log((1 + Math.min(speed, T.speedCap)) / 6) +
        linked +
        (steps === 1 ? travelAgreement(from, point, x, y, speed) : 0);

      const [best, second] = [start + 1, start + 2];
      if (total > value[best]!) {
        offer(second, value[best]!, previous[best]!, vx[best]!, vy[best]!);
        offer(best, total, source, x, y + fall);
      } else if (total > value[second]!) offer(second, total, source, x, y + fall);
    }
  }
  endBefore(Infinity);

  const arcs: Arc[] = [];
  let arc: Point[] = [];
  for (let state = bestEnd; state !== NONE; state = previous[state]!) {
    const index = Math.floor(state / STATES);
    arc.push(points[index]!);
    if (state % STATES !== 0) continue;
    arcs.push({ points: arc.reverse(), followsTouch: touched[index] === 1 });
    arc = [];
  }
  return arcs.reverse();
}

function evidence({ score, radius }: Point): number {
  return (
    T.scoreGain * Math.log((score + 0.01) / (1.05 - score)) +
    T.scoreBias +
    T.sizeGain * Math.log(Math.min(radius, 5) / 3)
  );
}

function sizeCost(a: Point, b: Point): number {
  return (T.radiusCost * Math.abs(a.radius - b.radius)) / (a.radius + b.radius);
}

/**
 * How well a velocity continues the one before. Speed may differ more than direction, since frames
 * seldom lie exactly on the steps.
 */
function smoothness(wasX: number, wasY: number, x: number, y: number, fall: number): number {
  const speed = Math.sqrt(wasX * wasX + wasY * wasY) + 1e-6;
  const noise = T.noise + fall * T.fallNoise;
  const along = ((x * wasX + y * wasY) / speed - speed) / (noise + T.along * speed);
  const across = (x * wasY - y * wasX) / speed / (noise + T.across * speed);
  return T.smooth - (along * along + across * across) / 2;
}

/** How well a link of one step fits where the detector saw each of its ends going. */
function travelAgreement(from: Point, to: Point, x: number, y: number, speed: number): number {
  if (!from.travel || !to.travel) return 0;
  const ahead = Math.abs(from.travel.aheadX - x) + Math.abs(from.travel.aheadY - y);
  const back = Math.abs(to.travel.backX + x) + Math.abs(to.travel.backY + y);
  return T.hintBonus - Math.min(T.hintCap, (ahead + back) / 2 / (3 + 0.4 * speed));
}
