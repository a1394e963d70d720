import { useCallback } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { aboutDevice } from '@/lib/platform/device';
import { randomCode } from '@/lib/platform/random';
import { deviceDetails } from '@/lib/support/details';
import { type Draft, draftSchema } from '@/lib/support/draft';
import { recentErrors } from '@/lib/error-log';
import type { Topic } from '@/lib/support/topics';
import { useStoredDraft } from '../platform/useStoredDraft';
import { useTillIfAny } from '../till/useTill';

/** Where the user came from. */
export interface SupportEntry {
  topic?: Topic;
  /** The client_id of a refused action. */
  action?: string;
  /** A card's six-character code. */
  card?: string;
}

const blank = () => ({ words: '', reference: `SF-${randomCode(6)}` });

export function useSupportDraft({ topic, action }: SupportEntry) {
  const account = useAccount();
  const till = useTillIfAny();
  const start = useCallback(
    (stored?: Draft): Draft => ({
      ...blank(),
      withDetails: true,
      ...stored,
      topic: topic ?? stored?.topic ?? 'other',
    }),
    [topic],
  );
  const [draft, setDraft] = useStoredDraft('support', draftSchema, start);
  if (!draft) return undefined;

  const member = account.phase === 'member' ? account.member : undefined;
  return {
    draft,
    details: deviceDetails({
      ...aboutDevice,
      signedIn: 'user' in account,
      member,
      till,
      errors: recentErrors().map(({ code }) => code),
      action,
    }),
    edit: (change: Partial<Draft>) => setDraft({ ...draft, ...change }),
    startAgain: () => setDraft({ ...draft, ...blank() }),
  };
}
export type SupportDraft = NonNullable<ReturnType<typeof useSupportDraft>>;
