import { action, addCard, ago, DAY, newStaff, scan } from '../helpers/backend';
import { adjust, move, offerTo } from '../helpers/mending';
import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('Customers, empty and offline', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await visit('/customers', 'customers-empty', 'Print your counter display');
  const card = await addCard(owner, { display_name: 'Anna', stamps: 3 });
  await app.tab('Scan').click();
  await app.stamp(card);
  app.setNetwork('dead');
  await app.tab('Customers').click();
  await look('customers-offline', 'You are offline');
});

test("a customer's history, and all tills", async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  const staff = await newStaff(owner);
  const [old, card] = [await addCard(owner, { display_name: 'Anna Berg', stamps: 7 }), await addCard(owner)];
  await move(owner, old, card);
  await scan(staff, [action('stamp', card, { count: 3, typed: true }), action('redeem', card)]);
  await scan(owner, [action('redeem', card, { at: ago(DAY / 8) })]);
  await adjust(owner, card, 4, 0, { reason: 'Stamps from her paper card' });
  await offerTo(owner, card, 'A free bun with your next coffee');
  await app.openTill(owner);
  await visit('/activity', 'all-tills', 'Several at once');
  await visit(`/customer/${old.id}`, 'customer-replaced', 'Moved to card');
  await visit(`/customer/${card.id}`, 'customer', 'Moved from card');
  await app.text('Handed over twice').scrollIntoViewIfNeeded();
  await look('customer-history', 'Handed over twice');
});

test('Customers and mending a card, with the longest names', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice);
  const { owner, card } = await longNamedShop();
  await app.openTill(owner);
  await visit('/customers', 'customers', 'Anna');
  await visit(`/customer/${card.id}`, 'customer-long', 'Offer: not in a wallet');
  await app.button('Remove card').click();
  await look('remove-card', 'Remove for good');
  await visit(`/move-card?card=${card.id}`, 'move-card', 'Mei');
  await app.row('Mei').click();
  await look('move-card-confirm', 'Afterwards');
  await app.page.goto(`/correct-card?card=${card.id}`);
  await app.button('More stamps').click();
  await look('correct-card', '13 rewards');
});
