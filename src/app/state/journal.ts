import { z } from 'zod';
import { PROJECT_VERSION, upgradeProject } from '../../core/formats/project-upgrades';
import { projectSchema, type Project } from '../../core/project';
import { settingsSchema, type Settings } from '../../core/settings';
import type { Installation } from '../platform/contract';
import { library, useSaving } from './saving';
import { changeSettings, unsavedSettings } from './settings';
import { storeProject, unsavedProjects } from './stored-projects';

/*
 * An edit shows at once, and reaches the database a moment later. To lose nothing in between, its
 * project also goes into the platform's journal, where it stays until the database has caught up.
 * So do the settings.
 */

const journalSchema = z.object({
  version: z.int(),
  projects: z.array(z.unknown()),
  settings: settingsSchema.optional(),
});

function parse(text: string | null): { projects: Project[]; settings?: Settings } {
  try {
    const json: unknown = JSON.parse(text ?? '');
    // A journal of version 1 is one bare project.
    const { version = 1, projects = [json], settings } = journalSchema.safeParse(json).data ?? {};
    const upgraded = projects.map((project) => upgradeProject(project, version));
    return { projects: projectSchema.array().parse(upgraded), settings };
  } catch {
    return { projects: [] };
  }
}

/** Stores what the journal holds from last time, and keeps the journal from here on. */
export async function startJournal({ journal }: Pick<Installation, 'journal'>): Promise<void> {
  if (!journal) return;
  const existing = new Set((await library().listProjects()).map(({ id }) => id));
  const left = parse(journal.read());
  const storing = left.projects.filter(({ id }) => existing.has(id)).map(storeProject);
  if (left.settings) changeSettings(left.settings);

  let noted: readonly object[] = [];
  useSaving.subscribe(() => {
    const [projects, settings] = [unsavedProjects(), unsavedSettings()];
    const unsaved = settings ? [...projects, settings] : projects;
    const same = unsaved.length === noted.length && unsaved.every((it, at) => it === noted[at]);
    noted = unsaved;
    if (!unsaved.length) journal.clear();
    else if (!same) journal.write(JSON.stringify({ version: PROJECT_VERSION, projects, settings }));
  });
  await Promise.all(storing);
}
