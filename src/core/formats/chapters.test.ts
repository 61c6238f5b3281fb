import { describe, expect, it } from 'vitest';
import {
  holdsForEditedProjects,
  planOf,
  projectWith,
  rally,
  sourceFile,
} from '../../../test/support/projects';
import { createProject, type Project } from '../project';
import { changeScore, setWinner } from '../score/edits';
import { parseTime } from '../parse-time';
import { makeCut } from '../timeline/cut';
import { applyRallies, leaveOutClip } from '../timeline/edits';
import { writeYouTubeChapters } from './chapters';

function expectYouTubeToAccept(project: Project) {
  const text = writeYouTubeChapters(planOf(project));
  const starts = text
    .trimEnd()
    .split('\n')
    .map((line) => parseTime(line.split(' ')[0]!));
  const ends = [...starts.slice(1), makeCut(project).durationMs];
  expect(starts[0]).toBe(0);
  expect(starts.length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...starts.map((start, n) => ends[n]! - start))).toBeGreaterThanOrEqual(10_000);
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(5000);
  expect(text).not.toMatch(/[<>]/);
}

describe('chapters', () => {
  it("are on the reel's clock, and keep their numbers when a rally is left out", () => {
    const project = leaveOutClip(projectWith([10, 20], [40, 45], [70, 80]), 'c2');
    expect(planOf(project).chapters).toEqual([
      { startMs: 0, title: 'Rally 1' },
      { startMs: 15_000, title: 'Rally 3' },
    ]);
  });

  it("for YouTube share a line where a rally is too short for one's own", () => {
    const project = projectWith([10, 12], [30, 32], [50, 60], [80, 90], [110, 112]);
    expect(writeYouTubeChapters(planOf(project))).toBe(
      '0:00 Rallies 1-2\n0:14 Rally 3\n0:29 Rallies 4-5\n',
    );
  });

  it('for YouTube are refused for a reel that cannot have three', () => {
    expect(() => writeYouTubeChapters(planOf(projectWith([10, 20], [40, 50])))).toThrow(
      'too short',
    );
  });

  it("meet YouTube's rules after any edits", () => {
    let checked = 0;
    holdsForEditedProjects((project) => {
      const apart = makeCut(project).segments.filter(
        ({ startMs, endMs, clipIds }) => endMs - startMs >= 12_000 && clipIds.length,
      );
      if (new Set(apart.map(({ clipIds }) => clipIds[0])).size < 4) return;
      expectYouTubeToAccept(project);
      checked++;
    });
    expect(checked).toBeGreaterThan(20);
  });

  it('fit a YouTube description for a long match with long names', () => {
    const sources = [sourceFile({ durationMs: 7_200_000 })] as const;
    const rallies = Array.from({ length: 230 }, (_, n) => rally(10 + 30 * n, 20 + 30 * n));
    const match = applyRallies(createProject({ id: 'p', name: 'M', sources, now: 0 }), rallies);
    const teams = ['<Волейбольный клуб>', '東京バレーボールクラブ'] as const;
    const scored = setWinner(changeScore(match, { enabled: true, teams }), 'c1', 'A');
    expect(writeYouTubeChapters(planOf(scored))).toContain('Волейбольный клуб');
    expectYouTubeToAccept(scored);
  });
});
