import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { expect, test } from 'vitest';

// Introspection runs the config plugins on the native templates. It does not merge the libraries' manifests.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(import.meta.dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android has no microphone or overlay permission, and no storage permission after API level 28', () => {
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => [
    attributes['android:name'].replace('android.permission.', ''),
    attributes['tools:node'] ?? attributes['android:maxSdkVersion'] ?? 'declare',
  ]);

  expect(Object.fromEntries(permissions)).toEqual({
    INTERNET: 'declare',
    VIBRATE: 'declare',
    RECORD_AUDIO: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    READ_EXTERNAL_STORAGE: '28',
    WRITE_EXTERNAL_STORAGE: '28',
  });
});

test('iOS can ask for the camera and for reading photos, not for the microphone or for adding photos', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-client finds the bundler with it.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoPlist.NSCameraUsageDescription).toContain('the board or the work, not faces');
});

test('both platforms open lessontracker:// links', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];

  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': 'lessontracker' },
  });
  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('lessontracker');
});
