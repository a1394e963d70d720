import AxeBuilder from '@axe-core/playwright';
import { DEMO_CARDS } from '../../dev/demo';
import { addCard, endTrial, newAccount, newId, newShop, newStaff, post, sql } from '../helpers/backend';
import { AGENTS, posterUrl } from '../helpers/phone';
import { makePng, uploadPicture } from '../helpers/pictures';
import { crash, expect, test } from './fixtures';

const VIEWS = {
  narrow: ['light', { width: 320, height: 568 }],
  tablet: ['dark', { width: 1024, height: 768 }],
  dark: ['dark', { width: 390, height: 844 }],
  light: ['light', { width: 390, height: 844 }],
};

const sticksOut = () =>
  [...document.querySelectorAll('[role=button], input, [dir=auto], p, h1')]
    .filter(
      (element) =>
        !element.closest('[aria-hidden=true]') && element.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((element) => element.textContent);

/** Checks the screen as it stands in each view. With SCREENSHOTS set, it also saves them under .local/screens/. */
async function inspect({ page }, name) {
  await page.mouse.move(0, 0);
  for (const [view, [colorScheme, viewport]] of Object.entries(VIEWS)) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    expect.soft(await page.evaluate(sticksOut), `${name} ${view}`).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `.local/screens/${name}-${view}.png`, animations: 'disabled' });
    if (view !== 'narrow' && view !== 'dark') continue;
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`),
        `${name} ${view}`,
      )
      .toEqual([]);
  }
}

async function openStill(newDevice, options?) {
  const app = await newDevice({ reducedMotion: 'reduce', ...options });
  // Colours would otherwise be measured halfway through their change.
  await app.context.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('* { transition: none !important }');
    document.adoptedStyleSheets = [sheet];
  });
  const look = (name, text) =>
    app
      .text(text)
      .waitFor()
      .then(() => inspect(app, name));
  return { app, look, visit: (path, name, text) => app.page.goto(path).then(() => look(name, text)) };
}

test('before a shop', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice);
  const account = await newAccount();
  await visit('/nowhere', 'not-found', 'No such page');
  await visit('/', 'sign-in', 'Welcome');
  await app.button('Create an account').click();
  await app.button('Create account').click();
  await look('sign-up-errors', 'Use at least 8');
  await app.button('Back to sign-in').click();
  await app.field('E-mail').fill(account.email);
  await app.button('Forgot password?').click();
  await app.button('Send code').click();
  await look('code', 'Check your e-mail');
  await app.page.goto('/');
  await app.signIn(account);
  await look('onboarding', 'Set up your shop');
  await app.choice('Join a shop').click();
  await look('join', 'Join your team');
});

test('the till', async ({ newDevice, owner }) => {
  const { app, look } = await openStill(newDevice);
  const [unnamed, anna, jose, mei] = await Promise.all(DEMO_CARDS.map((card) => addCard(owner, card)));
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
  await app.button('Contact support').click();
  await look('support', 'Reachable');
  await app.text('Did the other scans').scrollIntoViewIfNeeded();
  await look('support-checks', 'Reachable');
  await app.button('Continue on my phone').click();
  await look('support-qr', 'It fills in');
});

test("a new owner's tabs, empty, loading, failing and offline", async ({ newDevice, owner }) => {
  const { app, look, visit } = await openStill(newDevice, { camera: false });
  await app.openTill(owner);
  await look('no-camera', 'Camera access is off');
  await crash(app);
  await look('crash', 'Something went wrong');
  await visit('/customers', 'customers-empty', 'Print your counter display');
  await visit('/messages', 'messages-empty', 'No messages yet');
  await visit('/guide', 'guide', 'Make the card yours');
  await visit('/design', 'design', 'Saved');
  await app.text('no lock screen hint').scrollIntoViewIfNeeded();
  await look('design-lower', 'Saved');
  await app.row('Choose a stamp symbol').click();
  await app.choice('tea').hover();
  await look('symbols', 'Bakery');
  await visit('/more', 'more', '30 trial days left');
  for (const [network, tab, name, text] of [
    ['hanging', 'Design', 'loading', 'Design'],
    ['broken', 'Messages', 'messages-error', 'could not be loaded'],
    ['dead', 'Customers', 'customers-offline', 'You are offline'],
  ]) {
    app.setNetwork(network);
    await app.tab(tab).click();
    await look(name, text);
  }
});

test('a busy shop with the longest names', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice, { userAgent: AGENTS.apple });
  const owner = await newShop({ name: 'Konditorei Wolkenkuckucksheim & Töchter.', stamp_goal: 30 });
  const [logo_url, stamp_image_url] = await Promise.all(
    ['logo', 'stamp'].map(async (kind) => (await uploadPicture(owner, kind, makePng(192))).path),
  );
  const reward_text = 'A slice of Schwarzwälder Kirschtorte and a large filter brew';
  await owner.call('save_design', {
    changes: { logo_url, stamp_image_url, reward_text, color_bg: '#F6CFCB', color_fg: '#4A2C1D' },
    editor: 'a',
    edit: 1,
  });
  for (const card of DEMO_CARDS) await addCard(owner, card);
  const card = await addCard(owner, {
    display_name: 'Maximiliane Wolfeschlegelsteinhausenbergerdorff-Featherstone',
    stamps: 29,
    rewards_open: 12,
  });
  await newStaff(owner, 'The old tablet behind the cake counter 2');
  for (const card_id of [card.id, undefined])
    await post('messages', owner.token, {
      client_id: newId(),
      text: 'Fresh plum cake today. '.repeat(6),
      card_id,
    });

  await app.openTill(owner);
  await app.scan(card);
  await look('card-sheet-long', '12 rewards waiting');
  await app.tapAndClose('Redeem reward');
  await app.button('Account').click();
  await look('account', 'Sign out');
  await app.row('Delete account').click();
  await look('delete-account', 'Delete your account?');
  await visit('/customers', 'customers', 'Anna');
  await visit(`/customer/${card.id}`, 'customer', 'Offer sent');
  await visit('/messages', 'messages', /^To all card holders/);
  await visit('/compose', 'compose', 'The next is possible');
  await visit('/choose-customer', 'choose-customer', 'Anna');
  await visit('/reminder', 'reminder', 'Days of absence');
  await visit('/design', 'design-long', 'Saved');
  await visit('/counter-display', 'counter-display', 'Scan for your stamp card');
  await app.page.goto('/staff');
  await app.button('New invite code').click();
  await look('staff', 'Works once');
  await endTrial(owner);
  await visit('/subscription', 'paywall', 'Trial ended');
  await visit(posterUrl(owner), 'enrol', 'Add to wallet');
  await visit(`${posterUrl(owner)}x`, 'enrol-unknown', 'does not belong to a shop');
});
