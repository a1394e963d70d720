import { inCooldown } from '@/lib/till/predict';
import { openRig, serialOf, SHOP, wireCard } from '../helpers/till';

const CARD = serialOf(1);
const OFFER = { id: '0b0e7c1e-52f6-4a55-9f6b-0c4a3d1e2f31', text: 'A free bun' };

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

test('an offer is used once and comes back with Undo, offline and across a restart', async () => {
  const first = await openRig();
  await first.hear({ cards: [wireCard(1, { offers: [OFFER] })] });
  const { action } = await first.till.useOffer(CARD, OFFER.id, { typed: true });
  expect(action).toMatchObject({ kind: 'use_offer', offer: OFFER.id, typed: true });

  const { till } = await openRig(first.storage, first);
  await expect(till.useOffer(CARD, OFFER.id)).rejects.toMatchObject({ code: 'offer_used' });
  expect((await till.undo(action)).after.offers).toEqual([OFFER]);
});

test('a new card that was stamped offline is found by its code', async () => {
  const { till } = await openRig();
  await till.stamp(CARD, 2);
  expect(till.serialOf('AAAAA1')).toBe(CARD);
  expect(till.search('aaa', 5)).toMatchObject([{ serial: CARD, stamps: 2 }]);
});

test('a moved card says that it was replaced, across a restart', async () => {
  const { hear, storage } = await openRig();
  await hear({ cards: [wireCard(1, { deleted: true, replaced_by: SHOP.id })] });
  await expect((await openRig(storage)).till.stamp(CARD, 1)).rejects.toThrow('This card was replaced');
});

test('activity says what was undone, and keeps its times when the clock jumps', async () => {
  const rig = await openRig();
  const { till, time } = rig;
  await rig.hear();
  const { action } = await till.stamp(CARD, 3);
  rig.clockError = -1e11;
  await time.pass(60_000);
  await till.undo(action);
  const rows = [
    { action: { kind: 'undo' }, at: time.now(), undid: { count: 3 } },
    { action: { kind: 'stamp' }, at: time.now() - 60_000, undone: true },
  ];
  expect(till.activity()).toMatchObject(rows.map((row) => ({ ...row, waiting: true })));
  await rig.hear({ server_time: new Date(time.now()).toISOString() });
  expect((await openRig(rig.storage)).till.activity()).toMatchObject(
    rows.map((row) => ({ ...row, waiting: false })),
  );
});
