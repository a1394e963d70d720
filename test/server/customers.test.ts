import { cleanCode } from '@rules/codes';
import {
  action,
  addCard,
  addCards,
  backend,
  cardRow,
  eventually,
  newClient,
  newShop,
  newStaff,
  pool,
  scan,
  sql,
} from '../helpers/backend';
import { adjust, allPages, move, remove } from '../helpers/mending';

const search = (owner, text) =>
  allPages(owner, 'list_customers', { search: text, code_start: cleanCode(text) });
const operator = newClient(backend.serviceKey);

test('the list and a search page through every card once, even those seen at the same moment', async () => {
  const owner = await newShop();
  await addCards(owner, 3200, "case when n % 80 = 0 then 'Uma ' || n end");
  await sql(
    "update cards set last_visit_at = '2020-01-01' where business_id = $1 and display_name is not null",
    owner.shop.id,
  );
  const inOrder = await sql(
    'select id, display_name from cards where business_id = $1 order by last_visit_at desc, id desc',
    owner.shop.id,
  );
  expect(await search(owner, '')).toMatchObject(inOrder);
  // No card code holds a U. Two letters go without the name index.
  for (const text of ['UMA', 'um']) expect(await search(owner, text)).toMatchObject(inOrder.slice(-40));
});

test('the newest card comes first whoever was served since, and an import pages through once', async () => {
  const owner = await newShop();
  const [regular, removed] = [await addCard(owner), await addCard(owner)];
  await addCards(owner, 70);
  const newest = await addCard(owner);
  await scan(owner, [action('stamp', regular)]);
  await remove(owner, removed);
  const ids = (await allPages(owner, 'newest_cards')).map(({ id }) => id);
  expect([ids[0], ids.at(-1), ids.length, new Set(ids).size]).toEqual([newest.id, regular.id, 72, 72]);
});

test('the counts follow every way in which a card comes, changes and goes', async () => {
  const owner = await newShop({ stamp_goal: 3 });
  const counts = (cards, rewards_open) =>
    expect(owner.call('customer_counts')).resolves.toEqual({ cards, rewards_open, stamp_goal: 3 });
  const cards = () => operator.from('cards');
  await counts(0, 0);

  const rows = [0, 1, 2, 4].map((rewards_open) => ({
    business_id: owner.shop.id,
    platform: 'apple',
    rewards_open,
  }));
  const [a, b, c, d] = (await cards().insert(rows).select().throwOnError()).data;
  await counts(4, 7);
  await cards()
    .upsert({ ...rows[3], id: d.id, rewards_open: 8 })
    .throwOnError();
  await counts(4, 11);
  await scan(owner, [action('stamp', a, { count: 7 }), action('redeem', b)]);
  await counts(4, 12);
  await adjust(owner, b, 2, 1);
  await move(owner, a, b);
  await counts(3, 14);
  await remove(owner, c);
  await counts(2, 12);
  await cards().delete().in('id', [c.id, d.id]).throwOnError();
  await counts(1, 4);
});

test('a card that the operator imports or removes with the service key reaches the tills', async () => {
  const owner = await newShop();
  const cards = operator.from('cards');
  const row = { business_id: owner.shop.id, platform: 'apple', display_name: 'Zoë', stamps: 3 };
  const { data: card } = await cards.insert(row).select().single().throwOnError();
  const { cursor } = await scan(owner);
  await cards.update({ deleted: true }).eq('id', card.id).throwOnError();
  expect((await scan(owner, [], { cursor })).cards).toMatchObject([
    { serial: card.serial, stamps: 3, deleted: true },
  ]);
});

test('an Undo does not wipe out an edit with the service key', async () => {
  const owner = await newShop();
  const card = await addCard(owner);
  const stamp = action('stamp', card);
  await scan(owner, [stamp]);
  await operator.from('cards').update({ stamps: 6 }).eq('id', card.id).throwOnError();
  await scan(owner, [action('undo', card, { undoes: stamp.client_id })]);
  expect(await cardRow(card)).toMatchObject({ stamps: 6 });
});

test('edits with the service key do not deadlock against busy tills', async () => {
  const owner = await newShop({ stamp_goal: 30 });
  const tills = [owner, await newStaff(owner)];
  const cards = await Promise.all(Array.from({ length: 10 }, () => addCard(owner)));
  const ids = cards.map(({ id }) => id);

  for (let round = 0; round < 12; round++) {
    const actions = () => cards.map((card) => action('stamp', card));
    await Promise.all([
      ...tills.map((till) => till.call('scan', { sent_at: new Date(), actions: actions() })),
      operator.from('cards').update({ deleted: false }).in('id', ids).throwOnError(),
      operator
        .from('cards')
        .update({ display_name: `Guest ${round}` })
        .eq('id', ids.at(-1))
        .throwOnError(),
      operator.from('cards').insert({ business_id: owner.shop.id, platform: 'apple' }).throwOnError(),
    ]);
  }
  expect(await sql('select distinct stamps from cards where id = any($1)', ids)).toEqual([{ stamps: 24 }]);
});

test("an edit with the service key that waits for one shop does not hold up another's tills", async () => {
  const [slow, other] = [await newShop(), await newShop()];
  const [edited, stamped] = [await addCard(slow), await addCard(other)];
  const holder = await pool.connect();
  await holder.query(`begin; select private.lock_ledger('${slow.shop.id}')`);
  const edit = Promise.resolve(operator.from('cards').update({ deleted: true }).eq('id', edited.id));
  try {
    const waiting = "select from pg_locks where relation = 'private.ledgers'::regclass and not granted";
    await eventually(async () => expect(await sql(waiting)).not.toEqual([]));
    expect((await scan(other, [action('stamp', stamped)])).results).toMatchObject([{ status: 200 }]);
  } finally {
    holder.release(true);
  }
  await edit;
  expect(await cardRow(edited)).toMatchObject({ deleted: true });
});
