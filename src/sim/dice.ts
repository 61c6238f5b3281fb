import { seededRandom, type Random } from '../core/random';

export class Dice {
  readonly next: Random;

  /** Each purpose draws its own numbers, so a change of camera leaves the play as it was. */
  constructor(seed: number, purpose: string) {
    const salt = [...purpose].reduce((sum, letter) => Math.imul(sum, 31) + letter.charCodeAt(0), 7);
    this.next = seededRandom(Math.floor(seededRandom(seed)() * 2 ** 32) ^ salt);
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  /** Up to `reach` either side of zero. */
  within(reach: number): number {
    return this.between(-reach, reach);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[Math.floor(this.next() * items.length)]!;
  }

  normal(): number {
    return Math.sqrt(-2 * Math.log(1 - this.next())) * Math.cos(2 * Math.PI * this.next());
  }

  logNormal(median: number, spread: number): number {
    return median * Math.exp(spread * this.normal());
  }
}
