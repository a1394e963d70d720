import { action, ago, backend, DAY, eventually, newShop, post, scan, sql } from '../helpers/backend';
import { hurry, injectFault, runScheduled, zoneAt } from '../helpers/fakes';
import { addGoogleCards, deliverAll, drained, lastSent, send, shopWithPasses } from '../helpers/wallets';

const jobsOf = async ({ shop }) =>
  (await sql('select from private.pass_jobs where business_id = $1', shop.id)).length;

test("a message to all does not wait for its own shop's redesign", async () => {
  const owner = await newShop();
  await addGoogleCards(owner, 60);
  await deliverAll(owner);
  await owner.call('save_design', { changes: { color_bg: '#112233' }, editor: 'a', edit: 1 });
  const redesign = hurry(owner);
  await eventually(async () => expect(await jobsOf(owner)).toBeGreaterThan(30));
  await send(owner, 'Today only');
  await eventually(async () => expect((await lastSent(owner)).delivery).toBe('sent'), 30_000);
  expect(await jobsOf(owner)).toBeGreaterThan(12);
  await redesign.then(() => drained(owner, 30_000));
});

test('a visit that an offline till sends after the reminder takes it off', async () => {
  const { owner, apple, google } = await shopWithPasses({ time_zone: zoneAt(12) });
  await owner.call('save_reminder', { enabled: true, days: 7, text: 'We miss you' });
  await sql('update cards set last_visit_at = $2 where business_id = $1', owner.shop.id, ago(8 * DAY));
  await runScheduled('reminders');
  await deliverAll(owner);
  await scan(
    owner,
    [apple, google].map((card) => action('stamp', card, { at: ago(3600_000) })),
  );
  await deliverAll(owner);
  await apple.refresh();
  expect([apple.pass.fields.message, (await google.look()).object.messages]).toEqual(['None right now', []]);
});

test('a run that is already under way retries a refusal that is a minute old', async () => {
  const { owner, google } = await shopWithPasses({ time_zone: zoneAt(12) });
  await owner.call('save_reminder', { enabled: true, days: 7, text: 'We miss you' });
  await sql('update cards set last_visit_at = $2 where id = $1', google.id, ago(8 * DAY));
  await deliverAll(owner);
  const mend = await injectFault(google.serial, { status: 503 });
  await runScheduled('reminders');
  await eventually(async () => expect((await lastSent(owner)).delivery).toBe('retrying'));
  await mend();
  await sql(
    `update private.pass_jobs set due_at = due_at - interval '1 minute' where target = $1`,
    google.serial,
  );
  await post('pass-worker', backend.keys.WORKER_SECRET, { only: 'new' });
  await eventually(async () => expect((await lastSent(owner)).delivery).toBe('sent'));
});
