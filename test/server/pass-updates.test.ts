import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createSecureServer } from 'node:http2';
import {
  action,
  addCards,
  backend,
  cardRow,
  eventually,
  newId,
  newShop,
  post,
  scan,
  sql,
} from '../helpers/backend';
import { callsAbout, hurry, injectFault, runScheduled } from '../helpers/fakes';
import { deno } from '../helpers/lone-function';
import { addToAppleWallet, addToGoogleWallet, posterUrl } from '../helpers/phone';

const drained = ({ shop }) =>
  eventually(async () => {
    const left =
      'select from private.pass_jobs where business_id = $1 union all select from private.sweeps where business_id = $1';
    expect(await sql(left, shop.id)).toEqual([]);
  });

/** A shop with a pass in each wallet. `pushes` counts from after the push that follows registering. */
async function shopWithPasses() {
  const owner = await newShop();
  const [apple, google] = await Promise.all([
    addToAppleWallet(posterUrl(owner)),
    addToGoogleWallet(posterUrl(owner)),
  ]);
  await hurry(owner);
  await drained(owner);
  await apple.refresh();
  return { owner, apple, google, pushes: async () => (await apple.pushes()) - 1 };
}
const send = (owner, text, card_id?) => post('messages', owner.token, { client_id: newId(), text, card_id });
const statuses = async (owner) => (await owner.call('list_messages')).map(({ status }) => status);

test('two stamps within one second both reach both wallets', async () => {
  const { owner, apple, google, pushes } = await shopWithPasses();
  const emptyStrip = apple.pass.files['strip@3x.png'];
  for (const count of [1, 2]) {
    await scan(owner, [action('stamp', apple), action('stamp', google)]);
    expect((await apple.refresh()).fields.stamps).toBe(`${count} of 10`);
  }
  await drained(owner);
  expect(await pushes()).toBeGreaterThan(0);
  expect(await apple.refresh()).toBeUndefined();
  expect(Buffer.compare(apple.pass.files['strip@3x.png'], emptyStrip)).not.toBe(0);
  expect((await google.look()).object.loyaltyPoints.balance.string).toBe('2 of 10');
});

test('a slow wallet holds up no stamp, and a stamp made during a push gets its own', async () => {
  const { owner, apple, pushes } = await shopWithPasses();
  await injectFault(apple.pushToken, { delayMs: 2000 });
  await scan(owner, [action('stamp', apple)]);
  await eventually(async () =>
    expect(
      await sql('select from private.pass_jobs where target = $1 and leased_until > now()', apple.serial),
    ).toHaveLength(1),
  );
  await scan(owner, [action('stamp', apple)]);
  expect(await pushes()).toBe(0);
  await drained(owner);
  expect(await pushes()).toBe(2);
});

test('many design edits make one update a card, and rewrite no card', async () => {
  const { owner, apple, google, pushes } = await shopWithPasses();
  const before = await cardRow(apple);
  for (const edit of [1, 2, 3, 4, 5]) {
    await owner.call('save_design', {
      changes: { name: `Café ${edit}`, stamp_goal: edit },
      editor: 'a',
      edit,
    });
    await runScheduled('pass-worker');
  }
  await hurry(owner);
  await drained(owner);
  expect(await pushes()).toBe(1);
  expect(await cardRow(apple)).toEqual(before);
  expect(await apple.refresh()).toMatchObject({ logoText: 'Café 5', fields: { stamps: '0 of 5' } });
  expect(await google.look()).toMatchObject({
    class: { issuerName: 'Café 5' },
    object: { loyaltyPoints: { balance: { string: '0 of 5' } } },
  });
});

test('a refused push fails the message, and the next run retries only who missed it', async () => {
  const { owner, apple, google, pushes } = await shopWithPasses();
  const unlucky = await addToAppleWallet(posterUrl(owner));
  const mend = await injectFault(unlucky.pushToken, { status: 503 });
  await send(owner, 'Cake <a href="x">today</a>');
  await eventually(async () => expect([await statuses(owner), await pushes()]).toEqual([['failed'], 1]));

  await mend();
  await eventually(async () => {
    await runScheduled('pass-worker');
    expect(await statuses(owner)).toEqual(['sent']);
  });
  expect([await pushes(), await unlucky.pushes()]).toEqual([1, 1]);
  expect((await apple.refresh()).fields.message).toMatch(/^Cake <a href="x">today<\/a>\n/);
  expect((await google.look()).class.messages).toMatchObject([
    { body: expect.not.stringContaining('<a'), messageType: 'TEXT_AND_NOTIFY' },
  ]);
});

test("Google announces three of a pass's messages a day, and takes the fourth quietly", async () => {
  const { owner, google } = await shopWithPasses();
  const { id } = await cardRow(google);
  for (const i of [1, 2, 3]) await send(owner, `Offer ${i}`, id);
  await drained(owner);
  await owner.call('withdraw_offer', { message_id: (await owner.call('list_messages'))[0].id });
  await send(owner, 'Offer 4', id);
  await drained(owner);
  expect((await google.look()).object.messages.map(({ body }) => body)).toEqual([
    'Offer 1',
    'Offer 2',
    'Offer 4',
  ]);
});

test('a dead push token is removed', async () => {
  const { owner, apple } = await shopWithPasses();
  await injectFault(apple.pushToken, { status: 410, body: { reason: 'Unregistered' } });
  await scan(owner, [action('stamp', apple)]);
  await drained(owner);
  expect(await sql('select from device_registrations where serial = $1', apple.serial)).toEqual([]);
});

test('a bulk update spans runs, resumes after a crash, lets a stamp go first and reaches each card once', async () => {
  const owner = await newShop();
  const { id } = owner.shop;
  await addCards(owner, 1100);
  await sql(
    `insert into device_registrations (card_id, serial, device_library_id, push_token)
     select id, serial, serial, business_id || serial from cards where business_id = $1`,
    id,
  );
  await owner.call('send_message', { client_id: newId(), text: 'Hello all' });
  await sql("select advance_sweep('apple') from generate_series(1, 3)");
  const [last] = await sql(
    'update cards set stamps = 1 where serial = (select min(serial) from cards where business_id = $1) returning serial',
    id,
  );

  // A worker takes two batches and dies.
  const claim = async () =>
    (await sql("select claim_pass_jobs('apple', 100, true) jobs"))[0].jobs.map(({ target }) => target);
  expect(await claim()).toContain(last.serial);
  expect(await claim()).toHaveLength(100);
  await sql("update private.pass_jobs set leased_until = now() - interval '1 second'");

  await runScheduled('pass-worker');
  await eventually(async () => expect(await statuses(owner)).toEqual(['sent']), 30_000);
  const paths = (await callsAbout(id)).map(({ path }) => path);
  expect([paths.length, new Set(paths).size]).toEqual([1100, 1100]);
});

test('deleting the business voids its passes and keeps nothing personal', async () => {
  const { owner, apple, google, pushes } = await shopWithPasses();
  await owner.call('delete_account');
  await runScheduled('pass-worker');
  await drained(owner);

  expect(await pushes()).toBe(1);
  const { files, ...voided } = await apple.refresh();
  expect([voided.voided, files['strip@3x.png']]).toEqual([true, undefined]);
  expect(JSON.stringify(voided)).not.toContain('Corner');
  expect((await google.look()).object.state).toBe('INACTIVE');
  expect(await cardRow(apple)).toBeUndefined();
  expect(await sql('select push_token from device_registrations where serial = $1', apple.serial)).toEqual([
    { push_token: null },
  ]);
  expect(
    await sql('select distinct visitor from private.passes where business_id = $1', owner.shop.id),
  ).toEqual([{ visitor: null }]);
  await runScheduled('pass-worker');
  expect(await sql("select from storage.objects where name like $1 || '%'", owner.shop.id)).toEqual([]);
});

test('pushes to Apple go over one HTTP/2 connection, with the pass certificate', async () => {
  const { APPLE_PASS_CERT: cert, APPLE_PASS_KEY: key, APPLE_WWDR_CERT: ca } = backend.keys;
  const [seen, sessions] = [[], new Set()];
  const server = createSecureServer({ cert, key, ca, requestCert: true }, (request, response) => {
    seen.push(request.socket.getPeerCertificate().subject.CN);
    sessions.add(request.stream.session);
    request.resume().on('end', () => response.end());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  writeFileSync('.local/root.pem', ca);

  const child = deno(['--cert', '.local/root.pem', 'test/server/push-twenty.deno.ts'], {
    ...backend.keys,
    APNS_URL: `https://127.0.0.1:${server.address().port}`,
  });
  await once(child, 'exit');
  server.close();
  expect(seen).toEqual(Array(20).fill(`Pass Type ID: ${backend.keys.APPLE_PASS_TYPE_ID}`));
  expect(sessions.size).toBe(1);
});
