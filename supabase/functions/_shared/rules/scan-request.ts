/** What `scan` accepts. The till builds its requests from the same definitions. */
import { z } from 'zod';

export const MAX_BATCH = 100;
export const MAX_STAMPS_AT_ONCE = 10;

// The bounds keep clock correction inside the years that every reader of a timestamp can parse.
const deviceTime = z.iso
  .datetime({ offset: true, abort: true })
  .transform((time) => new Date(time).toISOString())
  .refine((time) => time >= '1900' && time < '2900', 'Expected a year from 1900 to 2899');

export const clientId = z.string().regex(/^[\w-]{21}$/);

// Receipts hash the parsed action, so a field added here must have no default.
const common = {
  client_id: clientId,
  serial: z.string().regex(/^[ -~]{1,64}$/),
  at: deviceTime,
  typed: z.boolean().optional(),
};

export const scanAction = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('stamp'), count: z.int().min(1).max(MAX_STAMPS_AT_ONCE).default(1) }),
  z.object({ ...common, kind: z.literal('redeem') }),
  z.object({ ...common, kind: z.literal('use_offer'), offer: z.guid() }),
  z.object({ ...common, kind: z.literal('undo'), undoes: clientId }),
]);
export type ScanAction = z.infer<typeof scanAction>;

/** What a till knows about an action. It travels beside it, and may differ from one sending to the next. */
const actionContext = z
  .object({
    /** These two are in the server's time. */
    not_before: deviceTime,
    believed_at: deviceTime,
    min_age_ms: z.int().min(0).max(1e12),
    /** For a reward or an offer that the till only predicted: from which actions, and with which goal. */
    needs: z.array(clientId).max(MAX_BATCH),
    goal: z.int32(),
  })
  .partial();
export type ActionContext = z.infer<typeof actionContext>;

const shortText = z
  .string()
  .regex(/^[ -~]{1,64}$/)
  .optional()
  .catch(undefined);

/** Items are checked one by one, so that a malformed one cannot block the rest. */
export const scanRequest = z.object({
  sent_at: deviceTime,
  actions: z.array(z.unknown()).max(MAX_BATCH).default([]),
  context: z.record(clientId, actionContext.catch({})).optional().catch(undefined),
  cursor: z.int().optional().catch(undefined),
  cursor_tag: shortText,
  shop_tag: shortText,
  look_up: z.string().max(64).optional().catch(undefined),
  member_id: z.guid().optional(),
  app_version: shortText,
});
export type ScanRequest = Omit<z.infer<typeof scanRequest>, 'actions'> & { actions: ScanAction[] };
