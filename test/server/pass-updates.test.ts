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
  scan,
  sql,
} from '../helpers/backend';
import { callsAbout, hurry, injectFault, runScheduled } from '../helpers/fakes';
import { deno } from '../helpers/lone-function';
import { addToAppleWallet, posterUrl } from '../helpers/phone';
import { drained, lastSent, registerPhones, send, shopWithPasses } from '../helpers/wallets';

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

test('a dead push token is removed, and its message reads as not in a wallet', async () => {
  const { owner, apple } = await shopWithPasses();
  await injectFault(apple.pushToken, { status: 410, body: { reason: 'Unregistered' } });
  await send(owner, 'Free bun', apple);
  await drained(owner);
  expect(await sql('select from device_registrations where serial = $1', apple.serial)).toEqual([]);
  expect((await lastSent(owner)).delivery).toBe('not_in_wallet');
});

test('a push that Apple says not to retry is tried once', async () => {
  const { owner, apple } = await shopWithPasses();
  await injectFault(apple.pushToken, { status: 400, body: { reason: 'DeviceTokenNotForTopic' } });
  await send(owner, 'Free bun', apple);
  await eventually(async () => expect((await lastSent(owner)).delivery).toBe('failed'));
  await runScheduled('pass-worker');
  expect((await callsAbout(apple.pushToken)).map(({ status }) => status)).toEqual([200, 400]);
});

test('a pass keeps its ten newest phones', async () => {
  const { apple } = await shopWithPasses();
  const phones = [...'abcdefghijkl'];
  for (const phone of phones)
    await sql('select register_device($1, $2, $3, $3)', apple.serial, apple.pass.authenticationToken, phone);
  const kept = await sql(
    'select push_token from device_registrations where serial = $1 order by 1',
    apple.serial,
  );
  expect(kept.map(({ push_token }) => push_token)).toEqual(phones.slice(2));
});

test('sending an update again makes a phone fetch the pass', async () => {
  const { owner, apple, pushes } = await shopWithPasses();
  await owner.call('resend_pass', { card_id: apple.id });
  await runScheduled('pass-worker');
  await drained(owner);
  expect([await pushes(), (await apple.refresh()).serialNumber]).toEqual([1, apple.serial]);
});

test('a bulk update spans runs, resumes after a crash, lets a stamp go first and reaches each card once', async () => {
  const owner = await newShop();
  const { id } = owner.shop;
  await addCards(owner, 1100);
  await registerPhones(owner);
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
