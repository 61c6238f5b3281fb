import { existsSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { hasCode, ReelError } from '../core/errors';
import { countOf } from '../core/format';
import type { Project } from '../core/project';
import { asMatch, openFiles } from '../jobs/sources';
import { withoutConvertedOriginals } from './inputs';
import { openLedger, type Ledger, type LedgerEntry } from './ledger';
import { namedFile, projectOf } from './match';
import { freePath } from './output/paths';
import { planOutputs, whyProtected, type Output } from './output/plan';
import { crashedPaths, report } from './process/supervised';
import { note, print, sayError } from './terminal';
import type { Workspace } from './workspace';

export interface Batch {
  readonly folder: string;
  /** Ends each reel's name, so that highlights never take a whole reel's place. */
  readonly variant: string;
  /** Every option that shapes a reel. */
  readonly settings: string;
  readonly force?: boolean;
  cut(project: Project, reel: Output): Promise<void>;
}

function entryFor(project: Project, { entries }: Ledger, batch: Batch): LedgerEntry {
  const { folder, variant, settings } = batch;
  const recording = `${project.sources[0].size}-${project.sources[0].headHash}`;
  const own = entries.filter((entry) => entry.recording === recording);
  const known =
    own.find((entry) => entry.settings === settings) ??
    own.find((entry) => entry.variant === variant);
  if (known) return known;
  const path = freePath(join(folder, `${project.name}-${variant}.mp4`), (candidate) =>
    entries.some(({ reel }) => reel.toLowerCase() === basename(candidate).toLowerCase()),
  );
  const entry = { recording, reel: basename(path), variant, settings: null };
  entries.push(entry);
  return entry;
}

/** Cuts one match unless its reel is there already. `inputs` are the files of the whole batch. */
async function cutUnlessDone(
  project: Project,
  inputs: readonly string[],
  ledger: Ledger,
  batch: Batch,
): Promise<'made' | 'done'> {
  const { folder, settings, force } = batch;
  const entry = entryFor(project, ledger, batch);
  const wanted = { path: join(folder, entry.reel), kind: 'reel' } as const;
  const exists = existsSync(wanted.path);
  if (exists && entry.settings === settings && !(force && (await whyProtected(wanted)))) {
    print(`Already done: ${wanted.path}`);
    return 'done';
  }
  const recordings = [project.sources[0].uri];
  const [reel] = await planOutputs([wanted], { recordings, otherInputs: inputs, force });
  if (exists) note(`Cutting again, with these options, in place of "${reel.path}".`);
  entry.settings = null;
  await ledger.save();
  await batch.cut(project, reel);
  entry.settings = settings;
  await ledger.save();
  return 'made';
}

/** Cuts each file as a match of its own, passing over those that are done and those that fail. */
export async function cutEach(
  paths: readonly string[],
  batch: Batch,
  { engine }: Workspace,
): Promise<void> {
  if (existsSync(batch.folder) && !statSync(batch.folder).isDirectory()) {
    const message = `With --each, -o names a folder for the reels, and "${batch.folder}" is a file.`;
    throw new ReelError('invalid', message);
  }
  const ledger = await openLedger(batch.folder);
  const isOurs = (path: string): boolean =>
    resolve(path) === resolve(batch.folder) ||
    ledger.entries.some(({ reel }) => resolve(batch.folder, reel) === resolve(path));
  for (const path of paths.filter(isOurs)) note(`Skipped "${path}": VolleyReel writes there.`);
  const inputs = paths.filter((path) => !isOurs(path));
  const opened = await openFiles(engine, (await withoutConvertedOriginals(inputs)).map(namedFile));
  opened.skipped.forEach(note);
  const matches = inputs.flatMap((path) => {
    const video = opened.videos.find(({ uri }) => uri === resolve(path));
    const failure = opened.failed.find(({ file }) => file.uri === resolve(path));
    return video || failure ? { path, video, failure } : [];
  });

  const counts = { made: 0, done: 0 };
  const failed = [...crashedPaths];
  for (const [index, { path, video, failure }] of matches.entries()) {
    if (crashedPaths.includes(path)) continue;
    print(`[${index + 1}/${matches.length}] ${path}`);
    report({ type: 'reading', paths: [path], canBeSkipped: true });
    try {
      if (!video) throw failure?.error;
      counts[await cutUnlessDone(projectOf(asMatch([video])), inputs, ledger, batch)]++;
    } catch (error) {
      if (hasCode(error, 'cancelled')) throw error;
      sayError(error);
      failed.push(path);
    }
  }

  const made = countOf(counts.made, 'reel');
  print(`${made} made, ${counts.done} already done, ${failed.length} failed.`);
  if (failed.length) throw new ReelError('badFile', `Not cut: ${failed.join(', ')}`);
}
