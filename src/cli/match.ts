import { readFile, stat } from 'node:fs/promises';
import { basename, parse, resolve } from 'node:path';
import { ReelError } from '../core/errors';
import { checkDocumentSize } from '../core/formats/document';
import { readEditList, type EditList } from '../core/formats/edit-list';
import { createProject, type Project } from '../core/project';
import { durationOf } from '../core/source';
import { overlaps } from '../core/span';
import { formatSpan } from '../core/time';
import { addIgnored, gameSpan, setGameRange } from '../core/timeline/range';
import { analyse, type Analysis } from '../jobs/analysis';
import { openSources } from '../jobs/sources';
import type { AnalysisOptions } from './arguments';
import { fileError } from './file-errors';
import { say, withProgress } from './terminal';
import type { Workspace } from './workspace';

/** A project that lives for one command. Its files keep the order they were given in. */
export async function openMatch(paths: readonly string[], { engine }: Workspace): Promise<Project> {
  const files = paths.map((path) => ({ uri: resolve(path), name: basename(path) }));
  const sources = await openSources(engine, files);
  return createProject({ id: '', name: parse(sources[0].name).name, sources, now: Date.now() });
}

export function withRanges(whole: Project, options: AnalysisOptions): Project {
  const { from = 0, to = durationOf(whole.sources), ignore = [], court = null } = options;
  let project = setGameRange(whole, { startMs: from, endMs: to });
  for (const range of ignore) {
    project = addIgnored(project, range);
    // A slip such as 5:00:00 for 5:00 would otherwise leave in what was meant to stay out.
    if (!overlaps(range, gameSpan(whole))) {
      throw new ReelError(
        'invalid',
        `--ignore ${formatSpan(range)} lies after the recording's end.`,
      );
    }
  }
  return { ...project, court };
}

export async function analyseMatch(project: Project, workspace: Workspace): Promise<Analysis> {
  const analysis = await withProgress('Finding rallies', (onProgress) =>
    analyse(project, workspace, { signal: workspace.signal, onProgress }),
  );
  for (const span of analysis.damaged) {
    say(`note: The video is damaged at ${formatSpan(span)}. That stretch was passed over.`);
  }
  if (analysis.cacheProblem) say(`note: The analysis was not cached. ${analysis.cacheProblem}`);
  return analysis;
}

export async function loadEditList(path: string, project: Project): Promise<EditList> {
  try {
    checkDocumentSize(path, (await stat(path)).size);
    return readEditList(path, await readFile(path), project.sources);
  } catch (error) {
    throw fileError(error, 'read', path);
  }
}

export const NO_RALLIES =
  'No rallies were found. The ball must be in view: film from behind the court or beside it, ' +
  'with the whole net in the picture. With several courts in view, try --court.';
