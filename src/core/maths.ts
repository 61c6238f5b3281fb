export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** A series at a position between its entries. Beyond its ends, it keeps their values. */
export function interpolate(series: ArrayLike<number>, position: number): number {
  const place = clamp(position, 0, series.length - 1);
  const below = series[Math.floor(place)]!;
  return below + (series[Math.ceil(place)]! - below) * (place % 1);
}

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

export const logitOf = (chance: number): number => Math.log(chance / (1 - chance));

/** The value that `share` of the values lie below, interpolated. Zero when there are none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  if (values.length === 0) return 0;
  return interpolate(Float64Array.from(values).sort(), share * (values.length - 1));
}

/** The value that `share` of the weight lies below. Zero when there are none. */
export function weightedQuantile(
  items: readonly { readonly value: number; readonly weight: number }[],
  share: number,
): number {
  let left = share * items.reduce((sum, item) => sum + item.weight, 0);
  const sorted = [...items].sort((a, b) => a.value - b.value);
  return (
    (sorted.find((item) => (left -= item.weight) <= 0) ?? sorted[sorted.length - 1])?.value ?? 0
  );
}

/** The mean over `[from, to)`, cut to the series. Zero when nothing is left. */
export function meanOver(series: ArrayLike<number>, from: number, to: number): number {
  const [first, end] = [Math.max(0, from), Math.min(series.length, to)];
  let sum = 0;
  for (let index = first; index < end; index++) sum += series[index]!;
  return end > first ? sum / (end - first) : 0;
}

/** The largest value in `[from, to)`, cut to the series, and never less than `floor`. */
export function maxOver(series: ArrayLike<number>, from: number, to: number, floor = 0): number {
  let most = floor;
  for (let index = Math.max(0, from); index < Math.min(series.length, to); index++) {
    if (series[index]! > most) most = series[index]!;
  }
  return most;
}

/** Each value's mean with its neighbours up to `reach` away, as far as the series has them. */
export function movingMean(values: Float32Array, reach: number): Float32Array {
  const sums = new Float64Array(values.length + 1);
  for (let at = 0; at < values.length; at++) sums[at + 1] = sums[at]! + values[at]!;
  const means = new Float32Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const first = Math.max(0, at - reach);
    const end = Math.min(values.length, at + reach + 1);
    means[at] = (sums[end]! - sums[first]!) / (end - first);
  }
  return means;
}

export const sumOver = (series: ArrayLike<number>, from = 0, to = series.length): number =>
  meanOver(series, from, to) * Math.max(0, Math.min(series.length, to) - Math.max(0, from));
