import sum from 'lodash/sum';
import { forgetErrors, recentErrors } from '@/lib/error-log';
import { listUnsent } from '@/lib/till/unsent';
import { memoryStorage } from '../helpers/memory-storage';
import { storedBy } from '../helpers/releases';
import { keysOf, manyCards, openRig, replyTo, serialOf, SHOP, wireCard } from '../helpers/till';

const CARD = serialOf(1);
const OFFER = { id: '0b0e7c1e-52f6-4a55-9f6b-0c4a3d1e2f31', text: 'A free bun' };
const restart = async ({ storage }) => (await openRig(memoryStorage(new Map(storage.data)))).till;

test('a tap that cannot be stored is refused and never counts, even if the write landed', async () => {
  const data = new Map();
  const { till } = await openRig(
    memoryStorage(data, (key, value) => {
      if (value && data.set(key, value)) throw new Error('I/O error');
    }),
  );
  await expect(till.stamp(CARD, 1)).rejects.toMatchObject({ code: 'storage_failed' });
  expect([till.card(CARD).stamps, till.status.pending, data.size]).toEqual([0, 0, 0]);
});

test('the roster gives way to a tap when the device is full, and a full device still drains', async () => {
  const data = new Map();
  let isFull = () => false;
  const rig = await openRig(
    memoryStorage(data, (_, value) => {
      if (value && isFull()) throw new Error('Disk full');
    }),
  );
  await rig.hear({ cards: manyCards(50, { stamps: 3 }) });
  isFull = () => keysOf(rig.storage, 'roster').length > 0;
  expect((await rig.till.stamp(CARD, 1)).after.stamps).toBe(4);

  isFull = () => true;
  await rig.hear();
  expect([rig.till.status.pending, keysOf(rig.storage, 'outbox')]).toEqual([0, []]);
});

test('a damaged record is set aside and reported, a damaged roster is fetched again, and the rest is sent', async () => {
  const first = await openRig();
  await first.hear({ cards: manyCards(3) });
  for (const count of [1, 2, 3]) await first.till.stamp(CARD, count);
  const damaged = keysOf(first.storage, 'outbox')[1];
  first.storage.data.set(damaged, '{"order":2,"act').set(keysOf(first.storage, 'roster')[0], '[[');

  const { till, hear, requests, storage } = await openRig(first.storage);
  await hear();
  expect(requests[0]).toMatchObject({ cursor: undefined, actions: [{ count: 1 }, { count: 3 }] });
  expect([till.attention().damaged, keysOf(storage, 'outbox')]).toEqual([1, [damaged]]);
  await till.dismiss('damaged');
  expect(till.status.needAttention).toBe(0);
});

test('one failed write, wherever it falls, loses nothing and is logged', async () => {
  for (let failing = 0; failing < 12; failing++) {
    forgetErrors();
    let writes = 0;
    const rig = await openRig(
      memoryStorage(new Map(), (_, value) => {
        if (value && writes++ === failing) throw new Error('I/O error');
      }),
    );
    await rig.hear({ cards: manyCards(50) });
    await rig.till.stamp(CARD, 1);
    const till = await restart(rig);
    expect([till.cards().length, till.card(CARD).stamps, rig.till.status.storage]).toEqual([50, 1, 'ok']);
    expect(recentErrors().map(({ code }) => code)).toContain('storage_failed');
  }
});

test('the roster is stored again once there is room, offline too, and the status follows', async () => {
  let refuses = /roster/;
  const rig = await openRig(
    memoryStorage(new Map(), (key, value) => {
      if (value && refuses?.test(key)) throw new Error('Disk full');
    }),
  );
  await rig.hear({ cards: manyCards(50) });
  expect(rig.till.status).toMatchObject({ storage: 'low', connection: 'online' });
  refuses = /./;
  await expect(rig.till.stamp(CARD, 1)).rejects.toMatchObject({ cause: { message: 'Disk full' } });
  expect(rig.till.status.storage).toBe('failing');

  refuses = undefined;
  await rig.till.check();
  expect(rig.till.status).toMatchObject({ storage: 'ok', connection: 'no_network' });
  expect((await restart(rig)).cards()).toHaveLength(50);
});

test('a damaged shop record does not stop a shop that has paid since sign-in', async () => {
  const atSignIn = { ...SHOP, subscription: { ...SHOP.subscription, trial_ends_at: '2020-01-01T00:00:00Z' } };
  const { till, hear, storage } = await openRig(memoryStorage(), { shop: atSignIn });
  expect(till.canStamp()).toBe(false);
  await hear({
    shop: { ...SHOP, subscription: { ...atSignIn.subscription, status: 'active' } },
    shop_tag: 'a',
  });
  storage.data.set(keysOf(storage, 'desk')[0], '{"sho');

  const again = await openRig(storage, { shop: atSignIn });
  await again.till.stamp(CARD, 1);
  expect(again.requests).toMatchObject([{ shop_tag: undefined, actions: [{ count: 1 }] }]);
});

test("at its limits a tap is one small write, all fits Android's 6 MB, and the next tap is refused", async () => {
  let written = [];
  const rig = await openRig(memoryStorage(new Map(), (_, value) => void written.push(value)));
  const time = new Date().toISOString();
  const visit = { stamps: 29, rewards_open: 99, last_visit_at: time, last_stamp_at: time };
  const largest = {
    ...visit,
    display_name: '🍰'.repeat(60),
    offers: Array(3).fill({ ...OFFER, text: '🍰'.repeat(150) }),
    undo: { ...visit, client_id: 'A'.repeat(21) },
  };
  // The shards and then each journal, full.
  let revision = 1_000_000;
  for (const count of [10_000, 800, 60, 6])
    await rig.hear({ cards: manyCards(count, largest).map((card) => ({ ...card, revision: ++revision })) });

  for (let i = 1; i <= 5000; i++) {
    written = [];
    await rig.till.useOffer(serialOf(10_001 - i), OFFER.id, { typed: true });
  }
  expect(written.join().length).toBeLessThan(260);
  await expect(rig.till.stamp(CARD, 1)).rejects.toThrow('5,000 scans are waiting');
  // SQLite keeps each key in its index too.
  const sizes = [...rig.storage.data].map(([key, value]) => Buffer.byteLength(key + key + value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(sum(sizes)).toBeLessThan(5.6 * 2 ** 20);
  expect((await restart(rig)).card(CARD).offers).toHaveLength(3);
});

test('an ordinary offer on each of 10,000 cards survives a restart', async () => {
  const rig = await openRig();
  const offers = [{ ...OFFER, text: 'A free slice of cake with your next coffee, until Sunday' }];
  const time = new Date().toISOString();
  await rig.hear({
    cards: manyCards(10_000, {
      display_name: 'Anne-Marie Müller',
      last_visit_at: time,
      last_stamp_at: time,
      offers,
    }),
  });
  expect((await restart(rig)).cards().filter((card) => card.offers.length)).toHaveLength(10_000);
});

test('a restart finds the latest of every card, as changes pass through the journals into the shards', async () => {
  const rig = await openRig();
  await rig.hear({ cards: manyCards(1500), cursor: 1500 });
  let revision = 1500;
  for (let round = 0; round < 60; round++) {
    const cards = Array.from({ length: [1, 4, 30, 2, 90][round % 5] }, () =>
      wireCard(1 + ((++revision * 37) % 1500), { revision, stamps: round % 10 }),
    );
    await rig.hear({ cards, cursor: revision });
    expect(
      JSON.stringify((await restart(rig)).cards().map(({ serial, revision }) => serial + revision)),
    ).toBe(JSON.stringify(rig.till.cards().map(({ serial, revision }) => serial + revision)));
  }
});

test("a removed card's name and offers are left nowhere on the device", async () => {
  const rig = await openRig();
  const anna = { display_name: 'Anna', offers: [OFFER] };
  await rig.hear({ cards: [...manyCards(900), wireCard(901, anna)] });
  await rig.hear({ cards: [wireCard(901, { ...anna, revision: 902 })] });
  await rig.hear({ cards: [wireCard(901, { deleted: true, revision: 903 })] });
  expect([...rig.storage.data.values()].join()).not.toMatch(/Anna|free bun/);
  expect((await restart(rig)).problemWith(serialOf(901))).toBe('card_removed');
});

test('what 1.0.0 stored opens whole, is sent unchanged, and makes way for a roster with offers', async () => {
  const stored = Object.entries(storedBy('1.0.0', 'device')).filter(([key]) => /^(cache|outbox)/.test(key));
  const data = new Map(stored.map(([key, value]) => [key.replace(/[\da-f-]{36}/, 'member'), value]));
  const actions = keysOf({ data }, 'outbox').map((key) => JSON.parse(data.get(key)).action);
  const desk = { ...JSON.parse(data.get('cache.v1.member.desk')), recent: [actions[0]] };
  data.set('cache.v1.member.desk', JSON.stringify(desk));

  const rig = await openRig(memoryStorage(data));
  expect(rig.till.status).toMatchObject({ shop: desk.shop, clockGap: 16, pending: 2, needAttention: 1 });
  expect(rig.till.cards()).toMatchObject([
    { display_name: 'Zoë 🍰', rewards_open: 0 },
    { display_name: 'Anna', stamps: 2 },
  ]);
  expect(rig.till.activity().map(({ action }) => action)).toEqual([...actions].reverse());
  await rig.hear({ cards: manyCards(2) });
  expect(rig.requests[0].cursor).toBeUndefined();
  expect(rig.requests[0].actions).toStrictEqual(actions.slice(1));
  expect(keysOf(rig.storage, 'roster')).toHaveLength(10);
});

test('unsent scans are listed by card code, without those that were taken back', async () => {
  const { till, hear, storage, time } = await openRig();
  await hear({ cards: [wireCard(1, { display_name: 'Anna', rewards_open: 1 })] });
  await till.undo((await till.stamp(CARD, 5)).action);
  await till.stamp(CARD, 2);
  await till.redeem(CARD);
  expect(await listUnsent(storage, 'member')).toEqual([
    { code: 'AAAAA1', kind: 'stamp', count: 2, at: time.now() },
    { code: 'AAAAA1', kind: 'redeem', at: time.now() },
  ]);
});

test('a kill before any one write after a reply changes no count', async () => {
  for (let allowed = 0; allowed < 6; allowed++) {
    let left = Infinity;
    const rig = await openRig(memoryStorage(new Map(), () => left-- > 0 || new Promise(() => {})));
    await rig.hear({ cards: [wireCard(1, { stamps: 3 })] });
    const { client_id } = (await rig.till.stamp(CARD, 1)).action;
    left = allowed;
    const reply = {
      cursor: 2,
      results: [{ client_id, status: 200, revision: 2 }],
      cards: [wireCard(1, { stamps: 4, revision: 2 })],
    };
    rig.answer = (request) => replyTo(request, reply);
    await rig.time.pass(1000);
    const till = await restart(rig);
    await till.sync();
    expect(till.card(CARD).stamps).toBe(4);
  }
});
