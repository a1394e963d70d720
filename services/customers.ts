import { z } from 'zod';
import { cleanCode } from '@rules/codes';
import { callSql } from './api';
import { after, type PageRow } from './pages';

const customer = z.object({
  id: z.string(),
  at: z.string(),
  serial: z.string(),
  display_name: z.string().nullable(),
  stamps: z.int(),
  rewards_open: z.int(),
  last_visit_at: z.string().nullable(),
});
export type Customer = z.infer<typeof customer>;

const event = z.object({
  id: z.string(),
  at: z.string(),
  kind: z.enum(['stamp', 'redeem', 'offer', 'no_reward']),
  delta: z.int(),
  by: z.string(),
});
export type HistoryEvent = z.infer<typeof event>;

export const customers = {
  list: (search: string, last: PageRow | null) =>
    callSql('list_customers', z.array(customer), { search, code_start: cleanCode(search), ...after(last) }),
  get: (card_id: string) => callSql('customer', customer, { card_id }),
  history: (card_id: string, last: PageRow | null) =>
    callSql('card_history', z.array(event), { card_id, ...after(last) }),
  rename: (card_id: string, display_name: string) =>
    callSql('rename_customer', z.unknown(), { card_id, display_name }),
};
