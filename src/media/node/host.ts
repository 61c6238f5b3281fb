import { closeSync, fstatSync, openSync, readSync, statSync, type Stats } from 'node:fs';
import { basename } from 'node:path';
import { ReelError } from '../../core/errors';
import { cannotOpen, vanished } from '../recording/failures';
import type { Host, OpenFile } from '../recording/host';

function inspect(path: string, name: string): Stats {
  try {
    const stats = statSync(path);
    // Opening a pipe would wait for ever, so only a plain file is tried.
    if (stats.isFile()) closeSync(openSync(path, 'r'));
    return stats;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'EACCES' && code !== 'EPERM') throw cannotOpen(name, error);
    throw new ReelError('sourceMissing', { id: 'fileForbidden', name });
  }
}

/** Reads block the thread: a packet from the system's cache takes less time than a hand-over. */
async function openFile(path: string): Promise<OpenFile> {
  const name = basename(path);
  const stats = inspect(path, name);
  if (!stats.isFile()) {
    throw new ReelError('badFile', {
      id: stats.isDirectory() ? 'fileIsFolder' : 'fileIsSpecial',
      name,
    });
  }
  let descriptor: number | null = null;
  return {
    name,
    path,
    size: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
    async read(start, end) {
      try {
        if (descriptor === null) {
          descriptor = openSync(path, 'r');
          if (fstatSync(descriptor).size !== stats.size) throw new Error('Its size changed.');
        }
        const bytes = Buffer.allocUnsafeSlow(end - start);
        for (let filled = 0; filled < bytes.length;) {
          const count = readSync(descriptor, bytes, filled, bytes.length - filled, start + filled);
          if (count === 0) throw new Error('It ends early.');
          filled += count;
        }
        return new Uint8Array(bytes.buffer);
      } catch (error) {
        throw vanished(name, error);
      }
    },
    release() {
      if (descriptor !== null) closeSync(descriptor);
      descriptor = null;
    },
  };
}

/** Opens paths. It loads no codec, so that probing is quick: see `registerNodeCodecs`. */
export const nodeHost: Host = {
  openFile,
  // FFmpeg has a decoder for every codec that Mediabunny can name.
  canDecode: async (track) => (await track.getCodec()) !== null,
  usesVideoElement: false,
  loadFfmpeg: async () => (await import('./sound-tracks')).loadFfmpeg(),
};
