import { create } from 'zustand';
import type { Project } from '../../core/project';
import type { ExportRecord } from '../../store/library';
import type { Target } from '../platform/contract';
import { outputs } from '../platform/outputs';
import { newId } from './ids';
import { cutFor } from './project';
import { library, save } from './saving';

/** Counts the changes to the stored records, so that a list of them knows when to read again. */
export const useExportChanges = create<number>(() => 0);

export function newExportRecord(
  project: Project,
  facts: Pick<ExportRecord, 'kind' | 'targetName' | 'targetUri' | 'status'>,
): ExportRecord {
  const { durationMs } = cutFor(project);
  return {
    id: newId(),
    projectId: project.id,
    durationMs,
    revision: project.revision,
    createdAt: Date.now(),
    error: null,
    ...facts,
  };
}

export async function saveExportRecord(record: ExportRecord): Promise<void> {
  await save(`${record.projectId} ${record.id}`, (library) => library.saveExport(record));
  useExportChanges.setState((count) => count + 1);
}

/** Corrects the record of any earlier reel, of whatever project, whose file `target` has taken. */
export async function noteReplacedReels(target: Target): Promise<void> {
  for (const reel of await library().finishedReels()) {
    const uri = reel.targetUri;
    if (!uri || !(await outputs.hasReplaced(target, { uri, name: reel.targetName }))) continue;
    await saveExportRecord({ ...reel, status: 'replaced' });
    await outputs.forget(uri);
  }
}
