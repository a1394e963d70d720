import { writeFileSync } from 'node:fs';
import { action, addCard, addCards, backend, endTrial, newShop, scan } from '../helpers/backend';
import { askFakes, buy } from '../helpers/fakes';
import { posterUrl } from '../helpers/phone';
import { decodeQr, makePng, readPng, uploadPicture } from '../helpers/pictures';
import { printCounterDisplay } from '../helpers/printer';
import { expect, test } from './fixtures';

test('Design saves what is valid, says what is not, and keeps edits that could not be saved', async ({
  app,
  owner,
}) => {
  const saved = () => expect.poll(() => owner.call('shop_design'));
  await app.openTill(owner);
  await app.tab('Design').click();
  await expect(app.text('no lock screen hint')).toBeVisible();
  await app.field('Business name').fill(' ');
  await app.field('Background colour').fill('#0a7');
  await app.field('Text and stamp colour').fill('00AA88');
  await app.field('Latitude').fill('48.8566, 2.3522');
  await app.row('Choose a stamp symbol').click();
  await app.choice('pretzel').click();
  await saved().toMatchObject({
    name: 'Corner Café',
    color_bg: '#00AA77',
    lat: 48.8566,
    lng: 2.3522,
    stamp_icon: 'pretzel',
  });
  await expect(app.text('Enter the name of your business.')).toBeVisible();
  await expect(app.text('hard to read together')).toBeVisible();
  await expect(app.field('Longitude')).toHaveValue('2.3522');

  app.setNetwork('dead');
  await app.field('Business name').fill('Brezel Bar');
  await app.field('Latitude').fill('0');
  await app.button('Not saved – retry').waitFor();
  app.setNetwork('online');
  await app.button('Not saved – retry').click();
  await saved().toMatchObject({ name: 'Brezel Bar', lat: 0 });

  app.setNetwork('dead');
  await app.field('Reward').fill('A pretzel');
  await app.button('Not saved – retry').waitFor();
  app.setNetwork('online');
  await app.page.reload();
  await saved().toMatchObject({ reward_text: 'A pretzel' });
});

test('a 12-megapixel picture becomes a square logo or stamp, and keeps its transparency', async ({
  app,
  owner,
}) => {
  const file = { name: 'large.png', mimeType: 'image/png', buffer: makePng(4000, 3000) };
  await app.openTill(owner);
  await app.tab('Design').click();
  for (const [row, field, size] of [
    ['Add a logo', 'logo_url', 660],
    ['your own stamp image', 'stamp_image_url', 192],
  ]) {
    const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.row(row).click()]);
    await chooser.setFiles(file);
    const path = async () => (await owner.call('shop_design'))[field];
    await expect.poll(path).toBeTruthy();
    const png = readPng(
      await (await fetch(`${backend.url}/storage/v1/object/public/pictures/${await path()}`)).arrayBuffer(),
    );
    expect([png.width, png.height, png.data[3], png.data[(size * size + size) * 2 + 3]]).toEqual([
      size,
      size,
      0,
      255,
    ]);
  }
});

test('the counter display is one A6 page whose code decodes, with the longest and oddest name', async ({
  app,
}) => {
  const owner = await newShop({ name: '<Tom> & Wilhelmina’s Wholemeal Waffles 🧇' });
  const changes = {
    logo_url: (await uploadPicture(owner, 'logo', makePng(660))).path,
    reward_text: 'Waffles W '.repeat(6),
  };
  await owner.call('save_design', { changes, editor: 'a', edit: 1 });
  await app.openTill(owner);
  const pages = await printCounterDisplay(app);
  writeFileSync('.local/counter-display.png', pages[0].png);
  expect([[...owner.shop.name].length, pages.length]).toEqual([40, 1]);
  expect(pages[0].size).toEqual([expect.closeTo(298, -0.5), expect.closeTo(420, -0.5)]);
  expect(pages[0].text).toMatch(/<Tom> & Wilhelmina[^]*Google Wallet/);
  expect(decodeQr(pages[0].png)).toBe(posterUrl(owner));
});

test('Customers pages and searches, and a detail takes a name and an offer', async ({ app, owner }) => {
  await addCards(owner, 70, "'Guest ' || n");
  const card = await addCard(owner);
  await scan(owner, [action('stamp', card, { count: 2 })]);
  await app.openTill(owner);
  await app.tab('Customers').click();
  await app.row(card.code).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.row('Guest 70')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await app.field('Search by name or card code').fill(card.code.toLowerCase());
  await app.row(card.code).click();
  await expect(app.text('+2 stamps')).toBeVisible();
  await app.field('Name').fill(' José ');
  await app.button('Back').click();
  await app.tapAndClose('Cancel');
  await app.button('Save name').click();
  await expect(app.heading('José')).toBeVisible();
  await app.button('Send offer').click();
  await app.field('Message').fill('Half price today');
  await app.button('Send').click();
  await expect(app.text('Offer sent')).toBeVisible();
  await app.button('Back').click();
  await expect(app.row('José')).toBeVisible();
});

test('a broadcast whose reply was lost is sent once, and the screen says when the next is possible', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.tab('Messages').click();
  await app.button('Compose your first message').click();
  await app.field('Message').fill('🍰'.repeat(151));
  await expect(app.text('Use at most 150 characters. This has 151.')).toBeVisible();
  await app.field('Message').fill('Cake day');
  app.setNetwork('losingReplies');
  await app.button('Send').click();
  await expect(app.text("Can't reach the server")).toBeVisible();
  app.setNetwork('online');
  await app.button('Send').click();
  await expect(app.row('Message all card holders')).toContainText('The next is possible from');
  expect(await owner.call('list_messages')).toMatchObject([{ text: 'Cake day' }]);
});

test('the paywall stands before messages, and only a purchase that goes through lifts it', async ({
  app,
  owner,
}) => {
  await endTrial(owner);
  await app.openTill(owner);
  await app.tab('Messages').click();
  await app.row('Message all card holders').click();
  for (const outcome of ['cancelled', 'failed']) {
    await askFakes('PUT', `stores/counter/next/${owner.shop.id}/${outcome}`);
    await app.button('Subscribe yearly').click();
    await expect(app.text(`${outcome}. Nothing has changed.`)).toBeVisible();
    await expect(app.heading('Trial ended')).toBeVisible();
  }
  await app.button('Subscribe yearly').click();
  await expect(app.text('Yearly, paid until')).toBeVisible();
  await app.button('Back').click();
  await app.row('Message all card holders').click();
  await expect(app.field('Message')).toBeVisible();
});

test('a purchase that the server never heard of is restored by hand, or at the next start', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.page.goto('/subscription');
  await app.row('Restore purchases').click();
  await expect(app.text('no current subscription')).toBeVisible();
  await buy(owner, { state: 'grace' });
  await app.row('Restore purchases').click();
  await expect(app.heading('Payment overdue')).toBeVisible();

  await askFakes('PUT', `stores/counter/purchases/${owner.shop.id}`, { state: 'active' });
  await app.page.goto('/more');
  await expect(app.text('Monthly, paid until')).toBeVisible();
});
