import { endTrial } from '../helpers/backend';
import { crash, test } from './fixtures';
import { openStill } from './review';
import { words } from './support';

test('the crash screen and Support', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await crash(app);
  await look('crash', 'Something went wrong');
  await visit('/support?topic=customer', 'support', 'No problem found');

  await app.button('See the exact message').click();
  await look('support-message', 'Nothing else leaves the app');
  await app.tapAndClose('Close');
  await words(app).fill('The tablet at the counter has sent no stamps since this morning. '.repeat(7));
  await app.button('Continue on my phone').click();
  await look('support-qr', 'Only the start of your words fits');
  await app.tapAndClose('Close');
  await words(app).fill('');
  for (const row of ['They lost or changed their phone', 'Scanning']) await app.button(row).click();
  await look('support-answers', 'A card will not scan');

  await endTrial(owner);
  await app.page.reload();
  await app.text('The trial has ended').waitFor();
  app.setNetwork('loginPage');
  await app.page.reload();
  await app.row('other checks passed').click();
  await look('support-checks', 'The Wi-Fi wants a login');
});
