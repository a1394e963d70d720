import { useState } from 'react';
import { ShopActivity, UnseenDoubles } from '@/components/customers/ShopActivity';
import { Page } from '@/components/layout/Page';
import { Button, Empty, Group, Meta, Notice, Row, Section } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useNow } from '@/hooks/platform/useNow';
import { useTask } from '@/hooks/platform/useTask';
import { useSendNow, useTill } from '@/hooks/till/useTill';
import { nameAction } from '@/lib/scan/action-words';
import { counted, customerName, dayAndTime } from '@/lib/text/format';
import type { ActivityRow } from '@/lib/till/activity';
import type { ScanAction } from '@/lib/till/protocol';
import { NeedsAttention } from './NeedsAttention';

/** The owner has every till's list below. */
const RECENT_FOR_OWNER = 5;

function lookOf({ action, waiting, undone, undid }: ActivityRow) {
  const what = undid ? `Took back: ${nameAction(undid)}` : nameAction(action);
  if (undone) return { what: `${what}, undone`, icon: 'close-circle-outline', tone: 'secondary' } as const;
  if (waiting) return { what, icon: 'time-outline', tone: 'warning' } as const;
  if (action.kind === 'undo') return { what, icon: 'arrow-undo-outline', tone: 'secondary' } as const;
  return { what, icon: 'checkmark-circle-outline', tone: 'accentText' } as const;
}

export function Activity() {
  const till = useTill();
  const { isOwner } = useMembership();
  const { pending, needAttention } = till.status;
  const send = useSendNow();
  const undo = useTask((action: ScanAction) => till.undo(action));
  const [mostRecent, setMostRecent] = useState(isOwner ? RECENT_FOR_OWNER : Infinity);
  // Undo buttons go as their five minutes run out.
  useNow();

  const entries = till.activity();
  const [unsent, sent] = [
    entries.filter(({ waiting }) => waiting),
    entries.filter(({ waiting }) => !waiting),
  ];
  const rows = (some: ActivityRow[]) => (
    <Group>
      {some.map((entry) => {
        const { action, at } = entry;
        const { what, ...look } = lookOf(entry);
        return (
          <Row
            key={action.client_id}
            label={customerName(till.card(action.serial))}
            detail={`${what} · ${dayAndTime(at)}`}
            {...look}
            trail={
              till.canUndo(action) && <Button kind="quiet" label="Undo" onPress={() => undo.run(action)} />
            }
          />
        );
      })}
    </Group>
  );

  return (
    <Page title="Activity">
      <Notice kind="error" text={undo.error} />
      {needAttention > 0 && <NeedsAttention />}
      <UnseenDoubles />
      {pending > 0 && (
        <Section title={`Pending (${pending})`}>
          <Button icon="cloud-upload-outline" label="Send now" busy={send.busy} onPress={send.run} />
          <Notice kind="warning" reveal text={send.error} />
          {rows(unsent)}
          {pending > unsent.length && (
            <Meta center>And {counted(pending - unsent.length, 'earlier scan')}.</Meta>
          )}
        </Section>
      )}
      {sent.length > 0 && (
        <Section title="Sent from this device">
          {rows(sent.slice(0, mostRecent))}
          {sent.length > mostRecent && (
            <Button kind="quiet" label="Show earlier" onPress={() => setMostRecent(Infinity)} />
          )}
        </Section>
      )}
      {isOwner && <ShopActivity />}
      {!isOwner && needAttention + entries.length === 0 && (
        <Empty
          icon="time-outline"
          title="No scans yet"
          text="Stamps and rewards given on this device show here."
        />
      )}
    </Page>
  );
}
