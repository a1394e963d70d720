import { cardRow, DAY, endTrial, eventsOf, newId, newStaff, post, sql } from '../helpers/backend';
import { posterUrl } from '../helpers/phone';
import { decodeQr } from '../helpers/pictures';
import { expect, test } from './fixtures';
import { holdRequests, namedCards, sheetOf, told, switchStampOnScan } from './till-steps';

const LISTEN = `
  const { play } = HTMLAudioElement.prototype;
  window.heard = [];
  HTMLAudioElement.prototype.play = function () {
    return play.call(this).then(() => heard.push(this.src.match(/tones\\/(\\w+)/)[1]));
  };`;

test('stamp on scan serves an ordinary card with no tap, each outcome has its tone, and the options last', async ({
  app,
  owner,
}) => {
  const [anna, jose, mei] = await namedCards(owner, {
    Anna: { stamps: 3 },
    José: { stamps: 9 },
    Mei: { rewards_open: 1 },
  });
  await app.context.addInitScript(LISTEN);
  await app.openTill(owner);
  await switchStampOnScan(app);

  await app.holdUp(anna.serial);
  await expect(told(app, 'Anna')).toContainText('4 of 10');
  await app.doubleTap(app.button('+1 more'));
  await expect(told(app, 'Anna')).toContainText('5 of 10');
  await app.doubleTap(app.button('Undo'));
  await expect(told(app, 'Undone')).toContainText('4 of 10');
  await app.holdUp(jose.serial);
  await expect(told(app, 'Card full!')).toBeVisible();
  await app.scan(mei);
  await app.holdUp('https://example.com/menu');
  await expect
    .poll(() => app.page.evaluate('heard'))
    .toEqual(['stamp', 'stamp', 'look', 'reward', 'look', 'refusal']);
  expect((await eventsOf(anna)).map(({ delta }) => delta)).toEqual([1, 1, -1]);
  expect(await eventsOf(mei)).toEqual([]);

  await app.tapAndClose('Close');
  await app.doubleTap(app.button('Use front camera'));
  await app.doubleTap(app.button('Scan options'));
  await app.page.getByRole('switch', { name: 'Sound' }).click();
  await app.page.goto('/scan');
  await expect(app.text('Stamp on scan is on')).toBeVisible();
  await expect(app.button('Use back camera')).toBeVisible();
  await app.stamp(mei);
  expect(await app.page.evaluate('heard')).toEqual([]);
});

test('one scan, offline, serves an offer, a reward and a stamp', async ({ app, owner }) => {
  const [mei] = await namedCards(owner, { Mei: { rewards_open: 1 } });
  await post('messages', owner.token, { client_id: newId(), text: 'A free bun', card_id: mei.id });
  await app.openTill(await newStaff(owner));
  app.setNetwork('dead');
  await app.scan(mei);
  await expect(sheetOf(app)).toContainText(/A free bun.*Last checked (just now|\d+ seconds? ago)/);
  for (const [button, outcome] of [
    ['Mark used', 'Offer used'],
    ['Redeem now', 'Reward redeemed'],
    ['+1 stamp', '1 of 10'],
  ]) {
    await app.doubleTap(app.button(button));
    await expect(told(app, outcome)).toBeVisible();
  }
  await expect(app.text('Offline – 3 pending')).toBeVisible();
  app.setNetwork('online');
  await expect
    .poll(async () => (await eventsOf(mei)).map(({ kind }) => kind).sort())
    .toEqual(['offer', 'redeem', 'stamp', 'use_offer']);
});

test('the eighth circle sets the count, and the owner is one tap from Customer detail', async ({
  app,
  owner,
}) => {
  const [anna] = await namedCards(owner, { Anna: { stamps: 3 } });
  await app.openTill(owner);
  await app.scan(anna);
  const strip = app.page.getByTestId('stamp-picker');
  const { width, height } = await strip.boundingBox();
  await strip.click({ position: { x: width / 2, y: height * 0.75 } });

  await app.doubleTap(app.button('Customer details'));
  await expect(app.heading('History')).toBeVisible();
  await app.button('Back').click();
  await app.tapAndClose('+5 stamps');
  await expect.poll(() => cardRow(anna)).toMatchObject({ stamps: 8 });
});

test('a keyboard scanner needs no tap, whatever its habits, and presses no button', async ({
  newDevice,
  owner,
}) => {
  const [anna, ben, cem, dora] = await namedCards(owner, { Anna: {}, Ben: {}, Cem: {}, Dora: {} });
  const app = await newDevice({ camera: false });
  const keys = (text) => app.page.keyboard.type(text);
  await app.openTill(owner);

  await keys(`]Q1${anna.serial}\n\n`);
  await expect(app.heading('Anna')).toBeVisible();
  await keys(`${ben.serial}\n`);
  await expect(told(app, 'Another card')).toContainText('Ben');
  await app.button('+1 stamp').click();
  await expect(app.heading('Ben')).toBeVisible();
  await app.tapAndClose('+1 stamp');

  await app.button('Undo').focus();
  await keys(cem.serial);
  await app.page.keyboard.press('Tab');
  await app.tapAndClose('+1 stamp');

  await app.field('Card code or name').fill('An');
  await keys(dora.serial);
  await app.tapAndClose('+1 stamp');
  await expect(app.field('Card code or name')).toHaveValue('');

  const { serial_prefix, id } = owner.shop;
  const [yara] = await sql(
    "insert into cards (business_id, platform, serial) values ($1, 'apple', $2) returning *",
    id,
    `${serial_prefix}AAAAAAAAAAYYYYYZ`,
  );
  await keys(`${yara.serial.replace(/[YZ]/g, (key) => (key === 'Y' ? 'Z' : 'Y'))}\n`);
  await expect(app.heading('YYYYYZ')).toBeVisible();
  await app.tapAndClose('+1 stamp');
  for (const card of [anna, ben, cem, dora, yara])
    await expect.poll(() => eventsOf(card)).toMatchObject([{ delta: 1, typed: false }]);
});

test('Scan warns before the trial ends, and keeps a stamp that meets the paywall', async ({ app, owner }) => {
  const [anna] = await namedCards(owner, { Anna: {} });
  await endTrial(owner, -3 * DAY);
  await app.openTill(await newStaff(owner));
  await expect(app.row('3 trial days left')).toContainText('Tell the owner');

  await endTrial(owner);
  await app.page.reload();
  await app.row('Trial ended').waitFor();
  await app.stamp(anna);
  await expect(app.text('Kept for Anna')).toBeVisible();

  await endTrial(owner, -30 * DAY);
  await app.button('Back').click();
  await app.doubleTap(app.row('Needs attention: 1 scan'));
  await app.doubleTap(app.button('Give again'));
  await expect(app.text('Sent ·')).toBeVisible();
  expect(await eventsOf(anna)).toHaveLength(1);
});

test('staff see what is still loading, and have the counter code and the Guide offline', async ({
  app,
  owner,
}) => {
  const [anna] = await namedCards(owner, { Anna: { stamps: 6 } });
  await app.openTill(await newStaff(owner));
  await app.page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.includes('.roster.') && localStorage.removeItem(key)),
  );
  const release = holdRequests(app);
  await app.page.reload();
  await expect(app.text('Loading your cards')).toBeVisible();
  await app.scan(anna);
  await expect(sheetOf(app)).toContainText(/Not loaded on this till yet.*Redeeming waits/);
  await expect(sheetOf(app)).not.toContainText('of 10');
  release();
  await expect(app.meter('6 of 10')).toBeVisible();

  app.setNetwork('broken');
  await app.tapAndClose('+1 stamp');
  await expect(app.text('Server problem – 1 pending')).toBeVisible();
  const json = { reason: 'update_required', message: 'Update the app.' };
  app.setNetwork((route) =>
    route.fulfill({ status: 426, headers: { 'access-control-allow-origin': '*' }, json }),
  );
  await expect(app.text('Update the app – 1 pending')).toBeVisible();

  app.setNetwork('dead');
  await app.doubleTap(app.button('Counter code'));
  const code = app.page.getByRole('img', { name: 'Counter QR code' });
  expect(decodeQr(await code.screenshot())).toBe(posterUrl(owner));
  await app.button('Back').click();
  await app.button('Scan options').click();
  await app.row('Guide').click();
  for (let step = 0; step < 3; step++) await app.button('Next').click();
  await app.doubleTap(app.button('Done'));
  await expect(app.heading('Scan options')).toBeVisible();
});

test('in landscape the viewfinder stays large, beside a whole confirmation', async ({ newDevice, owner }) => {
  const [jose] = await namedCards(owner, { José: { stamps: 9 } });
  const app = await newDevice({ viewport: { width: 667, height: 375 } });
  await app.openTill(owner);
  await app.field('Card code or name').fill('Jo');
  await app.scan(jose);
  await expect(app.meter('9 of 10')).toBeInViewport({ ratio: 0.99 });
  await app.tapAndClose('+1 stamp');
  await app.holdUp(posterUrl(owner));
  await app.text('That is your counter code').waitFor();
  const [camera, words] = [
    await app.page.locator('video').boundingBox(),
    await told(app, 'Card full!').boundingBox(),
  ];
  expect(Math.min(camera.width, camera.height)).toBeGreaterThan(220);
  expect(words.x).toBeGreaterThan(camera.x + camera.width);
  for (const part of [told(app, 'Card full!').getByText('José'), app.button('Redeem now')])
    await expect(part).toBeInViewport({ ratio: 1 });
});
