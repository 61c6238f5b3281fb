import { Command, CommanderError } from 'commander';
import { version } from '../../package.json';
import { hasCode } from '../core/errors';
import { appCommand } from './commands/app';
import { convertCommand } from './commands/convert';
import { cutCommand } from './commands/cut';
import { detectCommand } from './commands/detect';
import { exportCommand } from './commands/export';
import { sampleCommand } from './commands/sample';
import { statsCommand } from './commands/stats';
import { INTERRUPTED } from './process/events';
import { report } from './process/supervised';
import { sayError } from './terminal';
import { withPlainUsageErrors } from './usage-errors';

const COMMANDS = [
  cutCommand,
  detectCommand,
  exportCommand,
  convertCommand,
  statsCommand,
  appCommand,
  sampleCommand,
];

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
for (const command of COMMANDS) program.addCommand(withPlainUsageErrors(command()));

function end(status: number): void {
  process.exitCode = status;
  report({ type: 'ended', status });
}

function fail(error: unknown): void {
  // Commander has said its piece already, and ends this way after --help too.
  if (error instanceof CommanderError) return end(error.exitCode);
  sayError(error);
  end(hasCode(error, 'cancelled') ? INTERRUPTED : 1);
}

process.on('uncaughtException', (error) => {
  if (process.exitCode === undefined) fail(error);
  process.exit();
});

await withPlainUsageErrors(program)
  .parseAsync()
  .then(() => end(0), fail);
