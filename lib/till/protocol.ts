/** The reply of `scan`. Anything else, such as a Wi-Fi login page, fails to parse and refuses no stamp. */
import { z } from 'zod';
import { shopSchema } from '../shop/membership';

export * from '@rules/scan-request';

const moment = z.string().transform(Date.parse).pipe(z.number());

const progress = z.object({
  stamps: z.int(),
  rewards_open: z.int(),
  last_visit_at: moment.nullable(),
  last_stamp_at: moment.nullable(),
});

const card = progress.extend({
  serial: z.string(),
  display_name: z.string().nullable(),
  deleted: z.boolean(),
  revision: z.int(),
  /** This member's latest action on the card, with the state that undoing it would restore. */
  undo: progress.extend({ client_id: z.string() }).nullable(),
});
export type Card = z.infer<typeof card>;

const result = z.union([
  z.object({ client_id: z.string(), status: z.literal(200), revision: z.int() }),
  z.object({ client_id: z.string(), status: z.int().min(400).max(499), reason: z.string() }),
]);
export type ScanResult = z.infer<typeof result>;

export const scanReply = z.object({
  results: z.array(result),
  cards: z.array(card),
  cursor: z.int(),
  more: z.boolean(),
  shop: shopSchema,
  server_time: moment,
});
export type ScanReply = z.infer<typeof scanReply>;
