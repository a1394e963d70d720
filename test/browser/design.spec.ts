import { writeFileSync } from 'node:fs';
import { addCard, backend, newShop } from '../helpers/backend';
import { BLUE, chooseFile, choosePicture, RED, saveElsewhere, stripedPng } from '../helpers/design';
import { posterUrl } from '../helpers/phone';
import { decodeQr, makePng, readPng, uploadPicture } from '../helpers/pictures';
import { printCounterDisplay } from '../helpers/printer';
import { expect, test } from './fixtures';

const savedBy = (owner) => expect.poll(() => owner.call('shop_design'));
const previewLogo = (app) => app.page.getByRole('group', { name: 'Pass preview' }).locator('img');

async function savedPicture(owner, field) {
  await savedBy(owner).toMatchObject({ [field]: expect.any(String) });
  const path = (await owner.call('shop_design'))[field];
  const { width, data } = readPng(
    await (await fetch(`${backend.url}/storage/v1/object/public/pictures/${path}`)).arrayBuffer(),
  );
  return { width, at: (x, y) => data.readUInt32BE((y * width + x) * 4) };
}

test('Design saves what is valid, says what is not, and keeps edits that could not be saved', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.tab('Design').click();
  await expect(app.text('no lock screen hint')).toBeVisible();
  await app.field('Business name').fill(' ');
  await app.field('Background colour').fill('#0a7');
  await app.field('Text and stamp colour').fill('00AA88');
  await app.field('Latitude').fill('48.8566, 2.3522');
  await app.row('Choose a stamp symbol').click();
  await app.choice('pretzel').click();
  await savedBy(owner).toMatchObject({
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
  await app.field('Latitude').fill('48° 30');
  await app.doubleTap(app.button('Not saved – retry'));
  await saveElsewhere(owner, { lng: 9, color_bg: '#112233' });
  app.setNetwork('online');
  await savedBy(owner).toMatchObject({ name: 'Brezel Bar', lat: 48.5, lng: 9 });
  await expect(app.field('Latitude')).toHaveValue('48.5');
  await expect(app.field('Background colour')).toHaveValue('#112233');

  await app.field('Reward').fill('A free ');
  await savedBy(owner).toMatchObject({ reward_text: 'A free' });
  await expect(app.text(/^Saved$/)).toBeVisible();
  await expect(app.field('Reward')).toHaveValue('A free ');
});

test('offline, Design and the counter display work, say what is unsent, and send it later from any screen', async ({
  app,
  owner,
}) => {
  await saveElsewhere(owner, {
    logo_url: (await uploadPicture(owner, 'logo', makePng(300))).path,
    lat: 1,
    lng: 2,
  });
  await app.openTill(owner);
  await app.tab('Design').click();
  await expect(previewLogo(app)).toHaveAttribute('src', /^data:/);
  app.setNetwork('dead');
  await app.page.reload();
  await expect(app.text('as this device last saw it')).toBeVisible();
  await expect(app.field('Longitude')).toHaveValue('2');
  await app.field('Business name').fill('Brezel Bar');
  await app.field('Reward').fill('A pretzel');
  await app.choice('Berry').click();
  await expect(app.tab('Design')).toHaveAccessibleName(/not saved/);

  const [poster] = await printCounterDisplay(app);
  expect(poster.text).toContain('A pretzel');
  await expect(app.page.locator('iframe')).toHaveAttribute('srcdoc', /<img src="data:/);
  await expect(app.text('not saved yet')).toBeVisible();
  await app.doubleTap(app.button('Open Design'));
  await expect(app.heading('Design')).toBeVisible();
  await app.tab('More').click();
  await app
    .row(/^Sign out(?! other)/)
    .first()
    .click();
  await expect(app.text('Unsaved design edits')).toBeVisible();

  await app.page.goto('/metadata.json');
  await saveElsewhere(owner, { reward_text: 'A newer bun', color_bg: '#112233' });
  app.setNetwork('online');
  await app.page.goto('/scan');
  await savedBy(owner).toMatchObject({ name: 'Brezel Bar', reward_text: 'A newer bun' });
  await app.tab('Design').click();
  await expect(app.row('Keep the saved one').first()).toContainText('A newer bun');
  await app.doubleTap(app.row('Keep the saved one').first());
  await app.doubleTap(app.row("Use this device's"));
  await savedBy(owner).toMatchObject({ reward_text: 'A newer bun', color_bg: '#8A1C4A' });
  await expect(app.tab('Design')).toHaveAccessibleName('Design');
});

test('a change of reward or goal says whom it touches, and a double tap does one thing', async ({
  app,
  owner,
}) => {
  const logo_url = (await uploadPicture(owner, 'logo', makePng(99))).path;
  await saveElsewhere(owner, { logo_url });
  for (const card of [{ stamps: 9, rewards_open: 3 }, { stamps: 8, rewards_open: 1 }, { stamps: 7 }])
    await addCard(owner, card);
  await app.openTill(owner);
  await app.tab('Design').click();
  await app.doubleTap(app.button('Fewer stamps'));
  await app.field('Reward').fill('A bun');
  await expect(app.text('2 customers have a reward waiting')).toBeVisible();
  await expect(app.text('2 cards already have 8 or more stamps')).toBeVisible();
  await savedBy(owner).toMatchObject({ reward_text: 'A bun', stamp_goal: 10 });
  await app.doubleTap(app.button('Keep 10'));
  await app.button('Fewer stamps').click();
  await app.doubleTap(app.button('Lower to 9'));
  await savedBy(owner).toMatchObject({ stamp_goal: 9, logo_url });

  await app.row('Choose a stamp symbol').click();
  await app.choice('pretzel').hover();
  const { y } = await app.choice('pretzel').boundingBox();
  // The form is scrolled so that "Remove logo" lies right behind the symbol.
  const under = await app.page.getByText('Remove logo').evaluate((label, y) => {
    let scroller = label;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    scroller.scrollTop += label.getBoundingClientRect().y - y;
    return label.getBoundingClientRect().y;
  }, y + 17);
  expect(under).toBeCloseTo(y + 17, -1);
  await app.doubleTap(app.choice('pretzel'));
  await savedBy(owner).toMatchObject({ stamp_icon: 'pretzel', logo_url });
  await app.doubleTap(app.row('Remove logo'));
  await savedBy(owner).toMatchObject({ logo_url: null });
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.doubleTap(app.button('Print counter display'));
  await app.doubleTap(app.button('Copy link'));
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(posterUrl(owner));
  await expect(app.page.locator('iframe')).toHaveCount(0);
});

test('a wide picture can be kept whole on a clear ground, or dragged and zoomed to a part of it', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.tab('Design').click();
  await chooseFile(app, 'Add a logo', Buffer.from('No picture'));
  await expect(app.text('could not be read as a picture')).toBeVisible();
  await app.tapAndClose('Close');
  await choosePicture(app, 'Add a logo', stripedPng(4500, 1500));
  await app.doubleTap(app.button('Use as logo'));
  const logo = await savedPicture(owner, 'logo_url');
  expect([logo.width, logo.at(2, 330), logo.at(657, 330), logo.at(330, 200)]).toEqual([660, RED, BLUE, 0]);
  await expect(app.heading('Design')).toBeVisible();

  await choosePicture(app, 'your own stamp image', stripedPng(900, 300));
  await app.button('Zoom in').click();
  const frame = app.page.getByRole('img', { name: 'as cropped' });
  for (let drags = 0; drags < 3; drags++) {
    const { x, y, width } = await frame.boundingBox();
    await app.page.mouse.move(x + width - 20, y + width / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 20, y + width / 2, { steps: 10 });
    await app.page.mouse.up();
  }
  await app.button('Use as stamp').click();
  const stamp = await savedPicture(owner, 'stamp_image_url');
  expect([stamp.width, stamp.at(0, 0), stamp.at(191, 191)]).toEqual([192, BLUE, BLUE]);
});

test('a logo whose upload fails holds up no other edit, outlives a restart, and takes none of the till’s storage', async ({
  app,
  owner,
}) => {
  const stored = () => app.page.evaluate(() => JSON.stringify(localStorage).length);
  await app.openTill(owner);
  await app.page.route('**/functions/v1/pictures/*', (route) => route.abort());
  await app.tab('Design').click();
  const before = await stored();
  await choosePicture(app, 'your own stamp image', makePng(99));
  await app.doubleTap(app.button('Use as stamp'));
  await app.doubleTap(app.button('Discard new stamp'));
  await expect(app.text(/^Saved$/)).toBeVisible();

  await choosePicture(app, 'Add a logo', makePng(660, 660, true));
  await app.button('Use as logo').click();
  await expect(app.text('The new logo has not been sent')).toBeVisible();
  await app.field('Reward').fill('A bun');
  await savedBy(owner).toMatchObject({ reward_text: 'A bun', logo_url: null, color_bg: '#0D2E2A' });
  expect((await stored()) - before).toBeLessThan(1000);

  await app.page.reload();
  await expect(previewLogo(app)).toHaveCount(1);
  await app.page.goto('/metadata.json');
  await app.page.unrouteAll();
  await app.page.goto('/scan');
  expect((await savedPicture(owner, 'logo_url')).width).toBe(660);
});

test('the counter display is one A6 page whose code decodes, with the oddest name and cream on cream', async ({
  app,
}) => {
  const owner = await newShop({ name: '<Tom> & Wilhelmina’s Wholemeal Waffles 🧇' });
  const changes = {
    logo_url: (await uploadPicture(owner, 'logo', makePng(660))).path,
    reward_text: 'Waffles W '.repeat(6),
    color_bg: '#F4EFE6',
  };
  await saveElsewhere(owner, changes);
  await app.openTill(owner);
  const pages = await printCounterDisplay(app);
  writeFileSync('.local/counter-display.png', pages[0].png);
  expect([[...owner.shop.name].length, pages.length]).toEqual([40, 1]);
  expect(pages[0].size).toEqual([expect.closeTo(298, -0.5), expect.closeTo(420, -0.5)]);
  expect(pages[0].text).toMatch(/<Tom> & Wilhelmina[^]*Google Wallet/);
  expect(decodeQr(pages[0].png)).toBe(posterUrl(owner));
  const name = app.page.frameLocator('iframe').locator('h1');
  await expect(name).toHaveCSS('color', 'rgb(0, 0, 0)');
});
