import { z } from 'zod';
import { userKey } from '@/lib/account/records';
import { LOGIN, mockProject, newMembership, SHOP, sqlRefusal } from '../helpers/account-device';
import { memoryStorage } from '../helpers/memory-storage';
import { storedBy } from '../helpers/releases';

const SERIAL = `${SHOP.serial_prefix}00000000007K2M9Q`;
const INVITE = { code: 'AAAAAAAA', device_name: 'Till' };
const oneList = (kind) => [{ kind, scans: [{ code: '7K2M9Q', kind: 'stamp', count: 2 }] }];

let project;
beforeEach(() => void (project = mockProject()));

async function deviceWithUnsentScan(role = 'staff', parts?) {
  project.membership = newMembership(role);
  const device = await project.device(parts);
  await device.enter('signup');
  await device.account().till.stamp(SERIAL, 2);
  return device;
}

/** Any request of the device's, with its answer. */
function request(device, answer) {
  project.sql.list_staff = () => answer;
  return device.api.callSql('list_staff', z.unknown()).catch(({ code }) => code);
}

function held() {
  let release;
  return Object.assign(new Promise((resolve) => (release = resolve)), { release });
}

test('a device that 1.0.0 signed in opens its till with no request', async () => {
  const storage = memoryStorage(new Map(Object.entries(storedBy('1.0.0', 'device'))));
  expect((await project.device({ storage })).account().till.status.pending).toBe(2);
});

test('a token that expired unnoticed is renewed, and the call made again', async () => {
  const device = await deviceWithUnsentScan();
  project.auth.wait(3601);
  expect(await request(device, 'answered')).toBe('answered');
});

test.each([
  ['an empty 200', () => new Response('', { headers: { 'content-type': 'application/json' } })],
  ['a 204', () => new Response(null, { status: 204 })],
  ['null', () => null],
  ['an empty object', () => ({})],
])('%s at sign-in ends no membership', async (_, answer) => {
  const device = await deviceWithUnsentScan();
  await device.signOut();
  const { my_account } = project.sql;
  project.sql.my_account = answer;
  await expect(device.enter()).rejects.toThrow();
  expect(await device.unsentLists()).toMatchObject(oneList('waiting'));

  project.sql.my_account = my_account;
  await device.enter();
  expect(device.account().till.status.pending).toBe(1);
});

test('an ended session keeps its scans for the next sign-in, until someone discards them', async () => {
  const device = await deviceWithUnsentScan();
  await request(device, sqlRefusal('session_ended'));
  expect(await device.reaches('signedOut')).toMatchObject({ waiting: 1, ended: { why: 'session_ended' } });
  const lists = await device.unsentLists();
  expect(lists).toMatchObject(oneList('waiting'));
  await device.discard(lists[0]);
  expect([device.account().waiting, await device.unsentLists()]).toEqual([0, []]);
});

test('a revoked device keeps why, and lists its scans through a restart and a new membership', async () => {
  const before = await deviceWithUnsentScan();
  await request(before, sqlRefusal('revoked'));
  await before.reaches('signedOut');

  const device = await project.device(before);
  const membership = { member: project.membership.member, shop: { id: SHOP.id, name: SHOP.name } };
  expect(device.account().ended).toEqual({ why: 'revoked', unsent: 1, membership });
  expect(device.vault.size).toBe(0);

  project.membership = newMembership('staff');
  await device.enter();
  expect(device.account().till.status.pending).toBe(0);
  expect(await device.unsentLists()).toMatchObject(oneList('uncounted'));
  await device.signOut();
  expect(device.account().notice).toBeUndefined();
});

test('scans of a membership that ended while signed out are listed at the next sign-in', async () => {
  const device = await deviceWithUnsentScan();
  await device.signOut();
  project.membership = newMembership('staff');
  await device.enter();
  expect(device.account().notice).toContain('1 scan could not be sent');
  expect(await device.unsentLists()).toMatchObject(oneList('uncounted'));
});

test('a revoked device with no room for the list still signs out, and still has its scans', async () => {
  let full = false;
  const storage = memoryStorage(new Map(), (_, value) => full && value && Promise.reject(new Error('Full')));
  const device = await deviceWithUnsentScan('staff', { storage });
  full = true;
  await request(device, sqlRefusal('revoked'));
  await device.reaches('signedOut');
  expect(await device.unsentLists()).toMatchObject(oneList('waiting'));
});

test("a late refusal of the last account's call does not sign the next one out", async () => {
  const [device, answer] = [await deviceWithUnsentScan(), held()];
  const late = request(device, answer);
  await device.signOut();
  await device.enter('signup', { ...LOGIN, email: 'ben@example.com' });
  answer.release(sqlRefusal('revoked'));
  await late;
  await device.start();
  expect(device.account()).toMatchObject({ phase: 'member', user: { email: 'ben@example.com' } });
});

describe('when the reply to Join is lost', () => {
  let device;
  beforeEach(async () => {
    device = await project.device();
    await device.enter('signup');
    project.sql.join_business = () =>
      project.membership ? sqlRefusal('already_member') : (project.membership = newMembership('staff'));
    project.losing.add('join_business');
    await expect(device.joinShop(INVITE)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('a retry carries on', async () => {
    await device.joinShop(INVITE);
    expect(device.account().member).toEqual(project.membership.member);
  });

  test('an account that turns out to own a shop is told that it has not joined', async () => {
    project.membership = newMembership('owner');
    await device.joinShop(INVITE);
    expect(device.account().notice).toContain('You have not joined');
  });

  test('a restart carries on', async () => {
    const restarted = await project.device(device);
    expect((await restarted.reaches('member')).member).toEqual(project.membership.member);
  });
});

describe("deleting an owner's account", () => {
  let device;
  const withPassword = (password) =>
    device.deleteAccount(() => device.signIn.withPassword(LOGIN.email, password));
  beforeEach(async () => {
    device = await deviceWithUnsentScan('owner');
    project.sql.delete_account = jest.fn(() => {
      project.auth.users.clear();
      return (project.membership = null);
    });
  });

  test('a wrong password deletes nothing, and leaves the owner signed in', async () => {
    await expect(withPassword('not this one')).rejects.toThrow('Invalid login credentials');
    expect(project.sql.delete_account).not.toHaveBeenCalled();
    expect(await request(device, 'answered')).toBe('answered');
  });

  test.each([
    ['a retry', () => withPassword(LOGIN.password)],
    ['the next request', () => request(device, sqlRefusal('revoked'))],
  ])('after a lost reply, %s finds it done', async (_, next) => {
    project.losing.add('delete_account');
    await expect(withPassword(LOGIN.password)).rejects.toMatchObject({ code: 'unreachable' });
    await next();
    expect((await device.reaches('signedOut')).notice).toBe('Your account has been deleted.');
    expect([...device.storage.data.keys()].sort()).toEqual(['cache.v1.signed-out.ended', 'errors.v1']);
  });
});

test('an owner who gave up the shop stays signed in without its drafts, though the reply was lost', async () => {
  const device = await deviceWithUnsentScan('owner');
  device.storage.data.set(userKey(device.account().user.id, 'design'), '{"name":"Mistake"}');
  project.sql.give_up_shop = () => (project.membership = null);
  project.losing.add('give_up_shop');
  await expect(device.giveUpShop()).rejects.toMatchObject({ code: 'unreachable' });
  project.sql.list_staff = () => sqlRefusal('revoked');
  await Promise.allSettled([1, 2].map(() => device.api.callSql('list_staff', z.unknown())));
  await device.start();
  expect(device.account().phase).toBe('newcomer');
  expect([...device.storage.data.values()].join()).not.toContain('Mistake');
});
