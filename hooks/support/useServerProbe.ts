import { useQuery } from '@tanstack/react-query';
import type { Probe } from '@/lib/support/checks';
import { serverTime } from '@/services/api';

const probe = (): Promise<Probe> =>
  serverTime().then(
    (time) => ({ reached: true, clockGap: time - Date.now() }),
    () => ({ reached: false }),
  );

export const useServerProbe = () =>
  useQuery({ queryKey: ['probe'], queryFn: probe, refetchInterval: 5000, gcTime: 0 });
