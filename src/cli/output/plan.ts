import { constants } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import type { FormatName } from '../../core/formats';
import { CommandError, fileError } from '../errors';
import { destinationOf, identify } from './paths';
import { digestOfRecordings, isUnchanged, readReceipt } from './receipts';

const VIDEO_KINDS = ['reel', 'sample', 'conversion'] as const;
/** An output replaces only one of its own kind: a reel never takes a converted recording's place. */
export type OutputKind = (typeof VIDEO_KINDS)[number] | FormatName | 'project';

/** The option that names an output, where that is not `--` and its kind. */
export const OPTION_OF: Partial<Record<OutputKind, string>> = {
  reel: '-o',
  sample: '-o',
  conversion: '-o',
  editList: '--edit-list',
  project: '--save-project',
};

export interface WantedOutput {
  /** As the user typed it. */
  readonly path: string;
  readonly kind: OutputKind;
}

/** An output that may be written. */
export interface Output extends WantedOutput {
  readonly destination: string;
  /** For its receipt. */
  readonly madeFrom: string;
  /** Whether that still holds. A long export gives others time to put a file there, or edit it. */
  isStillFree(): Promise<boolean>;
}

export interface OutputRules {
  readonly recordings: readonly string[];
  readonly otherInputs?: readonly string[];
  readonly force?: boolean;
}

const VIDEO_NAME = /\.(mp4|m4v|mov|mkv|webm|m2?ts|ts|avi)$/i;
const FORCE_ADVICE = 'Choose another name, or add --force to replace it';

/** Why the existing file must stay. Null if VolleyReel wrote it, and nobody has changed it. */
export async function whyProtected({ path, kind }: WantedOutput): Promise<string | null> {
  const receipt = await readReceipt(path);
  if (!receipt) return 'it exists, and VolleyReel has no record of writing it';
  if (receipt.kind !== kind) return 'it exists, and was written for another purpose';
  return (await isUnchanged(path, receipt)) ? null : 'it was changed after VolleyReel wrote it';
}

/** Names the slip that most often points an output at an existing file. */
function likelySlip({ path, kind }: WantedOutput): string {
  const option = OPTION_OF[kind] ?? `--${kind}`;
  if (VIDEO_NAME.test(path) && kind !== 'sample') {
    return `If it is a recording to read, give ${option} a name of its own before it. `;
  }
  if (kind !== 'editList') return '';
  return 'Here --edit-list writes a new list. To make a reel from this one, use "volleyreel export". ';
}

const isVideo = (kind: OutputKind): boolean => VIDEO_KINDS.some((video) => video === kind);

/** What is wrong with the name itself. */
function nameProblem({ path, kind }: WantedOutput): string | null {
  if (path.startsWith('--')) return 'that looks like an option. Put a file name before it';
  const extension = extname(path);
  if (!isVideo(kind) && VIDEO_NAME.test(path)) {
    return `that is a video's name, and this output is text. Give it a name that does not end in ${extension}`;
  }
  const namesOtherFormat = /^\.(?!mp4$|m4v$)([a-z][a-z\d]{1,5}|3gp)$/i.test(extension);
  if (!isVideo(kind) || !namesOtherFormat) return null;
  return `VolleyReel writes MP4 video, not ${extension}. End the name in .mp4`;
}

/** Changes with any write to the file, and when another takes its place. Null if there is none. */
async function revisionOf(path: string): Promise<string | null> {
  const stats = await stat(path, { bigint: true }).catch(() => null);
  return stats && [stats.ino, stats.size, stats.mtimeNs, stats.ctimeNs].join();
}

/**
 * Refuses, before any work is done, outputs that cannot be written or would destroy something.
 * `force` gives up existing files, but never an input.
 */
export async function planOutputs<const T extends readonly WantedOutput[]>(
  wanted: T,
  { recordings, otherInputs = [], force = false }: OutputRules,
): Promise<{ [Index in keyof T]: T[Index] & Output }> {
  const inputIds = new Set(await Promise.all([...recordings, ...otherInputs].map(identify)));
  inputIds.delete(null);
  const madeFrom = await digestOfRecordings(recordings);
  const taken = new Set<string>();

  async function occupantProblem(output: WantedOutput): Promise<string | null> {
    const existing = await stat(output.path).catch(() => null);
    if (existing ? !existing.isFile() : /(^|[\\/])$/.test(output.path)) {
      return 'that is not the name of an ordinary file. Give a file name, such as reel.mp4';
    }
    if (!existing) return null;
    if (inputIds.has(await identify(output.path))) {
      return 'it is one of the input files, which not even --force replaces. Choose another name';
    }
    const why = force ? null : await whyProtected(output);
    return why && `${why}. ${likelySlip(output)}${FORCE_ADVICE}`;
  }

  async function plan(output: WantedOutput): Promise<Output> {
    const refuse = (why: string): Error =>
      new CommandError(`Cannot write "${output.path}": ${why}.`);
    const revision = await revisionOf(output.path);
    const problem = (await occupantProblem(output)) ?? nameProblem(output);
    if (problem) throw refuse(problem);

    const destination = await destinationOf(output.path);
    // Most drives do not tell such names apart.
    const folded = destination.normalize().toLowerCase();
    if (taken.has(folded)) throw refuse('it is named for two outputs. Give each its own name');
    taken.add(folded);
    await access(dirname(destination), constants.W_OK);
    if (revision) await access(destination, constants.W_OK);

    const isStillFree = async (): Promise<boolean> =>
      (await revisionOf(destination)) === revision ||
      !(await occupantProblem({ ...output, path: destination }));
    return { ...output, destination, madeFrom, isStillFree };
  }

  const outputs: Output[] = [];
  for (const output of wanted) {
    outputs.push(
      await plan(output).catch((error: unknown) => {
        throw fileError(error, 'write', output.path);
      }),
    );
  }
  return outputs as { [Index in keyof T]: T[Index] & Output };
}
