import Constants from 'expo-constants';
import type { SupportSettings } from '../support/settings';

/** The support settings, as app.config.ts read them for this build. */
export const support: SupportSettings = Constants.expoConfig?.extra?.support ?? {};
