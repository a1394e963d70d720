/** Who may do what to one shop. Anything new must get a row in calls/ before these pass. */
import { readdirSync } from 'node:fs';
import { backend, newAccount, newClient, newShop, newStaff, sql } from '../helpers/backend';
import { busyShop } from '../helpers/busy-shop';
import { makePng } from '../helpers/pictures';
import { ourTables, snapshotOf } from '../helpers/snapshot';
import { EDGE_FUNCTIONS, SQL_FUNCTIONS, TABLES } from './calls';
import { EVERYONE, MEMBERS, NOBODY } from './calls/who';

const png = [makePng(4), { contentType: 'image/png', upsert: true }];
const STORAGE = {
  badges: {
    add: [
      NOBODY,
      async (bucket) => (await bucket.upload('x.svg', '<svg/>', { contentType: 'image/svg+xml' })).data,
    ],
  },
  pictures: {
    read: [EVERYONE, async (bucket, { logo }) => (await fetch(bucket.getPublicUrl(logo).data.publicUrl)).ok],
    list: [NOBODY, async (bucket, { owner }) => (await bucket.list(owner.shop.id)).data?.length],
    add: [
      NOBODY,
      async (bucket, { owner }) => (await bucket.upload(`${owner.shop.id}/logo-x.png`, ...png)).data,
    ],
    replace: [NOBODY, async (bucket, { logo }) => (await bucket.upload(logo, ...png)).data],
    remove: [NOBODY, async (bucket, { logo }) => (await bucket.remove([logo])).data?.length],
  },
};

let shop, callers;

beforeAll(async () => {
  shop = await busyShop();
  const { owner, staff } = shop;
  const revoked = await newStaff(owner);
  await owner.call('revoke_member', { member_id: revoked.member.id });
  const anonymous = { client: newClient(), token: backend.anonKey };
  callers = { anonymous, stranger: await newAccount(), revoked, rival: await newShop(), staff, owner };
});

/** Who gets an answer. No outsider may learn of the card or change the shop, and no one who is refused may change it. */
async function whoCan(attempt) {
  const able = [];
  for (const [name, caller] of Object.entries(callers)) {
    const before = await snapshotOf(shop.owner);
    const answer = await attempt(caller);
    if (answer) able.push(name);
    const told = JSON.stringify(answer ?? '');
    expect(told).not.toContain(shop.wallet.pass.authenticationToken);
    expect(told).not.toContain(shop.wallet.pushToken);
    if (answer && MEMBERS.includes(name)) continue;
    expect(told).not.toContain(shop.card.serial);
    expect([name, await snapshotOf(shop.owner)]).toEqual([name, before]);
  }
  return able;
}

const ourFunctions = () =>
  sql(`select nspname as schema, proname as name,
         has_function_privilege('anon', p.oid, 'execute') or has_function_privilege('authenticated', p.oid, 'execute') callable
       from pg_proc p join pg_namespace n on n.oid = pronamespace
       where nspname in ('public', 'private') and proname !~ '^_' order by proname`);

test('every table, SQL function, bucket and Edge Function has a row', async () => {
  const same = (found, listed) => expect(new Set(found)).toEqual(new Set(listed));
  const names = (rows) => rows.map(({ name }) => name);
  const functions = await ourFunctions();
  same(await ourTables(), Object.keys(TABLES));
  same(names(functions.filter(({ schema }) => schema === 'public')), Object.keys(SQL_FUNCTIONS));
  same(names(functions.filter((f) => f.schema === 'private' && f.callable)), ['caller', 'calling_owner']);
  same(names(await sql('select name from storage.buckets')), Object.keys(STORAGE));
  same(
    readdirSync('supabase/functions').filter(
      (name) => !['_shared', 'deno.json'].includes(name) && name[0] !== '.',
    ),
    EDGE_FUNCTIONS.map(([path]) => path.split('/')[0]),
  );
});

test.each(Object.entries(TABLES))('table %s', async (name, [readers]) => {
  const [schema, table] = name.split('.');
  const [{ guarded, writable, row }] = await sql(
    `select relrowsecurity guarded, (select to_jsonb(t) from ${name} t where t::text ~ $2 limit 1) as row,
       (select bool_or(has_any_column_privilege(role, oid, 'insert, update') or has_table_privilege(role, oid, 'delete, truncate'))
        from unnest(array['anon', 'authenticated']) role) writable
     from pg_class where oid = $1::regclass`,
    name,
    `${shop.owner.shop.id}|${shop.card.id}`,
  );
  expect({ guarded, writable }).toEqual({ guarded: true, writable: false });

  const key = row?.id ? { id: row.id } : { business_id: shop.owner.shop.id };
  const tries = (query) =>
    whoCan(async ({ client }) => (await query(client.schema(schema).from(table))).data?.[0]);
  expect(await tries((rows) => rows.select().match(key))).toEqual(readers);
  expect(await tries((rows) => rows.upsert(row ?? key).select())).toEqual(NOBODY);
  expect(await tries((rows) => rows.update(key).match(key).select())).toEqual(NOBODY);
  expect(await tries((rows) => rows.delete().match(key).select())).toEqual(NOBODY);
});

test('a revoked member is told so, never given an empty list', async () => {
  const { client } = callers.revoked;
  for (const request of [
    client.from('cards').select(),
    client.rpc('list_customers'),
    client.rpc('messaging'),
  ])
    expect((await request).error.message).toBe('revoked');
});

describe.each(Object.entries(STORAGE))('bucket %s', (bucket, rows) => {
  test.each(Object.entries(rows))('%s', async (_, [allowed, attempt]) => {
    expect(await whoCan(({ client }) => attempt(client.storage.from(bucket), shop))).toEqual(allowed);
  });
});

test.each(EDGE_FUNCTIONS)('Edge Function %s: %j', async (path, allowed, request) => {
  const able = await whoCan(async ({ token }) => {
    const { rest = '', ...init } = request(shop);
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(`${backend.url}/functions/v1/${path}${rest}`, { ...init, headers });
    expect(response.status).toBeLessThan(500);
    return response.ok && [await response.text()];
  });
  expect(able).toEqual(allowed);
});

test.each(Object.entries(SQL_FUNCTIONS))('SQL function %s', async (name, [allowed, args]) => {
  const { callable } = (await ourFunctions()).find((found) => found.name === name);
  expect(callable).toBe(allowed !== NOBODY);
  const able = await whoCan(async ({ client }) => {
    const { data, error } = await client.rpc(name, args?.(shop));
    return !error && [data];
  });
  expect(able).toEqual(allowed);
});
