import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { ReelError } from '../../../core/errors';
import { i18n } from '../../../core/i18n';
import type { PickedRecording } from '../contract';
import { copyAt, keepCopy } from './copies';
import { asFileError, deleteQuietly } from './files';
import { call } from './module';

type Listener = (files: Promise<PickedRecording[]>) => void;

/** Android lends a shared video only until the app is closed. */
async function copyLent(uri: string): Promise<PickedRecording> {
  const name = (await call('displayName', { uri })) || i18n.t('Recording');
  return keepCopy(name, name, (copy) => call('copy', { uri, targetUri: copy.uri }));
}

/** iOS has already copied it, into the app's inbox. */
function takeFromInbox(uri: string): Promise<PickedRecording> {
  const handed = new File(uri);
  return keepCopy(handed.name, handed.name, (copy) => handed.move(copy));
}

/** Takes all of the videos or none. */
async function takeAll(
  uris: readonly string[],
  take: (uri: string) => Promise<PickedRecording>,
): Promise<PickedRecording[]> {
  const taken: PickedRecording[] = [];
  try {
    for (const uri of uris) taken.push(await take(uri));
    return taken;
  } catch (error) {
    taken.flatMap(({ uri }) => copyAt(uri) ?? []).forEach(deleteQuietly);
    throw asFileError(error, { id: 'sharedVideoNotOpened' });
  }
}

/** A share starts the app or brings it to the front, and expo-sharing holds on to what came. */
function listenOnAndroid(listener: Listener): () => void {
  function look(): void {
    const values = getSharedPayloads().map(({ value }) => value);
    if (!values.length) return;
    clearSharedPayloads();
    // With a `file:` URI, another app could name one of this app's own files.
    const uris = values.filter((value) => value.startsWith('content:'));
    if (uris.length) listener(takeAll(uris, copyLent));
    else listener(Promise.reject(new ReelError('invalid', { id: 'sharedVideoNotOpened' })));
  }
  look();
  const listening = AppState.addEventListener('change', (state) => state === 'active' && look());
  return () => listening.remove();
}

/** "Open in VolleyReel" arrives as a link to the file. */
function listenOnIos(listener: Listener): () => void {
  const seen = new Set<string>();
  function open(url: string | null | undefined): void {
    // The link that started the app may come both ways, and again after a reload.
    if (!url?.startsWith('file:') || !url.includes('/Documents/Inbox/')) return;
    if (seen.has(url) || !new File(url).exists) return;
    seen.add(url);
    listener(takeAll([url], takeFromInbox).finally(() => seen.delete(url)));
  }
  void Linking.getInitialURL().then(open);
  const listening = Linking.addEventListener('url', ({ url }) => open(url));
  return () => listening.remove();
}

export const onShared = Platform.OS === 'android' ? listenOnAndroid : listenOnIos;
