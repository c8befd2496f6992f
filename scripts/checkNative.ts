// What can be proved of the phone app with no platform SDK: both bundles compile, and the projects that
// prebuild writes ask for the right permissions and background modes. `npm run check:native`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, run } from './run.js';

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
/** A library's own manifest would bring these back when Gradle merges them, unless the app's removes them. */
const ANDROID_REMOVED = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const inApp = (file: string): string => path.join(ROOT, 'mobile', file);
const read = (file: string): string => readFileSync(inApp(file), 'utf8');
const found = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, match]) => match).sort();

function checkAndroid(): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = found(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  assert.deepEqual(found(manifest, /"android\.permission\.(\w+)"[^>]*tools:node="remove"/g), ANDROID_REMOVED);
  // A development build talks to a server on the local network, in plain HTTP.
  assert.match(read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

/** Gradle takes a prebuilt expo-location, and so ignores the patch, unless autolinking says otherwise. */
function checkFixesNeedNoJob(): void {
  const resolve = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  const linked: { configuration?: object; modules: { projects?: { name: string; sourceDir: string }[] }[] } =
    JSON.parse(execFileSync('npx', ['--no', '--', ...resolve], { cwd: inApp('.'), encoding: 'utf8' }));
  assert.deepEqual(linked.configuration, { buildFromSource: ['expo-location'] });
  const project = linked.modules
    .flatMap(({ projects = [] }) => projects)
    .find(({ name }) => name === 'expo-location');
  assert(project, 'expo-location is not linked');
  const consumer = 'src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt';
  const calls = found(
    readFileSync(path.join(project.sourceDir, consumer), 'utf8'),
    /Utils\.(scheduleJob|executeTask)\(/g,
  );
  assert.deepEqual(calls, ['executeTask', 'executeTask']);
}

function checkIos(): void {
  const info = read('ios/Sentier/Info.plist');
  const [modes] = found(info, /<key>UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g);
  assert.deepEqual(found(modes, /<string>(\w+)</g), ['audio', 'fetch', 'location']);
  // The development client's local-network prompt is stripped from release builds.
  assert.deepEqual(found(info, /<key>(NS(?!LocalNetwork)\w+UsageDescription)</g), IOS_PROMPTS);
  assert.match(
    info,
    /NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/,
  );
  for (const language of ['en', 'fr']) {
    const strings = read(`ios/Sentier/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(found(strings, /(NS\w+UsageDescription)"? = "Sentier/g), IOS_PROMPTS);
  }
  assert.match(read('ios/Sentier/PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypePreciseLocation/);
  assert.match(read('ios/Sentier/AppDelegate.swift'), /"packs"[^]*isExcludedFromBackup = true/);
}

const projects = ['android', 'ios'].map(inApp);
assert(
  !projects.some(existsSync),
  'This check writes and removes mobile/android and mobile/ios: move yours away first',
);
const output = mkdtempSync(path.join(tmpdir(), 'sentier-native-'));
process.on('exit', () =>
  [output, ...projects].forEach((folder) => rmSync(folder, { recursive: true, force: true })),
);

const options = { cwd: 'mobile', env: { EXPO_PUBLIC_SERVER_URL: 'https://sentier.example', CI: '1' } };
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
run(
  'expo',
  ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', output, ...bytecode],
  options,
);
run('expo', ['prebuild', '--no-install'], options);
checkAndroid();
checkFixesNeedNoJob();
checkIos();
console.log('The Android and iOS bundles compile, and both projects ask for what they should.');
