// `--each`: many matches in one run, which passes over those that are done and those that fail.
import { existsSync, statSync } from 'node:fs';
import { basename, extname, join, parse, resolve } from 'node:path';
import { hasCode } from '../core/errors';
import { countOf } from '../core/format';
import type { Project } from '../core/project';
import type { SourceFile } from '../core/source';
import { asMatch, openFiles } from '../jobs/sources';
import type { Outputs } from './deliver';
import { CommandError } from './errors';
import { withoutConvertedOriginals } from './inputs';
import { openLedger, type Ledger, type LedgerEntry } from './ledger';
import { namedFile, projectOf } from './match';
import { planFolder } from './output/folder';
import { freePath } from './output/paths';
import { OPTION_OF, planOutputs, whyProtected } from './output/plan';
import { crashedPaths, report } from './process/supervised';
import { note, print, sayError } from './terminal';
import type { Workspace } from './workspace';

const NOUNS = { reel: 'reel', project: 'project file' } as const;
type Kind = keyof typeof NOUNS;

export interface Batch {
  readonly folders: Partial<Record<Kind, string>>;
  /** Ends each reel's name, so that highlights never take a whole reel's place. */
  readonly variant?: string;
  /** Each match gets a folder of rallies in place of its reel. */
  readonly separate?: boolean;
  /** Every option that shapes the outputs. */
  readonly settings: object;
  readonly force?: boolean;
  /** `outputs` holds only those that the match still lacks. */
  make(project: Project, outputs: Outputs): Promise<void>;
}

interface Match {
  /** Tells it from other matches, whatever their files are called. */
  readonly key: string;
  /** Begins the names of its outputs. */
  readonly name: string;
  /** Changes whenever the match is edited. */
  readonly version?: string;
  open(): Promise<Project>;
}

export interface BatchInput {
  readonly path: string;
  read(): Promise<Match>;
}

/** A folder that one kind of output goes into. */
interface Shelf {
  readonly kind: Kind;
  readonly folder: string;
  readonly ledger: Ledger;
}

export const keyOf = ({ size, headHash }: SourceFile): string => `${size}-${headHash}`;

async function openShelves({ folders }: Batch): Promise<Shelf[]> {
  const shelves: Shelf[] = [];
  for (const kind of ['reel', 'project'] as const) {
    const folder = folders[kind];
    if (folder === undefined) continue;
    if (existsSync(folder) && !statSync(folder).isDirectory()) {
      throw new CommandError(
        `With --each, ${OPTION_OF[kind]} names a folder for the ${NOUNS[kind]}s, and "${folder}" is a file.`,
      );
    }
    const opened = await openLedger(folder);
    const shared = shelves.find(({ ledger }) => ledger.path === opened.path)?.ledger;
    shelves.push({ kind, folder, ledger: shared ?? opened });
  }
  return shelves;
}

function entryFor(
  match: Match,
  { kind, folder, ledger }: Shelf,
  { variant = 'reel', separate }: Batch,
  settings: string,
): LedgerEntry {
  const { entries } = ledger;
  const name =
    kind === 'reel'
      ? `${match.name}-${variant}${separate ? '' : '.mp4'}`
      : `${match.name}.volleyreel.json`;
  const own = entries.filter(
    ({ recording, reel }) =>
      recording === match.key && (extname(reel) === '.json') === (kind === 'project'),
  );
  const known =
    own.find((entry) => entry.settings === settings) ??
    own.find((entry) => kind === 'project' || entry.variant === variant);
  if (known) return known;
  const path = freePath(join(folder, name), (candidate) =>
    entries.some(({ reel }) => reel.toLowerCase() === basename(candidate).toLowerCase()),
  );
  const entry = { recording: match.key, reel: basename(path), variant, settings: null };
  entries.push(entry);
  return entry;
}

/** Makes the outputs that a match lacks, and tells their kinds. `inputs` are the whole batch's. */
async function makeMissing(
  match: Match,
  inputs: readonly string[],
  shelves: readonly Shelf[],
  batch: Batch,
): Promise<Kind[]> {
  const { force } = batch;
  const settings = JSON.stringify(Object.entries(batch.settings).sort()) + (match.version ?? '');
  const missing: (Shelf & { path: string; entry: LedgerEntry })[] = [];
  for (const shelf of shelves) {
    const entry = entryFor(match, shelf, batch, settings);
    const wanted = { ...shelf, entry, path: join(shelf.folder, entry.reel) };
    const isDone = existsSync(wanted.path) && entry.settings === settings;
    if (isDone && !(force && (await whyProtected(wanted)))) print(`Already done: ${wanted.path}`);
    else missing.push(wanted);
  }
  if (!missing.length) return [];

  const project = await match.open();
  const recordings = project.sources.map(({ uri }) => uri);
  const rules = { recordings, otherInputs: inputs, force };
  const rallies = missing.find(({ kind }) => kind === 'reel' && batch.separate);
  const folder = rallies && (await planFolder(rallies.path, rules));
  const outputs = await planOutputs(
    missing.filter((wanted) => wanted !== rallies),
    rules,
  );
  for (const { path } of missing) {
    if (existsSync(path)) note(`Cutting again, with these options, in place of "${path}".`);
  }
  const mark = async (madeWith: string | null): Promise<void> => {
    for (const { entry, ledger } of missing) {
      entry.settings = madeWith;
      await ledger.save();
    }
  };
  await mark(null);
  await batch.make(project, {
    folder,
    ...Object.fromEntries(outputs.map((output) => [output.kind, output])),
  });
  await mark(settings);
  return missing.map(({ kind }) => kind);
}

/** Each of the recordings as a match of its own. */
export async function eachRecording(
  paths: readonly string[],
  { engine }: Workspace,
): Promise<BatchInput[]> {
  const opened = await openFiles(engine, (await withoutConvertedOriginals(paths)).map(namedFile));
  opened.skipped.forEach(note);
  return paths.flatMap((path) => {
    const video = opened.videos.find(({ uri }) => uri === resolve(path));
    const failure = opened.failed.find(({ file }) => file.uri === resolve(path));
    const read = async (): Promise<Match> => {
      if (!video) throw failure?.error;
      const open = async (): Promise<Project> => projectOf(asMatch([video]));
      return { key: keyOf(video), name: parse(video.name).name, open };
    };
    return video || failure ? { path, read } : [];
  });
}

/** `listMatches` gets those of `paths` that are not the batch's own outputs. */
export async function runBatch(
  paths: readonly string[],
  batch: Batch,
  listMatches: (paths: readonly string[]) => Promise<BatchInput[]>,
): Promise<void> {
  const shelves = await openShelves(batch);
  const isOurs = (path: string): boolean =>
    shelves.some(
      ({ folder, ledger }) =>
        resolve(path) === resolve(folder) ||
        ledger.entries.some(({ reel }) => resolve(folder, reel) === resolve(path)),
    );
  for (const path of paths.filter(isOurs)) note(`Skipped "${path}": VolleyReel writes there.`);
  const inputs = paths.filter((path) => !isOurs(path));
  const matches = await listMatches(inputs);

  const made: Kind[][] = [];
  const failed = [...crashedPaths];
  for (const [index, { path, read }] of matches.entries()) {
    if (crashedPaths.includes(path)) continue;
    print(`[${index + 1}/${matches.length}] ${path}`);
    report({ type: 'reading', paths: [path], canBeSkipped: true });
    try {
      made.push(await makeMissing(await read(), inputs, shelves, batch));
    } catch (error) {
      if (hasCode(error, 'cancelled')) throw error;
      sayError(error);
      failed.push(path);
    }
  }

  const counts = shelves.map(({ kind }) =>
    countOf(made.filter((kinds) => kinds.includes(kind)).length, NOUNS[kind]),
  );
  const done = made.filter((kinds) => !kinds.length).length;
  print(`${counts.join(' and ')} made, ${done} already done, ${failed.length} failed.`);
  if (failed.length) throw new CommandError(`Not cut: ${failed.join(', ')}`);
}
