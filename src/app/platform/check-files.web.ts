import { Asset } from 'expo-asset';
import match from '../../../assets/device-check/clip.mp4';
import turned from '../../../assets/device-check/turned.mp4';
import { looseFiles } from './browser/sources';
import { newStagedUri, openTarget } from './browser/targets';
import type { CheckFiles } from './contract';
import { outputs } from './outputs';

const reelUri = newStagedUri();

export const checkFiles: CheckFiles = {
  async clip(name) {
    const uri = `device-check-${name}`;
    if (!looseFiles.has(uri)) {
      const response = await fetch(Asset.fromModule({ match, turned }[name]).uri);
      if (!response.ok) throw new Error(`The clip could not be loaded: ${response.statusText}.`);
      looseFiles.set(uri, new File([await response.blob()], 'clip.mp4'));
    }
    return uri;
  },

  newReel: async () => reelUri,

  async writtenReel() {
    looseFiles.set(reelUri, await (await openTarget(reelUri)).getFile());
    return reelUri;
  },

  async discardReel() {
    looseFiles.delete(reelUri);
    await outputs.discard({ uri: reelUri, name: 'reel.mp4' });
  },
};

export const deviceName = (): string => navigator.userAgent;
