import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { languageSchema } from '@crewdocket/domain/i18n/languages';
import { omit } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';

import { buildExpoEnvironment } from '@/dev/server/expoEnvironment';

const ADDRESSES = {
  API_URL: 'https://crew.example.com/',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};
const runCommand = promisify(execFile);

async function introspectConfig(addresses) {
  const env = { ...process.env, ...addresses, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' };
  const expoArguments = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await runCommand(process.execPath, expoArguments, { env });
  return JSON.parse(stdout);
}

/** Runs the script with which Xcode and Gradle embed the config, without the shell's addresses. */
async function embedConfig(envFileText) {
  const directory = await mkdtemp(path.join(tmpdir(), 'crewdocket-native-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const name of ['app.config.ts', 'app.json', 'package.json', 'plugins']) {
    await cp(name, path.join(directory, name), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  await mkdir(path.join(directory, 'ios'));
  await writeFile(path.join(directory, '.env'), envFileText);

  const script = 'node_modules/expo-constants/scripts/getAppConfig.js';
  const env = omit(process.env, [...Object.keys(ADDRESSES), 'NODE_ENV']);
  await runCommand(process.execPath, [script, directory, directory], { env });
  return JSON.parse(await readFile(path.join(directory, 'app.config'), 'utf8'));
}

const config = await introspectConfig(ADDRESSES);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { gradleProperties } = config._internal.modResults.android;
const { manifest } = config._internal.modResults.android.manifest;

describe("the operator's addresses", () => {
  test('reach a build from an IDE through .env', async () => {
    const lines = Object.entries(ADDRESSES).map((entry) => entry.join('='));

    const { extra } = await embedConfig(lines.join('\n'));

    expect(extra).toMatchObject({
      apiUrl: 'https://crew.example.com',
      privacyPolicyUrl: 'https://example.com/privacy',
    });
  });

  test('fail a build from an IDE when .env lacks them', async () => {
    await expect(embedConfig('')).rejects.toThrow('Set API_URL and PRIVACY_POLICY_URL in .env');
  });

  test.each([
    ['API_URL', 'http://crew.example.com'],
    ['API_URL', ''],
    ['PRIVACY_POLICY_URL', ''],
  ])('fail a prebuild when %s is "%s"', async (name, value) => {
    await expect(introspectConfig({ ...ADDRESSES, [name]: value })).rejects.toMatchObject({
      code: 1,
    });
  });
});

test('both build numbers follow the version', () => {
  const [major, minor, patch] = config.version.split('.');
  const expectedNumber = major + minor.padStart(3, '0') + patch.padStart(3, '0');

  expect(infoPlist.CFBundleVersion).toBe(expectedNumber);
  expect(config.android.versionCode).toBe(Number(expectedNumber));
});

test('the Expo CLI is offline in development, except when it serves a real phone', () => {
  expect(buildExpoEnvironment({ isLanMode: false })).toMatchObject({ EXPO_OFFLINE: '1' });
  expect(buildExpoEnvironment({ isLanMode: true })).toMatchObject({ EXPO_OFFLINE: '0' });
});

describe('iOS', () => {
  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('asks only for the camera and photos, and says why', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('report'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('report'),
    });
  });

  test('lists every language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(languageSchema.options);
  });

  test('does not mirror the interface', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test.each(languageSchema.exclude(['en']).options)(
    'says why it asks in "%s"',
    async (language) => {
      const { ios } = JSON.parse(await readFile(config.locales[language], 'utf8'));

      expect(ios).toEqual({
        NSCameraUsageDescription: expect.stringContaining('Crewdocket'),
        NSPhotoLibraryUsageDescription: expect.stringContaining('Crewdocket'),
      });
    },
  );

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
  test('allows 64 MB of storage', () => {
    const property = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

    expect(property.value).toBe('64');
  });

  test('does not mirror the interface', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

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
