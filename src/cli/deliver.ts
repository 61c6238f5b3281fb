import { pathToFileURL } from 'node:url';
import type { MatchFeatures } from '../core/detection/types';
import { formatBytes } from '../core/format';
import { FORMATS, type FormatName } from '../core/formats';
import { chaptersOf } from '../core/formats/chapters';
import { followPlay } from '../core/highlights/pan';
import type { Project } from '../core/project';
import { isCropped } from '../core/reel';
import { listScore } from '../core/score/edit-list';
import { durationOf } from '../core/source';
import { formatTime } from '../core/time';
import { makeCut, type Cut } from '../core/timeline/cut';
import { exportReel, type Reel } from '../jobs/export';
import { gatherFeatures } from '../jobs/features';
import { loadNodePainter } from '../media/scoreboard/node';
import { drawOverlay } from '../media/scoreboard/overlay';
import type { ReelOptions } from './arguments';
import { openTarget, writeText } from './output';
import { print, say, withProgress } from './terminal';
import type { Workspace } from './workspace';

const askedFormats = (options: ReelOptions): { name: FormatName; path: string }[] =>
  (Object.keys(FORMATS) as FormatName[]).flatMap((name) => {
    const path = options[name];
    return path === undefined ? [] : { name, path };
  });

export const outputPaths = (options: ReelOptions): string[] => [
  options.output,
  ...askedFormats(options).map(({ path }) => path),
];

async function featuresOf(project: Project, cut: Cut, space: Workspace): Promise<MatchFeatures> {
  const { features } = await withProgress('Following the play', (onProgress) =>
    gatherFeatures(project.sources, cut.segments, space, { signal: space.signal, onProgress }),
  );
  return features;
}

const scoreboardOf =
  (project: Project, cut: Cut): Reel['overlay'] =>
  async (size) =>
    drawOverlay(listScore(project), cut.segments, size, await loadNodePainter());

/** Writes a project's reel and the other files asked for, and sums up what was written. */
export async function deliver(
  project: Project,
  options: ReelOptions,
  workspace: Workspace,
  features?: MatchFeatures,
): Promise<void> {
  const { sources } = project;
  const cut = makeCut(project);
  // A format may refuse this project, which should be known before the long part, not after it.
  const texts = askedFormats(options).map(({ name, path }) => ({
    path,
    label: FORMATS[name].label,
    text: FORMATS[name].write(project, (file) => pathToFileURL(file.uri).href),
  }));
  const pan =
    options.vertical && isCropped(sources[0], 'vertical')
      ? followPlay(project, features ?? (await featuresOf(project, cut, workspace)))
      : null;

  const { resolution, fast = false } = options;
  const reel = {
    sources,
    cut,
    resolution,
    fast,
    pan,
    chapters: chaptersOf(project),
    overlay: options.overlay ? scoreboardOf(project, cut) : null,
  };
  const target = await openTarget(options.output);
  const { bytes, durationMs, width, height, notFastBecause } = await withProgress(
    'Exporting',
    (onProgress) =>
      exportReel(reel, workspace.engine, target, { signal: workspace.signal, onProgress }),
  );
  if (notFastBecause) say(`note: Exported the ordinary way. ${notFastBecause}`);
  const shortened = `${formatTime(durationOf(sources))} to ${formatTime(durationMs)}`;
  print(`Reel: ${options.output} (${shortened}, ${width}x${height}, ${formatBytes(bytes)})`);

  for (const { path, label, text } of texts) {
    await writeText(path, text);
    print(`${label}: ${path}`);
  }
}
