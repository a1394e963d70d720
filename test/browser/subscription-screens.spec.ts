import { endTrial } from '../helpers/backend';
import { test } from './fixtures';
import { openStill } from './review';

test('the paywall', async ({ newDevice, owner }) => {
  const { app, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await endTrial(owner);
  await visit('/subscription', 'paywall', 'Trial ended');
});
