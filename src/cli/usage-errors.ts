import type { Command } from 'commander';
import { say } from './terminal';

export const NO_RECORDING =
  'No recording was given. Each of -o, --csv and the like takes the name that follows it.';

/** Commander's wording, and ours. */
const REWORDINGS: [RegExp, string][] = [
  [/missing required argument 'FILE'/, NO_RECORDING],
  [/required option '([^',]+?)(?:, [^' ]+)?( <\w+>)' not specified/, 'Add $1$2 to the command.'],
  [/option '([^',]+?)(?:, [^' ]+)? <[^']+>' argument missing/, '$1 needs a value after it.'],
  [/option '([^',]+?)(?:, [^' ]+)? <[^']+>' argument '(.*)' is invalid\./s, '$1 cannot be "$2".'],
  [/cannot be (".*")\. \1 is not a time/s, 'needs a time, and $1 is not a time'],
  [/too many arguments for '(\w+)'.*/, 'Too many names for $1. An output goes after -o.'],
];

/** Makes a mistyped command end in one line that says where to look. */
export const withPlainUsageErrors = (command: Command): Command =>
  command.exitOverride().configureOutput({
    outputError(text) {
      const worded = REWORDINGS.reduce((line, [from, to]) => line.replace(from, to), text.trim());
      const name = command.parent ? `volleyreel ${command.name()}` : 'volleyreel';
      say(`${worded}${/[.?)]$/.test(worded) ? '' : '.'} See "${name} --help".`);
    },
  });
