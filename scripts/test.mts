// Every check, in stages. The two lanes of a stage run side by side, since most steps use one core.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

type Lane = readonly string[];

const STAGES: readonly (readonly Lane[])[] = [
  [['tsx scripts/test-tools.mts', 'npm run -s typecheck'], ['npm run -s build']],
  [['vitest run'], ['jest --runInBand']],
  // The browser's tests watch real playback, so the rest get only the time that they leave over.
  [['playwright test'], ['lint', 'test:builds'].map((name) => `nice -n 19 npm run -s ${name}`)],
];

/** Prints a step's output in one piece when it ends, so that lanes do not interleave. */
async function passes(command: string): Promise<boolean> {
  console.log(`started: ${command}`);
  const began = Date.now();
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  const seconds = Math.round((Date.now() - began) / 1000);
  console.log(`${code === 0 ? 'passed' : 'FAILED'}: ${command} (${seconds} s)`);
  return code === 0;
}

const failed: string[] = [];
for (const lanes of STAGES) {
  await Promise.all(
    lanes.map(async (lane) => {
      for (const command of lane) if (!(await passes(command))) failed.push(command);
    }),
  );
  if (failed.length) break;
}
console.log(failed.length ? `Failed: ${failed.join('; ')}` : 'Every check passed.');
process.exitCode = failed.length ? 1 : 0;
