/** Each trouble is brought about for real, on the smallest screen. */
import { action, addCard, backend, cardRow, endTrial, eventually, newStaff, scan } from '../helpers/backend';
import { injectFault } from '../helpers/fakes';
import { withFunction } from '../helpers/lone-function';
import { addToAppleWallet, posterUrl } from '../helpers/phone';
import { runSupport } from '../helpers/support';
import { expect, test as base } from './fixtures';
import { chatMessage, qrMessage, words } from './support';

const SMALL = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };
const test = base.extend({ app: async ({ newDevice }, provide) => provide(await newDevice(SMALL)) });

const onlyScan = (answer) => (route) =>
  route.request().url().endsWith('/functions/v1/scan') ? answer(route) : route.continue();

/** The first screen names the cause with its fix. So does the command, from the message and from its QR form. */
async function expectCause(app, title, fix, verdict) {
  await expect(app.text(title)).toBeInViewport({ ratio: 1 });
  if (fix) await expect(app.button(fix)).toBeInViewport({ ratio: 1 });
  if (process.env.SCREENSHOTS)
    await app.page.screenshot({
      path: `.local/screens/support-cause-${test.info().title.replaceAll(' ', '-')}.png`,
    });
  const messages = [await chatMessage(app), await qrMessage(app)];
  for (const answer of await Promise.all(messages.map((message) => runSupport(message, backend))))
    expect(answer).toEqual({ status: 0, printed: expect.stringMatching(verdict), errors: '' });
  return messages;
}

async function askAbout(app, owner, card) {
  await app.openTill(owner);
  await app.tab('Customers').click();
  await app.row(card.display_name ?? card.code).click();
  await app.doubleTap(app.row('Get help with this card'));
}

test('a healthy device', async ({ app, owner }) => {
  await askAbout(app, owner, await cardRow(await addToAppleWallet(posterUrl(owner))));
  await expectCause(
    app,
    'No problem found',
    null,
    /found: nothing\n[^]*Pass: apple, update[^]*No fault found/,
  );
});

test('no network', async ({ app, owner }) => {
  const card = await addCard(owner);
  await app.openTill(owner);
  app.setNetwork('dead');
  await app.stamp(card);
  await app.button('Support').click();
  await expectCause(
    app,
    'No internet connection',
    'Send now',
    /1 scan waiting[^]*Likely cause: .*no network/,
  );

  await app.button('Send now').click();
  await expect(app.text('No change yet')).toBeVisible();
  app.setNetwork('online');
  await expect(app.text('No problem found')).toBeVisible();
});

test('a Wi-Fi login page', async ({ app, owner }) => {
  await app.openTill(owner);
  app.setNetwork('loginPage');
  await app.button('Support').click();
  await expectCause(app, 'The Wi-Fi wants a login', 'Check again', /Likely cause: A Wi-Fi login page/);
});

test('a failing server', async ({ app, owner }) => {
  await app.openTill(owner);
  app.setNetwork(
    onlyScan((route) =>
      route.fulfill({
        status: 502,
        headers: { 'access-control-allow-origin': '*' },
        body: '<h1>Bad gateway</h1>',
      }),
    ),
  );
  await app.button('Support').click();
  await expectCause(app, 'Our server has a problem', 'Check again', /Likely cause: The server was failing/);
});

test('an app that is too old', async ({ app, owner }) => {
  await app.openTill(owner);
  await withFunction('scan', { ...backend.keys, MIN_APP_VERSION: '99.0.0' }, async (url) => {
    app.setNetwork(onlyScan((route) => route.continue({ url })));
    await app.button('Support').click();
    await expectCause(app, 'This app is too old', 'Check again', /Likely cause: The app is too old/);
  });
});

test('camera denied', async ({ newDevice, owner }) => {
  const app = await newDevice({ ...SMALL, camera: false });
  await app.openTill(owner);
  await app.button('Support').click();
  await expectCause(app, 'The camera is not allowed', 'Open settings', /Likely cause: The camera is denied/);
});

test('storage full', async ({ app, owner }) => {
  await app.openTill(owner);
  await app.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('photos', (localStorage.getItem('photos') ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await app.button('Support').click();
  await expectCause(app, "This device's storage is full", 'Check again', /Likely cause: .*storage is full/);
  await words(app).fill('Nothing is stored');
  expect(await chatMessage(app)).toContain('Nothing is stored');

  await app.page.evaluate(() => localStorage.removeItem('photos'));
  await app.button('Check again').click();
  await expect(app.text('No problem found')).toBeVisible();
});

test('a wrong clock', async ({ app, owner }) => {
  await app.page.addInitScript('{ const { now } = Date; Date.now = () => now() - 3 * 3_600_000; }');
  await app.openTill(owner);
  await app.button('Support').click();
  await expectCause(app, 'The clock is 3 hours behind', 'Check again', /Likely cause: .*clock is wrong/);
});

test('an ended subscription', async ({ app, owner }) => {
  await app.openTill(await newStaff(owner));
  await endTrial(owner);
  await app.button('Support').click();
  await expect(app.text('This takes the owner')).toBeInViewport();
  await expectCause(
    app,
    'The trial has ended',
    null,
    /Trial ended[^]*Likely cause: The subscription has ended/,
  );
});

test('a revoked device', async ({ app, owner }) => {
  const staff = await newStaff(owner);
  await app.openTill(staff);
  await app.button('Support').click();
  await words(app).fill('It keeps asking');
  await owner.call('revoke_member', { member_id: staff.member.id });
  const messages = await expectCause(
    app,
    "This device's access was removed",
    'Go to sign-in',
    /Front till: staff, revoked.*named in the message[^]*Likely cause: .*access was removed/,
  );
  for (const message of messages) expect(message).toContain('It keeps asking');

  await app.page.reload();
  await expect(words(app)).toHaveValue('');
  expect(await chatMessage(app)).toMatch(/Till: Front till[^]*Found: revoked/);
  await words(app).fill('One more thing');
  await app.doubleTap(app.button('Go to sign-in'));
  await app.button('Discard message').click();
  await expect(app.field('Password')).toBeVisible();
});

test('a reward handed over twice', async ({ app, owner }) => {
  const card = await addCard(owner, { rewards_open: 1, display_name: 'Private Person' });
  await app.openTill(await newStaff(owner));
  app.setNetwork('dead');
  await scan(owner, [action('redeem', card)]);
  await app.scan(card);
  await app.tapAndClose('Redeem reward');
  app.setNetwork('online');
  await app.button('Support').click();
  const messages = await expectCause(
    app,
    'No reward left on this card',
    'Open Activity',
    /Handed over twice[^]*Likely cause: A reward or offer was handed over twice/,
  );
  expect(messages[0]).toContain(`no_reward, card ${card.code}`);
  expect(messages.join()).not.toMatch(new RegExp(`Private|${card.serial}`));
});

test('a wallet refusing updates', async ({ app, owner }) => {
  const wallet = await addToAppleWallet(posterUrl(owner));
  const card = await cardRow(wallet);
  const mend = await injectFault(wallet.pushToken, { status: 403, body: { reason: 'BadCertificate' } });
  await scan(owner, [action('stamp', card)]);
  await eventually(async () =>
    expect((await owner.call('card_pass', { card_id: card.id })).answer).toBeTruthy(),
  );
  await askAbout(app, owner, card);
  await expectCause(
    app,
    'The wallet is refusing updates',
    null,
    /403 BadCertificate[^]*Likely cause: The wallet is refusing/,
  );
  await mend();
});

test('a pass that is in no wallet', async ({ app, owner }) => {
  const card = await addCard(owner, { display_name: 'Private Person' });
  await askAbout(app, owner, card);
  const messages = await expectCause(
    app,
    'This pass is in no wallet',
    'Show the counter code',
    /Likely cause: The pass is in no wallet/,
  );
  expect(messages[0]).toContain(`Card: ${card.code}\nPass: apple, in no wallet`);
  expect(messages.join()).not.toMatch(new RegExp(`Private|${card.serial}`));

  await app.button('They have two cards').click();
  await app.button('Open this card').click();
  await expect(app.button('Move to another card')).toBeVisible();
});
