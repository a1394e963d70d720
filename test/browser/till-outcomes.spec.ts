import {
  action,
  cardRow,
  DAY,
  endTrial,
  eventsOf,
  newId,
  newShop,
  newStaff,
  post,
  scan,
  sql,
} from '../helpers/backend';
import { outboxPrefix } from '../../lib/till/keys';
import { backUp } from '../helpers/backup';
import { posterUrl } from '../helpers/phone';
import { expect, test } from './fixtures';
import { holdRequests, namedCards, told } from './till-steps';

const setGoal = (owner, stamp_goal) =>
  sql('update businesses set stamp_goal = $2 where id = $1', owner.shop.id, stamp_goal);

async function reconnect(app) {
  await app.text('Offline').waitFor();
  app.setNetwork('online');
  await expect(app.text('pending')).toBeHidden();
}

test('what was undone raises no alarm when the server refuses it', async ({ app, owner }) => {
  const [mei, anna] = await namedCards(owner, { Mei: { rewards_open: 1 }, Anna: {} });
  await app.openTill(await newStaff(owner));
  app.setNetwork('dead');
  await endTrial(owner);
  for (const [card, button] of [
    [mei, 'Redeem reward'],
    [anna, '+1 stamp'],
  ]) {
    await app.scan(card);
    await app.tapAndClose(button);
    await app.button('Undo').click();
  }
  await scan(owner, [action('redeem', mei)]);
  await app.text('Offline – 4 pending').waitFor();
  await reconnect(app);
  await app.button('Activity').click();
  await expect(app.text('No scans yet')).toBeVisible();
  expect(await owner.call('card_history', { card_id: mei.id })).toMatchObject([{ kind: 'redeem' }]);
});

for (const [cause, change] of [
  ['The subscription had ended', (owner) => endTrial(owner)],
  ['The stamp goal had been raised', (owner) => setGoal(owner, 12)],
]) {
  test(`a reward that a card did not earn after all names the cause: ${cause}`, async ({ app, owner }) => {
    const [jose] = await namedCards(owner, { José: { stamps: 9 } });
    await app.openTill(await newStaff(owner));
    app.setNetwork('dead');
    await change(owner);
    await app.stamp(jose);
    await app.button('Redeem now').click();
    await told(app, 'Reward redeemed').waitFor();
    await reconnect(app);
    await expect(told(app, 'José')).toContainText(cause);
    await app.row('Needs attention: 1 scan').click();
    if (cause.includes('goal')) return expect(app.button('Give again')).toHaveCount(0);

    await endTrial(owner, -30 * DAY);
    await app.button('Give again').click();
    await expect.poll(() => eventsOf(jose)).toHaveLength(2);
    expect(await cardRow(jose)).toMatchObject({ stamps: 0, rewards_open: 0 });
  });
}

test("a confirmation corrects itself for another till's stamp, and Activity shows its Undo", async ({
  app,
  owner,
}) => {
  const [jose] = await namedCards(owner, { José: { stamps: 8 } });
  await app.openTill(await newStaff(owner));
  const release = holdRequests(app);
  await scan(owner, [action('stamp', jose)]);
  await app.stamp(jose);
  await expect(told(app, 'José')).toContainText('9 of 10');
  await app.button('Undo').hover();
  const undoPlace = await app.button('Undo').boundingBox();
  release();
  await expect(told(app, 'José')).toContainText(/Card full!.*Another till stamped it/s);
  await expect(app.button('Redeem now')).toBeEnabled();
  expect(await app.button('Undo').boundingBox()).toEqual(undoPlace);

  await app.button('Undo').click();
  await expect(told(app, 'Undone')).toContainText('9 of 10');
  await app.button('Activity').click();
  for (const row of ['Took back: +1 stamp', '+1 stamp, undone']) await expect(app.text(row)).toBeVisible();
});

test('"Card full!" stays readable over a search, the counter code and the next sheet', async ({
  app,
  owner,
}) => {
  const [jose, ...others] = await namedCards(owner, {
    José: { stamps: 9 },
    ...Object.fromEntries([...'BCDEFGHJ'].map((letter) => [`Anna ${letter}`, {}])),
  });
  // Playwright refuses to point at what something else covers.
  const readIt = () => app.text('Card full!').hover({ timeout: 3000 });
  await app.openTill(owner);
  await app.field('Card code or name').fill('anna');
  await app.scan(jose);
  await app.holdUp(posterUrl(owner));
  await app.tapAndClose('+1 stamp');
  await app.page.waitForTimeout(1000);
  await readIt();
  await app.scan(others[0]);
  await readIt();
});

test('a wrong clock and a failed write leave the till right after a restart', async ({ app, owner }) => {
  const [anna] = await namedCards(owner, { Anna: { stamps: 3 } });
  await app.page.goto('/');
  await app.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (!key.includes('.roster.')) return setItem.call(this, key, value);
      Storage.prototype.setItem = setItem;
      throw new Error('Disk full');
    };
  });
  await app.signIn(await newStaff(owner));
  await app.scan(anna);
  await app.page.waitForFunction(() => JSON.stringify(localStorage).includes('Anna'));

  app.setNetwork('dead');
  await app.page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() - 1e11;
  });
  await app.tapAndClose('+1 stamp');
  await app.page.reload();
  await app.scan(anna);
  await expect(app.meter('4 of 10')).toBeVisible();
  await app.tapAndClose('Close');
  await reconnect(app);
  await app.button('Activity').click();
  await expect(app.text('Sent ·')).toContainText(String(new Date().getFullYear()));
  expect(Date.now() - (await eventsOf(anna))[0].at).toBeLessThan(DAY / 24);
});

test('after a restored backup the till shows what the server has', async ({ app, owner }) => {
  const [anna, ben] = await namedCards(owner, { Anna: {}, Ben: {} });
  const restore = await backUp(owner);
  await scan(owner, [action('stamp', anna, { count: 5 })]);
  await app.openTill(owner);
  await app.field('Card code or name').fill('Anna');
  await expect(app.row('Anna')).toContainText('5 of 10');

  await restore();
  for (let i = 0; i < 3; i++) await scan(owner, [action('stamp', ben)]);
  await app.scan(ben);
  await app.tapAndClose('Close');
  await expect(app.row('Anna')).toContainText('0 of 10');
});

test('a card above a lowered goal shows and keeps every stamp', async ({ app }) => {
  const owner = await newShop({ stamp_goal: 12 });
  const [anna] = await namedCards(owner, { Anna: { stamps: 11 } });
  await setGoal(owner, 5);
  await app.openTill(owner);
  await app.scan(anna);
  await expect(app.meter('11 of 5')).toBeVisible();
  await app.tapAndClose('+1 stamp');
  await expect(told(app, 'Card full!')).toContainText('2 rewards waiting');
  await app.field('Card code or name').fill('Anna');
  await expect(app.row('2 rewards')).toContainText('2 of 5');
});

test('a refusal holds up no other scan, and a double tap in Activity reaches one row', async ({
  app,
  owner,
}) => {
  const [mei, anna, ben] = await namedCards(owner, { Mei: {}, Anna: {}, Ben: {} });
  const staff = await newStaff(owner);
  await app.openTill(staff);
  app.setNetwork('dead');
  for (const card of [anna, ben]) await app.stamp(card);
  // Two stamps whose ids were already used by offers.
  for (const [order, client_id] of [newId(), newId()].entries()) {
    await post('messages', owner.token, { client_id, text: 'A free bun', card_id: mei.id });
    const entry = JSON.stringify({ order: -order, action: action('stamp', mei, { client_id, count: 1 }) });
    await app.page.evaluate(
      (pair) => localStorage.setItem(...pair),
      [outboxPrefix(staff.member.id) + client_id, entry],
    );
  }
  await app.page.reload();
  await reconnect(app);

  await app.row('Needs attention: 2 scans').click();
  await app.doubleTap(app.button('Dismiss').first());
  await expect(app.button('Dismiss')).toHaveCount(1);
  await app.doubleTap(app.button('Undo').first());
  await expect.poll(() => eventsOf(ben)).toHaveLength(2);
  await expect(app.button('Undo')).toHaveCount(1);
  expect(await eventsOf(anna)).toHaveLength(1);
});
