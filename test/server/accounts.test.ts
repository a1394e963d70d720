import {
  action,
  addCard,
  ago,
  DAY,
  newAccount,
  newId,
  newShop,
  newStaff,
  scan,
  sql,
} from '../helpers/backend';

const join = (account, code) => account.call('join_business', { code, device_name: 'Till' });

test('an invite works once, even for several at the same moment, and not after 24 hours', async () => {
  const owner = await newShop();
  const accounts = await Promise.all([1, 2, 3].map(newAccount));
  const [{ code }, stale] = [await owner.call('create_invite'), await owner.call('create_invite')];
  await sql(
    "update private.invites set expires_at = expires_at - interval '24 hours' where code = $1",
    stale.code,
  );

  expect(await join(accounts[0], stale.code)).toBeNull();
  const joined = await Promise.all(accounts.map((account) => join(account, code)));
  expect(joined.filter(Boolean)).toMatchObject([{ member: { role: 'staff' }, shop: { id: owner.shop.id } }]);
});

test('after ten wrong codes even the right one waits an hour', async () => {
  const [{ code }, account] = [await (await newShop()).call('create_invite'), await newAccount()];
  const guesses = await Promise.allSettled(Array.from({ length: 14 }, () => join(account, 'AAAAAAAA')));
  expect(guesses.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
  await expect(join(account, code)).rejects.toThrow('too_many_guesses');

  await sql(
    "update private.invite_guesses set at = at - interval '1 hour' where user_id = $1",
    account.userId,
  );
  expect((await join(account, code)).member.role).toBe('staff');
});

test('a double tap starts one shop', async () => {
  const account = await newAccount();
  const tries = await Promise.allSettled(
    [1, 2].map(() => account.call('create_business', { name: ' Crumbs ', type: 'bakery' })),
  );
  expect(tries.map(({ value, reason }) => value?.shop.name ?? reason.message).sort()).toEqual([
    'Crumbs',
    'already_member',
  ]);
});

test("a staff member's events stay when they delete their account", async () => {
  const owner = await newShop();
  const [staff, card] = [await newStaff(owner), await addCard(owner)];
  await scan(staff, [action('stamp', card)]);
  await staff.call('delete_account');

  expect(await owner.call('card_history', { card_id: card.id })).toMatchObject([
    { delta: 1, by: 'Front till' },
  ]);
  expect(await owner.call('list_staff')).toEqual([]);
  await expect(staff.call('create_business', { name: 'A', type: 'bar' })).rejects.toThrow('revoked');
});

test.each([
  ['Europe/Paris', 'Europe/Paris'],
  ['Japan', 'Japan'],
  ['PST8PDT', 'PST8PDT'],
  ['+09:00', 'UTC'],
  ['Mars/Olympus', 'UTC'],
  [undefined, 'UTC'],
])('a shop started in the time zone %j keeps %j', async (sent, time_zone) => {
  const { shop } = await newShop({ time_zone: sent });
  expect(await sql('select time_zone from businesses where id = $1', shop.id)).toEqual([{ time_zone }]);
});

test('an overlong time zone is refused', async () => {
  await expect(newShop({ time_zone: `<A/${'a'.repeat(100)}>1` })).rejects.toMatchObject({
    details: 'The time zone has at most 64 characters.',
  });
});

test('the owner sees and cancels unused codes, and a revocation cancels the rest', async () => {
  const [owner, rival, account] = [await newShop(), await newShop(), await newAccount()];
  const staff = await newStaff(owner);
  const [older, newer] = [await owner.call('create_invite'), await owner.call('create_invite')];
  await rival.call('cancel_invite', { code: newer.code });
  expect([await owner.call('list_invites'), await rival.call('list_invites')]).toEqual([[newer, older], []]);

  await owner.call('cancel_invite', { code: newer.code });
  expect(await join(account, newer.code)).toBeNull();
  await owner.call('revoke_member', { member_id: staff.member.id });
  expect(await join(staff, older.code)).toBeNull();
});

test("a till's contact is noted, at most once a minute", async () => {
  const owner = await newShop();
  const staff = await newStaff(owner);
  const contact = async () => {
    await scan(staff, [], { app_version: '1.1.0' });
    return (await owner.call('list_staff'))[0];
  };
  const first = await contact();
  expect(first).toMatchObject({ app_version: '1.1.0', last_contact_at: expect.any(String) });
  expect(await contact()).toEqual(first);

  await sql("update members set last_contact_at = now() - interval '61 s' where id = $1", staff.member.id);
  expect(Date.parse((await contact()).last_contact_at)).toBeGreaterThan(Date.parse(first.last_contact_at));
});

test('a shop with no cards and no purchase can be given up, to join another', async () => {
  const [mistaken, owner, subscriber] = [await newShop(), await newShop(), await newShop()];
  await addCard(owner);
  const purchase = {
    store: 'apple',
    key: newId(),
    status: 'active',
    plan: 'monthly',
    period_ends_at: ago(-DAY),
  };
  await sql('select record_purchase($1, $2)', subscriber.shop.id, purchase);
  for (const inUse of [owner, subscriber]) {
    expect(await inUse.call('can_give_up_shop')).toBe(false);
    await expect(inUse.call('give_up_shop')).rejects.toThrow('shop_in_use');
  }

  await addCard(mistaken, { deleted: true });
  await mistaken.call('give_up_shop');
  expect(await sql('select from businesses where id = $1', mistaken.shop.id)).toEqual([]);
  expect(await mistaken.call('my_account')).toEqual({ membership: null, deleted: false });
  expect((await join(mistaken, (await owner.call('create_invite')).code)).shop.id).toBe(owner.shop.id);
});
