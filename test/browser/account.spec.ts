import { action, addCard, backend, eventsOf, newAccount, newStaff, scan, sql } from '../helpers/backend';
import { codeSentTo } from '../helpers/mail';
import { expect, test } from './fixtures';

const dialog = (app) => app.page.getByRole('dialog');
const ageSessions = ({ userId }) =>
  sql("update auth.sessions set created_at = now() - interval '1 day' where user_id = $1", userId);

test("staff see two tabs, reach no owner's screen by link, and can delete their account", async ({
  app,
  owner,
}) => {
  const [staff, card] = [await newStaff(owner), await addCard(owner)];
  await scan(staff, [action('stamp', card)]);
  await app.openTill(staff);
  await expect(app.page.getByRole('tab')).toHaveCount(2);
  for (const path of ['design', 'more', 'messages', 'staff', 'compose']) {
    await app.page.goto(`/${path}`);
    await expect(app.heading('Scan')).toBeVisible();
  }
  await app.tab('Customers').click();
  await app.row(card.code).click();
  await expect(app.text('Front till ·')).toBeVisible();
  await expect(app.button('Send offer').or(app.field('Name'))).toHaveCount(0);

  await app.button('Back').click();
  await app.tab('Scan').click();
  await app.button('Account').click();
  await app.row('Delete account').click();
  await app.button('Delete for good').click();
  await expect(app.button('Sign in')).toBeVisible();
  expect(await sql('select from auth.users where id = $1', staff.userId)).toEqual([]);
  expect(await eventsOf(card)).toHaveLength(1);
});

test('an owner is told what goes with their account, and their staff are signed out from any screen', async ({
  app,
  owner,
  newDevice,
}) => {
  const card = await addCard(owner);
  const till = await newDevice();
  await till.openTill(await newStaff(owner));
  await till.tab('Customers').click();
  await app.openTill(owner);
  await app.tab('More').click();
  await ageSessions(owner);
  await app.doubleTap(app.row('Delete account'));
  await expect(dialog(app)).toContainText(/passes are voided.*until you cancel it/);
  await app.button('Delete for good').click();
  await expect(app.text('Enter your password.')).toBeVisible();
  await app.field('Password').fill('not this one');
  await app.button('Delete for good').click();
  await expect(app.text('Invalid login credentials')).toBeVisible();
  await app.field('Password').fill(owner.password);
  await app.doubleTap(app.button('Delete for good'));
  await expect(app.text('Your account has been deleted.')).toBeVisible();
  await till.row(card.code).click();
  await expect(till.text('Your access to the shop was removed.')).toBeVisible();
  await expect(till.button('Sign in')).toBeVisible();
});

test('an owner with no password deletes their account with a code', async ({ app, owner }) => {
  await app.openTill(owner);
  await ageSessions(owner);
  await app.page.goto('/account');
  await app.row('Delete account').click();
  await app.doubleTap(app.button('E-mail me a code instead'));
  await app.field('Code').fill(await codeSentTo(owner.email, backend));
  await app.button('Delete for good').click();
  await expect(app.text('Your account has been deleted.')).toBeVisible();
  expect(await sql('select from businesses where id = $1', owner.shop.id)).toEqual([]);
});

test('a tablet that is signed out from another device keeps its scans for the next sign-in', async ({
  app,
  owner,
  newDevice,
}) => {
  const [card, tablet] = [await addCard(owner), await newDevice()];
  await tablet.openTill(owner);
  tablet.setNetwork('dead');
  await tablet.stamp(card);

  await app.openTill(owner);
  await app.tab('More').click();
  await app.row('Sign out other devices').click();
  await app.doubleTap(app.button('Sign them out'));
  await expect(app.text('Your other devices are signed out')).toBeVisible();

  tablet.setNetwork('online');
  await tablet.page.reload();
  await expect(tablet.text('Your session has ended.')).toBeVisible();
  await expect(tablet.text('1 unsent scan on this device')).toBeVisible();
  expect(await eventsOf(card)).toEqual([]);
  await tablet.signIn(owner);
  await expect.poll(() => eventsOf(card)).toHaveLength(1);
});

test('signing out offline warns first, and what it leaves unsent can be seen and discarded', async ({
  app,
  owner,
}) => {
  const card = await addCard(owner, { display_name: 'Anna' });
  await app.openTill(owner);
  app.setNetwork('dead');
  await app.stamp(card);
  await app.tab('More').click();
  await app.doubleTap(app.row(owner.email));
  await expect(dialog(app)).toContainText(/Sign out with 1 unsent scan\?.*This device is offline/);
  await app.doubleTap(app.button('Sign out anyway'));

  await app.doubleTap(app.button('Show scans'));
  await expect(dialog(app)).toContainText(`${card.code} · +1 stamp`);
  await expect(dialog(app)).not.toContainText('Anna');
  await app.doubleTap(app.button('Discard scans'));
  await expect(app.button('Show scans')).toBeHidden();
  app.setNetwork('online');
  await app.openTill(owner);
  expect(await eventsOf(card)).toEqual([]);
});

test('the owner watches a till join and revokes it, and the till lists what it had not sent', async ({
  app,
  owner,
  newDevice,
}) => {
  const [card, till] = [await addCard(owner), await newDevice()];
  const codes = app.page.getByText(/^\w{4}-\w{4}$/);
  await app.openTill(owner);
  await app.page.goto('/staff');
  for (const count of [1, 2, 3]) {
    await app.doubleTap(app.button('New invite code'));
    await expect(codes).toHaveCount(count);
  }
  await app.doubleTap(app.button('Cancel').first());
  await expect(codes).toHaveCount(2);

  await till.signIn(await newAccount());
  await till.choice('Join a shop').click();
  await till.field('Device name').fill('Back till');
  await till.field('Invite code').fill('AAAA-AAAA');
  await till.doubleTap(till.button('Join shop'));
  await expect(till.text('That code is wrong')).toBeVisible();
  await till.field('Invite code').fill((await codes.first().textContent()).toLowerCase());
  await till.button('Join shop').click();
  await expect(app.text('Back till has joined.')).toBeVisible();
  await expect(app.text('Last contact just now')).toBeVisible();

  till.setNetwork('dead');
  await till.stamp(card);
  await app.doubleTap(app.button('Revoke'));
  await expect(dialog(app)).toContainText('cancels your 1 unused invite code');
  await app.doubleTap(app.button('Revoke access'));
  await expect(codes).toHaveCount(0);

  till.setNetwork('online');
  for (const moment of ['when it learns', 'after a restart']) {
    await till.page.reload();
    await expect(till.text('Your access to the shop was removed.')).toBeVisible();
    await expect(till.text('1 scan could not be sent'), moment).toBeVisible();
  }
  await till.button('Show scans').click();
  await expect(dialog(till)).toContainText(`${card.code} · +1 stamp`);
  await till.tapAndClose('Dismiss list');
  await expect(till.button('Show scans')).toBeHidden();
});
