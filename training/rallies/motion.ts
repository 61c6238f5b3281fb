import {
  FRAME_MS,
  FRAME_STEPS,
  framesIn,
  MOTION_CELLS,
  MOTION_COLUMNS,
} from '../../src/core/detection/footage';
import { emptySeries, type Series } from '../../src/core/detection/network';
import type { Area } from '../../src/core/project';
import { contains, type Span } from '../../src/core/span';
import { ASPECT } from '../../src/sim/camera';
import type { Dice } from '../../src/sim/dice';
import { panSpeed, type Framing } from './framing';
import type { Scene } from './scene';

const MOTION_ROWS = MOTION_CELLS / MOTION_COLUMNS;

/** A part of the picture that moves for reasons of its own, by a share from 0 to 1. */
interface Disturbance {
  readonly area: Area;
  readonly shareAt: (timeMs: number) => number;
}

/** A crowd that moves with the play, against it or after each point; or boards that ignore it. */
function drawDisturbance(rallies: readonly Span[], dice: Dice): Disturbance {
  const [width, height] = [dice.between(0.2, 1), dice.between(0.1, 0.6)];
  const area = { x: dice.between(0, 1 - width), y: dice.between(0, 1 - height), width, height };
  const [strength, constancy] = [0.5 * dice.next() ** 2, dice.between(0.5, 1.2)];
  const periodMs = dice.between(8000, 40_000);
  const delayed = ({ startMs, endMs }: Span): Span => ({
    startMs: startMs + 600 * dice.normal(),
    endMs: endMs + 300 * dice.normal(),
  });
  const some = (spans: readonly Span[]): Span[] =>
    spans.filter(() => dice.chance(constancy)).map(delayed);
  const gaps = [{ endMs: 0 }, ...rallies].map(({ endMs }, index) => ({
    startMs: endMs,
    endMs: rallies[index]?.startMs ?? Infinity,
  }));
  const cheers = rallies.map(({ endMs }) => ({
    startMs: endMs,
    endMs: endMs + dice.between(1500, 6000),
  }));
  const busy = dice.pick([some(rallies), some(gaps), some(gaps), some(cheers), null, null]);
  return {
    area,
    shareAt: (timeMs) =>
      strength *
      Number(busy ? busy.some((span) => contains(span, timeMs)) : timeMs % periodMs < periodMs / 3),
  };
}

/** The motion that the picture graph would see. Each person stirs the cells that they stand in. */
export function motionIn(
  scenes: readonly Scene[],
  rallies: readonly Span[],
  framing: Framing,
  dice: Dice,
): Series {
  const motion = emptySeries(Math.floor(scenes.length / FRAME_STEPS), MOTION_CELLS);
  const [fidget, grain] = [dice.between(0.01, 0.3), 0.02 * dice.next() ** 2];
  const disturbances = Array.from({ length: dice.pick([0, 0, 1, 1, 2, 3]) }, () =>
    drawDisturbance(rallies, dice),
  );
  const shares = new Float32Array(MOTION_CELLS);
  const stir = ({ x, y, width, height }: Area, share: number): void => {
    const [left, right] = [x * MOTION_COLUMNS, (x + width) * MOTION_COLUMNS];
    const [top, bottom] = [y * MOTION_ROWS, (y + height) * MOTION_ROWS];
    for (let row = Math.max(0, Math.floor(top)); row < Math.min(MOTION_ROWS, bottom); row++) {
      for (let at = Math.max(0, Math.floor(left)); at < Math.min(MOTION_COLUMNS, right); at++) {
        const cover =
          (Math.min(at + 1, right) - Math.max(at, left)) *
          (Math.min(row + 1, bottom) - Math.max(row, top));
        shares[row * MOTION_COLUMNS + at]! += share * cover;
      }
    }
  };

  // Between points real players also jog, jump and hug, for a few seconds at a time.
  const [burstsPerFrame, burstShare] = [dice.between(0.005, 0.03), dice.between(0.05, 0.4)];
  let burst = { untilFrame: 0, share: 0 };
  let unrest = 0;
  for (let frame = 0; frame < motion.length; frame++) {
    const step = frame * FRAME_STEPS;
    const shake = panSpeed(framing, step);
    unrest = 0.93 * unrest + 0.37 * dice.normal();
    if (frame >= burst.untilFrame) {
      const isBursting = dice.chance(burstsPerFrame);
      const untilFrame = frame + (isBursting ? framesIn(dice.between(1, 5)) : 1);
      burst = { untilFrame, share: isBursting ? burstShare * dice.between(0.3, 1.5) : 0 };
    }
    shares.fill(grain * Math.exp(0.5 * unrest) + (shake / 40) ** 2);
    scenes[step]!.people.forEach((box, index) => {
      const was = scenes[step - FRAME_STEPS]?.people[index] ?? box;
      const moved = Math.hypot(box.x - was.x, (box.y - was.y) / ASPECT) / box.width / FRAME_STEPS;
      const middle = framing.place(step, box.x + box.width / 2, box.y + box.height / 2);
      const width = box.width * framing.scale;
      const height = (box.height * framing.scale * framing.aspect) / ASPECT;
      stir(
        { x: middle.x - width / 2, y: middle.y - height / 2, width, height },
        Math.min(0.5, moved + dice.next() * (2 * burst.share + fidget * Math.exp(0.5 * unrest))),
      );
    });
    for (const { area, shareAt } of disturbances) stir(area, shareAt(frame * FRAME_MS));
    const row = motion.values.subarray(frame * MOTION_CELLS);
    for (let cell = 0; cell < MOTION_CELLS; cell++) {
      row[cell] = Math.sqrt(Math.min(1, shares[cell]! * (0.5 + dice.next())));
    }
  }
  return motion;
}
