import { Page } from '@/components/layout/Page';
import { Button, Empty, Group, Meta, Notice, Row, Section } from '@/components/ui';
import { useNow } from '@/hooks/platform/useNow';
import { useTask } from '@/hooks/platform/useTask';
import { useSendNow, useTill } from '@/hooks/till/useTill';
import { counted } from '@/lib/text/format';
import { describeAction } from '@/lib/till/outcome';
import type { ScanAction } from '@/lib/till/protocol';
import { NeedsAttention } from './NeedsAttention';

const PENDING_SHOWN = 30;

export function Activity() {
  const till = useTill();
  const { pending, recent, needAttention } = till.status;
  const send = useSendNow();
  const undo = useTask((action: ScanAction) => till.undo(action));
  // Undo buttons go as their five minutes run out.
  useNow();

  const rows = (actions: ScanAction[], waiting: boolean) => (
    <Group>
      {actions.map((action) => (
        <Row
          key={action.client_id}
          {...describeAction(till, action)}
          icon={waiting ? 'time-outline' : 'checkmark-circle-outline'}
          tone={waiting ? 'warning' : 'accentText'}
          trail={
            till.canUndo(action) && <Button kind="quiet" label="Undo" onPress={() => undo.run(action)} />
          }
        />
      ))}
    </Group>
  );

  return (
    <Page title="Activity">
      <Notice kind="error" text={undo.error} />
      {needAttention > 0 && <NeedsAttention />}
      {pending > 0 && (
        <Section title={`Pending (${pending})`}>
          <Button icon="cloud-upload-outline" label="Send now" busy={send.busy} onPress={send.run} />
          <Notice kind="warning" text={send.error} />
          {rows(till.pending().slice(-PENDING_SHOWN).reverse(), true)}
          {pending > PENDING_SHOWN && (
            <Meta center>And {counted(pending - PENDING_SHOWN, 'earlier scan')}.</Meta>
          )}
        </Section>
      )}
      {recent.length > 0 && <Section title="Recent">{rows(recent, false)}</Section>}
      {needAttention + pending + recent.length === 0 && (
        <Empty
          icon="time-outline"
          title="No scans yet"
          text="Stamps and rewards given on this device show here."
        />
      )}
    </Page>
  );
}
