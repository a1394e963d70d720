import { Fault } from '@/lib/fault';
import { inCooldown } from '@/lib/till/predict';
import { memoryStorage } from '../helpers/memory-storage';
import { openRig, replyTo, serialOf, SHOP, wireCard } from '../helpers/till';

const manyCards = (count, fields?) => Array.from({ length: count }, (_, i) => wireCard(i + 1, fields));
const keysOf = (storage, word) => [...storage.data.keys()].filter((key) => key.includes(word));
const CARD = serialOf(1);

describe('storage', () => {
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

  test('at its limits a tap is still one small write, all fits an Android, and the next tap is refused', async () => {
    let written = [];
    const { till, hear, storage } = await openRig(
      memoryStorage(new Map(), (_, value) => void written.push(value)),
    );
    const time = new Date().toISOString();
    await hear({
      cards: manyCards(10_050, { display_name: '山'.repeat(60), last_visit_at: time, last_stamp_at: time }),
    });
    expect([till.serialOf(serialOf(50)), till.serialOf(serialOf(51))]).toEqual([undefined, serialOf(51)]);

    for (let i = 1; i <= 5000; i++) {
      written = [];
      await till.stamp(serialOf(i), 1);
    }
    expect(written.join().length).toBeLessThan(200);
    await expect(till.stamp(CARD, 1)).rejects.toThrow('5,000 scans are waiting');
    const sizes = [...storage.data].map((pair) => Buffer.byteLength(pair.join()));
    expect(Math.max(...sizes)).toBeLessThan(460_000);
    expect(sizes.reduce((a, b) => a + b)).toBeLessThan(4_000_000);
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
      expect((await openRig(memoryStorage(rig.storage.data))).till.card(CARD).stamps).toBe(4);
    }
  });
});

describe('sync', () => {
  const longestGap = (requests) => Math.max(...requests.slice(1).map(({ at }, i) => at - requests[i].at));

  test('tries a dead network every few seconds, and backs off further from a server in trouble', async () => {
    const rig = await openRig();
    await rig.till.stamp(CARD, 1);
    await rig.time.pass(120_000);
    expect(longestGap(rig.requests)).toBe(2250);
    rig.answer = () => Promise.reject(new Fault('server_error', ''));
    await rig.time.pass(120_000);
    expect(longestGap(rig.requests)).toBe(22_500);
  });

  test('sends in order, 100 at a time, and takes no reply that answers other actions', async () => {
    const { till, hear, requests } = await openRig();
    const taps = await Promise.all(manyCards(250).map(({ serial }) => till.stamp(serial, 1)));
    await hear({ results: [] });
    expect(till.status).toMatchObject({ pending: 250, connection: 'server_problem' });
    requests.length = 0;
    await hear();
    expect(requests.map(({ actions }) => actions.length)).toEqual([100, 100, 50]);
    expect(requests.flatMap(({ actions }) => actions)).toEqual(taps.map(({ action }) => action));
  });

  test("a redeem waits for its scan's sync, for one second at most", async () => {
    for (const [lag, outcome] of [
      [600, 'no_reward'],
      [5000, 'stored'],
    ]) {
      const rig = await openRig();
      await rig.hear({ cards: [wireCard(1, { rewards_open: 1 })] });
      rig.answer = (request) =>
        new Promise((resolve) =>
          rig.time.after(lag, () => resolve(replyTo(request, { cards: [wireCard(1)] }))),
        );
      void rig.till.refresh(CARD);
      const redeemed = rig.till.redeem(CARD).then(
        () => 'stored',
        ({ code }) => code,
      );
      await rig.time.pass(1000);
      expect(await redeemed).toBe(outcome);
    }
  });

  test('a server restored from a backup replaces the roster', async () => {
    const { till, hear } = await openRig();
    await hear({ cards: manyCards(9, { stamps: 5 }), cursor: 9 });
    await hear({ cards: [wireCard(1, { stamps: 2 })], cursor: 1 });
    expect([till.card(CARD).stamps, till.serialOf(serialOf(9))]).toEqual([2, undefined]);
  });
});

describe('rules that hold offline', () => {
  test("an ended trial blocks stamping, and a paid period's end does not", async () => {
    const { till, hear, time } = await openRig();
    for (const [status, allowed] of [
      ['trial', false],
      ['active', true],
    ]) {
      const soon = new Date(time.now() + 1000).toISOString();
      await hear({
        shop: { ...SHOP, subscription: { status, trial_ends_at: soon, period_ends_at: soon, plan: null } },
      });
      await time.pass(2000);
      expect(till.canStamp()).toBe(allowed);
    }
  });

  test("another till's stamp starts the cooldown, whatever this device's clock says", async () => {
    const { till, hear, time } = await openRig();
    await hear({
      server_time: '2040-01-01T10:00:30Z',
      cards: [wireCard(1, { last_stamp_at: '2040-01-01T10:00:00Z' })],
    });
    expect(inCooldown(till.card(CARD), till.now())).toBe(true);
    await time.pass(31_000);
    expect(inCooldown(till.card(CARD), till.now())).toBe(false);
  });

  test('undo lifts the cooldown and runs out after five minutes, and a new card cannot be redeemed', async () => {
    const { till, time } = await openRig();
    const { action, before } = await till.stamp(CARD, 10);
    await expect(till.redeem(CARD)).rejects.toMatchObject({ code: 'no_reward' });
    expect((await till.undo(action)).after).toEqual({ ...before, undone_at: time.now() });
    const late = await till.stamp(CARD, 1);
    await time.pass(301_000);
    await expect(till.undo(late.action)).rejects.toMatchObject({ code: 'cannot_undo' });
  });

  test('a refused stamp is given again once, and a late dismissal does not remove it', async () => {
    const { till, hear, storage } = await openRig();
    await till.stamp(CARD, 2);
    await hear({ reason: 'subscription_expired' });
    const { refused } = till.attention();
    await Promise.allSettled([till.giveAgain(refused[0]), till.giveAgain(refused[0]), till.dismiss(refused)]);
    expect((await openRig(storage)).till.status).toMatchObject({ pending: 1, needAttention: 0 });
  });
});
