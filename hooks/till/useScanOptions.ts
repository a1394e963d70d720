import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { logStorageFailure } from '@/lib/error-log';
import { storage } from '@/lib/platform/storage';
import { parseStored } from '@/lib/storage';

const KEY = 'scan-options.v1';

const schema = z.object({
  sound: z.boolean().catch(true),
  stampOnScan: z.boolean().catch(false),
  lens: z.enum(['back', 'front']).catch('back'),
});
type Options = z.infer<typeof schema>;

const logFailure = (cause: unknown) =>
  void logStorageFailure(cause, 'scan', 'The scan options last until the app closes.');

const read = async () =>
  parseStored(schema, await storage.getItem(KEY).catch(logFailure)) ?? schema.parse({});

/** How this device scans, whoever is signed in. Undefined until read. */
export function useScanOptions() {
  const queries = useQueryClient();
  const { data: options } = useQuery({ queryKey: [KEY], queryFn: read, staleTime: Infinity });

  function change(changes: Partial<Options>) {
    const changed = queries.setQueryData<Options>([KEY], (before) => before && { ...before, ...changes });
    storage.setItem(KEY, JSON.stringify(changed)).catch(logFailure);
  }

  return [options, change] as const;
}
