import { deviceClock, deviceTimeZone } from '@/lib/platform/clock';
import { newClientId } from '@/lib/platform/random';
import { storage } from '@/lib/platform/storage';
import { Till } from '@/lib/till/till';
import { api, session } from './api';
import { createAccount } from './factories/account';
import { createSignIn } from './factories/sign-in';

export const signIn = createSignIn(session);

export const { store: accountStore, actions: accountActions } = createAccount({
  session,
  api,
  storage,
  timeZone: deviceTimeZone,
  openTill: ({ member, shop }) =>
    Till.open({
      memberId: member.id,
      shop,
      storage,
      clock: deviceClock,
      newId: newClientId,
      send: (request) => api.callFunction('scan', request),
    }),
});
