import { deviceTimeZone } from '@/lib/platform/clock';
import { storage } from '@/lib/platform/storage';
import { api, session } from './api';
import { createAccount } from './factories/account';
import { createSignIn } from './factories/sign-in';
import { openTill } from './till';

export const signIn = createSignIn(session);

export const { store: accountStore, actions: accountActions } = createAccount({
  session,
  api,
  storage,
  timeZone: deviceTimeZone,
  openTill: (membership) => openTill(membership, api, storage),
});
