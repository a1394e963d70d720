import { useState } from 'react';
import { View } from 'react-native';
import { Button, Empty, Group, layout, Meta, Row, Section, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { type Place, useKeptPlaces } from '@/hooks/platform/useKeptPlaces';
import { useNow } from '@/hooks/platform/useNow';
import { useTill } from '@/hooks/till/useTill';
import { nameAction } from '@/lib/scan/action-words';
import { counted, customerName, dayAndTime } from '@/lib/text/format';
import { ACTIVITY_LIMIT, type ActivityRow } from '@/lib/till/activity';
import type { ScanAction } from '@/lib/till/protocol';

/** The owner has every till's list below. */
const SENT_FOR_OWNER = 5;

/** A row that the till no longer lists was refused. */
function lookOf(row: ActivityRow | undefined) {
  if (!row || row.undone) return { icon: 'close-circle-outline', tone: 'secondary' } as const;
  if (row.waiting) return { icon: 'time-outline', tone: 'warning' } as const;
  if (row.action.kind === 'undo') return { icon: 'arrow-undo-outline', tone: 'secondary' } as const;
  return { icon: 'checkmark-circle-outline', tone: 'accentText' } as const;
}

function ScanRow({ first, now, onUndo }: Place<ActivityRow> & Pick<Props, 'onUndo'>) {
  const { till } = useMembership();
  const { action, at, undone, waiting } = now ?? first;
  const what = first.undid ? `Took back: ${nameAction(first.undid)}` : nameAction(action);
  const state = !now ? 'Not counted' : waiting ? 'Pending' : 'Sent';
  return (
    <Row
      oneLine
      label={customerName(till.card(action.serial))}
      detail={undone ? `${what}, undone` : what}
      {...lookOf(now)}
      trail={till.canUndo(action) && <Button kind="quiet" label="Undo" onPress={() => onUndo(action)} />}
    >
      <Meta oneLine>{`${state} · ${dayAndTime(at)}`}</Meta>
    </Row>
  );
}

interface Props {
  sending?: boolean;
  onSend(): void;
  onUndo(action: ScanAction): void;
}

/** This till's latest scans. A row keeps its place and height as it is sent or refused. */
export function DeviceScans({ sending, onSend, onUndo }: Props) {
  const till = useTill();
  const { isOwner } = useMembership();
  const { pending, needAttention } = till.status;
  const [shown, setShown] = useState(isOwner ? pending + SENT_FOR_OWNER : Infinity);
  // Undo buttons go as their five minutes run out.
  useNow();
  const places = useKeptPlaces(till.activity().reverse(), ({ action }) => action.client_id)
    // A new tap starts out waiting. Other late rows are the old end of a long queue.
    .filter(({ late, first }) => !late || first.waiting)
    .reverse()
    .slice(0, ACTIVITY_LIMIT);
  if (!places.length)
    return (
      !isOwner && (
        <Empty
          icon="time-outline"
          title="No scans yet"
          text="Stamps and rewards given on this device show here."
        />
      )
    );

  return (
    <Section title="This device">
      <View style={layout.row}>
        <View aria-live="polite" style={layout.fill}>
          <Text variant="row" tone={pending ? 'warning' : 'text'} oneLine>
            {pending ? `${counted(pending, 'scan')} pending` : 'Nothing to send'}
          </Text>
          <Meta tone={needAttention ? 'warning' : 'secondary'} oneLine>
            {needAttention ? `Needs attention: ${needAttention}` : 'Nothing to attend to'}
          </Meta>
        </View>
        <Button
          kind="secondary"
          small
          icon="cloud-upload-outline"
          label="Send now"
          disabled={!pending}
          busy={sending}
          onPress={onSend}
        />
      </View>
      <Group>
        {places.slice(0, shown).map((place) => (
          <ScanRow key={place.first.action.client_id} {...place} onUndo={onUndo} />
        ))}
      </Group>
      {places.length > shown ? (
        <Button kind="quiet" label="Show earlier" onPress={() => setShown(Infinity)} />
      ) : (
        places.length === ACTIVITY_LIMIT && <Meta center>These are the latest {ACTIVITY_LIMIT}.</Meta>
      )}
    </Section>
  );
}
