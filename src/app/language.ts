import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { i18n, type Catalog } from '../core/i18n';
import { resolveLanguage, type Language } from '../core/languages';
import es from './locales/es.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ptBR from './locales/pt-BR.json';
import { declareLanguage } from './platform/language';
import { closeProject } from './state/project';
import { useSettings } from './state/settings';

const CATALOGS: Readonly<Record<Language, Catalog>> = { en: {}, es, it, 'pt-BR': ptBR, ja };

/** The language that the app speaks now. */
export const useLanguage = create<Language>(() => 'en');

function speak(chosen: Language | null): void {
  const systemTags = getLocales().map(({ languageTag }) => languageTag);
  const { language, locale } = resolveLanguage(chosen, systemTags);
  i18n.activate(locale, CATALOGS[language]);
  declareLanguage(locale);
  // The names of its undo steps, and of its filter, are in the language before.
  closeProject();
  useLanguage.setState(language, true);
}

/** Speaks the system's language at once, and from then on the one in the settings. */
export function followLanguage(): void {
  speak(useSettings.getState().language);
  useSettings.subscribe(({ language }, before) => language !== before.language && speak(language));
}
