import { readProjectFile } from '../../core/formats/project-file';
import { i18n } from '../../core/i18n';
import { createProject, type Project } from '../../core/project';
import { copyName } from '../../core/project-name';
import type { Sources } from '../../core/source';
import { tagsIn } from '../../core/timeline/annotations';
import { openSources } from '../../jobs/sources';
import type { ProjectSummary, StoredAnalysis } from '../../store/library';
import type { FileKind } from '../platform/contract';
import { engine } from '../platform/engine';
import { installation } from '../platform/installation';
import { outputs } from '../platform/outputs';
import { recordings } from '../platform/recordings';
import { queueAnalysis } from './analysis-job';
import { newId } from './ids';
import { jobQueue } from './jobs';
import { closeProject, currentProject, isOpen, recordFor, showProject, type Edit } from './project';
import { library } from './saving';
import { useSettings } from './settings';
import { releaseUnused, relink } from './sources';
import { eraseProject, listProjects, readAnalysis, readProject } from './stored-projects';
import { rememberTags } from './tags';

export const PROJECT_FILE: FileKind = {
  get label() {
    return i18n.t('VolleyReel project');
  },
  extension: 'json',
  mimeType: 'application/json',
};

async function store(project: Project, analysis: StoredAnalysis | null): Promise<void> {
  await library().saveProject(project);
  if (analysis) await library().saveAnalysis(project.id, analysis);
  installation.keepData();
}

async function add(project: Project, analysis: StoredAnalysis | null): Promise<void> {
  await store(project, analysis);
  showProject(project, analysis);
}

/**
 * Stores a new project made from another, with that one's rally curve, and does not open it. The two
 * share the recording and its cached features. `change` may set anything but the id and the dates.
 */
export async function copyProject(id: string, change: Edit): Promise<Project> {
  const now = Date.now();
  const changed = change(await readProject(id));
  const copy = { ...changed, id: newId(), analysing: false, createdAt: now, updatedAt: now };
  await store(copy, await readAnalysis(id));
  return copy;
}

/** Stores a new project, and opens it. */
export function startProject(name: string, sources: Sources, simulated = false): Promise<void> {
  const start = { id: newId(), name, sources, now: Date.now(), simulated };
  return add(createProject(start, useSettings.getState()), null);
}

/** Stores a project for each match, and queues their analyses in this order. None is opened. */
export async function analyseMatches(
  matches: readonly Pick<Project, 'name' | 'sources'>[],
): Promise<void> {
  const [now, settings] = [Date.now(), useSettings.getState()];
  const projects = matches.map(({ name, sources }) => ({
    ...createProject({ id: newId(), name: name.trim(), sources, now }, settings),
    analysing: true,
  }));
  await library().addProjects(projects);
  installation.keepData();
  for (const project of projects) queueAnalysis(project);
}

export async function startSample(): Promise<void> {
  const sources = await openSources(engine, [await recordings.sample()]);
  await startProject(i18n.t('Sample match'), sources, true);
}

/** Asks for a project file, and opens it as a new project. False if the user chose none. */
export async function importProject(): Promise<boolean> {
  const file = await outputs.openDocument(PROJECT_FILE);
  if (!file) return false;
  const { project, ...analysis } = readProjectFile(file.name, file.bytes, newId());
  // It may have been saved in the middle of an analysis, whose job did not travel with it.
  await add(
    { ...project, analysing: false, updatedAt: Date.now() },
    analysis.curve.length ? analysis : null,
  );
  rememberTags(tagsIn(project));
  if (currentProject().simulated) {
    // Another release may ship another sample. The project then asks for its file like any other.
    await relink([await recordings.sample()]).catch(() => undefined);
  }
  return true;
}

export async function renameProject(id: string, name: string): Promise<void> {
  await recordFor(id, { name, updatedAt: Date.now() });
  jobQueue.rename(id, name);
}

/** Stores a copy of a project with all its edits. The recording itself is not copied. */
export async function duplicateProject(id: string): Promise<Project> {
  const taken = (await listProjects()).map(({ name }) => name);
  return copyProject(id, (project) => ({ ...project, name: copyName(project.name, taken) }));
}

/** Removes the app's own data. The recording is the user's, and stays. */
export async function deleteProject({ id, sources }: ProjectSummary): Promise<void> {
  await jobQueue.removeAll(id);
  const exports = await library().listExports(id);
  await eraseProject(id);
  if (isOpen(id)) closeProject();
  await releaseUnused(sources);
  for (const { targetUri } of exports) if (targetUri) await outputs.forget(targetUri);
}
