import { createCanvas, loadImage } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { Standing } from '../../src/core/score/standing';
import { NO_SCORE } from '../../src/core/score/state';
import { layOutBoard } from '../../src/core/reel/graphics/scoreboard';
import { loadNodePainter } from '../../src/media/graphics/node';
import { commandIn } from '../support/cli';
import { ffmpeg, tempDir } from '../support/media';

const folder = tempDir();
const { succeed, refuse } = commandIn(folder);
const at = (name: string) => join(folder, name);
const SIZE = { width: 640, height: 360 };
const AREA = SIZE.width * SIZE.height;
const teams = ['Owls', 'Foxes'] as const;

function writeList(name: string, events: object[], names: readonly string[] = teams) {
  const source = { name: 'bars.mp4', durationMs: 4000, fps: 10 };
  const segments = [
    { startMs: 500, endMs: 1500, clipIds: ['c1'] },
    { startMs: 2000, endMs: 3000, clipIds: ['c2'] },
  ];
  writeFileSync(
    at(name),
    JSON.stringify({ version: 1, source, segments, score: { teams: names, events } }),
  );
}

function framesOf(name: string, format: 'rgba' | 'yuv444p') {
  const bytes = ffmpeg([
    '-i',
    at(name),
    '-vsync',
    'passthrough',
    '-pix_fmt',
    format,
    '-f',
    'rawvideo',
    '-',
  ]);
  const length = AREA * (format === 'rgba' ? 4 : 3);
  return Array.from({ length: bytes.length / length }, (_, n) =>
    bytes.subarray(n * length, (n + 1) * length),
  );
}

/** Tells which of some standings a frame shows, by how near its board is to a drawing of each. */
async function boardReader(standings: Record<string, Standing>) {
  const painter = await loadNodePainter();
  const { box, shapesOf } = layOutBoard(
    SIZE,
    { teams, colours: NO_SCORE.colours },
    painter.measure,
  );
  const drawings = await Promise.all(
    Object.entries(standings).map(async ([name, standing]) => {
      const context = createCanvas(SIZE.width, SIZE.height).getContext('2d');
      context.drawImage(
        await loadImage(Buffer.from(await painter.paint(box, shapesOf(standing)))),
        box.x,
        box.y,
      );
      return { name, pixels: context.getImageData(0, 0, SIZE.width, SIZE.height).data };
    }),
  );
  const read = (frame: Uint8Array) => {
    const misses = drawings.map(({ name, pixels }) => {
      let wrong = 0;
      for (let n = 0; n < 4 * SIZE.width * (box.y + box.height); n += 4) {
        if (pixels[n + 3] === 255 && Math.abs(pixels[n + 1]! - frame[n + 1]!) > 90) wrong++;
      }
      return { name, wrong };
    });
    return misses
      .filter(({ wrong }) => wrong < 10)
      .map(({ name }) => name)
      .join();
  };
  return { box, read };
}

beforeAll(async () => {
  const tags = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];
  const bars = ['-f', 'lavfi', '-i', 'smptehdbars=size=640x360:rate=10:duration=4'];
  ffmpeg([
    ...bars,
    '-c:v',
    'libx264',
    '-crf',
    '10',
    '-pix_fmt',
    'yuv420p',
    ...tags,
    at('bars.mp4'),
  ]);
  writeList('none.json', [{ timeMs: 1000, kind: 'point', side: 'none' }]);
  writeList('score.json', [
    { timeMs: 1000, kind: 'point', side: 'A' },
    { timeMs: 1700, kind: 'point', side: 'B' },
    { timeMs: 2300, kind: 'sideSwitch' },
    { timeMs: 2700, kind: 'point', side: 'A' },
  ]);
  // The command must manage on a machine that has no fonts.
  vi.stubEnv('DISABLE_SYSTEM_FONTS_LOAD', '1');
  await succeed('export', 'bars.mp4', '--edit-list', 'score.json', '-o', 'board.mp4', '--overlay');
});

describe('volleyreel export --overlay', () => {
  const opening: Standing = {
    points: [0, 0],
    sets: [0, 0],
    setNumber: 1,
    left: 'A',
    serving: 'none',
  };

  it('changes the board on the very frame of a point, and of a side switch', async () => {
    const { read } = await boardReader({
      '0-0': opening,
      '1-0': { ...opening, points: [1, 0], serving: 'A' },
      '1-1': { ...opening, points: [1, 1], serving: 'B' },
      '1-1 swapped': { ...opening, points: [1, 1], serving: 'B', left: 'B' },
      '2-1 swapped': { ...opening, points: [2, 1], serving: 'A', left: 'B' },
    });
    const runs = { '0-0': 5, '1-0': 5, '1-1': 3, '1-1 swapped': 4, '2-1 swapped': 3 };
    const expected = Object.entries(runs).flatMap(([name, frames]) => Array(frames).fill(name));
    expect(framesOf('board.mp4', 'rgba').map(read)).toEqual(expected);
  });

  it("leaves the picture's colours as they were", async () => {
    const { box } = await boardReader({});
    const [source] = framesOf('bars.mp4', 'yuv444p');
    const below = SIZE.width * (box.y + box.height);
    for (const frame of framesOf('board.mp4', 'yuv444p').filter((_, n) => n % 6 === 0)) {
      for (const plane of [0, AREA, 2 * AREA]) {
        let difference = 0;
        for (let n = plane + below; n < plane + AREA; n++)
          difference += Math.abs(frame[n]! - source![n]!);
        expect(difference / (AREA - below)).toBeLessThan(0.5);
      }
    }
  });

  it('asks before it burns in boxes for letters', async () => {
    writeList('boxes.json', [{ timeMs: 1000, kind: 'point', side: 'A' }], ['Owls', 'Fo\u0380es']);
    const line = await refuse(
      ...'export bars.mp4 --edit-list boxes.json -o no.mp4 --overlay'.split(' '),
    );
    expect(line).toMatch(/"Fo\u0380es".*--allow-missing-letters/);
  });

  it('says so when the edit list has no score', async () => {
    const line = await refuse(
      'export',
      'bars.mp4',
      '--edit-list',
      'none.json',
      '-o',
      'no.mp4',
      '--overlay',
    );
    expect(line).toContain('"none.json" has no score events');
  });
});
