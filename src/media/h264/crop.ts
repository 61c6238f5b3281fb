import type { Size } from '../../core/geometry';
import { bitsOf, unitFromBits } from './avc';
import { readSequence } from './avc-headers';

/** An Exp-Golomb code. */
function codeOf(value: number): string {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
}

/** A sequence set of progressive 4:2:0 pictures, changed so that players show their top left `size`. */
export function croppedTo(sps: Uint8Array, { width, height }: Size): Uint8Array {
  const sequence = readSequence(sps);
  if (!sequence || sequence.isInterlaced) throw new Error('The encoder wrote an unusable header.');
  const { coded, cropBits } = sequence;
  const margins = [0, (coded.width - width) / 2, 0, (coded.height - height) / 2];
  const bits = bitsOf(sps);
  // The last 1 is the stop bit, after which zeros fill the byte.
  const rest = bits.slice(cropBits.end, bits.lastIndexOf('1') + 1);
  const changed = `${bits.slice(0, cropBits.start)}1${margins.map(codeOf).join('')}${rest}`;
  return unitFromBits(changed.padEnd(8 * Math.ceil(changed.length / 8), '0'));
}
