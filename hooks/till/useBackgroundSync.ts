import { useEffect } from 'react';
import { knownCode } from '@rules/faults';
import { useAccount } from '@/contexts/AccountContext';
import { Fault } from '@/lib/fault';
import { onReconnect } from '@/lib/platform/network';
import { logError } from '@/lib/error-log';
import { abandonRequests } from '@/services/network';
import { useForeground } from '../platform/useForeground';

/** Keeps the queue moving whichever screen is open: at start, on return to the app and on reconnect. */
export function useBackgroundSync() {
  const account = useAccount();
  const till = account.phase === 'member' ? account.till : undefined;
  const foreground = useForeground();

  useEffect(() => {
    if (foreground) void till?.sync();
  }, [till, foreground]);

  useEffect(
    () =>
      till?.refusedByServer.subscribe(({ reason }) => logError(new Fault(knownCode(reason), reason), 'sync')),
    [till],
  );

  useEffect(
    () =>
      till &&
      onReconnect(() => {
        abandonRequests();
        void till.sync();
      }),
    [till],
  );
}
