import { expect, it, vi } from 'vitest';
import { matchOf } from '../../test/support/matches';
import { projectWith } from '../../test/support/projects';
import type { Project } from '../core/project';
import { playerFromText, STANDARD_PLAYS, type Tag } from '../core/tags';
import { toggleTag } from '../core/timeline/annotations';
import { leaveOutClip, starClip } from '../core/timeline/edits';
import { addTerm, select, type Term } from './only';
import { byteSize } from './reel-options';
import { note } from './terminal';

vi.mock('./terminal');

const [maya, zoe, kill] = [playerFromText('Maya, 12'), playerFromText('Zoe'), STANDARD_PLAYS[0]!];
const TAGS: [string, Tag][] = [
  ['c1', maya],
  ['c2', maya],
  ['c2', kill],
  ['c3', zoe],
  ['c3', kill],
  ['c6', maya],
];
const scored = matchOf('ABBAAB', { teams: ['Owls', 'Hawks'] });
const match = leaveOutClip(
  TAGS.reduce((project, [id, tag]) => toggleTag(project, id, tag), starClip(scored, 'c4', true)),
  'c6',
);
const selected = (typed: string, project: Project = match) =>
  select(
    project,
    typed.split(' ').reduce((terms: Term[], text) => addTerm(text, terms), []),
  );

it.each([
  ['starred', 'c4'],
  ['tag:maya', 'c1 c2 c6'],
  ['tag:12 tag:KILL', 'c2'],
  ['tag:maya tag:zoe', 'c1 c2 c3 c6'],
  ['rally:6 rally:2', 'c2 c6'],
  ['set:1 won:owls', 'c1 c4 c5'],
  ['lost:B served:Hawks', 'c4'],
])('selects %s', (typed, clipIds) => expect(selected(typed).clipIds.join(' ')).toBe(clipIds));

it('says when it includes a rally that was left out of the reel', () => {
  selected('tag:maya');
  expect(note).toHaveBeenLastCalledWith("Included 1 rally that the project's own reel leaves out.");
});

it('takes a reel of one player to be hers', () => {
  expect([selected('tag:12 tag:kill').player, selected('tag:12 tag:zoe').player]).toEqual([
    maya,
    null,
  ]);
});

it.each([
  ['tag:Mia', /The tags are "Maya, 12", "Kill", "Zoe"\./],
  ['won:Eagles', /The teams are "Owls" \(A\) and "Hawks" \(B\)/],
  ['set:2', /no set 2, only set 1\./],
  ['rally:7', /It has 6 rallies/],
  ['won:A lost:A', /No rally meets --only won:A lost:A\.$/],
  ['tag:maya served:A won:B tag:maya starred', /No rally meets/],
  ['set:one', /a number from 1/],
  ['match.mp4', /A recording goes before --only/],
])('refuses %s', (typed, why) => expect(() => selected(typed)).toThrow(why));

it('says that a winner needs a score', () => {
  expect(() => selected('won:A', projectWith([10, 20]))).toThrow(/needs a score/);
});

it('reads a size with its unit', () => {
  const sizes = ['16MB', '16 mb', '1.5G', '500kB', '8MiB', '250000'].map(byteSize);
  expect(sizes).toEqual([16e6, 16e6, 1.5e9, 5e5, 2 ** 23, 250_000]);
  for (const text of ['16', '0MB', '-1MB', 'MB', '1e9TB'])
    expect(() => byteSize(text)).toThrow(/its unit/);
});
