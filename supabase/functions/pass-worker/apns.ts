import { addresses, outsideTimeout, wallets } from '../_shared/settings.ts';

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
  if (response.ok) return 'pushed';
  if (response.status === 410 || answer.includes('BadDeviceToken')) return 'dead';
  throw new Error(`Apple answered ${response.status}: ${answer}`);
}

/** Tells one phone to fetch its passes. The others wait for the first, or each would open its own connection. */
export function pushToApple(token: string) {
  if (firstPush) return firstPush.then(() => push(token));
  const pushed = push(token);
  firstPush = pushed.catch(() => {});
  return pushed;
}
