import { Command } from 'commander';
import { version } from '../../package.json';
import { hasCode } from '../core/errors';
import { appCommand } from './commands/app';
import { cutCommand } from './commands/cut';
import { detectCommand } from './commands/detect';
import { exportCommand } from './commands/export';
import { sampleCommand } from './commands/sample';
import { sayError } from './terminal';

/** What shells report for a command that Ctrl-C ended. */
const INTERRUPTED = 130;

const program = new Command('volleyreel')
  .description(
    'Finds the rallies in a volleyball recording and cuts them into one reel.\n' +
      'Everything happens on this computer, and the recording is never changed.',
  )
  .version(version)
  .addHelpText(
    'after',
    `
Examples:
  volleyreel sample -o match.mp4           write a simulated match to try
  volleyreel cut match.mp4 -o reel.mp4     find its rallies and export them
  volleyreel app                           review and correct them in the browser`,
  );
for (const command of [cutCommand, detectCommand, exportCommand, appCommand, sampleCommand]) {
  program.addCommand(command());
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

program.parseAsync().catch((error: unknown) => {
  sayError(error);
  process.exitCode = hasCode(error, 'cancelled') ? INTERRUPTED : 1;
});
