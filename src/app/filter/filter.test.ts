import { expect, it, vi } from 'vitest';
import { matchOf, setOf } from '../../../test/support/matches';
import { filterRallies, NO_FILTER, type RallyFilter } from '../../core/filter';
import type { Project } from '../../core/project';
import { changeScore } from '../../core/score/edits';
import { pointsByClip } from '../../core/score/score';
import { toggleTag } from '../../core/timeline/annotations';
import { fromOtherSide, markOptions, scoreOptions } from './options';
import { summarise, wordCount } from './summary';
import { wordFilter } from './words';

vi.mock('../state/stored-projects', () => ({ storeProject() {} }));

const MAYA = { kind: 'player', name: 'Maya', number: '12' } as const;
const KILL = { kind: 'play', name: 'Kill' } as const;

const optionsOf = (project: Project, filter: RallyFilter) => [
  ...markOptions(project, filter),
  ...scoreOptions(project, filter),
];
const tapping = (project: Project, ...labels: string[]): RallyFilter =>
  labels.reduce(
    (filter, label) => optionsOf(project, filter).find((it) => it.label === label)!.toggled,
    NO_FILTER,
  );
const idsOf = (project: Project, filter: RallyFilter) =>
  filterRallies(project, filter).map(({ id }) => id);

it('tells won, lost, serving and receiving from our side, whichever that is', () => {
  // A serves first, and each winner serves next.
  const match = matchOf('ABBBAAB A');
  const lostOnReceive = tapping(match, 'Lost on receive');
  expect(idsOf(match, lostOnReceive)).toEqual(['c3', 'c4']);
  expect(tapping(match, 'Lost', 'Receiving')).toEqual(lostOnReceive);
  expect(wordFilter(match, tapping(match, 'Lost on receive', 'Won'))).toBe('Won on receive');
  expect(summarise(match, tapping(match, 'Lost on receive', 'Lost on receive'), null)).toBeNull();

  const theirs = { ...match, ourTeam: 'B' } as const;
  expect(wordFilter(theirs, fromOtherSide(lostOnReceive))).toBe('Lost on receive');
  expect(idsOf(theirs, fromOtherSide(lostOnReceive))).toEqual(['c1', 'c6']);
});

it('offers the tags in use, the sets of a longer match, and nothing that needs a missing score', () => {
  const match = toggleTag(toggleTag(matchOf(`${setOf(25, 3)}|ABA`), 'c30', KILL), 'c30', MAYA);
  const filter = tapping(match, 'Set 2', 'Kill', 'Maya, 12');
  expect([wordFilter(match, filter), idsOf(match, filter)]).toEqual([
    'Maya, 12 · Kill · Set 2',
    ['c30'],
  ]);
  const bare = toggleTag(changeScore(match, { enabled: false }), 'c30', KILL);
  expect(optionsOf(bare, NO_FILTER).map(({ label }) => label)).toEqual(['Starred', 'Maya, 12']);
  expect(optionsOf(bare, filter).at(-1)).toMatchObject({ label: 'Kill', isOn: true });
});

it('counts unchecked points only where the score chose the rallies', () => {
  // No serve follows the last rally, so nothing tells who won it.
  const match = toggleTag(matchOf('ABBA'), 'c4', KILL);
  expect(pointsByClip(match).get('c4')?.certainty).toBe('undecided');
  const said = (filter: RallyFilter) => wordCount(summarise(match, filter, null)!);
  expect(said(tapping(match, 'Receiving'))).toBe('2 rallies, 1 point unchecked');
  expect(said(tapping(match, 'Kill'))).toBe('1 rally');
  expect(summarise(match, { clipIds: ['c4'] }, 'Longest rally')).toEqual({
    words: 'Longest rally',
    count: 1,
    unchecked: 1,
  });
});
