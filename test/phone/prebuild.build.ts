import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, test } from 'vitest';
import { dependencies, devDependencies } from '../../package.json';
import { tempDir } from '../support/media';
import { runTool } from './support/expo';

const project = tempDir();
const read = (path: string): string => readFileSync(resolve(project, path), 'utf8');

interface Linked {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  dependencies: Record<string, { root: string }>;
}

const answers: Record<string, Linked> = {};
const linked = (command: string, platform: string): Linked =>
  (answers[`${command} ${platform}`] ??= JSON.parse(
    runTool('expo-modules-autolinking', [command, '-p', platform, '--json'], project),
  ));

const permissionsIn = (manifest: string): string[] =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map((match) => match[1]!);

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  runTool('npm', ['run', 'generate:native'], project);
});

test('package.json is left as it was', () => {
  expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
});

describe('Android', () => {
  test('the release build removes every permission that the app or a library asks for', () => {
    const libraries = [
      ...linked('resolve', 'android').modules.flatMap(({ projects = [] }) =>
        projects.map(({ sourceDir }) => sourceDir),
      ),
      ...Object.values(linked('react-native-config', 'android').dependencies).map(({ root }) =>
        join(root, 'android'),
      ),
    ];
    expect(libraries).toContainEqual(expect.stringContaining('reel-media'));
    const manifests = [join(project, 'android/app'), ...libraries]
      .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    // Gradle fetches Media3, so its manifests are not here to read.
    const media3 = ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'];
    const asked = new Set([...manifests.flatMap((path) => permissionsIn(read(path))), ...media3]);

    const release = read('android/app/src/release/AndroidManifest.xml');
    expect(permissionsIn(release).sort()).toEqual([...asked].sort());
    expect(release.match(/tools:node="remove"/g)).toHaveLength(asked.size);
  });

  test('a debug build can still reach Metro', () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
      '<uses-permission android:name="android.permission.INTERNET"/>',
    );
  });

  test('backups are off, the heap is large, and turning the phone restarts nothing', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:largeHeap="true"');
    expect(manifest).toMatch(/android:configChanges="[^"]*orientation\|screenSize/);
  });

  test('other apps can share videos with it, and Gradle has room', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest.match(/android.intent.action.SEND\w*/g)).toHaveLength(2);
    expect(manifest).toContain('<data android:mimeType="video/*"/>');
    expect(manifest).toContain('android:screenOrientation="unspecified"');
    expect(read('android/gradle.properties').match(/^org.gradle.jvmargs=\S+/gm)).toEqual([
      'org.gradle.jvmargs=-Xmx4096m',
    ]);
  });

  test('a restored activity forgets its share before expo-sharing looks at it', () => {
    const activity = read('android/app/src/main/java/app/volleyreel/MainActivity.kt');
    expect(activity).toMatch(/LAUNCHED_FROM_HISTORY.*\n.*ACTION_MAIN\n[^}]*super\.onCreate\(null/);
  });

  test('R8 runs, and the icon and splash are drawn', () => {
    expect(read('android/gradle.properties')).toMatch(/^android.enableMinifyInReleaseBuilds=true/m);
    for (const image of [
      'mipmap-xxhdpi/ic_launcher_foreground.webp',
      'drawable-xxhdpi/splashscreen_logo.png',
    ]) {
      expect(existsSync(join(project, 'android/app/src/main/res', image)), image).toBe(true);
    }
  });
});

describe('iOS', () => {
  test('nothing runs in the background, and there is no entitlement or needless request', () => {
    const plist = read('ios/VolleyReel/Info.plist');
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
    expect(plist).not.toContain('UIBackgroundModes');
    expect(read('ios/VolleyReel/VolleyReel.entitlements')).not.toContain('<key>');
  });

  test('it turns sideways, and gets copies of videos from other apps', () => {
    const plist = read('ios/VolleyReel/Info.plist').replace(/\s/g, '');
    expect(plist).toMatch(
      /<key>UISupportedInterfaceOrientations<\/key><array>(<string>\w+<\/string>)*<string>\w+LandscapeLeft/,
    );
    expect(plist).toContain('<string>public.movie</string>');
    expect(plist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
  });

  test('the privacy manifest is in the project, and declares no tracking and no data', () => {
    const manifest = read('ios/VolleyReel/PrivacyInfo.xcprivacy').replace(/\s/g, '');
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(manifest).toContain('NSPrivacyAccessedAPICategoryFileTimestamp');
    expect(manifest).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
    expect(read('ios/VolleyReel.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy');
  });
});

test.each([
  ['android', 'app.volleyreel.media.ReelMediaModule'],
  ['apple', '"podName":"ReelMedia"'],
])('%s links the module, and nothing that fetches updates or reports', (platform, marker) => {
  const { modules } = linked('resolve', platform);
  expect(JSON.stringify(modules)).toContain(marker);
  const names = modules.map(({ packageName }) => packageName);
  expect(
    names.filter((name) => /updates|insights|observe|eas-|dev-|notifications/.test(name)),
  ).toEqual([]);
});

test.each([
  ['android', 'android', 'android/build.gradle*'],
  ['apple', 'ios', '{,ios/}*.podspec'],
])('%s links every package that has native code for it', (expoName, platform, buildFile) => {
  const names = [
    // The generated projects name React Native itself.
    'react-native',
    ...linked('resolve', expoName).modules.map(({ packageName }) => packageName),
    ...Object.keys(linked('react-native-config', platform).dependencies),
  ];
  const native = Object.keys({ ...dependencies, ...devDependencies }).filter(
    (name) => globSync(buildFile, { cwd: join('node_modules', name) }).length,
  );
  expect(native).toContain('react-native-screens');
  expect(native.filter((name) => !names.includes(name))).toEqual([]);
});
