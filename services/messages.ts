import { z } from 'zod';
import { passStateSchema } from '@/lib/messages/pass-state';
import { sentMessageSchema } from '@/lib/messages/sent';
import { callFunction, callSql } from './api';
import { after, type PageRow } from './pages';

const reminder = z.object({ enabled: z.boolean(), days: z.int(), text: z.string() });
export type Reminder = z.infer<typeof reminder>;

const overview = z.object({
  next_broadcast_at: z.string().nullable(),
  holders: z.int(),
  reminder,
  /** Whether the subscription has ended, which stops reminders too. */
  paused: z.boolean(),
});

const offer = z.object({ id: z.string(), text: z.string() });
export type OpenOffer = z.infer<typeof offer>;

export const messages = {
  list: (last: PageRow | null) => callSql('list_messages', z.array(sentMessageSchema), after(last)),
  overview: () => callSql('messaging', overview),
  send: (outgoing: { client_id: string; text: string; card_id?: string }) =>
    callFunction('messages', outgoing),
  sentAs: (client_id: string) =>
    callSql('sent_message', z.object({ at: z.string(), text: z.string() }).nullable(), { client_id }),
  saveReminder: (settings: Reminder) => callSql('save_reminder', z.unknown(), settings),
  cardPass: (card_id: string) =>
    callSql('card_pass', passStateSchema.extend({ offers: z.array(offer) }), { card_id }),
  resendPass: (card_id: string) => callSql('resend_pass', z.unknown(), { card_id }),
  withdrawOffer: (message_id: string) => callSql('withdraw_offer', z.unknown(), { message_id }),
};
