import { existsSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { CommandError } from './errors';
import { digestOfRecordings, isUnchanged, readReceipt } from './output/receipts';
import { note } from './terminal';

/** Does what a Unix shell would have done, since Windows' shells pass `*.MP4` on as it is. */
async function expand(argument: string): Promise<string[]> {
  if (!/[*?]|\[.+\]/.test(argument) || existsSync(argument)) return [argument];
  const { glob, escapePath } = await import('tinyglobby');
  const typed = process.platform === 'win32' ? argument.replaceAll('\\', '/') : argument;
  // Brackets are more often part of a name, as in "Final (U16)/*.MP4", than of a pattern.
  const starsOnly = typed.replace(/[^*?/]+/g, (text) => escapePath(text));
  for (const caseSensitiveMatch of [true, false]) {
    for (const pattern of [starsOnly, typed]) {
      const options = { caseSensitiveMatch, expandDirectories: false, absolute: isAbsolute(typed) };
      const found = await glob(pattern, options);
      if (found.length) return found.sort();
    }
  }
  throw new CommandError(`No file matches "${argument}". Check the folder and name.`);
}

/** The second time, `cut *.mp4 -o reel.mp4` lists the first time's reel among the recordings. */
async function withoutTheirOutputs(paths: readonly string[]): Promise<string[]> {
  const receipts = await Promise.all(paths.map(readReceipt));
  const isRecording = (_path: string, index: number): boolean =>
    ['sample', 'conversion', undefined].includes(receipts[index]?.kind);
  // Reels alone may be joined.
  if (!paths.some(isRecording)) return [...paths];
  const kept: string[] = [];
  for (const [index, path] of paths.entries()) {
    const receipt = isRecording(path, index) ? null : receipts[index];
    if (receipt && (await isUnchanged(path, receipt))) {
      note(`Skipped "${path}": VolleyReel made it. To use it as a recording, give a copy of it.`);
    } else {
      kept.push(path);
    }
  }
  return kept;
}

/** The files that a command's FILE arguments stand for. */
export async function listInputs(args: readonly string[]): Promise<string[]> {
  const paths = (await Promise.all(args.map(expand))).flat();
  return paths.length > 1 ? withoutTheirOutputs(paths) : paths;
}

/** A recording given together with its converted copy would put every rally in the reel twice. */
export async function withoutConvertedOriginals(paths: readonly string[]): Promise<string[]> {
  const copies = new Map<string, string>();
  for (const path of paths) {
    const receipt = await readReceipt(path);
    if (receipt?.kind !== 'conversion' || paths.length === 1) continue;
    if (await isUnchanged(path, receipt)) copies.set(receipt.madeFrom, path);
  }
  const kept: string[] = [];
  for (const path of paths) {
    const copy = copies.get(await digestOfRecordings([path]));
    if (copy) note(`Skipped "${path}": its converted copy "${copy}" is used.`);
    else kept.push(path);
  }
  return kept;
}
