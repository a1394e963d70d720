import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { logCrash } from '@/lib/error-log';
import { onUncaught } from '@/lib/platform/uncaught';

/** Logs the error that a boundary `caught`, and any that none can, with the screen that was open. */
export function CrashLog({ caught }: { caught?: Error }) {
  // Unlike the path, these hold `[id]` and not the id.
  const segments: string[] = useSegments();
  const log = useEffectEvent((error: unknown) =>
    logCrash(error, `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`),
  );

  useEffect(() => onUncaught((error) => log(error)), []);
  useEffect(() => {
    if (caught) void log(caught);
  }, [caught]);
  return null;
}
