import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { tempDir } from '../support/media';
import { runTool } from './support/expo';
import { missingOnHermes } from './support/hermes';

const output = tempDir();
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
/** Hermes has no compiler for Arm Linux. */
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const NOT_FOR_PHONES =
  /\.web\.|\/(webcodecs|browser|cli|sim)\/|node_modules\/(@?mediabunny|onnxruntime|comlink|idb-keyval|react-dom|react-native-web|canvaskit|@napi-rs|node-av|commander)/;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

beforeAll(() => {
  const options = [
    '--source-maps',
    '--output-dir',
    output,
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
  ];
  runTool('expo', ['export', '-p', 'android', '-p', 'ios', '--max-workers', '1', ...options]);
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const read = (path: string): Buffer => readFileSync(join(output, path));
  const exported = () =>
    (JSON.parse(read('metadata.json').toString()) as Metadata).fileMetadata[platform]!;
  const sources = (): string[] => JSON.parse(read(`${exported().bundle}.map`).toString()).sources;

  test.runIf(HAS_COMPILER)('is Hermes bytecode', () => {
    expect(read(exported().bundle).readBigUInt64LE()).toBe(HERMES_MAGIC);
  });

  test("holds the phone's engine, and nothing for the web or Node", () => {
    expect(sources()).toContainEqual(expect.stringContaining('src/media/phone/engine.ts'));
    expect(sources().filter((path) => NOT_FOR_PHONES.test(path))).toEqual([]);
  });

  test('holds the graphs of models/, byte for byte', () => {
    const graphs = exported().assets.filter(({ ext }) => ext === 'onnx');
    expect(graphs.map(({ path }) => read(path).toString('base64')).sort()).toEqual(
      ['picture', 'sound'].map((name) => readFileSync(`models/${name}.onnx`, 'base64')).sort(),
    );
  });

  test('uses nothing in our own code that Hermes lacks', () => {
    const own = sources()
      .map((path) => path.replace(/^\//, ''))
      .filter((path) => /^src\/.*\.tsx?$/.test(path) && existsSync(path));
    expect(own.length).toBeGreaterThan(100);
    expect(own.flatMap((path) => missingOnHermes(path, readFileSync(path, 'utf8')))).toEqual([]);
  });
});

test('what Hermes lacks would be found', () => {
  const source = 'document.title; [2].toSorted(); AbortSignal.timeout(1); WebAssembly; [1].sort();';
  expect(missingOnHermes('example.ts', source)).toHaveLength(4);
});
