import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { useMembership } from '@/contexts/AccountContext';
import { codeOf, Fault } from '@/lib/fault';
import { newClientId } from '@/lib/platform/random';
import { tidy } from '@/lib/text/tidy';
import { messages } from '@/services/messages';
import { useInView } from '../platform/useInView';
import { useStoredDraft } from '../platform/useStoredDraft';
import { messageKeys, useSendMessage } from './useMessages';

const DRAFTS_KEPT = 20;

// The client_id is stored with the text, so a retry sends once even after a restart.
const draftSchema = z.object({ client_id: z.string(), text: z.string(), card_id: z.string().optional() });
type Draft = z.infer<typeof draftSchema>;
const draftsSchema = z.array(draftSchema).or(draftSchema.transform((only) => [only]));

/** Each customer has a draft of their own. The one in hand is kept first. */
function useDraft(card_id: string | undefined) {
  const start = useCallback(
    (stored: Draft[] = []) => [
      stored.find((draft) => draft.card_id === card_id) ?? { client_id: newClientId(), text: '', card_id },
      ...stored.filter((draft) => draft.card_id !== card_id && draft.text).slice(0, DRAFTS_KEPT - 1),
    ],
    [card_id],
  );
  const [drafts, setDrafts] = useStoredDraft(card_id ? 'offer' : 'broadcast', draftsSchema, start);

  function keep(text: string, client_id = newClientId()) {
    const draft = { client_id, text, card_id };
    setDrafts(([, ...others]) => [draft, ...others]);
    return draft;
  }
  return [drafts?.[0], keep] as const;
}

/** A message to one card, or with no card to all. */
export function useComposer(cardId: string | undefined) {
  const { till } = useMembership();
  const deliver = useSendMessage();
  const [draft, keep] = useDraft(cardId);
  const [typed, setTyped] = useState(false);

  // A send can outlast its screen, or lose its answer. Only the server knows whether a draft is spent.
  const check = useQuery({
    queryKey: messageKeys.sentAs(draft?.client_id),
    queryFn: draft ? () => messages.sentAs(draft.client_id) : skipToken,
    enabled: useInView(),
  });
  const wentOut = check.data;
  const unspentId = wentOut ? undefined : draft?.client_id;

  function write(text: string) {
    setTyped(true);
    keep(text, unspentId);
  }

  async function send(text: string) {
    try {
      if (check.isError && (await check.refetch({ throwOnError: true })).data)
        throw new Fault('already_sent', 'This message had already gone out.');
      await deliver(keep(text, unspentId));
      keep('');
    } catch (refusal) {
      if (codeOf(refusal) === 'already_sent') keep(text);
      if (codeOf(refusal) === 'subscription_expired')
        await till.sync().then(() => router.navigate('/subscription'));
      throw refusal;
    }
  }

  return {
    ready: draft && (typed || !draft.text || check.isFetchedAfterMount),
    text: !draft || wentOut?.text === tidy(draft.text) ? '' : draft.text,
    wentOut,
    write,
    send,
  };
}
