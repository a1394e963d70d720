import { addCard, cardRow, endTrial, eventsOf, newShop, newStaff, sql } from '../helpers/backend';
import { posterUrl } from '../helpers/phone';
import { expect, test } from './fixtures';

const editSession = (app, change) =>
  app.page.evaluate((fields) => {
    localStorage['stampfinch.session'] = JSON.stringify({
      ...JSON.parse(localStorage['stampfinch.session']),
      ...fields,
    });
  }, change);

test('a held code opens one sheet, a double tap makes one action, and Undo takes it back', async ({
  app,
  owner,
}) => {
  const card = await addCard(owner, { stamps: 8 });
  await app.openTill(owner);
  await app.holdUp(card.serial);
  await app.button('More stamps').click({ clickCount: 2 });
  await app.button('+3 stamps').dblclick();
  await expect(app.button('Redeem now')).toBeVisible();
  await app.page.waitForTimeout(2500);
  await expect(app.page.getByRole('dialog')).toHaveCount(0, { timeout: 1 });

  await app.button('Undo').click();
  await expect.poll(() => eventsOf(card)).toMatchObject([{ delta: 3 }, { delta: -3 }]);
  await expect(app.page.getByRole('alert')).toContainText('8 of 10');
});

test('other codes are named for what they are, and the camera stops with the tab', async ({ app, owner }) => {
  const [removed, foreign, ours] = [
    await addCard(owner, { deleted: true }),
    await addCard(await newShop()),
    await addCard(owner),
  ];
  await app.openTill(owner);
  for (const [code, message] of [
    [foreign.serial, 'Not a card of this business'],
    [removed.serial, 'Card removed'],
    ['WIFI:S:Cafe;T:WPA;P:secret;;', 'Not a card of this business'],
    [posterUrl(owner), 'That is your counter code'],
  ]) {
    await app.holdUp(code);
    await expect(app.text(message)).toBeVisible();
  }
  await app.tab('Customers').click();
  await expect.poll(() => app.page.evaluate('cameraIsOn()')).toBe(false);
  await app.tab('Scan').click();
  await app.scan(ours);
});

test('with no camera, a code, a name or a whole serial finds the card', async ({ newDevice, owner }) => {
  const cards = [
    await addCard(owner),
    await addCard(owner, { display_name: 'Zoë Müller' }),
    await addCard(owner),
  ];
  const app = await newDevice({ camera: false });
  await app.openTill(owner);
  await app.button('Open settings').click();
  await expect(app.text('beside the address bar')).toBeVisible();

  const field = app.field('Card code or name');
  for (const typed of [
    ` ${cards[0].code.toLowerCase().replace(/^.../, '$&-')}`,
    'zoe  MULL',
    cards[2].serial,
  ]) {
    await field.pressSequentially(`${typed}\n`);
    await app.tapAndClose('+1 stamp');
  }
  for (const card of cards) await expect.poll(() => eventsOf(card)).toHaveLength(1);
});

for (const network of ['dead', 'hanging', 'loginPage', 'rateLimited']) {
  test(`a cold start with an expired token keeps the till working and signed in: ${network}`, async ({
    app,
    owner,
  }) => {
    const known = await addCard(owner, { stamps: 3 });
    await app.openTill(owner);
    app.setNetwork(network);
    await app.stamp(known);

    await editSession(app, { expires_at: 1 });
    await app.page.reload();
    const enrolledSince = await addCard(owner);
    await app.scan(enrolledSince);
    await expect(app.text('New card')).toBeVisible();
    await app.tapAndClose('+1 stamp');
    await app.scan(known);
    await expect(app.meter('4 of 10')).toBeVisible();
    await app.page.keyboard.press('Escape');
    await expect(app.text('2 pending')).toBeVisible();

    app.setNetwork('online');
    if (network === 'hanging') await app.page.evaluate("dispatchEvent(new Event('online'))");
    await expect(app.text('pending')).toBeHidden();
    expect([(await cardRow(known)).stamps, (await cardRow(enrolledSince)).stamps]).toEqual([4, 1]);
  });
}

test('a refused token is refreshed, and an ended session keeps its scans', async ({ app, owner }) => {
  const cards = [await addCard(owner), await addCard(owner)];
  await app.openTill(owner);
  const access_token = `${owner.token.slice(0, -8)}AAAAAAAA`;
  await editSession(app, { access_token });
  await app.stamp(cards[0]);
  await expect.poll(() => eventsOf(cards[0])).toHaveLength(1);

  app.setNetwork('dead');
  await app.stamp(cards[1]);
  await editSession(app, { access_token, refresh_token: 'withdrawn' });
  app.setNetwork('online');
  await expect(app.text('Your session has ended')).toBeVisible();
  await app.signIn(owner);
  await expect.poll(() => eventsOf(cards[1])).toHaveLength(1);
});

test('two offline tills redeem one reward: the first counts, and the second and the owner are told', async ({
  app,
  owner,
  newDevice,
}) => {
  const card = await addCard(owner, { rewards_open: 1, display_name: 'Mei' });
  const second = await newDevice();
  for (const [till, member] of [
    [app, owner],
    [second, await newStaff(owner)],
  ]) {
    await till.openTill(member);
    till.setNetwork('dead');
    await till.scan(card);
    await till.tapAndClose('Redeem reward');
  }
  app.setNetwork('online');
  await expect.poll(() => eventsOf(card)).toHaveLength(1);
  second.setNetwork('online');
  await expect(second.page.getByRole('alert')).toContainText('No reward left on this card');

  await second.page.reload();
  await second.row('Needs attention: 1 scan').click();
  await expect(second.text('Mei · Redeem reward')).toBeVisible();
  await second.button('Dismiss').click();
  await expect(second.text('No scans yet')).toBeVisible();

  await app.page.goto(`/customer/${card.id}`);
  await expect(app.text('Redeemed, but no reward was left')).toBeVisible();
  expect((await cardRow(card)).rewards_open).toBe(0);
});

test('a stamp refused for the subscription can be given again once it is renewed', async ({ app, owner }) => {
  const card = await addCard(owner);
  await app.openTill(await newStaff(owner));
  app.setNetwork('dead');
  await endTrial(owner);
  await app.stamp(card);
  app.setNetwork('online');
  await app.row('Needs attention').click();
  await app.button('Give again').click();
  await expect(app.text('Ask the owner to renew')).toBeVisible();

  await sql("update subscriptions set status = 'active' where business_id = $1", owner.shop.id);
  await app.button('Back').click();
  await app.button('Give again').click();
  await expect.poll(() => eventsOf(card)).toHaveLength(1);
  await expect(app.heading('Needs attention')).toBeHidden();
});

test("unsent scans wait for their own account, and a revoked member's are counted out", async ({
  app,
  owner,
}) => {
  const [card, other] = [await addCard(owner, { display_name: 'Private Person' }), await addCard(owner)];
  const staff = await newStaff(owner);
  const signOut = async (answer) => {
    await app.button('Account').click();
    await app.row(owner.email).click();
    await app.button(answer).click();
  };
  await app.openTill(owner);
  app.setNetwork('dead');
  await app.stamp(card);
  await signOut('Sign out anyway');
  await expect(app.text('1 unsent scan on this device')).toBeVisible();
  expect(await app.page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/Private Person|access_token/);

  app.setNetwork('online');
  await app.openTill(staff);
  app.setNetwork('dead');
  await app.stamp(other);
  await expect(app.text('Offline – 1 pending')).toBeVisible();
  await owner.call('revoke_member', { member_id: staff.member.id });
  app.setNetwork('online');
  await expect(app.text('1 scan could not be sent')).toBeVisible();
  expect(await eventsOf(card)).toEqual([]);

  await app.openTill(owner);
  await expect.poll(() => eventsOf(card)).toMatchObject([{ member_id: owner.member.id }]);
  expect(await eventsOf(other)).toEqual([]);
  await expect.poll(() => app.page.evaluate('Object.keys(localStorage).join()')).not.toContain('outbox');
  await Promise.all([app.page.waitForResponse(/logout\?scope=local/), signOut('Sign out')]);
  expect((await owner.client.auth.refreshSession()).error).toBeNull();
});
