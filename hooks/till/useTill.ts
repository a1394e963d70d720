import { type Href, router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useAccount, useMembership } from '@/contexts/AccountContext';
import type { Connection } from '@/lib/connection';
import { Fault } from '@/lib/fault';
import { useTask } from '../platform/useTask';

const neverChanges = () => () => {};

/** The signed-in member's till, if there is one. The caller renders again whenever it changes. */
export function useTillIfAny() {
  const account = useAccount();
  const till = account.phase === 'member' ? account.till : undefined;
  useSyncExternalStore(till?.changed.subscribe ?? neverChanges, () => till?.status);
  return till;
}

export function useTill() {
  useTillIfAny();
  return useMembership().till;
}

function notSent(connection: Connection) {
  const safe = 'Your scans are safe here, and go out by themselves.';
  switch (connection) {
    case 'server_problem':
      return new Fault('server_error', `The server still has a problem. ${safe}`);
    case 'update_required':
      return new Fault(connection, 'Update the app to send your scans. They are safe here until then.');
    case 'online':
      return new Fault(
        'storage_failed',
        "This device could not store the server's answer. Free some storage.",
      );
    default:
      return new Fault('unreachable', `Still offline. ${safe}`);
  }
}

export function useSendNow() {
  const till = useTillIfAny();
  return useTask(async () => {
    if (till && !(await till.sync())) throw notSent(till.status.connection);
  });
}

/** The shop alone, so that screens behind Scan do not render again at every stamp. */
export function useShop() {
  const { till } = useMembership();
  return useSyncExternalStore(till.changed.subscribe, () => till.status.shop);
}

/** Opens a screen that needs the subscription, or else the paywall. */
export function useOpenIfSubscribed() {
  const { till } = useMembership();
  return (screen: Href) => router.navigate(till.canStamp() ? screen : '/subscription');
}
