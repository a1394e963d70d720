import { createClient, type PostgrestSingleResponse } from '@supabase/supabase-js';
import type { Context } from 'hono';
import { Refusal } from './http.ts';

const connect = (keyName: string) =>
  createClient(Deno.env.get('SUPABASE_URL') ?? '', Deno.env.get(keyName) ?? '', {
    auth: { persistSession: false, autoRefreshToken: false },
  });

const publicClient = connect('SUPABASE_ANON_KEY');
export const serviceClient = connect('SUPABASE_SERVICE_ROLE_KEY');

const notSignedIn = () => new Refusal(401, 'not_signed_in', 'This call needs a signed-in user.');

function unwrap<T>({ data, error, status }: PostgrestSingleResponse<T>): T {
  if (!error) return data;
  if (status === 401) throw notSignedIn();
  if (error.message === 'revoked') throw new Refusal(403, 'revoked', '');
  if (error.message === 'owner_only') throw new Refusal(403, error.message, error.details);
  if (error.code === 'P0001') throw new Refusal(400, error.message, error.details);
  throw new Error(`${error.code}: ${error.message}`);
}

/** Calls an SQL function with the caller's own token, which the database checks. */
export async function callAsUser<T>(c: Context, name: string, args: object = {}): Promise<T> {
  const authorization = c.req.header('Authorization');
  if (!authorization) throw notSignedIn();
  return unwrap<T>(await publicClient.rpc(name, args).setHeader('Authorization', authorization));
}

export async function callAsService<T>(name: string, args: object = {}): Promise<T> {
  return unwrap<T>(await serviceClient.rpc(name, args));
}
