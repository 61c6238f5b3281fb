import { clamp } from '../../core/maths';
import { Dice } from '../dice';
import type { Scenario } from '../scenario';

/** Video range leaves this much room below black, and a little more above white. */
const LARGEST = 15;
const SPARE_WORDS = 1 << 15;

/** Returns a function that adds a sensor's grain to luma in video range, the same for the same time. */
export function createGrain({ seed, noise }: Scenario, luma: Uint8Array): (timeMs: number) => void {
  if (noise === 0) return () => undefined;
  // Four pixels are added at once; no sum leaves its byte, so none carries into the next.
  const words = new Int32Array(luma.buffer, luma.byteOffset, luma.length / 4);
  const dice = new Dice(seed, 'grain');
  const speck = (): number => clamp(Math.round(noise * dice.normal()), -LARGEST, LARGEST);
  const grain = Int32Array.from(
    { length: words.length + SPARE_WORDS },
    () => speck() + (speck() << 8) + (speck() << 16) + (speck() << 24),
  );
  return (timeMs) => {
    const offset = Math.floor(new Dice(Math.round(timeMs), 'grain').next() * SPARE_WORDS);
    for (let index = 0; index < words.length; index++) words[index]! += grain[index + offset]!;
  };
}
