// Builds the web app: static files that work from any folder of any host.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, relative, sep } from 'node:path';
import { transform } from 'esbuild';
import { buildWorker } from './build-worker.mjs';

const OUT_FOLDER = 'dist/web';
const MINIFY = { minify: true, target: 'es2022' };
const SERVICE_WORKER = 'service-worker.js';

function exportWithMetro(folder: string): void {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Metro's minifier would double the time, so `flatten` has esbuild do it.
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', folder];
  const { status, stdout, stderr } = spawnSync(process.execPath, [expo, ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) throw new Error(`Metro could not bundle the app.\n${stdout}${stderr}`);
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .sort();
}

/**
 * Expo writes addresses from the host's root, into folders that some hosts and npm leave out. Their
 * file names carry a hash and are unique, so they can all lie beside the page, where a bare name
 * means the same to the page and to its workers.
 */
async function flatten(exported: string, folder: string): Promise<void> {
  const files = (await filesIn(exported)).filter((path) => path !== 'metadata.json');
  for (const path of files) {
    const [from, to] = [join(exported, path), join(folder, basename(path))];
    if (/\.(js|html)$/.test(path)) {
      const written = await readFile(from, 'utf8');
      const code = written.replace(/"\/(?:_expo|assets)\/[^"]*\/([^"/]+)"/g, '"$1"');
      await writeFile(to, path.endsWith('.js') ? (await transform(code, MINIFY)).code : code);
    } else {
      await cp(from, to);
    }
  }
}

/** Any change to any file changes the service worker, which is how browsers learn of an update. */
async function stampServiceWorker(folder: string): Promise<void> {
  const all = await filesIn(folder);
  const hash = createHash('sha256');
  for (const path of all) hash.update(await readFile(join(folder, path)));
  // Many hosts redirect `index.html` to its folder.
  const files = all
    .filter((path) => path !== SERVICE_WORKER)
    .map((path) => (path === 'index.html' ? './' : path));
  const build = JSON.stringify({ version: hash.digest('hex').slice(0, 16), files });
  const path = join(folder, SERVICE_WORKER);
  await writeFile(path, `const BUILD = ${build};\n${await readFile(path, 'utf8')}`);
}

await mkdir('.cache', { recursive: true });
const scratch = await mkdtemp('.cache/web-');
try {
  const [exported, site] = [join(scratch, 'metro'), join(scratch, 'site')];
  exportWithMetro(exported);
  await mkdir(site);
  await flatten(exported, site);
  await buildWorker(site);
  await cp('assets/sample/simulated-match.mp4', join(site, 'simulated-match.mp4'));
  await stampServiceWorker(site);
  await rm(OUT_FOLDER, { recursive: true, force: true });
  await cp(site, OUT_FOLDER, { recursive: true });
} finally {
  await rm(scratch, { recursive: true, force: true });
}
