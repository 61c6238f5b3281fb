import { countOf } from '../core/format';

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export const formatDay = (ms: number): string => new Date(ms).toLocaleDateString(undefined, DAY);

/** The time of day for today, and the date for any other. */
export function formatMoment(ms: number): string {
  if (formatDay(ms) !== formatDay(Date.now())) return formatDay(ms);
  return `today, ${new Date(ms).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}

/** Coarse on purpose: an estimate that counts seconds would be seen to jump. */
export function formatTimeLeft(ms: number | null): string {
  if (ms === null) return 'Working out the time left';
  if (ms < 10_000) return 'A few seconds left';
  if (ms < 55_000) return `About ${Math.round(ms / 10_000) * 10} seconds left`;
  return `About ${countOf(Math.round(ms / 60_000), 'minute')} left`;
}
