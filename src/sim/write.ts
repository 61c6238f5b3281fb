import {
  AudioSample,
  AudioSampleSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';
import { throwIfCancelled } from '../core/errors';
import type { Control } from '../media/engine';
import { ASPECT } from './camera';
import { simulateMatch, type SimulatedMatch, type Truth } from './match';
import { createPainter } from './paint/painter';
import type { Scenario } from './scenario';
import { renderSound } from './sound';

export interface VideoOptions {
  /** The picture is 16:9, with both sides rounded to even numbers. */
  readonly height: number;
  readonly fps: number;
  /** H.264's quantiser, from 0 to 51: a higher one gives a smaller and rougher file. */
  readonly quantiser?: number;
}

const SAMPLE_RATE = 48_000;
const SOUND_BITRATE = 24_000;
const SOUND_BLOCK_S = 10;
const KEY_FRAME_INTERVAL_S = 2;
const BT709 = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false } as const;

const even = (side: number): number => 2 * Math.round(side / 2);

/** Writes an H.264 and AAC MP4, index first. After a rejection the caller discards the file. */
export async function writeSimulatedMatch(
  path: string,
  scenario: Scenario,
  { height, fps, quantiser = 26 }: VideoOptions,
  { signal, onProgress }: Control = {},
): Promise<Truth> {
  // Most users of the simulator encode nothing, and should not have to load the native codecs.
  const { registerNodeCodecs } = await import('../media/node/codecs');
  registerNodeCodecs();
  const match = simulateMatch(scenario);
  const size = { width: even(height * ASPECT), height: even(height) };
  const painter = createPainter(match, size);
  const frameCount = Math.ceil((scenario.durationMs * fps) / 1000);

  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new FilePathTarget(path) });
  const picture = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ quantizer: quantiser }),
    keyFrameInterval: KEY_FRAME_INTERVAL_S,
    hardwareAcceleration: 'prefer-software',
  });
  const sound = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: SOUND_BITRATE }),
  });
  output.addVideoTrack(picture, { frameRate: fps });
  if (scenario.sound) output.addAudioTrack(sound);
  output.setMetadataTags({ title: 'Simulated volleyball match' });

  try {
    await output.start();
    for (let frame = 0, heardS = 0; frame < frameCount; frame++) {
      throwIfCancelled(signal);
      if (scenario.sound && frame / fps >= heardS - 1 / fps) {
        await addSound(sound, match, heardS);
        heardS += SOUND_BLOCK_S;
      }
      const sample = new VideoSample(painter.frameAt((frame * 1000) / fps), {
        format: 'I420',
        codedWidth: size.width,
        codedHeight: size.height,
        colorSpace: BT709,
        timestamp: frame / fps,
        duration: 1 / fps,
      });
      await picture.add(sample).finally(() => sample.close());
      onProgress?.((frame + 1) / frameCount);
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  return match.truth;
}

async function addSound(
  source: AudioSampleSource,
  match: SimulatedMatch,
  startS: number,
): Promise<void> {
  const lengthS = Math.min(SOUND_BLOCK_S, match.scenario.durationMs / 1000 - startS);
  const sampleCount = Math.round(lengthS * SAMPLE_RATE);
  if (sampleCount <= 0) return;
  const firstSample = startS * SAMPLE_RATE;
  const sample = new AudioSample({
    data: renderSound(match, { firstSample, sampleCount, sampleRate: SAMPLE_RATE }),
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: startS,
  });
  await source.add(sample).finally(() => sample.close());
}
