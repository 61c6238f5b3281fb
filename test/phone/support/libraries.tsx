// Replaces the libraries that have native code. Everything in src/ but the Skia painter runs as it does on a phone.
import { Platform, TurboModuleRegistry } from 'react-native';
import { database as mockDatabase, native as mockNative, picker } from './phone';
import { checkFileUri } from './refusals';

// Hermes lacks it, so the app must bring its own.
Reflect.deleteProperty(Intl, 'PluralRules');

if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', { value: 35 });
  const { File, Directory } =
    jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
  for (const { prototype } of [File, Directory]) {
    // Each constructor calls this. The real library throws a moment later, at the first use.
    Object.assign(prototype, {
      validatePath(this: { uri: string }) {
        checkFileUri(this.uri);
      },
    });
  }
}

const getEnforcing = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(
    (name) => (name === 'RNDocumentPicker' ? picker : getEnforcing(name)) as never,
  );

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name: string): unknown =>
    name === 'ReelMedia' ? mockNative : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async (script: string) => mockDatabase.exec(script),
    prepareAsync: async (query: string) => ({
      async executeAsync(values: string[]) {
        const rows = mockDatabase.all(query, values);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  }),
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name: string) => ({
      downloadAsync: async () => ({ localUri: `file:///bundle/${name}` }),
    }),
  },
}));

jest.mock('../../../src/app/platform/painter', () => ({
  loadPainter: async () => ({
    measure: (text: string, fontSize: number) => (text.length * fontSize) / 2,
    outlineOf: (character: string) => character,
    paint: async () => Uint8Array.of(1),
  }),
}));

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    addListener: () => ({ remove: () => undefined }),
    play: () => undefined,
    pause: () => undefined,
  };
  return {
    useVideoPlayer: jest.fn(() => player),
    VideoView: jest.requireActual('react-native').View,
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
