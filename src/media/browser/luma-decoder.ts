import { VideoSampleSink, type EncodedPacket, type VideoSample } from 'mediabunny';
import type { DecodedLuma, DecodingJob } from '../features/pictures';
import type { Scaler } from '../features/scale';
import { MAX_WORKERS } from './limits';

/**
 * Mediabunny's wrapper of WebCodecs, which knows each browser's faults. Its public sinks decode
 * every packet, so we reach beneath them; the browser tests notice if this moves.
 */
interface DecoderMaker {
  _createDecoder(
    onSample: (sample: VideoSample) => void,
    onError: (error: unknown) => void,
  ): Promise<{
    onDequeue: (() => void) | null;
    getDecodeQueueSize(): number;
    decode(packet: EncodedPacket): void;
    flush(): Promise<void>;
    close(): void;
  }>;
}

/** Enough to keep the decoder at work while a step's graph runs. */
const PACKETS_AHEAD = 8;
/** A hardware decoder has few frames to fill, and stops when they are all held. */
const FRAMES_AHEAD = 2;

/**
 * Asked for low latency, Chromium's software decoder takes one thread and holds fewer frames. That
 * saves memory and costs no time where every core has a worker already.
 */
const SPARE_THREADS = 'userAgentData' in navigator && navigator.hardwareConcurrency <= MAX_WORKERS;

/** The depth of a pixel format whose first plane is luma alone, or null for any other. */
function lumaBits(format: string | null): number | null {
  const planar = /^(?:I4\d\dA?|NV12)(?:P(\d+))?$/.exec(format ?? '');
  return planar && Number(planar[1] ?? 8);
}

/** For frames that stay on the graphics card, or whose format has no name. */
function lumaByCanvas(frame: VideoFrame, scaler: Scaler): Uint8Array {
  // Drawn at twice the size, since a canvas may skip pixels when it shrinks a picture far.
  const [width, height] = [2 * scaler.storedSize.width, 2 * scaler.storedSize.height];
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(frame, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  scaler.inputBuffer(data.length).set(data);
  return scaler.scaleColour({ width, height }, 'RGB');
}

async function scaledLuma(sample: VideoSample, scaler: Scaler): Promise<Uint8Array> {
  const frame = sample.toVideoFrame();
  sample.close();
  try {
    const bits = lumaBits(frame.format);
    // Firefox gives every decoded frame as BGRX.
    const order = (['RGB', 'BGR'] as const).find((name) => frame.format?.startsWith(name));
    if (bits === null && !order) return lumaByCanvas(frame, scaler);
    const [plane] = await frame.copyTo(scaler.inputBuffer(frame.allocationSize()));
    const { width, height } = frame.visibleRect!;
    if (bits === null) return scaler.scaleColour({ width, height }, order!);
    const fullRange = frame.colorSpace.fullRange === true;
    return scaler.scale({ width, height, stride: plane!.stride, bits, fullRange });
  } finally {
    frame.close();
  }
}

export async function* decodeLuma({
  period,
  packets,
  wanted,
  scaler,
  softwareOnly,
}: DecodingJob): AsyncGenerator<DecodedLuma> {
  const ready: VideoSample[] = [];
  let failure: { readonly error: unknown } | undefined;
  let wake = (): void => undefined;
  const fail = (error: unknown): void => {
    failure ??= { error };
    wake();
  };

  const maker = new VideoSampleSink(period.video, {
    hardwareAcceleration: softwareOnly ? 'prefer-software' : 'no-preference',
    optimizeForLatency: SPARE_THREADS,
  }) as unknown as DecoderMaker;
  const decoder = await maker._createDecoder((sample) => {
    if (wanted.has(sample.microsecondTimestamp)) ready.push(sample);
    else sample.close();
    wake();
  }, fail);
  decoder.onDequeue = () => wake();

  const source = packets[Symbol.asyncIterator]();
  let state = 'feeding' as 'feeding' | 'flushing' | 'done';
  const hasRoom = (): boolean =>
    state === 'feeding' &&
    !failure &&
    ready.length <= FRAMES_AHEAD &&
    decoder.getDecodeQueueSize() < PACKETS_AHEAD;

  async function feed(): Promise<void> {
    const next = await source.next();
    if (failure) return;
    if (!next.done) return decoder.decode(next.value);
    state = 'flushing';
    decoder.flush().then(() => {
      state = 'done';
      wake();
    }, fail);
  }

  try {
    for (;;) {
      if (hasRoom()) await feed();
      else if (ready.length > 0) {
        const sample = ready.shift()!;
        yield { timeUs: sample.microsecondTimestamp, luma: await scaledLuma(sample, scaler) };
      } else if (failure) throw failure.error;
      else if (state === 'done') return;
      else await new Promise<void>((resolve) => (wake = resolve));
    }
  } finally {
    decoder.close();
    for (const sample of ready) sample.close();
  }
}
