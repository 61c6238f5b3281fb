import { closeSync, openSync, writeSync } from 'node:fs';
import { availableParallelism, devNull } from 'node:os';
import { setImmediate } from 'node:timers/promises';
import type { Size } from '../../../core/geometry';
import type { Control, ExportRequest, ExportResult, SizeRequest } from '../../engine';
import { registerNodeCodecs } from '../codecs';
import { nodeHost } from '../host';
import { estimateSize, makeReel } from '../../export/make-reel';
import { pictureEncoderOpener } from './picture-encoder';
import { openSoundEncoder } from './sound-encoder';
import type { Platform, ReelFile } from '../../export/platform';
import { writing } from '../../export/write-failure';

/** Among all encoders. Each thread holds frames, and more would pass 1 GB at 1080p. */
const MAX_THREADS = 8;
const MAX_PIXELS_FOR_TWO = 2560 * 1440;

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
      writing(async () => {
        // Copying needs no other thread, so without this it would leave no turn for Ctrl-C.
        await setImmediate();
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

export function nodePlatform(request: Size & { readonly targetUri: string }): Platform {
  registerNodeCodecs();
  const cores = availableParallelism();
  // Each encoder spreads over the cores by itself. A second fills the time while one starts or ends,
  // unless the picture is so large that memory matters more.
  const concurrency = cores > 1 && request.width * request.height <= MAX_PIXELS_FOR_TWO ? 2 : 1;
  const threads = Math.ceil(Math.min(MAX_THREADS, 1.5 * cores) / concurrency);
  return {
    host: nodeHost,
    concurrency,
    openFile: () => openFile(request.targetUri),
    openPictureEncoder: pictureEncoderOpener(threads),
    openSoundEncoder,
    decodePng,
  };
}

export const exportOnNode = (request: ExportRequest, control?: Control): Promise<ExportResult> =>
  makeReel(request, nodePlatform(request), control);

export const estimateOnNode = (request: SizeRequest, control?: Control): Promise<number> =>
  estimateSize(request, nodePlatform({ ...request, targetUri: devNull }), control);
