import { addCard } from '../helpers/backend';
import { choosePicture, saveElsewhere, stripedPng } from '../helpers/design';
import { test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('Design, new, with its sheets', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await app.openTill(owner);
  await visit('/design', 'design', 'Saved');
  await app.text('no lock screen hint').scrollIntoViewIfNeeded();
  await look('design-lower', 'Saved');
  await app.row('Choose a stamp symbol').click();
  await app.choice('tea').hover();
  await look('symbols', 'Bakery');
  await app.button('Close').click();
  await choosePicture(app, 'your own stamp image', stripedPng(900, 300));
  await app.button('Fit whole picture').click();
  await look('crop-stamp', 'Crop your stamp');
});

test('Design with questions, and offline', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice);
  await addCard(owner, { stamps: 9, rewards_open: 1 });
  await app.openTill(owner);
  await app.tab('Design').click();
  await app.button('Fewer stamps').click();
  await app.button('Lower to 9').waitFor();
  app.setNetwork('dead');
  await app.choice('Berry').click();
  await app.field('Reward').fill('A pretzel');
  await look('design-goal', 'Not saved');
  await saveElsewhere(owner, { reward_text: 'A cinnamon bun', color_bg: '#16325C' });
  app.setNetwork('online');
  await look('design-clash', 'Which reward');
  app.setNetwork('dead');
  await visit('/counter-display', 'counter-display-unsaved', 'not saved yet');
});

test('Design and the counter display with the longest names', async ({ newDevice }) => {
  const { app, visit } = await openStill(newDevice);
  const { owner } = await longNamedShop();
  await app.openTill(owner);
  await visit('/design', 'design-long', 'Saved');
  await visit('/counter-display', 'counter-display', 'Scan for your stamp card');
});
