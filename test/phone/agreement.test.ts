import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { fileFactsSchema, reasonSchema } from '../../src/media/phone/binding';

// No compiler sees all three languages, so their declarations are read as text and compared.

const MODULE = 'modules/reel-media';
const read = (path: string): string => readFileSync(path, 'utf8');
const kotlin = (name: string) =>
  read(`${MODULE}/android/src/main/java/app/volleyreel/media/${name}.kt`);
const swift = (name: string) => read(`${MODULE}/ios/${name}.swift`);
const binding = read('src/media/phone/binding.ts').replace(/\/\*.*?\*\//gs, '');

/** The groups of each match, joined. Finding none is a failure, so that empty never equals empty. */
function all(text: string, pattern: RegExp): string[] {
  const found = [...text.matchAll(pattern)].map((match) => match.slice(1).join(' '));
  if (!found.length) throw new Error(`Nothing matches ${pattern}`);
  return found;
}

const bodyOf = (text: string, name: string): string =>
  all(text, new RegExp(`(?:interface|class|struct|enum) ${name}\\b[^{]*\\{(.*?)\\n\\}`, 'gs'))[0]!;

/** Types as TypeScript writes them. */
const plain = (declaration: string): string =>
  declaration
    .replace(/List<(\w+)>|\[(\w+)\]/, '$1$2[]')
    .replace(/\b(Int|Long|Double)\b/g, 'number')
    .replace(/\b(String|Data)\b/g, 'string')
    .replace(/\bBool(ean)?\b/g, 'boolean');

const callsIn = (...names: string[]): string[] =>
  names.flatMap((name) => all(bodyOf(binding, name), /(\w+): (\w+);/g));
const NATIVE = {
  Kotlin: {
    module: kotlin('ReelMediaModule'),
    requests: kotlin('portable/Requests'),
    calls: callsIn('CommonCalls', 'AndroidCalls'),
  },
  Swift: {
    module: swift('ReelMediaModule'),
    requests: swift('Portable/Requests'),
    calls: callsIn('CommonCalls', 'IosCalls'),
  },
};
const withRequests = (calls: string[]): string[] =>
  calls.filter((call) => call.endsWith('Request'));
const wordOf = (index: number) => (call: string) => call.split(' ')[index]!;

describe.each(Object.entries(NATIVE))('%s', (_, { module, requests, calls }) => {
  const declared = bodyOf(binding, 'ReelMediaModule');

  test('has the name, functions, arguments and event that TypeScript uses', () => {
    const host = read('src/app/platform/phone/module.ts');
    expect(all(module, /Name\("(\w+)"\)/g)).toEqual(
      all(host, /requireNativeModule<\w+>\('(\w+)'/g),
    );
    expect(
      all(
        module,
        /AsyncFunction\("(\w+)"\) \{ \(?(.*?)(?:, promise: Promise)?\)? (?:->|in)$/gm,
      ).map(plain),
    ).toEqual(all(declared.replace('keyof Calls', 'string'), /(\w+)\((.*)\): Promise/g));
    expect(all(module, /Events\("(\w+)"\)/g)).toEqual(all(declared, /event: '(\w+)'/g));
    expect(all(module, /sendEvent\("(\w+)".*"(\w+)".*"(\w+)"/g)).toEqual(
      all(declared, /event: '(\w+)'.*?\{ (\w+): number; (\w+): number \}/gs),
    );
  });

  test('answers every call of its system', () => {
    expect(all(module, /"(\w+)"(?: ->|: return) /g)).toEqual(calls.map(wordOf(0)));
  });

  const types = new Set([...withRequests(calls).map(wordOf(1)), 'Shot', 'Board', 'Stretch']);
  test.each([...types])('has the fields of %s', (name) => {
    expect(all(bodyOf(requests, name), /(?:val|let) (\w+): (\S+)/g).map(plain)).toEqual(
      all(bodyOf(binding, name), /readonly (\w+): (?:readonly )?(\S+);/g),
    );
  });
});

test('Kotlin reads each field from the key of its own name', () => {
  const fields = all(NATIVE.Kotlin.requests, /val (\w+): /g);
  expect(all(NATIVE.Kotlin.requests, /json\.get\w+\("(\w+)"\)/g)).toEqual(fields);
});

test('each call takes the same request in all three', () => {
  expect(all(NATIVE.Kotlin.module, /"(\w+)" -> .*?(\w+Request)\(json\)/g)).toEqual(
    withRequests(NATIVE.Kotlin.calls),
  );
  const functions = ['Files', 'Probe', 'Features', 'VideoWriter', 'AudioWriter', 'System']
    .map(swift)
    .join('\n');
  const calls = all(NATIVE.Swift.module, /case "(\w+)": return .*\1\(fromJSON/g);
  expect(
    calls.flatMap((name) => all(functions, new RegExp(`^func (${name})\\(_ \\w+: (\\w+)`, 'gm'))),
  ).toEqual(withRequests(NATIVE.Swift.calls));
});

test('a file is described by the same facts in all three', () => {
  const facts = Object.keys(fileFactsSchema.shape);
  expect(all(kotlin('Probe'), /\.put\("(\w+)"/g)).toEqual(facts);
  expect(all(bodyOf(NATIVE.Swift.requests, 'FileFacts'), /let (\w+):/g)).toEqual(facts);
});

test('failures have the same codes in all three', () => {
  const codes = reasonSchema.options;
  expect(all(kotlin('portable/Failure'), /^ +[A-Z_]+\("(\w+)"\)/gm)).toEqual(codes);
  expect(all(bodyOf(swift('Portable/Failure'), 'Reason'), /case (\w+)/g)).toEqual(codes);
});

test('Media3 is the version of the player', () => {
  expect(all(read(`${MODULE}/android/build.gradle`), /media3Version = '(.+)'/g)).toEqual(
    all(read('node_modules/expo-video/android/build.gradle'), /Media3Version = "(.+)"/g),
  );
});

test('both phones and the checks pin one ONNX Runtime, after its leak and before its telemetry', () => {
  const versions = [
    ...all(read(`${MODULE}/android/build.gradle`), /onnxruntime-android:([\d.]+)'/g),
    ...all(read(`${MODULE}/ios/ReelMedia.podspec`), /'onnxruntime-objc', '([\d.]+)'/g),
    ...all(read(`${MODULE}/checks/pom.xml`), /onnxruntime<\/artifactId>\s*<version>([\d.]+)/g),
  ];
  expect(new Set(versions).size).toBe(1);
  expect(versions[0]).toMatch(/^1\.28\./);
  for (const graph of [kotlin('portable/Graph'), swift('Graph')]) {
    expect(graph).toMatch(/"mlas.disable_kleidiai", (value: )?"1"/);
  }
});
