import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('Design, new and loading', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await visit('/design', 'design', 'Saved');
  await app.text('no lock screen hint').scrollIntoViewIfNeeded();
  await look('design-lower', 'Saved');
  await app.row('Choose a stamp symbol').click();
  await app.choice('tea').hover();
  await look('symbols', 'Bakery');
  await app.page.goto('/more');
  await app.text('Your shop').waitFor();
  app.setNetwork('hanging');
  await app.tab('Design').click();
  await look('loading', 'Design');
});

test('Design and the counter display with the longest names', async ({ newDevice }) => {
  const { app, visit } = await openStill(newDevice);
  const { owner } = await longNamedShop();
  await app.openTill(owner);
  await visit('/design', 'design-long', 'Saved');
  await visit('/counter-display', 'counter-display', 'Scan for your stamp card');
});
