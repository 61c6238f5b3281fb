import { ReelError } from '../../../core/errors';
import type { Size } from '../../../core/geometry';
import type { EncoderChoice, PictureFormat } from '../../export/platform';
import { encodesPictures, isAndroid, isSupported } from '../abilities';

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

/** Above this, each frame shows so briefly that the coarser quantiser does for all of them. */
const MAX_LAYERED_FPS = 40;

/** Chromium brings a software encoder, except on Android, where it borrows the system's. */
export const hasOwnEncoder = (): boolean => 'userAgentData' in navigator && !isAndroid();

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
  const holdsQuality = hasOwnEncoder() && !keepsToBitrate;
  return [
    ...(choice === 'fastest'
      ? [{ hardwareAcceleration: 'prefer-hardware', bitrate } as const]
      : []),
    ...(holdsQuality
      ? [{ hardwareAcceleration: 'prefer-software', scalabilityMode } as const]
      : []),
    ...(choice === 'software'
      ? [{ hardwareAcceleration: 'prefer-software', bitrate } as const]
      : []),
    { bitrate },
  ];
}

/** The best way that the browser accepts, at any of `sizes`. */
export async function configFor(
  format: PictureFormat,
  choice: EncoderChoice,
  sizes: readonly Size[],
): Promise<VideoEncoderConfig> {
  const { width, height, fps, bitrate } = format;
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  const level = LEVELS.find(
    (most) => blocks <= most.size && blocks * fps <= most.rate && bitrate <= most.bitrate,
  )!;
  for (const size of sizes) {
    for (const rateControl of rateControls(format, choice)) {
      for (const profile of PROFILES) {
        const config: VideoEncoderConfig = {
          ...rateControl,
          ...size,
          codec: `avc1.${profile}${level.id.toString(16)}`,
          framerate: fps,
          // The other mode may drop frames to keep up.
          latencyMode: 'quality',
          avc: { format: 'annexb' },
        };
        if (await isSupported(() => VideoEncoder.isConfigSupported(config))) return config;
      }
    }
  }
  throw new ReelError(
    'codec',
    (await encodesPictures())
      ? { id: 'browserCannotEncode', width, height }
      : { id: 'browserLacksEncoder' },
  );
}
