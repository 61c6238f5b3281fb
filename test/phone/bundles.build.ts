import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { tempDir } from '../support/media';
import { runTool } from './support/expo';
import { missingOnHermes } from './support/hermes';

const PLATFORMS = ['android', 'ios'];
const output = tempDir();
/** Hermes has no compiler for Arm Linux. */
const COMPILER =
  process.platform === 'darwin' ? 'osx-bin' : process.arch === 'x64' && 'linux64-bin';
const NOT_FOR_PHONES =
  /\.web\.|\/(browser|cli|sim|media\/(node|export(?!\/request)|features|recording|workers))\/|node_modules\/(@?mediabunny|onnxruntime|comlink|idb-keyval|react-dom|react-native-web|canvaskit|@napi-rs|node-av|commander)/;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const sourcesOf = ({ sources, sections = [] }: SourceMap): string[] =>
  sources ?? sections.flatMap(({ map }) => sourcesOf(map));

beforeAll(() => {
  vi.stubEnv('EXPO_OVERRIDE_METRO_CONFIG', resolve('test/phone/support/metro.config.js'));
  // Optimising and minifying would check nothing more, and take as long again.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', output];
  runTool('expo', ['export', '-p', 'android', '-p', 'ios', '--max-workers', '1', ...options]);
});

const read = (path: string): Buffer => readFileSync(join(output, path));
const exportFor = (platform: string) =>
  (JSON.parse(read('metadata.json').toString()) as Metadata).fileMetadata[platform]!;
const sourcesFor = (platform: string): string[] =>
  sourcesOf(JSON.parse(read(`${exportFor(platform).bundle}.map`).toString()));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const exported = () => exportFor(platform);

  test.runIf(COMPILER)('compiles to Hermes bytecode', () => {
    const options = ['-O0', '-w', '-emit-binary', '-out', `${platform}.hbc`, exported().bundle];
    const hermesc = resolve(`node_modules/hermes-compiler/hermesc/${COMPILER}/hermesc`);
    execFileSync(hermesc, options, { cwd: output });
    expect(read(`${platform}.hbc`).length).toBeGreaterThan(1e6);
  });

  test("holds the phone's engine, and nothing for the web or Node", () => {
    const sources = sourcesFor(platform);
    expect(sources).toContainEqual(expect.stringContaining('src/media/phone/engine.ts'));
    expect(sources.filter((path) => NOT_FOR_PHONES.test(path))).toEqual([]);
  });

  test('holds the graphs of models/, byte for byte', () => {
    const graphs = exported().assets.filter(({ ext }) => ext === 'onnx');
    expect(graphs.map(({ path }) => read(path).toString('base64')).sort()).toEqual(
      ['picture', 'sound'].map((name) => readFileSync(`models/${name}.onnx`, 'base64')).sort(),
    );
  });
});

test('neither bundle uses anything in our own code that Hermes lacks', () => {
  const own = [...new Set(PLATFORMS.flatMap(sourcesFor))]
    .map((path) => path.replace(/^\//, ''))
    .filter((path) => /^src\/.*\.tsx?$/.test(path) && existsSync(path));
  expect(own.length).toBeGreaterThan(100);
  expect(own.flatMap((path) => missingOnHermes(path, readFileSync(path, 'utf8')))).toEqual([]);
});

test('what Hermes lacks would be found', () => {
  const source = 'document.title; [2].toSorted(); AbortSignal.timeout(1); WebAssembly; [1].sort();';
  expect(missingOnHermes('example.ts', source)).toHaveLength(4);
});
