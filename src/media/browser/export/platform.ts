import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, Quality } from 'mediabunny';
import type { Size } from '../../../core/geometry';
import type { Control, ExportRequest, ExportResult, SizeRequest } from '../../engine';
import type { Host } from '../../recording/host';
import { openPictureEncoder } from './picture-encoder';
import { estimateSize, makeReel } from '../../export/make-reel';
import type { Platform, SoundEncoder, SoundFormat } from '../../export/platform';
import { openOutputFile, type OutputFile } from '../output-file';
import { checkSound } from './check-sound';

/** Software codecs have threads of their own, hardware allows few sessions, and each holds frames. */
const MAX_WORKERS = 3;
/** The WebAssembly encoder moves all that is waiting each time it takes 1,024 samples. */
const SLICE_SAMPLES = 16 * 1024;

/**
 * Always with our own encoder. Firefox and Linux have none, and Safari's is reported to lose the end
 * of the sound (https://github.com/Vanilagy/mediabunny/issues/171). Mediabunny allows for its delay.
 */
async function openSoundEncoder({
  sampleRate,
  channels,
  bitrate,
}: SoundFormat): Promise<SoundEncoder> {
  registerAacEncoder();
  const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate }) });
  let sent = 0;
  return {
    source,
    async add(planes) {
      const shape = { format: 'f32-planar', numberOfChannels: channels, sampleRate } as const;
      for (let done = 0; done < planes[0]!.length; done += SLICE_SAMPLES) {
        const length = Math.min(SLICE_SAMPLES, planes[0]!.length - done);
        const data = new Float32Array(length * channels);
        planes.forEach((plane, n) => data.set(plane.subarray(done, done + length), n * length));
        const sample = new AudioSample({ ...shape, data, timestamp: sent / sampleRate });
        sent += length;
        await source.add(sample).finally(() => sample.close());
      }
    },
    // The output flushes and closes its own encoders.
    finish: async () => undefined,
    close: () => undefined,
  };
}

async function decodePng(png: Uint8Array, { width, height }: Size): Promise<Uint8ClampedArray> {
  const image = await createImageBitmap(new Blob([png.slice()]), { colorSpaceConversion: 'none' });
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return context.getImageData(0, 0, width, height).data;
}

const platformOf = (host: Host, open: Platform['openFile']): Platform => ({
  host,
  concurrency: Math.min(MAX_WORKERS, navigator.hardwareConcurrency),
  openFile: open,
  openPictureEncoder,
  openSoundEncoder,
  decodePng,
});

export async function exportInBrowser(
  host: Host,
  target: OutputFile,
  request: ExportRequest,
  control?: Control,
): Promise<ExportResult> {
  await checkSound(host, request);
  return makeReel(
    request,
    platformOf(host, () => openOutputFile(target)),
    control,
  );
}

export const estimateInBrowser = (
  host: Host,
  request: SizeRequest,
  control?: Control,
): Promise<number> =>
  estimateSize(
    request,
    platformOf(host, () => Promise.reject(new Error('An estimate writes nothing.'))),
    control,
  );
