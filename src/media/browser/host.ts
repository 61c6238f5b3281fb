import { ReelError } from '../../core/errors';
import { cannotOpen, vanished } from '../recording/failures';
import type { Host, OpenFile } from '../recording/host';
import { decodesSound } from './abilities';

/** Each read is a round trip to the browser's main process, so they are few and large. */
const BLOCK_BYTES = 2 * 2 ** 20;
/** Room for the picture, the sound and the read-ahead of each. */
const KEPT_BLOCKS = 6;

async function openFile(file: File): Promise<OpenFile> {
  try {
    // A `File` outlives the file, and only reading tells.
    await file.slice(0, 1).arrayBuffer();
  } catch (error) {
    throw cannotOpen(file.name, error);
  }
  const blocks = new Map<number, Promise<Uint8Array>>();

  const load = async (start: number, end: number): Promise<Uint8Array> => {
    try {
      return new Uint8Array(await file.slice(start, end).arrayBuffer());
    } catch (error) {
      throw vanished(file.name, error);
    }
  };

  const block = (index: number): Promise<Uint8Array> => {
    let bytes = blocks.get(index);
    if (!bytes) {
      bytes = load(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES);
      bytes.catch(() => blocks.delete(index));
    }
    // A map keeps its order of insertion, so the first key is the one longest unused.
    blocks.delete(index);
    blocks.set(index, bytes);
    if (blocks.size > KEPT_BLOCKS) blocks.delete(blocks.keys().next().value!);
    return bytes;
  };

  return {
    name: file.name,
    size: file.size,
    modifiedAt: file.lastModified,
    async read(start, end) {
      const index = Math.floor(start / BLOCK_BYTES);
      const offset = index * BLOCK_BYTES;
      if (end > offset + BLOCK_BYTES) return load(start, end);
      const isSequential = blocks.has(index - 1);
      const bytes = block(index);
      if (isSequential && offset + BLOCK_BYTES < file.size) void block(index + 1);
      return (await bytes).slice(start - offset, end - offset);
    },
    release: () => blocks.clear(),
  };
}

/** Where a browser decodes no sound at all, converting the recording would not help, so it is refused. */
const canDecode: Host['canDecode'] = async (track) => {
  if (await track.canDecode()) return true;
  if (track.isVideoTrack() || (await decodesSound())) return false;
  throw new ReelError('codec', { id: 'browserLacksSound' });
};

export function createBrowserHost(resolveFile: (uri: string) => Promise<File>): Host {
  return {
    openFile: async (uri) => openFile(await resolveFile(uri)),
    canDecode,
    usesVideoElement: true,
    lacksCodec: (name, format) =>
      typeof VideoDecoder === 'undefined'
        ? { id: 'browserLacksDecoders' }
        : { id: 'browserLacksCodec', name, format },
  };
}
