import { createClient, type PostgrestSingleResponse, type SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { knownCode } from '@rules/faults';
import { serverProblem } from '@/lib/connection';
import { codeOf, Fault } from '@/lib/fault';
import { createSignal } from '@/lib/signal';
import { logError } from '@/lib/error-log';
import type { Database } from '@/types/database';
import { networkFault } from '../network';
import type { ProjectAccess, SessionService } from './session';

type Client = SupabaseClient<Database>;
type Functions = Database['public']['Functions'];

function faultFor(status: number, reason?: string, message?: string) {
  if (status === 401) return new Fault('token_refused', 'The server did not accept this device. Try again.');
  if (reason) return new Fault(knownCode(reason), message ?? 'The server refused this.');
  return new Fault(status === 429 ? 'rate_limited' : 'server_error', 'The server had a problem. Try again.');
}

function unwrap({ data, error, status }: PostgrestSingleResponse<unknown>) {
  if (!error) return data;
  if (!status) throw networkFault(error);
  // Our SQL refuses with a reason as the message and a sentence as the details.
  const ours = ['P0001', '42501'].includes(error.code) && error.details;
  throw ours ? faultFor(status, error.message, error.details) : faultFor(status);
}

const refusalBody = z.object({ reason: z.string(), message: z.string().optional() });

export function createApi({ url, key, fetch }: ProjectAccess, { accessToken }: SessionService) {
  /** Fires when any call finds that this device may no longer act for its account. */
  const accessLost = createSignal<'revoked' | 'session_ended'>();

  let connected: { token: string | null; client: Client } | undefined;
  let accountsSeen = 0;

  /** Late answers to the last account's calls must not sign the next one out. */
  function disownCalls() {
    accountsSeen++;
    connected = undefined;
  }

  function clientFor(token: string | null) {
    if (connected?.token !== token) {
      const options = { accessToken: async () => token, global: { fetch } };
      connected = {
        token,
        client: createClient<Database>(url, key, options),
      };
    }
    return connected.client;
  }

  /** Every call made for the signed-in user goes through here, and never with the public key alone. */
  async function asUser<T>(job: (client: Client) => Promise<T>): Promise<T> {
    const account = accountsSeen;
    try {
      return await job(clientFor(await accessToken())).catch(async (error: unknown) => {
        // On a device whose clock is behind, the SDK takes an expired token for a good one.
        if (codeOf(error) !== 'token_refused' || account !== accountsSeen) throw error;
        return job(clientFor(await accessToken(true)));
      });
    } catch (error) {
      const code = codeOf(error);
      if (account === accountsSeen) {
        logError(error, 'request');
        if (code === 'revoked' || code === 'session_ended') accessLost.emit(code);
      }
      throw error;
    }
  }

  function callSql<Name extends keyof Functions, T>(
    name: Name,
    reply: z.ZodType<T>,
    args?: Functions[Name]['Args'],
  ) {
    return asUser(async (client) => {
      const read = reply.safeParse(unwrap(await client.rpc(name as keyof Functions, args)));
      if (!read.success) throw serverProblem(read.error);
      return read.data;
    });
  }

  function callFunction(name: string, body: object) {
    return asUser(async (client): Promise<unknown> => {
      const { data, error, response } = await client.functions.invoke<unknown>(name, { body });
      if (!error) return data;
      if (!response) throw networkFault(error);
      const refusal = refusalBody.safeParse(await response.json()).data;
      throw faultFor(response.status, refusal?.reason, refusal?.message);
    });
  }

  /** Works signed out too. */
  const serverTime = async () =>
    Date.parse(z.string().parse(unwrap(await clientFor(null).rpc('server_time'))));

  return { accessLost, disownCalls, callSql, callFunction, serverTime };
}
export type ApiService = ReturnType<typeof createApi>;
