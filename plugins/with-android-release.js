const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withMainActivity,
} = require('expo/config-plugins');

/** What the template and the libraries ask for, and the app does without. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const removal = (name) =>
  `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`;

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${UNUSED_PERMISSIONS.map(removal).join('\n')}
</manifest>
`;

/** Expo's `blockedPermissions` would also cut debug builds off from Metro. */
const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, RELEASE_MANIFEST);
      return mod;
    },
  ]);

/** Media3 is reported to run out of memory on reels of many clips with the usual heap. */
const withLargeHeap = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:largeHeap'] =
      'true';
    return mod;
  });

/** The template's 2 GB leaves little room for R8 in a release build. */
const withGradleMemory = (config) =>
  withGradleProperties(config, (mod) => {
    const value = '-Xmx4096m -XX:MaxMetaspaceSize=1024m';
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      value,
    );
    return mod;
  });

const ON_CREATE = 'super.onCreate(null)';
const FORGET_OLD_INTENT = `val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.action = android.content.Intent.ACTION_MAIN
    `;

/**
 * Android restores an activity with the intent that first started it. If that was a share,
 * expo-sharing would hand over the same video again, and the app would copy it again.
 */
const withSharesTakenOnce = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity has no ${ON_CREATE}.`);
    if (!contents.includes(FORGET_OLD_INTENT)) {
      mod.modResults.contents = contents.replace(ON_CREATE, FORGET_OLD_INTENT + ON_CREATE);
    }
    return mod;
  });

module.exports = (config) =>
  withSharesTakenOnce(withGradleMemory(withLargeHeap(withReleaseManifest(config))));
