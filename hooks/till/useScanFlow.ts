import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMembership } from '@/contexts/AccountContext';
import { codeOf } from '@/lib/fault';
import { giveFeedback } from '@/lib/platform/feedback';
import { logError } from '@/lib/error-log';
import { type Outcome, refusalOutcome, tapOutcome } from '@/lib/till/outcome';
import type { ScanAction } from '@/lib/till/protocol';
import { createSightings, type Reading, readScan } from '@/lib/till/reading';
import type { Tap } from '@/lib/till/till';

const POLL_MS = 20_000;

/** One showing of a card. It stays, closed, while its sheet slides away. */
export interface Visit {
  id: number;
  serial: string;
  open: boolean;
}

/** The Scan screen's flow: a reading opens a card, a tap closes it, and an outcome says what happened. */
export function useScanFlow(inView: boolean) {
  const { till } = useMembership();
  const [visit, setVisit] = useState<Visit>();
  const [outcome, setOutcome] = useState<Outcome & { id: number }>();
  const [busy, setBusy] = useState(false);
  const [cameIntoView] = useState(createSightings);
  // Refs, since the camera and a second tap both come faster than a render.
  const serving = useRef<string>(undefined);
  const tapping = useRef(false);
  const ids = useRef(0);

  const tell = useCallback((next: Outcome) => {
    setOutcome({ ...next, id: ++ids.current });
    giveFeedback(next);
  }, []);

  const close = useCallback(() => {
    serving.current = undefined;
    setVisit((last) => last && { ...last, open: false });
  }, []);

  const show = useCallback(
    (reading: Reading) => {
      if ('reason' in reading) return tell(refusalOutcome(reading.reason));
      Keyboard.dismiss();
      serving.current = reading.serial;
      setVisit({ id: ++ids.current, serial: reading.serial, open: true });
      void till.refresh(reading.serial);
    },
    [till, tell],
  );

  const onCode = useCallback(
    (text: string) => {
      if (cameIntoView(text, Date.now(), Boolean(serving.current) || tapping.current))
        show(readScan(till, text));
    },
    [till, show, cameIntoView],
  );

  // The background sync may find that the open card was removed, or never was ours.
  useEffect(
    () =>
      till.changed.subscribe(() => {
        const reason = serving.current && till.problemWith(serving.current);
        if (!reason) return;
        close();
        tell(refusalOutcome(reason));
      }),
    [till, close, tell],
  );

  useEffect(
    () =>
      till.refusedByServer.subscribe(({ reason, action }) =>
        tell(refusalOutcome(reason, till.card(action.serial))),
      ),
    [till, tell],
  );

  useEffect(() => {
    if (!inView) return;
    const poll = setInterval(() => void till.sync(), POLL_MS);
    // A device may refuse, as in low-power mode.
    activateKeepAwakeAsync('scan').catch(() => {});
    return () => {
      clearInterval(poll);
      deactivateKeepAwake('scan').catch(() => {});
    };
  }, [till, inView]);

  async function tap(record: () => Promise<Tap>) {
    if (tapping.current) return;
    tapping.current = true;
    try {
      tell(tapOutcome(await record(), till.status.shop));
    } catch (error) {
      const reason = codeOf(error);
      logError(error, 'scan');
      if (reason === 'subscription_expired') router.push('/subscription');
      else tell(refusalOutcome(reason));
    }
    close();
    setBusy(false);
    tapping.current = false;
  }

  return {
    visit,
    outcome,
    busy,
    onCode,
    show,
    close,
    dismissOutcome: useCallback(() => setOutcome(undefined), []),
    stamp(count: number) {
      const serial = serving.current;
      if (serial) void tap(() => till.stamp(serial, count));
    },
    redeem(serial = serving.current) {
      if (!serial) return;
      setBusy(true);
      void tap(() => till.redeem(serial));
    },
    undo: (action: ScanAction) => void tap(() => till.undo(action)),
  };
}
export type ScanFlow = ReturnType<typeof useScanFlow>;
