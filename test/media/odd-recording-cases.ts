import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import type { MediaEngine } from '../../src/media/engine';
import { ffprobe, readFrameNumbers, readLuma } from '../support/ffmpeg';
import { tempDir } from '../support/media';
import type { exportBench } from './export-support';
import { damage, piecesAt } from './export-witness';
import {
  combed,
  concatenate,
  makeInterlaced,
  makePlain,
  numbersFrom,
  remux,
  watch,
  withEdits,
  withSilentFirstTrack,
  withSizeChange,
} from './odd-recordings';

/** A reel holds what a player shows. Both engines are held to these cases. Returns the plain video. */
export function oddRecordingCases(
  engine: MediaEngine,
  { at, open, run, runWhole }: ReturnType<typeof exportBench>,
): string {
  const plain = join(tempDir(), 'plain.mp4');
  beforeAll(() => void makePlain(plain));

  async function expectReel(path: string, numbers: number[]): Promise<void> {
    const reel = await runWhole(path, { fast: true });
    const seen = watch(reel.path, plain);
    expect(seen.numbers).toEqual(numbers);
    expect(seen.likeness).toBeGreaterThan(0.8);
    expect([reel.notFastBecause, reel.damaged]).toEqual([null, undefined]);
  }

  it('follows an edit list that cuts and reorders, between key frames', async () => {
    const path = withEdits(plain, at('edited.mov'), [
      [0, 1.2],
      [4.5, 6],
      [2.1, 2.6],
    ]);
    expect(await open(path)).toMatchObject({
      durationMs: 3200,
      notes: [{ code: 'edited', parts: 3 }],
    });
    const numbers = [...numbersFrom(0, 36), ...numbersFrom(135, 180), ...numbersFrom(63, 78)];
    await expectReel(path, numbers);
    expect(await engine.frameTimes(path, { startMs: 1150, endMs: 1250 })).toEqual([
      1166, 1200, 1233,
    ]);
  });

  it('uses all of two transport streams that were joined end to end', async () => {
    const first = remux(plain, at('a.ts'), '-frames:v', '60');
    const path = concatenate(at('joined.ts'), first, remux(plain, at('b.ts')));
    const { durationMs, notes } = await open(path);
    expect(Math.abs(durationMs - 8000)).toBeLessThan(40);
    expect(notes).toContainEqual({ code: 'joined', parts: 2 });
    await expectReel(path, [...numbersFrom(0, 60), ...numbersFrom(0, 180)]);
  });

  it('takes the audible sound track after a silent one', async () => {
    const path = withSilentFirstTrack(plain, at('two-sounds.mp4'));
    expect((await open(path)).notes).toEqual([{ code: 'otherSoundTrack', track: 2 }]);
    await expectReel(path, numbersFrom(0, 180));
  });

  it.each([
    ['smaller', { width: 80, height: 46 }, [235, 235, 235]],
    ['upright', { width: 90, height: 160 }, [16, 235, 16]],
  ])('fits a picture that turns %s midway, even when asked to be fast', async (name, size, row) => {
    const reel = await runWhole(withSizeChange(at(`${name}.mp4`), size), { fast: true });
    const frames = readLuma(reel.path, { width: 10, height: 4 });
    const across = (frame: Uint8Array): number[] =>
      [31, 35, 38].map((n) => (frame[n]! > 125 ? 235 : 16));
    expect(frames).toHaveLength(60);
    expect([across(frames[20]!), across(frames[40]!)]).toEqual([[235, 235, 235], row]);
    expect(reel.notFastBecause).toMatch(/changes its size/);
  });

  it('takes the combing out of an interlaced picture', async () => {
    const path = makeInterlaced(at('interlaced.mp4'));
    const combing = (of: string): number[] =>
      readLuma(of, { width: 160, height: 96 }).map((luma) => combed(luma, 160));
    expect((await open(path)).notes).toEqual([{ code: 'interlaced' }]);
    expect(Math.min(...combing(path))).toBeGreaterThan(300);
    const left = combing((await runWhole(path, { fast: true })).path);
    expect(left).toHaveLength(15);
    expect(Math.max(...left)).toBeLessThan(30);
  });

  it('says where it met damage, and keeps the picture up to the end of the sound', async () => {
    const file = await open(damage(remux(plain, at('ruined.mp4')), 3, 5));
    for (const fast of [false, true]) {
      const reel = await run([{ ...piecesAt(file, [1000, 4000])[0]!, offsetMs: 60_000 }], { fast });
      expect(reel.damaged).toEqual([
        { projectId: 'p', startMs: expect.any(Number), endMs: 64_000 },
      ]);
      expect(reel.damaged![0]!.startMs).toBe(
        61_000 + Math.floor((readFrameNumbers(reel.path).length * 1000) / 30),
      );
      const lengths = ffprobe(reel.path).streams.map(({ duration }) => Number(duration).toFixed(1));
      expect(lengths).toEqual(['3.0', '3.0']);
    }
  });

  return plain;
}
