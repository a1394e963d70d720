import { deviceTimeZone } from '@/lib/platform/clock';
import { storage } from '@/lib/platform/storage';
import { deviceApi, deviceSession } from './api';
import { createAccount } from './factories/account';
import { createSignIn } from './factories/sign-in';
import { openTill } from './till';

export const signIn = createSignIn(deviceSession);

export const { store: accountStore, actions: accountActions } = createAccount({
  session: deviceSession,
  api: deviceApi,
  storage,
  timeZone: deviceTimeZone,
  openTill: (membership) => openTill(membership, deviceApi, storage),
});
