import { writeFileSync } from 'node:fs';
import { backend, newShop } from '../helpers/backend';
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
