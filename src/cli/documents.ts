// Edit lists and project files, as the command reads and writes them.
import { readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { checkDocumentSize } from '../core/formats/document';
import { readEditList, type EditList } from '../core/formats/edit-list';
import { readProjectFile, writeProjectFile } from '../core/formats/project-file';
import { word } from '../core/messages';
import { wordRecordingNotes } from '../core/messages/recording-notes';
import type { Project } from '../core/project';
import { defaultName } from '../core/project-name';
import { isSameRecording, type SourceFile, type Sources } from '../core/source';
import type { Analysis } from '../jobs/analysis';
import { asMatch } from '../jobs/sources';
import { CommandError, fileError } from './errors';
import { namedFile } from './match';
import type { Output } from './output/plan';
import { writeText } from './output/target';
import { note, print } from './terminal';
import type { Workspace } from './workspace';

async function readBytes(path: string): Promise<Uint8Array> {
  try {
    checkDocumentSize(path, (await stat(path)).size);
    return await readFile(path);
  } catch (error) {
    throw fileError(error, 'read', path);
  }
}

export async function loadEditList(path: string, sources: Sources): Promise<EditList> {
  const list = readEditList(path, await readBytes(path), sources);
  list.notes.map(word).forEach(note);
  return list;
}

/** Its sources have no address until `withRecordings` has found them. */
export const loadProject = async (path: string): Promise<Project> =>
  readProjectFile(path, await readBytes(path), '').project;

export async function saveProject(
  output: Output,
  project: Project,
  { curve, damaged }: Analysis,
  tell = print,
): Promise<void> {
  const name = defaultName(project.sources[0].name, '') || 'Match';
  await writeText(output, writeProjectFile({ project: { ...project, name }, curve, damaged }));
  tell(`Project file: ${output.path}`);
}

export async function listFolder(folder: string): Promise<string[]> {
  const names = await readdir(folder).catch((error: unknown) => {
    throw fileError(error, 'read', folder);
  });
  return names.sort().map((name) => join(folder, name));
}

/**
 * Finds the files of the project from `path` among those `given`, or else in its own folder. They
 * are known by their content, so they may have any name and order.
 */
export async function withRecordings(
  project: Project,
  path: string,
  given: readonly string[],
  { engine }: Workspace,
): Promise<Project> {
  const candidates = given.length ? given : await listFolder(dirname(path));
  async function find(wanted: SourceFile): Promise<SourceFile> {
    for (const candidate of candidates) {
      const stats = await stat(candidate).catch((error: unknown) => {
        if (given.length) throw fileError(error, 'read', candidate);
      });
      if (!stats?.isFile() || stats.size !== wanted.size) continue;
      const file = namedFile(candidate);
      const found = await engine.probe(file.uri);
      // The project's times count on the length that it was made with, which engines round differently.
      if (isSameRecording(found, wanted))
        return { ...found, ...file, durationMs: wanted.durationMs };
    }
    const where = given.length ? 'among the files given' : 'in its folder';
    throw new CommandError(
      `The recording of "${path}", "${wanted.name}", is not ${where}. Give the original or an exact copy, as in "volleyreel export FILE --project".`,
    );
  }
  const found: SourceFile[] = [];
  for (const file of project.sources) found.push(await find(file));
  const sources = asMatch(found);
  wordRecordingNotes(sources).forEach(note);
  return { ...project, sources };
}
