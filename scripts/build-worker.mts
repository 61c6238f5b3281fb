import { copyFile, rm } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import graphs from '../models/graphs.json' with { type: 'json' };

const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Writes the browser engine into `folder/engine`: its worker and the feature graphs.
 * Returns the files' paths from `folder`.
 */
export async function buildWorker(folder: string): Promise<string[]> {
  const outdir = resolve(folder, 'engine');
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: [join(ROOT, 'src/media/browser/worker.ts')],
    outdir,
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: 'es2022',
    logLevel: 'error',
  });

  const copies = {
    [graphs.picture.file]: join(ROOT, 'models', graphs.picture.file),
    [graphs.sound.file]: join(ROOT, 'models', graphs.sound.file),
  };
  for (const [name, source] of Object.entries(copies)) await copyFile(source, join(outdir, name));

  const names = [
    ...Object.keys(metafile.outputs).map((path) => basename(path)),
    ...Object.keys(copies),
  ];
  return names.map((name) => `engine/${name}`);
}
