import { AudioSampleSink, type AudioSample, type InputAudioTrack } from 'mediabunny';
import { ReelError } from '../../core/errors';
import type { Recording } from './recording';
import { resampling, type SampleRange } from './resample';

export interface SoundRequest extends SampleRange {
  readonly sampleRate: number;
  readonly channels: 1 | 2;
}

/** How far to jump when the decoder fails. Damage is left silent. */
const SKIP_S = 0.25;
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

/** The track's own samples, at the rate at which they come out of the decoder. */
async function decodeInto(
  planes: readonly Float32Array[],
  track: InputAudioTrack,
  startS: number,
  rate: number,
): Promise<void> {
  const endS = startS + planes[0]!.length / rate;
  for (let reachedS = startS; reachedS < endS; reachedS += SKIP_S) {
    try {
      for await (const block of new AudioSampleSink(track).samples(reachedS, endS)) {
        mixInto(planes, Math.round((block.timestamp - startS) * rate), block);
        reachedS = Math.max(reachedS, block.timestamp + block.duration);
        block.close();
      }
      return;
    } catch (error) {
      if (error instanceof ReelError) throw error;
    }
  }
}

const decodedRates = new WeakMap<InputAudioTrack, number>();

/** HE-AAC may decode at twice the rate that its header gives, so the decoder is asked. */
async function decodedRate(track: InputAudioTrack): Promise<number> {
  let rate = decodedRates.get(track);
  if (rate === undefined) {
    rate = await track.getSampleRate();
    try {
      for await (const block of new AudioSampleSink(track).samples()) {
        rate = block.sampleRate;
        block.close();
        break;
      }
    } catch (error) {
      if (error instanceof ReelError) throw error;
    }
    decodedRates.set(track, rate);
  }
  return rate;
}

/**
 * Exactly the samples asked for, one array a channel. Sample `n` is the moment `n / sampleRate` of
 * the file's clock. Sound is placed by its timestamps, and is silent wherever the file has none.
 */
export async function readSound(
  { audio, zeroS }: Pick<Recording, 'audio' | 'zeroS'>,
  request: SoundRequest,
): Promise<Float32Array[]> {
  const silence = (length: number): Float32Array[] =>
    Array.from({ length: request.channels }, () => new Float32Array(length));
  if (!audio) return silence(request.sampleCount);

  const rate = await decodedRate(audio);
  const { needs, apply } = resampling(rate, request.sampleRate, request);
  const planes = silence(needs.sampleCount);
  const startS = (Math.round(zeroS * rate) + needs.firstSample) / rate;
  await decodeInto(planes, audio, startS, rate);
  // What an edit list trims from the start is in the file, but players never sound it.
  return planes.map((plane) => apply(plane.fill(0, 0, Math.max(0, -needs.firstSample))));
}
