import {
  pixelSize,
  type Candidate,
  type Sightings,
} from '../../src/core/detection/tracking/ball-candidates';
import { STEP_MS } from '../../src/core/detection/types';
import type { Area } from '../../src/core/project';
import { clamp } from '../../src/core/maths';
import type { Span } from '../../src/core/span';
import type { Dice } from '../../src/sim/dice';
import { panSpeed, type Framing } from './framing';
import { holds, type Scene } from './scene';

/**
 * Painting a match and running the graphs on it is a thousand times slower than scripting it. So
 * training reads the script through a made-up ball detector, whose faults are drawn for each match.
 */
interface Detector {
  readonly noisePixels: number;
  readonly radiusGain: number;
  /** How much of a change in the ball's size the detector reports. */
  readonly radiusResponse: number;
  /** The share of a step's travel by which a moving ball looks larger. */
  readonly blur: number;
  /** How far below 1 a true ball's score may fall. */
  readonly doubt: number;
  readonly missShare: number;
  /** The chance of missing a ball in front of, or behind, a person. */
  readonly missAtPeople: number;
  /** The chance of missing a ball below the players' heads, where the background is busy. */
  readonly missLow: number;
  /** The chance of missing a ball while the camera pans fast. */
  readonly missInPans: number;
  /** Balls outside these radii in pixels, or faster in pixels a step, are mostly missed. */
  readonly smallestRadius: number;
  readonly largestRadius: number;
  readonly fastest: number;
  readonly headsPerSecond: number;
  readonly specksPerStep: number;
}

const USUAL_RADIUS = 0.006;
/** In pixels a step. The picture graph cannot undo a faster pan. */
const FASTEST_PAN = 19;
const EVERYWHERE: Area = { x: -1, y: -1, width: 3, height: 3 };

const stepsIn = (seconds: number): number => Math.round((seconds * 1000) / STEP_MS);

function drawDetector(hardness: number, dice: Dice): Detector {
  const fault = (most: number): number => most * dice.next() ** 2;
  const isDim = dice.chance(0.25 * hardness);
  return {
    noisePixels: dice.between(0.2, 0.7) + fault(0.7),
    radiusGain: dice.logNormal(1.1, 0.2),
    radiusResponse: dice.between(0, 1) ** 0.6,
    blur: fault(0.1),
    doubt: dice.between(0.3, isDim ? 1 : 0.8),
    missShare: 0.01 + (isDim ? dice.between(0.1, 0.45) : fault(0.15)),
    missAtPeople: dice.between(0.2, 1),
    missLow: dice.next(),
    missInPans: dice.between(0.1, 0.95),
    smallestRadius: dice.between(0.7, isDim ? 1.8 : 1.3),
    largestRadius: dice.between(7, 17),
    fastest: isDim ? dice.between(12, 40) : dice.between(25, 80),
    headsPerSecond: fault(1.2),
    specksPerStep: fault(1),
  };
}

/** For each step, the parts of the picture in which no ball can be seen. */
function blindSpots(
  stepCount: number,
  rallies: readonly Span[],
  hardness: number,
  dice: Dice,
): Area[][] {
  const fixed: Area[] = [];
  // Lamps and windows along the top, or a pillar.
  if (dice.chance(0.2 * hardness)) fixed.push({ ...EVERYWHERE, height: dice.between(1.05, 1.35) });
  if (dice.chance(0.1 * hardness))
    fixed.push({ ...EVERYWHERE, x: dice.between(-0.2, 0.9), width: dice.between(0.05, 0.35) });
  const spots = new Array<Area[]>(stepCount).fill(fixed);
  const hide = (area: Area, from: number, steps: number): void => {
    for (let step = Math.max(0, from); step < Math.min(stepCount, from + steps); step++) {
      spots[step] = [...spots[step]!, area];
    }
  };

  const blackoutsPerSecond = (0.05 + 0.2 * hardness) * dice.next() ** 2;
  const blockersPerSecond = dice.chance(0.3 * hardness) ? dice.between(0.02, 0.15) : 0;
  for (let step = 0; step < stepCount; step++) {
    if (dice.chance(blackoutsPerSecond / stepsIn(1)))
      hide(EVERYWHERE, step, stepsIn(dice.logNormal(0.8, 0.6)));
    if (dice.chance(blockersPerSecond / stepsIn(1))) {
      const width = dice.between(0.2, 0.7);
      const person = { ...EVERYWHERE, x: dice.between(0.2, 0.8) - width / 2, width };
      hide(person, step, stepsIn(dice.between(1, 4)));
    }
  }
  // A serve is the hardest flight to see: far, fast, or from outside the picture.
  const hiddenServes = dice.chance(0.15 + 0.3 * hardness) ? dice.between(0.3, 1) : 0;
  // And a whole rally can be hidden, by a back in front of the lens or a camera that looks away.
  const hiddenRallies = dice.chance(0.25 * hardness) ? dice.between(0.05, 0.3) : 0;
  for (const { startMs, endMs } of rallies) {
    if (dice.chance(hiddenRallies))
      hide(EVERYWHERE, stepsIn(startMs / 1000 - 1), stepsIn(3 + (endMs - startMs) / 1000));
    if (dice.chance(hiddenServes))
      hide(EVERYWHERE, stepsIn(startMs / 1000 - 1), stepsIn(1 + dice.between(0.6, 2.4)));
  }
  return spots;
}

/** The pans as the picture graph would measure them: a little off, and lost when too fast. */
function measuredPans(framing: Framing, dice: Dice): Framing['pan'] {
  const [gain, noise] = [dice.between(0.85, 1), dice.between(0, 0.15)];
  const measure = (pan: Float64Array): Float64Array => {
    let sum = 0;
    return pan.map((at, step) => {
      const speed = panSpeed(framing, step);
      if (step === 0) return 0;
      if (speed > FASTEST_PAN) return (sum += dice.within(FASTEST_PAN));
      return (sum += gain * (at - pan[step - 1]!) + noise * speed * dice.within(0.5));
    });
  };
  return { x: measure(framing.pan.x), y: measure(framing.pan.y) };
}

/** What a faulty detector would report of the scenes, one a step. */
export function detect(
  scenes: readonly Scene[],
  rallies: readonly Span[],
  framing: Framing,
  hardness: number,
  dice: Dice,
): Sightings {
  const detector = drawDetector(hardness, dice);
  const blind = blindSpots(scenes.length, rallies, hardness, dice);
  const pixels = pixelSize(framing.aspect);
  const candidates: Candidate[] = [];
  let sizeDrift = 0;
  let mistaken = { person: 0, until: 0, score: 0, depth: 0 };

  scenes.forEach(({ balls, people }, step) => {
    const add = (
      at: { x: number; y: number },
      radius: number,
      score: number,
      noise: number,
    ): void => {
      const { x, y } = framing.place(step, at.x, at.y);
      if (x <= 0 || x >= 1 || y <= 0 || y >= 1) return;
      if (blind[step]!.some((area) => holds(area, x, y))) return;
      const size =
        ((radius * framing.scale * pixels.width) / 512 / USUAL_RADIUS) ** detector.radiusResponse;
      candidates.push({
        step,
        x: x + (dice.normal() * noise) / pixels.width,
        y: y + (dice.normal() * noise) / pixels.height,
        radius: dice.logNormal(
          (USUAL_RADIUS * 512 * size * detector.radiusGain) / pixels.width,
          0.15,
        ),
        score,
      });
    };
    sizeDrift = 0.93 * sizeDrift + 0.37 * dice.normal();
    const headsY = people.reduce((sum, { y }) => sum + clamp(y, 0, 1), 0) / people.length;
    const smear = clamp((panSpeed(framing, step) - 5) / 15, 0, 1) * detector.missInPans;
    const toPixels = framing.scale * pixels.width;

    balls.forEach((ball, index) => {
      if (dice.chance(detector.missShare) || dice.chance(smear)) return;
      if (ball.score !== undefined) return add(ball, ball.radius, ball.score, 0.3);
      const { x, y, radius } = ball;
      const before = scenes[step - 1]?.balls[index] ?? ball;
      const speed = Math.hypot(x - before.x, ((y - before.y) * 9) / 16) * toPixels;
      const size = radius * toPixels;
      const isHard =
        speed < 1 ||
        speed > detector.fastest ||
        size < detector.smallestRadius ||
        size > detector.largestRadius;
      const isMissed =
        (isHard && dice.chance(0.75)) ||
        (y > headsY && dice.chance(detector.missLow)) ||
        (people.some((box) => holds(box, x, y)) && dice.chance(detector.missAtPeople));
      if (isMissed) return;
      const blurred = (size + detector.blur * Math.min(speed, 40)) * Math.exp(0.15 * sizeDrift);
      const score = 1 - detector.doubt * dice.next() ** (4 - 3 * detector.doubt);
      add(ball, blurred / toPixels, Math.max(0.08, score), detector.noisePixels);
    });

    if (dice.chance(detector.headsPerSecond / stepsIn(1))) {
      mistaken = {
        person: Math.floor(dice.next() * people.length),
        until: step + stepsIn(dice.logNormal(0.5, 0.6)),
        score: dice.between(0.15, 0.8),
        depth: dice.pick([0.05, 0.05, 0.5, 0.95]),
      };
    }
    const box = step < mistaken.until ? people[mistaken.person] : undefined;
    if (box) {
      const head = { x: box.x + box.width / 2, y: box.y + box.height * mistaken.depth };
      add(head, box.width / 6, mistaken.score * dice.between(0.6, 1.2), 1.2);
    }
    if (dice.chance(detector.specksPerStep)) {
      const near = people.length ? dice.pick(people) : { x: 0, y: 0, width: 1, height: 1 };
      const speck = { x: near.x + near.width * dice.next(), y: near.y + near.height * dice.next() };
      add(speck, 0.005, 0.05 + 0.5 * dice.next() ** 3, 0);
    }
  });
  const camera = measuredPans(framing, dice);
  return { stepCount: scenes.length, aspect: framing.aspect, candidates, camera };
}
