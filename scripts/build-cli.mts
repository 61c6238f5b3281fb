// Bundles the command line into dist/. Dependencies stay outside: some are native, and the codecs
// of @mediabunny/server are under the GPL. Only zod goes in, since its many files slow every start.
import { build } from 'esbuild';
import { readdir, rm } from 'node:fs/promises';
import manifest from '../package.json' with { type: 'json' };

const stale = (await readdir('dist').catch(() => [])).filter((name) => name.endsWith('.mjs'));
await Promise.all(stale.map((name) => rm(`dist/${name}`)));

await build({
  entryPoints: {
    cli: 'src/cli/main.ts',
    program: 'src/cli/program.ts',
    'engine-worker': 'src/media/webcodecs/node/worker.ts',
  },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => name !== 'zod'),
  logLevel: 'warning',
});
