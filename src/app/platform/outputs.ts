import { pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { checkDocumentSize } from '../../core/formats/document';
import type { Outputs } from './contract';
import { deleteQuietly, scratchFile, unlessDismissed } from './phone/files';
import { saveCopy } from './phone/save-dialog';

const MP4 = { mimeType: 'video/mp4', UTI: 'public.mpeg-4' };

/** The encoders need a file of the app's own, so a reel is written to the cache and then copied. */
export const outputs: Outputs = {
  chooseTarget: async (name, inUse) => ({ uri: scratchFile('reels', name, inUse).uri, name }),

  /** The dialog comes only once the new reel is whole. */
  hasReplaced: async () => false,

  forget: async () => undefined,

  /** The cache and the saved copy usually share one disk. */
  freeBytes: async () => Paths.availableDiskSpace / 2,

  finish: ({ uri, name }) => saveCopy(uri, name, MP4.mimeType),

  discard: async ({ uri }) => deleteQuietly(new File(uri).parentDirectory),

  canShare: isAvailableAsync,

  share: ({ uri }) => shareAsync(uri, MP4),

  async saveDocument(name, { mimeType }, text) {
    const file = scratchFile('documents', name);
    try {
      await file.write(text);
      return await saveCopy(file.uri, name, mimeType);
    } finally {
      deleteQuietly(file.parentDirectory);
    }
  },

  async openDocument() {
    // Any type is offered, because providers disagree on the type of a file with our extension.
    const picked = await unlessDismissed(pick(), { id: 'pickedFileNotOpened' });
    if (!picked) return null;
    const file = new File(picked[0].uri);
    const name = picked[0].name ?? 'File';
    checkDocumentSize(name, picked[0].size ?? file.size);
    return { name, bytes: await file.bytes() };
  },
};
