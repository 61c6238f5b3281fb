// A receipt says that VolleyReel wrote a file, where, and with what content. Receipts are kept
// apart from the cache, which users may clear, and outside the files, since text has no room for one.
import envPaths from 'env-paths';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, realpath, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { fileError } from '../errors';

const receiptSchema = z.object({
  /** An `OutputKind`. */
  kind: z.string(),
  /** The `digestOfRecordings` of the recordings that it was made from. */
  madeFrom: z.string(),
  size: z.int(),
  sha256: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const digestOf = (text: string): string => createHash('sha256').update(text).digest('hex');

const receiptsFolder = (): string =>
  join(process.env.VOLLEYREEL_DATA || envPaths('volleyreel', { suffix: '' }).data, 'receipts');

const receiptPath = (destination: string): string =>
  join(receiptsFolder(), `${digestOf(destination)}.json`);

/** Tells one set of recordings from another. Paths alone do not: the next card reuses them. */
export async function digestOfRecordings(paths: readonly string[]): Promise<string> {
  const describe = async (path: string): Promise<string> => {
    const { size, mtimeMs } = await stat(path);
    return [size, mtimeMs, await realpath(path)].join();
  };
  const described = await Promise.all(paths.map((path) => describe(path).catch(() => path)));
  return digestOf(JSON.stringify(described.sort()));
}

export async function contentOf(path: string): Promise<Pick<Receipt, 'size' | 'sha256'>> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 2 ** 20 }), hash);
  return { size: (await stat(path)).size, sha256: hash.digest('hex') };
}

/** Null where VolleyReel wrote nothing. A damaged receipt counts as none, which protects the file. */
export const readReceipt = (path: string): Promise<Receipt | null> =>
  realpath(path)
    .then((destination) => readFile(receiptPath(destination), 'utf8'))
    .then((text) => receiptSchema.parse(JSON.parse(text)))
    .catch(() => null);

/** Reads the whole file, since a program that edits it can keep its size and date. */
export const isUnchanged = async (path: string, receipt: Receipt): Promise<boolean> =>
  (await stat(path)).size === receipt.size && (await contentOf(path)).sha256 === receipt.sha256;

export async function keepReceipt(path: string, receipt: Receipt): Promise<void> {
  try {
    await mkdir(receiptsFolder(), { recursive: true, mode: 0o700 });
    await writeFile(receiptPath(await realpath(path)), JSON.stringify(receipt));
  } catch (error) {
    throw fileError(error, 'write', receiptsFolder());
  }
}
