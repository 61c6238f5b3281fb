import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { languageSchema } from '../src/core/languages';

const [catalog] = await getCatalogs(getConfig());
const english = Object.entries((await catalog!.collect())!).map(([id, { message }]) => ({
  id,
  text: message ?? id,
}));

function placeholdersIn(tokens: CompiledMessage | string): string[] {
  return [tokens].flat().flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, , branches] = token;
    const inner =
      typeof branches === 'object' ? Object.values(branches ?? {}).filter(Array.isArray) : [];
    return [name, ...inner.flatMap(placeholdersIn)];
  });
}

const placeholdersOf = (text: string) =>
  [...new Set(placeholdersIn(compileMessageOrThrow(text)))].sort();

describe.each(languageSchema.options.filter((language) => language !== 'en'))('%s', (language) => {
  const translations: Record<string, string> = JSON.parse(
    readFileSync(`src/app/locales/${language}.json`, 'utf8'),
  );

  it('has every message, and no other (`npm run translations` updates the catalogs)', () => {
    expect(english.map(({ id }) => id).filter((id) => !translations[id])).toEqual([]);
    expect(
      Object.keys(translations).filter((key) => !english.some(({ id }) => id === key)),
    ).toEqual([]);
  });

  it('is valid MessageFormat, with each message’s own placeholders', () => {
    const wrong = english.filter(
      ({ id, text }) =>
        translations[id] && `${placeholdersOf(translations[id])}` !== `${placeholdersOf(text)}`,
    );
    expect(wrong).toEqual([]);
  });
});
