import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { checkBuildSettings } from './lib/build-settings';
import { settings } from './lib/platform/settings';
import { readSupportSettings } from './lib/support/settings';
import { version } from './package.json';
import { withNoTransfer } from './plugins/no-transfer';
import { withSingleTop } from './plugins/single-top';
import { BRAND } from './theme/palette';

// `eas build` first reads this file without the settings, so eas.json must not set STORE_BUILD.
// EAS_BUILD_PROFILE is set only on the builder, which has them.
const forStore = Boolean(process.env.STORE_BUILD) || process.env.EAS_BUILD_PROFILE === 'production';
// A wrong support setting stops every build here.
const support = readSupportSettings(settings.support);
checkBuildSettings(settings, support, forStore);

const APP_ID = 'com.stampfinch.app';
const cameraPermission = "Stampfinch uses the camera to scan your customers' stamp cards.";

const config: ExpoConfig = {
  name: 'Stampfinch',
  slug: 'stampfinch',
  scheme: 'stampfinch',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND.ground },
    // A backup would carry customers' names off the device.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  extra: { support },
  plugins: [
    'expo-router',
    // Built with Xcode 27, an app without scenes crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND.ground }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Stampfinch uses the picture you choose as the logo or stamp on your card.',
        microphonePermission: false,
      },
    ],
  ],
};

export default withSingleTop(withNoTransfer(config));
