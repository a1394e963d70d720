/** How long each kind of message stays on a pass, and when a wallet notifies. */
import { action, ago, DAY, eventually, scan, sql } from '../helpers/backend';
import { callsAbout, injectFault, runScheduled, zoneAt } from '../helpers/fakes';
import { addToAppleWallet, addToGoogleWallet, posterUrl } from '../helpers/phone';
import { deliverAll, drained, lastSent, send, shopWithPasses } from '../helpers/wallets';

const dated = /\n\d+ \w+ \d{4}, \d\d:\d\d$/;
const texts = (fields) =>
  fields.filter(({ value }) => dated.test(value)).map(({ value }) => value.replace(dated, ''));

/** Fetches the pass. Wallet notifies for each field that has a changeMessage and a changed value. */
async function onIphone(apple) {
  const before = apple.pass;
  await apple.refresh();
  if (apple.pass !== before)
    expect(Date.parse(apple.pass.modified)).toBeGreaterThan(Date.parse(before.modified));
  const fields = Object.values(apple.pass.storeCard).flat();
  const notifying = fields.filter(
    ({ key, value, changeMessage }) => changeMessage && value !== (before.fields[key] ?? value),
  );
  return { shown: texts(fields), notified: texts(notifying) };
}

async function onAndroid(owner, google) {
  await deliverAll(owner);
  return (await google.look()).object.messages.map(({ body }) => body);
}

const notifications = async ({ serial }) =>
  (await callsAbout(serial)).filter(({ body }) => body.includes('TEXT_AND_NOTIFY')).length;

async function remind(owner) {
  await owner.call('save_reminder', { enabled: true, days: 7, text: 'We miss you' });
  await sql('update cards set last_visit_at = $2 where business_id = $1', owner.shop.id, ago(8 * DAY));
  await runScheduled('reminders');
}

test('an offer stays on an Apple pass whatever follows, and only a new message notifies', async () => {
  const { owner, apple } = await shopWithPasses({ time_zone: zoneAt(12) });
  await send(owner, 'Free bun', apple);
  const offer = await lastSent(owner);
  expect(await onIphone(apple)).toEqual({ shown: ['Free bun'], notified: ['Free bun'] });
  await send(owner, 'Cake day');
  expect(await onIphone(apple)).toEqual({ shown: ['Cake day', 'Free bun'], notified: ['Cake day'] });
  await remind(owner);
  const all = ['We miss you', 'Cake day', 'Free bun'];
  expect(await onIphone(apple)).toEqual({ shown: all, notified: ['We miss you'] });

  const visit = action('stamp', apple);
  await scan(owner, [visit]);
  expect(await onIphone(apple)).toEqual({ shown: ['Cake day', 'Free bun'], notified: [] });
  await scan(owner, [action('undo', apple, { undoes: visit.client_id })]);
  expect(await onIphone(apple)).toEqual({ shown: all, notified: [] });
  await owner.call('withdraw_offer', { message_id: offer.id });
  expect(await onIphone(apple)).toEqual({ shown: ['We miss you', 'Cake day'], notified: [] });
});

test('a used offer comes off both passes, and Undo puts it back silently', async () => {
  const { owner, apple, google } = await shopWithPasses();
  const uses = [];
  for (const card of [apple, google]) {
    await send(owner, 'Free bun', card);
    uses.push(action('use_offer', card, { offer: (await lastSent(owner)).id }));
  }
  await Promise.all([onIphone(apple), drained(owner)]);

  await scan(owner, uses);
  expect([await onIphone(apple), await onAndroid(owner, google)]).toEqual([{ shown: [], notified: [] }, []]);
  await scan(
    owner,
    uses.map((use) => action('undo', use, { undoes: use.client_id })),
  );
  expect(await onIphone(apple)).toEqual({ shown: ['Free bun'], notified: [] });
  expect([await onAndroid(owner, google), await notifications(google)]).toEqual([['Free bun'], 1]);
});

test('messages sent while pushes are refused all reach the pass', async () => {
  const { owner, apple } = await shopWithPasses();
  const states = async () => (await owner.call('list_messages')).map(({ delivery }) => delivery);
  const mend = await injectFault(apple.pushToken, { status: 503, body: { reason: 'ServiceUnavailable' } });
  await send(owner, 'Cake day');
  await send(owner, 'Free bun', apple);
  await eventually(async () => expect(await states()).toEqual(['retrying', 'retrying']));
  expect((await owner.call('card_pass', { card_id: apple.id })).answer).toBe(
    'Apple answered 503 ServiceUnavailable',
  );

  await mend();
  await deliverAll(owner);
  expect(await states()).toEqual(['sent', 'sent']);
  expect((await onIphone(apple)).shown).toEqual(['Free bun', 'Cake day']);
});

test('a message to all shows for a week: on Apple to the cards of its day, on Google to newer ones too', async () => {
  const { owner, apple } = await shopWithPasses();
  await send(owner, 'Free bun', apple);
  await send(owner, 'Today only');
  const { at } = await lastSent(owner);
  const [newApple, newGoogle] = await Promise.all(
    [addToAppleWallet, addToGoogleWallet].map((add) => add(posterUrl(owner))),
  );
  await deliverAll(owner);
  expect([(await onIphone(apple)).shown, (await onIphone(newApple)).shown]).toEqual([
    ['Today only', 'Free bun'],
    [],
  ]);
  expect((await newGoogle.look()).class.messages).toMatchObject([
    {
      body: 'Today only',
      displayInterval: { end: { date: new Date(Date.parse(at) + 7 * DAY).toISOString() } },
    },
  ]);

  for (const table of ['cards', 'messages'])
    await sql(
      `update ${table} set created_at = created_at - interval '8 days' where business_id = $1`,
      owner.shop.id,
    );
  await scan(owner, [action('stamp', apple)]);
  expect(await onIphone(apple)).toEqual({ shown: ['Free bun'], notified: [] });
});

test('on Google a stamp is one call that repeats no message, and a visit takes the reminder off', async () => {
  const { owner, google } = await shopWithPasses({ time_zone: zoneAt(12) });
  await send(owner, 'Free bun', google);
  await remind(owner);
  expect(await onAndroid(owner, google)).toEqual(['Free bun', 'We miss you']);

  const before = (await callsAbout(google.serial)).length;
  for (let i = 0; i < 2; i++) {
    await scan(owner, [action('stamp', google)]);
    expect(await onAndroid(owner, google)).toEqual(['Free bun']);
  }
  const calls = (await callsAbout(google.serial)).slice(before);
  expect(calls).toMatchObject([{ method: 'PUT' }, { body: expect.not.stringContaining('Free bun') }]);
  expect(await notifications(google)).toBe(2);
});

test("Google announces three of a pass's messages a day, and takes the fourth quietly", async () => {
  const { owner, google } = await shopWithPasses();
  for (const text of ['A', 'B', 'C']) await send(owner, text, google);
  await drained(owner);
  await owner.call('withdraw_offer', { message_id: (await lastSent(owner)).id });
  await send(owner, 'D', google);
  expect([await onAndroid(owner, google), await notifications(google)]).toEqual([['A', 'B', 'D'], 3]);
});

test('an offer to a pass that was removed reads so, and goes once the pass is back', async () => {
  const { owner, apple } = await shopWithPasses();
  await apple.registration('DELETE');
  await send(owner, 'Free bun', apple);
  expect(await lastSent(owner)).toMatchObject({ delivery: 'not_in_wallet', told: 0 });
  expect((await owner.call('card_pass', { card_id: apple.id })).in_wallet).toBe(false);

  await apple.registration('POST');
  await deliverAll(owner);
  expect(await lastSent(owner)).toMatchObject({ delivery: 'sent', told: 1, not_in_wallet: 0 });
});

test('offers follow a move: one that never arrived is announced, and the old pass still moves on', async () => {
  const { owner, apple, google } = await shopWithPasses();
  await send(owner, 'Seen', apple);
  await drained(owner);
  const mend = await injectFault(apple.pushToken, { status: 503 });
  await send(owner, 'Missed', apple);
  await onIphone(apple);
  await eventually(async () => expect((await lastSent(owner)).delivery).toBe('retrying'));

  await owner.call('move_card', { from_card: apple.id, to_card: google.id });
  await mend();
  expect([await onAndroid(owner, google), await notifications(google)]).toEqual([['Seen', 'Missed'], 1]);
  expect(await lastSent(owner)).toMatchObject({ delivery: 'sent', told: 1, given_up: 0 });
  expect([(await onIphone(apple)).shown, apple.pass.voided]).toEqual([[], true]);
});
