import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import sample from '../assets/sample/simulated-match.json';
import { createScenario, ballsInPicture, simulateMatch } from '../src/sim';
import { tempDir } from '../test/support/media';

const [data, clips] = [tempDir(), tempDir()];

const evaluate = (...options: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'eval/index.ts', '--json', ...options], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );

it('measures a data folder with names of its own, and skips the parts that it lacks', () => {
  const [fps, durationS] = [25, 120];
  const plain = { view: 'end', handheld: false, neighbour: false, warmUpMs: 0 } as const;
  const match = simulateMatch(createScenario(5, { ...plain, durationMs: durationS * 1000 }));
  const boxes = Array.from({ length: fps * durationS }, (_, frame) =>
    ballsInPicture(match, (frame * 1000) / fps)
      .filter(({ visible }) => visible)
      .map(({ x, y, radius }) => {
        const corner = (by: number) => [
          x * 1920 + by * radius * 1920,
          y * 1080 + by * radius * 1920,
        ];
        return [frame, 0, 0.9, ...corner(-1), ...corner(1)].join();
      }),
  ).flat();
  const rallies = match.truth.rallies.map(({ startMs, endMs }) => ({
    startS: startMs / 1000,
    endS: endMs / 1000,
  }));
  const neverPlayed = { startS: 200, endS: 210 };

  const folder = join(data, 'ball-detections');
  mkdirSync(folder);
  writeFileSync(
    join(folder, 'final.csv.gz'),
    gzipSync(['frame,class,conf,x1,y1,x2,y2', ...boxes].join('\n')),
  );
  const recordings = [{ id: 'final', fps, durationS: 220, rallies: [...rallies, neverPlayed] }];
  writeFileSync(join(folder, 'rallies.json'), JSON.stringify({ recordings }));

  const report = evaluate('--data', data);
  expect(Object.keys(report)).toEqual(['ballDetections']);
  expect(report.ballDetections.lostShare).toBeCloseTo(1 / (rallies.length + 1));
  expect(report.ballDetections.eventF1).toBeCloseTo(
    (2 * rallies.length) / (2 * rallies.length + 1),
  );
});

it(
  'builds a grid from a folder of clips, and finds the rallies in the hard forms',
  { tags: 'slow' },
  () => {
    copyFileSync('assets/sample/simulated-match.mp4', join(clips, 'gym.mp4'));
    const [first, second, third] = sample.rallies
      .slice(2)
      .map(({ startMs, endMs }) => [startMs / 1000, endMs / 1000]) as [number, number][];
    const dead = [[second![1] + 2, third![0] - 1]];
    const index = [{ file: 'gym.mp4', venue: 'gym', live: [first, second], dead }];
    writeFileSync(join(clips, 'index.json'), JSON.stringify(index));

    const { grid } = evaluate(
      ...['--data', clips, '--only', 'grid', '--minutes', '0.5', '--videos', clips, '--no-cache'],
      ...['--forms', 'crowd', 'blocked', 'swinging'],
    );
    expect(grid.eventF1ByCell).toEqual({ gym: { crowd: 1, blocked: 1, swinging: 1 } });
    expect(grid).toMatchObject({ rallies: 3, lostShare: 0, keptWithoutPlay: [] });
  },
);
