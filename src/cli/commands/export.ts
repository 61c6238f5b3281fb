import { Command } from 'commander';
import { ReelError } from '../../core/errors';
import { importEditList } from '../../core/formats/import-edit-list';
import { withFormatOptions, withReelOptions, type ReelOptions } from '../arguments';
import { deliver, outputPaths } from '../deliver';
import { loadEditList, openMatch } from '../match';
import { checkOutputs } from '../output';
import { inWorkspace } from '../workspace';

// Here the edit list is read, so it is kept apart from the options that name outputs.
async function run(
  paths: string[],
  { editList, ...options }: ReelOptions & { editList: string },
): Promise<void> {
  await inWorkspace({}, async (workspace) => {
    await checkOutputs(outputPaths(options), [...paths, editList]);
    const project = await openMatch(paths, workspace);
    const list = await loadEditList(editList, project);
    if (!list.segments.length) {
      throw new ReelError('invalid', `"${editList}" has no segments to export.`);
    }
    if (options.overlay && !list.score?.events.length) {
      throw new ReelError(
        'invalid',
        `"${editList}" has no score events for --overlay to show. Turn on score tracking in the app and save the edit list again, or leave --overlay out.`,
      );
    }
    await deliver(importEditList(project, list), options, workspace);
  });
}

export function exportCommand(): Command {
  const command = new Command('export')
    .description('export the segments of an edit list')
    .argument('<FILE...>', 'the recording; several files are the parts of one match')
    .requiredOption('--edit-list <FILE>', 'the edit list to read');
  withReelOptions(command).option(
    '--overlay',
    "burn in the scoreboard, from the edit list's score",
  );
  return withFormatOptions(command).action(run);
}
