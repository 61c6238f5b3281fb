import { FADE_MS } from '../../core/reel/items';
import type { Span } from '../../core/span';
import type { ExportRequest } from '../engine';
import { readSound } from '../recording/sound';
import type { Recordings } from './recordings';
import type { Part, Schedule } from './schedule';
import type { SoundEncoder, SoundFormat } from './platform';

const SOUND_BLOCK_S = 10;
const BITRATE_PER_CHANNEL = 80_000;
/** In bits a second. Below it, one clear channel is better than two poor ones. */
const LEAST_FOR_STEREO = 96_000;

/** The first sound's own rate where every player takes it. Null if the reel is to have none, or no file has. */
export function soundFormatOf(
  { sounds: tracks }: Schedule,
  { mute, budget }: Pick<ExportRequest, 'mute' | 'budget'>,
): SoundFormat | null {
  if (mute || !tracks[0]) return null;
  const most = budget?.soundBitrate ?? Infinity;
  const channels = most >= LEAST_FOR_STEREO && tracks.some((track) => track.channels > 1) ? 2 : 1;
  const sampleRate = tracks[0].sampleRate === 44_100 ? 44_100 : 48_000;
  return { sampleRate, channels, bitrate: Math.min(most, channels * BITRATE_PER_CHANNEL) };
}

const fadeOut = (n: number, length: number): number => 0.5 + 0.5 * Math.cos((Math.PI * n) / length);

/** Where a file's sound stops dead before the end of `plane`, lets its mirror image die away. */
function ringOut(plane: Float32Array, length: number): void {
  let last = plane.length - 1;
  while (last >= 0 && plane[last] === 0) last--;
  for (let n = 1; n < length && n <= last && last + n < plane.length; n++) {
    plane[last + n] = (2 * plane[last]! - plane[last - n]!) * fadeOut(n, length);
  }
}

function crossfade(from: Float32Array, into: Float32Array): void {
  for (let n = 0; n < Math.min(from.length, into.length); n++) {
    into[n]! += (from[n]! - into[n]!) * fadeOut(n, from.length);
  }
}

/**
 * Tasks that encode the reel's sound block by block; start them in order. Each resolves to the
 * reel time that it reached. Every part starts at the sample of its first frame, so nothing drifts.
 */
export function soundTasks(
  parts: readonly Part[],
  recordings: Recordings,
  { sampleRate, channels }: SoundFormat,
  encoder: SoundEncoder,
  onDamage: (part: Part, span: Span) => void,
): (() => Promise<number>)[] {
  const samplesIn = (seconds: number): number => Math.round(seconds * sampleRate);
  // A file's sound may stop or start dead, so even a seam that the plan does not fade is smoothed.
  const fadeLengthOf = (fadeMs = 0): number => samplesIn((fadeMs || FADE_MS) / 1000);
  const silence = (length: number): Float32Array[] =>
    Array.from({ length: channels }, () => new Float32Array(length));
  const blockLength = samplesIn(SOUND_BLOCK_S);
  let tails = silence(fadeLengthOf(parts[0]?.item.fadeInMs));
  let encoded: Promise<unknown> = Promise.resolve();

  async function encode(planes: readonly Float32Array[], count: number): Promise<void> {
    planes.forEach((plane, channel) => {
      ringOut(plane, plane.length - count);
      crossfade(tails[channel]!, plane);
    });
    tails = planes.map((plane) => plane.slice(count));
    await encoder.add(planes.map((plane) => plane.subarray(0, count)));
  }

  return parts.flatMap((part) => {
    const { item, period, startS, endS, reelStartS } = part;
    const reelStart = samplesIn(reelStartS);
    const length = samplesIn(reelStartS + (endS - startS)) - reelStart;
    return Array.from({ length: Math.ceil(length / blockLength) }, (_, block) => async () => {
      const done = block * blockLength;
      const count = Math.min(blockLength, length - done);
      const firstSample = samplesIn(startS - period.zeroS) + done;
      const sampleCount = count + fadeLengthOf(item.fadeOutMs);
      const onDamaged = (span: Span): void => onDamage(part, span);
      const wanted = { firstSample, sampleCount, sampleRate, channels, onDamage: onDamaged };
      const reading =
        item.kind === 'still'
          ? silence(sampleCount)
          : recordings.use(item, (recording) => readSound(recording, wanted));
      // A block may be decoded while the one before is encoded, but must then wait for its turn.
      encoded = Promise.allSettled([reading, encoded]).then(async () =>
        encode(await reading, count),
      );
      await encoded;
      return (reelStart + done + count) / sampleRate;
    });
  });
}
