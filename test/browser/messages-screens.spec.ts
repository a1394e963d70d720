import { addCard, ago, DAY, endTrial } from '../helpers/backend';
import { injectFault, runScheduled, zoneAt } from '../helpers/fakes';
import { send, shopWithPasses } from '../helpers/wallets';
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

test('Messages when some do not arrive', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice);
  const { owner, apple, google } = await shopWithPasses({ time_zone: zoneAt(12) });
  for (let i = 0; i < 3; i++) await addCard(owner, { last_visit_at: ago(9 * DAY) });
  await owner.call('save_reminder', { enabled: true, days: 7, text: 'We miss you!' });
  await runScheduled('reminders');
  const mend = await injectFault(apple.pushToken, { status: 403, body: { reason: 'BadCertificate' } });
  for (const card of [google, apple])
    await send(owner, 'A slice of plum cake on us with your next coffee', card);

  await app.openTill(owner);
  await visit('/messages', 'messages-mixed', 'We keep trying');
  await visit(`/compose?card=${apple.id}`, 'offer-failing', 'not reaching this pass');
  await visit(`/customer/${apple.id}`, 'customer-pass', 'Send update again');
  await app.page.goto('/compose');
  await app.field('Message').fill('Open on Sunday from 10, with fresh plum cake.');
  await app.button('Send').click();
  await look('broadcast-question', 'Send to 5 card holders?');
  await endTrial(owner);
  await visit('/reminder', 'reminder-paused', 'Reminders need a subscription');
  await mend();
});
