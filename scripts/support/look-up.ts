import { createClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { PlainError } from '../../dev/plain-error';
import { historyRow } from '../../lib/customers/history';
import { subscriptionSchema } from '../../lib/shop/membership';
import { checkedCard, passCheck } from '../../lib/support/passes';
import type { Database } from '../../types/database';
import type { PastedMessage } from './read-message';

const TIMEOUT_MS = 20_000;

const report = passCheck.extend({
  shop: z.object({ id: z.string(), name: z.string(), stamp_goal: z.int() }),
  subscription: subscriptionSchema,
  tills: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      role: z.string(),
      revoked: z.boolean(),
      last_contact_at: z.string().nullable(),
      app_version: z.string().nullable(),
    }),
  ),
  refusal: z
    .object({
      reason: z.string(),
      cause: z.string().nullable(),
      at: z.string(),
      by: z.string().nullable(),
      card: z.string().nullable(),
    })
    .nullable(),
  card: checkedCard
    .extend({
      code: z.string(),
      stamps: z.int(),
      rewards_open: z.int(),
      replaced_by: z.string().nullable(),
      events: z.array(historyRow),
    })
    .nullable(),
});
export type Known = z.infer<typeof report>;

/** What the server knows of what a message names. */
export async function lookUp({ shop, card, refused }: PastedMessage, url?: string, key?: string) {
  if (!shop) {
    throw new PlainError(
      'This message names no shop. Its sender was signed out, has no shop yet or left out the device details, or only part of it was pasted.',
    );
  }
  if (!url)
    throw new PlainError("Set EXPO_PUBLIC_SUPABASE_URL to your project's URL, in .env or the environment.");
  if (!key) throw new PlainError("Set SUPABASE_SECRET_KEY to your project's secret key, in the environment.");

  const { data, error, status } = await createClient<Database>(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has none, and the SDK will not start without one.
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
  })
    // A GET runs in a read-only transaction.
    .rpc('support_report', { shop_id: shop, card_code: card, refused_id: refused }, { get: true })
    .retry(false)
    .abortSignal(AbortSignal.timeout(TIMEOUT_MS));

  if (status === 401 || status === 403)
    throw new PlainError(`${url} refused SUPABASE_SECRET_KEY. It must be that project's secret key.`);
  if (error) throw new PlainError(`${url} gave no report: ${error.message.slice(0, 200)}`);
  if (!data) throw new PlainError(`${url} has no shop ${shop}. It was deleted, or is in another project.`);
  return report.parse(data);
}
