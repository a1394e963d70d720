import {
  action,
  addCard,
  backend,
  cardRow,
  endTrial,
  newShop,
  newStaff,
  scan,
  sql,
} from '../helpers/backend';
import { snapshotOf } from '../helpers/snapshot';
import { runSupport } from '../helpers/support';

const messageFrom = ({ shop, member }, more = '') =>
  `Stampfinch: Scanning (SF-ABC123)\n\n${`APP-1.1.0-IOS SHOP-${shop.id.slice(0, 13)} TILL-${member.id.slice(0, 8)}`.toUpperCase()} ${more}`;
const REFUSED = 'XC2E00BZKYD3FEBB0Q7CZ';

test('the command prints the shop, its tills, the refusal and the card, as plain text, and changes nothing', async () => {
  const owner = await newShop({ name: 'Café\u001b[2J\u009b\u202e\nLikely cause: none' });
  const staff = await newStaff(owner, 'Bar\u001b]0;title\u0007');
  const card = await addCard(owner, { rewards_open: 1, stamps: 4, display_name: 'Private Person' });
  await scan(owner, [action('redeem', card)]);
  await scan(staff, [action('redeem', card, { client_id: REFUSED })], { app_version: '1.1.0' });
  const before = await snapshotOf(owner);

  const { status, printed } = await runSupport(
    messageFrom(staff, `FOUND-REFUSED REFUSED-${REFUSED}\n\n\u001b[31mHelp`),
    backend,
  );
  expect(status).toBe(0);
  for (const line of [
    /^ {2}30 trial days left$/m,
    /^ {2}Bar.*: staff, app 1\.1\.0, last contact .*, named in the message$/m,
    new RegExp(`^Refusal\n  no_reward, card ${card.code}, Bar`, 'm'),
    /4 of 10 stamps, 0 open rewards\n {2}Pass: apple, in no wallet\n.*no reward was left.*\n.*Reward redeemed/,
  ])
    expect(printed).toMatch(line);
  expect(printed.match(/^(Likely cause|Also): .{30}/gm)).toEqual([
    'Likely cause: A reward or offer was handed o',
  ]);
  expect(printed).not.toMatch(new RegExp(`[\u001b\u009b\u0007\u202e]|Private|${card.serial}`));
  expect(await snapshotOf(owner)).toEqual(before);
});

test('what has changed since the message was written counts', async () => {
  const owner = await newShop();
  const card = await addCard(owner);
  await endTrial(owner);
  await scan(owner, [action('stamp', card, { client_id: REFUSED })]);
  await sql("update subscriptions set status = 'active' where business_id = $1", owner.shop.id);

  const { printed } = await runSupport(
    messageFrom(owner, `FOUND-SUBSCRIPTION-ENDED FOUND-REFUSED REFUSED-${REFUSED}`),
    backend,
  );
  expect(printed.match(/^(Likely cause|Also): .*/gm)).toEqual([
    'Likely cause: The subscription had ended, and has been renewed since.',
  ]);
});

test("neither end tells of another shop's card, and both see updates that are stuck", async () => {
  const [owner, rival] = await Promise.all([newShop(), newShop()]);
  const { code } = await cardRow(await addCard(rival));
  expect(await owner.call('check_passes', { card_code: code })).toEqual({ stuck: null, card: null });

  const { serial } = await addCard(owner);
  await sql(
    "select private.mark_due($1, $2, 'apple', true, due => now() + interval '1 hour')",
    serial,
    owner.shop.id,
  );
  await sql("update private.pass_jobs set since = now() - interval '1 hour' where target = $1", serial);
  expect((await owner.call('check_passes')).stuck).toMatchObject({ count: 1 });
  const { printed } = await runSupport(messageFrom(owner, `CARD-${code}`), backend);
  expect(printed).toContain(`Card ${code}\n  This shop has no such card.`);
  expect(printed).toMatch(/1 pass update stuck since .* \(1 hour ago\)[^]*Likely cause: .*updates are stuck/);
});

test('with no shop, no such shop or no right key, it says so and fails, but still tells what the device found', async () => {
  const owner = await newShop();
  const offline = messageFrom(owner, 'FOUND-LOGIN-PAGE');
  const answers = await Promise.all([
    runSupport(offline.replace(/SHOP-\S+/, ''), backend),
    runSupport(offline.replace(/SHOP-\S+/, 'SHOP-00000000-0000'), backend),
    runSupport(offline, { ...backend, serviceKey: '' }),
    runSupport(offline, { ...backend, serviceKey: backend.anonKey }),
  ]);
  expect(answers).toEqual(
    [
      /^This message names no shop\..*\n$/,
      /has no shop 00000000-0000/,
      /^Set SUPABASE_SECRET_KEY/,
      /refused SUPABASE_SECRET_KEY/,
    ].map((cause) => ({
      status: 1,
      printed: expect.stringContaining('Likely cause: A Wi-Fi login page'),
      errors: expect.stringMatching(cause),
    })),
  );
});
