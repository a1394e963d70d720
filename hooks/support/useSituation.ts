import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { recentErrors } from '@/lib/error-log';
import { aboutDevice } from '@/lib/platform/device';
import { storage } from '@/lib/platform/storage';
import { deviceStoreName } from '@/lib/platform/store-name';
import { hasRoom } from '@/lib/support/room';
import { lineOf, type Situation } from '@/lib/support/situation';
import type { SupportEntry } from '@/lib/support/topics';
import { checkPasses, probeServer } from '@/services/support';
import { useCameraAccess } from '../platform/useCameraAccess';
import { useForeground } from '../platform/useForeground';
import { useTillIfAny } from '../till/useTill';

const RETRY_MS = 10_000;

const supportKeys = {
  server: (throughTill: boolean) => ['support', 'server', throughTill],
  passes: (card: string | undefined) => ['support', 'passes', card],
  room: ['support', 'room'],
};

/** Looks at the device when Support opens, and again whenever the app comes back, as from the settings. */
export function useSituation(entry: SupportEntry) {
  const account = useAccount();
  const till = useTillIfAny();
  const foreground = useForeground();
  const camera = useCameraAccess(foreground);
  useEffect(() => (foreground ? till?.watch() : undefined), [till, foreground]);

  const server = useQuery({
    queryKey: supportKeys.server(Boolean(till)),
    queryFn: () => (till ? till.check().then(() => null) : probeServer()),
    // A till tries again by itself.
    refetchInterval: ({ state }) => (state.data && state.data.connection !== 'online' ? RETRY_MS : false),
    enabled: foreground,
    gcTime: 0,
  });
  const passes = useQuery({
    queryKey: supportKeys.passes(entry.card),
    queryFn: () => checkPasses(entry.card),
    refetchInterval: RETRY_MS,
    enabled: foreground && Boolean(till),
    gcTime: 0,
  });
  const room = useQuery({
    queryKey: supportKeys.room,
    queryFn: () => hasRoom(storage),
    enabled: foreground,
    gcTime: 0,
  });

  const ended = account.phase === 'signedOut' ? account.ended : undefined;
  const member = account.phase === 'member' ? account.member : undefined;
  const situation: Situation = {
    ...entry,
    ...aboutDevice,
    storeName: deviceStoreName,
    standing: member?.role ?? (account.phase === 'newcomer' ? 'no shop yet' : 'signed out'),
    membership: member && till ? { member, shop: till.status.shop } : ended?.membership,
    ended,
    till,
    connection: 'unknown',
    ...(till ? lineOf(till, server.isFetchedAfterMount, server.dataUpdatedAt) : server.data),
    camera: camera.permission?.status,
    hasRoom: room.data,
    unreadable: account.phase === 'unreadable',
    passes: passes.data,
    errors: recentErrors(),
  };
  const lookAgain = () => Promise.all([server.refetch(), room.refetch(), till && passes.refetch()]);
  return { situation, camera, lookAgain };
}
