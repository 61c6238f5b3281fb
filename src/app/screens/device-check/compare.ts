import reference from '../../../../assets/device-check/reference.json';
import { analysisSize } from '../../../core/detection/features/graphs';
import {
  brightness,
  CANDIDATES,
  candidateScore,
  candidateX,
  candidateY,
  GRID_CELLS,
  impactLevelDb,
  motion,
} from '../../../core/detection/features/rows';
import { fromBase64 } from '../../../media/phone/base64';

/** What the command line's engine finds in the bundled clip. `npm run device-check` writes it. */
export const REFERENCE = {
  ...reference,
  picture: fromBase64(reference.picture),
  sound: fromBase64(reference.sound),
};

/** A step of the rows under test, and the step of the reference that should look the same. */
export type Pairs = readonly (readonly [step: number, referenceStep: number])[];

export const pairsOf = (firstStep: number, firstReferenceStep: number, count: number): Pairs =>
  Array.from({ length: count }, (_, n) => [firstStep + n, firstReferenceStep + n] as const);

const BALL_PX = 2;

const sum = (values: readonly number[]): number => values.reduce((all, value) => all + value, 0);
const mean = (values: readonly number[]): number => sum(values) / values.length;
const upTo = (count: number): number[] => Array.from({ length: count }, (_, n) => n);

/** From 0, when the same cells move by the same amounts, to 1, when no cell moves in both. */
export function motionDifference(picture: Uint8Array, pairs: Pairs): number {
  const cells = pairs.flatMap(([step, other]) =>
    upTo(GRID_CELLS).map(
      (cell) => [motion(picture, step, cell), motion(REFERENCE.picture, other, cell)] as const,
    ),
  );
  return sum(cells.map(([a, b]) => Math.abs(a - b))) / sum(cells.map(([a, b]) => a + b));
}

/** The share of steps in which the reference's best ball is among the candidates, about as likely. */
export function ballAgreement(picture: Uint8Array, pairs: Pairs): number {
  const { width, height } = analysisSize(REFERENCE);
  const found = pairs.filter(([step, other]) =>
    upTo(CANDIDATES).some((rank) => {
      const off = (field: typeof candidateX): number =>
        Math.abs(field(picture, step, rank) - field(REFERENCE.picture, other, 0));
      const distance = Math.hypot(off(candidateX) * width, off(candidateY) * height);
      return distance <= BALL_PX && off(candidateScore) <= 0.1;
    }),
  );
  return found.length / pairs.length;
}

/** Impacts are brief, so their level also shows sound that is early or late. */
export const soundDifferenceDb = (sound: Uint8Array, pairs: Pairs): number =>
  mean(
    pairs.map(([step, other]) =>
      Math.abs(impactLevelDb(sound, step) - impactLevelDb(REFERENCE.sound, other)),
    ),
  );

/** How much brighter the picture would be with `share` of it painted white, and how much it is. */
export function brightening(
  picture: Uint8Array,
  pairs: Pairs,
  share: number,
): { expected: number; found: number } {
  const before = mean(pairs.map(([, other]) => brightness(REFERENCE.picture, other)));
  const after = mean(pairs.map(([step]) => brightness(picture, step)));
  return { expected: (235 - before) * share, found: after - before };
}
