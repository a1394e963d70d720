import fc from 'fast-check';
import { action, ago, backend, newAccount, newId } from '../helpers/backend';
import { busyShop } from '../helpers/busy-shop';
import { makePng } from '../helpers/pictures';
import { snapshotOf } from '../helpers/snapshot';
import { EDGE_REQUESTS, SQL_REQUESTS } from './calls';

const check = (arbitrary, numRuns, holds, examples = []) =>
  fc.assert(fc.asyncProperty(arbitrary, holds), {
    seed: 20270107,
    numRuns: numRuns + examples.length,
    examples: examples.map((example) => [example]),
    endOnFailure: true,
  });

const AWKWARD = [
  undefined,
  null,
  '',
  ' ',
  '\0',
  '\uD83C',
  'x'.repeat(5000),
  "'; --",
  -1,
  0.5,
  1e30,
  true,
  [],
  [[]],
  {},
];
const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

let shop, state;
beforeAll(async () => {
  shop = await busyShop();
  state = await snapshotOf(shop.owner);
});

const asOwner = () => `Bearer ${shop.owner.token}`;
const asSchedule = () => `Bearer ${backend.keys.WORKER_SECRET}`;
const asWallet = () => `ApplePass ${shop.wallet.pass.authenticationToken}`;
const asNewcomer = async () => `Bearer ${(await newAccount()).token}`;
const CALLERS = { owner: asOwner, schedule: asSchedule, wallet: asWallet, newcomer: asNewcomer };

const under =
  (root) =>
  ([name, caller, valid]) => [`${root}/${name}`, CALLERS[caller], () => valid(shop)];
const EDGE = EDGE_REQUESTS.map(under('functions/v1'));
const SQL = SQL_REQUESTS.map(under('rest/v1/rpc'));

/** Whatever is sent, the answer is no 5xx. A refusal names its cause and has changed nothing. */
async function send(path, authorization, body?, method = 'POST') {
  const before = state;
  const { passTypeIdentifier: type, serialNumber: serial, authenticationToken: secret } = shop.wallet.pass;
  const parts = { type, serial, secret, token: shop.owner.shop.enrol_token };
  const response = await fetch(`${backend.url}/${path.replace(/:(\w+)/g, (_, name) => parts[name])}`, {
    method,
    headers: { authorization, apikey: backend.anonKey, 'content-type': 'application/json' },
    body,
    redirect: 'manual',
  });
  const answer = { status: response.status, text: await response.text() };
  state = await snapshotOf(shop.owner);
  expect(answer).toMatchObject({ status: Math.min(answer.status, 499) });
  if (answer.status >= 400) {
    expect(answer.text).toMatch(/"message": ?"[^"]+"|<div>[^<]+/);
    expect(state).toEqual(before);
  }
  return answer;
}

test.each([...EDGE, ...SQL])(
  '%s takes any value in any field without failing',
  async (path, caller, valid) => {
    expect((await send(path, await caller(), JSON.stringify(valid()))).status).toBeLessThan(300);
    let authorization = await caller();
    for (const field of Object.keys(valid())) {
      const holds = async (value) => {
        // PostgREST hands a time to Postgres as text, whatever its JSON type. Not every local stack does.
        const sent = path.startsWith('rest') && field.endsWith('_at') ? value?.toString() : value;
        const { status } = await send(path, authorization, JSON.stringify({ ...valid(), [field]: sent }));
        // An account starts one shop.
        if (status === 200 && path.endsWith('create_business')) authorization = await caller();
      };
      await check(anything, 5, holds, AWKWARD);
    }
  },
);

test.each(EDGE)(
  '%s refuses a body that is malformed, wrongly typed or too large',
  async (path, caller, valid) => {
    const whole = JSON.stringify(valid());
    await check(fc.nat(whole.length - 1), 5, async (length) =>
      expect(await send(path, caller(), whole.slice(0, length))).toEqual({
        status: 400,
        text: expect.stringContaining('not JSON'),
      }),
    );
    // A bad cursor starts the roster again, and a bad look-up finds nothing.
    for (const field of Object.keys(valid()).filter((name) => !['cursor', 'look_up'].includes(name))) {
      expect(await send(path, caller(), JSON.stringify({ ...valid(), [field]: 7 }))).toEqual({
        status: 400,
        text: expect.stringContaining(field),
      });
    }
    expect(await send(path, caller(), whole.padEnd(256 * 1024 + 1))).toEqual({
      status: 413,
      text: expect.stringContaining('256 KB'),
    });
  },
);

test.each(['functions/v1/scan', 'rest/v1/rpc/scan'])(
  '%s counts no action that has a bad field',
  async (path) => {
    const TIMES = ['-infinity', 'infinity', '0001-01-01T00:00:00Z', '4000-01-01 BC', '9999-12-31T23:59:59Z'];
    for (const field of ['client_id', 'kind', 'serial', 'at', 'count']) {
      const holds = async (value) => {
        fc.pre(!(field === 'count' && (value === undefined || (value >= 1 && value <= 10))));
        const before = state;
        await send(
          path,
          asOwner(),
          JSON.stringify({ sent_at: ago(0), actions: [action('stamp', shop.card, { [field]: value })] }),
        );
        expect([field, state]).toEqual([field, before]);
      };
      await check(anything, 5, holds, [...AWKWARD, ...TIMES]);
    }
  },
);

test('no value in a design breaks the enrolment page or the pass', async () => {
  for (const field of Object.keys(await shop.owner.call('shop_design'))) {
    for (const value of [...AWKWARD, 'NaN', '"><b>']) {
      const body = JSON.stringify({ changes: { [field]: value }, editor: newId(), edit: 1 });
      await send('rest/v1/rpc/save_design', asOwner(), body);
    }
    expect(await send('functions/v1/enrol/:token', '', undefined, 'GET')).toEqual({
      status: 200,
      text: expect.not.stringContaining('<b>'),
    });
    expect((await shop.wallet.download()).status).toBe(200);
  }
});

test.each([
  ['GET', 'enrol/*'],
  ['POST', 'enrol/*'],
  ['GET', 'enrol/:token/*/:secret'],
  ['GET', 'enrol/:token/:serial/*'],
  ['GET', 'passes/v1/passes/*/:serial'],
  ['GET', 'passes/v1/passes/:type/*'],
  ['GET', 'passes/v1/devices/*/registrations/:type'],
  ['DELETE', 'passes/v1/devices/*/registrations/:type/:serial'],
  ['POST', 'pictures/*'],
  ['POST', 'reminders/*'],
])('%s %s refuses any other text in its path', async (method, path) => {
  const holds = async (text) =>
    expect(
      (await send(`functions/v1/${path.replace('*', () => `%20${text}`)}`, asWallet(), undefined, method))
        .status,
    ).toBeGreaterThanOrEqual(400);
  await check(fc.string({ unit: 'binary' }).map(encodeURIComponent), 10, holds, [
    '%00',
    '%E0%A4%A',
    'x'.repeat(3000),
  ]);
});

test('a damaged picture and a damaged form are refused', async () => {
  const png = makePng(16);
  const damaged = fc.oneof(
    fc.uint8Array(),
    fc.nat(png.length - 1).map((length) => png.subarray(0, length)),
    fc.nat(png.length - 1).map((at) => png.map((byte, i) => (i === at ? ~byte : byte))),
  );
  await check(
    damaged,
    30,
    async (bytes) => {
      expect([400, 415]).toContain((await send('functions/v1/pictures/logo', asOwner(), bytes)).status);
      expect((await send('functions/v1/enrol/:token', '', bytes)).status).toBe(400);
    },
    [png.subarray(0, 10), png.subarray(0, 18)],
  );
});
