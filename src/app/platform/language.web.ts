/** Screen readers choose their voice by it, and browsers the Japanese forms of shared characters. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
