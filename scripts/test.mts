// Runs the checks. --all adds the tests that are tagged slow, and --quick keeps only those that
// need no build, no browser and no video.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';

interface Step {
  readonly command: string;
  /** The steps that must have passed first. */
  readonly needs?: readonly Step[];
  /** Matches the first of the lines in which a test runner sums up. */
  readonly closing?: RegExp;
}

const withSlow = process.argv.includes('--all');
const VITEST_CLOSING = /^.* Test Files /m;

const tools: Step = { command: 'tsx scripts/test-tools.mts' };
const build: Step = { command: 'npm run -s build' };
const browser: Step = {
  command: withSlow ? 'playwright test' : 'playwright test --grep-invert @slow',
  needs: [tools, build],
  closing: /^\S* +\d+ (passed|failed|flaky)/m,
};

/** In the order of starting. Vitest is last because it can use every core that falls free. */
const ALL: readonly Step[] = [
  build,
  tools,
  browser,
  { command: 'npm run -s typecheck', needs: [tools] },
  { command: 'jest --runInBand', closing: /^\S*Test Suites: /m },
  { command: 'npm run -s test:builds', closing: VITEST_CLOSING },
  { command: 'npm run -s lint', needs: [tools] },
  {
    command: withSlow ? 'vitest run' : 'vitest run --tags-filter=!slow',
    needs: [tools, build],
    closing: VITEST_CLOSING,
  },
];

const QUICK: readonly Step[] = [
  { command: 'eslint . --max-warnings 0 --cache --cache-location .cache/eslint' },
  { command: 'tsc' },
  { command: 'prettier --check . --cache --cache-location .cache/prettier' },
  { command: 'vitest run --project rules', closing: VITEST_CLOSING },
];

const isQuick = process.argv.includes('--quick');
const steps = isQuick ? QUICK : ALL;
const outcomes = new Map<Step, 'passed' | 'FAILED' | 'not run'>();
const closingLines: string[] = [];

/** Prints the output in one piece, so that steps do not interleave. A runner's sums wait for the end. */
async function run(step: Step): Promise<void> {
  console.log(`started: ${step.command}`);
  const began = Date.now();
  const child = spawn(step.command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  // The browser's tests watch real playback, so the rest get the time that they leave over.
  if (child.pid && !isQuick && step !== browser && !browser.needs?.includes(step)) {
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  }
  const parts: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => parts.push(part));
  const [code] = await once(child, 'close');

  const output = Buffer.concat(parts).toString();
  const closingAt = step.closing?.exec(output)?.index ?? output.length;
  process.stdout.write(output.slice(0, closingAt));
  if (step.closing) closingLines.push(`${step.command}\n${output.slice(closingAt).trimEnd()}\n`);
  outcomes.set(step, code === 0 ? 'passed' : 'FAILED');
  const seconds = Math.round((Date.now() - began) / 1000);
  console.log(`${outcomes.get(step)}: ${step.command} (${seconds} s)`);
}

const waiting = new Set(steps);
const running = new Set<Promise<unknown>>();
/** One more than the cores, since steps also wait: for the network, or for video to play. */
const places = availableParallelism() + 1;

while (outcomes.size < steps.length) {
  const next = [...waiting].find(({ needs = [] }) => needs.every((need) => outcomes.has(need)));
  if (!next || running.size >= places) {
    await Promise.race(running);
    continue;
  }
  waiting.delete(next);
  if (next.needs?.some((need) => outcomes.get(need) !== 'passed')) {
    outcomes.set(next, 'not run');
  } else {
    const finished: Promise<unknown> = run(next).then(() => running.delete(finished));
    running.add(finished);
  }
}

console.log(['', ...closingLines].join('\n'));
const unmet = steps.filter((step) => outcomes.get(step) !== 'passed');
for (const step of unmet) console.log(`${outcomes.get(step)}: ${step.command}`);
if (!unmet.length) console.log('Every check passed.');
process.exitCode = unmet.length ? 1 : 0;
