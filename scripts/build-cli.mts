// Bundles the command line into dist/. What is native stays outside, as a dependency: the canvas, and
// node-av's binary, whose codecs are under the GPL.
import { build, type Metafile } from 'esbuild';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };

/** Development dependencies that go into the bundle. */
const BUNDLED = [
  // Installing these would also download an ffmpeg program, which the command never runs.
  'node-av',
  '@mediabunny/server',
  // Its many files would slow every start.
  'zod',
  '@lingui/core',
  '@lingui/message-utils',
];

/** Files that the bundled packages look for beside their own code, by their name in dist/. */
const SIDE_FILES = {
  // The clips with which node-av tries a hardware decoder.
  data: 'node-av/dist/api/data',
};

/** The licence of each package in the bundle, which must go with its code. */
async function licencesOf({ inputs }: Metafile): Promise<string> {
  const folders = Object.keys(inputs).flatMap(
    (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  const notices = [...new Set(folders)].sort().map(async (folder) => {
    const { name, version, license } = JSON.parse(
      await readFile(join(folder, 'package.json'), 'utf8'),
    );
    const file = (await readdir(folder)).find((entry) => /^licen[cs]e/i.test(entry));
    const text = file ? await readFile(join(folder, file), 'utf8') : '';
    return `${name} ${version} (${license}). Its source is in the npm package of that name.\n\n${text}`;
  });
  return (await Promise.all(notices)).join(`\n${'-'.repeat(80)}\n`);
}

await mkdir('dist', { recursive: true });
const stale = (await readdir('dist')).filter((name) => name.endsWith('.mjs'));
await Promise.all(stale.map((name) => rm(`dist/${name}`)));

const packages = Object.keys({ ...manifest.dependencies, ...manifest.devDependencies });
const { metafile } = await build({
  entryPoints: {
    cli: 'src/cli/main.ts',
    program: 'src/cli/program.ts',
    'engine-worker': 'src/media/node/worker.ts',
  },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  metafile: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: packages.filter((name) => !BUNDLED.includes(name)),
  logLevel: 'warning',
});

for (const [name, source] of Object.entries(SIDE_FILES)) {
  await cp(join('node_modules', source), join('dist', name), { recursive: true });
}
await writeFile('dist/LICENCES.txt', await licencesOf(metafile));
