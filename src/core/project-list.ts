import type { Project } from './project';
import { inNumberOrder } from './recording-order';

type Listed = Pick<Project, 'name' | 'sources' | 'createdAt' | 'updatedAt'>;

export type ProjectOrder = 'edited' | 'recorded' | 'name';

/** Without case or accents, so that "montreal" finds "Montréal". */
const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The projects whose names, or whose files' names, hold every word of `query`. */
export function searchProjects<T extends Listed>(projects: readonly T[], query: string): T[] {
  const words = plain(query).split(/\s+/);
  return projects.filter(({ name, sources }) => {
    const text = plain([name, ...sources.map((file) => file.name)].join('\n'));
    return words.every((word) => text.includes(word));
  });
}

const recordedAt = ({ sources, createdAt }: Listed): number => sources[0].recordedAt ?? createdAt;

/** The latest first, or from A to Z. Projects that were added together go by their names. */
export function sortProjects<T extends Listed>(projects: readonly T[], order: ProjectOrder): T[] {
  const timeOf = { edited: (it: Listed) => it.updatedAt, recorded: recordedAt, name: () => 0 }[
    order
  ];
  return projects
    .map((project) => ({
      project,
      time: timeOf(project),
      name: inNumberOrder(plain(project.name)),
    }))
    .sort((a, b) => b.time - a.time || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ project }) => project);
}
