import { endTrial } from '../helpers/backend';
import { askFakes, buy } from '../helpers/fakes';
import { expect, test } from './fixtures';

test('the paywall stands before messages, and only a purchase that goes through lifts it', async ({
  app,
  owner,
}) => {
  await endTrial(owner);
  await app.openTill(owner);
  await app.tab('Messages').click();
  await app.row('Message all card holders').click();
  for (const outcome of ['cancelled', 'failed']) {
    await askFakes('PUT', `stores/counter/next/${owner.shop.id}/${outcome}`);
    await app.button('Subscribe yearly').click();
    await expect(app.text(`${outcome}. Nothing has changed.`)).toBeVisible();
    await expect(app.heading('Trial ended')).toBeVisible();
  }
  await app.button('Subscribe yearly').click();
  await expect(app.text('Yearly, paid until')).toBeVisible();
  await app.button('Back').click();
  await app.row('Message all card holders').click();
  await expect(app.field('Message')).toBeVisible();
});

test('a purchase that the server never heard of is restored by hand, or at the next start', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.page.goto('/subscription');
  await app.row('Restore purchases').click();
  await expect(app.text('no current subscription')).toBeVisible();
  await buy(owner, { state: 'grace' });
  await app.row('Restore purchases').click();
  await expect(app.heading('Payment overdue')).toBeVisible();

  await askFakes('PUT', `stores/counter/purchases/${owner.shop.id}`, { state: 'active' });
  await app.page.goto('/more');
  await expect(app.text('Monthly, paid until')).toBeVisible();
});
