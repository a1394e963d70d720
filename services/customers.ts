import { z } from 'zod';
import { cleanCode } from '@rules/codes';
import { cardLink, historyRow } from '@/lib/customers/history';
import type { Differences } from '@/lib/customers/mending';
import { callSql } from './api';
import { after, type PageRow } from './pages';

const listed = z.object({
  id: z.string(),
  at: z.string(),
  serial: z.string(),
  display_name: z.string().nullable(),
  stamps: z.int(),
  rewards_open: z.int(),
  last_visit_at: z.string().nullable(),
  in_wallet: z.boolean(),
});

const customer = listed.extend({
  created_at: z.string(),
  deleted: z.boolean(),
  replaced_by: cardLink.nullable(),
  offers_open: z.int(),
  stamp_goal: z.int(),
});
export type Customer = z.infer<typeof customer>;

const counts = z.object({ cards: z.int(), rewards_open: z.int(), stamp_goal: z.int() });

export const customers = {
  list: (search: string, last: PageRow | null) =>
    callSql('list_customers', z.array(listed), { search, code_start: cleanCode(search), ...after(last) }),
  newest: (last: PageRow | null) => callSql('newest_cards', z.array(listed), after(last)),
  counts: () => callSql('customer_counts', counts),
  get: (card_id: string) => callSql('customer', customer, { card_id }),
  history: (card_id: string, last: PageRow | null) =>
    callSql('card_history', z.array(historyRow), { card_id, ...after(last) }),
  rename: (card_id: string, display_name: string) =>
    callSql('rename_customer', z.unknown(), { card_id, display_name }),
  adjust: (correction: Differences & { card_id: string; reason: string; client_id: string }) =>
    callSql('adjust_card', z.unknown(), correction),
  move: (from_card: string, to_card: string) => callSql('move_card', z.unknown(), { from_card, to_card }),
  remove: (card_id: string) => callSql('remove_card', z.unknown(), { card_id }),
};
