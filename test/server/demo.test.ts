import { connect } from '../../dev/accounts';
import { loadDemo } from '../../dev/demo/cafe';
import { functionCalls } from '../../dev/demo/calls';
import { DEMO_CUSTOMERS } from '../../dev/demo/customers';
import { backend } from '../helpers/backend';

const local = connect(backend);
afterAll(() => local.pool.end());

test('the demo café has weeks of history that arrived on time, and is made only once', async () => {
  const shop = await loadDemo(local, functionCalls(backend));
  const ofShop = (columns, table, rest = '') =>
    local.sql(`select ${columns} from ${table} where business_id = $1 ${rest}`, shop.id);
  // Other tests run the reminders of every shop.
  await local.sql('update businesses set reminder_enabled = false where id = $1', shop.id);

  expect(await ofShop('display_name, stamps, rewards_open', 'cards')).toEqual(
    expect.arrayContaining([
      { display_name: 'Anna', stamps: 3, rewards_open: 0 },
      { display_name: 'José', stamps: 9, rewards_open: 0 },
      { display_name: 'Mei', stamps: 6, rewards_open: 1 },
      { display_name: null, stamps: 0, rewards_open: 0 },
    ]),
  );
  const summary = `array_agg(distinct kind::text) as kinds, count(distinct member_id)::int as tills,
    max(at) - min(at) > '18 days' as spread, max(arrived_at - at) < '1 minute' as on_time`;
  expect(await ofShop(summary, 'stamp_events')).toEqual([
    { kinds: ['offer', 'redeem', 'stamp', 'use_offer'], tills: 2, spread: true, on_time: true },
  ]);
  expect(await ofShop('kind, closed_as, told', 'messages', 'order by created_at')).toEqual([
    { kind: 'offer', closed_as: 'used', told: 1 },
    { kind: 'offer', closed_as: null, told: 1 },
    { kind: 'broadcast', closed_as: null, told: DEMO_CUSTOMERS.length },
  ]);

  const events = await ofShop('count(*)', 'stamp_events');
  expect((await loadDemo(local, functionCalls(backend))).id).toBe(shop.id);
  expect(await ofShop('count(*)', 'stamp_events')).toEqual(events);
});
