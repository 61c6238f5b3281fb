import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs, parser, plugin } from 'typescript-eslint';

const TESTS = ['**/*.{test,spec,phone}.{ts,tsx}', 'test/**', 'e2e/**'];
const SCREEN_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'zustand'];

const TRANSLATION = "CallExpression[callee.object.name='i18n'][callee.property.name='t']";

/** The layers of `src/` that each layer may import, beside itself. */
const MAY_IMPORT = {
  core: [],
  media: ['core'],
  store: ['core'],
  sim: ['core', 'media'],
  jobs: ['core', 'media', 'store'],
  app: ['core', 'media', 'store', 'jobs'],
  cli: ['core', 'media', 'store', 'jobs'],
};

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((name) => `./${name}`),
  message: `src/${layer} may import only from: ${[layer, ...allowed].join(', ')}.`,
}));

const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react'));

export default defineConfig(
  globalIgnores(['dist', 'android', 'ios', '.cache', '.expo', '.venv', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser },
    plugins: { '@typescript-eslint': plugin },
    rules: {
      ...Object.assign({}, ...configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The type checker covers these, and they parse every dependency to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // It imports the build, which may not have been made yet.
  { files: ['bin/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    // React's rules are half of ESLint's time, and only the app has components and hooks.
    ignores: ['src/app/**', '**/*.tsx'],
    rules: Object.fromEntries(reactRules.map((rule) => [rule, 'off'])),
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/{core,jobs}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...SCREEN_PACKAGES, 'node:*'], message: 'No React, no I/O.' }] },
      ],
    },
  },
  {
    files: ['src/app/**'],
    ignores: [...TESTS, 'src/app/components/Pressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'Use components/Pressable, which makes a double tap act once.',
        },
      ],
    },
  },
  {
    // All that a user of the app can read.
    files: ['src/app/**', 'src/core/messages/**', 'src/core/reel/**'],
    ignores: [
      ...TESTS,
      // These hold names of routes and keys, or SVG paths, and nothing that is shown.
      'src/app/{Navigator.tsx,routes.ts,enter-project.ts}',
      'src/app/{keys/key-presses.web.ts,platform/linking.web.ts,timeline/paths.ts}',
      // The details of a device check are for developers, and stay English.
      'src/app/{screens/device-check/*.ts,platform/check-files*.ts}',
    ],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Ids, constants and CamelCase names, and the app's own.
          ignore: [
            '^[a-z#./][\\w#.:/*?=-]*$',
            '^[A-Z0-9_-]+$',
            '^[A-Z]+[a-z]+[A-Z]\\w*$',
            // Data: SVG paths, colours, selectors, addresses, and sizes such as 720p.
            '^(M[\\d\\s]|rgba|\\[|data:|\\d+[a-z]$)',
          ],
          ignoreNames: ['testID', 'd', 'viewBox', 'transformOrigin', 'boxShadow', 'transform'],
          ignoreFunctions: [
            'i18n.*',
            'document.fonts.load',
            '*.navigate',
            '*.popTo',
            'startAt',
            'Error',
            'console.*',
            'makeStyles',
            'StyleSheet.create',
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `${TRANSLATION}:not(:function *)`,
          message:
            'Translate inside a function: the language can change after this file has loaded.',
        },
        {
          selector: `${TRANSLATION} > .arguments:first-child:not(Literal, ObjectExpression, TemplateLiteral[expressions.length=0])`,
          message: 'Write the message out, with placeholders, or it cannot be extracted.',
        },
      ],
    },
  },
  {
    // These index arrays in loops, within bounds that the loops themselves set.
    files: [
      'src/core/{maths.ts,detection/**,matches/**}',
      'src/media/**',
      'src/sim/**',
      'eval/**',
      'training/**',
    ],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
);
