import fc from 'fast-check';
import { afterCorrection, afterMove } from '@/lib/customers/mending';
import {
  action,
  addCard,
  ago,
  cardRow,
  DAY,
  endTrial,
  eventsOf,
  eventually,
  newId,
  newShop,
  newStaff,
  scan,
  sql,
} from '../helpers/backend';
import { adjust, move, offerTo, remove } from '../helpers/mending';
import { addToAppleWallet, posterUrl } from '../helpers/phone';
import { snapshotOf } from '../helpers/snapshot';

let owner;
beforeEach(async () => void (owner = await newShop()));

/** Runs the call, and checks that it left the shop as it was. */
async function withoutChange(call) {
  const before = await snapshotOf(owner);
  const outcome = await call().then(
    () => 'done',
    ({ message }) => message,
  );
  expect(await snapshotOf(owner)).toEqual(before);
  return outcome;
}
const undo = async (till, card, { client_id }) =>
  (await scan(till, [action('undo', card, { undoes: client_id })])).results[0];
const passOf = (wallet, wanted) =>
  eventually(async () => {
    await wallet.refresh();
    expect(wallet.pass).toMatchObject(wanted);
  });

describe('a correction', () => {
  test('reaches the tills and the pass, and ends the Undo that would wipe it out', async () => {
    const staff = await newStaff(owner);
    const wallet = await addToAppleWallet(posterUrl(owner));
    const card = await cardRow(wallet);
    const stamp = action('stamp', card, { count: 8 });
    const { cursor } = await scan(staff, [stamp]);
    await adjust(owner, card, 5);

    expect((await scan(staff, [], { cursor })).cards).toMatchObject([
      { stamps: 3, rewards_open: 1, undo: null },
    ]);
    expect(await undo(staff, card, stamp)).toMatchObject({ reason: 'cannot_undo' });
    await passOf(wallet, { fields: { stamps: '3 of 10' } });
  });

  test('counts once for its client_id, sent side by side or after the card has gone', async () => {
    const card = await addCard(owner, { stamps: 4 });
    const send = (stamps, rewards) => () => adjust(owner, card, stamps, rewards, { client_id });
    const client_id = newId();
    await Promise.all([1, 2, 3].map(send(-3, 1)));
    expect(await cardRow(card)).toMatchObject({ stamps: 1, rewards_open: 1, last_visit_at: null });
    expect(await withoutChange(send(-3, 2))).toBe('already_sent');
    await remove(owner, card);
    expect(await withoutChange(send(-3, 1))).toBe('done');
  });

  test('is refused when it takes away too much, is empty, or adds without a subscription', async () => {
    const card = await addCard(owner, { stamps: 4, rewards_open: 1 });
    const refusal = (...args) => withoutChange(() => adjust(owner, card, ...args));
    expect(await refusal(-5)).toBe('too_few_stamps');
    expect(await refusal(0, -2)).toBe('no_reward');
    for (const args of [[0], [1000], [1, null], [1, 0, { reason: ' ' }], [1, 0, { client_id: 'x' }]])
      expect([args, await refusal(...args)]).toEqual([args, 'invalid']);

    await endTrial(owner);
    expect(await refusal(1, -1)).toBe('subscription_expired');
    expect(await refusal(-1, 1)).toBe('subscription_expired');
    await adjust(owner, card, -4, -1);
    expect(await cardRow(card)).toMatchObject({ stamps: 0, rewards_open: 0 });
  });
});

describe('a move', () => {
  test('takes an imported card into a wallet, and on to a new phone, without a subscription', async () => {
    const visit = new Date(ago(DAY));
    const imported = await addCard(owner, {
      display_name: 'Zoë',
      stamps: 7,
      rewards_open: 1,
      last_visit_at: visit,
    });
    const [lost, phone] = [
      await addToAppleWallet(posterUrl(owner)),
      await addToAppleWallet(posterUrl(owner)),
    ];
    const [first, second] = [await cardRow(lost), await cardRow(phone)];
    const offer = await offerTo(owner, imported, 'A free bun');
    const { cursor } = await scan(owner, [action('stamp', second, { count: 5, at: ago(2 * DAY) })]);
    await endTrial(owner);

    await move(owner, imported, first);
    await passOf(lost, { fields: { stamps: '7 of 10' } });
    await move(owner, first, second);
    await passOf(lost, { voided: true });
    await passOf(phone, { fields: { stamps: '2 of 10' } });
    expect(JSON.stringify(phone.pass)).toContain('A free bun');

    const { cards } = await scan(owner, [], { cursor });
    const sent = ({ serial }) => cards.find((card) => card.serial === serial);
    for (const old of [imported, first])
      expect(sent(old)).toMatchObject({
        stamps: 0,
        rewards_open: 0,
        deleted: true,
        replaced_by: expect.any(String),
      });
    expect(sent(second)).toMatchObject({
      display_name: 'Zoë',
      stamps: 2,
      rewards_open: 2,
      offers: [{ id: offer }],
    });
    expect(await cardRow(second)).toMatchObject({ last_visit_at: visit });
    expect(await owner.call('customer', { card_id: first.id })).toMatchObject({
      deleted: true,
      replaced_by: { id: second.id },
    });
  });

  test("keeps the new card's name, ends both Undos, and gets what an offline till gave the old card", async () => {
    const [from, to] = [
      await addCard(owner, { display_name: 'Old' }),
      await addCard(owner, { display_name: 'New' }),
    ];
    const [onOld, onNew, offline] = [from, to, from].map((card) => action('stamp', card));
    await scan(owner, [onOld, onNew]);
    await move(owner, from, to);
    expect(await undo(owner, from, onOld)).toMatchObject({ reason: 'cannot_undo' });
    expect(await undo(owner, to, onNew)).toMatchObject({ reason: 'cannot_undo' });
    await scan(owner, [offline]);
    expect(await cardRow(to)).toMatchObject({ display_name: 'New', stamps: 3 });
  });

  test('can be repeated, but not onto the same, a foreign, a removed or a replaced card', async () => {
    const [a, b, c, gone] = await Promise.all([1, 2, 3, 4].map((stamps) => addCard(owner, { stamps })));
    const foreign = await addCard(await newShop());
    await remove(owner, gone);
    await move(owner, a, b);
    await move(owner, b, c);
    for (const [from, to, outcome] of [
      [a, b, 'done'],
      [c, c, 'invalid'],
      [c, foreign, 'unknown_card'],
      [foreign, c, 'unknown_card'],
      [c, gone, 'card_removed'],
      [gone, c, 'card_removed'],
      [c, a, 'card_replaced'],
      [a, c, 'card_replaced'],
    ])
      expect(await withoutChange(() => move(owner, from, to))).toBe(outcome);
  });

  test('that crosses its opposite leaves one card with everything', async () => {
    const [a, b] = [await addCard(owner, { stamps: 3 }), await addCard(owner, { stamps: 4 })];
    await Promise.allSettled([move(owner, a, b), move(owner, b, a)]);
    expect(await owner.call('list_customers')).toMatchObject([{ stamps: 7 }]);
  });
});

describe('a removal', () => {
  test("voids the pass, and erases what was written on all of the customer's cards and on no other", async () => {
    const wallet = await addToAppleWallet(posterUrl(owner));
    const [old, card] = [await addCard(owner, { display_name: 'Secret Zoë' }), await cardRow(wallet)];
    const other = await addCard(owner, { display_name: 'Kept Anna' });
    for (const [each, reason] of [
      [old, 'Secret'],
      [card, 'Secret'],
      [other, 'Kept'],
    ]) {
      await adjust(owner, each, 1, 0, { reason });
      await owner.call('withdraw_offer', { message_id: await offerTo(owner, each, `${reason} cake`) });
    }
    await offerTo(owner, old, 'Secret bun');
    await move(owner, old, card);
    const { cursor } = await scan(owner);
    await endTrial(owner);
    await remove(owner, card);

    const stored = JSON.stringify(await snapshotOf(owner));
    expect(stored).not.toMatch(/secret/i);
    expect(stored.match(/Kept/g)).toHaveLength(3);
    const erased = { display_name: null, deleted: true };
    expect((await scan(owner, [], { cursor })).cards).toMatchObject([erased, erased]);
    expect((await scan(owner, [action('stamp', card)])).results).toMatchObject([{ reason: 'card_removed' }]);
    await passOf(wallet, { voided: true });
    expect(await withoutChange(() => remove(owner, card))).toBe('done');
    expect(await withoutChange(() => remove(owner, old))).toBe('card_replaced');
  });

  test('finishes what the service key began, and a rename that races it leaves no name', async () => {
    const marked = await addCard(owner, { display_name: 'Zoë', deleted: true });
    await remove(owner, marked);
    expect(await eventsOf(marked)).toMatchObject([{ kind: 'remove' }]);
    for (let round = 0; round < 10; round++) {
      const card = await addCard(owner);
      await Promise.allSettled([
        remove(owner, card),
        owner.call('rename_customer', { card_id: card.id, display_name: 'Zoë' }),
      ]);
    }
    expect(
      await sql('select distinct display_name, deleted from cards where business_id = $1', owner.shop.id),
    ).toEqual([{ display_name: null, deleted: true }]);
  });
});

test('the previews say what the server does, also above a lowered goal', async () => {
  const counts = fc.record({ stamps: fc.nat(29), rewards_open: fc.nat(3) });
  const change = fc.record({
    stamps: fc.integer({ min: -12, max: 40 }),
    rewards: fc.integer({ min: -4, max: 2 }),
  });
  const holds = async (goal, a, b, { stamps, rewards }) => {
    fc.pre(stamps !== 0 || rewards !== 0);
    await sql('update businesses set stamp_goal = $2 where id = $1', owner.shop.id, goal);
    const [from, to, corrected] = await Promise.all([a, b, a].map((fields) => addCard(owner, fields)));
    await move(owner, from, to);
    expect(await cardRow(to)).toMatchObject(afterMove(a, b, goal));

    const preview = afterCorrection(a, { stamps, rewards }, goal);
    const [{ status }] = await Promise.allSettled([adjust(owner, corrected, stamps, rewards)]);
    const possible = preview.stamps >= 0 && preview.rewards_open >= 0;
    expect([status, await cardRow(corrected)]).toMatchObject(
      possible ? ['fulfilled', preview] : ['rejected', { ...a }],
    );
  };
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 30 }), counts, counts, change, holds), {
    seed: 20270108,
    numRuns: 40,
  });
});
