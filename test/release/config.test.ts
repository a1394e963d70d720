import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues';
import { localAppSettings } from '../../dev/app-settings';
import { run } from '../../dev/run';

const ALL = localAppSettings('https://project.stampfinch.test', 'sb_publishable_test');
const NONE = mapValues(ALL, () => '');

const expoConfig = async (env, ...flags) =>
  JSON.parse(await run('npx', ['expo', 'config', ...flags, '--json'], { env: { ...NONE, ...env } }));

describe('the native projects', () => {
  let infoPlist, manifest, application;
  beforeAll(async () => {
    const { ios, android } = (await expoConfig({ ...ALL, STORE_BUILD: '1' }, '--type', 'introspect'))
      ._internal.modResults;
    ({ infoPlist } = ios);
    ({ manifest } = android.manifest);
    [application] = manifest.application;
  });

  test('ask for the camera and photos, with reasons, and for no microphone', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stamp cards'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('logo'),
    });

    const permissions = manifest['uses-permission'].map(({ $ }) => $);
    expect(permissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' });
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.RECORD_AUDIO',
      'tools:node': 'remove',
    });
  });

  test('do nothing in the background', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(application.service).toBeUndefined();
    expect(JSON.stringify(manifest['uses-permission'])).not.toContain('FOREGROUND_SERVICE');
  });

  test('start in a scene on iOS', () =>
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate'));

  test('keep a purchase open on Android while the owner is in another app', () =>
    expect(application.activity[0].$['android:launchMode']).toBe('singleTop'));

  test('let no stored data into a backup, or onto a new phone', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
    expect(application.$['android:allowBackup']).toBe('false');
    const rules = application.$['android:dataExtractionRules'].replace('@xml', 'plugins');
    // AsyncStorage is a database, and the secure store is in shared preferences.
    expect(readFileSync(`${rules}.xml`, 'utf8')).toMatch(/<device-transfer>.*"database".*"sharedpref"/s);
  });
});

test('`eas build` can read the config before it has fetched the settings', async () => {
  const { env } = JSON.parse(readFileSync('eas.json', 'utf8')).build.production;
  expect(await expoConfig(env)).toMatchObject({ slug: 'stampfinch' });
});

test.each([
  [
    'for a store with no settings',
    { STORE_BUILD: '1' },
    /SUPABASE_URL: .*ANON_KEY: .*SUPPORT_CHANNEL: a store build needs a support channel.*TERMS_URL: .*PRIVACY_URL: /s,
  ],
  [
    "on EAS's builder with a privacy link that no phone opens",
    { ...ALL, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_PRIVACY_URL: 'stampfinch.test/privacy' },
    'EXPO_PUBLIC_PRIVACY_URL: a store build needs an https link',
  ],
  [
    'with a wrong support number',
    { EXPO_PUBLIC_SUPPORT_CHANNEL: 'whatsapp:0151 2345678' },
    'EXPO_PUBLIC_SUPPORT_CHANNEL: "0151 2345678" has no country code',
  ],
  [
    'with a secret key',
    { EXPO_PUBLIC_SUPABASE_ANON_KEY: 'sb_secret_test' },
    'a secret key must not be in the app',
  ],
])('a build %s fails', (_, env, cause) => expect(expoConfig(env)).rejects.toThrow(cause));
