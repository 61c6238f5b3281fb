import { z } from 'zod';

type Fields = Readonly<Record<string, unknown>>;

/** The stored status gives way to the facts that it is derived from. */
function toVersion2({ status, ...project }: Fields): Fields {
  const { gameStartMs: startMs, gameEndMs: endMs, court, clips } = project;
  const wasAnalysed =
    status === 'review' || status === 'exported' || (Array.isArray(clips) && clips.length > 0);
  return {
    ...project,
    analysing: status === 'analysing',
    // Version 1 did not note where an analysis had looked, so that is taken to be the game range.
    analysed: wasAnalysed ? { spans: [{ startMs, endMs }], court } : null,
    quality: null,
    highlights: null,
    revision: '',
  };
}

/** Clips gain tags, a note, spotlights and an aim, which their schema fills in where they are absent. */
const toVersion3 = (project: Fields): Fields => ({
  ...project,
  ourTeam: 'A',
  matchesSettled: false,
});

/** Entry `n` takes a project from version `n + 1` to the next. Add to the end; never edit one. */
const UPGRADES: readonly ((project: Fields) => Fields)[] = [toVersion2, toVersion3];

export const PROJECT_VERSION = UPGRADES.length + 1;

/** Gives a project's JSON of an earlier version today's shape. `projectSchema` has yet to check it. */
export function upgradeProject(json: unknown, version: number): unknown {
  const fields = z.record(z.string(), z.unknown()).safeParse(json).data;
  if (!fields) return json;
  return UPGRADES.slice(version - 1).reduce<Fields>((project, step) => step(project), fields);
}
