import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { NO_SCORE } from '../../src/core/score/state';
import { commandIn } from '../support/cli';
import { ralliesOfScript, setOf } from '../support/matches';
import { tempDir } from '../support/media';
import { rally } from '../support/projects';

const folder = tempDir();
const { succeed, refuse } = commandIn(folder);

/** A version 1 file of 25-20, 18-25 and 25-21, with six false clips in set 1 and its result typed. */
function writeMatch(name: string): void {
  const file = JSON.parse(readFileSync('test/store/project-file-version-1.json', 'utf8'));
  const {
    sources,
    clips: [clip],
  } = file.project;
  const strays = [2, 9, 17, 24, 30, 38].map((after) => rally(25 * after + 1, 25 * after + 5));
  const rallies = ralliesOfScript([setOf(25, 20), setOf(18, 25), setOf(25, 21)].join('|'));
  const clips = [...rallies, ...strays].map(({ startMs, endMs, serve }, n) => ({
    ...clip,
    ...{ id: `c${n + 1}`, rawStartMs: startMs, rawEndMs: endMs, serve },
    ...{ kept: true, manualTrim: false, play: null },
  }));
  const results = [{ timeMs: 500_000, points: [25, 20] }];
  Object.assign(file.project, {
    sources: [{ ...sources[0], durationMs: 4_000_000 }],
    ...{ gameStartMs: 0, gameEndMs: 4_000_000, ignored: [], clips },
    score: { ...NO_SCORE, enabled: true, nearTeam: 'A', teams: ['Owls', 'Foxes'], results },
  });
  writeFileSync(join(folder, name), JSON.stringify(file));
}

describe('volleyreel stats', () => {
  it("prints a saved project's sets and teams, without its recording", async () => {
    writeMatch('match.json');
    const { stdout, stderr } = await succeed('stats', 'match.json', '--json');
    expect(JSON.parse(stdout)).toMatchObject({
      sets: [{ points: [25, 20] }, { points: [18, 25] }, { points: [25, 21] }],
      teams: [
        { name: 'Owls', points: 68, sideOutShare: expect.any(Number) },
        { name: 'Foxes', points: 66, sideOutShare: expect.any(Number) },
      ],
    });
    expect(stderr).toContain('Set 1: 6 rallies too many for 25–20.');
    const { stdout: text } = await succeed('stats', 'match.json');
    expect(text).toMatch(
      /\nSet 2\n.*Side-out +Break point +Longest run\n +18 +71% \(17 of 24\) +5% \(1 of 19\) +1 +Owls\n/,
    );
    expect(text).toMatch(
      /^Owls – Foxes\nSet 1: 25–20\nSet 2: 18–25\nSet 3: 25–21\nOwls: 68 points, side-out \d+%\n/,
    );
  });

  it('names a file that is no project', async () => {
    writeFileSync(join(folder, 'list.json'), '{"version":1,"segments":[]}');
    expect(await refuse('stats', 'list.json')).toContain('"list.json"');
  });
});
