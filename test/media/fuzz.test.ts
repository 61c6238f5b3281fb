// For a long run: FUZZ_SEED=1000 FUZZ_CASES=5000 npx vitest run test/media/fuzz.test.ts
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const [FUZZ_SEED, FUZZ_CASES] = [process.env.FUZZ_SEED ?? '0', process.env.FUZZ_CASES ?? '30'];
/** Guards against a hang only. */
const timeout = 200_000 + 1000 * Number(FUZZ_CASES);
const near = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

test('mutated recordings are read or refused, without a crash or a hang', { timeout }, async () => {
  const outfile = near('../../.cache/fuzz.mjs');
  await build({
    entryPoints: [near('fuzz.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
  // In a process of its own, whose heap is capped, and whose crash can be seen.
  const args = ['--max-old-space-size=256', outfile, FUZZ_SEED, FUZZ_CASES];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, {
    encoding: 'utf8',
    timeout,
  });
  const lastLine = stdout.trim().split('\n').at(-1)!;
  expect(status, `${lastLine}\n${stderr}`).toBe(0);
  const { outcomes } = JSON.parse(lastLine) as { outcomes: object };
  expect(Object.keys(outcomes).sort()).toEqual(['damage named', 'read', 'refused']);
  if (process.env.FUZZ_CASES) console.log(lastLine);
});
