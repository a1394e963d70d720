import { FIELDS } from '@/lib/text/fields';
import {
  action,
  addCard,
  ago,
  DAY,
  endTrial,
  eventsOf,
  newId,
  newShop,
  post,
  scan,
  sql,
} from '../helpers/backend';
import { runScheduled, zoneAt } from '../helpers/fakes';

const send = (owner, fields) =>
  post('messages', owner.token, { client_id: newId(), text: 'Hello', ...fields });

test("one broadcast a day in the shop's own time zone, even when several are sent at once", async () => {
  const owner = await newShop({ time_zone: 'Asia/Kathmandu' });
  const answers = await Promise.all([1, 2, 3, 4].map(() => send(owner, {})));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);

  const next = new Date((await owner.call('messaging')).next_broadcast_at);
  expect(next.toISOString()).toMatch(/T18:15:00/);
  await sql(
    'update messages set created_at = $2 where business_id = $1',
    owner.shop.id,
    new Date(next - DAY - 1000),
  );
  expect((await send(owner, {})).status).toBe(200);
});

test('a retried offer is sent once, and is one event in the history', async () => {
  const owner = await newShop();
  const card = await addCard(owner);
  const offer = { client_id: newId(), card_id: card.id };
  const answers = await Promise.all([send(owner, offer), send(owner, offer)]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect((await send(owner, { ...offer, text: 'Edited' })).body.reason).toBe('already_sent');
  expect(await owner.call('list_messages')).toMatchObject([
    { kind: 'offer', text: 'Hello', recipient: card.code },
  ]);
  expect(await eventsOf(card)).toMatchObject([{ kind: 'offer', delta: 0 }]);
});

test('the app and the database count 150 characters the same way', async () => {
  const owner = await newShop();
  const { id } = await addCard(owner);
  const texts = ['🍰'.repeat(150), '🍰'.repeat(151), ` ${'é'.repeat(150)}\n`, '👩‍🍳'.repeat(51), ' \n '];
  const accepted = await Promise.all(
    texts.map(async (text) => (await send(owner, { text, card_id: id })).status === 200),
  );
  expect(accepted).toEqual([true, false, true, false, false]);
  expect(texts.map((text) => FIELDS.message.safeParse(text).success)).toEqual(accepted);
});

test('an expired shop sends nothing', async () => {
  const owner = await newShop();
  await endTrial(owner);
  expect(await send(owner, {})).toMatchObject({ status: 402, body: { reason: 'subscription_expired' } });
});

describe('reminders', () => {
  async function shopMissingSomeone(hour) {
    const owner = await newShop({ time_zone: zoneAt(hour) });
    await owner.call('save_reminder', { enabled: true, days: 7, text: 'Come back' });
    for (const other of [{}, { last_visit_at: ago(6 * DAY) }, { last_visit_at: ago(9 * DAY), deleted: true }])
      await addCard(owner, other);
    return { owner, card: await addCard(owner, { last_visit_at: ago(30 * DAY) }) };
  }

  test('one for each absence, even when runs overlap', async () => {
    const { owner, card } = await shopMissingSomeone(12);
    await Promise.all([1, 2, 3].map(() => runScheduled('reminders')));
    expect(await owner.call('list_messages')).toMatchObject([
      { kind: 'reminder', text: 'Come back', recipient: card.code },
    ]);

    await sql('update cards set reminder_sent_at = $2 where id = $1', card.id, ago(20 * DAY));
    await scan(owner, [action('stamp', card, { at: ago(8 * DAY) })]);
    await runScheduled('reminders');
    expect(await owner.call('list_messages')).toMatchObject([{ reminders: 2 }]);
  });

  test('none at night, for an expired shop, or when turned off', async () => {
    const shops = await Promise.all([3, 12, 12].map(shopMissingSomeone));
    await endTrial(shops[1].owner);
    await shops[2].owner.call('save_reminder', { enabled: false, days: 7, text: 'Come back' });
    await runScheduled('reminders');
    for (const { owner } of shops) expect(await owner.call('list_messages')).toEqual([]);
  });
});

test('the schedule names the worker, the reminders and the store check, and each answers it', async () => {
  const paths = (await sql('select path from private.schedule order by every_minutes')).map(
    ({ path }) => path,
  );
  expect(paths).toEqual(['pass-worker', 'billing/recheck', 'reminders']);
  for (const path of paths) await runScheduled(path);
});
