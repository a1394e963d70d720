import { createClient } from '@supabase/supabase-js';
import { WebSocket } from 'ws';
import { connectionAfter } from '@/lib/connection';
import { guardedFetch, networkFault } from '@/services/network';

const URL = 'http://127.0.0.1:9';
const client = createClient(URL, 'key', {
  accessToken: async () => 'token',
  global: { fetch: guardedFetch },
  realtime: { transport: WebSocket },
});

const answerWith = (status, type, body) =>
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () =>
      status
        ? new Response(body, { status, headers: { 'content-type': type } })
        : Promise.reject(new Error()),
    );
beforeEach(() => void jest.spyOn(console, 'debug').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['no answer', 'no_network', 0, '', ''],
  ['a reply cut before its body', 'no_network', 200, 'application/json', ''],
  ['a reply cut halfway', 'no_network', 200, 'application/json', '{"member":'],
  ['a login page', 'login_page', 200, 'text/html', '<h1>Free Wi-Fi</h1>'],
  ['a login page with its own status', 'login_page', 511, 'text/html', '<h1>Free Wi-Fi</h1>'],
  ["a gateway's error page", 'server_problem', 502, 'text/html', '<h1>Bad gateway</h1>'],
  ["a gateway's empty error", 'server_problem', 503, 'application/json', ''],
])('%s is %s, through an RPC and a function alike', async (_, connection, ...answer) => {
  answerWith(...answer);
  for (const { error } of [await client.rpc('my_membership'), await client.functions.invoke('scan')])
    expect(connectionAfter(networkFault(error))).toBe(connection);
});

test('a call that returns nothing is answered', async () => {
  answerWith(204, 'application/json', null);
  expect(await client.rpc('revoke_member')).toMatchObject({ error: null });
});

test('only the sign-in service itself can refuse a token refresh', async () => {
  const refresh = () => guardedFetch(`${URL}/auth/v1/token?grant_type=refresh_token`);
  answerWith(429, 'application/json', '{"code":429}');
  await expect(refresh()).rejects.toMatchObject({ code: 'server_error' });
  answerWith(400, 'application/json', '{"error_code":"refresh_token_not_found"}');
  expect((await refresh()).status).toBe(400);
});
