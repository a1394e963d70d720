import { setTimeout as sleep } from 'node:timers/promises';
import { addCard, endTrial, sql } from '../helpers/backend';
import { injectFault, runScheduled } from '../helpers/fakes';
import { shopWithPasses } from '../helpers/wallets';
import { expect, test } from './fixtures';

const sentTexts = async (owner) => (await owner.call('list_messages')).map(({ text }) => text);

async function openMessages(app, owner) {
  await app.openTill(owner);
  await app.tab('Messages').click();
}

async function composeFor(app, name) {
  await app.row('Offer to one customer').click();
  await app.row(name).click();
}

test('a broadcast asks first, is sent once when its reply was lost, and says when the next is possible', async ({
  app,
  owner,
}) => {
  for (const fields of [{}, {}, { deleted: true }]) await addCard(owner, fields);
  await openMessages(app, owner);
  await app.button('Compose your first message').click();
  await app.field('Message').fill('🍰'.repeat(151));
  await expect(app.text('Use at most 150 characters. This has 151.')).toBeVisible();
  await app.field('Message').fill('\u200D\u3164');
  await app.button('Send').click();
  await expect(app.text('Write a message.')).toBeVisible();

  await app.field('Message').fill('Cake day');
  await app.doubleTap(app.button('Send'));
  await expect(app.page.getByRole('dialog')).toContainText(/Send to 2 card holders\?.*Cake day/);
  await app.button('Cancel').click();
  expect(await sentTexts(owner)).toEqual([]);

  await app.button('Send').click();
  app.setNetwork('losingReplies');
  await app.button('Send to all').click();
  await expect(app.text("Can't reach the server")).toBeVisible();
  app.setNetwork('online');
  await app.button('Send').click();
  await app.doubleTap(app.button('Send to all'));
  await expect(app.row('Message all card holders')).toContainText('The next is possible from');
  await expect(app.text('2 not in a wallet')).toBeVisible();
  expect(await sentTexts(owner)).toEqual(['Cake day']);
});

test('a draft belongs to its customer, and is spent by a send that outlasts its screen', async ({
  app,
  owner,
}) => {
  for (const display_name of ['Anna', 'Ben']) await addCard(owner, { display_name });
  await openMessages(app, owner);
  await composeFor(app, 'Anna');
  await expect(app.text('This card is not in a wallet')).toBeVisible();
  await app.field('Message').fill('Free bun');
  await app.button('Back').click();
  await composeFor(app, 'Ben');
  await expect(app.field('Message')).toHaveValue('');
  await app.button('Back').click();
  await composeFor(app, 'Anna');
  await expect(app.field('Message')).toHaveValue('Free bun');

  app.setNetwork((route) => sleep(1500).then(() => route.continue()));
  await app.button('Send').click();
  await app.button('Back').click();
  app.setNetwork('online');
  await expect(app.text('Not in a wallet')).toBeVisible();

  await app.page.reload();
  await composeFor(app, 'Anna');
  await expect(app.text(/Your last message went out on .*Free bun/)).toBeVisible();
  await expect(app.field('Message')).toHaveValue('');
  await app.field('Message').fill('Free bun');
  await app.doubleTap(app.button('Send'));
  await expect(app.text('Sent messages')).toBeVisible();
  expect(await sentTexts(owner)).toEqual(['Free bun', 'Free bun']);
});

test('a failing pass shows in the list, the form and Customer detail, until it gets through', async ({
  app,
}) => {
  const { owner, apple, pushes } = await shopWithPasses();
  await owner.call('rename_customer', { card_id: apple.id, display_name: 'Anna' });
  const mend = await injectFault(apple.pushToken, { status: 503 });
  await openMessages(app, owner);
  await composeFor(app, 'Anna');
  await app.field('Message').fill('Free bun');
  await app.button('Send').click();
  await expect(app.text(/^Failed$/)).toBeVisible();
  await composeFor(app, 'Anna');
  await expect(app.text('Updates are not reaching this pass')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text(/^Failed$/)).toBeVisible();
  await mend();
  await runScheduled('pass-worker');
  await expect(app.text(/^Sent$/)).toBeVisible();

  await app.page.goto(`/customer/${apple.id}`);
  await app.doubleTap(app.button('Send update again'));
  await expect(app.text('An update is on its way')).toBeVisible();
  await runScheduled('pass-worker');
  await expect(app.text('Up to date')).toBeVisible();
  expect(await pushes()).toBe(2);

  await app.doubleTap(app.button('Withdraw'));
  await app.doubleTap(app.button('Withdraw offer'));
  await expect(app.text('Open offers')).toBeHidden();
  expect(await sql('select closed_as from messages where card_id = $1', apple.id)).toEqual([
    { closed_as: 'withdrawn' },
  ]);
});

test('the reminder reads as paused once the subscription has ended', async ({ app, owner }) => {
  await endTrial(owner);
  await openMessages(app, owner);
  await app.row('"We miss you" reminder').click();
  await app.page.getByRole('switch', { name: 'Send reminders' }).click();
  await expect(app.text('Reminders need a subscription')).toBeVisible();
  await app.doubleTap(app.button('Save'));
  await expect(app.text('Saved.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.row('"We miss you" reminder')).toContainText('Paused');
});
