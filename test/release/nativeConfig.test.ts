import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

async function introspectConfig(apiUrl) {
  const env = { ...process.env, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' };
  const expoArguments = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, expoArguments, { env });
  return JSON.parse(stdout);
}

const config = await introspectConfig('https://crew.example.com/');
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe('the server address', () => {
  test('reaches the app as an origin', () => {
    expect(config.extra.apiUrl).toBe('https://crew.example.com');
  });

  test.each([
    ['plain HTTP', 'http://crew.example.com'],
    ['missing', ''],
  ])('fails a phone build when it is %s', async (_description, apiUrl) => {
    await expect(introspectConfig(apiUrl)).rejects.toMatchObject({ code: 1 });
  });
});

describe('iOS', () => {
  test('asks only for the camera and photos, and says why', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('report'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('report'),
    });
  });

  test('refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('can probe for map apps', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['maps', 'comgooglemaps', 'waze']);
  });

  test('runs only processing tasks in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  test('has no entitlements', () => {
    expect(entitlements).toEqual({});
  });
});

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].map(({ $ }) => $);
    const declared = permissions.filter((permission) => permission['tools:node'] !== 'remove');

    expect(declared.map((permission) => permission['android:name']).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps app data out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('refuses plain HTTP', () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('can probe for map apps', () => {
    const [queries] = manifest.queries;

    expect(queries.package.map(({ $ }) => $['android:name'])).toEqual([
      'com.google.android.apps.maps',
      'com.waze',
    ]);
    expect(queries.intent.map(({ data }) => data[0].$['android:scheme'])).toContain('geo');
  });
});
