import { backend, newClient, newShop, sql } from '../helpers/backend';
import { injectFault } from '../helpers/fakes';
import { AGENTS, cardCount, posterUrl } from '../helpers/phone';
import { expect, test } from './fixtures';
import { longNamedShop, openStill } from './review';

test('the enrolment page', async ({ newDevice }) => {
  const { visit } = await openStill(newDevice, { userAgent: AGENTS.inApp });
  const { owner } = await longNamedShop();
  await visit(posterUrl(owner), 'enrol-in-app', 'may not be able to add a card');
  await visit(`${posterUrl(owner)}x`, 'enrol-unknown', 'does not belong to a shop');
});

test('a customer whom Google refused tries again, and later finds their own card', async ({ newDevice }) => {
  const { app, look, visit } = await openStill(newDevice, { userAgent: AGENTS.google });
  const owner = await newShop();
  const lift = await injectFault(owner.shop.id, { status: 500 });
  await visit(posterUrl(owner), 'enrol', 'No app and no sign-up');
  await app.page.getByRole('button', { name: /^Add to/ }).dblclick();
  await look('enrol-refused', 'not in your wallet yet');

  await lift();
  await app.page.getByRole('link', { name: 'Try again' }).click();
  await app.page.waitForURL(/\/save\//);
  expect(await cardCount(owner)).toBe(1);

  await sql('update cards set stamps = 3, rewards_open = 1 where business_id = $1', owner.shop.id);
  await app.page.goto(posterUrl(owner));
  await app.text('New phone?').click();
  await look('enrol-returning', '3 of 10 stamps, and a reward waiting');
});

// Every shop's page shows the badge meanwhile, so this takes Google's, whose button no other file looks for.
test("the operator's badge takes the place of the plain button", async ({ newDevice }) => {
  const badges = newClient(backend.serviceKey).storage.from('badges');
  const { app, visit } = await openStill(newDevice, { userAgent: AGENTS.desktop });
  await badges.upload(
    'google.svg',
    '<svg xmlns="http://www.w3.org/2000/svg" width="110" height="34"><rect width="110" height="34" fill="#888"/></svg>',
    { contentType: 'image/svg+xml' },
  );
  try {
    await visit(posterUrl(await newShop({ stamp_goal: 1 })), 'enrol-badge', 'Not on your phone?');
    await expect(app.page.getByRole('img', { name: 'Add to Google Wallet' })).toHaveJSProperty(
      'naturalWidth',
      110,
    );
    await app.page.getByRole('button', { name: 'Add to Google Wallet' }).click();
    await app.page.waitForURL(/\/save\//);
  } finally {
    await badges.remove(['google.svg']);
  }
});
