/** What the device remembers of its accounts. The app starts from this, never from the network. */
import { z } from 'zod';
import { membershipSchema } from '../shop/membership';
import { type DeviceStorage, parseStored } from '../storage';
import { CACHE, outboxPrefix } from '../till/keys';
import { removeUnder, setOutboxAside } from './unsent-lists';

/** Keys that outlive a sign-out and go with the account. With no account, they go at the next sign-in. */
export const userKey = (userId: string | undefined, name = '') =>
  userId ? `user.v1.${userId}.${name}` : `${CACHE}signed-out.${name}`;

const SIGNED_IN = 'account.v1';
const ENDED = userKey(undefined, 'ended');

const signedInSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  membership: membershipSchema.nullable(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

const endedSchema = z.object({
  why: z.enum(['revoked', 'session_ended', 'deleted']),
  membership: membershipSchema.extend({ shop: z.object({ id: z.string(), name: z.string() }) }).nullable(),
  unsent: z.int(),
});
/** How the last sign-in ended, unless it was by signing out. */
export type EndedSignIn = z.infer<typeof endedSchema>;

export function createRecords(storage: DeviceStorage) {
  const read = async (key: string) => (await storage.multiGet([key]))[0]?.[1];
  const write = (key: string, value: string) => storage.multiSet([[key, value]]);

  return {
    signedIn: async () => parseStored(signedInSchema, await read(SIGNED_IN)),

    ended: async () => parseStored(endedSchema, await read(ENDED)),

    /** Says how many scans an earlier membership of this account had not sent. */
    async remember(signedIn: SignedIn) {
      const { user, membership } = signedIn;
      const earlier = await read(userKey(user.id, 'member'));
      const unsent =
        earlier && earlier !== membership?.member.id ? await setOutboxAside(storage, earlier) : 0;
      await removeUnder(storage, CACHE);
      if (membership) await write(userKey(user.id, 'member'), membership.member.id);
      await write(SIGNED_IN, JSON.stringify(signedIn));
      return unsent;
    },

    /** Drafts for a shop that was given up must not turn up in the account's next one. */
    dropDrafts: (userId: string) => removeUnder(storage, userKey(userId)),

    /** While the membership lasts, its outbox stays for the next sign-in. */
    async forget({ user, membership }: SignedIn, ended?: EndedSignIn) {
      await storage.multiRemove([SIGNED_IN]);
      await removeUnder(storage, CACHE);
      if (!ended) return;
      if (ended.why === 'revoked' && membership) await setOutboxAside(storage, membership.member.id);
      if (ended.why === 'deleted') {
        if (membership) await removeUnder(storage, outboxPrefix(membership.member.id));
        await removeUnder(storage, userKey(user.id));
      }
      await write(ENDED, JSON.stringify(endedSchema.parse(ended)));
    },
  };
}
