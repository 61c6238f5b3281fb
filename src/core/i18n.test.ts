import { afterEach, expect, it } from 'vitest';
import { i18n } from './i18n';
import { resolveLanguage } from './languages';

afterEach(() => i18n.activate('en', {}));

const WON = '{name} won {count, plural, one {# set} other {# sets}}.';

it('words a message in English, or by the active catalog', () => {
  expect(i18n.t(WON, { name: 'Owls', count: 1 })).toBe('Owls won 1 set.');
  i18n.activate('pt-BR', { [WON]: '{name}: {count, plural, one {# set} other {# sets}}.' });
  expect(i18n.t(WON, { name: 'Owls', count: 1500 })).toBe('Owls: 1.500 sets.');
  expect(i18n.t({ id: 'Set (a verb)', message: 'Set' })).toBe('Set');
});

it.each(['C:\\users\\x41\\u0041', "{count} # '{x}' $& $1", '\\x5c'])(
  'leaves a user’s text as it is: %s',
  (name) => expect(i18n.t(WON, { name, count: 2 })).toBe(`${name} won 2 sets.`),
);

it('follows the system’s first language that it speaks, unless one was chosen', () => {
  expect(resolveLanguage(null, ['de-DE', 'es-MX', 'en'])).toEqual({
    language: 'es',
    locale: 'es-MX',
  });
  expect(resolveLanguage(null, ['pt-PT'])).toEqual({ language: 'pt-BR', locale: 'pt-PT' });
  expect(resolveLanguage(null, ['de'])).toEqual({ language: 'en', locale: 'en' });
  expect(resolveLanguage('ja', ['en-GB'])).toEqual({ language: 'ja', locale: 'ja' });
});
