import { ReelError } from '../../core/errors';
import type { Project } from '../../core/project';
import type { ReelSpec } from '../../core/reel/spec';
import { exportReel } from '../../jobs/export';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import type { ExportResult } from '../../media/engine';
import type { ExportRecord } from '../../store/library';
import type { Target } from '../platform/contract';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { outputs } from '../platform/outputs';
import { loadPainter } from '../platform/painter';
import { newExportRecord, noteReplacedReels, saveExportRecord } from './exports';
import { reelNameFor } from './file-names';
import { queue, useJobs } from './jobs';
import { notifyError, reasonFor } from './notices';
import { library } from './saving';

export interface WrittenReel extends ExportResult {
  readonly target: Target;
  readonly record: ExportRecord;
  /** Null while the user has not said where it goes. It can be shared all the same. */
  readonly savedAs: string | null;
}

/** A reel counts as exported only once it has been saved somewhere. */
const recordReel = ({ record, durationMs, savedAs }: WrittenReel): Promise<void> =>
  saveExportRecord({
    ...record,
    durationMs,
    status: savedAs === null ? 'unsaved' : 'done',
    targetName: savedAs ?? record.targetName,
  });

/** Asks again where a finished reel is to go. */
export async function saveReel(reel: WrittenReel): Promise<WrittenReel> {
  const saved = { ...reel, savedAs: await outputs.finish(reel.target) };
  await recordReel(saved);
  return saved;
}

/** Asks where a reel is to go, sparing the files of other projects' exports. */
async function chooseTarget(project: Project, { shape }: ReelSpec): Promise<Target | null> {
  const unfinished = (await library().runningExports()).map(
    ({ targetUri, targetName }): Target => ({ uri: targetUri ?? '', name: targetName }),
  );
  const unseen = useJobs
    .getState()
    .jobs.flatMap((job) =>
      job.kind === 'export' && job.phase === 'done' ? job.result.target : [],
    );
  const finished = (await library().finishedReels()).map((reel) => reel.targetName);

  const kind = `${shape === 'vertical' ? 'vertical ' : ''}${project.highlights ? 'highlights' : 'reel'}`;
  const name = reelNameFor(project.name, kind, [...finished, ...unfinished.map((it) => it.name)]);
  const target = await outputs.chooseTarget(name, [...unfinished, ...unseen]);
  for (const other of unfinished) {
    if (!target || !(await outputs.hasReplaced(target, other))) continue;
    await outputs.forget(target.uri);
    throw new ReelError('invalid', { id: 'targetInUse', name: target.name });
  }
  return target;
}

/** Asks where the reel is to go, and queues its export. Later edits do not reach that reel. */
export async function startExport(project: Project, spec: ReelSpec): Promise<void> {
  const target = await chooseTarget(project, spec);
  if (!target) return;
  // Stored first, so that a crash leaves a trace to tidy.
  const record = newExportRecord(project, {
    kind: 'mp4',
    targetName: target.name,
    targetUri: target.uri,
    status: 'running',
  });
  await saveExportRecord(record);
  await noteReplacedReels(target);

  queue.add('export', project, {
    resumable: false,
    async run(control) {
      let savedAs: string | null = null;
      const destination = {
        uri: target.uri,
        freeBytes: () => outputs.freeBytes(target),
        // A reel that could not be handed over is whole all the same, and can be saved elsewhere.
        finish: () => outputs.finish(target).then((name) => void (savedAs = name), notifyError),
        discard: () => outputs.discard(target),
      };
      const order = { projects: [project], spec, target: destination } as const;
      const result = await withUnchangedSources(
        project.sources,
        { engine, cache: featureStore },
        (tools) => exportReel(order, { ...tools, loadPainter }, control),
      );
      return { ...result, target, record, savedAs };
    },
    keep: recordReel,
    async abandon(end) {
      await outputs.discard(target);
      const error = end.phase === 'failed' ? reasonFor(end.error) : null;
      await saveExportRecord({ ...record, status: end.phase, error });
    },
  });
}
