import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useAccount } from '@/contexts/AccountContext';
import { userKey } from '@/lib/account/records';
import { logStorageFailure } from '@/lib/error-log';
import { storage } from '@/lib/platform/storage';
import { parseStored } from '@/lib/storage';

function logFailure(cause: unknown) {
  logStorageFailure(cause, 'draft', 'The draft could not be read or stored.');
  return null;
}

/**
 * State that survives leaving and a restart, and that only this account sees. It is undefined until read.
 * `start` gets what was stored, if anything, and must keep its identity between renders.
 */
export function useStoredDraft<T>(name: string, schema: z.ZodType<T>, start: (stored?: T) => T) {
  const account = useAccount();
  const key = userKey('user' in account ? account.user.id : undefined, name);
  const [held, setHeld] = useState<{ key: string; draft: T }>();

  useEffect(() => {
    let wanted = true;
    void storage
      .getItem(key)
      .catch(logFailure)
      .then((text) => wanted && setHeld({ key, draft: start(parseStored(schema, text)) }));
    return () => void (wanted = false);
  }, [key, schema, start]);

  useEffect(() => {
    // When storage fails, the draft goes on in memory.
    if (held) storage.setItem(held.key, JSON.stringify(held.draft)).catch(logFailure);
  }, [held]);

  const set = (next: T | ((before: T) => T)) =>
    setHeld(
      (before) => before && { key: before.key, draft: next instanceof Function ? next(before.draft) : next },
    );

  return [held?.key === key ? held.draft : undefined, set] as const;
}
