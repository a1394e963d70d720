import { useEffect, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { userKey } from '@/lib/account/records';
import { logStorageFailure } from '@/lib/error-log';
import { randomCode } from '@/lib/platform/random';
import { storage } from '@/lib/platform/storage';
import { parseStored } from '@/lib/storage';
import { type Draft, draftSchema } from '@/lib/support/draft';
import type { Topic } from '@/lib/support/topics';

const blank = () => ({ words: '', reference: `SF-${randomCode(6)}` });
const keyOf = (userId: string) => userKey(userId, 'support');

// Support is most needed when storage is failing, so the draft goes on in memory.
const carryOn = (cause: unknown) => void logStorageFailure(cause, 'support', 'The draft is not stored.');

/**
 * The message being written, which is undefined until read. It stays on the page when its author is signed out.
 * It is stored only for an account, and only until it is handed over.
 */
export function useSupportDraft(topic: Topic | undefined) {
  const account = useAccount();
  const userId = 'user' in account ? account.user.id : undefined;
  const [held, setHeld] = useState<{ author?: string; draft: Draft; handedOver?: boolean }>();
  const unread = !held || (userId !== undefined && userId !== held.author);

  useEffect(() => {
    if (!unread) return;
    let wanted = true;
    void Promise.resolve(userId && storage.getItem(keyOf(userId)).catch(carryOn)).then((text) => {
      const stored = parseStored(draftSchema, text);
      const draft = { ...blank(), withDetails: true, ...stored, topic: topic ?? stored?.topic ?? 'other' };
      if (wanted) setHeld({ author: userId, draft });
    });
    return () => void (wanted = false);
  }, [unread, userId, topic]);

  if (unread) return undefined;
  const { author, draft, handedOver } = held;

  function keep(next: Draft, gone = false) {
    setHeld({ author, draft: next, handedOver: gone });
    const stored = gone ? { ...next, ...blank() } : next;
    if (author) storage.setItem(keyOf(author), JSON.stringify(stored)).catch(carryOn);
  }

  return {
    draft,
    /** Whether leaving the page would lose words. */
    unsaved: !userId && !handedOver && draft.words.trim() !== '',
    edit: (change: Partial<Draft>) => keep({ ...draft, ...change }, handedOver && !('words' in change)),
    markHandedOver: () => keep(draft, true),
    startAgain: () => keep({ ...draft, ...blank() }),
  };
}
export type SupportDraft = NonNullable<ReturnType<typeof useSupportDraft>>;
