import { i18n } from '../i18n';

/** The first `most` items, and how many more there are. */
export function listFirst(items: readonly string[], most: number): string {
  const [list, count] = [items.slice(0, most).join(', '), items.length - most];
  return count > 0 ? i18n.t('{list} and {count} more', { list, count }) : list;
}

/** `"Owls" and "Foxes"`. There must be at least one. */
export const quoteAll = (texts: readonly string[]): string =>
  texts
    .map((text) => i18n.t({ id: '"{text}" (in quotation marks)', message: '"{text}"' }, { text }))
    .reduce((first, second) => i18n.t('{first} and {second}', { first, second }));
