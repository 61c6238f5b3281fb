import { setupI18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

/** Each English message's translation. Both are in ICU MessageFormat. */
export type Catalog = Readonly<Record<string, string>>;

type Value = string | number;

/** A plural's or a select's branch also opens with a brace, and is no placeholder. */
type BeforeBranch = `${string}${' one' | ' other' | `=${number}`} `;
type NameIn<Inside> = Inside extends `${infer Name},${string}` ? Name : Inside;
type OneWord<Name> = Name extends `${string}${' ' | '#' | '{'}${string}` ? never : Name;

/** The names in `'{name} won {count, plural, one {# set} other {# sets}}'`: `name` and `count`. */
type Placeholders<Text> = Text extends `${infer Before}{${infer Rest}`
  ? | (Before extends BeforeBranch
        ? never
        : Rest extends `${infer Inside}}${string}`
          ? OneWord<NameIn<Inside>>
          : never)
    | Placeholders<Rest>
  : never;

type ValuesFor<Text> = [Placeholders<Text>] extends [never]
  ? []
  : [values: Readonly<Record<Placeholders<Text> & string, Value>>];

/** English words with two meanings get an id for each, as in `{ id: 'Play (a tag)', message: 'Play' }`. */
type Source<Text> = Text | { readonly id: string; readonly message: Text };

const compiled = new Map<string, CompiledMessage>();

const lingui = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler((message) => {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message) ?? [message];
});

/** Lingui decodes `\u0041` and `\x41` in the finished sentence, so a user's backslash goes in encoded. */
const asText = (value: Value): Value =>
  typeof value === 'string' ? value.replace(/\\/g, '\\x5c') : value;

/** English until the app says otherwise, and always on the command line. `lingui extract` looks for this name. */
export const i18n = {
  /** A message in the user's language. Call it when the words are needed: the language can change. */
  t<Text extends string>(source: Source<Text>, ...[values]: ValuesFor<Text>): string {
    const { id, message } = typeof source === 'string' ? { id: source, message: source } : source;
    const entries = Object.entries<Value>(values ?? {}).map(([name, it]) => [name, asText(it)]);
    return lingui._(id, Object.fromEntries(entries), { message });
  },

  number: (value: number, format?: Intl.NumberFormatOptions): string =>
    lingui.number(value, format),

  date: (ms: number, format: Intl.DateTimeFormatOptions): string =>
    lingui.date(new Date(ms), format),

  /** `locale` also decides how dates and numbers are written, so it may name a region. */
  activate(locale: string, catalog: Catalog): void {
    lingui.loadAndActivate({ locale, messages: catalog });
  },
};
