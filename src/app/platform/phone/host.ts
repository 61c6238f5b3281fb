import { Asset } from 'expo-asset';
import { Directory, File, FileMode } from 'expo-file-system';
import sampleMatch from '../../../../assets/sample/simulated-match.mp4';
import pictureGraph from '../../../../models/picture.onnx';
import soundGraph from '../../../../models/sound.onnx';
import type { PartsFolder, PhoneFile, PhoneHost } from '../../../media/phone/host';
import { device } from '../device';
import { isBookmark, locateBookmark } from './bookmarks';
import { copyAt } from './copies';
import { deleteQuietly } from './files';
import { call } from './module';

/*
 * A project keeps one of four kinds of URI: Android's `content:`, iOS's `bookmark:`, `copy:` and the
 * sample's. None is a path, because iOS moves the app's folders with every update.
 */
export const SAMPLE_URI = 'sample';

async function copyOut(asset: number): Promise<string> {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error('A file that comes with the app could not be unpacked.');
  return localUri;
}

/** Callers share a copy that is under way, or one would read the file while another writes it. */
const unpacking = new Map<number, Promise<string>>();

/** A bundled file as a `file:` URI. Android first copies it out of the app's package. */
export function unpack(asset: number): Promise<string> {
  const copying = unpacking.get(asset) ?? copyOut(asset).finally(() => unpacking.delete(asset));
  unpacking.set(asset, copying);
  return copying;
}

function openFile(uri: string, mode: 'read' | 'write'): PhoneFile {
  const file = new File(uri);
  if (mode === 'write') file.create({ overwrite: true });
  const handle = file.open(mode === 'write' ? FileMode.ReadWrite : FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read(start, end) {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    append: (bytes) => handle.writeBytes(bytes),
    close: () => handle.close(),
  };
}

/** It lies beside the target, so whatever deletes an unfinished reel deletes its parts too. */
function partsFolder(targetUri: string): PartsFolder {
  const folder = new Directory(new File(targetUri).parentDirectory, 'parts');
  folder.create({ intermediates: true, idempotent: true });
  return {
    uriOf: (name) => new File(folder, name).uri,
    names: () => folder.list().map(({ name }) => name),
    rename: (name, newName) => new File(folder, name).rename(newName),
    delete: (name) => deleteQuietly(new File(folder, name)),
    deleteAll: () => deleteQuietly(folder),
  };
}

export const host: PhoneHost = {
  call,
  presence: device,
  async locate(uri) {
    if (isBookmark(uri)) return locateBookmark(uri);
    const own = uri === SAMPLE_URI ? await unpack(sampleMatch) : copyAt(uri)?.uri;
    return call('locate', { uri: own ?? uri });
  },
  graphUri: (graph) => unpack(graph === 'picture' ? pictureGraph : soundGraph),
  openFile,
  partsFolder,
};
