/** Who may do what to one shop. Anything new must get a row here before these pass. */
import { readdirSync } from 'node:fs';
import {
  action,
  ago,
  backend,
  newAccount,
  newClient,
  newId,
  newShop,
  newStaff,
  sql,
} from '../helpers/backend';
import { busyShop } from '../helpers/busy-shop';
import { makePng } from '../helpers/pictures';
import { ourTables, snapshotOf } from '../helpers/snapshot';

const NOBODY = [];
const OWNER = ['owner'];
const MEMBERS = ['staff', 'owner'];
// These act on the caller's own shop, whichever it is.
const ANY_OWNER = ['rival', 'owner'];
const ANY_MEMBER = ['rival', ...MEMBERS];
const NO_SHOP = ['stranger', 'revoked'];
const SIGNED_IN = [...NO_SHOP, ...ANY_MEMBER];
const EVERYONE = ['anonymous', ...SIGNED_IN];

const closed = (...names) => Object.fromEntries(names.map((name) => [name, [NOBODY]]));

/** Who sees the shop's rows. Nobody writes any. */
const TABLES = {
  'public.businesses': [MEMBERS],
  'public.members': [MEMBERS],
  'public.subscriptions': [MEMBERS],
  'public.cards': [MEMBERS],
  'public.stamp_events': [MEMBERS],
  'public.messages': [OWNER],
  ...closed('public.device_registrations', 'private.passes', 'private.pass_jobs', 'private.sweeps'),
  ...closed('private.ledgers', 'private.scan_receipts', 'private.invites', 'private.invite_guesses'),
  ...closed('private.purchases', 'private.closed_shops', 'private.schedule'),
};

const aboutCard =
  (more = {}) =>
  ({ card }) => ({ card_id: card.id, ...more });

const SQL_FUNCTIONS = {
  server_time: [EVERYONE],
  my_membership: [SIGNED_IN],
  scan: [
    ANY_MEMBER,
    ({ card }) => ({ sent_at: ago(0), actions: [action('stamp', card)], look_up: card.serial }),
  ],
  list_customers: [ANY_MEMBER, ({ card }) => ({ search: card.code, code_start: card.code })],
  customer: [MEMBERS, aboutCard()],
  card_history: [MEMBERS, aboutCard()],
  rename_customer: [OWNER, aboutCard({ display_name: 'Anna' })],
  send_message: [OWNER, aboutCard({ client_id: newId(), text: 'Hi' })],
  revoke_member: [OWNER, ({ spare }) => ({ member_id: spare.member.id })],
  owned_business: [ANY_OWNER],
  create_invite: [ANY_OWNER],
  list_staff: [ANY_OWNER],
  list_messages: [ANY_OWNER],
  messaging: [ANY_OWNER],
  shop_design: [ANY_OWNER],
  save_reminder: [ANY_OWNER, () => ({ enabled: false, days: 9, text: 'Hi' })],
  save_design: [
    ANY_OWNER,
    ({ owner }) => ({ changes: { id: owner.shop.id, name: 'Mine' }, editor: 'a', edit: 1 }),
  ],
  ...closed(
    'enrol_design',
    'enrol_card',
    'open_pass',
    'register_device',
    'unregister_device',
    'changed_passes',
  ),
  ...closed('advance_sweep', 'claim_pass_jobs', 'finish_pass_jobs', 'settle_messages', 'tidy_closed_shops'),
  ...closed('queue_reminders', 'record_purchase', 'claim_due_purchases'),
  // Last, since they change who the callers are.
  join_business: [NO_SHOP, () => ({ code: 'AAAAAAAA', device_name: 'Till' })],
  create_business: [NO_SHOP, () => ({ name: 'Mine', type: 'bar' })],
  delete_account: [SIGNED_IN],
};

const json = (body) => ({ method: 'POST', body: JSON.stringify(body) });
const passPath = ({ wallet: { pass } }) => `${pass.passTypeIdentifier}/${pass.serialNumber}`;

const EDGE_FUNCTIONS = [
  [
    'scan',
    ANY_MEMBER,
    ({ card }) => json({ sent_at: ago(0), actions: [action('stamp', card)], look_up: card.code }),
  ],
  ['messages', OWNER, ({ card }) => json({ client_id: newId(), text: 'Hi', card_id: card.id })],
  ['billing', OWNER, ({ purchase }) => json({ store: 'apple', key: purchase })],
  ['pictures/stamp', ANY_OWNER, () => ({ method: 'POST', body: makePng(8) })],
  ['billing/recheck', NOBODY, () => json({})],
  ['pass-worker', NOBODY, () => json({})],
  ['reminders', NOBODY, () => json({})],
  ['enrol/', EVERYONE, ({ owner }) => ({ rest: owner.shop.enrol_token })],
  // A pass opens to its own secret alone.
  [
    'enrol/',
    NOBODY,
    ({ owner, card }) => ({ rest: `${owner.shop.enrol_token}/${card.serial}/${card.serial}` }),
  ],
  ['passes/v1/passes/', NOBODY, (shop) => ({ rest: passPath(shop) })],
  [
    'passes/v1/devices/x/registrations/',
    NOBODY,
    (shop) => ({ rest: passPath(shop), ...json({ pushToken: 'x' }) }),
  ],
  ['passes/v1/devices/y/registrations/', NOBODY, (shop) => ({ rest: passPath(shop), method: 'DELETE' })],
];

const png = [makePng(4), { contentType: 'image/png', upsert: true }];
const STORAGE = {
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

test('every table, SQL function, bucket and Edge Function has a row here', async () => {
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
