import { ReelError } from '../../core/errors';
import type { Project } from '../../core/project';
import type { ReelSpec } from '../../core/reel/spec';
import { isUnfinished, type Job, type Work } from '../../jobs/job';
import type { ExportRecord } from '../../store/library';
import type { Target } from '../platform/contract';
import { outputs } from '../platform/outputs';
import { exportOrderSchema, type ExportOrder, type OrderedFile } from './export-order';
import { newExportRecord, noteReplacedReels, saveExportRecord } from './exports';
import { freeName } from './file-names';
import { newId } from './ids';
import { enqueue, jobQueue, jobsOf, useJobs } from './jobs';
import { notifyError, reasonFor } from './notices';
import { library } from './saving';
import { readProject } from './stored-projects';
import { writeReels, type WrittenFile } from './write-reels';

export interface WrittenReels {
  readonly order: ExportOrder;
  readonly files: readonly WrittenFile[];
  /**
   * The name of the file, or of the folder of several. Null while the user has not said where they
   * go. They can be shared all the same.
   */
  readonly savedAs: string | null;
}

export const targetsOf = ({ files }: Pick<WrittenReels | ExportOrder, 'files'>): Target[] =>
  files.map(({ target }) => target);

/** A project lists its earlier exports. A saved reel does not. */
async function record(order: ExportOrder, facts: Partial<ExportRecord>): Promise<void> {
  if (order.subject !== 'project') return;
  const { id, createdAt, projects, files } = order;
  const [{ target }, ...others] = files;
  const running = newExportRecord(projects[0], {
    kind: 'mp4',
    targetName: others.length ? `${target.name} (+${others.length})` : target.name,
    targetUri: target.uri,
    status: 'running',
  });
  await saveExportRecord({ ...running, id, createdAt, ...facts });
}

/** A reel counts as exported only once it has been saved somewhere. */
const recordWritten = ({ order, files, savedAs }: WrittenReels): Promise<void> =>
  record(order, {
    durationMs: files.reduce((sum, { durationMs }) => sum + durationMs, 0),
    status: savedAs === null ? 'unsaved' : 'done',
    ...(savedAs && files.length === 1 && { targetName: savedAs }),
  });

const handOver = (order: ExportOrder): Promise<string | null> =>
  order.files.length > 1 && outputs.finishAll
    ? outputs.finishAll(targetsOf(order))
    : outputs.finish(order.files[0].target);

/** Asks again where finished reels are to go. */
export async function saveReels(written: WrittenReels): Promise<WrittenReels> {
  const saved = { ...written, savedAs: await handOver(written.order) };
  await recordWritten(saved);
  return saved;
}

const targetsOfJobs = (isWanted: (job: Job) => boolean): Target[] =>
  useJobs
    .getState()
    .jobs.filter((job) => job.kind === 'export' && isWanted(job))
    .flatMap(({ details }) => targetsOf(details as ExportOrder));

/** The app's own copies that must stay: those being written, and those yet to be seen or shared. */
export const targetsInUse = (): Target[] => targetsOfJobs(({ phase }) => phase !== 'failed');

/** A recording may have been found again, at another address, since the order was given. */
const relinked = async (project: Project): Promise<Project> => ({
  ...project,
  sources: (await readProject(project.id)).sources,
});

/** What the queue does with an order. Running it again begins its files anew. */
function exportWork(order: ExportOrder): Work<WrittenReels> {
  const targets = targetsOf(order);
  const [first, ...rest] = order.projects;
  return {
    resumable: false,
    async run(control) {
      const projects = await Promise.all([relinked(first), ...rest.map(relinked)]);
      return { order, files: await writeReels(projects, order.files, control), savedAs: null };
    },
    async deliver(written) {
      // Reels that could not be handed over are whole all the same, and can be saved elsewhere.
      const savedAs = await handOver(order).catch((error: unknown) => (notifyError(error), null));
      return { ...written, savedAs };
    },
    keep: recordWritten,
    async abandon(end) {
      for (const target of targets) await outputs.discard(target);
      const error = end.phase === 'failed' ? reasonFor(end.error) : null;
      await record(order, { status: end.phase, error });
    },
    output: {
      isLocked: async () => (await outputs.isLocked?.(targets)) ?? false,
      unlock: async () => outputs.unlock?.(targets),
    },
  };
}

/** Rebuilds an export from its stored order. It throws if that cannot be read. */
export const restoreExport = (details: unknown): Work<WrittenReels> =>
  exportWork(exportOrderSchema.parse(details));

/** The records that a stored order will settle by itself. */
export function recordIdsOf(details: unknown): string[] {
  const order = exportOrderSchema.pick({ id: true }).safeParse(details);
  return order.success ? [order.data.id] : [];
}

/** Asks where a reel is to go, sparing the files of other exports. */
async function chooseTarget(wantedName: string): Promise<Target | null> {
  const busy = targetsOfJobs(isUnfinished);
  const finished = (await library().finishedReels()).map((reel) => reel.targetName);
  const name = freeName(wantedName, [...finished, ...busy.map((it) => it.name)]);
  const target = await outputs.chooseTarget(name, targetsInUse());
  if (!target) return null;
  for (const other of busy) {
    if (!(await outputs.hasReplaced(target, other))) continue;
    await outputs.forget(target.uri);
    throw new ReelError('invalid', { id: 'targetInUse', name: target.name });
  }
  await noteReplacedReels(target);
  return target;
}

export interface WantedFile {
  readonly name: string;
  readonly spec: ReelSpec;
}

/** Asks, in one dialog, where the files are to go, and queues their export. */
export async function startExport(
  subject: Pick<ExportOrder, 'subject' | 'subjectId' | 'name' | 'projects'>,
  wanted: readonly WantedFile[],
): Promise<void> {
  const names = wanted.map(({ name }) => name);
  const targets =
    names.length > 1
      ? await outputs.chooseTargets?.(names, targetsInUse())
      : [await chooseTarget(names[0] ?? '')];
  const [first, ...rest] = wanted.flatMap(({ spec }, index): OrderedFile[] => {
    const target = targets?.[index];
    return target ? [{ spec, target }] : [];
  });
  if (!first) return;
  const order: ExportOrder = {
    ...subject,
    id: newId(),
    files: [first, ...rest],
    createdAt: Date.now(),
  };
  // Stored first, so that a crash leaves a trace to tidy.
  await record(order, {});
  for (const { id } of jobsOf(order.subjectId, 'export')) jobQueue.remove(id);
  enqueue(
    {
      kind: 'export',
      owner: { kind: order.subject, id: order.subjectId },
      name: order.name,
      projectIds: order.projects.map(({ id }) => id),
      details: order,
    },
    exportWork(order),
  );
}
