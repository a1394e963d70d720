import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { Till } from '@/lib/till/till';
import { connect } from '../../dev/accounts';
import { startStack } from '../../dev/stack';
import { backend, newId, newLogin } from '../helpers/backend';
import { memoryStorage } from '../helpers/memory-storage';
import { verifiedPass } from '../helpers/phone';
import { RELEASES, storedBy } from '../helpers/releases';
import { virtualTime } from '../helpers/virtual-time';
import { PORTS } from '../../dev/ports';

async function restore({ pool }, tables) {
  const connection = await pool.connect();
  // Triggers stay off, so that the rows land exactly as they were written.
  await connection.query('set session_replication_role = replica');
  for (const [name, rows] of Object.entries(tables)) {
    const stored = await connection.query(
      "select string_agg(quote_ident(attname), ',') as names from pg_attribute where attrelid = $1::regclass and attnum > 0 and attgenerated = '' and not attisdropped",
      [name],
    );
    const { names } = stored.rows[0];
    await connection.query(
      `insert into ${name} (${names}) select ${names} from json_populate_recordset(null::${name}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  connection.release(true);
}

describe.each(RELEASES)('data stored by release %s', (release) => {
  const { lastMigration, tables } = storedBy(release, 'database');
  let stack, local, owner;

  beforeAll(async () => {
    const later = readdirSync('supabase/migrations').filter((file) => file > lastMigration);
    const prepare = (copy) => later.forEach((file) => rmSync(`${copy}/migrations/${file}`));
    const secrets = { ...backend.keys, WORKER_SECRET: '' };
    stack = await startStack({ name: 'stored-data', port: PORTS.storedData, reset: true, secrets, prepare });
    local = connect(stack.address);
    owner = await local.signUp(newLogin());
    await restore(
      local,
      JSON.parse(JSON.stringify(tables).replaceAll(tables['public.businesses'][0].owner_id, owner.userId)),
    );
    for (const file of later) await local.pool.query(readFileSync(`supabase/migrations/${file}`, 'utf8'));
  });
  afterAll(() => local.pool.end().then(stack.stop));

  test('the shop is whole', async () => {
    const customers = await owner.call('list_customers');
    expect(customers).toMatchObject([
      { display_name: 'Anna', stamps: 2, rewards_open: 0 },
      { display_name: 'Zoë 🍰', stamps: 0, rewards_open: 1 },
    ]);
    expect(await owner.call('card_history', { card_id: customers[0].id })).toMatchObject([
      { kind: 'stamp', by: 'Owner' },
      { kind: 'offer' },
      { kind: 'stamp', by: 'Front till' },
    ]);
    expect(await owner.call('shop_design')).toMatchObject({
      reward_text: 'A free bun',
      lat: 48.8566,
      lng: 0,
    });
    expect(await owner.call('list_messages')).toMatchObject([{ text: 'Open on Sunday' }, { text: 'Hello' }]);
    expect(await owner.call('list_staff')).toHaveLength(2);
    expect((await owner.call('my_membership')).shop.subscription).toMatchObject({
      status: 'active',
      plan: 'monthly',
    });
  });

  test('a pass in a wallet still opens with its old secret', async () => {
    const { serial, secret } = tables['private.passes'].find(({ visitor }) => visitor);
    const url = `${stack.address.url}/functions/v1/passes/v1/passes/${backend.keys.APPLE_PASS_TYPE_ID}/${serial}`;
    const pass = await verifiedPass(await fetch(url, { headers: { authorization: `ApplePass ${secret}` } }));
    expect(pass.fields).toMatchObject({ stamps: '2 of 10', reward: 'A free bun' });
  });

  test("a till's queue arrives, and the stamp whose reply was lost counts once", async () => {
    const device = storedBy(release, 'device');
    const { member, shop } = JSON.parse(device['account.v1']).membership;
    const till = await Till.open({
      memberId: member.id,
      shop,
      storage: memoryStorage(new Map(Object.entries(device))),
      clock: virtualTime(),
      newId,
      send: async (body) => (await owner.client.functions.invoke('scan', { body })).data,
    });
    expect(till.status).toMatchObject({ pending: 2, needAttention: 1 });
    await till.sync();
    expect(till.status).toMatchObject({ pending: 0, needAttention: 1 });
    expect(
      await local.sql('select display_name, stamps, rewards_open from cards where not deleted order by 1'),
    ).toEqual([
      { display_name: 'Anna', stamps: 2, rewards_open: 0 },
      { display_name: 'Zoë 🍰', stamps: 0, rewards_open: 0 },
    ]);
  });
});
