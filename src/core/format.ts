import { i18n } from './i18n';

/** "1 rally", "12 rallies". English only: for the command line. */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** With this many decimals, and the user's own decimal mark. */
export const formatDecimal = (value: number, decimals: number): string =>
  i18n.number(value, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    useGrouping: false,
  });

/** A size in decimal units, as file managers on phones show it. */
export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${formatDecimal(bytes / 1e9, 1)} GB`;
  if (bytes >= 1e6) return `${formatDecimal(bytes / 1e6, bytes < 1e7 ? 1 : 0)} MB`;
  return `${Math.ceil(bytes / 1e3)} kB`;
}

/** "25–21". */
export const formatPair = ([a, b]: readonly [number, number]): string => `${a}–${b}`;
