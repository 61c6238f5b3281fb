import { basename, parse, resolve } from 'node:path';
import { skippedByName } from '../core/companion-files';
import type { EditList } from '../core/formats/edit-list';
import { wordRecordingNotes } from '../core/messages/recording-notes';
import { createProject, type Project } from '../core/project';
import { durationOf, type Sources } from '../core/source';
import { overlaps } from '../core/span';
import { formatSpan } from '../core/time';
import { addIgnored, gameSpan, setGameRange } from '../core/timeline/range';
import { analyse, type Analysis } from '../jobs/analysis';
import { asMatch, checkFileCount, openFiles, type NamedFile } from '../jobs/sources';
import type { AnalysisOptions, MatchOptions } from './arguments';
import { CommandError } from './errors';
import { describeQuality } from './findings';
import { withoutConvertedOriginals } from './inputs';
import { orderParts } from './order';
import { report } from './process/supervised';
import { note, withProgress } from './terminal';
import type { Workspace } from './workspace';

export const namedFile = (path: string): NamedFile => ({
  uri: resolve(path),
  name: basename(path),
});

/** A project that lives for one command. Says what its recordings' owner should know. */
export function projectOf(sources: Sources): Project {
  wordRecordingNotes(sources).forEach(note);
  return createProject({ id: '', name: parse(sources[0].name).name, sources, now: Date.now() });
}

/** Probes the parts of one match, in the order given, leaving out the camera's other files. */
export async function openSources(
  paths: readonly string[],
  { engine }: Workspace,
): Promise<Sources> {
  const files = (await withoutConvertedOriginals(paths)).map(namedFile);
  checkFileCount(files.filter((file) => !skippedByName(file, files)).length);
  report({ type: 'reading', paths });
  const { videos, skipped, failed } = await openFiles(engine, files);
  if (failed[0]) throw failed[0].error;
  const parts = asMatch(videos);
  skipped.forEach(note);
  report({ type: 'reading', paths: parts.map(({ uri }) => uri) });
  return parts;
}

/** An edit list's times hold only for the order of files that it was made with. */
export const matchOf = (parts: Sources, options: MatchOptions, list?: EditList): Project =>
  projectOf(options.keepOrder ? parts : orderParts(parts, list));

export function withRanges(whole: Project, options: AnalysisOptions): Project {
  const { from = 0, to = durationOf(whole.sources), ignore = [], court = null } = options;
  let project = setGameRange(whole, { startMs: from, endMs: to });
  for (const range of ignore) {
    project = addIgnored(project, range);
    // A slip such as 5:00:00 for 5:00 would otherwise leave in what was meant to stay out.
    if (!overlaps(range, gameSpan(whole))) {
      throw new CommandError(`--ignore ${formatSpan(range)} lies after the recording's end.`);
    }
  }
  return { ...project, court };
}

export async function analyseMatch(project: Project, workspace: Workspace): Promise<Analysis> {
  const analysis = await withProgress(workspace.signal, (control) =>
    analyse(project, workspace, control),
  );
  for (const span of analysis.damaged) {
    note(`The video is damaged at ${formatSpan(span)}. That stretch was passed over.`);
  }
  if (analysis.cacheProblem)
    note(`The analysis was not kept for next time. ${analysis.cacheProblem}`);
  describeQuality(analysis.quality).forEach(note);
  return analysis;
}
