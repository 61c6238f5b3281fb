import { ReelError } from '../../../core/errors';
import { BrowserPainter } from './painter';
import {
  KEY_INTERVAL_S,
  type EncodedPicture,
  type EncoderChoice,
  type PictureEncoder,
  type PictureFormat,
} from '../../export/platform';

/** High, Main and Constrained Baseline, as codec strings begin. */
const PROFILES = ['6400', '4d00', '42e0'];
/** ITU-T H.264, table A-1: macroblocks a second and a frame, and High profile's bits a second. */
const LEVELS = [
  { id: 31, rate: 108_000, size: 3_600, bitrate: 17e6 },
  { id: 32, rate: 216_000, size: 5_120, bitrate: 25e6 },
  { id: 40, rate: 245_760, size: 8_192, bitrate: 25e6 },
  { id: 42, rate: 522_240, size: 8_704, bitrate: 62e6 },
  { id: 51, rate: 983_040, size: 36_864, bitrate: 300e6 },
  { id: 52, rate: 2_073_600, size: 36_864, bitrate: 300e6 },
  { id: 62, rate: Infinity, size: Infinity, bitrate: Infinity },
];
const MAX_QUEUED = 2;

/** Above this, each frame shows so briefly that the coarser quantiser does for all of them. */
const MAX_LAYERED_FPS = 40;

/**
 * Ways to set the quality, best first. Chromium's software encoder is poor at keeping to a bit rate,
 * but given none it holds its quantiser at 26, and with two layers every other frame's at 23. That
 * spends bits where the play needs them, much as x264's constant quality does.
 */
function rateControls(
  { bitrate, fps, besideCopies, keepsToBitrate }: PictureFormat,
  choice: EncoderChoice,
): Partial<VideoEncoderConfig>[] {
  const scalabilityMode = fps <= MAX_LAYERED_FPS || besideCopies ? 'L1T2' : 'L1T1';
  const holdsQuality = 'userAgentData' in navigator && !keepsToBitrate;
  return [
    ...(choice === 'fastest'
      ? [{ hardwareAcceleration: 'prefer-hardware', bitrate } as const]
      : []),
    ...(holdsQuality
      ? [{ hardwareAcceleration: 'prefer-software', scalabilityMode } as const]
      : []),
    { bitrate },
  ];
}

async function configFor(
  format: PictureFormat,
  choice: EncoderChoice,
): Promise<VideoEncoderConfig> {
  const { width, height, fps, bitrate } = format;
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  const level = LEVELS.find(
    (most) => blocks <= most.size && blocks * fps <= most.rate && bitrate <= most.bitrate,
  )!;
  for (const rateControl of typeof VideoEncoder === 'undefined'
    ? []
    : rateControls(format, choice)) {
    for (const profile of PROFILES) {
      const config: VideoEncoderConfig = {
        ...rateControl,
        codec: `avc1.${profile}${level.id.toString(16)}`,
        width,
        height,
        framerate: fps,
        // The other mode may drop frames to keep up.
        latencyMode: 'quality',
        avc: { format: 'annexb' },
      };
      if ((await VideoEncoder.isConfigSupported(config)).supported) return config;
    }
  }
  throw new ReelError('codec', { id: 'browserCannotEncode', width, height });
}

export async function openPictureEncoder(
  format: PictureFormat,
  choice: EncoderChoice,
): Promise<PictureEncoder> {
  const config = await configFor(format, choice);
  let painter: BrowserPainter | undefined;
  const frameUs = 1e6 / format.fps;
  const pictures: EncodedPicture[] = [];
  let failure: DOMException | null = null;
  let wake = (): void => undefined;
  let count = 0;

  const encoder = new VideoEncoder({
    output(chunk) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      pictures.push({ index: Math.round(chunk.timestamp / frameUs), data });
    },
    error(error) {
      failure = error;
      wake();
    },
  });
  encoder.addEventListener('dequeue', () => wake());
  encoder.configure(config);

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
          painter = new BrowserPainter(layout.framing, format);
        }
        const painted = layout && (await painter!.paint(decoded, layout, timing));
        frame = painted ?? new VideoFrame(decoded, timing);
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
      return pictures;
    },
    close() {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
}
