import { pick } from '@react-native-documents/picker';
import { File, Paths, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { checkDocumentSize } from '../../core/formats/document';
import { i18n } from '../../core/i18n';
import type { Outputs, Target } from './contract';
import {
  asFileError,
  deleteQuietly,
  scratchFile,
  scratchFolder,
  unlessDismissed,
} from './phone/files';
import { call } from './phone/module';
import { saveCopies, saveCopy, tidyUpCopy } from './phone/save-dialog';

const MP4 = 'video/mp4';
/** From Android 10 an app may add its own videos. Before that, and on iOS, it takes a permission. */
const HAS_FREE_GALLERY = Platform.OS === 'android' && Platform.Version >= 29;

const targetIn = (scratch: Directory, name: string): Target => ({
  uri: scratchFile(scratch, name).uri,
  name,
});

async function shareAll(targets: readonly Target[]): Promise<void> {
  try {
    const uris = targets.map(({ uri }) =>
      Platform.OS === 'android' ? new File(uri).contentUri : uri,
    );
    await call('share', { uris });
  } catch (error) {
    throw asFileError(error, { id: 'reelNotShared' });
  }
}

async function saveToGallery(targets: readonly Target[]): Promise<void> {
  try {
    for (const { uri, name } of targets) await call('addToGallery', { uri, name });
  } catch (error) {
    throw asFileError(error, { id: 'notSavedToGallery' });
  }
}

/** The encoders need a file of the app's own, so a reel is written to the cache and then copied. */
export const outputs: Outputs = {
  chooseTarget: async (name, inUse) => targetIn(scratchFolder('reels', inUse), name),

  async chooseTargets(names, inUse) {
    const scratch = scratchFolder('reels', inUse);
    return names.map((name) => targetIn(scratch, name));
  },

  /** The dialog comes only once the new reel is whole. */
  hasReplaced: async () => false,

  forget: async () => undefined,

  /** A reel is there twice: first as its parts, and later as the saved copy, usually on the same disk. */
  freeBytes: async () => Paths.availableDiskSpace / 2,

  finish: (target) => saveCopy(target, MP4),

  finishAll: (targets) => saveCopies(targets, MP4),

  tidyUp: tidyUpCopy,

  discard: async ({ uri }) => deleteQuietly(new File(uri).parentDirectory),

  canShare: async () => true,

  share: (target) => shareAll([target]),

  shareAll,

  ...(HAS_FREE_GALLERY && { saveToGallery }),

  async saveDocument(name, { mimeType }, text) {
    const file = scratchFile(scratchFolder('documents'), name);
    try {
      await file.write(text);
      return await saveCopy({ uri: file.uri, name }, mimeType);
    } finally {
      deleteQuietly(file.parentDirectory);
    }
  },

  async openDocument() {
    // Any type is offered, because providers disagree on the type of a file with our extension.
    const picked = await unlessDismissed(pick(), { id: 'pickedFileNotOpened' });
    if (!picked) return null;
    const file = new File(picked[0].uri);
    const name = picked[0].name ?? i18n.t('File');
    checkDocumentSize(name, picked[0].size ?? file.size);
    return { name, bytes: await file.bytes() };
  },
};
