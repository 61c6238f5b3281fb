import { setupI18n } from '@lingui/core';
import { readFileSync } from 'node:fs';
import type { Language } from '../../src/core/languages';

export type Translate = (key: string, values?: Record<string, string | number>) => string;

/** Looks messages up by their keys, so that a test can find a control in any language. */
export function translator(locale: Language): Translate {
  const path = `src/app/locales/${locale}.json`;
  const catalog = locale === 'en' ? {} : JSON.parse(readFileSync(path, 'utf8'));
  const lingui = setupI18n({ locale, messages: { [locale]: catalog } });
  // A key may end in a hint for translators, as in "Play (a video)".
  return (key, values) => lingui._(key, values, { message: key.replace(/ \([a-z ,]+\)$/, '') });
}
