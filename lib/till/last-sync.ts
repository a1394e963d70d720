import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { shopSchema } from '../shop/membership';
import { type ScanAction, scanAction, type ScanReply } from './protocol';

const RECENT_LIMIT = 30;

/** What a till keeps from its last exchange with the server, besides the roster. */
export const lastSyncSchema = z.object({
  shop: shopSchema,
  /** Server time minus device time, in ms. */
  clockGap: z.number(),
  /** Accepted actions, newest first. */
  recent: z.array(scanAction),
});
export type LastSync = z.infer<typeof lastSyncSchema>;

export function lastSyncAfter(
  lastSync: LastSync,
  sent: ScanAction[],
  sentAt: number,
  reply: ScanReply,
): LastSync {
  const accepted = sent.filter((_, i) => reply.results[i]?.status === 200);
  return {
    shop: isEqual(reply.shop, lastSync.shop) ? lastSync.shop : reply.shop,
    clockGap: reply.server_time - sentAt,
    recent: [...accepted.reverse(), ...lastSync.recent].slice(0, RECENT_LIMIT),
  };
}
