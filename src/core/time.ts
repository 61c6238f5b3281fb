import type { Span } from './span';

const two = (value: number): string => String(value).padStart(2, '0');

/** `m:ss`, or `h:mm:ss` from an hour up, with `decimals` digits of the second. Rounds down. */
export function formatTime(ms: number, decimals: 0 | 1 | 2 | 3 = 0): string {
  const whole = Math.max(0, Math.floor(ms));
  const seconds = Math.floor(whole / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const fraction = `.${String(whole % 1000).padStart(3, '0')}`.slice(0, decimals && decimals + 1);
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(seconds % 60)}${fraction}`;
}

export const formatSpan = ({ startMs, endMs }: Span, decimals: 0 | 1 | 2 | 3 = 0): string =>
  `${formatTime(startMs, decimals)}-${formatTime(endMs, decimals)}`;
