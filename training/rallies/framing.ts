import { pixelSize } from '../../src/core/detection/tracking/ball-candidates';
import { STEP_MS } from '../../src/core/detection/types';
import { ASPECT } from '../../src/sim/camera';
import type { Dice } from '../../src/sim/dice';
import type { Scene } from './scene';

/** How a spectator's camera shows the steady picture: its shape, zoom, aim, tilt, lens and pans. */
export interface Framing {
  readonly aspect: number;
  readonly mirrored: boolean;
  /** What a share of the steady picture's width becomes, as a share of this one's. */
  readonly scale: number;
  /** In shares of this picture. */
  readonly place: (step: number, x: number, y: number) => { x: number; y: number };
  /** For each step, how far the pans have moved the scene, in pixels. */
  readonly pan: { readonly x: Float64Array; readonly y: Float64Array };
}

/** In picture heights: a tripod, a hand that trembles or swings, or one that follows the ball. */
function pansOf(scenes: readonly Scene[], zoom: number, hardness: number, dice: Dice): number[][] {
  if (!dice.chance(0.4 * hardness)) return scenes.map(() => [0, 0]);
  const follows = dice.chance(0.35) ? dice.between(0.4, 1) : 0;
  const lag = dice.between(0.04, 0.2);
  const waves = [0, 0, 1, 1].map((axis) => ({
    axis,
    reach: (axis ? 0.04 : 0.22) * dice.next() ** 2,
    rate: (dice.logNormal(1.1, 0.6) * STEP_MS) / 1000,
    phase: dice.within(Math.PI),
  }));
  const tremor = 0.004 * dice.next();
  const whipsPerStep = dice.chance(0.4) ? dice.between(0.002, 0.015) : 0;
  let aim = 0;
  let whip = { from: 0, steps: 1, reach: 0 };
  return scenes.map(({ balls }, step) => {
    if (balls[0]) aim += lag * (follows * Math.max(-1, Math.min(1, balls[0].x - 0.5)) - aim);
    const pan = [-aim * ASPECT * zoom + tremor * dice.normal(), tremor * dice.normal()];
    // A quick look aside, and back.
    if (step >= whip.from + whip.steps && dice.chance(whipsPerStep)) {
      whip = { from: step, steps: dice.between(12, 50), reach: dice.within(0.9) };
    }
    pan[0]! += whip.reach * Math.sin(Math.PI * Math.min(1, (step - whip.from) / whip.steps)) ** 2;
    for (const { axis, reach, rate, phase } of waves) {
      pan[axis]! += reach * Math.sin(rate * step + phase);
    }
    return pan;
  });
}

/** `hardness` runs from 0, for a tripod that was set up with care, to 1. */
export function drawFraming(scenes: readonly Scene[], hardness: number, dice: Dice): Framing {
  const sometimes = (share: number, value: number, otherwise = 0): number =>
    dice.chance(share * hardness) ? value : otherwise;
  const aspect = sometimes(0.3, dice.pick([4 / 3, 1, 3 / 4, 9 / 16, 9 / 16]), ASPECT);
  const zoom =
    dice.between(0.8, 1.15) *
    sometimes(0.5, dice.pick([0.5, 0.65, 1.25, 1.4, 1.7]), 1) *
    (aspect < 1 ? dice.between(0.45, 0.9) : 1);
  const aimX = dice.within(0.08) + sometimes(0.15, dice.within(0.4));
  // Aiming low puts the top of each pass out of the picture.
  const aimY = dice.within(0.06) - sometimes(0.35, dice.between(0.05, 0.3));
  const roll = sometimes(0.2, dice.within(0.18));
  const barrel = sometimes(0.2, dice.between(0, 0.25));
  const mirrored = dice.chance(0.5);
  const [cos, sin] = [Math.cos(roll), Math.sin(roll)];
  const pans = pansOf(scenes, zoom, hardness, dice);
  // Tripods are knocked, and moved between sets.
  const movedAt = sometimes(0.1, scenes.length * dice.between(0.2, 0.8), Infinity);
  const moved = { x: dice.within(0.25), y: dice.within(0.1), zoom: dice.logNormal(1, 0.15) };
  const { height } = pixelSize(aspect);
  return {
    aspect,
    mirrored,
    scale: (zoom * ASPECT) / aspect,
    place(step, x, y) {
      const isMoved = step >= movedAt;
      const across = ((x - 0.5) * ASPECT + aimX + (isMoved ? moved.x : 0)) * (mirrored ? -1 : 1);
      const down = y - 0.4 + aimY + (isMoved ? moved.y : 0);
      const gain =
        (zoom * (isMoved ? moved.zoom : 1)) / Math.sqrt(1 + barrel * (across ** 2 + down ** 2));
      const [panX, panY] = pans[step]!;
      return {
        x: 0.5 + (gain * (across * cos - down * sin) + (mirrored ? -panX! : panX!)) / aspect,
        y: 0.4 + gain * (across * sin + down * cos) + panY!,
      };
    },
    pan: {
      x: Float64Array.from(pans, ([x]) => (mirrored ? -x! : x!) * height),
      y: Float64Array.from(pans, ([, y]) => y! * height),
    },
  };
}

/** How far the scene moves between a step and the one before, in pixels. */
export const panSpeed = ({ pan: { x, y } }: Framing, step: number): number =>
  step > 0 ? Math.hypot(x[step]! - x[step - 1]!, y[step]! - y[step - 1]!) : 0;
