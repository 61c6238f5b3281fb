import { pathToFileURL } from 'node:url';
import type { MatchFeatures } from '../core/detection/types';
import { ReelError } from '../core/errors';
import { countOf, formatBytes } from '../core/format';
import { FORMATS, type FormatName } from '../core/formats';
import { word } from '../core/messages';
import type { Project } from '../core/project';
import { whyTooLarge } from '../core/reel/budget';
import { wordReelDamage } from '../core/reel/damage';
import type { Graphic } from '../core/reel/graphics/graphic';
import { planReel } from '../core/reel/plan';
import { separateReels } from '../core/reel/separate';
import type { ReelSpec } from '../core/reel/spec';
import { durationOf } from '../core/source';
import { formatTime } from '../core/time';
import { exportReel } from '../jobs/export';
import { explainMissingLettersIn } from '../media/graphics/missing-letters';
import { CommandError } from './errors';
import type { Selection } from './only';
import { planFolder, type OutputFolder } from './output/folder';
import { planOutputs, type Output, type OutputRules } from './output/plan';
import { openTarget, writeText } from './output/target';
import { specFor, type ReelFlags } from './reel-options';
import { note, print, withProgress } from './terminal';
import type { Workspace } from './workspace';

/** Where a reel, the files for other tools and the project file go. */
export interface Outputs {
  readonly reel?: Output;
  /** In place of the reel, for a file for each rally. */
  readonly folder?: OutputFolder;
  readonly texts?: readonly (Output & { readonly kind: FormatName })[];
  readonly project?: Output;
}

/** Plans every output that the options name. */
export async function planNamedOutputs(
  options: Partial<ReelFlags> & { readonly saveProject?: string },
  inputs: Omit<OutputRules, 'force'>,
): Promise<Outputs> {
  const { output, separate, force } = options;
  const paths = { ...options, reel: separate ? undefined : output, project: options.saveProject };
  const kinds = ['reel', ...(Object.keys(FORMATS) as FormatName[]), 'project'] as const;
  const wanted = kinds.flatMap((kind) => {
    const path = paths[kind];
    return path === undefined ? [] : { kind, path };
  });
  const outputs = await planOutputs(wanted, { ...inputs, force });
  return {
    folder:
      separate && output !== undefined ? await planFolder(output, { ...inputs, force }) : undefined,
    reel: outputs.find(({ kind }) => kind === 'reel'),
    texts: outputs.filter(
      (output): output is Output & { kind: FormatName } => output.kind in FORMATS,
    ),
    project: outputs.find(({ kind }) => kind === 'project'),
  };
}

/** Refuses text that would show as boxes, unless the user has allowed that. */
export async function checkLetters(
  graphics: readonly Graphic[],
  { allowMissingLetters }: ReelFlags,
  { loadPainter }: Workspace,
): Promise<void> {
  if (allowMissingLetters || !graphics.length) return;
  const overlays = graphics.map((graphic) => ({ graphic }));
  const missing = explainMissingLettersIn({ overlays }, await loadPainter());
  if (!missing) return;
  throw new CommandError(
    `${missing} Install a font that has them, change the text, or add --allow-missing-letters.`,
  );
}

interface Order {
  readonly spec: ReelSpec;
  readonly output: Output;
}

/** A file for each rally. All of them are checked before the first is written. */
async function ordersFor(
  project: Project,
  whole: ReelSpec,
  folder: OutputFolder,
): Promise<Order[]> {
  const reels = separateReels([project], whole);
  if (!reels.length) throw new ReelError('invalid', { id: 'nothingToExport' });
  for (const { number, spec } of whole.maxBytes ? reels : []) {
    const refusal = whyTooLarge(planReel([project], spec));
    if (refusal)
      throw new CommandError(`Rally ${number} is too long for --max-size. ${word(refusal)}`);
  }
  return folder.plan(reels);
}

/** Writes a project's reel or rallies, if asked for, and the files that go with them, and sums them up. */
export async function deliver(
  project: Project,
  flags: ReelFlags,
  { reel, folder, texts = [] }: Outputs,
  workspace: Workspace,
  { selection, features }: { selection?: Selection; features?: MatchFeatures } = {},
): Promise<void> {
  if (!reel && !folder) return;
  const whole = specFor(project, flags, selection);
  // A format may refuse this project, which should be known before the long part, not after it.
  const plan = planReel([project], whole);
  const written = texts.map((output) => ({
    output,
    text: FORMATS[output.kind].write(project, plan, (file) => pathToFileURL(file.uri).href),
  }));
  await checkLetters(
    plan.overlays.map(({ graphic }) => graphic),
    flags,
    workspace,
  );
  if (flags.captions && !plan.overlays.some(({ graphic }) => graphic.kind === 'caption'))
    note('None of these rallies has a note, so there are no captions.');

  const orders = folder ? await ordersFor(project, whole, folder) : [];
  if (reel) orders.push({ spec: whole, output: reel });
  const reasonsGiven = new Set<string>();
  for (const { spec, output } of orders) {
    const order = {
      projects: [project],
      spec,
      features: features && new Map([[project.id, features]]),
      target: openTarget(output),
    } as const;
    const { bytes, durationMs, width, height, notFastBecause, damaged } = await withProgress(
      workspace.signal,
      (control) => exportReel(order, workspace, control),
    );
    if (notFastBecause && !reasonsGiven.has(notFastBecause.id)) {
      reasonsGiven.add(notFastBecause.id);
      note(`Exported the ordinary way. ${word(notFastBecause)}`);
    }
    const damage = wordReelDamage([project], damaged);
    if (damage) note(damage);
    const facts = `${formatTime(durationMs)}, ${width}x${height}, ${formatBytes(bytes)}`;
    if (folder) print(`Rally: ${output.path} (${facts})`);
    else print(`Reel: ${output.path} (${formatTime(durationOf(project.sources))} to ${facts})`);
  }
  if (folder) print(`Wrote ${countOf(orders.length, 'file')} into ${folder.path}`);

  for (const { output, text } of written) {
    await writeText(output, text);
    print(`${FORMATS[output.kind].label}: ${output.path}`);
  }
}
