/** The demo café. Its history goes through the product's own calls, and only the dates are set by hand. */
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { ScanAction } from '@rules/scan-request';
import type { Tables } from '../../types/database';
import type { Local } from '../accounts';
import { type FunctionCalls, newClientId } from './calls';
import { DAYS_OPEN, DEMO_CUSTOMERS, GOAL, timeAgo, visitsOf } from './customers';
import { DEMO_LOGINS } from './logins';

const OWNER_TAKES_OVER_AT = 13;

const tap = (serial: string, at: Date) => ({ client_id: newClientId(), serial, at: at.toISOString() });

async function openCafe({ sql, openShop, hire }: Local, calls: FunctionCalls) {
  const owner = await openShop(DEMO_LOGINS.owner, {
    name: 'Corner Café',
    type: 'cafe',
    stamp_goal: GOAL,
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const staff = await hire(owner, DEMO_LOGINS.staff, 'Front till');

  const customers = await Promise.all(
    DEMO_CUSTOMERS.map(async (customer, i) => {
      const serial = await calls.enrol(owner.shop.enrol_token, i % 3 === 1 ? 'google' : 'apple');
      const { id } = (await sql<Tables<'cards'>>('select id from cards where serial = $1', serial))[0]!;
      if (customer.name) await owner.call('rename_customer', { card_id: id, display_name: customer.name });
      return { ...customer, id, serial };
    }),
  );
  const named = (name: string) => customers.find((customer) => customer.name === name)!;

  const visits = customers.flatMap((customer, i) =>
    visitsOf(customer, i).map(({ at, count, redeems }) => {
      const actions: ScanAction[] = [{ ...tap(customer.serial, at), kind: 'stamp', count }];
      if (redeems) actions.push({ ...tap(customer.serial, new Date(+at + 5000)), kind: 'redeem' });
      return { at, actions, till: at.getHours() < OWNER_TAKES_OVER_AT ? staff : owner };
    }),
  );
  const shifts = groupBy(sortBy(visits, 'at'), ({ at, till }) => `${at.toDateString()} ${till.email}`);
  for (const shift of Object.values(shifts))
    await calls.scan(
      shift[0]!.till,
      shift.flatMap(({ actions }) => actions),
    );

  async function send(at: Date, text: string, card_id?: string) {
    const client_id = newClientId();
    await calls.send(owner, { client_id, text, card_id });
    await calls.runJob('pass-worker');
    await sql('update stamp_events set at = $2 where client_id = $1', client_id, at);
    const dated = 'update messages set created_at = $2, sent_at = $2 where client_id = $1 returning id';
    return (await sql<Tables<'messages'>>(dated, client_id, at))[0]!.id;
  }
  const priya = named('Priya');
  const offer = await send(
    timeAgo(8, 16),
    'Sorry about the wait today. Your next pastry is on us.',
    priya.id,
  );
  await calls.scan(staff, [{ ...tap(priya.serial, timeAgo(6, 9.2)), kind: 'use_offer', offer }]);
  await send(
    timeAgo(3, 15),
    'Happy birthday, Anna! Have a slice of cake with your next coffee.',
    named('Anna').id,
  );
  await send(timeAgo(1, 17.5), 'Cardamom buns are back, warm from 8 every morning this week.');
  await owner.call('save_reminder', {
    enabled: true,
    days: 14,
    text: 'We miss you! Your stamps are waiting.',
  });

  return owner.shop.id;
}

/** Without this, three weeks of scans would look as if a till had held them back until today. */
async function backdate({ sql }: Local, shop: string) {
  await sql("update stamp_events set arrived_at = at + interval '1 second' where business_id = $1", shop);
  await sql(
    `update cards c set created_at = first.at - interval '1 minute'
     from private.lock_ledger($1),
       (select card_id, min(at) as at from stamp_events where business_id = $1 group by card_id) first
     where c.id = first.card_id`,
    shop,
  );
  await sql('update members set created_at = $2 where business_id = $1', shop, timeAgo(DAYS_OPEN, 9));
}

/** Makes the café unless it is there. */
export async function loadDemo(local: Local, calls: FunctionCalls) {
  const { owner, staff } = DEMO_LOGINS;
  const find = () =>
    local.sql<Tables<'businesses'>>(
      'select b.* from businesses b join auth.users u on u.id = b.owner_id where u.email = $1',
      owner.email,
    );

  if (!(await find()).length) {
    await local.sql('delete from auth.users where email in ($1, $2)', owner.email, staff.email);
    await backdate(local, await openCafe(local, calls));
  }
  return (await find())[0]!;
}
