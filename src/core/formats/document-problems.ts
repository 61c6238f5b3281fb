import type { z } from 'zod';
import { messageOf } from '../errors';

const KINDS: Readonly<Record<string, string>> = {
  int: 'a whole number',
  number: 'a number, without quotation marks',
  string: 'text in quotation marks',
  boolean: 'true or false',
  array: 'a list in [ ]',
  tuple: 'a list in [ ]',
  object: 'a group of fields in { }',
};

const UNITS: Readonly<Record<string, string>> = { array: 'entries', string: 'letters' };

const wordLimit = (limit: string, origin: string): string =>
  origin in UNITS ? `it should have ${limit} ${UNITS[origin]}` : `it should be ${limit}`;

/** Words a value's fault for the person who edited the file. Schemas' own messages come first. */
export function wordIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'it is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `it should be ${KINDS[issue.expected] ?? 'something else'}`;
    case 'too_small':
      return wordLimit(
        `${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}`,
        issue.origin,
      );
    case 'too_big':
      return wordLimit(`at most ${issue.maximum}`, issue.origin);
    case 'invalid_value':
      if (issue.values.includes(Number(issue.input))) return `it should be ${KINDS.number}`;
      return `it should be ${issue.values.map((value) => JSON.stringify(value)).join(' or ')}`;
    default:
      return 'it has a value that cannot be used';
  }
}

/** `segments[2].startMs` reads `"startMs" of entry 3 of "segments"`. */
export const wordPlace = (path: readonly PropertyKey[]): string =>
  path
    .map((step) => (typeof step === 'number' ? `entry ${step + 1}` : `"${String(step)}"`))
    .reverse()
    .join(' of ');

/** Where text stops being JSON, as far as the JavaScript engine tells. */
export function wordSyntaxError(error: unknown, text: string): string {
  const message = messageOf(error);
  const position = Number(/position (\d+)/.exec(message)?.[1]);
  if (position >= text.trimEnd().length || /end of (JSON )?input/.test(message)) {
    return 'it is not valid JSON, as it stops before its end';
  }
  const excerpt = /, (?:\.\.\.)?"(.*)"(?:\.\.\.)? is not valid/s.exec(message)?.[1];
  const line = text.slice(0, position).split('\n').length;
  if (position >= 0) return `it is not valid JSON. Look for a slip in or before line ${line}`;
  if (excerpt)
    return `it is not valid JSON. Look for a slip near ${excerpt.replace(/[\s\p{Cc}]+/gu, ' ').trim()}`;
  return 'it is not valid JSON';
}
