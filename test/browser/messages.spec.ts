import { expect, test } from './fixtures';

test('a broadcast whose reply was lost is sent once, and the screen says when the next is possible', async ({
  app,
  owner,
}) => {
  await app.openTill(owner);
  await app.tab('Messages').click();
  await app.button('Compose your first message').click();
  await app.field('Message').fill('🍰'.repeat(151));
  await expect(app.text('Use at most 150 characters. This has 151.')).toBeVisible();
  await app.field('Message').fill('Cake day');
  app.setNetwork('losingReplies');
  await app.button('Send').click();
  await expect(app.text("Can't reach the server")).toBeVisible();
  app.setNetwork('online');
  await app.button('Send').click();
  await expect(app.row('Message all card holders')).toContainText('The next is possible from');
  expect(await owner.call('list_messages')).toMatchObject([{ text: 'Cake day' }]);
});
