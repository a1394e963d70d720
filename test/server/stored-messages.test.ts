/** The rows of 1.0.0's fixture, with what takes weeks to come about: old offers, and work cut off halfway. */
import { randomUUID } from 'node:crypto';
import { DAY, eventually } from '../helpers/backend';
import { storedBy } from '../helpers/releases';
import { upgradeFrom } from '../helpers/upgrade';

const { apple, google, lastMigration, tables } = storedBy('1.0.0', 'passes');
const [shop] = tables['public.businesses'];
const cardOn = (wallet) => tables['public.cards'].find(({ platform }) => platform === wallet);
const before = (days) => new Date(Date.parse(shop.created_at) - days * DAY).toISOString();

const message = (wallet, days, text) => ({
  id: randomUUID(),
  business_id: shop.id,
  card_id: cardOn(wallet)?.id,
  kind: wallet ? 'offer' : 'broadcast',
  text,
  status: 'sent',
  created_at: before(days),
});
const sweep = (id) => ({ id, business_id: id, google_too: true, after_serial: '', due_at: before(0) });

const deleted = { business_id: randomUUID(), serial: '0'.repeat(21) };
const messages = [
  message('apple', 90, 'Replaced long ago'),
  { ...message(undefined, 80, 'News'), status: 'failed' },
  message('apple', 70, 'Old, and still on the pass'),
  ...Array.from({ length: 11 }, (_, i) => message('google', 60 - i, `Google ${i}`)),
];
let stack;

beforeAll(async () => {
  const [[pass], [phone]] = [tables['private.passes'], tables['public.device_registrations']];
  stack = await upgradeFrom({
    lastMigration,
    tables: {
      ...tables,
      'public.messages': messages,
      'private.pass_jobs': [
        { ...tables['private.pass_jobs'][0], target: apple.serial, message_ids: [messages[1].id] },
      ],
      'private.sweeps': [sweep(shop.id), sweep(deleted.business_id)],
      'private.passes': [
        ...tables['private.passes'],
        { ...pass, ...deleted, platform: 'apple', visitor: null, voided_at: before(0) },
      ],
      'public.device_registrations': [
        phone,
        { ...phone, id: randomUUID(), card_id: null, serial: deleted.serial, push_token: 'of-a-void-pass' },
      ],
    },
  });
});
afterAll(() => stack.stop());

test('an old offer stays open only if its pass still showed it, and the tills learn of it', async () => {
  const [{ revision: cursor }] = tables['private.ledgers'];
  const { cards } = await stack.owner.call('scan', { sent_at: new Date(), cursor });
  const offersOn = (wallet) =>
    cards.find(({ serial }) => serial === cardOn(wallet).serial).offers.map(({ text }) => text);
  expect(offersOn('apple')).toEqual(['Old, and still on the pass']);
  expect(offersOn('google')).toEqual(messages.slice(-10).map(({ text }) => text));
});

test("a pass's Last-Modified goes on from where its messages had brought it", async () => {
  const [{ shared_version }] = tables['private.ledgers'];
  const { serial, revision } = cardOn('google');
  const [{ modified }] = await stack.sql(
    'select private.pass_modified(p) modified from private.passes p where serial = $1',
    serial,
  );
  expect(modified - Date.parse('2020-01-01')).toBeGreaterThan(1000 * (revision + shared_version + 11));
});

test('a broadcast that one pass had refused is still being tried for that one alone', async () => {
  expect(await stack.owner.call('list_messages')).toContainEqual(
    expect.objectContaining({ text: 'News', told: null, trying: 1 }),
  );
});

test("waiting sweeps go out, a deleted shop's too", async () => {
  const post = (url, token, body) =>
    fetch(url, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body: JSON.stringify(body) });
  for (const [kind, resource] of Object.entries({ loyaltyClass: google.class, loyaltyObject: google.object }))
    await post(`${stack.fakesUrl}/google-wallet/walletobjects/v1/${kind}`, 'wallet_object.issuer', resource);
  // The passes' own jobs would tell the same wallets, in one push with the sweep's or before it.
  await stack.sql('delete from private.pass_jobs where business_id = $1', shop.id);

  await eventually(async () => {
    await post(`${stack.url}/functions/v1/pass-worker`, stack.keys.WORKER_SECRET, {});
    for (const word of [apple.pushToken, 'of-a-void-pass', google.object.id]) {
      const calls = await (await fetch(`${stack.fakesUrl}/control/calls/${word}`)).json();
      expect(calls.filter(({ path }) => path.endsWith(word))).toMatchObject([{ status: 200 }]);
    }
    expect(await stack.sql('select from private.sweeps')).toEqual([]);
  });
});
