import { platform } from './device';

const STORE_NAMES = { ios: 'the App Store', android: 'Google Play', web: "your phone's app store" };

/** To follow "in" or "from". App Review rejects an iOS app that names another platform's store (2.3.10). */
export const deviceStoreName = STORE_NAMES[platform];
