import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs, parser, plugin } from 'typescript-eslint';

const TESTS = ['**/*.{test,spec,phone}.{ts,tsx}', 'test/**', 'e2e/**'];
const SCREEN_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'zustand'];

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
