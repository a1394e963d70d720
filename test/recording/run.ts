/** `npm run fixtures` records two shops' database rows and one till's storage, as this release writes them. */
import { chromium } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { exitWith } from '../../dev/plain-error';
import { version } from '../../package.json';
import { launchOptions, prepareBrowser, serveWebBuild } from '../../scripts/web-build';
import { action, addCard, backend, eventually, newId, post, scan, sql } from '../helpers/backend';
import { busyShop } from '../helpers/busy-shop';
import { openDevice } from '../helpers/device';
import { recordRows } from './rows';
import { recordWaitingPasses } from './waiting-passes';

async function main() {
  await prepareBrowser(backend);
  serveWebBuild();
  const { owner, staff, card: anna, purchase, spareCards } = await busyShop();
  for (const { id } of spareCards) await owner.call('remove_card', { card_id: id });
  const [zoe, gone] = [await addCard(owner, { display_name: 'Zoë 🍰' }), await addCard(owner)];
  await owner.call('rename_customer', { card_id: anna.id, display_name: 'Anna' });
  await owner.call('save_design', {
    changes: { reward_text: 'A free bun', lat: 48.8566, lng: 0 },
    editor: 'a',
    edit: 1,
  });
  await owner.call('send_message', { client_id: newId(), text: 'Open on Sunday' });
  await owner.call('create_invite');
  await post('billing', owner.token, { store: 'apple', key: purchase });
  await sql("update subscriptions set period_ends_at = '2999-01-01' where business_id = $1", owner.shop.id);
  await scan(staff, [action('stamp', zoe, { count: 10 })]);

  await sql('update cards set last_stamp_at = null where id = $1', anna.id);

  const browser = await chromium.launch(launchOptions);
  const app = await openDevice(browser);
  await app.openTill(owner);
  app.setNetwork('dead');
  await app.stamp(gone);
  await sql('update cards set deleted = true where id = $1', gone.id);
  app.setNetwork('online');
  await app.text('Needs attention').waitFor();

  await app.tab('Design').click();
  await app.field('Reward').waitFor();
  await app.tab('Scan').click();
  // The server has Anna's stamp and the till does not know it. Zoë's reward has not left the till.
  app.setNetwork('losingReplies');
  await app.stamp(anna);
  await eventually(
    async () => (await sql('select id from cards where id = $1 and stamps = 2', anna.id))[0].id,
  );
  app.setNetwork('dead');
  await app.scan(zoe);
  await app.tapAndClose('Redeem reward');

  await app.tab('Design').click();
  await app.field('Reward').fill('Two buns');
  await app.page.goto('/compose');
  await app.field('Message').fill('Half-written');
  await app.page.goto('/support');
  await app.field('What happened? (optional)').fill('The till is slow');

  const device = await app.page.evaluate(() => Object.fromEntries(Object.entries(localStorage).sort()));
  const session = JSON.parse(device['stampfinch.session']);
  device['stampfinch.session'] = JSON.stringify({
    ...session,
    access_token: 'x',
    refresh_token: 'x',
    expires_at: 1,
  });

  const database = await recordRows(owner.shop.id, anna.id, zoe.id);
  const passes = await recordWaitingPasses();

  mkdirSync(`test/fixtures/${version}`);
  for (const [name, content] of Object.entries({ database, device, passes }))
    writeFileSync(`test/fixtures/${version}/${name}.json`, `${JSON.stringify(content, null, 1)}\n`);
  await browser.close();
  process.exit();
}

main().catch(exitWith);
