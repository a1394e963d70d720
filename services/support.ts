import { connectionAfter } from '@/lib/connection';
import { passCheck } from '@/lib/support/passes';
import type { Situation } from '@/lib/support/situation';
import { callSql, serverTime } from './api';

/** For a device with no till to ask. */
export const probeServer = (): Promise<Pick<Situation, 'connection' | 'clockGap'>> =>
  serverTime().then(
    (time) => ({ connection: 'online', clockGap: time - Date.now() }),
    (error: unknown) => ({ connection: connectionAfter(error) }),
  );

/** Null on a failure, which `callSql` has logged. */
export const checkPasses = (card_code: string | undefined) =>
  callSql('check_passes', passCheck, { card_code }).catch(() => null);
