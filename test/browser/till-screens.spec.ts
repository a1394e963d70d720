import { addCard, sql } from '../helpers/backend';
import { test } from './fixtures';
import { CARDS, longNamedShop, openStill } from './review';

test('the till', async ({ newDevice, owner }) => {
  const { app, look } = await openStill(newDevice);
  const [unnamed, anna, jose, mei] = await Promise.all(CARDS.map((card) => addCard(owner, card)));
  await app.openTill(owner);
  await app.scan(mei);
  await look('card-sheet', 'Reward waiting');
  await app.tapAndClose('Close');
  app.setNetwork('dead');
  await sql('update cards set deleted = true where id = $1', unnamed.id);
  for (const card of [anna, unnamed, jose]) await app.stamp(card);
  await app.holdUp(jose.serial);
  await look('offline', 'Card full');
  await app.scan(anna);
  await app.button('+1 stamp').click();
  await look('stamp-again', 'No, leave it');
  app.setNetwork('online');
  await app.tapAndClose('Yes, +1 stamp');
  await look('refusal', 'Card removed');
  await app.button('Activity').click();
  await look('activity', 'Dismiss');
});

test('the till with no camera, and the Guide', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice, { camera: false });
  await app.openTill(owner);
  await look('no-camera', 'Camera access is off');
  await visit('/guide', 'guide', 'Make the card yours');
});

test('the card sheet with the longest names', async ({ newDevice }) => {
  const { app, look } = await openStill(newDevice);
  const { owner, card } = await longNamedShop();
  await app.openTill(owner);
  await app.scan(card);
  await look('card-sheet-long', '12 rewards waiting');
  await app.tapAndClose('Redeem reward');
});
