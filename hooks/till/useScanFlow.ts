import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useMembership } from '@/contexts/AccountContext';
import { logError } from '@/lib/error-log';
import { deviceClock } from '@/lib/platform/clock';
import { loadTones, playTone, readAloud, vibrateFor } from '@/lib/platform/feedback';
import { ScanFlow } from '@/lib/scan/flow';
import { useScanOptions } from './useScanOptions';

const logSilence = (error: unknown) => logError(error, 'sound');

/** Joins the flow to the device. The caller does not render again as cards are served. */
export function useScanFlow(inView: boolean) {
  const { till } = useMembership();
  const flow = useMemo(() => new ScanFlow(till, deviceClock), [till]);
  const [{ sound = false, stampOnScan = false } = {}] = useScanOptions();

  useEffect(() => flow.listen(), [flow]);
  useEffect(() => flow.setStampOnScan(stampOnScan), [flow, stampOnScan]);
  useEffect(() => flow.metPaywall.subscribe(() => router.push('/subscription')), [flow]);

  useEffect(() => {
    if (sound) loadTones().catch(logSilence);
    return flow.announced.subscribe(({ cue, words }) => {
      readAloud(words);
      if (cue) vibrateFor(cue);
      if (cue && sound) playTone(cue).catch(logSilence);
    });
  }, [flow, sound]);

  useEffect(() => {
    if (!inView) return;
    const stopPolling = till.watch();
    // A device may refuse, as in low-power mode.
    activateKeepAwakeAsync('scan').catch(() => {});
    return () => {
      stopPolling();
      deactivateKeepAwake('scan').catch(() => {});
    };
  }, [till, inView]);

  return flow;
}

export const useFlowState = (flow: ScanFlow) =>
  useSyncExternalStore(flow.changed.subscribe, () => flow.state);

export const useOutcomes = ({ board }: ScanFlow) =>
  useSyncExternalStore(board.changed.subscribe, () => board.shown);
