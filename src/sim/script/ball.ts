import { firstIndex } from '../../core/span';
import { BALL_RADIUS, NET_HEIGHT } from '../court';
import { atHeight, ease, heading, plus, towards, vector, type Vector } from '../vector';
import type { Actor } from './actor';

export const GRAVITY = 9.81;

interface Leg {
  readonly startS: number;
  readonly endS: number;
  readonly placeAfter: (elapsedS: number) => Vector;
}

/** Where a person holds a ball. */
export function handsOf(actor: Actor, timeS: number): Vector {
  const { place, facing } = actor.at(timeS);
  return atHeight(plus(place, heading(facing), 0.36), 1.15);
}

/** One ball's path, written leg by leg. `timeS` and `place` are where the last leg ends. */
export class Ball {
  private readonly legs: Leg[] = [];
  /** Metres a second at the end of the last flight. */
  velocity = vector(0, 0);

  constructor(
    public place: Vector,
    public timeS: number,
  ) {}

  /** Flies under gravity to arrive at `to` after `durationS`. */
  fly(to: Vector, durationS: number): void {
    const from = this.place;
    const fall = vector(0, 0, (-GRAVITY * durationS) / 2);
    this.velocity = plus(fall, plus(to, from, -1), 1 / durationS);
    this.add(durationS, (elapsedS) => {
      const straight = towards(from, to, elapsedS / durationS);
      return atHeight(straight, straight.z + (GRAVITY * elapsedS * (durationS - elapsedS)) / 2);
    });
  }

  /** `wantedS`, or longer if a flight to `to` needs more of an arc to pass over the net. */
  timeToClear(to: Vector, wantedS: number): number {
    const share = this.place.x / (this.place.x - to.x);
    if (!(share > 0 && share < 1)) return wantedS;
    const shortfall = NET_HEIGHT + 2 * BALL_RADIUS - towards(this.place, to, share).z;
    const neededS = Math.sqrt((2 * Math.max(0, shortfall)) / (GRAVITY * share * (1 - share)));
    return Math.max(wantedS, neededS);
  }

  /** Rolls to a stop at `to`. */
  roll(to: Vector, durationS: number): void {
    const from = this.place;
    this.add(durationS, (elapsedS) => towards(from, to, 1 - (1 - elapsedS / durationS) ** 2));
  }

  rest(untilS: number): void {
    const { place } = this;
    this.add(untilS - this.timeS, () => place);
  }

  /** Is lifted into someone's hands, and goes where they go. */
  carry(actor: Actor, untilS: number): void {
    const { place, timeS } = this;
    actor.perform('hold', timeS, untilS);
    this.add(untilS - timeS, (elapsedS) =>
      towards(place, handsOf(actor, timeS + elapsedS), ease(elapsedS / 0.4)),
    );
  }

  /** Null before the first leg and after the last. */
  at(timeS: number): Vector | null {
    const leg = this.legs[firstIndex(this.legs, ({ endS }) => endS > timeS)];
    return leg && timeS >= leg.startS ? leg.placeAfter(timeS - leg.startS) : null;
  }

  private add(durationS: number, placeAfter: Leg['placeAfter']): void {
    if (durationS <= 0) return;
    this.legs.push({ startS: this.timeS, endS: this.timeS + durationS, placeAfter });
    this.timeS += durationS;
    this.place = placeAfter(durationS);
  }
}
