import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { shopSchema } from '../shop/membership';
import { type ScanAction, scanAction, type ScanReply } from './protocol';

const RECENT_LIMIT = 30;

/** The little that a till remembers besides its outbox and roster. */
export const deskSchema = z.object({
  shop: shopSchema,
  /** Server time minus device time, in ms. */
  clockGap: z.number(),
  /** Accepted actions, newest first. */
  recent: z.array(scanAction),
});
export type Desk = z.infer<typeof deskSchema>;

export function deskAfter(desk: Desk, sent: ScanAction[], sentAt: number, reply: ScanReply): Desk {
  const accepted = sent.filter((_, i) => reply.results[i]?.status === 200);
  return {
    shop: isEqual(reply.shop, desk.shop) ? desk.shop : reply.shop,
    clockGap: reply.server_time - sentAt,
    recent: [...accepted.reverse(), ...desk.recent].slice(0, RECENT_LIMIT),
  };
}
