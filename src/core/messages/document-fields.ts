import type { FieldProblem, Rule } from '../formats/document-problems';
import { i18n } from '../i18n';

// What is wrong with one field of an edit list or a project file. Each rule is a whole clause, whose
// "it" is the field.

/** `type` is Zod's name for it. */
function wordType(type: string): string {
  switch (type) {
    case 'int':
      return i18n.t('it should be a whole number');
    case 'number':
      return i18n.t('it should be a number, without quotation marks');
    case 'string':
      return i18n.t('it should be text in quotation marks');
    case 'boolean':
      return i18n.t('it should be true or false');
    case 'array':
    case 'tuple':
      return i18n.t('it should be a list in [ ]');
    case 'object':
      return i18n.t('it should be a group of fields in {braces}', { braces: '{ }' });
    default:
      return i18n.t('it should be something else');
  }
}

/** A list's or a text's length is never held to "more than": its least length is always allowed. */
function wordBound({ code, type, limit }: Extract<Rule, { limit: number; type: string }>): string {
  if (code === 'moreThan') return i18n.t('it should be more than {limit}', { limit });
  if (code === 'atLeast') {
    if (type === 'array')
      return i18n.t('it should have at least {limit, plural, one {# entry} other {# entries}}', {
        limit,
      });
    if (type === 'string')
      return i18n.t('it should have at least {limit, plural, one {# letter} other {# letters}}', {
        limit,
      });
    return i18n.t('it should be at least {limit}', { limit });
  }
  if (type === 'array') return i18n.t('it should have at most {limit} entries', { limit });
  if (type === 'string') return i18n.t('it should have at most {limit} letters', { limit });
  return i18n.t('it should be at most {limit}', { limit });
}

function wordRule(rule: Rule): string {
  switch (rule.code) {
    case 'missing':
      return i18n.t('it is missing');
    case 'type':
      return wordType(rule.type);
    case 'atLeast':
    case 'moreThan':
    case 'atMost':
      return wordBound(rule);
    case 'oneOf': {
      const choices = rule.values.reduce((first, second) =>
        i18n.t('{first} or {second}', { first, second }),
      );
      return i18n.t('it should be {choices}', { choices });
    }
    case 'tooMany':
      return i18n.t('there are more than {limit}', { limit: rule.limit });
    case 'tooManyClipIds':
      return i18n.t('there are more than {limit} clip ids', { limit: rule.limit });
    case 'reversed':
      return i18n.t('it ends before it starts');
    case 'colour':
      return i18n.t('a colour is written as #RRGGBB');
    case 'contradictory':
      return i18n.t('its game range or clips contradict each other');
    case 'other':
      return i18n.t('it has a value that cannot be used');
  }
}

/** `segments[2].startMs` reads `at "startMs" of entry 3 of "segments"`, and the rule follows. */
export function wordField({ path, rule }: FieldProblem): string {
  if (!path.length) return wordRule(rule);
  const field = path
    .map((step) =>
      typeof step === 'number'
        ? i18n.t(
            { id: 'entry {number} (of a list)', message: 'entry {number}' },
            { number: step + 1 },
          )
        : `"${step}"`,
    )
    .reduce((whole, part) =>
      i18n.t(
        { id: '{part} of {whole} (a field inside another)', message: '{part} of {whole}' },
        { part, whole },
      ),
    );
  return i18n.t(
    { id: 'at {field}, {problem} (in a file)', message: 'at {field}, {problem}' },
    { field, problem: wordRule(rule) },
  );
}
