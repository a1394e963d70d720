import { type Href, router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useAccount, useMembership } from '@/contexts/AccountContext';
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

export function useSendNow() {
  const till = useTillIfAny();
  return useTask(async () => {
    if (await till?.sync()) return;
    throw new Fault('unreachable', 'Still offline. Your scans are safe here, and go out by themselves.');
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
