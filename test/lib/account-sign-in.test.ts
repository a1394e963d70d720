import { FIELDS } from '@/lib/text/fields';
import { LOGIN, mockProject, newMembership } from '../helpers/account-device';

const { email, password } = LOGIN;
const SECOND = 'second password';

test.each([
  ['b&b@example.com', 'b&b@example.com'],
  [" O'Neil+Till@Example.co.uk ", "o'neil+till@example.co.uk"],
  ['ａ＠example.com', 'a@example.com'],
  ['a@xn--80ak6aa92e.xn--p1ai', 'a@xn--80ak6aa92e.xn--p1ai'],
  ['anna@gmail', undefined],
  ['anna.example.com', undefined],
  ['a b@example.com', undefined],
])('the address %j reads as %j', (typed, read) => expect(FIELDS.email.safeParse(typed).data).toBe(read));

describe('with e-mail confirmation on', () => {
  let project, signIn, auth;
  beforeEach(async () => {
    project = mockProject({ confirmEmail: true });
    ({ auth } = project);
    ({ signIn } = await project.device());
  });
  const confirm = (request) => signIn.codeEntry(request)(auth.codeSentTo(email));

  test.each([
    [5, expect.stringContaining('only request this after')],
    [61, undefined],
  ])('signing in %i s after an unconfirmed sign-up leads to the code', async (seconds, withheld) => {
    await signIn.begin('signup', email, password);
    auth.wait(seconds);
    const request = await signIn.begin('password', email, password);
    expect(request).toEqual({ email, password, purpose: 'signup', withheld });
    await confirm(request);
    expect(auth.users.get(email).confirmed).toBe(true);
  });

  test("a second sign-up's password is the one that works", async () => {
    await signIn.begin('signup', email, password);
    auth.wait(61);
    await confirm(await signIn.begin('signup', email, SECOND));
    await expect(signIn.withPassword(email, password)).rejects.toThrow('Invalid login credentials');
    await signIn.withPassword(email, SECOND);
  });

  test('a retry carries on after the replies to sign-up and to the code are lost', async () => {
    project.losing.add('signup');
    await expect(signIn.begin('signup', email, password)).rejects.toThrow("Can't reach sign-in, retry");
    const request = await signIn.begin('signup', email, password);
    await expect(signIn.codeEntry(request)('000000')).rejects.toThrow('Token has expired or is invalid');
    project.losing.add('verify');
    await expect(confirm(request)).rejects.toThrow("Can't reach sign-in, retry");
    await confirm(request);
  });
});

test("a retry signs in when sign-up's reply was lost, but not with another password", async () => {
  const project = mockProject();
  const device = await project.device();
  project.losing.add('signup');
  await expect(device.enter('signup')).rejects.toThrow("Can't reach sign-in, retry");
  await expect(device.enter('signup', { email, password: SECOND })).rejects.toThrow('already registered');
  await device.enter('signup');
  expect(device.account().phase).toBe('newcomer');
});

describe('an owner with a second device', () => {
  let project, phone, tablet;
  beforeEach(async () => {
    project = Object.assign(mockProject(), { membership: newMembership('owner') });
    project.sql.can_give_up_shop = () => true;
    [phone, tablet] = [await project.device(), await project.device()];
    await tablet.enter('signup');
  });

  async function expectOnlyThePhoneIn() {
    await expect(tablet.canGiveUpShop()).rejects.toMatchObject({ code: 'session_ended' });
    expect((await tablet.reaches('signedOut')).notice).toBe('Your session has ended. Sign in again.');
    expect(await phone.canGiveUpShop()).toBe(true);
  }

  test.each([SECOND, password])(
    'a reset to %j ends the other sign-in, though its reply is lost',
    async (chosen) => {
      const takeCode = phone.signIn.codeEntry(await phone.signIn.begin('recovery', email, ''));
      const code = project.auth.codeSentTo(email);
      project.losing.add('user');
      await expect(takeCode(code, chosen)).rejects.toThrow("Can't reach sign-in, retry");
      await takeCode(code, chosen);
      expect(project.auth.users.get(email).password).toBe(chosen);
      await expectOnlyThePhoneIn();
    },
  );

  test('a code that was spent with its reply lost is replaced', async () => {
    const takeCode = phone.signIn.codeEntry(await phone.signIn.begin('recovery', email, ''));
    const code = project.auth.codeSentTo(email);
    project.losing.add('verify');
    await expect(takeCode(code, SECOND)).rejects.toThrow("Can't reach sign-in, retry");
    project.auth.wait(61);
    await expect(takeCode(code, SECOND)).rejects.toThrow('We have sent a new one');
    await takeCode(project.auth.codeSentTo(email), SECOND);
    expect(project.auth.users.get(email).password).toBe(SECOND);
  });

  test('signing out the others works with a token that has expired unnoticed', async () => {
    await phone.enter();
    project.auth.wait(3601);
    await phone.signIn.endOtherSessions();
    await expectOnlyThePhoneIn();
  });

  test('a device that was signed out is not told that it has signed out the others', async () => {
    await phone.enter();
    await phone.signIn.endOtherSessions();
    await expect(tablet.signIn.endOtherSessions()).rejects.toMatchObject({ code: 'session_ended' });
    await expectOnlyThePhoneIn();
  });
});
