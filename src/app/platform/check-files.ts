import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import match from '../../../assets/device-check/clip.mp4';
import turned from '../../../assets/device-check/turned.mp4';
import type { CheckFiles } from './contract';
import { deleteQuietly } from './phone/files';
import { unpack } from './phone/host';
import { call } from './phone/module';

const reel = (): File => new File(Paths.cache, 'device-check', 'reel.mp4');

export const checkFiles: CheckFiles = {
  clip: (name) => unpack({ match, turned }[name]),
  async newReel() {
    // The engine would take up what a killed check left, and the step would prove nothing.
    deleteQuietly(reel().parentDirectory);
    return reel().uri;
  },
  writtenReel: async () => reel().uri,
  discardReel: async () => deleteQuietly(reel().parentDirectory),
  memoryBytes: async () => Number(await call('memoryBytes', {})),
};

export const deviceName = (): string =>
  Platform.OS === 'android'
    ? `${Platform.constants.Model}, Android ${Platform.constants.Release}`
    : `iOS ${Platform.Version}`;
