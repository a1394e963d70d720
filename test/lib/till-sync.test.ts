import { LoginPageFault, serverProblem } from '@/lib/connection';
import { Fault, unreachable } from '@/lib/fault';
import { isNew } from '@/lib/till/predict';
import { manyCards, openRig, replyTo, serialOf, SHOP, wireCard } from '../helpers/till';

const CARD = serialOf(1);
const HOUR = 3_600_000;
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

test.each([
  ['no_network', unreachable()],
  ['login_page', new LoginPageFault()],
  ['server_problem', serverProblem()],
  ['server_problem', new Fault('rate_limited', '')],
  ['update_required', new Fault('update_required', '')],
])('says %s, and keeps the queue', async (connection, fault) => {
  const rig = await openRig();
  rig.answer = () => Promise.reject(fault);
  await rig.till.stamp(CARD, 1);
  await rig.time.pass(0);
  expect(rig.till.status).toMatchObject({ connection, pending: 1 });
  await rig.hear();
  expect(rig.till.status).toMatchObject({ connection: 'online', pending: 0 });
});

test('with nothing to send, a failing server is asked under 150 times an hour', async () => {
  const rig = await openRig();
  rig.answer = () => Promise.reject(serverProblem());
  rig.till.watch();
  await rig.time.pass(HOUR);
  expect(rig.requests.length).toBeGreaterThan(60);
  expect(rig.requests.length).toBeLessThan(150);
});

test('an idle till calls the function once, then polls SQL every 20 s with the tags that it has', async () => {
  const rig = await openRig();
  rig.answer = (request) => replyTo(request, { cursor_tag: '1.a', shop_tag: 'b' });
  await rig.till.sync();
  const stop = rig.till.watch();
  await rig.time.pass(HOUR);
  stop();
  await rig.time.pass(HOUR);
  expect(rig.requests.map(({ via }) => via)).toEqual(['function', ...Array(180).fill('sql')]);
  expect(rig.requests.at(-1)).toMatchObject({ cursor: 1, cursor_tag: '1.a', shop_tag: 'b' });
});

describe("the bounds on a stamp's time", () => {
  async function stampedAnHourAgo() {
    const rig = await openRig();
    await rig.hear();
    await rig.till.stamp(CARD, 1);
    await rig.time.pass(HOUR);
    return rig;
  }
  const boundsSent = (rig) => rig.hear().then(() => Object.values(rig.requests.at(-1).context ?? {}));

  test('are left out while the clock runs steadily', async () => {
    const rig = await stampedAnHourAgo();
    await rig.hear();
    expect(rig.requests.at(-1)).toMatchObject({ actions: [{ serial: CARD }], context: undefined });
  });

  test.each([-HOUR, -50, 50, HOUR])('are sent once it has stepped by %i ms', async (clockError) => {
    const rig = Object.assign(await stampedAnHourAgo(), { clockError });
    expect(await boundsSent(rig)).toMatchObject([{ min_age_ms: HOUR, not_before: expect.any(String) }]);
  });

  test('are sent after a restart, which hides any step', async () => {
    const { till, storage, time } = await openRig();
    await till.stamp(CARD, 1);
    await till.close();
    expect(await boundsSent(await openRig(storage, { time }))).toEqual([{ min_age_ms: 0 }]);
  });
});

test('a till that comes back into view polls at once if it is overdue', async () => {
  const { till, hear, time, requests } = await openRig();
  await hear();
  await time.pass(HOUR);
  till.watch();
  await time.pass(0);
  expect(requests).toHaveLength(2);
});

test('when only the function fails, a check finds it and no poll hides it', async () => {
  const rig = await openRig();
  await rig.hear();
  let broken = true;
  rig.answer = (request) =>
    broken && rig.requests.at(-1).via === 'function' ? Promise.reject(serverProblem()) : replyTo(request);
  rig.till.watch();
  expect(await rig.till.check()).toBe(false);
  const seen = new Set([rig.till.status.connection]);
  rig.till.changed.subscribe(() => seen.add(rig.till.status.connection));
  await rig.time.pass(300_000);
  expect([...seen]).toEqual(['server_problem']);
  broken = false;
  await rig.time.pass(60_000);
  expect(rig.till.status.connection).toBe('online');
});

test.each([
  [
    'an unknown plan and status',
    { shop: { ...SHOP, subscription: { ...SHOP.subscription, plan: 'weekly', status: 'paused' } } },
  ],
  ['a shop that cannot be read', { shop: { stamp_goal: 'ten' } }],
  ['cards that cannot be read', { cards: [wireCard(1, { last_visit_at: 'noon' }), { serial: 7 }, null] }],
  ['nothing readable but the results', { cards: 'none', cursor: 'x', more: 1, server_time: 0, shop: 0 }],
])('a reply with %s holds up no scan', async (_, fields) => {
  const { till, hear } = await openRig();
  await Promise.all(manyCards(150).map(({ serial }) => till.stamp(serial, 1)));
  await hear({ ...fields, novelty: true });
  expect(till.status).toMatchObject({ pending: 0, connection: 'online', shop: { stamp_goal: 10 } });
  expect(till.canStamp()).toBe(true);
});

test('a card that cannot be read is no longer shown with its old count, and spoils no other', async () => {
  const { till, hear } = await openRig();
  await hear({ cards: manyCards(2, { rewards_open: 1 }) });
  await hear({ cards: [wireCard(1, { stamps: 'four' }), wireCard(2, { stamps: 4, last_visit_at: 'noon' })] });
  expect([isNew(till.card(CARD)), till.card(serialOf(2)).stamps]).toEqual([true, 4]);
});

test('says whether the roster is loaded and how old it is, across a restart', async () => {
  const rig = await openRig();
  rig.answer = (request) =>
    request.cursor ? Promise.reject(unreachable()) : replyTo(request, { more: true });
  await rig.till.sync();
  expect((await openRig(rig.storage)).till.status.rosterLoaded).toBe(false);
  await rig.hear();
  expect((await openRig(rig.storage)).till.status).toMatchObject({
    rosterLoaded: true,
    heardAt: rig.time.now(),
  });
});

test('in a full roster, cards that were never used go first, except the one being served', async () => {
  const { till, hear } = await openRig();
  await hear({ cards: manyCards(10_001, { last_visit_at: '2020-01-01T00:00:00Z' }) });
  void till.refresh(serialOf(20_000));
  await hear({ cards: Array.from({ length: 1000 }, (_, i) => wireCard(20_000 + i)) });
  const held = [1, 2, 3, 20_000, 20_999].filter((number) => till.serialOf(serialOf(number)));
  expect([held, till.cards().length]).toEqual([[3, 20_000], 10_000]);
});
