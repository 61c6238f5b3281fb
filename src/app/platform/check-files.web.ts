import { Asset } from 'expo-asset';
import clip from '../../../assets/device-check/clip.mp4';
import { looseFiles } from './browser/sources';
import { newStagedUri, openTarget } from './browser/targets';
import type { CheckFiles } from './contract';
import { outputs } from './outputs';

const CLIP_URI = 'device-check';
const reelUri = newStagedUri();

export const checkFiles: CheckFiles = {
  async clip() {
    if (!looseFiles.has(CLIP_URI)) {
      const response = await fetch(Asset.fromModule(clip).uri);
      if (!response.ok) throw new Error(`The clip could not be loaded: ${response.statusText}.`);
      looseFiles.set(CLIP_URI, new File([await response.blob()], 'The clip'));
    }
    return CLIP_URI;
  },

  newReel: async () => reelUri,

  async writtenReel() {
    looseFiles.set(reelUri, await (await openTarget(reelUri)).getFile());
    return reelUri;
  },

  async discardReel() {
    looseFiles.delete(reelUri);
    await outputs.discard({ uri: reelUri, name: 'The reel' });
  },
};

export const deviceName = (): string => navigator.userAgent;
