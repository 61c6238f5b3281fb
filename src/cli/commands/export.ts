import { Command, Option } from 'commander';
import { basename } from 'node:path';
import { FORMATS } from '../../core/formats';
import { importEditList } from '../../core/formats/import-edit-list';
import type { Project } from '../../core/project';
import { hasScore } from '../../core/score/score';
import { loadNodePainter } from '../../media/graphics/node';
import { explainMissingLetters } from '../../media/graphics/missing-letters';
import { withFormatOptions, withFileArguments, type MatchOptions } from '../arguments';
import { deliver, planNamedOutputs, type Outputs } from '../deliver';
import { listFolder, loadEditList, loadProject, withRecordings } from '../documents';
import { keyOf, runBatch, type Batch, type BatchInput } from '../each';
import { CommandError } from '../errors';
import { listInputs } from '../inputs';
import { matchOf, openSources } from '../match';
import { select } from '../only';
import { digestOf } from '../output/receipts';
import { report } from '../process/supervised';
import { cornerOption, variantOf, withReelOptions, type ReelFlags } from '../reel-options';
import { NO_RECORDING } from '../usage-errors';
import { inWorkspace, type Workspace } from '../workspace';

interface ExportOptions extends ReelFlags, MatchOptions {
  readonly project?: string;
  readonly each?: boolean;
}

/** `path` is the edit list or project file that the project came from. */
async function checkScoreboard(
  project: Project,
  path: string,
  options: ExportOptions,
): Promise<void> {
  if (!options.overlay) return;
  if (!hasScore(project)) {
    throw new CommandError(
      `"${path}" has no score events for --overlay to show. Turn on score tracking in the app and save the file again, or leave --overlay out.`,
    );
  }
  if (options.allowMissingLetters) return;
  const missing = explainMissingLetters(project.score, await loadNodePainter());
  if (!missing) return;
  throw new CommandError(
    `${missing} Install a font that has them, change "teams" in "${path}", or add --allow-missing-letters.`,
  );
}

const deliverChosen = (
  project: Project,
  options: ExportOptions,
  outputs: Outputs,
  workspace: Workspace,
): Promise<void> =>
  deliver(project, options, outputs, workspace, {
    selection: options.only && select(project, options.only),
  });

async function exportEditList(
  path: string,
  recordings: string[],
  options: ExportOptions,
  workspace: Workspace,
): Promise<void> {
  if (!recordings.length) throw new CommandError(NO_RECORDING);
  const outputs = await planNamedOutputs(options, { recordings, otherInputs: [path] });
  const parts = await openSources(recordings, workspace);
  const list = await loadEditList(path, parts);
  if (!list.segments.length) {
    throw new CommandError(
      `"${path}" has no segments to export. Keep at least one rally, and save it again.`,
    );
  }
  const project = importEditList(matchOf(parts, options, list), list);
  await checkScoreboard(project, path, options);
  await deliverChosen(project, options, outputs, workspace);
}

async function exportProject(
  path: string,
  given: string[],
  options: ExportOptions,
  workspace: Workspace,
): Promise<void> {
  const saved = await loadProject(path);
  await checkScoreboard(saved, path, options);
  report({ type: 'reading', paths: given.length ? given : saved.sources.map(({ name }) => name) });
  const project = await withRecordings(saved, path, given, workspace);
  const recordings = project.sources.map(({ uri }) => uri);
  const outputs = await planNamedOutputs(options, { recordings, otherInputs: [path, ...given] });
  await deliverChosen(project, options, outputs, workspace);
}

/** Exports each project file of a folder, and again only once it has been edited. */
async function exportEach(
  folder: string,
  given: string[],
  options: ExportOptions,
  workspace: Workspace,
): Promise<void> {
  const paths = (await listFolder(folder)).filter((path) => /^[^.].*\.json$/i.test(basename(path)));
  if (!paths.length) throw new CommandError(`"${folder}" holds no project files.`);
  const inputAt = (path: string, recordings: readonly string[]): BatchInput => ({
    path,
    async read() {
      const saved = await loadProject(path);
      await checkScoreboard(saved, path, options);
      return {
        // One recording can hold several matches, each with its project file.
        key: `${keyOf(saved.sources[0])}-${basename(path)}`,
        name: basename(path).replace(/(\.volleyreel)?\.json$/i, ''),
        version: digestOf(JSON.stringify(saved)),
        open: () => withRecordings(saved, path, recordings, workspace),
      };
    },
  });
  const {
    output,
    force,
    spotlights,
    project: _project,
    keepOrder: _keepOrder,
    ...settings
  } = options;
  const batch: Batch = {
    folders: { reel: output },
    variant: variantOf(options),
    separate: options.separate,
    // A default is left out, so that a new option does not make finished reels look outdated.
    settings: spotlights ? settings : { ...settings, spotlights },
    force,
    make: (project, outputs) => deliverChosen(project, options, outputs, workspace),
  };
  await runBatch(given, batch, async (recordings) =>
    paths.map((path) => inputAt(path, recordings)),
  );
}

// Here the edit list is read, so it is kept apart from the options that name outputs.
async function run(args: string[], { editList, ...options }: ExportOptions): Promise<void> {
  await inWorkspace({}, async (workspace) => {
    const given = await listInputs(args);
    if (editList !== undefined) return exportEditList(editList, given, options, workspace);
    if (options.project === undefined) {
      throw new CommandError('Say what to export, with --edit-list FILE or --project FILE.');
    }
    await (options.each ? exportEach : exportProject)(options.project, given, options, workspace);
  });
}

export function exportCommand(): Command {
  const project = new Option(
    '--project <FILE>',
    'or the project file; its recording may lie beside it',
  );
  const each = new Option('--each', '--project and -o name folders: a reel for each project file');
  const command = withFileArguments(new Command('export'), '[FILE...]')
    .description('export the reel of an edit list or a project file')
    .option('--edit-list <FILE>', 'the edit list to read')
    .addOption(project.conflicts('editList'))
    .addOption(each.conflicts(Object.keys(FORMATS)));
  withReelOptions(command)
    .option('--overlay', "burn in the scoreboard, from the file's score")
    .addOption(cornerOption())
    .option('--captions', "show each rally's note")
    .option('--no-spotlights', 'leave out the spotlights that were placed in the app');
  return withFormatOptions(command).action(run);
}
