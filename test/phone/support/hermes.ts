import { Linter, type Rule } from 'eslint';
import typescript from 'typescript-eslint';

/** What Hermes, React Native and Expo provide beyond ES2022, as far as the app has needed. */
const GLOBALS = `AbortController AbortSignal TextDecoder TextEncoder atob btoa cancelAnimationFrame
  clearInterval clearTimeout console performance requestAnimationFrame setInterval
  setTimeout`.split(/\s+/);

/** In ES2022, or in Node's and browsers' versions of the globals above, but not on a phone. */
const MISSING_GLOBALS = ['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'];
const MISSING_METHODS =
  /^(toSorted|fromAsync|throwIfAborted|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference|toBase64|fromBase64|toHex)$/;
const MISSING_STATICS = {
  AbortSignal: ['any', 'timeout'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
};

/** Like `no-undef`, but types may be the browser's, since they leave nothing in the bundle. */
const unknownValues: Rule.RuleModule = {
  create: (context) => ({
    Program() {
      for (const use of context.sourceCode.scopeManager.globalScope!.through) {
        if (!('isValueReference' in use) || !use.isValueReference) continue;
        context.report({ node: use.identifier, message: `Phones have no ${use.identifier.name}.` });
      }
    },
  }),
};

const config: Linter.Config = {
  files: ['**/*.{ts,tsx}'],
  linterOptions: { noInlineConfig: true },
  languageOptions: {
    parser: typescript.parser,
    parserOptions: { lib: ['es2022'] },
    globals: Object.fromEntries(GLOBALS.map((name) => [name, 'readonly'])),
  },
  plugins: { phone: { rules: { 'unknown-values': unknownValues } } },
  rules: {
    'phone/unknown-values': 'error',
    'no-restricted-globals': ['error', ...MISSING_GLOBALS],
    'no-restricted-syntax': ['error', `MemberExpression[property.name=${MISSING_METHODS}]`],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property })),
      ),
    ],
  },
};

/** Each place in a TypeScript file that uses something a phone does not have. */
export const missingOnHermes = (path: string, source: string): string[] =>
  new Linter()
    .verify(source, config, path)
    .filter(({ severity }) => severity === 2)
    .map(({ line, message }) => `${path}:${line} ${message}`);
