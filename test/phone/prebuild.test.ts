import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { TONES } from '@fernday/core/constants';
import { difference, uniq } from 'es-toolkit';

import { getToneFileName } from '@/lib/platform/notifications/tones';

import { APP_DIRECTORY, runExpoCli } from './expo-cli';

const PROJECT_ENTRIES = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const ANDROID_MAIN = 'android/app/src/main';
const TONE_FILES = TONES.flatMap((tone) =>
  [false, true].map((isAlarm) => getToneFileName({ tone, isAlarm })),
);
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'fernday-prebuild-'));
let plain, firebase;

async function prebuildProject(name, extraFiles = {}) {
  const directory = path.join(temporaryDirectory, name);
  mkdirSync(directory);
  for (const entry of PROJECT_ENTRIES)
    cpSync(path.join(APP_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  for (const [fileName, content] of Object.entries(extraFiles))
    writeFileSync(path.join(directory, fileName), content);
  await runExpoCli(directory, ['prebuild', '--no-install']);
  return {
    directory,
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    listFiles: (relativePath) => readdirSync(path.join(directory, relativePath)),
  };
}

function runAutolinking({ directory }, command) {
  const args = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    'android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: directory }));
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

beforeAll(async () => {
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
  );
  plain = await prebuildProject('plain');
  firebase = await prebuildProject('firebase', FIREBASE_FILES);
}, 240_000);

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each([
  ['without Firebase', () => plain],
  ['with Firebase', () => firebase],
])('the projects %s', (_name, getProject) => {
  const readFile = (relativePath) => getProject().readFile(relativePath);
  const readManifest = () => readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const readInfoPlist = () => readFile('ios/Fernday/Info.plist');

  test('contain every tone', () => {
    const xcodeProject = readFile('ios/Fernday.xcodeproj/project.pbxproj');
    expect(getProject().listFiles(`${ANDROID_MAIN}/res/raw`)).toEqual(
      expect.arrayContaining(TONE_FILES),
    );
    expect(listMatches(xcodeProject, /(\w+\.wav) in Resources/g)).toEqual(
      expect.arrayContaining(TONE_FILES),
    );
  });

  test.each(['TodayWidget', 'ProgressWidget'])('contain %s', (name) => {
    expect(readFile('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    expect(readManifest()).toContain(`<receiver android:name=".widget.${name}"`);
    expect(readFile(`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`)).toContain(
      'updatePeriodMillis="1800000"',
    );
  });

  test('contain the fonts of the Android widgets', () => {
    expect(getProject().listFiles(`${ANDROID_MAIN}/assets/fonts`)).toEqual([
      'Figtree_400Regular.ttf',
      'Figtree_700Bold.ttf',
    ]);
  });

  test('keep a left-to-right layout in every language', () => {
    expect(readInfoPlist()).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false/);
    expect(readFile(`${ANDROID_MAIN}/res/values/strings.xml`)).toMatch(/_supportsRTL"[^>]*>false</);
  });

  test('declare the launcher shortcut', () => {
    expect(readInfoPlist()).toMatch(/UIApplicationShortcutItemTitle<\/key>\s*<string>Add task</);
    expect(readManifest()).toContain('android:resource="@xml/shortcuts"');
    expect(readFile(`${ANDROID_MAIN}/res/xml/shortcuts.xml`)).toContain('fernday://add');
  });

  test('have only the time-sensitive and app group entitlements', () => {
    expect(
      listMatches(readFile('ios/Fernday/Fernday.entitlements'), /<key>(.+)<\/key>/g).sort(),
    ).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test('have only the processing background mode', () => {
    const [modes] = listMatches(readInfoPlist(), /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
    expect(listMatches(modes, /<string>(.+)<\/string>/g)).toEqual(['processing']);
  });

  test('explain each iOS permission in the words of the app', () => {
    expect(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription/g).sort()).toEqual([
      'Camera',
      'FaceID',
      'Microphone',
      'PhotoLibrary',
    ]);
    expect(
      listMatches(readInfoPlist(), /UsageDescription<\/key>\s*<string>(Fernday) /g),
    ).toHaveLength(4);
  });

  test('back up the database and never the shared preferences', () => {
    for (const name of ['backup_rules', 'data_extraction_rules']) {
      const rules = readFile(`${ANDROID_MAIN}/res/xml/${name}.xml`);
      expect(readManifest()).toContain(`"@xml/${name}"`);
      expect(rules).toContain('<include domain="file" path="SQLite" />');
      expect(rules).not.toMatch(/domain="(sharedpref|root)"/);
    }
  });

  test('request only the Android permissions that the app uses, linked libraries included', () => {
    const libraryDirectories = [
      ...runAutolinking(getProject(), 'resolve').modules.flatMap(({ projects }) => projects),
      ...Object.values(runAutolinking(getProject(), 'react-native-config').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ].map(({ sourceDir }) => sourceDir);
    const libraryManifests = libraryDirectories
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const declared = listMatches(
      [readManifest(), ...libraryManifests].join(),
      /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
    );
    const removed = listMatches(readManifest(), /\.(\w+)" tools:node="remove"/g);

    expect(uniq(difference(declared, removed)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

test.each([
  [false, () => plain],
  [true, () => firebase],
])('Crashlytics is configured and linked: %s', (isExpected, getProject) => {
  const { readFile } = getProject();
  const { dependencies } = runAutolinking(getProject(), 'react-native-config');
  expect(readFile('android/app/build.gradle').includes('com.google.firebase.crashlytics')).toBe(
    isExpected,
  );
  expect(readFile('ios/Fernday/AppDelegate.swift').includes('FirebaseApp.configure()')).toBe(
    isExpected,
  );
  expect('@react-native-firebase/crashlytics' in dependencies).toBe(isExpected);
});
