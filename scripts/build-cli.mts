// Bundles the command line into dist/. Dependencies stay outside: some are native, and the codecs
// of @mediabunny/server are under the GPL.
import { build } from 'esbuild';
import { readdir, rm } from 'node:fs/promises';

const stale = (await readdir('dist').catch(() => [])).filter((name) => name.endsWith('.mjs'));
await Promise.all(stale.map((name) => rm(`dist/${name}`)));

await build({
  entryPoints: {
    cli: 'src/cli/main.ts',
    'engine-worker': 'src/media/webcodecs/node/worker.ts',
  },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  logLevel: 'warning',
});
