import { unreachable } from '@/lib/fault';
import { keysOf, manyCards, openRig, replyTo, serialOf, SHOP, wireCard } from '../helpers/till';

const CARD = serialOf(1);
const MINUTE = 60_000;
const ENDED = { ...SHOP, subscription: { ...SHOP.subscription, status: 'expired' } };
const REFUSALS = {
  stamp: { reason: 'subscription_expired' },
  redeem: { reason: 'no_reward', cause: 'stamp_refused' },
  undo: { reason: 'cannot_undo', cause: 'taken_back' },
};
const kept = (till) => till.attention().refused.map(({ action }) => action.count);

test('a refused stamp is given again once, and a late dismissal does not remove it', async () => {
  const { till, hear, storage } = await openRig();
  await till.stamp(CARD, 2);
  await hear({ reason: 'subscription_expired' });
  const { refused } = till.attention();
  await Promise.allSettled([till.giveAgain(refused[0]), till.giveAgain(refused[0]), till.dismiss(refused)]);
  expect((await openRig(storage)).till.status).toMatchObject({ pending: 1, needAttention: 0 });
});

describe('when the second of two actions falls into the next request', () => {
  async function sendApart(second) {
    const rig = await openRig();
    await rig.hear({ cards: [wireCard(1, { stamps: 9 })] });
    for (const { serial } of manyCards(100).slice(1)) await rig.till.stamp(serial, 1);
    await second(rig.till, (await rig.till.stamp(CARD, 1)).action);
    const alarms = [];
    rig.till.refusedByServer.subscribe((item) => alarms.push(item));

    const reason = ({ serial, kind }) => serial === CARD && REFUSALS[kind];
    rig.answer = (request) =>
      request.actions.length === 100 ? replyTo(request, { reason }) : Promise.reject(unreachable());
    await rig.time.pass(5000);
    expect(rig.till.status).toMatchObject({ pending: 1, needAttention: 0 });
    await rig.hear({ reason });
    return { ...rig, alarms };
  }

  test('a refused stamp and its undo still raise nothing', async () => {
    const { alarms, storage } = await sendApart((till, stamp) => till.undo(stamp));
    expect([alarms, keysOf(storage, 'outbox')]).toEqual([[], []]);
  });

  test('a refused stamp and its redeem are still one item', async () => {
    const { alarms, requests } = await sendApart((till) => till.redeem(CARD));
    expect(alarms).toMatchObject([{ canGiveAgain: true, actions: [{ kind: 'stamp' }, { kind: 'redeem' }] }]);
    expect(Object.values(requests.at(-1).context)).toMatchObject([{ needs: [alarms[0].action.client_id] }]);
  });
});

describe('a stamp that meets the paywall', () => {
  const meetPaywall = (till, count, serial = CARD) =>
    expect(till.stamp(serial, count)).rejects.toMatchObject({ code: 'subscription_expired' });

  test('is kept and not counted, and another try replaces it for 10 minutes', async () => {
    const { till, hear, time, storage } = await openRig();
    await hear({ shop: ENDED });
    await meetPaywall(till, 1);
    await meetPaywall(till, 2, serialOf(2));
    await time.pass(9 * MINUTE);
    await meetPaywall(till, 3);
    await time.pass(11 * MINUTE);
    await meetPaywall(till, 4);
    expect([till.card(CARD).stamps, till.status.pending]).toEqual([0, 0]);
    expect(kept((await openRig(storage)).till)).toEqual([2, 3, 4]);
    await expect(till.giveAgain(till.attention().refused[0])).rejects.toThrow('subscription');

    await hear();
    await till.stamp(CARD, 4);
    expect(kept(till)).toEqual([2, 3]);
    expect((await till.giveAgain(till.attention().refused[1])).after.stamps).toBe(7);
  });

  test('stays with its redeem once the reward was handed over', async () => {
    const rig = await openRig();
    await rig.hear({ cards: [wireCard(1, { stamps: 9 })] });
    const fields = { reason: ({ kind }) => REFUSALS[kind], shop: ENDED };
    rig.answer = (request) =>
      new Promise((resolve) => rig.time.after(2000, () => resolve(replyTo(request, fields))));
    await rig.till.stamp(CARD, 1);
    await rig.till.redeem(CARD);
    await rig.time.pass(5000);
    await meetPaywall(rig.till, 2);
    expect(rig.till.attention().refused.map(({ actions }) => actions.length)).toEqual([2, 1]);
  });

  test('is the same when the server says so at once, but a stamp confirmed offline is never replaced', async () => {
    const rig = await openRig();
    await rig.till.stamp(CARD, 1);
    await rig.time.pass(0);
    await rig.hear({ reason: 'subscription_expired' });
    rig.answer = (request) => replyTo(request, { reason: 'subscription_expired', shop: ENDED });
    await rig.till.stamp(CARD, 2);
    await rig.time.pass(0);
    await meetPaywall(rig.till, 3);
    expect(kept(rig.till)).toEqual([1, 3]);
  });
});
