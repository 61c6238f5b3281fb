const assets = require.resolve('./test/phone/support/asset-transformer.js');
const sharedBabel = require.resolve('./test/phone/support/shared-babel.js');

/** Packages that ship only as ES modules or as source, beside those that the preset knows. */
const UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@legendapp|@noble|lucide-react-native';

const SOURCE = '\\.[jt]sx?$';

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _, maxWorkers: __, passWithNoTests: ___, ...options } = preset;
  const babel = [sharedBabel, { wrapped: preset.transform[SOURCE] }];
  return {
    ...options,
    testMatch: ['<rootDir>/test/phone/*.phone.tsx'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: {
      '\\.(onnx|mp4)$': assets,
      '\\.mjs$': babel,
      ...preset.transform,
      [SOURCE]: babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/libraries.tsx'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/phone/support/global-setup.js',
  // Guards against hangs only: the first test compiles all of React Native.
  testTimeout: 300_000,
  projects: [phone('android'), phone('ios')],
};
