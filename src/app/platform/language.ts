// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

/** Tells the platform the language of the app's text. A phone has no such setting for a running app. */
export const declareLanguage: (locale: string) => void = () => undefined;
