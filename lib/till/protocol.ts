/** The reply of `scan`. Only `results` must be readable, so that nothing else can hold up the queue. */
import { z } from 'zod';
import { serverProblem } from '../connection';
import { logError } from '../error-log';
import { shopSchema } from '../shop/membership';
import { newCard } from './predict';

export * from '@rules/scan-request';

const moment = z.string().transform(Date.parse).pipe(z.number());
const momentIfAny = moment.nullable().catch(null);

const leftOut = ({ issues }: { issues: unknown }) => void logError(serverProblem(issues), 'sync');

const offer = z.object({ id: z.string(), text: z.string() });

const progress = z.object({
  stamps: z.int(),
  rewards_open: z.int(),
  last_visit_at: momentIfAny,
  last_stamp_at: momentIfAny,
});

const card = progress.extend({
  /** Not stored on the device. */
  id: z.string().optional(),
  serial: z.string(),
  display_name: z.string().nullable(),
  deleted: z.boolean(),
  /** The id of the card that this one was moved to. */
  replaced_by: z.string().nullable().catch(null),
  revision: z.int(),
  offers: z.array(offer).catch([]),
  /** This member's latest action on the card, with what undoing it would restore. */
  undo: progress
    .extend({ client_id: z.string(), offer: offer.optional().catch(undefined) })
    .nullable()
    .catch(null),
  /** Set while the card's latest action is any till's undo. The server tells of it for ten minutes. */
  undone_at: momentIfAny,
});
export type Card = z.infer<typeof card>;

/** What the till held of it is out of date, so it goes back to knowing nothing. */
const unreadableCard = z.object({ serial: z.string() }).transform(({ serial }) => {
  leftOut({ issues: 'A card could not be read.' });
  return newCard(serial);
});

const result = z.union([
  z.object({ client_id: z.string(), status: z.int().min(200).max(299), revision: z.int() }),
  z.object({
    client_id: z.string(),
    status: z.int().min(400).max(499),
    reason: z.string().min(1),
    cause: z.string().optional().catch(undefined),
  }),
]);
export type ScanResult = z.infer<typeof result>;

const tag = z.string().optional().catch(undefined);

export const scanReply = z.object({
  results: z.array(result),
  cards: z.array(card.or(unreadableCard).optional().catch(leftOut)).optional().catch(leftOut),
  cursor: z.int().optional().catch(leftOut),
  cursor_tag: tag,
  more: z.boolean().catch(false),
  restarted: z.boolean().catch(false),
  /** Null when the till's is current. */
  shop: shopSchema.nullish().catch(leftOut),
  shop_tag: tag,
  server_time: moment.optional().catch(leftOut),
});
export type ScanReply = z.infer<typeof scanReply>;
