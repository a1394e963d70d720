import { cleanCode } from '@rules/codes';
import { action, addCard, addCards, ago, backend, newClient, newShop, scan, sql } from '../helpers/backend';

async function allPages(member, name, args) {
  const rows = [];
  for (let page; page?.length !== 0; rows.push(...page)) {
    page = await member.call(name, { ...args, before_at: rows.at(-1)?.at, before_id: rows.at(-1)?.id });
  }
  return rows;
}
const search = (owner, text) =>
  allPages(owner, 'list_customers', { search: text, code_start: cleanCode(text) });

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

test('a search ignores case, accents and spaces, and takes % and _ as text', async () => {
  const owner = await newShop();
  const names = [
    'Zoë Müller',
    'Łukasz Strauß',
    'Ярослава',
    'Nguyễn',
    'O’Neill',
    '100% Ida',
    'max_power',
    'a\\b',
    '田中',
  ];
  const cards = await Promise.all(names.map((display_name) => addCard(owner, { display_name })));
  const typed = [' zoe  MULLER ', 'lukasz strauss', 'ЯРОС', 'NGUYEN', "o'neill", '%', '_', '\\', '田'];
  for (const [i, text] of typed.entries())
    expect([text, await search(owner, text)]).toMatchObject([text, [{ display_name: names[i] }]]);
  expect(await search(owner, cards[0].code.toLowerCase().replace(/^.../, '$& '))).toMatchObject([
    { id: cards[0].id },
  ]);
});

test('a history pages through events that share one time', async () => {
  const owner = await newShop();
  const [card, at] = [await addCard(owner), ago(0)];
  const actions = Array.from({ length: 70 }, () => action('stamp', card, { at }));
  await scan(owner, actions);
  const history = await allPages(owner, 'card_history', { card_id: card.id });
  expect(history.map(({ id }) => id).sort()).toEqual(actions.map(({ client_id }) => client_id).sort());
});

test('a card that the operator imports or removes with the service key reaches the tills', async () => {
  const owner = await newShop();
  const cards = newClient(backend.serviceKey).from('cards');
  const row = { business_id: owner.shop.id, platform: 'apple', display_name: 'Zoë', stamps: 3 };
  const { data: card } = await cards.insert(row).select().single().throwOnError();
  const { cursor } = await scan(owner);
  await cards.update({ deleted: true }).eq('id', card.id).throwOnError();
  expect((await scan(owner, [], { cursor })).cards).toMatchObject([
    { serial: card.serial, stamps: 3, deleted: true },
  ]);
});
