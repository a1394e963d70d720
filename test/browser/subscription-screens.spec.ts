import { DAY, endTrial } from '../helpers/backend';
import { claimIn, inStore, YEARLY } from '../helpers/billing';
import { buy } from '../helpers/fakes';
import { test } from './fixtures';
import { openStill } from './review';

test('the paywall', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await endTrial(owner, 40 * DAY);
  await visit('/subscription', 'paywall', 'Subscribe monthly');
  await app.button('Subscribe monthly').click();
  await app.button('Switch to yearly').click();
  await look('paywall-switched', 'Your next plan');

  await inStore(owner, { state: 'grace' });
  await app.row('Restore purchases').click();
  await look('paywall-overdue', 'still overdue');
  await inStore(owner, { state: 'on_hold' });
  await visit('/subscription', 'paywall-on-hold', 'Subscription on hold');

  await claimIn('google')(owner, await buy(owner, { store: 'google', ...YEARLY }));
  await visit('/subscription', 'paywall-elsewhere', 'Managed where it was bought');
});
