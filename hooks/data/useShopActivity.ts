import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMembership } from '@/contexts/AccountContext';
import { logError } from '@/lib/error-log';
import { shopActivity } from '@/services/activity';
import { useInView } from '../platform/useInView';
import { useKeptPlaces } from '../platform/useKeptPlaces';
import { useTill } from '../till/useTill';
import { usePages, useScreenQuery, useWrite } from './queries';

const DOUBLES_POLL_MS = 30_000;

const activityKeys = {
  all: ['activity'],
  list: (member: string | undefined) => [...activityKeys.all, 'list', member],
  tills: () => [...activityKeys.all, 'tills'],
  doubles: () => [...activityKeys.all, 'doubles'],
};

/** Of one till, or of all. It loads again once this device has sent what it had. */
export function useShopActivity(member: string | undefined) {
  const pages = usePages(activityKeys.list(member), (last) => shopActivity.list(member, last));
  const allSent = useTill().status.pending === 0;
  const { refetch } = pages;
  useEffect(() => {
    if (allSent) void refetch({ cancelRefetch: false });
  }, [allSent, refetch]);
  return pages;
}

export const useActivityTills = () => useScreenQuery(activityKeys.tills(), shopActivity.tills);

function useDoubles() {
  const { isOwner } = useMembership();
  return useQuery({
    queryKey: activityKeys.doubles(),
    queryFn: shopActivity.unseenDoubles,
    refetchInterval: DOUBLES_POLL_MS,
    enabled: useInView() && isOwner,
  }).data;
}

/** Whether a reward or offer was handed over twice since the owner last looked. Never for staff. */
export const useUnseenDoubles = () => Boolean(useDoubles()?.length);

/** The doubles that the owner had not seen. They count as seen now, and stay until the screen is left. */
export function useShownDoubles() {
  const shown = useKeptPlaces(useDoubles() ?? [], ({ id }) => id);
  const markSeen = useWrite(shopActivity.markDoublesSeen, { changes: [activityKeys.doubles()] });
  const latest = shown.at(-1)?.first.arrived_at;
  useEffect(() => {
    if (latest) markSeen(latest).catch((error: unknown) => logError(error, 'request'));
  }, [latest, markSeen]);
  return shown;
}
