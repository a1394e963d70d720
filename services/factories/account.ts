import { z } from 'zod';
import { createRecords, type EndedSignIn, type SignedIn } from '@/lib/account/records';
import { readUnsentLists, removeUnder, type UnsentList } from '@/lib/account/unsent-lists';
import { forgetErrors, keepErrorsIn, logError, logStorageFailure } from '@/lib/error-log';
import { codeOf, Fault } from '@/lib/fault';
import { createMutex } from '@/lib/mutex';
import type { BusinessType } from '@/lib/shop/business-types';
import { type Member, type Membership, membershipSchema } from '@/lib/shop/membership';
import { createSignal } from '@/lib/signal';
import type { DeviceStorage } from '@/lib/storage';
import { counted } from '@/lib/text/format';
import type { Till } from '@/lib/till/till';
import { countUnsent } from '@/lib/till/unsent';
import type { ApiService } from './api';
import type { SessionService } from './session';
import { signInUnreachable } from './sign-in';

type User = SignedIn['user'];

export type AccountPhase =
  | { phase: 'starting' | 'unreadable' }
  | { phase: 'signedOut'; waiting: number; notice?: string; ended?: EndedSignIn }
  | { phase: 'newcomer'; user: User }
  | { phase: 'member'; user: User; member: Member; till: Till; notice?: string; newShop?: boolean };

interface AccountParts {
  session: SessionService;
  api: ApiService;
  storage: DeviceStorage;
  openTill(membership: Membership): Promise<Till>;
  timeZone(): string;
}

const ENDINGS = {
  revoked: 'Your access to the shop was removed.',
  session_ended: 'Your session has ended. Sign in again.',
  deleted: 'Your account has been deleted.',
};

const accountReply = z.object({ membership: membershipSchema.nullable(), deleted: z.boolean() });

/** Who is signed in on this device, and every step from one phase to the next. Steps take turns. */
export function createAccount({ session, api, storage, openTill, timeZone }: AccountParts) {
  const records = createRecords(storage);
  const changed = createSignal();
  const inTurn = createMutex();
  let account: AccountPhase = { phase: 'starting' };
  let departures = 0;

  function become(next: AccountPhase) {
    account = next;
    changed.emit();
  }

  /** A turn to take later. It lapses if the account or its shop is left first, since it was about those. */
  function reserveTurn() {
    const before = departures;
    return (step: () => Promise<void>) => inTurn(async () => (departures === before ? step() : undefined));
  }

  const myAccount = () => api.callSql('my_account', accountReply);

  async function open({ user, membership }: SignedIn, extras?: { notice?: string; newShop?: boolean }) {
    if (!membership) return become({ phase: 'newcomer', user });
    become({ phase: 'member', user, member: membership.member, till: await openTill(membership), ...extras });
  }

  async function close() {
    departures++;
    api.disownCalls();
    if (account.phase === 'member') await account.till.close();
  }

  async function becomeSignedOut(ended?: EndedSignIn) {
    become({
      phase: 'signedOut',
      waiting: await countUnsent(storage),
      ended,
      notice: ended && ENDINGS[ended.why],
    });
  }

  /** Goes on with the membership that the server answers with. */
  async function admit(answer: Promise<Membership | null>, newShop = false) {
    const inMyTurn = reserveTurn();
    const membership = await answer;
    await inMyTurn(async () => {
      const user = (await session.run((auth) => auth.getSession())).data.session?.user;
      if (!user || account.phase === 'member') return;
      const signedIn = { user: { id: user.id, email: user.email ?? '' }, membership };
      const unsent = await records.remember(signedIn);
      const place = membership?.member.role === 'owner' ? 'More' : 'Account';
      const notice = `Your earlier access was removed. ${counted(unsent, 'scan')} could not be sent: see ${place}.`;
      await open(signedIn, { newShop, notice: unsent ? notice : undefined });
    });
    return membership;
  }

  async function leave(why?: EndedSignIn['why']) {
    if (!('user' in account)) return;
    const { user } = account;
    await close();
    const inShop = account.phase === 'member' ? account : null;
    const membership = inShop && { member: inShop.member, shop: inShop.till.status.shop };
    const unsent = inShop?.till.status.pending ?? 0;
    const ended = why && { why, membership: why === 'deleted' ? null : membership, unsent };

    forgetErrors();
    if (why && why !== 'deleted') logError(new Fault(why, ENDINGS[why]), 'account');
    // The till is closed, so failing storage must not keep its screens open.
    const logFailure = (cause: unknown) =>
      logStorageFailure(cause, 'account', 'The sign-out could not be stored.');
    await records.forget({ user, membership }, ended).catch(logFailure);
    await session.end().catch(logFailure);
    await becomeSignedOut(ended);
  }

  async function leaveShop() {
    if (account.phase !== 'member') return;
    const signedIn = { user: account.user, membership: null };
    await close();
    await records
      .remember(signedIn)
      .then(() => records.dropDrafts(signedIn.user.id))
      .finally(() => open(signedIn));
  }

  async function loseAccess(why: EndedSignIn['why']) {
    // Nobody can revoke an owner. They closed the shop themselves, on another device or with the reply lost.
    const closed = why === 'revoked' && account.phase === 'member' && account.member.role === 'owner';
    const now = closed && (await myAccount().catch(() => undefined));
    if (!now || now.membership) return leave(why);
    return now.deleted ? leave('deleted') : leaveShop();
  }

  api.accessLost.subscribe((why) => void reserveTurn()(() => loseAccess(why)));

  const myMembership = async () => (await myAccount()).membership;

  /** When an earlier try worked and only its reply was lost. */
  const orAlreadyIn = (error: unknown) =>
    codeOf(error) === 'already_member' ? myMembership() : Promise.reject(error);

  const actions = {
    start: () =>
      inTurn(async () => {
        if (account.phase !== 'starting' && account.phase !== 'unreadable') return;
        await keepErrorsIn(storage);
        const signedIn = await records.signedIn();
        if (!signedIn) return becomeSignedOut(await records.ended());
        await open(signedIn);
        // The reply to starting or joining a shop may have been lost before the restart.
        if (!signedIn.membership) admit(myMembership()).catch((error: unknown) => logError(error, 'start'));
      }).catch((cause: unknown) => {
        logStorageFailure(cause, 'start', 'The stored account could not be read.');
        become({ phase: 'unreadable' });
      }),

    /** Follows any successful sign-in. */
    enter: () =>
      admit(myMembership()).catch((error: unknown) => {
        throw codeOf(error) === 'unreachable' ? signInUnreachable() : error;
      }),

    createShop(shop: { name: string; type: BusinessType; stamp_goal: number }) {
      const args = { ...shop, time_zone: timeZone() };
      return admit(api.callSql('create_business', membershipSchema, args).catch(orAlreadyIn), true);
    },

    async joinShop(invite: { code: string; device_name: string }) {
      const joined = await admit(
        api.callSql('join_business', membershipSchema.nullable(), invite).catch(orAlreadyIn),
      );
      if (!joined)
        throw new Fault('bad_invite', 'That code is wrong, used or expired. Ask the owner for a new one.');
      if (joined.member.role === 'owner' && account.phase === 'member') {
        const notice = `You have not joined: this account already owns ${joined.shop.name}. See More → Join another shop.`;
        become({ ...account, notice });
      }
    },

    dismissNotice() {
      if (account.phase === 'member') become({ ...account, notice: undefined });
    },

    signOut: () => inTurn(() => leave()),

    canGiveUpShop: () => api.callSql('can_give_up_shop', z.boolean()),

    giveUpShop: () => inTurn(() => api.callSql('give_up_shop', z.unknown()).then(leaveShop)),

    /** An owner must `signInAgain` first. */
    async deleteAccount(signInAgain?: () => Promise<unknown>) {
      // That fails once the account is gone, as it is when an earlier try's reply was lost.
      await signInAgain?.().catch(async (error: unknown) => {
        if (codeOf(error) !== 'sign_in_refused' || !(await myAccount()).deleted) throw error;
      });
      await inTurn(() => api.callSql('delete_account', z.unknown()).then(() => leave('deleted')));
    },

    unsentLists: () => readUnsentLists(storage),

    discard: ({ prefix }: UnsentList) =>
      inTurn(async () => {
        await removeUnder(storage, prefix);
        if (account.phase === 'signedOut') await becomeSignedOut(account.ended);
      }),
  };

  return { store: { get: () => account, subscribe: changed.subscribe }, actions };
}
