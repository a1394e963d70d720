import type { Connection } from '../connection';
import type { Shop } from '../shop/membership';
import type { TillMemory } from './memory';
import type { ServerLink } from './server-link';

export interface TillStatus {
  shop: Shop;
  /** False when the stored record was lost, so that `shop` may be months old. */
  shopKnown: boolean;
  connection: Connection;
  /** The server's time in its last answer. */
  heardAt?: number;
  /** Server time minus device time at that answer, in ms. */
  clockGap: number;
  rosterLoaded: boolean;
  /** While `low`, scans are stored but the roster is not. While `failing`, nothing is. */
  storage: 'ok' | 'low' | 'failing';
  pending: number;
  /** Answered since the queue was last empty, for the progress bar. */
  sent: number;
  needAttention: number;
}

export function tillStatus(memory: TillMemory, { connection, sent }: ServerLink): TillStatus {
  const { outbox, roster, lastSync, clock, refused, shopKnown, storage } = memory;
  return {
    shop: lastSync.shop,
    shopKnown,
    connection,
    heardAt: clock.heardAt,
    clockGap: clock.gap,
    rosterLoaded: roster.place?.loaded ?? false,
    storage,
    pending: outbox.pending.size,
    sent,
    needAttention: refused.length + outbox.damaged.size,
  };
}
