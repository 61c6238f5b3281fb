import { pathToFileURL } from 'node:url';
import type { MatchFeatures } from '../core/detection/types';
import { formatBytes } from '../core/format';
import { FORMATS, type FormatName } from '../core/formats';
import { word } from '../core/messages';
import { wordExportDamage } from '../core/messages/recording-notes';
import type { Project } from '../core/project';
import { planOf } from '../core/reel/plan';
import { needsFeatures } from '../core/reel/spec';
import { durationOf } from '../core/source';
import { formatTime } from '../core/time';
import { makeCut, type Cut } from '../core/timeline/cut';
import { exportReel } from '../jobs/export';
import { gatherFeatures } from '../jobs/features';
import { loadNodePainter } from '../media/graphics/node';
import type { ReelOptions } from './arguments';
import { planOutputs, type Output, type OutputRules } from './output/plan';
import { openTarget, writeText } from './output/target';
import { note, print, withProgress } from './terminal';
import type { Workspace } from './workspace';

/** Where a reel and the files for other tools go. */
export interface ReelOutputs {
  readonly reel: Output;
  readonly texts: readonly (Output & { readonly kind: FormatName })[];
}

export async function planReelOutputs(
  options: ReelOptions,
  inputs: Omit<OutputRules, 'force'>,
): Promise<ReelOutputs> {
  const asked = (Object.keys(FORMATS) as FormatName[]).flatMap((kind) => {
    const path = options[kind];
    return path === undefined ? [] : { kind, path };
  });
  const [reel, ...texts] = await planOutputs([{ path: options.output, kind: 'reel' }, ...asked], {
    ...inputs,
    force: options.force,
  });
  return { reel, texts };
}

async function featuresOf(project: Project, cut: Cut, space: Workspace): Promise<MatchFeatures> {
  const { features } = await withProgress('Following the play', (onProgress) =>
    gatherFeatures(project.sources, cut.segments, space, { signal: space.signal, onProgress }),
  );
  return features;
}

/** Writes a project's reel and the other files asked for, and sums up what was written. */
export async function deliver(
  project: Project,
  options: ReelOptions,
  outputs: ReelOutputs,
  workspace: Workspace,
  features?: MatchFeatures,
): Promise<void> {
  const { sources } = project;
  const cut = makeCut(project);
  // A format may refuse this project, which should be known before the long part, not after it.
  const texts = outputs.texts.map((output) => ({
    output,
    text: FORMATS[output.kind].write(
      project,
      planOf(project),
      (file) => pathToFileURL(file.uri).href,
    ),
  }));
  const { resolution, fast, overlay: scoreboard = false } = options;
  const shape = options.vertical ? 'vertical' : 'wide';
  if (needsFeatures(project, { shape })) features ??= await featuresOf(project, cut, workspace);
  const plan = planOf(project, { resolution, shape, fast, scoreboard }, features);
  const reel = { plan, loadPainter: loadNodePainter };
  const target = openTarget(outputs.reel);
  const { bytes, durationMs, width, height, notFastBecause, damaged } = await withProgress(
    'Exporting',
    (onProgress) =>
      exportReel(reel, workspace.engine, target, { signal: workspace.signal, onProgress }),
  );
  if (notFastBecause) note(`Exported the ordinary way. ${word(notFastBecause)}`);
  const damage = wordExportDamage(damaged);
  if (damage) note(damage);
  const shortened = `${formatTime(durationOf(sources))} to ${formatTime(durationMs)}`;
  print(`Reel: ${outputs.reel.path} (${shortened}, ${width}x${height}, ${formatBytes(bytes)})`);

  for (const { output, text } of texts) {
    await writeText(output, text);
    print(`${FORMATS[output.kind].label}: ${output.path}`);
  }
}
