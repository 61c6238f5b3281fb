import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { fileError } from './errors';
import { destinationOf, freePath } from './output/paths';
import { partialPathIn } from './output/target';
import { note } from './terminal';

const FILE_NAME = '.volleyreel.json';

const entrySchema = z.object({
  recording: z.string(),
  /** The name of the reel, or of the project file. */
  reel: z.string().refine((name) => name === basename(name)),
  /** What follows the recording's name in the reel's, such as "reel" or "best-180s". */
  variant: z.string().default('reel'),
  /** The options that it was cut with; null until the reel is whole. */
  settings: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof entrySchema>;

/**
 * Records which recording each output in a folder came from. Names alone cannot tell what is done:
 * every camera card has a GX010001.MP4.
 */
export interface Ledger {
  /** With links followed, so that two names for one folder give the same. */
  readonly path: string;
  readonly entries: LedgerEntry[];
  save(): Promise<void>;
}

async function readEntries(path: string): Promise<LedgerEntry[]> {
  if (!existsSync(path)) return [];
  const text = await readFile(path, 'utf8');
  try {
    return z.array(entrySchema).parse(JSON.parse(text));
  } catch {
    const aside = freePath(path);
    await rename(path, aside);
    note(`The list of finished reels cannot be read, so it was moved to "${aside}".`);
    return [];
  }
}

/** Makes the folder if need be. Without its ledger, matches are only cut again, under new names. */
export async function openLedger(folder: string): Promise<Ledger> {
  const path = join(folder, FILE_NAME);
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw fileError(error, 'write', folder);
  });
  const entries = await readEntries(path).catch((error: unknown) => {
    throw fileError(error, 'read', path);
  });
  return {
    path: await destinationOf(path),
    entries,
    async save() {
      const partial = partialPathIn(folder);
      try {
        await writeFile(partial, JSON.stringify(entries));
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw fileError(error, 'write', folder);
      }
    },
  };
}
