import { expect, it } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import { searchProjects, sortProjects } from './project-list';

const listed = (name: string, updatedAt: number, recordedAt: number | null, file = 'a.mp4') => ({
  name,
  updatedAt,
  createdAt: 5,
  sources: [sourceFile({ name: file, recordedAt })] as const,
});
const ALL = [
  listed('Match 10', 1, 7),
  listed('match 9', 1, 3, 'GX010009.MP4'),
  listed('Finale à Montréal (2)', 2, null),
];
const names = (projects: typeof ALL): string[] => projects.map(({ name }) => name);

it('finds every word in the name or the file, whatever the case and accents', () => {
  expect(names(searchProjects(ALL, ' montreal FINALE (2'))).toEqual(['Finale à Montréal (2)']);
  expect(names(searchProjects(ALL, 'match gx01'))).toEqual(['match 9']);
  expect(searchProjects(ALL, '')).toEqual(ALL);
});

it('sorts by the last edit, by the day of play and by name, with numbers in order', () => {
  expect(names(sortProjects(ALL, 'edited'))).toEqual([ALL[2]!.name, 'match 9', 'Match 10']);
  expect(names(sortProjects(ALL, 'recorded'))).toEqual(['Match 10', ALL[2]!.name, 'match 9']);
  expect(names(sortProjects(ALL.slice(0, 2), 'name'))).toEqual(['match 9', 'Match 10']);
});
