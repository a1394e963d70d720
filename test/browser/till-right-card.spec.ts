import { addCard, eventsOf, sql } from '../helpers/backend';
import { expect, test } from './fixtures';
import { holdRequests, namedCards, sheetOf, told } from './till-steps';

test('an open sheet stays its own card’s, and offers to switch to another in view', async ({
  app,
  owner,
}) => {
  const [anna, ben] = await namedCards(owner, { Anna: {}, Ben: {} });
  await app.openTill(owner);
  const release = holdRequests(app);
  const [late] = await namedCards(owner, { Late: {} });
  await app.field('Card code or name').pressSequentially(`${late.code}\n`);
  await expect(app.text('Looking it up')).toBeVisible();
  await app.scan(anna);
  release();
  await app.text(`${late.code} · No visit yet`).waitFor();
  await expect(app.heading('Anna')).toBeVisible();

  await app.holdUp(ben.serial);
  await expect(told(app, 'Another card is in view')).toContainText('Ben');
  await app.doubleTap(app.button('Switch'));
  await app.tapAndClose('+1 stamp');
  await expect.poll(() => eventsOf(ben)).toHaveLength(1);
  expect(await eventsOf(anna)).toEqual([]);
});

test('no button moves as the banner changes', async ({ app, owner }) => {
  const [jose] = await namedCards(owner, { José: { stamps: 9 } });
  const places = () =>
    Promise.all(
      ['Undo', 'Redeem now', 'Turn torch on', 'Counter code'].map((name) => app.button(name).boundingBox()),
    );
  await app.openTill(owner);
  await app.scan(jose);
  const release = holdRequests(app);
  await app.tapAndClose('+1 stamp');
  await app.text('Sending – 1 pending').waitFor();
  const whileSending = await places();
  release();
  await app.text('Online').waitFor();
  expect(await places()).toEqual(whileSending);
});

test('typing opens a card only when it is sure, and lists the best matches first', async ({ app, owner }) => {
  const { id, serial_prefix } = owner.shop;
  await sql(
    "insert into cards (business_id, platform, serial) values ($1, 'apple', $2)",
    id,
    `${serial_prefix}AAAAAAAAAAJ04X7Q`,
  );
  for (const display_name of ['Ann', ...Array(8).fill('Hannah')]) await addCard(owner, { display_name });
  await app.openTill(owner);
  const field = app.field('Card code or name');
  const enter = (text) => field.fill(text).then(() => field.press('Enter'));

  await enter('Jo');
  await expect(told(app, 'No exact match')).toBeVisible();
  await expect(app.row('J04X7Q')).toBeVisible();
  await enter('Quixote');
  await expect(told(app, 'No customer found')).toBeVisible();
  await expect(field).toHaveValue('Quixote');
  await field.fill('Ann');
  await expect(app.row('No visit yet').first()).toContainText(/^AAnn/);
  await expect(app.text('More customers match')).toBeAttached();

  app.setNetwork('dead');
  const enrolledSince = await addCard(owner);
  await app.stamp(enrolledSince);
  await enter(enrolledSince.code);
  await expect(sheetOf(app)).toContainText('Stamp again?');
});
