import { z } from 'zod';
import { addresses, outsideTimeout, wallets } from '../_shared/settings.ts';

export class AppleError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
  ) {
    super(`Apple answered ${status} ${reason}`);
  }
}

let client: Deno.HttpClient | undefined;
let firstPush: Promise<unknown> | undefined;

async function push(token: string) {
  const { cert, key, passType } = wallets.apple.get();
  client ??= Deno.createHttpClient({ cert, key });
  const response = await fetch(`${addresses.apns}/3/device/${token}`, {
    client,
    method: 'POST',
    headers: { 'apns-topic': passType },
    body: '{}',
    signal: outsideTimeout(),
  });
  const answer = await response.text();
  if (response.ok) return;
  throw new AppleError(response.status, z.object({ reason: z.string() }).parse(JSON.parse(answer)).reason);
}

/** Tells one phone to fetch its passes. The others wait for the first, or each would open its own connection. */
export function pushToApple(token: string) {
  if (firstPush) return firstPush.then(() => push(token));
  const pushed = push(token);
  firstPush = pushed.catch(() => {});
  return pushed;
}
