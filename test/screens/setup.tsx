/** The phone's native modules. Everything above them is the real app, against the real test backend. */
import { runInThisContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';
import { WebSocket } from 'ws';
import { localAppSettings } from '../../dev/app-settings';
import { backend, pool } from '../helpers/backend';
import { freshFetch } from '../helpers/fresh-fetch';

Object.assign(process.env, localAppSettings(backend.url, backend.anonKey), {
  EXPO_ROUTER_IMPORT_MODE: 'sync',
});
// The preset's fetch is a stub, and Hermes has no crypto.
Object.assign(globalThis, runInThisContext('({ Response, Headers, AbortController })'), {
  fetch: freshFetch,
  WebSocket,
});
delete globalThis.crypto;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `stampfinch://${path}`,
  addEventListener: () => ({ remove() {} }),
  getLinkingURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { readSupportSettings } = jest.requireActual('@/lib/support/settings');
  const { settings } = jest.requireActual('@/lib/platform/settings');
  const { version } = jest.requireActual('../../package.json');
  const extra = { support: readSupportSettings(settings.support) };
  const expoConfig = { ...actual.default.expoConfig, version, extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => jest.requireActual('./native/secure-store'));
jest.mock('expo-audio', () => jest.requireActual('./native/audio'));
jest.mock('expo-camera', () => jest.requireActual('./native/camera'));

beforeEach(() => {
  // Replies arrive from a real server whenever they like, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  for (const level of ['error', 'warn']) jest.spyOn(console, level);
});
afterEach(() => expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]));
afterAll(() => pool.end());
