// What `npm install` gives a user: the packed files and the dependencies, and no development package.
import { build } from 'esbuild';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { isBuiltin } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, test } from 'vitest';
import manifest from '../package.json';
import { SAMPLE } from './support/cli';
import { ffprobe, makeVideo, readFrameNumbers, tempDir } from './support/media';

const MAX_BYTES = 350e6;
const lockText = readFileSync('package-lock.json', 'utf8');
const locked: Record<string, { dev?: boolean; version: string }> = JSON.parse(lockText).packages;
const packedFiles = globSync(['package.json', ...manifest.files], { dot: true });
const declared = Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies });

const packageOf = (specifier: string): string => /^(@[^/]+\/)?[^/]+/.exec(specifier)![0];

test('dist imports every dependency, and no other package', async () => {
  const { metafile } = await build({
    entryPoints: globSync('dist/*.mjs'),
    outdir: 'unwritten',
    write: false,
    bundle: true,
    external: ['*'],
    format: 'esm',
    platform: 'node',
    metafile: true,
    logLevel: 'error',
  });
  const imported = Object.values(metafile.inputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !path.startsWith('.') && !isBuiltin(path))
    .map(packageOf);
  // The scoreboard's font is read as a file. `expo prebuild` adds Expo and React Native here, which
  // `npm run generate:native` takes out again.
  const used = new Set([...imported, '@expo-google-fonts/libre-franklin']);
  expect([...used].sort()).toEqual(Object.keys(manifest.dependencies).sort());
});

test('an installation takes at most 350 MB', () => {
  const packages = Object.keys(locked).filter((folder) => folder && !locked[folder]!.dev);
  const files = packages.flatMap((cwd) => globSync('**', { cwd, absolute: true, dot: true }));
  const onDisk = (path: string): number => Math.ceil(statSync(path).size / 4096) * 4096;
  const bytes = [...new Set([...packedFiles, ...files])].reduce((sum, n) => sum + onDisk(n), 0);
  expect(bytes).toBeLessThan(MAX_BYTES);
});

test.each([
  ['mediabunny', 'its private decoders and track backings'],
  ['@mediabunny/server', 'its frame wrappers'],
  ['@mediabunny/aac-encoder', "Mediabunny's coder interface"],
  ['node-av', 'the files beside its code'],
  ['comlink', 'its Node adapter'],
  ['expo-sqlite', 'its pool of files in a browser'],
  ['expo-video', 'its video element in a browser'],
])('%s is pinned, since we lean on %s', (name) => {
  const wanted: Record<string, string> = { ...manifest.dependencies, ...manifest.devDependencies };
  expect(wanted[name]).toBe(locked[`node_modules/${name}`]!.version);
});

test("node-av's binaries are of the version whose JavaScript is bundled", () => {
  const versions = new Set(Object.values(manifest.optionalDependencies));
  expect([...versions]).toEqual([manifest.devDependencies['node-av']]);
});

test('the lock file names no registry', () => {
  expect(lockText).not.toContain('"resolved"');
});

describe('the packed files, with only the dependencies beside them', () => {
  const folder = tempDir();
  const home = join(folder, 'node_modules', manifest.name);
  const command = join(home, manifest.bin.volleyreel);
  // Vitest's own NODE_PATH would lead to the checkout's packages.
  const own = { NODE_PATH: '', VOLLEYREEL_CACHE: join(folder, 'cache'), VOLLEYREEL_DATA: folder };
  const options = { cwd: folder, env: { ...process.env, ...own } };
  const run = (...args: string[]): string =>
    execFileSync(process.execPath, [command, ...args], { ...options, stdio: 'pipe' }).toString();

  beforeAll(() => {
    for (const path of packedFiles) cpSync(path, join(home, path));
    for (const path of declared.map((name) => join('node_modules', name)).filter(existsSync)) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      symlinkSync(resolve(path), join(folder, path));
    }
  });

  test('write the sample', () => {
    run('sample', '-o', 'match.mp4');
    expect(statSync(join(folder, 'match.mp4')).size).toBe(statSync(SAMPLE).size);
  });

  test('analyse a recording', () => {
    makeVideo(join(folder, 'stills.mp4'), { seconds: 60, fps: '1/5' });
    expect(JSON.parse(run('detect', 'stills.mp4', '--json'))).toMatchObject({ rallies: [] });
    expect(globSync('**/*.features', { cwd: own.VOLLEYREEL_CACHE })).toHaveLength(2);
  });

  test('export with a scoreboard, and convert, from ProRes', { tags: 'slow' }, () => {
    const videoArgs = ['-c:v', 'prores', '-pix_fmt', 'yuv422p10le'];
    makeVideo(join(folder, 'camera.mov'), { fps: 5, width: 320, height: 180, videoArgs });
    const list = {
      version: 1,
      source: { name: 'camera.mov', durationMs: 2000, fps: 5 },
      segments: [{ startMs: 400, endMs: 1000, clipIds: ['c1'] }],
      score: { teams: ['Owls', 'Foxes'], events: [{ timeMs: 600, kind: 'point', side: 'A' }] },
    };
    writeFileSync(join(folder, 'list.json'), JSON.stringify(list));
    run('export', 'camera.mov', '--edit-list', 'list.json', '-o', 'reel.mp4', '--overlay');
    expect(ffprobe(join(folder, 'reel.mp4')).streams[0]).toMatchObject({ nb_frames: '3' });

    run('convert', 'camera.mov', '-o', 'plain.mp4');
    expect(readFrameNumbers(join(folder, 'plain.mp4'))).toEqual([...Array(10).keys()]);
  });

  test('serve every file of the web app', async ({ onTestFinished }) => {
    const server = spawn(process.execPath, [command, 'app', '--port', '0', '--no-open'], options);
    onTestFinished(() => void server.kill());
    const said = await Promise.race([server.stdout, server.stderr].map((out) => once(out, 'data')));
    const address = /http:\S+\//.exec(String(said))?.[0] ?? expect.unreachable(String(said));
    const serviceWorker = await (await fetch(`${address}service-worker.js`)).text();
    const files: string[] = JSON.parse(/^const BUILD = (.*);$/m.exec(serviceWorker)![1]!).files;
    expect(files).toContain('engine/picture.onnx');
    for (const file of files) {
      expect((await fetch(address + file, { method: 'HEAD' })).status, file).toBe(200);
    }
  });
});
