import { action, addCard, addCards, ago, newShop, scan, sql } from '../helpers/backend';
import { backUp } from '../helpers/backup';

let owner;
beforeAll(async () => {
  owner = await newShop();
});

test('pages through the 10,000 most recently changed cards, and looks up the rest', async () => {
  const shop = await newShop();
  const oldest = await addCard(shop);
  await addCards(shop, 10_000);
  const serials = new Set();
  let reply;
  do {
    reply = await scan(shop, [], { cursor: reply?.cursor });
    expect(reply.cards).toHaveLength(1000);
    for (const card of reply.cards) serials.add(card.serial);
  } while (reply.more);
  expect([serials.size, serials.has(oldest.serial)]).toEqual([10_000, false]);

  const typed = ` ${oldest.code.slice(0, 3)}-${oldest.code.slice(3)} `.toLowerCase().replace(/0/g, 'o');
  const find = async (look_up) => (await scan(shop, [], { cursor: reply.cursor, look_up })).cards;
  expect(await find(typed)).toMatchObject([{ serial: oldest.serial }]);
  expect(await find({ not: 'text' })).toEqual([]);
  for (const cursor of ['x', -1, 1e12]) expect((await scan(shop, [], { cursor })).cursor).toBe(1001);
});

test('serials start with the shop prefix and end with the card code', async () => {
  const card = await addCard(owner);
  expect(card.serial).toMatch(new RegExp(`^${owner.shop.serial_prefix}[0-9A-HJKMNP-TV-Z]{10}${card.code}$`));
});

test('cards that were never used do not push regulars out', async () => {
  const shop = await newShop();
  const regulars = [await addCard(shop, { last_visit_at: ago(1e10) }), await addCard(shop, { stamps: 4 })];
  const takenBack = await addCard(shop);
  const stamp = action('stamp', takenBack);
  const { cursor } = await scan(shop, [stamp]);
  await scan(shop, [action('undo', takenBack, { undoes: stamp.client_id })]);
  const junk = await addCard(shop);
  for (let i = 0; i < 51; i++)
    await sql(
      "insert into cards (business_id, platform) select $1, 'apple' from generate_series(1, 200)",
      shop.shop.id,
    );

  const serials = [];
  for (let reply; reply?.more !== false;) {
    reply = await scan(shop, [], { cursor: reply?.cursor, cursor_tag: reply?.cursor_tag });
    serials.push(...reply.cards.map(({ serial }) => serial));
  }
  expect(serials.slice(0, 2)).toEqual(regulars.map(({ serial }) => serial));
  expect([
    serials.filter((serial) => serial !== takenBack.serial).length,
    serials.includes(junk.serial),
  ]).toEqual([10_000, false]);
  // A till that saw the stamp must still hear that it was undone.
  expect((await scan(shop, [], { cursor })).cards[0]).toMatchObject({ serial: takenBack.serial, stamps: 0 });
});

test('an idle poll is answered in under 300 bytes, and with the shop only once that has changed', async () => {
  const shop = await newShop();
  const { cursor, cursor_tag, shop_tag } = await scan(shop);
  const poll = () => shop.call('scan', { sent_at: ago(0), cursor, cursor_tag, shop_tag });
  const idle = await poll();
  expect(idle).toMatchObject({ cards: [], cursor_tag, restarted: false });
  expect(JSON.stringify(idle, null, 1).length).toBeLessThan(300);
  await sql('update businesses set stamp_goal = 12 where id = $1', shop.shop.id);
  expect((await poll()).shop.stamp_goal).toBe(12);
});

describe('a cursor tag', () => {
  const isConfirmed = async (shop, { cursor, cursor_tag }) =>
    !(await shop.call('scan', { sent_at: ago(0), cursor, cursor_tag })).restarted;

  /** The replies to a till that asked before each of these changes. */
  async function changeCards(shop, changes) {
    const replies = [];
    while (replies.length < changes) {
      replies.push(await scan(shop));
      await addCard(shop);
    }
    return replies;
  }

  test.each([0, 9, 10, 14])(
    'is confirmed after a restore only up to the backup, at revision %i',
    async (kept) => {
      const shop = await newShop();
      const replies = await changeCards(shop, kept);
      const restore = await backUp(shop);
      replies.push(...(await changeCards(shop, 25 - kept)));
      await restore();
      await addCards(shop, 30);
      expect(await Promise.all(replies.map((reply) => isConfirmed(shop, reply)))).toEqual(
        replies.map(({ cursor }) => cursor <= kept),
      );
    },
  );

  test('is kept for 10,000 changes, by its own shop alone', async () => {
    const shop = await newShop();
    const first = await scan(shop);
    expect(await isConfirmed(await newShop(), first)).toBe(false);
    await addCards(shop, 10_000);
    expect(await isConfirmed(shop, first)).toBe(true);
    await addCards(shop, 10);
    expect(await isConfirmed(shop, first)).toBe(false);
  });
});
