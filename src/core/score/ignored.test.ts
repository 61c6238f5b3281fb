import { describe, expect, it } from 'vitest';
import { matchOf, scriptOf, setOf, setScoresOf } from '../../../test/support/matches';
import type { Project } from '../project';
import type { Span } from '../span';
import { removeClip } from '../timeline/edits';
import { addIgnored, gameSpan, setGameRange } from '../timeline/range';
import { addPoint, setResult } from './edits';
import { scoreOf } from './score';

/** From just before one clip to just after another, by their indices. */
const around = ({ clips }: Project, first: number, last: number): Span => ({
  startMs: clips[first]!.rawStartMs - 5000,
  endMs: clips[last]!.rawEndMs + 5000,
});
const resultsOf = (project: Project) =>
  scoreOf(project).sets.map(({ result }) => result?.join('-'));

describe('the corrections of a set that is no longer in the game', () => {
  const match = matchOf([setOf(25, 20), setOf(18, 25), setOf(25, 21)].join('|'));
  const [first, second] = [around(match, 0, 44), around(match, 45, 87)];

  it('give its result to no other set', () => {
    const ended = setGameRange(setResult(match, 3, [25, 21]), around(match, 0, 87));
    expect(setScoresOf(ended)).toEqual(['25-20', '18-25']);
    const typed = setResult(match, 2, [18, 25]);
    const removed = match.clips.slice(45, 88).reduce((rest, { id }) => removeClip(rest, id), typed);
    const late = setGameRange(setResult(match, 1, [25, 20]), around(match, 45, 133));
    for (const project of [ended, addIgnored(typed, second), removed, late]) {
      expect(resultsOf(project)).toEqual([undefined, undefined]);
    }
  });

  it('give its added point to no other set', () => {
    const added = addPoint(match, match.clips[5]!.rawEndMs + 5000, 'B');
    const hidings = [
      (project: Project) => setGameRange(project, around(match, 45, 133)),
      (project: Project) => addIgnored(project, first),
    ];
    for (const hide of hidings) expect(scriptOf(hide(added))).toBe(scriptOf(hide(match)));
  });

  it('come back with it, whatever was typed meanwhile', () => {
    const alone = setGameRange(setResult(match, 1, [25, 20]), second);
    const whole = setGameRange(setResult(alone, 1, [18, 25]), gameSpan(match));
    expect(resultsOf(whole)).toEqual(['25-20', '18-25', undefined]);
  });
});

describe('the point before an ignored section', () => {
  const match = matchOf('AABABB');
  const pointOf = (project: Project, id: string) =>
    scoreOf(project).events.find((it) => it.id === id);

  it('goes by the serve of the rally that the section hides, and is to be checked', () => {
    const hidden = addIgnored(match, around(match, 2, 2));
    expect(pointOf(hidden, 'c2')).toMatchObject({ side: 'A', certainty: 'doubtful' });
    expect(pointOf(hidden, 'c1')).toMatchObject({ side: 'A', certainty: 'sure' });
  });

  it('is to be checked where the section was never analysed', () => {
    const paused = matchOf('AA.BABB');
    const { rawEndMs } = paused.clips[1]!;
    const ignored = addIgnored(paused, { startMs: rawEndMs + 5000, endMs: rawEndMs + 50_000 });
    const analysedIn = (spans: Span[]) => ({ ...ignored, analysed: { spans, court: null } });
    expect(pointOf(analysedIn([gameSpan(paused)]), 'c2')?.certainty).toBe('sure');
    const skipped = analysedIn([around(paused, 0, 1), around(paused, 2, 5)]);
    expect(pointOf(skipped, 'c2')).toMatchObject({ side: 'A', certainty: 'doubtful' });
  });

  it('can be followed by a point that is added deep inside the section', () => {
    const long = matchOf('AA.....BB');
    const { rawEndMs } = long.clips[1]!;
    const ignored = addIgnored(long, { startMs: rawEndMs + 5000, endMs: rawEndMs + 230_000 });
    expect(scoreOf(addPoint(ignored, rawEndMs + 120_000, 'B')).events).toHaveLength(5);
  });
});
