import type { AudioSample } from 'mediabunny';
import type { Span } from '../../core/span';
import type { Recording, SoundPeriod } from './recording';
import { resampling, type SampleRange } from './resample';

export interface SoundRequest extends SampleRange {
  readonly sampleRate: number;
  readonly channels: 1 | 2;
  /** Told of sound that cannot be decoded and is left silent, on the file's clock. */
  readonly onDamage?: (span: Span) => void;
}

const HALF_POWER = Math.SQRT1_2;

/** Each channel's share of the left and the right, in the usual order: front, centre, bass, rear. */
function stereoShares(channelCount: number): (readonly [number, number])[] {
  if (channelCount === 1) return [[1, 1]];
  const hasCentre = channelCount !== 2 && channelCount !== 4;
  const shares = Array.from({ length: channelCount }, (_, channel): [number, number] => {
    if (channel < 2) return [1 - channel, channel];
    if (hasCentre && channel === 2) return [HALF_POWER, HALF_POWER];
    if (channelCount >= 6 && channel === 3) return [0, 0];
    return (channelCount - channel) % 2 === 0 ? [HALF_POWER, 0] : [0, HALF_POWER];
  });
  const total = shares.reduce((sum, [left]) => sum + left, 0);
  return shares.map(([left, right]) => [left / total, right / total]);
}

/** Writes a decoded block into `planes` from index `at`, which may lie outside them. */
function mixInto(planes: readonly Float32Array[], at: number, block: AudioSample): void {
  const [from, to] = [Math.max(0, -at), Math.min(block.numberOfFrames, planes[0]!.length - at)];
  if (from >= to) return;
  for (const plane of planes) plane.fill(0, at + from, at + to);
  const samples = new Float32Array(block.numberOfFrames);
  stereoShares(block.numberOfChannels).forEach(([left, right], planeIndex) => {
    block.copyTo(samples, { planeIndex, format: 'f32-planar' });
    (planes.length === 1 ? [(left + right) / 2] : [left, right]).forEach((share, side) => {
      const plane = planes[side]!;
      if (share > 0) for (let n = from; n < to; n++) plane[at + n]! += samples[n]! * share;
    });
  });
}

const silence = (channels: number, length: number): Float32Array[] =>
  Array.from({ length: channels }, () => new Float32Array(length));

/** One period's share of the samples asked for, with silence around it. */
async function readPeriod(
  { track, zeroS, startS, endS }: SoundPeriod,
  request: SoundRequest,
): Promise<Float32Array[]> {
  const rate = await track.decodedRate();
  const { needs, apply } = resampling(rate, request.sampleRate, request);
  const planes = silence(request.channels, needs.sampleCount);
  const firstS = (Math.round(zeroS * rate) + needs.firstSample) / rate;
  const fileMs = (timeS: number): number => Math.round((timeS - zeroS) * 1000);
  await track.read(firstS, firstS + needs.sampleCount / rate, {
    onBlock: (block) => mixInto(planes, Math.round((block.timestamp - firstS) * rate), block),
    onDamage: (fromS, toS) => request.onDamage?.({ startMs: fileMs(fromS), endMs: fileMs(toS) }),
  });
  // What an edit list trims is in the file, but players never sound it.
  const indexAt = (timeS: number): number =>
    Math.max(0, Math.round(timeS * rate) - needs.firstSample);
  return planes.map((plane) => apply(plane.fill(0, 0, indexAt(startS)).fill(0, indexAt(endS))));
}

/**
 * Exactly the samples asked for, one array a channel. Sample `n` is the moment `n / sampleRate` of
 * the file's clock. Sound is placed by its timestamps, and is silent wherever the file has none.
 */
export async function readSound(
  { sounds }: Pick<Recording, 'sounds'>,
  request: SoundRequest,
): Promise<Float32Array[]> {
  const { firstSample, sampleCount, sampleRate, channels } = request;
  const [fromS, toS] = [firstSample / sampleRate, (firstSample + sampleCount) / sampleRate];
  let sum: Float32Array[] | undefined;
  for (const period of sounds.filter(({ startS, endS }) => startS < toS && endS > fromS)) {
    const planes = await readPeriod(period, request);
    sum?.forEach((plane, n) => planes[n]!.forEach((sample, at) => (plane[at]! += sample)));
    sum ??= planes;
  }
  return sum ?? silence(channels, sampleCount);
}
