import {
  action,
  addCard,
  addCards,
  ago,
  cardRow,
  DAY,
  endTrial,
  eventsOf,
  newStaff,
  scan,
  sql,
} from '../helpers/backend';
import { adjust, offerTo } from '../helpers/mending';
import { expect, test } from './fixtures';

const SEARCH = 'Search by name or card code';

test('Customers pages and searches, and a detail takes a name and an offer', async ({ app, owner }) => {
  await addCards(owner, 70, "'Guest ' || n");
  const card = await addCard(owner, { rewards_open: 2 });
  await scan(owner, [action('stamp', card, { count: 2 })]);
  await app.openTill(owner);
  await app.tab('Customers').click();
  await expect(app.text('71 cards · 2 open rewards')).toBeVisible();
  await app.row(card.code).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.row('Guest 70')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await app.field(SEARCH).fill('Quixote');
  await expect(app.text('No customer matches')).toBeVisible();
  const held = [];
  app.setNetwork((route) => held.push(route));
  await app.field(SEARCH).fill(card.code.toLowerCase());
  await app.page.waitForRequest(/list_customers/);
  expect(await app.text('No customer matches').count()).toBe(0);
  app.setNetwork('online');
  for (const route of held) await route.continue();

  await app.doubleTap(app.row(card.code));
  await expect(app.text('+2 stamps')).toBeVisible();
  await app.field('Name').fill('Jo');
  await app.field('Name').press('Enter');
  await app.button('Edit name').click();
  await app.field('Name').fill(' José ');
  await app.button('Back').click();
  await app.tapAndClose('Cancel');
  await app.doubleTap(app.button('Save name'));
  await expect(app.heading('José')).toBeVisible();
  await app.doubleTap(app.button('Send offer'));
  await app.field('Message').fill('Half price today');
  await app.button('Send').click();
  await expect(app.text('Offer: not in a wallet')).toBeVisible();
  await app.doubleTap(app.button('Get help with this card'));
  await expect(app.page).toHaveURL(`/support?topic=customer&card=${card.code}`);
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.row('José')).toBeVisible();
});

test("staff see a goal that was raised elsewhere, can change nothing, and offline get the till's cards", async ({
  app,
  owner,
}) => {
  const [anna] = [
    await addCard(owner, { display_name: 'Anna', stamps: 9 }),
    await addCard(owner, { display_name: 'Mei' }),
  ];
  await app.openTill(await newStaff(owner));
  await app.tab('Customers').click();
  await expect(app.row('Anna')).toContainText('9 of 10');
  await sql('update businesses set stamp_goal = 14 where id = $1', owner.shop.id);
  await scan(owner, [action('stamp', anna, { count: 2, at: ago(DAY) })]);
  await app.field(SEARCH).fill('an');
  await expect(app.row('Anna')).toContainText('11 of 14');
  await app.row('Anna').click();
  await expect(app.meter('11 of 14')).toBeVisible();
  await expect(app.row(/Correct|Move|Remove|Send offer/).or(app.field('Name'))).toHaveCount(0);
  await app.button('Back').click();
  await app.button('Clear').click();

  await app.tab('Scan').click();
  await app.scan(anna);
  await app.text(/11 of 14/).waitFor();
  app.setNetwork('dead');
  await app.tapAndClose('+1 stamp');
  await app.tab('Customers').click();
  await expect(app.text('This is what this till has stored')).toBeVisible();
  await expect(app.row('Anna')).toContainText('12 of 14');
  await app.field(SEARCH).fill('mei');
  await expect(app.row('Anna')).toHaveCount(0);
  await app.row('Mei').click();
  await expect(app.meter('0 of 14')).toBeVisible();
  await expect(app.text('You are offline')).toBeVisible();

  app.setNetwork('online');
  await expect(app.text('Nothing yet')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('2 cards · 0 open rewards')).toBeVisible();
});

test('a correction shows its result first, and counts once through a lost reply', async ({ app, owner }) => {
  const card = await addCard(owner, { stamps: 8 });
  const stamps = app.field('Stamps to add or take away');
  const preview = app.page.getByRole('status').filter({ hasText: 'Afterwards' });
  await app.openTill(owner);
  await app.scan(card);
  await app.button('Customer details').click();
  await app.doubleTap(app.button('Correct stamps or rewards'));
  await stamps.fill('−9');
  await expect(app.text('The card has only 8 to take away.')).toBeVisible();
  await stamps.fill(' + 3');
  await app.doubleTap(app.button('More stamps'));
  await expect(preview).toContainText('3 of 10 stamps, 1 reward');
  await app.button('Save correction').click();
  await expect(app.text('Say why')).toBeVisible();
  await app.field('Reason').fill('Paper card');
  await app.button('Back').click();
  await app.tapAndClose('Cancel');

  app.setNetwork('losingReplies');
  await app.button('Save correction').click();
  await expect(app.text("Can't reach the server")).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('The correction may have been saved')).toBeVisible();
  await app.tapAndClose('Cancel');
  app.setNetwork('online');
  await scan(owner, [action('stamp', card)]);
  await app.doubleTap(app.button('Save correction'));
  await expect(app.text('Corrected: +5 stamps · Reward earned')).toBeVisible();
  expect(await cardRow(card)).toMatchObject({ stamps: 4, rewards_open: 1 });

  await app.button('Correct stamps or rewards').click();
  await stamps.fill('-4');
  await app.field('Reason').fill('Wrong card');
  await adjust(owner, card, -2);
  await app.button('Save correction').click();
  await expect(app.text('The card has only 2 to take away.')).toBeVisible();
  await endTrial(owner);
  await stamps.fill('1');
  await app.button('Save correction').click();
  await expect(app.button('See plans')).toBeVisible();
});

test('a card is moved to the one just taken, and then removed', async ({ app, owner }) => {
  const old = await addCard(owner, { display_name: 'Anna', stamps: 7, rewards_open: 1 });
  await offerTo(owner, old, 'A free bun');
  await app.openTill(owner);
  await app.tab('Customers').click();
  await app.row('Anna').click();
  await app.doubleTap(app.button('Move to another card'));
  await expect(app.text('No other card yet')).toBeVisible();
  const card = await addCard(owner, { stamps: 4 });
  await app.doubleTap(app.row(card.code));
  await expect(app.page.getByRole('dialog')).toContainText(/7 of 10.*4 of 10.*1 of 10 stamps, 2 rewards/);

  app.setNetwork('losingReplies');
  await app.button('Move').click();
  await expect(app.page.getByRole('alert')).toContainText("Can't reach the server");
  app.setNetwork('online');
  await app.doubleTap(app.button('Move'));
  await app.row(`Moved from card ${old.code}`).click();
  await expect(app.text('This card was replaced')).toBeVisible();
  await app.button('Back').click();

  await app.row(`Moved from card ${old.code}`).waitFor();
  await scan(owner, [action('stamp', card)]);
  await app.doubleTap(app.button('Remove card'));
  await expect(app.text('Anna has 2 stamps, 2 rewards and 1 open offer.')).toBeVisible();
  await app.doubleTap(app.button('Remove for good'));
  await expect(app.text('Its pass no longer works')).toBeVisible();
  expect(await eventsOf(card)).toMatchObject([{ kind: 'move_in' }, { kind: 'stamp' }, { kind: 'remove' }]);
  await app.button('Back').click();
  await expect(app.text('Print your counter display')).toBeVisible();
});

test("the owner's Activity has every till, and a dot until a double has been seen", async ({
  app,
  owner,
}) => {
  const staff = await newStaff(owner);
  const card = await addCard(owner, { display_name: 'Anna', rewards_open: 1 });
  for (const till of [owner, staff]) await scan(till, [action('redeem', card)]);
  await scan(
    staff,
    Array.from({ length: 35 }, () => action('stamp', card, { typed: true })),
  );
  await app.openTill(owner);
  await app.row(/^Activity: /).click();
  await expect(app.row('Handed over twice')).toHaveCount(1);
  await expect(app.row('Typed, not scanned')).toHaveCount(30);
  await app.button('Show more').click();
  await expect(app.row('Typed, not scanned')).toHaveCount(35);
  await app.choice('Owner').click();
  await expect(app.row('Typed, not scanned')).toHaveCount(0);
  await app.doubleTap(app.row('Reward redeemed'));
  await expect(app.heading('Anna')).toBeVisible();
  await app.button('Back').click();
  await app.button('Back').click();
  await expect(app.button('Activity')).toBeVisible();
});
