/** The real engine against the real server. */
import fc from 'fast-check';
import { unreachable } from '@/lib/fault';
import { inCooldown } from '@/lib/till/predict';
import { Till } from '@/lib/till/till';
import {
  action,
  addCard,
  cardRow,
  DAY,
  endTrial,
  eventsOf,
  MINUTE,
  newId,
  newShop,
  newStaff,
  scan,
  sql,
} from '../helpers/backend';
import { backUp } from '../helpers/backup';
import { memoryStorage } from '../helpers/memory-storage';

let owner, other;
beforeEach(async () => {
  owner = await newShop();
  other = await newStaff(owner);
});

/** It is offline except during `reconnect`, and runs no timers. */
async function openTill(device = { storage: memoryStorage(), clockError: 0, skipped: 0 }) {
  let online = false;
  const till = await Till.open({
    memberId: owner.member.id,
    shop: owner.shop,
    storage: device.storage,
    clock: {
      now: () => Date.now() + device.clockError,
      elapsed: () => performance.now() + device.skipped,
      random: Math.random,
      after: () => () => {},
    },
    newId,
    async send(request, via) {
      if (!online) throw unreachable();
      const reply = await (via === 'sql' ? owner.call('scan', request) : scan(owner, [], request));
      return { ...reply, ...device.hears };
    },
  });
  const alarms = [];
  till.refusedByServer.subscribe((item) => alarms.push(item));
  async function reconnect() {
    online = true;
    expect(await till.sync()).toBe(true);
    online = false;
  }
  return { till, device, alarms, reconnect };
}

async function tillWith(fields) {
  const card = await addCard(owner, fields);
  const opened = await openTill();
  await opened.reconnect();
  return { ...opened, card, serial: card.serial };
}

const setGoal = (goal) => sql('update businesses set stamp_goal = $2 where id = $1', owner.shop.id, goal);
const doubles = () =>
  sql(
    "select reason from private.scan_receipts where business_id = $1 and reason in ('no_reward', 'offer_used') and cause is null",
    owner.shop.id,
  );
async function sendOffer(card) {
  const client_id = newId();
  await owner.call('send_message', { client_id, text: 'A free bun', card_id: card.id });
  return (
    await sql('select id from messages where business_id = $1 and client_id = $2', owner.shop.id, client_id)
  )[0].id;
}

test('the prediction is what SQL decides, for any run of actions of every kind', async () => {
  const whole = (min, max) => fc.integer({ min, max });
  const step = fc.oneof(whole(1, 10), fc.constantFrom('redeem', 'use_offer', 'undo', 'undo'));
  const { till, reconnect, alarms } = await openTill();
  const kinds = new Set();
  const faceOf = ({
    stamps,
    rewards_open,
    offers,
    offer,
    last_visit_at,
    last_stamp_at,
    undone_at,
    undo,
    client_id,
  }) => ({
    ...{ stamps, rewards_open, client_id, offer, undo: undo && faceOf(undo) },
    offers: offers?.map(({ id }) => id).sort(),
    times: [last_visit_at, last_stamp_at, undone_at].map(Boolean),
  });

  await fc.assert(
    fc.asyncProperty(
      whole(1, 30),
      whole(0, 29),
      whole(0, 2),
      fc.array(step, { minLength: 1, maxLength: 6 }),
      async (goal, stamps, rewards_open, steps) => {
        await setGoal(goal);
        const { serial, id } = await addCard(owner, { stamps, rewards_open });
        const offers = [await sendOffer({ id }), await sendOffer({ id })];
        await reconnect();
        let last = action('stamp', { serial });
        for (const [i, step] of steps.entries()) {
          const taps = {
            redeem: () => till.redeem(serial),
            use_offer: () => till.useOffer(serial, offers[i % 2]),
            undo: () => till.undo(last),
          };
          const [{ value, reason }] = await Promise.allSettled([taps[step]?.() ?? till.stamp(serial, step)]);
          if (value) kinds.add(step === 'undo' ? `undo ${last.kind}` : value.action.kind);
          else expect(['no_reward', 'offer_used', 'cannot_undo']).toContain(reason.code);
          last = value?.action ?? last;
        }
        const predicted = till.card(serial);
        await reconnect();
        expect(faceOf(till.card(serial))).toEqual(faceOf(predicted));
      },
    ),
    { seed: 1, numRuns: 120 },
  );
  expect([alarms, kinds.size]).toEqual([[], 6]);
});

describe('the true outcome', () => {
  test('a redeem that was undone raises nothing, although another till has redeemed since', async () => {
    const { till, card, serial, reconnect, alarms } = await tillWith({ rewards_open: 1 });
    await till.undo((await till.redeem(serial)).action);
    await scan(other, [action('redeem', card)]);
    await reconnect();
    expect([alarms, till.status.needAttention, await doubles()]).toEqual([[], 0, []]);
  });

  test('a reward or an offer that two tills handed over is a double, and a withdrawn offer is not', async () => {
    const { till, card, serial, reconnect, alarms } = await tillWith({ stamps: 9 });
    const [offer, withdrawn] = [await sendOffer(card), await sendOffer(card)];
    await reconnect();
    await till.stamp(serial, 1);
    await till.redeem(serial);
    for (const id of [offer, withdrawn]) await till.useOffer(serial, id);
    await scan(other, [action('stamp', card), action('redeem', card), action('use_offer', card, { offer })]);
    await owner.call('withdraw_offer', { message_id: withdrawn });
    await reconnect();
    expect(alarms.map(({ title }) => title)).toEqual([
      'No reward left on this card',
      'This offer is no longer open',
      'This offer had been withdrawn',
    ]);
    expect(await doubles()).toHaveLength(2);
  });

  test('a stamp that was undone after the subscription had ended is not offered again', async () => {
    const { till, serial, reconnect, alarms } = await tillWith();
    await endTrial(owner);
    await till.undo((await till.stamp(serial, 5)).action);
    await reconnect();
    expect([alarms, till.status.needAttention]).toEqual([[], 0]);
  });

  test('a refused stamp and its redeem are given again together, for one reward', async () => {
    const { till, card, serial, reconnect, alarms } = await tillWith({ stamps: 7 });
    await endTrial(owner);
    for (const count of [1, 3]) await till.stamp(serial, count);
    await till.redeem(serial);
    await reconnect();
    expect(alarms).toMatchObject([{ title: 'The subscription had ended', actions: { length: 3 } }]);

    await endTrial(owner, -DAY);
    await reconnect();
    await till.giveAgain(alarms[0]);
    await reconnect();
    expect(await cardRow(card)).toMatchObject({ stamps: 1, rewards_open: 0 });
    expect([till.status.needAttention, await doubles()]).toEqual([0, []]);
  });

  test.each(['redeem', 'useOffer'])(
    'a second %s after an undo that came too late is one item, and no double',
    async (kind) => {
      const { till, card, serial, reconnect, alarms } = await tillWith({ rewards_open: 1 });
      const offer = await sendOffer(card);
      const handOver = () => (kind === 'redeem' ? till.redeem(serial) : till.useOffer(serial, offer));
      await reconnect();
      const first = await handOver();
      await reconnect();
      await till.undo(first.action);
      await handOver();
      await scan(other, [action('stamp', card)]);
      await reconnect();
      expect(alarms).toMatchObject([{ advice: expect.stringContaining('stands for the second') }]);
      expect(await doubles()).toEqual([]);
    },
  );

  test('a redeem that a raised goal left without its reward says so', async () => {
    const { till, serial, reconnect, alarms } = await tillWith({ stamps: 9 });
    await setGoal(12);
    await till.stamp(serial, 1);
    await till.redeem(serial);
    await reconnect();
    expect(alarms).toMatchObject([{ title: 'The stamp goal had been raised', canGiveAgain: false }]);
    expect([till.card(serial).stamps, await doubles()]).toEqual([10, []]);
  });

  test("a tap is corrected by another till's stamp that it did not know of", async () => {
    const { till, card, serial, reconnect } = await tillWith({ stamps: 8 });
    await scan(other, [action('stamp', card)]);
    const tap = await till.stamp(serial, 1);
    await reconnect();
    const { before, after, at } = till.corrected(tap);
    expect([tap.after.stamps, before.stamps, after.stamps, after.rewards_open]).toEqual([9, 9, 0, 1]);
    expect([inCooldown(before, at), till.canUndo(tap.action)]).toEqual([true, true]);
  });

  test('an offer needs no subscription, and one of another card is refused', async () => {
    const card = await addCard(owner);
    const [offer, foreign] = [await sendOffer(card), await sendOffer(await addCard(owner))];
    await endTrial(owner);
    const { results } = await scan(
      other,
      [offer, offer, foreign].map((id) => action('use_offer', card, { offer: id })),
    );
    expect(results).toMatchObject([
      { status: 200 },
      { status: 409, reason: 'offer_used' },
      { reason: 'unknown_offer' },
    ]);
  });

  test('what a till did on a card that was moved twice counts on the last one', async () => {
    const { till, card, serial, reconnect, alarms } = await tillWith({ stamps: 4, rewards_open: 1 });
    const [second, third, offer] = [await addCard(owner), await addCard(owner), await sendOffer(card)];
    await reconnect();
    await till.undo((await till.stamp(serial, 5)).action);
    const tap = await till.stamp(serial, 2);
    await till.redeem(serial);
    await till.useOffer(serial, offer);
    await owner.call('move_card', { from_card: card.id, to_card: second.id });
    await owner.call('move_card', { from_card: second.id, to_card: third.id });
    await reconnect();
    expect(till.card(third.serial)).toMatchObject({ stamps: 6, rewards_open: 0, offers: [] });
    expect([alarms, till.problemWith(serial)]).toEqual([[], 'card_replaced']);
    expect(till.corrected(tap).after.replaced_by).toBe(second.id);
  });

  test('a till notices a restored backup whose revisions have passed its cursor', async () => {
    const { till, card, serial, reconnect } = await tillWith();
    const busy = await addCard(owner);
    const restore = await backUp(owner);
    await scan(other, [action('stamp', card, { count: 5 })]);
    await reconnect();
    await restore();
    for (let i = 0; i < 3; i++) await scan(other, [action('stamp', busy)]);
    await reconnect();
    expect([till.card(serial).stamps, till.card(busy.serial).stamps]).toEqual([0, 3]);
  });
});

// The last answer was 3 days ago, and the tap 2 days ago.
test.each([
  ['was years behind and corrected itself', { atTap: -1e11, atSend: 0 }, 2],
  ['was years ahead and corrected itself', { atTap: 1e11, atSend: 0 }, 2],
  ['was right, and was reset by a flat battery', { atTap: 0, atSend: -1e11, restart: true }, 2],
  ['stayed wrong through a long sleep', { atTap: -1e11, atSend: -1e11, restart: true }, 2],
  ['was years behind, with nothing else to go by', { atTap: -1e11, atSend: 0, restart: true }, 0],
])('a stamp is dated well when the clock %s', async (_, { atTap, atSend, restart }, daysAgo) => {
  await sql("update subscriptions set status = 'active' where business_id = $1", owner.shop.id);
  const card = await addCard(owner);
  const first = await openTill();
  const { device } = first;
  Object.assign(device, {
    clockError: -3 * DAY,
    hears: { server_time: new Date(Date.now() - 3 * DAY).toISOString() },
  });
  await first.reconnect();

  device.clockError = atTap - 2 * DAY;
  await first.till.stamp(card.serial, 1);
  Object.assign(device, { clockError: atSend, skipped: 2 * DAY, hears: undefined });
  await (restart ? await openTill(device) : first).reconnect();
  const [{ at }] = await eventsOf(card);
  expect(Math.abs(Date.now() - daysAgo * DAY - at)).toBeLessThan(MINUTE);
});
