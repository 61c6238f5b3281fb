import type { z } from 'zod';
import { messageOf } from '../errors';

export type DocumentKind = 'editList' | 'projectFile';

/** The rule that a field breaks. A `type` is as Zod names it. */
export type Rule =
  | { readonly code: 'missing' | 'reversed' | 'colour' | 'contradictory' | 'other' }
  | { readonly code: 'type'; readonly type: string }
  | {
      readonly code: 'atLeast' | 'moreThan' | 'atMost';
      readonly limit: number;
      readonly type: string;
    }
  | { readonly code: 'tooMany' | 'tooManyClipIds'; readonly limit: number }
  /** Each value is written as JSON. */
  | { readonly code: 'oneOf'; readonly values: readonly string[] };

export interface FieldProblem {
  readonly code: 'field';
  readonly path: readonly (string | number)[];
  readonly rule: Rule;
}

export type DocumentProblem =
  | FieldProblem
  | { readonly code: 'empty' | 'notUtf8' | 'unfinished' | 'otherData' }
  /** It is the other kind of document. */
  | { readonly code: DocumentKind }
  | { readonly code: 'notJson'; readonly line?: number; readonly near?: string };

/** The options of a schema's `refine`, which say what rule a value that fails it breaks. */
export const breaks = (rule: Rule): { params: Rule } => ({ params: rule });

function ruleOf(issue: z.core.$ZodIssue): Rule {
  if (issue.input === undefined) return { code: 'missing' };
  switch (issue.code) {
    case 'custom':
      return (issue.params as Rule | undefined) ?? { code: 'other' };
    case 'invalid_type':
      return { code: 'type', type: issue.expected };
    case 'too_small': {
      const code = issue.inclusive ? 'atLeast' : 'moreThan';
      return { code, limit: Number(issue.minimum), type: issue.origin };
    }
    case 'too_big':
      return { code: 'atMost', limit: Number(issue.maximum), type: issue.origin };
    case 'invalid_value':
      if (issue.values.includes(Number(issue.input))) return { code: 'type', type: 'number' };
      return { code: 'oneOf', values: issue.values.map((value) => JSON.stringify(value)) };
    default:
      return { code: 'other' };
  }
}

/** Checks JSON that lies at `path` in a document, and names the first field that breaks a rule. */
export function checkFields<T>(
  schema: z.ZodType<T>,
  json: unknown,
  path: FieldProblem['path'] = [],
): { data: T; problem?: undefined } | { data?: undefined; problem: FieldProblem } {
  const { data, error } = schema.safeParse(json, { reportInput: true });
  if (!error) return { data };
  const [issue] = error.issues;
  const steps = issue?.path.filter((step) => typeof step !== 'symbol') ?? [];
  const rule = issue ? ruleOf(issue) : ({ code: 'other' } as const);
  return { problem: { code: 'field', path: [...path, ...steps], rule } };
}

/** Where text stops being JSON, as far as the JavaScript engine's own error tells. */
export function syntaxProblem(error: unknown, text: string): DocumentProblem {
  const message = messageOf(error);
  const position = Number(/position (\d+)/.exec(message)?.[1]);
  if (position >= text.trimEnd().length || /end of (JSON )?input/.test(message)) {
    return { code: 'unfinished' };
  }
  if (position >= 0) return { code: 'notJson', line: text.slice(0, position).split('\n').length };
  const excerpt = /, (?:\.\.\.)?"(.*)"(?:\.\.\.)? is not valid/s.exec(message)?.[1];
  return { code: 'notJson', near: excerpt?.replace(/[\s\p{Cc}]+/gu, ' ').trim() };
}
