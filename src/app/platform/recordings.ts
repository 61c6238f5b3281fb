import { pick, releaseLongTermAccess, types } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { i18n } from '../../core/i18n';
import { asReelError } from '../../media/phone/failures';
import type { Access, PickedRecording, Recordings } from './contract';
import { forgetBookmark, isBookmark, uriOfBookmark } from './phone/bookmarks';
import { copiesFolder, copyAt, keepCopy, uriOfCopy } from './phone/copies';
import { deleteQuietly, unlessDismissed } from './phone/files';
import { host, SAMPLE_URI } from './phone/host';
import { onShared } from './phone/shared-videos';

async function pickFiles(multiple: boolean): Promise<PickedRecording[]> {
  const files = await pick({
    mode: 'open',
    requestLongTermAccess: true,
    type: types.video,
    allowMultiSelection: multiple,
  });
  return files.map((file) => {
    // A place that grants no lasting access can still be read until the app ends, then relinked.
    const isBookmarked = Platform.OS === 'ios' && file.bookmarkStatus === 'success';
    const uri = isBookmarked ? uriOfBookmark(file.bookmark) : file.uri;
    return { uri, name: file.name ?? i18n.t('Recording'), copied: false };
  });
}

/** Photos hands over a copy in the cache, which the system may empty, so it is moved out. */
async function pickPhotos(multiple: boolean): Promise<PickedRecording[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsMultipleSelection: multiple,
    // Otherwise HEVC is first converted, which takes about as long as the match.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const picked: PickedRecording[] = [];
  for (const { uri, fileName } of assets ?? []) {
    const handed = new File(uri);
    picked.push(
      await keepCopy(fileName ?? i18n.t('Recording'), handed.name, (copy) => handed.move(copy)),
    );
  }
  return picked;
}

const access = (uri: string): Promise<Access> =>
  host.locate(uri).then(
    () => 'ready',
    () => 'missing',
  );

export const recordings: Recordings = {
  // Android's own picker lists the gallery's videos too, and reads them in place.
  places: Platform.OS === 'ios' ? ['photos', 'files'] : ['files'],

  async pick(place, { multiple }) {
    const picking = place === 'photos' ? pickPhotos(multiple) : pickFiles(multiple);
    return (await unlessDismissed(picking, { id: 'pickedRecordingNotOpened' })) ?? [];
  },

  sample: async () => ({ uri: SAMPLE_URI, name: 'simulated-match.mp4', copied: false }),

  access,

  unlock: access,

  playableUrl: (uri) => host.locate(uri).catch((error) => Promise.reject(asReelError(error))),

  async release(uri) {
    const copy = copyAt(uri);
    if (copy) deleteQuietly(copy);
    else if (isBookmark(uri)) forgetBookmark(uri);
    else if (uri.startsWith('content:')) await releaseLongTermAccess([uri]);
  },

  onShared,

  deleteCopiesBut(uris) {
    const copies = copiesFolder().exists ? copiesFolder().list() : [];
    for (const copy of copies) if (!uris.includes(uriOfCopy(copy))) deleteQuietly(copy);
  },
};
