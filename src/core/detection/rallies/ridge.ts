import { mapPausing, type Sliced } from '../../slices';
import type { Series } from '../network';

/** Solves `matrix * x = y` for each `y`, by Cholesky's method. Only the lower triangle is read. */
function solve(matrix: Float64Array, size: number, sides: readonly Float64Array[]): Float64Array[] {
  const lower = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let at = 0; at <= row; at++) {
      let rest = matrix[row * size + at]!;
      for (let k = 0; k < at; k++) rest -= lower[row * size + k]! * lower[at * size + k]!;
      lower[row * size + at] = at === row ? Math.sqrt(rest) : rest / lower[at * size + at]!;
    }
  }
  return sides.map((side) => {
    const x = side.slice();
    for (let row = 0; row < size; row++) {
      for (let k = 0; k < row; k++) x[row]! -= lower[row * size + k]! * x[k]!;
      x[row]! /= lower[row * size + row]!;
    }
    for (let row = size - 1; row >= 0; row--) {
      for (let k = row + 1; k < size; k++) x[row]! -= lower[k * size + row]! * x[k]!;
      x[row]! /= lower[row * size + row]!;
    }
    return x;
  });
}

function sumOf(arrays: readonly Float64Array[]): Float64Array {
  const sum = new Float64Array(arrays[0]!.length);
  for (const array of arrays) for (let at = 0; at < sum.length; at++) sum[at]! += array[at]!;
  return sum;
}

export interface RidgeOptions {
  /** Added to each input's variance. */
  readonly penalty: number;
  readonly foldCount: number;
  /** Neighbouring rows are alike, so they go to the folds in blocks of this many. */
  readonly blockLength: number;
}

/**
 * Cross-validated ridge regression: each row's targets as predicted by a fit that never saw its
 * block. The inputs and the targets must have a mean of zero.
 */
export function* predictOutOfFold(
  { length, width, values }: Series,
  targets: readonly Float32Array[],
  { penalty, foldCount, blockLength }: RidgeOptions,
): Sliced<Float32Array[]> {
  const foldOf = (row: number): number => Math.floor(row / blockLength) % foldCount;
  const folds = Array.from({ length: foldCount }, () => ({
    products: new Float64Array(width * width),
    sides: targets.map(() => new Float64Array(width)),
  }));
  const addRow = (row: number): void => {
    const { products, sides } = folds[foldOf(row)]!;
    for (let first = row * width, a = 0; a < width; a++) {
      const value = values[first + a]!;
      for (let b = first, at = a * width; b <= first + a; b++)
        products[at++]! += value * values[b]!;
      for (let at = 0; at < targets.length; at++) sides[at]![a]! += value * targets[at]![row]!;
    }
  };
  for (let row = 0; row < length; row++) {
    addRow(row);
    yield;
  }

  const fittedRows = (length * (foldCount - 1)) / foldCount;
  const weights = yield* mapPausing(folds, (own) => {
    const others = folds.filter((fold) => fold !== own);
    const matrix = sumOf(others.map(({ products }) => products));
    for (let a = 0; a < width; a++) matrix[a * width + a]! += penalty * fittedRows;
    return solve(
      matrix,
      width,
      targets.map((_, at) => sumOf(others.map(({ sides }) => sides[at]!))),
    );
  });

  return yield* mapPausing(targets, (_, target) => {
    const predicted = new Float32Array(length);
    for (let row = 0; row < length; row++) {
      const own = weights[foldOf(row)]![target]!;
      let sum = 0;
      for (let a = 0; a < width; a++) sum += own[a]! * values[row * width + a]!;
      predicted[row] = sum;
    }
    return predicted;
  });
}
