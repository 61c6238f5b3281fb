import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinWithLengths, renumbered, splitAtStartCodes, splitByLengths } from './avc';
import { readSequence } from './avc-headers';
import { croppedTo } from './crop';

const codeOf = (value: number): string => {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
};

/** A slice as ITU-T H.264 stores it: its bits, a stop bit, and a 3 wherever a start code could form. */
function slice(firstBlock: number, setId: number, rest: readonly number[]): Uint8Array {
  const payload = rest.map((byte) => byte.toString(2).padStart(8, '0')).join('');
  const bits = `${codeOf(firstBlock)}${codeOf(0)}${codeOf(setId)}${payload}1`;
  const bytes = [0x41];
  for (const byte of bits.match(/.{1,8}/g)!.map((part) => parseInt(part.padEnd(8, '0'), 2))) {
    if (byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0) bytes.push(3);
    bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}

const mostlyZeros = fc.array(fc.constantFrom(0, 0, 0, 0, 1, 3, 0x18, 0x80), {
  maxLength: 40,
  size: 'max',
});
const slices = fc.tuple(fc.nat(40_000), fc.nat(1), mostlyZeros);

it('renumbers a slice and changes nothing else, wherever its escapes fall', () => {
  const check = fc.property(slices, ([firstBlock, id, rest]) => {
    expect(renumbered(slice(firstBlock, id, rest))).toEqual(slice(firstBlock, 16 * id + 15, rest));
  });
  fc.assert(check, { seed: 1, numRuns: 2000 });
});

it('finds the same units between start codes of either length as after their lengths', () => {
  const check = fc.property(fc.array(slices, { minLength: 1 }), (parts) => {
    const units = parts.map((part) => slice(...part));
    const coded = units.flatMap((unit, n) => [...(n % 2 ? [] : [0]), 0, 0, 1, ...unit]);
    expect(splitAtStartCodes(Uint8Array.from(coded))).toEqual(units);
    expect(splitByLengths(joinWithLengths(units))).toEqual(units);
    expect(splitByLengths(joinWithLengths(units).subarray(0, -1))).toBeNull();
  });
  fc.assert(check, { seed: 1 });
});

it('crops a sequence set to any size within its last blocks, and back to the same bytes', () => {
  // x264's for 1920 × 1080, which has escapes after its cropping.
  const sps = Uint8Array.from(
    Buffer.from('67640028acd940780227e5c044000003000400000300f03c60c658', 'hex'),
  );
  const check = fc.property(fc.nat(7), fc.nat(7), (right, bottom) => {
    const size = { width: 1920 - 2 * right, height: 1088 - 2 * bottom };
    const cropped = croppedTo(sps, size);
    expect(readSequence(cropped)).toMatchObject(size);
    expect(croppedTo(cropped, { width: 1920, height: 1080 })).toEqual(sps);
  });
  fc.assert(check, { seed: 1 });
});
