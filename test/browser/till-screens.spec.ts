import { addCard, DAY, endTrial, newId, post, sql } from '../helpers/backend';
import { test } from './fixtures';
import { CARDS, longNamedShop, openStill } from './review';
import { switchStampOnScan } from './till-steps';

/** Outcomes stay for as long as a review takes. */
async function openTill(newDevice, owner) {
  const still = await openStill(newDevice);
  await still.app.context.addInitScript(`
    const wait = setTimeout;
    window.setTimeout = (work, ms, ...rest) => wait(work, ms >= 4000 ? ms + 120_000 : ms, ...rest);`);
  await still.app.openTill(owner);
  return still;
}

test('the till', async ({ newDevice, owner }) => {
  const [unnamed, anna, jose, mei] = await Promise.all(CARDS.map((card) => addCard(owner, card)));
  const { app, look } = await openTill(newDevice, owner);
  await app.scan(mei);
  await look('card-sheet', 'Reward waiting');
  await app.tapAndClose('Redeem reward');
  await look('redeemed', 'Reward redeemed');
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
  await app.button('Undo').click();
  await app.button('Activity').click();
  await look('activity', 'Dismiss');
});

test('the till in a rush', async ({ newDevice, owner }) => {
  const [, anna, jose, mei] = await Promise.all(CARDS.map((card) => addCard(owner, card)));
  await post('messages', owner.token, {
    client_id: newId(),
    text: 'A free bun with your coffee',
    card_id: mei.id,
  });
  await endTrial(owner, -3 * DAY);
  const { app, look } = await openTill(newDevice, owner);
  await switchStampOnScan(app);
  await app.holdUp(anna.serial);
  await look('stamp-on-scan', '+1 more');
  await app.scan(mei);
  await app.button('More stamps').click({ clickCount: 2 });
  await app.holdUp(jose.serial);
  await look('another-card', 'Another card is in view');
  app.setNetwork('dead');
  await app.holdUp((await addCard(owner)).serial);
  await app.leaveView();
  await app.button('Close').click();
  await look('new-card', 'Not loaded');
  await app.tapAndClose('Close');
  await app.field('Card code or name').pressSequentially('e\n');
  await look('search', 'No exact match');
});

test('the till with no camera, its options, the counter code and the Guide', async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice, { camera: false });
  await app.openTill(owner);
  await look('no-camera', 'Camera access is off');
  await visit('/scan-options', 'scan-options', 'Stamp on scan');
  await visit('/counter-code', 'counter-code', 'Show this');
  await visit('/guide', 'guide', 'Make the card yours');
});

test('the card sheet with the longest names', async ({ newDevice }) => {
  const { owner, card } = await longNamedShop();
  const { app, look } = await openTill(newDevice, owner);
  await app.scan(card);
  await look('card-sheet-long', '12 rewards waiting');
  await app.tapAndClose('+1 stamp');
  await look('confirmation-long', 'Card full');
});
