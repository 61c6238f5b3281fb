import { pathToFileURL } from 'node:url';
import type { MatchFeatures } from '../core/detection/types';
import { formatBytes } from '../core/format';
import { FORMATS, type FormatName } from '../core/formats';
import { word } from '../core/messages';
import { wordExportDamage } from '../core/messages/recording-notes';
import type { Project } from '../core/project';
import { planReel } from '../core/reel/plan';
import { specOf } from '../core/reel/spec';
import { durationOf } from '../core/source';
import { formatTime } from '../core/time';
import { exportReel } from '../jobs/export';
import type { ReelOptions } from './arguments';
import { planOutputs, type Output, type OutputRules } from './output/plan';
import { openTarget, writeText } from './output/target';
import { note, print, withProgress } from './terminal';
import type { Workspace } from './workspace';

/** Where a reel, the files for other tools and the project file go. */
export interface Outputs {
  readonly reel?: Output;
  readonly texts?: readonly (Output & { readonly kind: FormatName })[];
  readonly project?: Output;
}

/** Plans every output that the options name. */
export async function planNamedOutputs(
  options: Partial<ReelOptions> & { readonly saveProject?: string },
  inputs: Omit<OutputRules, 'force'>,
): Promise<Outputs> {
  const paths = { ...options, reel: options.output, project: options.saveProject };
  const kinds = ['reel', ...(Object.keys(FORMATS) as FormatName[]), 'project'] as const;
  const wanted = kinds.flatMap((kind) => {
    const path = paths[kind];
    return path === undefined ? [] : { kind, path };
  });
  const outputs = await planOutputs(wanted, { ...inputs, force: options.force });
  return {
    reel: outputs.find(({ kind }) => kind === 'reel'),
    texts: outputs.filter(
      (output): output is Output & { kind: FormatName } => output.kind in FORMATS,
    ),
    project: outputs.find(({ kind }) => kind === 'project'),
  };
}

/** Writes a project's reel, if one is asked for, and the files that go with it, and sums them up. */
export async function deliver(
  project: Project,
  { resolution, fast, vertical, overlay = false }: ReelOptions,
  { reel, texts = [] }: Outputs,
  workspace: Workspace,
  features?: MatchFeatures,
): Promise<void> {
  if (!reel) return;
  const shape = vertical ? 'vertical' : 'wide';
  const spec = specOf(project, { resolution, fast, shape, scoreboard: overlay });
  // A format may refuse this project, which should be known before the long part, not after it.
  const plan = planReel([project], spec);
  const written = texts.map((output) => ({
    output,
    text: FORMATS[output.kind].write(project, plan, (file) => pathToFileURL(file.uri).href),
  }));

  const order = {
    projects: [project],
    spec,
    features: features && new Map([[project.id, features]]),
    target: openTarget(reel),
  } as const;
  const { bytes, durationMs, width, height, notFastBecause, damaged } = await withProgress(
    workspace.signal,
    (control) => exportReel(order, workspace, control),
  );
  if (notFastBecause) note(`Exported the ordinary way. ${word(notFastBecause)}`);
  const damage = wordExportDamage(damaged);
  if (damage) note(damage);
  const shortened = `${formatTime(durationOf(project.sources))} to ${formatTime(durationMs)}`;
  print(`Reel: ${reel.path} (${shortened}, ${width}x${height}, ${formatBytes(bytes)})`);

  for (const { output, text } of written) {
    await writeText(output, text);
    print(`${FORMATS[output.kind].label}: ${output.path}`);
  }
}
