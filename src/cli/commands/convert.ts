import { Command } from 'commander';
import { resolve } from 'node:path';
import { formatBytes } from '../../core/format';
import { word } from '../../core/messages';
import { formatTime } from '../../core/time';
import { beginStage } from '../../jobs/progress';
import { FORCE_OPTION } from '../arguments';
import { CommandError } from '../errors';
import { listInputs } from '../inputs';
import { planOutputs } from '../output/plan';
import { readReceipt } from '../output/receipts';
import { writeOutput } from '../output/target';
import { listenForStop, report } from '../process/supervised';
import { note, print, withProgress } from '../terminal';

async function run(args: string[], options: { output: string; force?: boolean }): Promise<void> {
  const signal = listenForStop();
  const recordings = await listInputs(args);
  const [path] = recordings;
  if (path === undefined || recordings.length > 1) {
    const message = `${recordings.length} files were given. Convert one at a time, each with its own -o.`;
    throw new CommandError(message);
  }
  const wanted = { path: options.output, kind: 'conversion' } as const;
  const [output] = await planOutputs([wanted], { recordings, force: options.force });
  const earlier = await readReceipt(output.path);
  if (earlier?.kind === output.kind && earlier.madeFrom !== output.madeFrom) {
    note(
      `"${output.path}" is the copy of another recording, and will be replaced. Ctrl-C keeps it.`,
    );
  }

  report({ type: 'reading', paths: recordings });
  const { convertRecording } = await import('../../media/node/convert/convert');
  const { durationMs, width, height, bytes, notes } = await writeOutput(output, (uri) =>
    withProgress(signal, (control) =>
      convertRecording(resolve(path), uri, beginStage('converting', control)),
    ),
  );
  notes.map(word).forEach(note);
  const facts = `${formatTime(durationMs)}, ${width}x${height}, ${formatBytes(bytes)}`;
  print(`Converted: ${output.path} (${facts})`);
}

export const convertCommand = (): Command =>
  new Command('convert')
    .description('copy a recording to an H.264 MP4, which every browser plays')
    .usage('[options] <FILE>')
    .argument('<FILE...>', 'one recording, in nearly any format')
    .requiredOption('-o, --output <FILE>', 'the MP4 to write')
    .option(...FORCE_OPTION)
    .action(run);
