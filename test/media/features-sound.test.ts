import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { registerAudioDecoder } from '../../src/media/node/audio-decoder';
import { nodeHost } from '../../src/media/node/host';
import { withRecording } from '../../src/media/recording/open/open';
import { readSound } from '../../src/media/recording/sound';
import { ffmpeg, makeVideo, readPackets, type VideoOptions } from '../support/ffmpeg';
import { tempDir } from '../support/media';

registerAudioDecoder();
const folder = tempDir();
const at = (name: string): string => join(folder, name);
const RATE = 16_000;

async function heard(path: string, fromS: number, toS: number): Promise<Float32Array> {
  const range = { firstSample: fromS * RATE, sampleCount: (toS - fromS) * RATE };
  const request = { ...range, sampleRate: RATE, channels: 1 } as const;
  return (await withRecording(nodeHost, path, (recording) => readSound(recording, request)))[0]!;
}

/** When each beep starts, in milliseconds. */
function onsets(samples: Float32Array): number[] {
  const loud = [...samples.keys()].filter((n) => Math.abs(samples[n]!) > 0.08);
  return loud
    .filter((n, k) => n - (loud[k - 1] ?? -RATE) > RATE / 10)
    .map((n) => (n * 1000) / RATE);
}

const loudness = (samples: Float32Array): number =>
  Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);

const BEEP = 'between(mod(t\\,1)\\,0.5\\,0.55)*0.8*sin(2*PI*1000*t)';
const beeps = (rate = 48_000, channels = BEEP): string => `aevalsrc=${channels}:s=${rate}`;

describe('sound lands on the clock of the picture', () => {
  const everySecond = [500, 1500, 2500];
  test.each<[string, VideoOptions, number[]]>([
    ['mono.mp4', {}, everySecond],
    ['44.1-stereo.mp4', { sound: beeps(44_100, `${BEEP}|0`) }, everySecond],
    ['5.1.mp4', { sound: beeps(48_000, `0|0|${BEEP}|0|0|0`) }, everySecond],
    ['8k.mp4', { sound: beeps(8000) }, everySecond],
    ['pcm.mov', { outputArgs: ['-c:a', 'pcm_s16le'] }, everySecond],
    ['flac.mkv', { outputArgs: ['-c:a', 'flac'] }, everySecond],
    ['opus.mp4', { outputArgs: ['-c:a', 'libopus'] }, everySecond],
    ['ac3.mp4', { outputArgs: ['-c:a', 'ac3'] }, everySecond],
    ['short.mp4', { outputArgs: ['-af', 'atrim=end=2'] }, [500, 1500]],
    ['late.mp4', { outputArgs: ['-af', 'asetpts=PTS+0.3/TB'] }, [800, 1800, 2800]],
    ['first-gap.mp4', { outputArgs: ['-af', 'asetpts=PTS+gt(N\\,0)*0.2/TB'] }, [700, 1700, 2700]],
    ['silent.mp4', { sound: 'anullsrc' }, []],
    ['none.mp4', { sound: null }, []],
  ])('%s', async (name, options, expected) => {
    const path = makeVideo(at(name), { seconds: 3, fps: 5, sound: beeps(), ...options });
    const near = (shiftMs: number) =>
      expected
        .map((time) => time - shiftMs)
        .filter((time) => time > 0)
        .map((time) =>
          expect.toSatisfy((found: number) => Math.abs(found - time) < 2, `near ${time}`),
        );
    expect(onsets(await heard(path, -1, 4))).toEqual(near(-1000));
    expect(onsets(await heard(path, 1.25, 4))).toEqual(near(1250));
  });

  test('what an edit list hides is not heard', async () => {
    const whole = makeVideo(at('whole.mp4'), { seconds: 3, sound: beeps() });
    ffmpeg(['-ss', '0.75', '-i', whole, '-c', 'copy', at('edited.mp4')]);
    expect(onsets(await heard(at('edited.mp4'), -1, 3)).map(Math.round)).toEqual([1750, 2750]);
  });

  test('damage is silent, and what follows is in time', async () => {
    const whole = makeVideo(at('intact.mp4'), {
      seconds: 3,
      sound: beeps(),
      videoArgs: ['-bf', '0'],
    });
    const positionAt = (timeS: number): number =>
      readPackets(whole).find((packet) => packet.timeS >= timeS)!.position;
    writeFileSync(at('damaged.mp4'), readFileSync(whole).fill(0, positionAt(1.2), positionAt(1.9)));
    expect(onsets(await heard(at('damaged.mp4'), 0, 3)).map(Math.round)).toEqual([500, 2500]);
  });
});

describe('resampling', () => {
  const tone = (hz: number): string =>
    makeVideo(at(`${hz}.mov`), {
      fps: 5,
      sound: `aevalsrc=0.5*sin(2*PI*${hz}*t):s=44100`,
      outputArgs: ['-c:a', 'pcm_f32le'],
    });

  test('keeps a whistle true, and joins reads without a seam', async () => {
    const path = tone(4000);
    const joined = Float32Array.of(...(await heard(path, 0.5, 1)), ...(await heard(path, 1, 1.5)));
    const error = joined.map((value, n) => value - 0.5 * Math.sin((2 * Math.PI * 4000 * n) / RATE));
    expect(Math.max(...error.map(Math.abs))).toBeLessThan(0.001);
  });

  test('does not fold a squeak at 12 kHz down into the whistle band', async () => {
    expect(loudness(await heard(tone(12_000), 0.5, 1.5))).toBeLessThan(0.001);
  });
});
