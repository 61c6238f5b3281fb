import { closeSync, openSync, writeSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import type { Size } from '../../../core/detection/graphs';
import type { Control, ExportRequest, ExportResult } from '../../engine';
import { registerNodeCodecs } from '../node/codecs';
import { nodeHost } from '../node/host';
import { makeReel } from './make-reel';
import { pictureEncoderOpener } from './node-picture-encoder';
import { openSoundEncoder } from './node-sound-encoder';
import type { ReelFile } from './platform';
import { writing } from './write-failure';

/** Writes block the thread: Node's few background threads are taken up by the codecs. */
async function openFile(path: string): Promise<ReelFile> {
  const descriptor = await writing(() => openSync(path, 'w'));
  let isOpen = true;
  const close = (): Promise<void> =>
    writing(() => {
      if (!isOpen) return;
      isOpen = false;
      closeSync(descriptor);
    });
  return {
    write: ({ data, position }) =>
      writing(() => {
        for (let done = 0; done < data.length;) {
          done += writeSync(descriptor, data, done, data.length - done, position + done);
        }
      }),
    close,
    abandon: close,
  };
}

async function decodePng(png: Uint8Array, { width, height }: Size): Promise<Uint8ClampedArray> {
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(await loadImage(png), 0, 0, width, height);
  return context.getImageData(0, 0, width, height).data;
}

export function exportOnNode(request: ExportRequest, control?: Control): Promise<ExportResult> {
  registerNodeCodecs();
  const cores = availableParallelism();
  // Each encoder spreads over the cores by itself; a second fills the time while one starts or ends.
  const lanes = Math.min(2, cores);
  return makeReel(
    request,
    {
      host: nodeHost,
      lanes,
      openFile: () => openFile(request.targetUri),
      openPictureEncoder: pictureEncoderOpener(cores),
      openSoundEncoder,
      decodePng,
    },
    control,
  );
}
