import { crash, test } from './fixtures';
import { openStill } from './review';

test('the crash screen and Support', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await crash(app);
  await look('crash', 'Something went wrong');
  await visit('/support?topic=refused', 'support', 'Reachable');
  await app.text('Did the other scans').scrollIntoViewIfNeeded();
  await look('support-checks', 'Reachable');
  await app.button('Continue on my phone').click();
  await look('support-qr', 'It fills in');
});
