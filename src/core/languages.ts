import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es', 'it', 'pt-BR', 'ja']);
export type Language = z.infer<typeof languageSchema>;

/** Each in its own words, so that a reader can find theirs from any other. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  es: 'Español',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
};

const baseOf = (tag: string): string => tag.replace(/-.*/, '').toLowerCase();

const spokenFor = (tag: string): Language | undefined =>
  languageSchema.options.find((language) => baseOf(language) === baseOf(tag));

/**
 * The app's language: the chosen one, or else the first of the system's that it speaks. The locale is
 * the system's own for that language, if it has one: Mexico writes 1.5 where Spain writes 1,5.
 */
export function resolveLanguage(
  chosen: Language | null,
  systemTags: readonly string[],
): { language: Language; locale: string } {
  const language = chosen ?? systemTags.map(spokenFor).find(Boolean) ?? 'en';
  return { language, locale: systemTags.find((tag) => spokenFor(tag) === language) ?? language };
}
