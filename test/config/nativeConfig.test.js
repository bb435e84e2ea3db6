import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY, spawnExpo } from '../../dev/servers/expoCli.js';

// Introspection runs the config plugins in memory, without a native project.
const expoCli = spawnExpo(['config', '--type', 'introspect', '--json'], {
  cwd: ROOT_DIRECTORY,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const { android, ios } = (await json(expoCli.stdout))._internal.modResults;
const { manifest } = android.manifest;

const listPermissions = (isRemoved) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();

test('Android’s storage limit is raised', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('Android backups are off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android asks for no microphone, storage or media permission', () => {
  expect(listPermissions(false)).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(listPermissions(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO']),
  );
});

test('the permission that expo-screen-capture needs at launch on Android 14 stays', () => {
  expect(listPermissions(true)).not.toContain('DETECT_SCREEN_CAPTURE');
});

test('iOS explains the camera, Face ID and the photo library, and nothing else', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
