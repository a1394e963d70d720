import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('Customers, empty and offline', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await visit('/customers', 'customers-empty', 'Print your counter display');
  await app.page.goto('/more');
  await app.text('Your shop').waitFor();
  app.setNetwork('dead');
  await app.tab('Customers').click();
  await look('customers-offline', 'You are offline');
});

test('Customers with the longest names', async ({ newDevice }) => {
  const { app, visit } = await openStill(newDevice);
  const { owner, card } = await longNamedShop();
  await app.openTill(owner);
  await visit('/customers', 'customers', 'Anna');
  await visit(`/customer/${card.id}`, 'customer', 'Offer sent');
});
