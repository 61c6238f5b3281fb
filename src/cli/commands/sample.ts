import { Command } from 'commander';
import { copyFile } from 'node:fs/promises';
import { FORCE_OPTION } from '../arguments';
import { planOutputs } from '../output/plan';
import { writeOutput } from '../output/target';
import { print } from '../terminal';

/** From the bundled command in dist/. */
const SAMPLE = new URL('../assets/sample/simulated-match.mp4', import.meta.url);

async function run({ output: path, force }: { output: string; force?: boolean }): Promise<void> {
  const [output] = await planOutputs([{ path, kind: 'sample' }], { recordings: [], force });
  await writeOutput(output, (uri) => copyFile(SAMPLE, uri));
  print(`Simulated match: ${path}`);
}

export const sampleCommand = (): Command =>
  new Command('sample')
    .description('write a short simulated match to try the other commands on')
    .option('-o, --output <FILE>', 'the MP4 to write', 'simulated-match.mp4')
    .option(...FORCE_OPTION)
    .action(run);
