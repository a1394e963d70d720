import { router } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import { useMembership } from '@/contexts/AccountContext';
import { codeOf, Fault } from '@/lib/fault';
import { newClientId } from '@/lib/platform/random';
import { FIELDS } from '@/lib/text/fields';
import { messages } from '@/services/messages';
import { useStoredDraft } from '../platform/useStoredDraft';
import { useTask } from '../platform/useTask';
import { usePages, useScreenQuery, useWrite } from './queries';
import { customerKeys } from './useCustomers';

export type { Message, Reminder } from '@/services/messages';

export const messageKeys = {
  all: ['messages'],
  list: () => [...messageKeys.all, 'list'],
  overview: () => [...messageKeys.all, 'overview'],
};

export const useSentMessages = () =>
  usePages(messageKeys.list(), messages.list, ({ status }) => status === 'queued');

export const useMessaging = () => useScreenQuery(messageKeys.overview(), messages.overview);

export const useSaveReminder = () => useWrite(messages.saveReminder, { changes: [messageKeys.all] });

// The client_id is stored with the text, so a retry sends once even after a restart.
const draftSchema = z.object({ client_id: z.string(), text: z.string(), card_id: z.string().optional() });
type Draft = z.infer<typeof draftSchema>;

/** A message to one card, or with no card to all. */
export function useComposer(card_id: string | undefined) {
  const { till } = useMembership();
  const start = useCallback(
    (stored?: Draft): Draft =>
      stored && stored.card_id === card_id
        ? stored
        : { client_id: newClientId(), text: stored?.text ?? '', card_id },
    [card_id],
  );
  const [draft, setDraft] = useStoredDraft(card_id ? 'offer' : 'broadcast', draftSchema, start);
  const deliver = useWrite(messages.send, { changes: [messageKeys.all, customerKeys.all] });

  const send = useTask(async () => {
    const { data: text, error } = FIELDS.message.safeParse(draft?.text ?? '');
    if (!draft || !text) throw new Fault('invalid', error?.issues[0]?.message ?? '');
    await deliver({ ...draft, text }).catch(async (refusal: unknown) => {
      if (codeOf(refusal) === 'already_sent') setDraft({ ...start(), text });
      if (codeOf(refusal) === 'subscription_expired')
        await till.sync().then(() => router.navigate('/subscription'));
      throw refusal;
    });
    setDraft(start());
  });

  function write(text: string) {
    send.reset();
    if (draft) setDraft({ ...draft, text });
  }

  return { text: draft?.text ?? '', write, send };
}
