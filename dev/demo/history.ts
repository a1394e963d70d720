/** The demo café's past. It goes through the product's own calls, and only the dates are set by hand. */
import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds } from 'date-fns';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { ScanAction } from '@rules/scan-request';
import type { Tables } from '../../types/database';
import type { Local } from '../accounts';
import { type Caller, type FunctionCalls, newClientId } from './calls';
import { DAYS_OPEN, type DemoCustomer, timeAgo, visitsOf } from './customers';

const OWNER_TAKES_OVER_AT = 13;

interface Cafe {
  id: string;
  owner: Caller;
  staff: Caller;
  customers: (DemoCustomer & { id: string; serial: string })[];
}

const tap = (serial: string, at: Date) => ({ client_id: newClientId(), serial, at: at.toISOString() });

async function serveCustomers(calls: FunctionCalls, { owner, staff, customers }: Cafe) {
  const visits = customers.flatMap((customer, i) =>
    visitsOf(customer, i).map(({ at, count, redeems }) => {
      const actions: ScanAction[] = [{ ...tap(customer.serial, at), kind: 'stamp', count }];
      if (redeems) actions.push({ ...tap(customer.serial, addSeconds(at, 5)), kind: 'redeem' });
      return { at, actions, byOwner: at.getHours() >= OWNER_TAKES_OVER_AT };
    }),
  );
  const shifts = groupBy(sortBy(visits, 'at'), ({ at, byOwner }) => `${at.toDateString()} ${byOwner}`);
  for (const shift of Object.values(shifts)) {
    const actions = shift.flatMap((visit) => visit.actions);
    await calls.scan(shift[0]!.byOwner ? owner : staff, actions);
  }
}

async function sendMessages({ sql }: Local, calls: FunctionCalls, { owner, staff, customers }: Cafe) {
  async function send(at: Date, text: string, card_id?: string) {
    const client_id = newClientId();
    await calls.send(owner, { client_id, text, card_id });
    await sql('update stamp_events set at = $2 where client_id = $1', client_id, at);
    // It is dated back once it has gone out, since it goes only to passes that are older than itself.
    for (let tries = 0; tries < 600; tries++) {
      const [sent] = await sql<Tables<'messages'>>(
        "update messages set created_at = $2, sent_at = $2 where client_id = $1 and status <> 'queued' returning id",
        client_id,
        at,
      );
      if (sent) return sent.id;
      await sleep(200);
    }
    throw new Error('A message of the demo did not go out.');
  }

  const named = (name: string) => customers.find((customer) => customer.name === name)!;
  const [anna, priya] = [named('Anna'), named('Priya')];
  const offer = await send(timeAgo(8, 16), 'Sorry about the wait. Your next pastry is on us.', priya.id);
  await calls.scan(staff, [{ ...tap(priya.serial, timeAgo(6, 9.2)), kind: 'use_offer', offer }]);
  await send(timeAgo(3, 15), 'Happy birthday! Have a slice of cake with your next coffee.', anna.id);
  await send(timeAgo(1, 17.5), 'Cardamom buns are back, warm from 8 every morning this week.');
}

/** Without this, three weeks of scans would look as if a till had held them back until today. */
async function backdate({ sql }: Local, { id }: Cafe) {
  await sql("update stamp_events set arrived_at = at + interval '1 second' where business_id = $1", id);
  await sql(
    `update cards c set created_at = first.at - interval '1 minute'
     from private.lock_ledger($1),
       (select card_id, min(at) as at from stamp_events where business_id = $1 group by card_id) first
     where c.id = first.card_id`,
    id,
  );
  await sql('update members set created_at = $2 where business_id = $1', id, timeAgo(DAYS_OPEN, 9));
}

export async function writeHistory(local: Local, calls: FunctionCalls, cafe: Cafe) {
  await serveCustomers(calls, cafe);
  await sendMessages(local, calls, cafe);
  await backdate(local, cafe);
}
