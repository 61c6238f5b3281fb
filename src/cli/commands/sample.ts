import { Command } from 'commander';
import { copyFile } from 'node:fs/promises';
import { checkOutputs, writeOutput } from '../output';
import { print } from '../terminal';

/** From the bundled command in dist/. */
const SAMPLE = new URL('../assets/sample/simulated-match.mp4', import.meta.url);

async function run({ output }: { output: string }): Promise<void> {
  await checkOutputs([output], []);
  await writeOutput(output, (uri) => copyFile(SAMPLE, uri));
  print(`Simulated match: ${output}`);
}

export const sampleCommand = (): Command =>
  new Command('sample')
    .description('write a short simulated match to try the other commands on')
    .option('-o, --output <FILE>', 'the MP4 to write', 'simulated-match.mp4')
    .action(run);
