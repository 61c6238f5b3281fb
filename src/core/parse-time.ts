import { ReelError } from './errors';

/** Reads seconds, `m:ss` or `h:mm:ss`, each with an optional fraction, as whole milliseconds. */
export function parseTime(text: string): number {
  if (!/^\d+(:[0-5]\d){0,2}(\.\d+)?$/.test(text.trim())) {
    throw new ReelError('invalid', { id: 'notATime', text });
  }
  const seconds = text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  return Math.round(seconds * 1000);
}
