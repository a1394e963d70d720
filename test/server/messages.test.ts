import { FIELDS } from '@/lib/text/fields';
import { tidy } from '@/lib/text/tidy';
import {
  action,
  addCard,
  ago,
  DAY,
  endTrial,
  eventsOf,
  eventually,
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

test('the app and the database find the same characters invisible, and refuse a message of only those', async () => {
  const every = Array.from({ length: 0xe1000 }, (_, i) => i + 1).filter(
    (point) => point < 0xd800 || point > 0xdfff,
  );
  const [{ points }] = await sql(
    `select array_agg(n) points from generate_series(1, x'E1000'::int) n
     where case when n not between x'D800'::int and x'DFFF'::int then not private.is_visible(chr(n)) end`,
  );
  expect(points).toEqual(every.filter((point) => !tidy(String.fromCodePoint(point))));

  const owner = await newShop();
  const blank = '\u200D \u3164\n\u2800\uFE0F\u00AD';
  expect(FIELDS.message.safeParse(blank).error.issues[0].message).toBe('Write a message.');
  expect(await send(owner, { text: blank })).toMatchObject({ status: 400, body: { reason: 'invalid' } });
  expect(tidy('👩‍🍳 ❤️')).toBe('👩‍🍳 ❤️');
});

test('a customer has at most three open offers, and withdrawing one makes room', async () => {
  const owner = await newShop();
  const { id: card_id } = await addCard(owner);
  const answers = await Promise.all([1, 2, 3, 4].map(() => send(owner, { card_id })));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 409, body: { reason: 'too_many_offers' } },
  ]);

  const { cursor, cards } = await scan(owner);
  const [first, ...others] = cards[0].offers;
  for (let i = 0; i < 2; i++) await owner.call('withdraw_offer', { message_id: first.id });
  expect((await scan(owner, [], { cursor })).cards).toMatchObject([{ offers: others, revision: cursor + 1 }]);
  expect((await owner.call('list_messages')).map(({ closed_as }) => closed_as)).toEqual([
    null,
    null,
    'withdrawn',
  ]);
  expect((await send(owner, { card_id })).status).toBe(200);
});

test('an expired shop sends nothing', async () => {
  const owner = await newShop();
  await endTrial(owner);
  expect(await send(owner, {})).toMatchObject({ status: 402, body: { reason: 'subscription_expired' } });
  expect((await owner.call('messaging')).paused).toBe(true);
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

  test('more shops than one run can serve all get theirs', async () => {
    const { userId } = await newShop();
    const shops = await sql(
      `insert into businesses (owner_id, name, type, time_zone, reminder_enabled)
       select $1, 'Branch', 'cafe', $2, true from generate_series(1, 300) on conflict do nothing returning id`,
      userId,
      zoneAt(12),
    );
    const ids = shops.map(({ id }) => id);
    await sql('insert into subscriptions (business_id) select unnest($1::uuid[])', ids);
    await sql(
      "insert into cards (business_id, platform, last_visit_at) select unnest($1::uuid[]), 'apple', $2",
      ids,
      ago(40 * DAY),
    );

    expect(await runScheduled('reminders')).toEqual({ more: true });
    await eventually(async () =>
      expect(await sql('select from messages where business_id = any ($1)', ids)).toHaveLength(ids.length),
    );
  });

  test("the list has one row for a day's reminders, and pages through them without a gap", async () => {
    const owner = await newShop({ time_zone: 'Asia/Tokyo' });
    const card = await addCard(owner);
    // Each day has 15 reminders, from 08:00 in Tokyo and so across midnight UTC, with a broadcast among them.
    await sql(
      `insert into messages (business_id, card_id, kind, text, status, told, created_at)
       select $1, case when n <> 5 then $2::uuid end, case n when 5 then 'broadcast' else 'reminder' end::message_kind,
         'Day ' || day, 'sent', 1, timestamptz '2026-03-01 08:00+09' + day * interval '24 hours' + n * interval '10 minutes'
       from generate_series(1, 40) day, generate_series(0, 15) n`,
      owner.shop.id,
      card.id,
    );
    await send(owner, {});
    const rows = [];
    for (let page = 0; page < 3; page++)
      rows.push(
        ...(await owner.call('list_messages', { before_at: rows.at(-1)?.at, before_id: rows.at(-1)?.id })),
      );
    expect(rows.slice(1)).toMatchObject(
      Array.from({ length: 40 }, (_, i) => `Day ${40 - i}`).flatMap((text) => [
        { kind: 'broadcast', text },
        { kind: 'reminder', text, reminders: 15, told: 15, recipient: null },
      ]),
    );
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
