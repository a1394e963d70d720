import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccount, useMembership } from '@/contexts/AccountContext';
import { onReconnect } from '@/lib/platform/network';
import { designReach, designSaverOf } from '@/services/design';
import { useForeground } from '../platform/useForeground';
import { useInView } from '../platform/useInView';

const designKeys = { reach: ['design', 'reach'] };
const neverChanges = () => () => {};

function useOwnerIfAny() {
  const account = useAccount();
  return account.phase === 'member' && account.member.role === 'owner'
    ? { till: account.till, saver: designSaverOf(account) }
    : {};
}

/** Keeps the design moving whichever screen is open: at start, on return to the app, and on any sign of a network. */
export function useDesignSync() {
  const { till, saver } = useOwnerIfAny();
  const foreground = useForeground();

  useEffect(() => {
    if (foreground) void saver?.sync();
  }, [saver, foreground]);

  useEffect(() => saver && onReconnect(() => void saver.sync()), [saver]);

  useEffect(() => {
    if (!till) return;
    let last = till.status.connection;
    return till.changed.subscribe(() => {
      const { connection } = till.status;
      if (connection === 'online' && last !== 'online' && last !== 'unknown') void saver.sync();
      last = connection;
    });
  }, [till, saver]);
}

/** Whether this device has design edits that the server does not. */
export function useUnsavedDesign() {
  const { saver } = useOwnerIfAny();
  return useSyncExternalStore(saver?.changed.subscribe ?? neverChanges, () =>
    Boolean(saver?.state?.unsaved.length),
  );
}

/** The owner's design, kept fresh while the screen is in view. Leaving the screen or the app saves at once. */
export function useDesign() {
  const saver = designSaverOf(useMembership());
  const inView = useInView();

  useEffect(() => {
    if (!inView) return;
    void saver.sync();
    const stopWatching = saver.watch();
    return () => {
      stopWatching();
      // A phone in the background may never run a timer.
      saver.endPause();
    };
  }, [saver, inView]);

  return { saver, state: useSyncExternalStore(saver.changed.subscribe, () => saver.state) };
}

/** How many customers have a reward waiting. Offline, as many as the till knows of. */
export function useRewardHolders() {
  const { till } = useMembership();
  const { data, isError } = useQuery({
    queryKey: designKeys.reach,
    queryFn: () => designReach(till.status.shop.stamp_goal),
    gcTime: 0,
  });
  return useMemo(
    () => (isError ? till.cards().filter(({ rewards_open }) => rewards_open).length : data?.with_reward),
    [till, data, isError],
  );
}
