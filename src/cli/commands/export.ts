import { Command } from 'commander';
import { ReelError } from '../../core/errors';
import { importEditList } from '../../core/formats/import-edit-list';
import type { Project } from '../../core/project';
import { hasScore } from '../../core/score/board';
import { loadNodePainter } from '../../media/graphics/node';
import { explainMissingLetters } from '../../media/graphics/missing-letters';
import {
  withFormatOptions,
  withRecording,
  withReelOptions,
  type MatchOptions,
  type ReelOptions,
} from '../arguments';
import { deliver, planReelOutputs } from '../deliver';
import { listInputs } from '../inputs';
import { loadEditList, matchOf, openParts } from '../match';
import { inWorkspace } from '../workspace';

interface ExportOptions extends ReelOptions, MatchOptions {
  readonly editList: string;
  readonly allowMissingLetters?: boolean;
}

async function checkScoreboard(project: Project, options: ExportOptions): Promise<void> {
  const { editList, allowMissingLetters } = options;
  if (!hasScore(project)) {
    throw new ReelError(
      'invalid',
      `"${editList}" has no score events for --overlay to show. Turn on score tracking in the app and save the edit list again, or leave --overlay out.`,
    );
  }
  if (allowMissingLetters) return;
  const missing = explainMissingLetters(project.score, await loadNodePainter());
  if (!missing) return;
  throw new ReelError(
    'invalid',
    `${missing} Install a font that has them, change "teams" in "${editList}", or add --allow-missing-letters.`,
  );
}

async function run(args: string[], given: ExportOptions): Promise<void> {
  // Here the edit list is read, so it is kept apart from the options that name outputs.
  const { editList, ...options } = given;
  await inWorkspace({}, async (workspace) => {
    const recordings = await listInputs(args);
    const outputs = await planReelOutputs(options, { recordings, otherInputs: [editList] });
    const parts = await openParts(recordings, workspace);
    const list = await loadEditList(editList, parts);
    if (!list.segments.length) {
      throw new ReelError(
        'invalid',
        `"${editList}" has no segments to export. Keep at least one rally, and save it again.`,
      );
    }
    const project = importEditList(matchOf(parts, options, list), list);
    if (options.overlay) await checkScoreboard(project, given);
    await deliver(project, options, outputs, workspace);
  });
}

export function exportCommand(): Command {
  const command = withRecording(new Command('export'))
    .description('export the segments of an edit list')
    .requiredOption('--edit-list <FILE>', 'the edit list to read');
  withReelOptions(command)
    .option('--overlay', "burn in the scoreboard, from the edit list's score")
    .option('--allow-missing-letters', 'even if no font here has all the letters of a team name');
  return withFormatOptions(command).action(run);
}
