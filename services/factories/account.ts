import { z } from 'zod';
import { createRecords, type SignedIn } from '@/lib/account/records';
import { forgetErrors, keepErrorsIn, logError } from '@/lib/error-log';
import { codeOf, Fault } from '@/lib/fault';
import { createMutex } from '@/lib/mutex';
import type { BusinessType } from '@/lib/shop/business-types';
import { type Member, type Membership, membershipSchema } from '@/lib/shop/membership';
import { createSignal } from '@/lib/signal';
import type { DeviceStorage } from '@/lib/storage';
import { counted } from '@/lib/text/format';
import type { Till } from '@/lib/till/till';
import type { ApiService } from './api';
import type { SessionService } from './session';
import { signInUnreachable } from './sign-in';

type User = SignedIn['user'];

export type AccountPhase =
  | { phase: 'starting' | 'unreadable' }
  | { phase: 'signedOut'; waiting: number; notice?: string }
  | { phase: 'newcomer'; user: User; notice?: string }
  | { phase: 'member'; user: User; member: Member; till: Till; notice?: string; newShop?: boolean };

interface AccountParts {
  session: SessionService;
  api: ApiService;
  storage: DeviceStorage;
  openTill(membership: Membership): Promise<Till>;
  timeZone(): string;
}

const accessRemoved = (unsent: number) =>
  `Your access to the shop was removed.${unsent ? ` ${counted(unsent, 'scan')} could not be sent.` : ''}`;

/** Who is signed in on this device, and every step from one phase to the next. */
export function createAccount({ session, api, storage, openTill, timeZone }: AccountParts) {
  const records = createRecords(storage);
  let account: AccountPhase = { phase: 'starting' };
  const changed = createSignal();
  const inTurn = createMutex();

  const store = { get: () => account, subscribe: changed.subscribe };

  function become(next: AccountPhase) {
    account = next;
    changed.emit();
  }

  async function open({ user, membership }: SignedIn, extras?: { notice?: string; newShop?: boolean }) {
    if (!membership) return become({ phase: 'newcomer', user, ...extras });
    become({ phase: 'member', user, member: membership.member, till: await openTill(membership), ...extras });
  }

  const admit = (membership: Membership | null, newShop = false) =>
    inTurn(async () => {
      const user = (await session.run((auth) => auth.getSession())).data.session?.user;
      if (!user || account.phase === 'member') return;
      const signedIn = { user: { id: user.id, email: user.email ?? '' }, membership };
      const unsent = await records.dropEndedOutbox(user.id, membership?.member.id);
      await records.remember(signedIn);
      await open(signedIn, { newShop, notice: unsent ? accessRemoved(unsent) : undefined });
    });

  const leave = (why: 'signed_out' | 'session_ended' | 'revoked' | 'deleted') =>
    inTurn(async () => {
      if (!('user' in account)) return;
      const { user } = account;
      api.disownCalls();
      if (account.phase === 'member') await account.till.close();
      await records.forget();
      await session.end();
      const unsent = why === 'revoked' || why === 'deleted' ? await records.dropEndedOutbox(user.id) : 0;
      if (why === 'deleted') await records.erase(user.id);

      const notices = {
        revoked: accessRemoved(unsent),
        session_ended: 'Your session has ended. Sign in again.',
      };
      const forced = why === 'revoked' || why === 'session_ended';
      forgetErrors();
      if (forced) logError(new Fault(why, notices[why]), 'account');
      become({
        phase: 'signedOut',
        waiting: await records.waiting(),
        notice: forced ? notices[why] : undefined,
      });
    });

  api.accessLost.subscribe((why) => void leave(why));

  const myMembership = () => api.callSql('my_membership', membershipSchema.nullable());

  /** When an earlier try worked and only its reply was lost. */
  const orAlreadyIn = (error: unknown) =>
    codeOf(error) === 'already_member' ? myMembership() : Promise.reject(error);

  const actions = {
    start: () =>
      inTurn(async () => {
        if (account.phase !== 'starting' && account.phase !== 'unreadable') return;
        await keepErrorsIn(storage);
        const signedIn = await records.signedIn();
        if (signedIn) await open(signedIn);
        else become({ phase: 'signedOut', waiting: await records.waiting() });
      }).catch((cause: unknown) => {
        logError(new Fault('storage_failed', 'The stored account could not be read.', cause), 'start');
        become({ phase: 'unreadable' });
      }),

    /** Follows any successful sign-in. */
    async enter() {
      const membership = await myMembership().catch((error: unknown) => {
        throw codeOf(error) === 'unreachable' ? signInUnreachable() : error;
      });
      await admit(membership);
    },

    async createShop(shop: { name: string; type: BusinessType; stamp_goal: number }) {
      const args = { ...shop, time_zone: timeZone() };
      await admit(await api.callSql('create_business', membershipSchema, args).catch(orAlreadyIn), true);
    },

    async joinShop(invite: { code: string; device_name: string }) {
      const membership = await api
        .callSql('join_business', membershipSchema.nullable(), invite)
        .catch(orAlreadyIn);
      if (!membership)
        throw new Fault('bad_invite', 'That code is wrong, used or expired. Ask the owner for a new one.');
      await admit(membership);
    },

    dismissNotice() {
      if (account.phase === 'member') become({ ...account, notice: undefined });
    },

    signOut: () => leave('signed_out'),

    async deleteAccount() {
      await api.callSql('delete_account', z.unknown());
      await leave('deleted');
    },
  };

  return { store, actions };
}
