// The folder that `--separate` fills with a file for each rally.
import { constants, existsSync } from 'node:fs';
import { access, mkdir, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { CommandError, fileError } from '../errors';
import { planOutputs, type Output, type OutputRules } from './plan';
import { readReceipt } from './receipts';

type Named = { readonly name: string };

export interface OutputFolder {
  /** As the user typed it. */
  readonly path: string;
  /** Makes the folder, and checks these files in it as any outputs are checked. */
  plan<File extends Named>(files: readonly File[]): Promise<(File & { output: Output })[]>;
}

/** Refuses, before any work is done, a folder that cannot be written. It is not made until it is needed. */
export async function planFolder(path: string, rules: OutputRules): Promise<OutputFolder> {
  const refuse = (error: unknown): Promise<never> =>
    Promise.reject(fileError(error, 'write', path));
  let nearest = resolve(path);
  while (!existsSync(nearest)) nearest = dirname(nearest);
  const isFileName = !existsSync(path) && /^$|^--|\.mp4$/i.test(path);
  if (isFileName || !(await stat(nearest)).isDirectory()) {
    throw new CommandError(
      `With --separate, -o names a folder for the rallies, and "${path}" is not one.`,
    );
  }
  await access(nearest, constants.W_OK).catch(refuse);

  async function plan<File extends Named>(
    files: readonly File[],
  ): Promise<(File & { output: Output })[]> {
    await mkdir(path, { recursive: true }).catch(refuse);
    const wanted = files.map(
      (file) => ({ kind: 'reel', path: join(path, file.name), file }) as const,
    );
    const outputs = await planOutputs(wanted, rules);
    // The user did not choose these names, and the next card's recording may be called the same.
    for (const output of rules.force ? [] : outputs) {
      const receipt = await readReceipt(output.path);
      if (!receipt || receipt.madeFrom === output.madeFrom) continue;
      throw new CommandError(
        `Cannot write "${output.path}": it was cut from another recording. Choose another folder, or add --force to replace it.`,
      );
    }
    return outputs.map((output) => ({ ...output.file, output }));
  }
  return { path, plan };
}
