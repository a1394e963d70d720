import { addCard, endTrial, eventsOf } from '../helpers/backend';
import { inStore } from '../helpers/billing';
import { askFakes, buy, callsAbout } from '../helpers/fakes';
import { expect, test } from './fixtures';

const nextPurchase = ({ shop }, outcome) => askFakes('PUT', `stores/counter/next/${shop.id}/${outcome}`);

test('the paywall stands before messages, and only a purchase that goes through lifts it', async ({
  app,
  owner,
}) => {
  await endTrial(owner);
  await app.openTill(owner);
  await app.tab('Messages').click();
  await app.row('Message all card holders').click();
  for (const outcome of ['cancelled', 'failed']) {
    await nextPurchase(owner, outcome);
    await app.doubleTap(app.button('Subscribe yearly'));
    await expect(app.text(`${outcome}. Nothing has changed.`)).toBeVisible();
    await expect(app.heading('Trial ended')).toBeVisible();
  }
  await app.doubleTap(app.button('Subscribe yearly'));
  const [, paidUntil] = (await app.text('Yearly, paid until').textContent()).split('until ');
  await app.doubleTap(app.button('Switch to monthly'));
  await expect(app.text(`Your plan changes to monthly on ${paidUntil}.`)).toBeVisible();
  expect((await callsAbout(owner.shop.id)).filter(({ path }) => path.endsWith('/buy'))).toHaveLength(4);

  await app.button('Back').click();
  await app.row('Message all card holders').click();
  await expect(app.field('Message')).toBeVisible();
});

test('on a small phone, a restore says what it found, and each link opens once', async ({
  newDevice,
  owner,
}) => {
  const app = await newDevice({ viewport: { width: 375, height: 667 } });
  const opened = [];
  await app.context.exposeFunction('open', (url) => opened.push(url));
  await app.openTill(owner);
  await app.page.goto('/subscription');
  await app.button('Subscribe yearly').waitFor();
  await app.doubleTap(app.row('Restore purchases'));
  await expect(app.text('no current subscription')).toBeInViewport({ ratio: 1 });
  await buy(owner, { state: 'grace' });
  await app.doubleTap(app.row('Restore purchases'));
  await expect(app.text('still overdue')).toBeInViewport({ ratio: 1 });

  await app.doubleTap(app.button('Update payment method'));
  await app.doubleTap(app.row('Manage subscription'));
  expect(opened).toEqual(
    ['billing', 'subscriptions'].map((page) => `https://apps.apple.com/account/${page}`),
  );

  await inStore(owner, { state: 'active' });
  await app.page.goto('/more');
  await expect(app.text('Monthly, paid until')).toBeVisible();
});

test('a pending payment unlocks the till once it is through, even while syncing fails', async ({
  app,
  owner,
}) => {
  const card = await addCard(owner, { display_name: 'Anna' });
  await endTrial(owner);
  await app.openTill(owner);
  await app.stamp(card);
  await expect(app.text('Kept for Anna')).toBeVisible();
  await nextPurchase(owner, 'pending');
  await app.doubleTap(app.button('Subscribe monthly'));
  await expect(app.text('waiting for the payment')).toBeVisible();
  await app.button('Back').click();

  app.setNetwork((route) => (route.request().url().endsWith('/scan') ? route.abort() : route.continue()));
  await inStore(owner, { state: 'active' });
  await app.row('Trial ended').click();
  await expect(app.text('Monthly, paid until')).toBeVisible();
  await app.button('Back').click();
  await app.leaveView();
  await app.stamp(card);
  await expect(app.text('Offline – 1 pending')).toBeVisible();
  app.setNetwork('online');
  await expect.poll(() => eventsOf(card)).toHaveLength(1);
});
