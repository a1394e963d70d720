import { run } from '../../dev/run';

const expoConfig = (env, ...flags) =>
  run('npx', ['expo', 'config', ...flags], { env: { EXPO_PUBLIC_SUPPORT_CHANNEL: '', ...env } });

test('the phone apps ask for the camera and photos, with reasons, and for no microphone', async () => {
  const { ios, android } = JSON.parse(await expoConfig({}, '--type', 'introspect', '--json'))._internal
    .modResults;
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('stamp cards'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('logo'),
  });

  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' });
  expect(permissions).toContainEqual({
    'android:name': 'android.permission.RECORD_AUDIO',
    'tools:node': 'remove',
  });
});

test.each([
  [{ STORE_BUILD: '1' }, 'EXPO_PUBLIC_SUPPORT_CHANNEL: a store build needs a support channel'],
  [
    { EXPO_PUBLIC_SUPPORT_CHANNEL: 'whatsapp:0151 2345678' },
    'EXPO_PUBLIC_SUPPORT_CHANNEL: "0151 2345678" has no country code',
  ],
])('a build with %j fails', (env, cause) => expect(expoConfig(env)).rejects.toThrow(cause));
