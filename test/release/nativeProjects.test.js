import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// `expo prebuild` rewrites package.json, so it runs on a copy of the project.
const projectDirectory = await createTemporaryDirectory();

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findPermissionElement(permission) {
  const lines = readProjectFile('android/app/src/main/AndroidManifest.xml').split('\n');
  return lines.find((line) =>
    line.includes(`<uses-permission android:name="android.permission.${permission}"`),
  );
}

function findInfoPlistValue(key) {
  const pattern = new RegExp(`<key>${key}</key>(.*?)<key>`, 's');
  return pattern.exec(readProjectFile('ios/Rehal/Info.plist'))[1];
}

function listLinkedModules(platform) {
  const parameters = [
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ];
  return Object.keys(JSON.parse(execFileSync('npx', parameters)).dependencies);
}

before(() => {
  for (const name of ['app.json', 'package.json']) cpSync(name, path.join(projectDirectory, name));
  for (const name of ['assets', 'node_modules'])
    symlinkSync(path.resolve(name), path.join(projectDirectory, name));
  execFileSync('npx', ['expo', 'prebuild', projectDirectory, '--no-install'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
});

after(() => removeDirectory(projectDirectory));

for (const permission of ANDROID_PERMISSIONS) {
  test(`Android declares ${permission}`, () => {
    assert.doesNotMatch(findPermissionElement(permission), /tools:node="remove"/);
  });
}

test('Android blocks SYSTEM_ALERT_WINDOW', () => {
  assert.match(findPermissionElement('SYSTEM_ALERT_WINDOW'), /tools:node="remove"/);
});

test('Android declares a microphone foreground service', () => {
  assert.match(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /"app\.notifee\.core\.ForegroundService"[^>]*foregroundServiceType="microphone"/,
  );
});

test('the foreground service library is linked on Android only', () => {
  assert.ok(listLinkedModules('android').includes('react-native-notify-kit'));
  assert.ok(!listLinkedModules('ios').includes('react-native-notify-kit'));
});

for (const key of IOS_USAGE_KEYS) {
  test(`iOS has our own text for ${key}`, () => {
    assert.match(findInfoPlistValue(key), /<string>Rehal /);
  });
}

for (const mode of ['audio', 'processing']) {
  test(`iOS declares the ${mode} background mode`, () => {
    assert.match(findInfoPlistValue('UIBackgroundModes'), new RegExp(`<string>${mode}</string>`));
  });
}
