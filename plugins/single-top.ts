import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * With Expo's singleTask, coming back by the app's icon closes whatever lies over it. That cancels a purchase
 * which the owner left to confirm in a banking app.
 */
export const withSingleTop: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });
