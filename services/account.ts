import { z } from 'zod';
import { records, type SignedIn } from '@/lib/account/records';
import { codeOf, Fault } from '@/lib/fault';
import { deviceClock, deviceTimeZone } from '@/lib/platform/clock';
import { newClientId } from '@/lib/platform/random';
import { storage } from '@/lib/platform/storage';
import type { BusinessType } from '@/lib/shop/business-types';
import { type Member, type Membership, membershipSchema } from '@/lib/shop/membership';
import { createSignal } from '@/lib/signal';
import { createMutex } from '@/lib/mutex';
import { forgetErrors, keepErrorsIn, logError } from '@/lib/error-log';
import { counted } from '@/lib/text/format';
import { Till } from '@/lib/till/till';
import { accessLost, callFunction, callSql, disownCalls } from './api';
import { endSession, withSession } from './session';
import { signInUnreachable } from './sign-in';

type User = SignedIn['user'];

export type AccountPhase =
  | { phase: 'starting' | 'unreadable' }
  | { phase: 'signedOut'; waiting: number; notice?: string }
  | { phase: 'newcomer'; user: User; notice?: string }
  | { phase: 'member'; user: User; member: Member; till: Till; notice?: string; newShop?: boolean };

let account: AccountPhase = { phase: 'starting' };
const changed = createSignal();
const inTurn = createMutex();

export const accountStore = { get: () => account, subscribe: changed.subscribe };

function become(next: AccountPhase) {
  account = next;
  changed.emit();
}

const accessRemoved = (unsent: number) =>
  `Your access to the shop was removed.${unsent ? ` ${counted(unsent, 'scan')} could not be sent.` : ''}`;

async function open({ user, membership }: SignedIn, extras?: { notice?: string; newShop?: boolean }) {
  if (!membership) return become({ phase: 'newcomer', user, ...extras });
  const { member, shop } = membership;
  const till = await Till.open({
    memberId: member.id,
    shop,
    storage,
    clock: deviceClock,
    newId: newClientId,
    send: (request) => callFunction('scan', request),
  });
  become({ phase: 'member', user, member, till, ...extras });
}

const admit = (membership: Membership | null, newShop = false) =>
  inTurn(async () => {
    const { session } = (await withSession((auth) => auth.getSession())).data;
    if (!session || account.phase === 'member') return;
    const signedIn = { user: { id: session.user.id, email: session.user.email ?? '' }, membership };
    const unsent = await records.dropEndedOutbox(session.user.id, membership?.member.id);
    await records.remember(signedIn);
    await open(signedIn, { newShop, notice: unsent ? accessRemoved(unsent) : undefined });
  });

const leave = (why: 'signed_out' | 'session_ended' | 'revoked' | 'deleted') =>
  inTurn(async () => {
    if (!('user' in account)) return;
    const { user } = account;
    disownCalls();
    if (account.phase === 'member') await account.till.close();
    await records.forget();
    await endSession();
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

accessLost.subscribe((why) => void leave(why));

const myMembership = () => callSql('my_membership', membershipSchema.nullable());

/** When an earlier try worked and only its reply was lost. */
const orAlreadyIn = (error: unknown) =>
  codeOf(error) === 'already_member' ? myMembership() : Promise.reject(error);

export const accountActions = {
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
    const args = { ...shop, time_zone: deviceTimeZone() };
    await admit(await callSql('create_business', membershipSchema, args).catch(orAlreadyIn), true);
  },

  async joinShop(invite: { code: string; device_name: string }) {
    const membership = await callSql('join_business', membershipSchema.nullable(), invite).catch(orAlreadyIn);
    if (!membership)
      throw new Fault('bad_invite', 'That code is wrong, used or expired. Ask the owner for a new one.');
    await admit(membership);
  },

  dismissNotice() {
    if (account.phase === 'member') become({ ...account, notice: undefined });
  },

  signOut: () => leave('signed_out'),

  async deleteAccount() {
    await callSql('delete_account', z.unknown());
    await leave('deleted');
  },
};
