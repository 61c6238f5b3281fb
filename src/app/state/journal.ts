import { projectSchema, type Project } from '../../core/project';
import type { Installation } from '../platform/contract';
import { useOpenProject } from './project';
import { library, save, useSaving } from './saving';

/*
 * An edit shows at once, and reaches the database a moment later. To lose nothing in between, the
 * open project also goes into the platform's journal, which stays until the database has caught up.
 */

function parse(text: string | null): Project | undefined {
  try {
    return projectSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** Stores what the journal holds from last time, and keeps the journal from here on. */
export async function startJournal({ journal }: Pick<Installation, 'journal'>): Promise<void> {
  if (!journal) return;
  let noted: Project | null = null;
  useSaving.subscribe(({ pending, problem }) => {
    const { project, beforeDrag } = useOpenProject.getState();
    const shown = beforeDrag ?? project;
    if (pending === 0 && problem === null) {
      noted = null;
      journal.clear();
    } else if (shown && shown !== noted) {
      noted = shown;
      journal.write(JSON.stringify(shown));
    }
  });

  const left = parse(journal.read());
  if (left && (await library().listProjects()).some(({ id }) => id === left.id)) {
    await save(left.id, (library) => library.saveProject(left));
  }
}
