/** This device's session and API. What makes them is in factories/, which knows nothing of the device. */
import { settings } from '@/lib/platform/settings';
import { vault } from '@/lib/platform/vault';
import { createApi } from './factories/api';
import { createSession } from './factories/session';
import { guardedFetch } from './network';

const project = { url: settings.supabaseUrl, key: settings.supabaseKey, fetch: guardedFetch };

export const deviceSession = createSession(project, vault);
export const deviceApi = createApi(project, deviceSession);
export const { callSql, callFunction, serverTime } = deviceApi;
