import type { Tables } from '../../types/database';
import type { Local } from '../accounts';
import type { FunctionCalls } from './calls';
import { DEMO_CUSTOMERS, GOAL } from './customers';
import { writeHistory } from './history';
import { DEMO_LOGINS } from './logins';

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
  await owner.call('save_reminder', {
    enabled: true,
    days: 14,
    text: 'We miss you! Your stamps are waiting.',
  });

  return { id: owner.shop.id, owner, staff, customers };
}

/** Makes the demo café unless it is there. */
export async function loadDemo(local: Local, calls: FunctionCalls) {
  const { owner, staff } = DEMO_LOGINS;
  const find = () =>
    local.sql<Tables<'businesses'>>(
      'select b.* from businesses b join auth.users u on u.id = b.owner_id where u.email = $1',
      owner.email,
    );

  if (!(await find()).length) {
    await local.sql('delete from auth.users where email in ($1, $2)', owner.email, staff.email);
    await writeHistory(local, calls, await openCafe(local, calls));
  }
  return (await find())[0]!;
}
