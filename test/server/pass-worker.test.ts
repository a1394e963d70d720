/** The worker on the real queue, handed a fake PassPush. Nothing here wakes the deployed worker. */
import { FakePassPush } from '../../dev/fakes/pass-push';
import { runWorker } from '../../supabase/functions/pass-worker/run';
import {
  addCard,
  addCards,
  backend,
  eventually,
  newClient,
  newId,
  newShop,
  pool,
  sql,
} from '../helpers/backend';
import { lastSent, registerPhones } from '../helpers/wallets';

const service = newClient(backend.serviceKey);
const callSql = async (name, reply, args) => reply.parse((await service.rpc(name, args).throwOnError()).data);

let push;
const emptyQueue = () => pool.query('delete from private.sweeps; delete from private.pass_jobs');
beforeEach(async () => {
  push = new FakePassPush();
  await emptyQueue();
});
afterEach(emptyQueue);

async function run(wallet = 'apple') {
  const [{ began }] = await sql("select to_json(now()) #>> '{}' began");
  return runWorker(wallet, { began }, { callSql, pushFor: () => push });
}

async function shopOnPhones(cards) {
  const owner = await newShop();
  await addCards(owner, cards);
  await registerPhones(owner);
  return owner;
}

const write = (owner, card?) =>
  owner.call('send_message', { client_id: newId(), text: 'Hello', card_id: card?.id });

async function offerToPhones(...names) {
  const owner = await newShop();
  const card = await addCard(owner);
  const phones = await Promise.all(names.map(async (name) => (await registerPhones(owner, name))[0].id));
  await write(owner, card);
  return { owner, card, phones, pass: () => owner.call('card_pass', { card_id: card.id }) };
}

const timesPushed = (phone) =>
  push.calls.filter(({ deviceRegistrationIds }) => deviceRegistrationIds.includes(phone)).length;
const isOf =
  ({ shop }) =>
  ({ passSerial }) =>
    passSerial.startsWith(shop.serial_prefix);
const stuck = async ({ shop }) => (await sql('select private.stuck_updates($1) stuck', shop.id))[0].stuck;

test('a refused push fails the message, and the next run goes only to the phone that missed it', async () => {
  const { owner, phones, pass } = await offerToPhones('good', 'bad');
  push.refusals.set(phones[1], 'refused');
  for (let i = 0; i < 3; i++) await run();
  expect(await lastSent(owner)).toMatchObject({ status: 'failed', delivery: 'retrying' });
  expect(await pass()).toMatchObject({ update: 'retrying', answer: 'Refused on demand' });

  expect(await stuck(owner)).toBeNull();
  await sql("update private.pass_jobs set since = now() - interval '6 minutes'");
  expect(await stuck(owner)).toMatchObject({ count: 1, answer: 'Refused on demand' });

  push.refusals.clear();
  await run();
  expect(phones.map(timesPushed)).toEqual([1, 4]);
  expect(await lastSent(owner)).toMatchObject({ status: 'sent', delivery: 'sent', told: 1 });
  expect([(await pass()).update, await stuck(owner)]).toEqual(['current', null]);
});

test.each([
  ['hopeless', 1],
  ['refused', 80],
])('a push that stays %s is given up after %i, until the owner sends it again', async (why, tries) => {
  const { owner, card, phones, pass } = await offerToPhones('only');
  push.refusals.set(phones[0], why);
  const wait = "update private.pass_jobs set due_at = now() where due_at < 'infinity' returning 1";
  while ((await sql(wait)).length && push.calls.length < 100) await run();
  expect(timesPushed(phones[0])).toBe(tries);
  expect(await lastSent(owner)).toMatchObject({
    status: 'failed',
    delivery: 'failed',
    given_up: 1,
    trying: 0,
  });
  expect((await pass()).update).toBe('given_up');

  push.refusals.clear();
  await owner.call('resend_pass', { card_id: card.id });
  await run();
  expect(await lastSent(owner)).toMatchObject({ status: 'sent', told: 1, given_up: 0 });
});

test('an offer that was given up goes out once a later stamp gets through', async () => {
  const { owner, card, phones } = await offerToPhones('only');
  push.refusals.set(phones[0], 'hopeless');
  await run();
  push.refusals.clear();
  await sql('update cards set stamps = 1 where id = $1', card.id);
  await run();
  expect(await lastSent(owner)).toMatchObject({ delivery: 'sent', told: 1, given_up: 0 });
});

test('being told to wait is no failure', async () => {
  const { owner, phones } = await offerToPhones('only');
  push.refusals.set(phones[0], 'busy');
  await run();
  expect(await lastSent(owner)).toMatchObject({ status: 'queued', delivery: 'sending' });
  expect(timesPushed(phones[0])).toBe(1);
});

test('a change during a slow push gets a push of its own, and the message counts once', async () => {
  const { owner, card, phones } = await offerToPhones('only');
  push.delayMs = 500;
  const running = run();
  await eventually(() => expect(push.calls).toHaveLength(1));
  await sql('update cards set stamps = 1 where id = $1', card.id);
  await running;
  expect(push.calls).toEqual(Array(2).fill({ deviceRegistrationIds: phones, passSerial: card.serial }));
  expect(await lastSent(owner)).toMatchObject({ status: 'sent', told: 1 });
});

test('a message to all counts each card once, by what became of it', async () => {
  const owner = await newShop();
  await addCards(owner, 250);
  const phones = await registerPhones(owner);
  for (const fields of [{}, { deleted: true }, { platform: 'google' }]) await addCard(owner, fields);
  for (let i = 0; i < 2; i++)
    await sql('select note_google_pass($1)', (await addCard(owner, { platform: 'google' })).serial);
  ['gone', 'hopeless', 'refused'].forEach((why, i) => push.refusals.set(phones[i].id, why));
  await write(owner);
  await addCard(owner);

  await run();
  expect(await lastSent(owner)).toMatchObject({ told: 247, not_in_wallet: 3, given_up: 1, trying: 3 });
  push.refusals.clear();
  await Promise.all([run(), run('google')]);
  expect(await lastSent(owner)).toMatchObject({
    delivery: 'partly_sent',
    told: 250,
    not_in_wallet: 3,
    trying: 0,
  });
});

test('shops take turns, however much one has queued first', async () => {
  const [large, small] = [await shopOnPhones(400), await shopOnPhones(2)];
  await write(large);
  await sql("select advance_sweep('apple') from generate_series(1, 3)");
  await write(small);
  await run();
  expect(push.calls.slice(0, 100).filter(isOf(small))).toHaveLength(2);
  expect(push.calls.filter(isOf(large))).toHaveLength(400);
});

test("while one shop is locked, the worker serves the others and holds no other shop's lock", async () => {
  const shops = await Promise.all([1, 1, 1].map(shopOnPhones));
  const [free, locked, alsoFree] = shops.sort((a, b) => a.shop.id.localeCompare(b.shop.id));
  for (const { shop } of shops) await sql('update cards set stamps = 1 where business_id = $1', shop.id);
  await write(locked);

  const holder = await pool.connect();
  await holder.query('begin');
  await holder.query('select private.lock_ledger($1)', [locked.shop.id]);
  const running = [run()];
  try {
    await eventually(() => expect(push.calls).toHaveLength(3));
    await Promise.all([write(free), write(alsoFree)]);
    running.push(run());
    for (const owner of [free, alsoFree])
      await eventually(async () => expect((await lastSent(owner)).status).toBe('sent'));
  } finally {
    holder.release(true);
    await Promise.all(running);
  }
});

test('runs do not pile up on a slow wallet', async () => {
  const owner = await shopOnPhones(400);
  await sql(
    "select private.mark_due(serial, business_id, 'google', false) from cards where business_id = $1",
    owner.shop.id,
  );
  const claim = async () => (await sql("select claim_pass_jobs('google', 12, true) jobs"))[0].jobs.length;
  expect([await claim(), await claim(), await claim()]).toEqual([12, 12, 0]);
});
