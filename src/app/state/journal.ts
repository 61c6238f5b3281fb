import { z } from 'zod';
import { PROJECT_VERSION, upgradeProject } from '../../core/formats/project-upgrades';
import { projectSchema, type Project } from '../../core/project';
import type { Installation } from '../platform/contract';
import { library, useSaving } from './saving';
import { storeProject, unsavedProjects } from './stored-projects';

/*
 * An edit shows at once, and reaches the database a moment later. To lose nothing in between, its
 * project also goes into the platform's journal, where it stays until the database has caught up.
 */

const journalSchema = z.object({ version: z.int(), projects: z.array(z.unknown()) });

function parse(text: string | null): Project[] {
  try {
    const json: unknown = JSON.parse(text ?? '');
    // A journal of version 1 is one bare project.
    const { version = 1, projects = [json] } = journalSchema.safeParse(json).data ?? {};
    return projects.map((project) => projectSchema.parse(upgradeProject(project, version)));
  } catch {
    return [];
  }
}

/** Stores what the journal holds from last time, and keeps the journal from here on. */
export async function startJournal({ journal }: Pick<Installation, 'journal'>): Promise<void> {
  if (!journal) return;
  const existing = new Set((await library().listProjects()).map(({ id }) => id));
  const left = parse(journal.read()).filter(({ id }) => existing.has(id));
  const storing = left.map(storeProject);

  let noted: readonly Project[] = [];
  useSaving.subscribe(() => {
    const projects = unsavedProjects();
    const same = projects.length === noted.length && projects.every((it, at) => it === noted[at]);
    noted = projects;
    if (!projects.length) journal.clear();
    else if (!same) journal.write(JSON.stringify({ version: PROJECT_VERSION, projects }));
  });
  await Promise.all(storing);
}
