/** What the device remembers of its accounts. The app starts from this, never from the network. */
import { z } from 'zod';
import { membershipSchema } from '../shop/membership';
import { type DeviceStorage, keysUnder, parseStored, removeKeys } from '../storage';
import { CACHE, outboxPrefix } from '../till/keys';
import { countUnsent } from '../till/outbox';

const SIGNED_IN = 'account.v1';

/** Keys that outlive a sign-out and go with the account. With no account, they go at the next sign-in. */
export const userKey = (userId: string | undefined, name = '') =>
  userId ? `user.v1.${userId}.${name}` : `${CACHE}signed-out.${name}`;

const signedInSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  membership: membershipSchema.nullable(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export function createRecords(storage: DeviceStorage) {
  const read = async (key: string) => (await storage.multiGet([key]))[0]?.[1];
  const write = (key: string, value: string) => storage.multiSet([[key, value]]);
  const removeUnder = async (prefix: string) => removeKeys(storage, await keysUnder(storage, prefix));

  return {
    signedIn: async () => parseStored(signedInSchema, await read(SIGNED_IN)),

    async remember(signedIn: SignedIn) {
      const { user, membership } = signedIn;
      await removeUnder(CACHE);
      if (membership) await write(userKey(user.id, 'member'), membership.member.id);
      await write(SIGNED_IN, JSON.stringify(signedIn));
    },

    /** The outbox stays for the member's next sign-in. */
    async forget() {
      await storage.multiRemove([SIGNED_IN]);
      await removeUnder(CACHE);
    },

    /** Unsent scans of everyone who has used this device. */
    waiting: () => countUnsent(storage),

    /** Drops the outbox of a membership that has ended, and says how many scans it had not sent. */
    async dropEndedOutbox(userId: string, currentMemberId?: string) {
      const memberId = await read(userKey(userId, 'member'));
      if (!memberId || memberId === currentMemberId) return 0;
      const unsent = await countUnsent(storage, memberId);
      await removeUnder(outboxPrefix(memberId));
      return unsent;
    },

    erase: (userId: string) => removeUnder(userKey(userId)),
  };
}
