/** Whatever happens without a tap, no button moves. */
import { ACTIVITY_LIMIT } from '../../lib/till/activity';
import { action, ago, DAY, endTrial, newStaff, scan, sql } from '../helpers/backend';
import { send } from '../helpers/wallets';
import { expect, test } from './fixtures';
import { holdRequests, namedCards, sheetOf, switchStampOnScan } from './till-steps';

/** Looks at these buttons in every frame. The result lists those that have moved or gone since. */
async function watch(buttons) {
  const page = buttons.page();
  // A sheet slides in.
  await buttons.first().hover();
  await buttons.evaluateAll((all) => {
    const placeOf = (button) => JSON.stringify(button.getBoundingClientRect());
    const [places, moved] = [all.map(placeOf), (window.moved = new Set())];
    const look = () => {
      all.forEach(
        (button, i) =>
          placeOf(button) !== places[i] &&
          moved.add(button.ariaLabel ?? button.dataset.testid ?? button.innerText),
      );
      requestAnimationFrame(look);
    };
    look();
  });
  return () => page.evaluate(() => new Promise(requestAnimationFrame).then(() => [...window.moved]));
}

const SIZES = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
  { width: 320, height: 568 },
  { width: 568, height: 320 },
];

for (const viewport of SIZES) {
  test(`on the sheet, at ${viewport.width}×${viewport.height}`, async ({ newDevice, owner }) => {
    const [mei, ben] = await namedCards(owner, { Mei: { stamps: 9 }, Ben: {} });
    for (const text of ['A free bun', 'Half price']) await send(owner, text, mei);
    const app = await newDevice({ viewport });
    await app.openTill(owner);
    let release = holdRequests(app);
    const [bun] = await sql("select id from messages where card_id = $1 and text = 'A free bun'", mei.id);
    await scan(await newStaff(owner), [
      action('stamp', mei),
      action('use_offer', mei, { offer: bun.id }),
      action('stamp', ben),
    ]);
    await send(owner, 'A second cup', mei);
    await owner.call('rename_customer', { card_id: mei.id, display_name: 'Mei Featherstonehaugh-Watanabe' });

    await app.scan(mei);
    const controls = sheetOf(app).getByRole('button').or(app.page.getByTestId('stamp-picker'));
    let moved = await watch(controls);
    await app.holdUp('https://example.com/menu');
    await expect(app.text('Not a card of this business')).toBeInViewport({ ratio: 0.9 });
    release();
    await expect(sheetOf(app)).toContainText(/Reward waiting.*ClosedA free bun.*Half price.*A second cup/);
    await expect(app.button('Mark used').first()).toBeDisabled();
    await expect(app.text('New offer – scroll down to read it')).toBeInViewport({ ratio: 1 });
    await app.holdUp(ben.serial);
    for (const name of ['Switch', 'Close', '+1 stamp'])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    expect(await moved()).toEqual([]);

    // The reward heads the sheet, but a second stamp is still asked about.
    moved = await watch(app.button('Close').or(app.button('Mark used')));
    await app.button('+1 stamp').click();
    for (const part of [app.text('Stamp again?'), app.button('Yes, +1 stamp')])
      await expect(part).toBeInViewport({ ratio: 1 });
    expect(await moved()).toEqual([]);

    await sql('update cards set last_stamp_at = $2 where id = $1', ben.id, ago(DAY));
    release = holdRequests(app);
    await app.button('Switch').click();
    await expect(app.text('Stamp again?')).toBeVisible();
    moved = await watch(controls);
    release();
    await expect(app.text('Stamp again?')).toBeHidden();
    expect(await moved()).toEqual([]);
  });
}

test('as a first offer comes, which can then be used', async ({ app, owner }) => {
  const [anna] = await namedCards(owner, { Anna: {} });
  await app.openTill(owner);
  const release = holdRequests(app);
  await send(owner, 'A free bun', anna);
  await app.scan(anna);
  const moved = await watch(app.page.getByTestId('stamp-picker'));
  release();
  await expect(app.text('New offer – scroll down to read it')).toBeVisible();
  expect(await moved()).toEqual([]);

  await app.tapAndClose('Mark used');
  await expect
    .poll(() => sql('select closed_as from messages where card_id = $1', anna.id))
    .toEqual([{ closed_as: 'used' }]);
});

test('as a new card is loaded, and turns out to have been stamped', async ({ app, owner }) => {
  await app.openTill(owner);
  const release = holdRequests(app);
  const [anna] = await namedCards(owner, { Anna: { stamps: 3, last_stamp_at: ago(0) } });
  await app.scan(anna);
  const moved = await watch(sheetOf(app).getByRole('button'));
  release();
  await expect(app.text('Stamp again?')).toBeVisible();
  await expect(sheetOf(app).getByText('3 of 10 stamps')).toBeInViewport({ ratio: 1 });
  expect(await moved()).toEqual([]);

  // The room that is kept above the sheet is still the scrim.
  await app.page.mouse.click(195, 60);
  await expect(sheetOf(app)).toBeHidden();
});

for (const camera of [true, false]) {
  test(`as a warning comes and a match is stamped, with${camera ? ' a' : ' no'} camera`, async ({
    newDevice,
    owner,
  }) => {
    const [first] = await namedCards(owner, { Johannah: { stamps: 9 }, Shannah: {} });
    const app = await newDevice({ camera, viewport: { width: 320, height: 568 } });
    await app.openTill(owner);
    const release = holdRequests(app);
    await scan(owner, [action('stamp', first)]);
    await endTrial(owner, -3 * DAY);
    // It could be a card code, so the server is asked.
    await app.field('Card code or name').pressSequentially('hannah\n');
    await app.text('Looking it up').waitFor();
    await app.page.waitForTimeout(200);
    const moved = await watch(app.page.getByRole('button'));
    release();
    for (const text of ['No exact match', '3 trial days left']) await expect(app.text(text)).toBeVisible();
    await expect(app.row('Johannah')).toContainText(/0 of 10.*1 reward/);
    expect(await moved()).toEqual([]);
  });
}

test('in Activity, as scans are sent and one is refused', async ({ app, owner }) => {
  const [anna, ben, cem] = await namedCards(owner, { Anna: {}, Ben: {}, Cem: {} });
  await app.openTill(owner);
  app.setNetwork('dead');
  for (const card of [anna, ben, cem]) await app.stamp(card);
  await owner.call('remove_card', { card_id: cem.id });
  await app.button('Activity').click();
  await expect(app.text('3 scans pending')).toBeVisible();
  const undo = app.button('Undo');
  const moved = await watch(app.button('Send now').or(undo.nth(1)).or(undo.nth(2)));
  await app.button('Send now').click();
  await expect(app.text('Still offline')).toBeInViewport();

  app.setNetwork('online');
  await expect(app.text('Card removed')).toBeInViewport();
  for (const text of ['Nothing to send', 'Not counted']) await expect(app.text(text)).toBeVisible();
  await expect(app.text('Still offline')).toBeHidden();
  expect(await moved()).toEqual([]);
  await app.button('Dismiss').click();
  await expect(app.heading('Needs attention')).toBeHidden();
});

test('in Activity, as a queue longer than its list is sent', async ({ app, owner }) => {
  const [anna, ben] = await namedCards(owner, { Anna: {}, Ben: {} });
  await app.openTill(await newStaff(owner));
  await switchStampOnScan(app);
  app.setNetwork('dead');
  await app.holdUp(anna.serial);
  for (let pending = 1; pending < ACTIVITY_LIMIT + 2; pending++) {
    await app.text(`Offline – ${pending} pending`).waitFor();
    await app.button('+1 more').press('Enter');
  }
  await app.holdUp(ben.serial);
  await owner.call('remove_card', { card_id: ben.id });
  await app.row(`Offline – ${ACTIVITY_LIMIT + 3} pending`).click();
  const moved = await watch(app.button('Undo').last());
  const states = app.page.getByText(/^(Pending|Sent|Not counted) ·/);
  await expect(states).toHaveCount(ACTIVITY_LIMIT);

  app.setNetwork('online');
  await expect(states).toContainText(['Not counted', ...Array(ACTIVITY_LIMIT - 1).fill('Sent')]);
  expect(await moved()).toEqual([]);
  await expect(app.text('Needs attention')).toBeInViewport();
});
