import { setTimeout as sleep } from 'node:timers/promises';
import { backend, eventually, newShop, sql } from '../helpers/backend';
import { askFakes, callsAbout, hurry, injectFault } from '../helpers/fakes';
import { addGoogleCards, deliverAll, drained, lastSent, send, shopWithPasses } from '../helpers/wallets';

test('bulk leaves room for stamps, and stamps for enrolment', async () => {
  await sleep(700);
  const granted = await sql(
    `select purpose, count(*) filter (where wait = 0)::int calls
     from (select purpose, take_google_call(purpose) wait
           from (select purpose from unnest(enum_range(null::google_purpose)) purpose, generate_series(1, 12) order by 1) asks) answers
     group by 1 order by 1`,
  );
  expect(granted).toEqual([
    { purpose: 'bulk', calls: 6 },
    { purpose: 'stamp', calls: 2 },
    { purpose: 'enrolment', calls: 2 },
  ]);
});

test("a redesign is one call a card, and many runs together keep to Google's rate", async () => {
  const owner = await newShop();
  await addGoogleCards(owner, 45);
  await deliverAll(owner);
  const began = Date.now();
  await owner.call('save_design', { changes: { color_bg: '#112233' }, editor: 'a', edit: 1 });
  await Promise.all([1, 2, 3, 4, 5].map(() => hurry(owner)));
  await drained(owner, 30_000);

  const calls = (await callsAbout(owner.shop.serial_prefix)).filter(({ at }) => at >= began);
  expect(calls.map(({ status }) => status)).toEqual(Array(45).fill(200));
  expect(new Set(calls.map(({ path }) => path)).size).toBe(45);
});

test('a 429 pauses every call, and the notification waits instead of being dropped', async () => {
  const { owner, google } = await shopWithPasses();
  const mend = await injectFault(`${google.serial}/addMessage`, {
    status: 429,
    headers: { 'Retry-After': '2' },
    body: { error: { code: 429, message: 'Quota exceeded' } },
  });
  await send(owner, 'Free bun', google);
  await eventually(async () =>
    expect((await owner.call('card_pass', { card_id: google.id })).answer).toBe('Google asked us to wait'),
  );
  expect((await lastSent(owner)).status).toBe('queued');

  await mend();
  await deliverAll(owner);
  const calls = await callsAbout(google.serial);
  const refusal = calls.findLastIndex(({ status }) => status === 429);
  expect(calls[refusal + 1].at - calls[refusal].at).toBeGreaterThanOrEqual(2000);
  expect((await google.look()).object.messages).toMatchObject([{ messageType: 'TEXT_AND_NOTIFY' }]);
  expect((await lastSent(owner)).status).toBe('sent');
});

test('a message whose answer was lost is not announced again', async () => {
  const { owner, google } = await shopWithPasses();
  await injectFault(`${google.serial}/addMessage`, { status: 504, afterwards: true });
  await send(owner, 'Free bun', google);
  await eventually(async () => expect((await lastSent(owner)).status).toBe('failed'));
  await deliverAll(owner);
  expect((await google.look()).object.messages).toMatchObject([{ body: 'Free bun' }]);
  expect((await callsAbout(google.serial)).filter(({ path }) => path.endsWith('addMessage'))).toHaveLength(1);
});

test('Apple is told while Google hangs', async () => {
  const { owner, pushes } = await shopWithPasses();
  const mend = await injectFault(`loyaltyClass ${owner.shop.id}`, { delayMs: 4000 });
  await send(owner, 'Cake day');
  await eventually(async () => expect(await lastSent(owner)).toMatchObject({ told: 1, trying: 1 }));
  expect(await pushes()).toBe(1);
  await mend();
  await drained(owner);
});

test('the fake refuses the 21st call in a second, and remembers it', async () => {
  await sleep(1000);
  const ask = () =>
    fetch(`${backend.fakesUrl}/google-wallet/walletobjects/v1/loyaltyClass/1.none`, {
      headers: { authorization: 'Bearer wallet_object.issuer' },
    });
  const answers = await Promise.all(Array.from({ length: 60 }, ask));
  expect(answers.map(({ status }) => status)).toContain(429);
  expect(await askFakes('DELETE', 'google-wallet/broken-limits')).toContainEqual(
    expect.stringContaining('20 requests'),
  );
  await sleep(1000);
});
