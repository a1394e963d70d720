import { createClient, type PostgrestSingleResponse } from '@supabase/supabase-js';
import type { Context } from 'hono';
import { z } from 'zod';
import type { Database } from './database-types.ts';
import { Refusal } from './http.ts';
import { type FaultCode, knownCode } from './rules/faults.ts';
import { projectUrl } from './settings.ts';

type Functions = Database['public']['Functions'];

const keysByName = z.record(z.string(), z.string());

/** Supabase sets the legacy key even once it is turned off, so that one comes last. */
function connect(keysVariable: string, legacyVariable: string, accessToken?: () => Promise<null>) {
  const keys = keysByName.parse(JSON.parse(Deno.env.get(keysVariable) || '{}'));
  const key = keys.default ?? Object.values(keys)[0] ?? Deno.env.get(legacyVariable) ?? '';
  return createClient<Database>(projectUrl, key, {
    accessToken,
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

// Each call brings its own token, so the SDK need not look for a session.
const publicClient = connect('SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY', async () => null);
export const serviceClient = connect('SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY');

const STATUSES: Partial<Record<FaultCode, Refusal['status']>> = {
  unauthorized: 401,
  subscription_expired: 402,
  owner_only: 403,
  session_ended: 403,
  unknown_card: 404,
  unknown_offer: 404,
  already_sent: 409,
  too_many_offers: 409,
  card_removed: 410,
  card_replaced: 410,
  broadcast_limit: 429,
  too_many_cards: 429,
  too_many_pictures: 429,
};

const notSignedIn = () => new Refusal(401, 'not_signed_in', 'This call needs a signed-in user.');

function unwrap({ data, error, status }: PostgrestSingleResponse<unknown>) {
  if (!error) return data;
  if (status === 401) throw new Error(`Supabase refused this function's own key: ${error.message}`);
  if (error.message === 'revoked') throw new Refusal(403, 'revoked', '');
  if (error.code === 'P0001' || error.message in STATUSES) {
    const reason = knownCode(error.message);
    throw new Refusal(STATUSES[reason] ?? 400, reason, error.details);
  }
  // Class 22 is a bad value, and class 23 a broken constraint.
  if (/^2[23]/.test(error.code)) throw new Refusal(400, 'invalid', error.message);
  throw new Error(`${error.code}: ${error.message}`);
}

/** Calls an SQL function with the caller's own token, which the database checks. */
export async function callAsUser<Name extends keyof Functions, T>(
  c: Context,
  name: Name,
  reply: z.ZodType<T>,
  args?: Functions[Name]['Args'],
) {
  const authorization = c.req.header('Authorization');
  if (!authorization) throw notSignedIn();
  const answer = await publicClient
    .rpc(name as keyof Functions, args)
    .setHeader('Authorization', authorization);
  // The database judges the caller's token, and gives a code. The gateway judges our key, and gives none.
  if (answer.status === 401 && answer.error?.code) throw notSignedIn();
  return reply.parse(unwrap(answer));
}

export async function callAsService<Name extends keyof Functions, T>(
  name: Name,
  reply: z.ZodType<T>,
  args?: Functions[Name]['Args'],
) {
  return reply.parse(unwrap(await serviceClient.rpc(name as keyof Functions, args)));
}
