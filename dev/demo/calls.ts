/** What customers' phones, the tills and the owner would ask of the Edge Functions. */
import { randomBytes, randomUUID } from 'node:crypto';
import type { ScanAction } from '@rules/scan-request';
import type { Backend } from '../backend';

export interface Caller {
  token: string;
}

export const newClientId = () => randomBytes(16).toString('base64url').slice(0, 21);

export function functionCalls({ url, anonKey, keys }: Backend['address']) {
  async function request(path: string, init?: RequestInit) {
    const response = await fetch(new URL(path, `${url}/functions/v1/`), { redirect: 'manual', ...init });
    const text = await response.text();
    if (response.status >= 400) throw new Error(`${path} answered ${response.status}: ${text}`);
    return { text, location: response.headers.get('location') ?? '' };
  }

  const post = (path: string, authorization: string, body: object) =>
    request(path, {
      method: 'POST',
      headers: { apikey: anonKey, authorization },
      body: JSON.stringify(body),
    });

  return {
    /** Takes a card from the counter display into a wallet, and gives its serial. */
    async enrol(shopToken: string, wallet: 'apple' | 'google') {
      const body = new URLSearchParams({ wallet, visitor: randomUUID() });
      const { location } = await request(`enrol/${shopToken}`, { method: 'POST', body });
      const [serial, secret] = location.split('/').slice(-2) as [string, string];
      const registration = `passes/v1/devices/${randomUUID()}/registrations/${keys.APPLE_PASS_TYPE_ID}/${serial}`;
      if (wallet === 'google') await request(location);
      else await post(registration, `ApplePass ${secret}`, { pushToken: randomBytes(32).toString('hex') });
      return serial;
    },

    async scan({ token }: Caller, actions: ScanAction[]) {
      const { text } = await post('scan', `Bearer ${token}`, { sent_at: new Date(), actions });
      const refused = (JSON.parse(text) as { results: { reason?: string }[] }).results.find(
        ({ reason }) => reason,
      );
      if (refused) throw new Error(`A scan of the demo was refused: ${refused.reason}`);
    },

    send: ({ token }: Caller, message: object) => post('messages', `Bearer ${token}`, message),

    runJob: (path: string) => post(path, `Bearer ${keys.WORKER_SECRET}`, {}),
  };
}
export type FunctionCalls = ReturnType<typeof functionCalls>;
