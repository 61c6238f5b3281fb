import type { Actor, Gesture } from '../script/actor';
import { ease, heading, mix, plus, towards, vector, type Vector } from '../vector';

/** A hand's place from its shoulder: ahead, outwards and up. */
type Hand = Vector;

interface Stance {
  /** How far the hips sink, in metres. */
  readonly crouch: number;
  /** How far the chest tips forward, in radians. */
  readonly lean: number;
  readonly jump: number;
  readonly left: Hand;
  readonly right: Hand;
}

const stance = (crouch: number, lean: number, jump: number, left: Hand, right = left): Stance => ({
  crouch,
  lean,
  jump,
  left,
  right,
});

const STANDING = stance(0.01, 0.03, 0, vector(0.04, 0.07, -0.6));

/** Later ones prevail over earlier ones. */
const STANCES: readonly (readonly [Gesture, Stance])[] = [
  ['ready', stance(0.15, 0.42, 0, vector(0.24, 0.14, -0.42))],
  ['cheer', stance(0, -0.05, 0, vector(0.1, 0.22, 0.52))],
  ['hold', stance(0.01, 0.04, 0, vector(0.32, -0.08, -0.32))],
  ['stoop', stance(0.38, 1.15, 0, vector(0.08, -0.06, -0.58))],
  ['toss', stance(0, -0.05, 0, vector(0.42, -0.05, 0.38), vector(-0.1, 0.22, 0.25))],
  ['serve', stance(0, 0.08, 0.05, vector(0.2, 0.1, -0.4), vector(0.15, -0.08, 0.62))],
  ['bump', stance(0.24, 0.45, 0, vector(0.46, -0.18, -0.34))],
  ['set', stance(0.04, -0.08, 0.03, vector(0.15, -0.06, 0.52))],
  ['spike', stance(0.04, 0.08, 0.68, vector(0.25, 0.15, -0.2), vector(0.17, -0.1, 0.62))],
  ['block', stance(0, 0.03, 0.55, vector(0.18, 0, 0.62))],
  ['signal', stance(0.01, 0.03, 0, STANDING.left, vector(0.05, 0.62, 0.04))],
];

export interface Limbs {
  readonly shoulder: Vector;
  readonly elbow: Vector;
  readonly hand: Vector;
  readonly hip: Vector;
  readonly knee: Vector;
  readonly ankle: Vector;
}

export interface Skeleton {
  /** On the floor, also during a jump. */
  readonly place: Vector;
  readonly ahead: Vector;
  readonly head: Vector;
  readonly sides: readonly [Limbs, Limbs];
}

/** The joint of a limb of `length` whose ends are `a` and `b`, bent in the given direction. */
function joint(a: Vector, b: Vector, length: number, bend: Vector): Vector {
  const slack = length ** 2 - ((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
  return plus(towards(a, b, 0.5), bend, Math.sqrt(Math.max(0, slack)) / 2);
}

function stanceAt(actor: Actor, timeS: number, swing: number): Stance {
  let now: Stance = {
    ...STANDING,
    left: plus(STANDING.left, vector(-0.6 * swing, 0, 0.2 * Math.abs(swing))),
    right: plus(STANDING.right, vector(0.6 * swing, 0, 0.2 * Math.abs(swing))),
  };
  for (const [gesture, wanted] of STANCES) {
    const showing = actor.showing(gesture, timeS);
    if (showing === 0) continue;
    const share = ease(showing);
    now = {
      crouch: mix(now.crouch, wanted.crouch, share),
      lean: mix(now.lean, wanted.lean, share),
      // A body in the air follows a parabola too.
      jump: mix(now.jump, wanted.jump, 1 - (1 - showing) ** 2),
      left: towards(now.left, wanted.left, share),
      right: towards(now.right, wanted.right, share),
    };
  }
  return now;
}

export function skeletonAt(actor: Actor, timeS: number): Skeleton {
  const { place, facing, speed, course, travelled } = actor.at(timeS);
  const phase = travelled * 4 + actor.identity * 50;
  const stride = Math.min(0.42, speed * 0.2);
  const { crouch, lean, jump, left, right } = stanceAt(actor, timeS, stride * Math.sin(phase));
  const [ahead, leftward, onward] = [
    heading(facing),
    heading(facing + Math.PI / 2),
    heading(course),
  ];
  // Nobody stands perfectly still.
  const sway = 0.015 * Math.sin(timeS * (0.9 + actor.identity) + actor.identity * 40);
  const hipHeight = 0.91 + 0.08 * actor.identity - crouch + jump;
  const hips = plus(plus(place, vector(0, 0, hipHeight)), ahead, -0.5 * crouch);
  const spine = plus(plus(vector(0, 0, Math.cos(lean)), ahead, Math.sin(lean)), leftward, sway);

  const limbs = (side: 1 | -1, reach: Hand): Limbs => {
    const shoulder = plus(plus(hips, spine, 0.5), leftward, side * 0.185);
    const raised = plus(shoulder, vector(0, 0, reach.z));
    const hand = plus(plus(raised, ahead, reach.x), leftward, side * reach.y);
    const elbowBend = plus(plus(vector(0, 0, -0.5), leftward, side * 0.5), ahead, -0.5);
    const hip = plus(hips, leftward, side * 0.085);
    const lift = 0.07 + jump + 0.4 * stride * Math.max(0, side * Math.cos(phase));
    const under = plus(plus(place, vector(0, 0, lift)), leftward, side * (0.12 + crouch));
    const ankle = plus(under, onward, side * stride * Math.sin(phase));
    const knee = joint(hip, ankle, 0.85 + 0.08 * actor.identity, ahead);
    return { shoulder, elbow: joint(shoulder, hand, 0.63, elbowBend), hand, hip, knee, ankle };
  };
  return { place, ahead, head: plus(hips, spine, 0.73), sides: [limbs(1, left), limbs(-1, right)] };
}
