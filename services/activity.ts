import { z } from 'zod';
import { historyRow } from '@/lib/customers/history';
import { callSql } from './api';
import { after, type PageRow } from './pages';

/** This list is paged by arrival, and not by the time that the till stated. */
const arrival = historyRow.transform((event) => ({ id: event.id, at: event.arrived_at, event }));

const till = z.object({ id: z.string(), device_name: z.string(), revoked: z.boolean() });

export const shopActivity = {
  list: (member_id: string | undefined, last: PageRow | null) =>
    callSql('shop_activity', z.array(arrival), { member_id, ...after(last) }),
  tills: () => callSql('activity_tills', z.array(till)),
  unseenDoubles: () => callSql('unseen_doubles', z.array(historyRow)),
  markDoublesSeen: (arrived_at: string) => callSql('mark_doubles_seen', z.unknown(), { arrived_at }),
};
