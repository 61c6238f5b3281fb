import { BALL_RADIUS } from '../court';
import type { Actor } from '../script/actor';
import type { Ball } from '../script/ball';
import { atHeight, plus, towards, vector, type Vector } from '../vector';
import { shade, type Colour } from './colour';
import { HAIRS, SKINS, type Palette } from './palette';
import { skeletonAt, type Limbs } from './pose';

/** A stroke in the world, before the camera has seen it. */
export interface Rod {
  readonly from: Vector;
  readonly to: Vector;
  readonly fromRadius: number;
  readonly toRadius: number;
  readonly colour: Colour;
  readonly opacity: number;
}

/** Rods that are painted together, in order, as if all were at `place`. */
export interface Part {
  readonly place: Vector;
  readonly rods: readonly Rod[];
}

export interface Figure {
  readonly place: Vector;
  readonly shadows: readonly Rod[];
  readonly parts: readonly Part[];
}

const SHADOW = 0x2a1608;
const SHOE = 0xf4f2ee;
const KNEE_PAD = 0x22222a;

const rod = (
  from: Vector,
  to: Vector,
  colour: Colour,
  fromRadius: number,
  toRadius = fromRadius,
  opacity = 1,
): Rod => ({ from, to, fromRadius, toRadius, colour, opacity });

const raised = (place: Vector, metres: number): Vector => atHeight(place, place.z + metres);

/** Two faint overlapping smears on the floor, as from lamps on either side. */
const shadowsAt = (place: Vector, across: Vector, radius: number): Rod[] =>
  [1.6, 3].map((spread) => {
    const [from, to] = [
      plus(place, across, -radius * spread),
      plus(place, across, radius * spread),
    ];
    return rod(from, to, SHADOW, radius, radius, 0.14);
  });

/** `across` is the camera's sideways direction, along which shadows lie. */
export function personAt(actor: Actor, timeS: number, palette: Palette, across: Vector): Figure {
  const { place, ahead, head, sides } = skeletonAt(actor, timeS);
  const { shirt, shorts } = palette.kits[actor.role];
  const skin = SKINS[Math.floor(actor.identity * 97) % SKINS.length]!;
  const hair = HAIRS[Math.floor(actor.identity * 389) % HAIRS.length]!;
  const plays = actor.role === 'A' || actor.role === 'B';
  const [left, right] = sides;
  const neck = towards(left.shoulder, right.shoulder, 0.5);
  const hips = towards(left.hip, right.hip, 0.5);

  const leg = ({ hip, knee, ankle }: Limbs): Part => ({
    place: atHeight(ankle, hips.z - 0.3),
    rods: [
      rod(knee, ankle, plays ? shade(skin, 0.88) : shorts, 0.06, 0.038),
      rod(towards(knee, ankle, 0.8), ankle, plays ? SHOE : shorts, 0.042),
      rod(raised(ankle, -0.02), plus(raised(ankle, -0.03), ahead, 0.15), SHOE, 0.052, 0.042),
      rod(hip, knee, plays ? shade(skin, 0.94) : shorts, 0.085, 0.058),
      rod(knee, towards(knee, ankle, 0.12), plays ? KNEE_PAD : shorts, 0.06),
      rod(hip, towards(hip, knee, 0.35), shorts, 0.098, 0.088),
    ],
  });
  const arm = ({ shoulder, elbow, hand }: Limbs): Part => ({
    place: atHeight(elbow, neck.z),
    rods: [
      rod(elbow, hand, skin, 0.04, 0.034),
      rod(shoulder, elbow, shade(skin, 0.95), 0.05, 0.041),
      rod(shoulder, towards(shoulder, elbow, 0.35), shade(shirt, 0.88), 0.062, 0.056),
    ],
  });
  const flank = ({ shoulder, hip }: Limbs, colour: Colour): Rod =>
    rod(
      raised(towards(neck, shoulder, 0.5), -0.04),
      raised(towards(hips, hip, 0.7), 0.13),
      colour,
      0.105,
      0.098,
    );
  const face = plus(raised(head, -0.015), ahead, 0.025);
  const crown = plus(raised(head, 0.025), ahead, -0.02);
  const tail = plus(raised(head, (actor.identity * 11) % 1 < 0.5 ? -0.16 : 0), ahead, -0.07);
  const body: Part = {
    place: neck,
    rods: [
      flank(left, shade(shirt, 0.84)),
      flank(right, shade(shirt, 0.92)),
      rod(raised(neck, -0.06), raised(hips, 0.18), shirt, 0.125, 0.1),
      rod(raised(neck, 0.05), head, shade(skin, 0.85), 0.045),
    ],
  };
  // Hair and face lie either side of the neck, so the nearer one covers the other.
  const headParts: Part[] = [
    {
      place: plus(raised(neck, 0.3), ahead, 0.02),
      rods: [rod(face, raised(face, -0.02), skin, 0.092, 0.085)],
    },
    { place: plus(raised(neck, 0.3), ahead, -0.02), rods: [rod(crown, tail, hair, 0.102, 0.04)] },
  ];
  return {
    place,
    shadows: place.z > 0 ? [] : shadowsAt(place, across, 0.11),
    parts: [...sides.map(leg), ...sides.map(arm), body, ...headParts],
  };
}

/** The ball as the shutter sees it: the longer its smear, the fainter. */
export function ballAt(
  ball: Ball,
  timeS: number,
  exposureS: number,
  { ball: [colour, stripe] }: Palette,
  across: Vector,
): Figure | null {
  const from = ball.at(timeS - exposureS / 2);
  const to = ball.at(timeS + exposureS / 2);
  if (!from || !to) return null;
  const smear = Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
  const opacity = Math.min(1, (2.5 * BALL_RADIUS) / (smear + BALL_RADIUS));
  const spin = 2 * (from.x + from.y + from.z);
  const seam = plus(vector(0, 0, Math.sin(spin)), across, Math.cos(spin));
  const [seamFrom, seamTo] = [plus(from, seam, -0.07), plus(to, seam, 0.07)];
  const rods = [
    rod(from, to, shade(colour, 0.72), BALL_RADIUS, BALL_RADIUS, opacity),
    rod(raised(from, 0.018), raised(to, 0.018), colour, 0.087, 0.087, opacity),
    rod(seamFrom, seamTo, stripe, 0.022, 0.022, 0.8 * opacity ** 2),
  ];
  return {
    place: from,
    shadows: shadowsAt(atHeight(from, 0), across, 0.05 / (1 + from.z / 4)),
    parts: [{ place: from, rods }],
  };
}
