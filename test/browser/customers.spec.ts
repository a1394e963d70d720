import { action, addCard, addCards, scan } from '../helpers/backend';
import { expect, test } from './fixtures';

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
