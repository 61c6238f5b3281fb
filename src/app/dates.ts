import { i18n } from '../core/i18n';

export const formatDay = (ms: number): string =>
  i18n.date(ms, { day: 'numeric', month: 'short', year: 'numeric' });

/** The time of day for today, and the date for any other. */
export function formatMoment(ms: number): string {
  if (new Date(ms).toDateString() !== new Date().toDateString()) return formatDay(ms);
  return i18n.t('today, {time}', { time: i18n.date(ms, { hour: 'numeric', minute: '2-digit' }) });
}

/** Coarse on purpose: an estimate that counts seconds would be seen to jump. */
export function formatTimeLeft(ms: number | null): string {
  if (ms === null) return i18n.t('Working out the time left');
  if (ms < 10_000) return i18n.t('A few seconds left');
  if (ms < 55_000)
    return i18n.t('About {seconds} seconds left', { seconds: Math.round(ms / 10_000) * 10 });
  return i18n.t('About {minutes, plural, one {# minute} other {# minutes}} left', {
    minutes: Math.round(ms / 60_000),
  });
}
