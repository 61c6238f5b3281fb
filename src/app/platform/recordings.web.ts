import { i18n } from '../../core/i18n';
import { chooseFiles } from './browser/dialogs';
import {
  dropHandle,
  handleOf,
  keepHandle,
  newKey,
  pickers,
  unlessDismissed,
} from './browser/handles';
import { looseFiles, openSource, SAMPLE } from './browser/sources';
import type { Access, PickedRecording, Recordings } from './contract';

const EXTENSIONS = ['.mp4', '.mov', '.m4v', '.mkv', '.webm', '.mts', '.m2ts', '.ts'];

/** Begins the address of a file that came without a handle. */
const LOOSE = 'file';

const playing = new Map<string, string>();

function stopPlaying(uri: string): void {
  URL.revokeObjectURL(playing.get(uri) ?? '');
  playing.delete(uri);
}

async function pickLoose(multiple: boolean): Promise<PickedRecording[]> {
  return (await chooseFiles(['video/*', ...EXTENSIONS].join(), multiple)).map((file) => {
    const uri = newKey(LOOSE);
    looseFiles.set(uri, file);
    return { uri, name: file.name, copied: false };
  });
}

async function access(uri: string): Promise<Access> {
  if (uri === SAMPLE.uri) return 'ready';
  try {
    if (!looseFiles.has(uri)) {
      const handle = await handleOf(uri);
      if (!handle || ((await handle.queryPermission?.()) ?? 'granted') !== 'granted')
        return 'locked';
    }
    // Only a read shows that the file behind a `File` is gone.
    await (await openSource(uri)).slice(0, 1).arrayBuffer();
    return 'ready';
  } catch {
    stopPlaying(uri);
    return 'missing';
  }
}

export const recordings: Recordings = {
  places: ['files'],

  async pick(_place, { multiple }) {
    if (!pickers.showOpenFilePicker) return pickLoose(multiple);
    const types = [{ description: i18n.t('Videos'), accept: { 'video/*': EXTENSIONS } }];
    const handles = await unlessDismissed(pickers.showOpenFilePicker({ types, multiple }));
    return Promise.all(
      (handles ?? []).map(async (handle) => ({
        uri: await keepHandle('source', handle),
        name: handle.name,
        copied: false,
      })),
    );
  },

  sample: async () => ({ ...SAMPLE, copied: false }),

  access,

  canUnlock: (uri) => !uri.startsWith(`${LOOSE}:`),

  async unlock(uri) {
    // The browser refuses to ask once the tap that led here is too long ago.
    await (await handleOf(uri))?.requestPermission?.().catch(() => undefined);
    return access(uri);
  },

  async playableUrl(uri) {
    const file = await openSource(uri);
    const url = playing.get(uri) ?? URL.createObjectURL(file);
    playing.set(uri, url);
    return url;
  },

  async release(uri) {
    stopPlaying(uri);
    looseFiles.delete(uri);
    await dropHandle(uri);
  },
};
