import { describeEvent, historyRow } from '@/lib/customers/history';
import { action, addCard, ago, newShop, newStaff, pool, scan, sql } from '../helpers/backend';
import { adjust, allPages, move, offerTo, remove } from '../helpers/mending';

let owner, staff;
beforeEach(async () => {
  owner = await newShop();
  staff = await newStaff(owner);
});

/** Rows as the app words them, oldest first. */
const worded = (rows) =>
  rows
    .map((row) => describeEvent(historyRow.parse(row)))
    .map(({ label, note, marks }) => [label, note, ...marks].filter(Boolean).join(' | '))
    .reverse();
const historyOf = async (card) => worded(await staff.call('card_history', { card_id: card.id }));
const undone = (done, card) => [done, action('undo', card, { undoes: done.client_id })];

test('a history pages through events that share one time', async () => {
  const [card, at] = [await addCard(owner), ago(0)];
  const actions = Array.from({ length: 70 }, () => action('stamp', card, { at }));
  await scan(owner, actions);
  const history = await allPages(owner, 'card_history', { card_id: card.id });
  expect(history.map(({ id }) => id).sort()).toEqual(actions.map(({ client_id }) => client_id).sort());
});

test('a history shows rewards earned, corrections, both ends of a move, and the removal', async () => {
  const [old, card] = [await addCard(owner, { stamps: 9 }), await addCard(owner, { stamps: 8 })];
  const stamp = action('stamp', old);
  await scan(staff, [stamp]);
  await scan(staff, [undone(stamp, old)[1]]);
  await adjust(owner, old, 14, -1, { reason: ' Paper card ' });
  await move(owner, old, card);
  expect(await historyOf(old)).toEqual([
    '+1 stamp · Reward earned',
    '1 stamp undone · Reward taken back',
    'Corrected: +14 stamps, −1 reward · 2 rewards earned | “Paper card”',
    `Moved to card ${card.code}: −3 stamps, −1 reward`,
  ]);
  await scan(staff, [action('redeem', card)]);
  await remove(owner, card);
  expect(await historyOf(card)).toEqual([
    `Moved from card ${old.code}: +3 stamps, +1 reward · Reward earned`,
    'Reward redeemed',
    'Card removed',
  ]);
});

test('an offer shows its words and what became of it', async () => {
  const card = await addCard(owner);
  const [bun, cake] = [await offerTo(owner, card, 'A bun'), await offerTo(owner, card, 'A cake')];
  await owner.call('withdraw_offer', { message_id: cake });
  for (const till of [owner, staff]) await scan(till, [action('use_offer', card, { offer: bun })]);
  expect(await historyOf(card)).toEqual([
    'Offer: not in a wallet · Used | “A bun”',
    'Offer: not in a wallet · Withdrawn | “A cake”',
    'Offer used | “A bun”',
    'Offer given, but it was already used | “A bun” | Handed over twice',
  ]);
});

test('a refused hand-over that its till undid raises nothing, even when the undo comes later', async () => {
  const card = await addCard(owner);
  await scan(staff, undone(action('redeem', card), card));
  for (const each of undone(action('redeem', card), card)) await scan(staff, [each]);
  expect(await historyOf(card)).toEqual([]);
  expect(await owner.call('shop_activity')).toEqual([]);
  expect(await owner.call('unseen_doubles')).toEqual([]);
});

test('a hand-over that the owner had overtaken shows as that, and not as a double', async () => {
  const card = await addCard(owner, { stamps: 9 });
  const offer = await offerTo(owner, card, 'A bun');
  await owner.call('withdraw_offer', { message_id: offer });
  await sql('update businesses set stamp_goal = 12 where id = $1', owner.shop.id);
  const redeem = action('redeem', card);
  await scan(staff, [action('stamp', card), redeem, action('use_offer', card, { offer })], {
    context: { [redeem.client_id]: { goal: 10 } },
  });
  expect((await historyOf(card)).filter((row) => row.includes(', but')).sort()).toEqual([
    'Offer given, but it had been withdrawn | “A bun”',
    'Redeemed, but the goal had been raised',
  ]);
  expect(await owner.call('unseen_doubles')).toEqual([]);
});

test("the shop's activity goes by arrival, and marks what an owner would ask about", async () => {
  const card = await addCard(owner, { display_name: 'Anna', rewards_open: 1 });
  await scan(owner, [action('stamp', card), action('redeem', card)]);
  await scan(staff, [
    action('stamp', card, { typed: true }),
    action('redeem', card),
    action('stamp', card, { count: 10, at: '1990-01-01T00:00:00Z' }),
  ]);
  const rows = await owner.call('shop_activity');
  expect(worded(rows)).toEqual([
    '+1 stamp',
    'Reward redeemed',
    '+1 stamp | Typed, not scanned',
    'Redeemed, but no reward was left | Handed over twice',
    expect.stringMatching(/^\+10 stamps · Reward earned \| Several at once \| Arrived \d\d years later$/),
  ]);
  expect(rows[0]).toMatchObject({ by: 'Front till', card: { id: card.id, display_name: 'Anna' } });
});

test('it pages through every till in the order of arrival, and filters by one, also once revoked', async () => {
  const card = await addCard(owner);
  await newStaff(owner, 'Never used');
  const sent = [];
  for (const [till, length] of [
    [staff, 40],
    [owner, 35],
    [staff, 5],
  ]) {
    const actions = Array.from({ length }, () => action('stamp', card));
    await scan(till, actions);
    sent.unshift(
      ...actions.map(({ client_id }) => ({ id: client_id, by: till.member.device_name })).reverse(),
    );
  }
  await owner.call('revoke_member', { member_id: staff.member.id });
  const activity = (member_id?) => allPages(owner, 'shop_activity', { member_id }, 'arrived_at');
  expect(await activity()).toMatchObject(sent);
  expect(await activity(staff.member.id)).toMatchObject(sent.filter(({ by }) => by === 'Front till'));
  expect(await owner.call('activity_tills')).toMatchObject([
    { device_name: 'Owner' },
    { id: staff.member.id, revoked: true },
  ]);
});

test('a double stays unseen until it has been shown, and marking never goes back', async () => {
  const card = await addCard(owner);
  await scan(
    staff,
    Array.from({ length: 32 }, () => action('redeem', card)),
  );
  const first = await owner.call('unseen_doubles');
  expect(first).toHaveLength(30);
  for (const { arrived_at } of [first.at(-1), first[0]])
    await owner.call('mark_doubles_seen', { arrived_at });
  expect(await owner.call('unseen_doubles')).toHaveLength(2);

  await owner.call('mark_doubles_seen', { arrived_at: 'infinity' });
  const next = action('redeem', card);
  await scan(staff, [next]);
  expect(await owner.call('unseen_doubles')).toMatchObject([{ id: next.client_id }]);
});

test("reading stamp_events as a table touches no other shop's rows", async () => {
  const big = await newShop();
  const [theirs, ours] = [await addCard(big), await addCard(owner)];
  await scan(staff, [action('stamp', ours), action('stamp', ours)]);
  await sql(
    `insert into stamp_events (business_id, card_id, member_id, kind, delta, client_id)
     select $1, $2, $3, 'stamp', 1, left(md5(n::text), 21) from generate_series(1, 20000) n`,
    big.shop.id,
    theirs.id,
    big.member.id,
  );
  await sql('analyze stamp_events');

  const connection = await pool.connect();
  try {
    const claims = Buffer.from(staff.token.split('.')[1], 'base64url').toString();
    await connection.query(
      `select set_config('request.jwt.claims', $1, false), set_config('request.jwt.claim.sub', $2, false),
         set_config('role', 'authenticated', false)`,
      [claims, staff.userId],
    );
    for (const rest of ['', 'limit 1000', 'order by id limit 1', "where kind = 'stamp' order by at desc"]) {
      const { rows } = await connection.query(`explain analyze select * from stamp_events ${rest}`);
      const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
      expect(plan).toMatch(/stamp_events_by_arrival.* rows=2 loops=1/);
    }
  } finally {
    connection.release(true);
  }
});
