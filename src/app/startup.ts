import { i18n } from '../core/i18n';
import { throwWorded } from '../store/failures';
import { Library } from '../store/library';
import { announceJobs } from './announce-jobs';
import { openNewProject } from './open-new-project';
import { installation } from './platform/installation';
import { outputs } from './platform/outputs';
import { recordings } from './platform/recordings';
import { recordIdsOf } from './state/export-job';
import { saveExportRecord } from './state/exports';
import { superviseJobs, useJobs } from './state/jobs';
import { startJournal } from './state/journal';
import { notify, notifyError } from './state/notices';
import { attachLibrary, useSaving } from './state/saving';
import { useSettings } from './state/settings';
import { restoreJobs } from './state/stored-jobs';

/** For the exports that were cut short and are not back in the queue. */
async function failInterruptedExports(library: Library): Promise<void> {
  const { jobs } = useJobs.getState();
  const restored = jobs.flatMap((job) => (job.kind === 'export' ? recordIdsOf(job.details) : []));
  for (const record of await library.runningExports()) {
    if (restored.includes(record.id)) continue;
    if (record.targetUri) await outputs.discard({ uri: record.targetUri, name: record.targetName });
    await saveExportRecord({ ...record, status: 'failed', error: { id: 'closedDuringExport' } });
  }
}

const sourceUris = async (library: Library): Promise<string[]> =>
  (await library.listProjects()).flatMap(({ sources }) => sources.map(({ uri }) => uri));

function warnWhileUnsaved(): void {
  let stopWarning: (() => void) | undefined;
  useSaving.subscribe(({ problem }) => {
    stopWarning?.();
    stopWarning = problem === null ? undefined : installation.warnOnClose();
  });
}

/** Readies all that the screens rely on. `onWait` tells that another tab has the app open. */
export async function startUp(onWait: () => void): Promise<void> {
  // First, since a new version may be what it takes to start.
  installation.onUpdate((restart) =>
    notify(i18n.t('A new version of VolleyReel is ready.'), {
      label: i18n.t({ id: 'Restart (the app)', message: 'Restart' }),
      onPress: restart,
    }),
  );
  const library = await Library.open(await installation.openDatabase(onWait).catch(throwWorded));
  attachLibrary(library);
  warnWhileUnsaved();
  superviseJobs();
  announceJobs();
  useSettings.setState(await library.loadSettings());
  await startJournal(installation);
  await restoreJobs();
  await failInterruptedExports(library);
  recordings.deleteCopiesBut?.(await sourceUris(library));
  void outputs.tidyUp?.();
  recordings.onShared?.((files) => {
    notify(i18n.t('Getting the shared video. A long one can take a minute.'));
    files.then(openNewProject, notifyError);
  });
}
