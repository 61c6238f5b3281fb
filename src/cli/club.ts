import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { z } from 'zod';
import { hasCode, ReelError } from '../core/errors';
import { countOf } from '../core/format';
import type { Project } from '../core/project';
import { fileError } from './file-errors';
import { openMatch } from './match';
import { writeText } from './output';
import { print, sayError } from './terminal';
import type { Workspace } from './workspace';

/**
 * Records which recording each reel in the folder came from. Names alone cannot tell what is done:
 * every camera card has a GX010001.MP4.
 */
const LEDGER = '.volleyreel.json';
const ledgerSchema = z.array(
  z.object({
    recording: z.string(),
    reel: z.string().refine((name) => name === basename(name)),
    /** The options that it was cut with; null until the reel is whole. */
    settings: z.string().nullable(),
  }),
);
type Ledger = z.infer<typeof ledgerSchema>;

/** A lost or damaged ledger only means that matches are cut again, under new names. */
const readLedger = (folder: string): Promise<Ledger> =>
  readFile(join(folder, LEDGER), 'utf8')
    .then((text) => ledgerSchema.parse(JSON.parse(text)))
    .catch(() => []);

function entryFor(project: Project, ledger: Ledger, folder: string): Ledger[number] {
  const recording = `${project.sources[0].size}-${project.sources[0].headHash}`;
  const known = ledger.find((entry) => entry.recording === recording);
  if (known) return known;
  for (let count = 1; ; count++) {
    const reel = `${project.name}-reel${count > 1 ? `-${count}` : ''}.mp4`;
    if (existsSync(join(folder, reel)) || ledger.some((entry) => entry.reel === reel)) continue;
    const entry = { recording, reel, settings: null };
    ledger.push(entry);
    return entry;
  }
}

/** Cuts each file as a match of its own, passing over those that are done and those that fail. */
export async function cutEach(
  paths: readonly string[],
  { folder, settings }: { folder: string; settings: string },
  workspace: Workspace,
  cutOne: (project: Project, output: string) => Promise<void>,
): Promise<void> {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw fileError(error, 'write', folder);
  });
  const ledger = await readLedger(folder);
  const save = (): Promise<void> => writeText(join(folder, LEDGER), JSON.stringify(ledger));
  const isOurReel = (path: string): boolean =>
    resolve(dirname(path)) === resolve(folder) &&
    ledger.some(({ reel }) => reel === basename(path));
  const matches = paths.filter((path) => !isOurReel(path));
  const failed: string[] = [];
  let skipped = 0;

  for (const [index, path] of matches.entries()) {
    print(`[${index + 1}/${matches.length}] ${path}`);
    try {
      const project = await openMatch([path], workspace);
      const entry = entryFor(project, ledger, folder);
      const output = join(folder, entry.reel);
      if (entry.settings === settings && existsSync(output)) {
        print(`Already done: ${output}`);
        skipped++;
        continue;
      }
      entry.settings = null;
      await save();
      await cutOne(project, output);
      entry.settings = settings;
      await save();
    } catch (error) {
      if (hasCode(error, 'cancelled')) throw error;
      sayError(error);
      failed.push(path);
    }
  }

  const made = countOf(matches.length - skipped - failed.length, 'reel');
  print(`${made} made, ${skipped} already done, ${failed.length} failed.`);
  if (failed.length) throw new ReelError('badFile', `Not cut: ${failed.join(', ')}`);
}
