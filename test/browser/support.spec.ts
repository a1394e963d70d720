import { addCard, endTrial, newAccount, newStaff, sql } from '../helpers/backend';
import { decodeQr } from '../helpers/pictures';
import { crash, expect, test } from './fixtures';

/** Taps the entry and then the chat button, and gives the text in the link, which must be what was shown. */
async function twoTaps(app, entry) {
  app.chatLinks.length = 0;
  await entry?.click();
  await expect(app.button('Open WhatsApp')).toBeInViewport({ ratio: 1 });
  await app.button('Open WhatsApp').click();
  await expect.poll(() => app.chatLinks).toHaveLength(1);
  const { searchParams } = new URL(app.chatLinks[0]);
  expect(searchParams.get('phone')).toBe('12025550142');
  expect(searchParams.get('text')).toBe(await app.text(/^Stampfinch: /).textContent());
  await expect(app.text('WhatsApp opened.')).toBeVisible();
  return searchParams.get('text');
}

test('signed out, and while setting up', async ({ app }) => {
  await app.page.goto('/');
  expect(await twoTaps(app, app.button('Contact support'))).toMatch(
    /^Stampfinch: Signing in \(SF-\w{6}\)[^]*Role: signed out/,
  );
  await app.button('Back').click();
  await app.signIn(await newAccount());
  await app.heading('Set up your shop').waitFor();
  expect(await twoTaps(app, app.button('Contact support'))).toMatch(/Setting up[^]*Role: no shop yet/);
});

test('an owner, from More, the paywall and a design that was not saved', async ({ app, owner }) => {
  await endTrial(owner);
  await app.openTill(owner);
  await app.tab('More').click();
  expect(await twoTaps(app, app.button('Support'))).toContain(
    `Role: owner\nShop: Corner Café (${owner.shop.id})`,
  );
  await app.button('Renew').click();
  expect(await twoTaps(app, app.button('Contact support'))).toMatch(
    /^Stampfinch: Subscription[^]*Subscription: Trial ended/,
  );

  await app.page.goto('/design');
  await app.field('Reward').waitFor();
  app.setNetwork('broken');
  await app.field('Reward').fill('A free bun');
  expect(await twoTaps(app, app.button('Contact support'))).toMatch(/Card design[^]*Errors: server_error/);
});

test('staff, offline and from a refused scan', async ({ app, owner }) => {
  const card = await addCard(owner, { display_name: 'Private Person' });
  await app.openTill(await newStaff(owner));
  app.setNetwork('dead');
  await sql('update cards set deleted = true where id = $1', card.id);
  await app.stamp(card);
  expect(await twoTaps(app, app.button('Support'))).toMatch(
    /Scanning[^]*Role: staff[^]*Queue: 1 pending since .*offline/,
  );
  await expect(app.text('Not reachable')).toBeVisible();
  await app.button('Send now').click();
  await expect(app.text('Still offline')).toBeVisible();

  app.setNetwork('online');
  await expect(app.text('All sent')).toBeVisible();
  await app.button('Back').click();
  await app.row('Needs attention').click();
  const text = await twoTaps(app, app.button('Contact support'));
  expect(text).toMatch(/Refused: \w{21}, \S+, card_removed/);
  expect(text).not.toMatch(new RegExp(`Private|${card.code}`));
});

test('after a crash', async ({ app, owner }) => {
  await app.openTill(owner);
  await crash(app);
  expect(await twoTaps(app, app.button('Contact support'))).toMatch(
    /App crash[^]*Role: owner[^]*Errors: crash$/,
  );
  await app.button('Back').click();
  await app.button('Try again').click();
  await expect(app.heading('Scan')).toBeVisible();
});

test('words arrive whole, survive a restart, continue on a phone, and stay with their account', async ({
  app,
  owner,
}) => {
  const words = 'A&B #1 + 50%\n🍰 مرحبا 助けて';
  await app.page.goto('/support');
  await app.field('What happened? (optional)').fill(words);
  await app.page.getByRole('switch', { name: 'Include device details' }).click();
  await app.page.reload();
  const text = await twoTaps(app);
  expect(text.replace(/SF-\w+/, '')).toBe(`Stampfinch: Something else ()\n\n${words}`);

  await app.button('It did not open').click();
  await expect(app.text('WhatsApp: +12025550142')).toBeVisible();
  await expect(app.button('Open E-mail')).toBeVisible();
  await app.button('Copy').click();
  expect(await app.page.evaluate('navigator.clipboard.readText()')).toBe(text);

  await app.button('Continue on my phone').click();
  await expect.poll(async () => decodeQr(await app.page.screenshot())).toBe(app.chatLinks[0]);

  await app.page.goto('/');
  await app.openTill(owner);
  await app.button('Support').click();
  await expect(app.field('What happened? (optional)')).toHaveValue('');
});
