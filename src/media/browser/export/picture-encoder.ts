import type { Size } from '../../../core/geometry';
import {
  KEY_INTERVAL_S,
  type EncodedPicture,
  type EncoderChoice,
  type PictureEncoder,
  type PictureFormat,
} from '../../export/platform';
import { parameterSetsIn, splitAtStartCodes } from '../../h264/avc';
import { readSequence } from '../../h264/avc-headers';
import { configFor, hasOwnEncoder } from './encoder-config';
import { BrowserPainter } from './painter';
import { inWholeBlocks, padded, showingOnly } from './whole-blocks';

const MAX_QUEUED = 2;

/** Set once an encoder has changed a size, so that the runs after it are not tried in vain. */
let changesSizes = false;

const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

function isOfSize(keyFrame: Uint8Array, size: Size): boolean {
  const sequences = parameterSetsIn(splitAtStartCodes(keyFrame)).sps.map(readSequence);
  return sequences.every((sequence) => sequence && isSameSize(sequence, size));
}

/** Waits for a turn at the device's encoders, and resolves to the function that ends it. */
function takeTurn(mode: LockMode): Promise<() => void> {
  return new Promise((begin, fail) => {
    const hold = (): Promise<void> => new Promise((end) => begin(end));
    navigator.locks.request('volleyreel encoders', { mode }, hold).catch(fail);
  });
}

export async function openPictureEncoder(
  format: PictureFormat,
  choice: EncoderChoice,
): Promise<PictureEncoder> {
  const { width, height } = format;
  // A second try may get the same hardware as the first. It is then given whole blocks, and no rival.
  const isCareful = choice === 'software' && !hasOwnEncoder();
  const [exact, whole] = [{ width, height }, inWholeBlocks(format)];
  const mustPad = isCareful || changesSizes;
  const config = await configFor(format, choice, mustPad ? [whole, exact] : [exact, whole]);
  const isPadded = !isSameSize(config, exact);
  const endTurn = await takeTurn(isCareful ? 'exclusive' : 'shared');
  let painter: BrowserPainter | undefined;
  const frameUs = 1e6 / format.fps;
  const pictures: (EncodedPicture & { readonly isKey: boolean })[] = [];
  let failure: Error | null = null;
  let wake = (): void => undefined;
  let count = 0;

  const fail = (error: Error): void => {
    failure ??= error;
    wake();
  };
  const encoder = new VideoEncoder({
    output(chunk) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      if (chunk.type === 'key' && !isOfSize(data, config)) {
        changesSizes = true;
        return fail(new Error('The encoder changed the size of the picture.'));
      }
      pictures.push({
        index: Math.round(chunk.timestamp / frameUs),
        data,
        isKey: chunk.type === 'key',
      });
    },
    error: fail,
  });
  encoder.addEventListener('dequeue', () => wake());
  try {
    encoder.configure(config);
  } catch (error) {
    fail(error as Error);
  }

  return {
    async add(sample, layout) {
      while (!failure && encoder.encodeQueueSize >= MAX_QUEUED) {
        await new Promise<void>((resolve) => (wake = resolve));
      }
      if (failure) throw failure;
      const timing = { timestamp: Math.round(count * frameUs), duration: Math.round(frameUs) };
      const decoded = sample.toVideoFrame();
      let frame: VideoFrame | undefined;
      try {
        if (layout && layout.framing !== painter?.framing) {
          painter = new BrowserPainter(layout.framing, format, !isPadded && !mustPad);
        }
        const painted = layout && (await painter!.paint(decoded, layout, timing));
        frame = painted ?? new VideoFrame(decoded, timing);
        if (isPadded) {
          const unpadded = frame;
          frame = await padded(unpadded, config, timing).finally(() => unpadded.close());
        }
        encoder.encode(frame, { keyFrame: count++ % (KEY_INTERVAL_S * format.fps) === 0 });
        return { isPatched: false };
      } finally {
        frame?.close();
        decoded.close();
      }
    },
    async finish() {
      if (failure) throw failure;
      await encoder.flush();
      if (failure) throw failure;
      return pictures.map(({ index, data, isKey }) => ({
        index,
        data: isPadded && isKey ? showingOnly(data, exact) : data,
      }));
    },
    close() {
      if (encoder.state !== 'closed') encoder.close();
      endTurn();
    },
  };
}
