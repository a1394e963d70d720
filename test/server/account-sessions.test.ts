import { ago, newAccount, newClient, newShop, newStaff, post, sql } from '../helpers/backend';

async function secondDevice({ email, password }) {
  const client = newClient();
  const { data } = await client.auth.signInWithPassword({ email, password });
  const call = async (name, args?) => (await client.rpc(name, args).throwOnError()).data;
  return { client, call, token: data.session.access_token };
}

const join = async (device, owner) =>
  device.call('join_business', { code: (await owner.call('create_invite')).code, device_name: 'Back' });

/** What a function, a table and the till's Edge Function each say to this device. */
async function answersTo({ client, token }) {
  const { body } = await post('scan', token, { sent_at: ago(0) });
  const replies = await Promise.all([client.rpc('list_customers'), client.from('businesses').select('id')]);
  return [...new Set([body.reason ?? 'in', ...replies.map(({ error }) => error?.message ?? 'in')])];
}

test('a session that was signed out from another device is refused on its next request', async () => {
  const tablet = await newShop();
  const phone = await secondDevice(tablet);
  await phone.client.auth.signOut({ scope: 'others' });

  expect([await answersTo(tablet), await answersTo(phone)]).toEqual([['session_ended'], ['in']]);
  expect((await post('scan', tablet.token, { sent_at: ago(0) })).status).toBe(403);
  for (const name of ['my_membership', 'my_account', 'create_invite', 'give_up_shop', 'delete_account'])
    await expect(tablet.call(name)).rejects.toThrow('session_ended');
});

test('an ended session of an account with no shop can neither start one nor delete the account', async () => {
  const tablet = await newAccount();
  await (await secondDevice(tablet)).client.auth.signOut({ scope: 'others' });
  await expect(tablet.call('create_business', { name: 'A', type: 'bar' })).rejects.toThrow('session_ended');
  await expect(tablet.call('delete_account')).rejects.toThrow('session_ended');
});

test('a revoked tablet stays out when its account joins again on another, even with a new token', async () => {
  const owner = await newShop();
  const lost = await newStaff(owner);
  const revoke = () => owner.call('revoke_member', { member_id: lost.member.id });
  await revoke();
  expect(await lost.call('my_membership')).toBeNull();

  const replacement = await secondDevice(lost);
  await join(replacement, owner);
  await revoke();
  lost.token = (await lost.client.auth.refreshSession()).data.session.access_token;
  expect([await answersTo(lost), await answersTo(replacement)]).toEqual([['revoked'], ['in']]);
  for (const name of ['my_membership', 'delete_account'])
    await expect(lost.call(name)).rejects.toThrow('revoked');

  await replacement.client.auth.signOut({ scope: 'others' });
  expect(await answersTo(lost)).toEqual(['revoked']);
});

test('a revoked session that is given a new code gets in, and the others do not', async () => {
  const owner = await newShop();
  const invited = await newStaff(owner);
  const other = await secondDevice(invited);
  await owner.call('revoke_member', { member_id: invited.member.id });
  await join(invited, owner);
  expect([await answersTo(invited), await answersTo(other)]).toEqual([['in'], ['revoked']]);
});

test("an owner's account is deleted only from a sign-in under 5 minutes old, and staff's from any", async () => {
  const owner = await newShop();
  const staff = await newStaff(owner);
  await sql(
    "update auth.sessions set created_at = now() - interval '301 s' where user_id in ($1, $2)",
    owner.userId,
    staff.userId,
  );
  await staff.call('delete_account');
  await owner.client.auth.refreshSession();
  await expect(owner.call('delete_account')).rejects.toThrow('sign_in_again');
  expect(await answersTo(owner)).toEqual(['in']);

  const fresh = await secondDevice(owner);
  await fresh.call('delete_account');
  await fresh.call('delete_account');
  expect(await owner.call('my_account')).toEqual({ membership: null, deleted: true });
  expect(await sql('select from businesses where id = $1', owner.shop.id)).toEqual([]);
});
