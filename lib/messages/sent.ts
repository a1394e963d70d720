/** A row of the Messages list, and the words for it. */
import { z } from 'zod';
import { counted } from '../text/format';

const count = z.int().catch(0);

export const sentMessageSchema = z.object({
  id: z.string(),
  at: z.string(),
  kind: z.string(),
  text: z.string().catch(''),
  recipient: z.string().nullish(),
  /** How many reminders of one day the row stands for. */
  reminders: count,
  delivery: z.string().catch(''),
  closed_as: z.string().catch(''),
  told: count,
  not_in_wallet: count,
  trying: count,
  given_up: count,
});
export type SentMessage = z.infer<typeof sentMessageSchema>;

const STATUSES: Record<string, { label: string; tone: 'secondary' | 'accentText' | 'warning' | 'danger' }> = {
  sending: { label: 'Sending', tone: 'secondary' },
  sent: { label: 'Sent', tone: 'accentText' },
  partly_sent: { label: 'Partly sent', tone: 'warning' },
  not_in_wallet: { label: 'Not in a wallet', tone: 'warning' },
  retrying: { label: 'Failed', tone: 'danger' },
  failed: { label: 'Failed', tone: 'danger' },
  used: { label: 'Used', tone: 'accentText' },
  withdrawn: { label: 'Withdrawn', tone: 'secondary' },
  lapsed: { label: 'Ended', tone: 'secondary' },
};

function titleOf({ kind, recipient, reminders }: SentMessage) {
  if (kind === 'broadcast') return 'To all card holders';
  if (reminders > 1) return counted(reminders, 'reminder');
  const name = { offer: 'Offer', reminder: 'Reminder' }[kind] ?? 'Message';
  return recipient ? `${name} to ${recipient}` : name;
}

function countsOf({ told, not_in_wallet, trying, given_up }: SentMessage) {
  const counts = {
    told,
    'not in a wallet': not_in_wallet,
    'still being tried': trying,
    'given up': given_up,
  };
  return Object.entries(counts)
    .flatMap(([words, cards]) => (cards ? `${cards.toLocaleString('en')} ${words}` : []))
    .join(' · ');
}

const NOTES: Record<string, string> = {
  retrying: 'The wallet did not take it. We keep trying.',
  failed: 'It did not get through, and we have stopped trying.',
};

export function describeSent(message: SentMessage) {
  const state = message.closed_as || message.delivery;
  return {
    title: titleOf(message),
    status: STATUSES[state],
    note: message.recipient ? NOTES[state] : countsOf(message),
  };
}
