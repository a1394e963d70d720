import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('Messages, empty and failing', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await visit('/messages', 'messages-empty', 'No messages yet');
  await app.page.goto('/more');
  await app.text('Your shop').waitFor();
  app.setNetwork('broken');
  await app.tab('Messages').click();
  await look('messages-error', 'could not be loaded');
});

test('Messages with the longest names', async ({ newDevice }) => {
  const { app, visit } = await openStill(newDevice);
  const { owner } = await longNamedShop();
  await app.openTill(owner);
  await visit('/messages', 'messages', /^To all card holders/);
  await visit('/compose', 'compose', 'The next is possible');
  await visit('/choose-customer', 'choose-customer', 'Anna');
  await visit('/reminder', 'reminder', 'Days of absence');
});
