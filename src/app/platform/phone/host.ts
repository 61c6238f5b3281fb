import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import sampleMatch from '../../../../assets/sample/simulated-match.mp4';
import pictureGraph from '../../../../models/picture.onnx';
import soundGraph from '../../../../models/sound.onnx';
import { bind, type ReelMediaModule } from '../../../media/phone/binding';
import type { OpenFile, PhoneHost } from '../../../media/phone/host';

/*
 * A project keeps one of four kinds of URI: Android's `content:`, iOS's `bookmark:`, `copy:` and the
 * sample's. None is a path, because iOS moves the app's folders with every update.
 */
export const SAMPLE_URI = 'sample';
const COPY_SCHEME = 'copy:';

export const copiesFolder = (): Directory => new Directory(Paths.document, 'recordings');

export const uriOfCopy = ({ name }: { name: string }): string => `${COPY_SCHEME}${name}`;

export const copyAt = (uri: string): File | null =>
  uri.startsWith(COPY_SCHEME) ? new File(copiesFolder(), uri.slice(COPY_SCHEME.length)) : null;

/** A bundled file as a `file:` URI. Android first copies it out of the app's package. */
export async function unpack(asset: number): Promise<string> {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error('A file that comes with the app could not be unpacked.');
  return localUri;
}

function openFile(uri: string): OpenFile {
  const handle = new File(uri).open(FileMode.ReadWrite);
  return {
    get size() {
      return handle.size ?? 0;
    },
    read(at, length) {
      handle.offset = at;
      return handle.readBytes(length);
    },
    write(at, bytes) {
      handle.offset = at;
      return handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

const call = bind(requireNativeModule<ReelMediaModule>('ReelMedia'));

export const host: PhoneHost = {
  call,
  async locate(uri) {
    const own = uri === SAMPLE_URI ? await unpack(sampleMatch) : copyAt(uri)?.uri;
    return call('locate', { uri: own ?? uri });
  },
  graphUri: (graph) => unpack(graph === 'picture' ? pictureGraph : soundGraph),
  openFile,
};
