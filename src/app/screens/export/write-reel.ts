import { hasCode } from '../../../core/errors';
import { planOf } from '../../../core/reel/plan';
import type { ReelShape } from '../../../core/reel/size';
import { needsFeatures } from '../../../core/reel/spec';
import type { Resolution } from '../../../core/settings';
import { exportReel } from '../../../jobs/export';
import { checkUnchanged } from '../../../jobs/unchanged-sources';
import type { Control, ExportResult } from '../../../media/engine';
import type { ExportRecord } from '../../../store/library';
import type { Target } from '../../platform/contract';
import { engine } from '../../platform/engine';
import { outputs } from '../../platform/outputs';
import { loadPainter } from '../../platform/painter';
import { newExportRecord, noteReplacedReels, saveExportRecord } from '../../state/exports';
import { loadFeatures } from '../../state/features';
import { explain, notifyError } from '../../state/notices';
import { currentProject } from '../../state/project';

export interface ReelOptions {
  readonly resolution: Resolution;
  readonly shape: ReelShape;
  readonly fast: boolean;
}

export interface WrittenReel extends ExportResult {
  readonly target: Target;
  readonly record: ExportRecord;
  /** Null while the user has not said where it goes. It can be shared all the same. */
  readonly savedAs: string | null;
}

/** `following` works out a vertical reel's crop; it takes time only if the cache was cleared. */
export type Stage = 'following' | 'writing';

/** A reel counts as exported only once it has been saved somewhere. */
async function recorded(reel: WrittenReel): Promise<WrittenReel> {
  const { record, savedAs } = reel;
  const status = savedAs === null ? 'unsaved' : 'done';
  await saveExportRecord({ ...record, status, targetName: savedAs ?? record.targetName });
  return reel;
}

/** Asks again where a finished reel is to go. */
export const saveReel = async (reel: WrittenReel): Promise<WrittenReel> =>
  recorded({ ...reel, savedAs: await outputs.finish(reel.target) });

/** Exports the open project. Its record is stored first, so that a crash leaves a trace to tidy. */
export async function writeReel(
  target: Target,
  { resolution, shape, fast }: ReelOptions,
  controlFor: (stage: Stage) => Control,
): Promise<WrittenReel> {
  const project = currentProject();
  const { sources } = project;
  const started = newExportRecord({
    kind: 'mp4',
    targetName: target.name,
    targetUri: target.uri,
    status: 'running',
  });
  await saveExportRecord(started);

  try {
    await noteReplacedReels(target);
    await checkUnchanged(engine, sources);
    const features = needsFeatures(project, { shape })
      ? await loadFeatures(project, controlFor('following'))
      : undefined;
    const reel = { plan: planOf(project, { resolution, shape, fast }, features), loadPainter };
    let savedAs: string | null = null;
    const destination = {
      uri: target.uri,
      freeBytes: () => outputs.freeBytes(target),
      // A reel that could not be handed over is whole all the same, and can be saved elsewhere.
      finish: () => outputs.finish(target).then((name) => void (savedAs = name), notifyError),
      discard: () => outputs.discard(target),
    };
    const result = await exportReel(reel, engine, destination, controlFor('writing'));
    const { durationMs } = result;
    const record = { ...started, durationMs };
    return await recorded({ ...result, target, record, savedAs });
  } catch (error) {
    await outputs.discard(target);
    const status = hasCode(error, 'cancelled') ? 'cancelled' : 'failed';
    await saveExportRecord({ ...started, status, error: explain(error) });
    throw error;
  }
}
