import { z } from 'zod';
import { Constants } from '@/types/database';
import { callFunction, callSql } from './api';
import { after, type PageRow } from './pages';

const message = z.object({
  id: z.string(),
  at: z.string(),
  kind: z.enum(Constants.public.Enums.message_kind),
  status: z.enum(Constants.public.Enums.message_status),
  text: z.string(),
  recipient: z.string().nullable(),
});
export type Message = z.infer<typeof message>;

const reminder = z.object({ enabled: z.boolean(), days: z.int(), text: z.string() });
export type Reminder = z.infer<typeof reminder>;

export const messages = {
  list: (last: PageRow | null) => callSql('list_messages', z.array(message), after(last)),
  overview: () => callSql('messaging', z.object({ next_broadcast_at: z.string().nullable(), reminder })),
  send: (outgoing: { client_id: string; text: string; card_id?: string }) =>
    callFunction('messages', outgoing),
  saveReminder: (settings: Reminder) => callSql('save_reminder', z.unknown(), settings),
};
