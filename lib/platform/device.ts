import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

export const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

export const appVersion = Constants.expoConfig?.version;

// Not the device's own name, which is often its owner's.
export const aboutDevice = {
  app: `${appVersion} (${platform})`,
  device: [modelName, osName, osVersion].filter((part) => part && part !== 'Unknown').join(' '),
};
