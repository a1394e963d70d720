import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, layout, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { usePalette } from '@/hooks/theme/usePalette';
import { useFlowState, useOutcomes } from '@/hooks/till/useScanFlow';
import type { ScanFlow } from '@/lib/scan/flow';
import { customerName } from '@/lib/text/format';
import { TYPE, WIDTH } from '@/theme/metrics';
import { OutcomeNote } from './OutcomeCard';

/** For the next card, or a note's first two lines. */
const LEAST_ROOM = 72;
/** The largest text that fits it. */
const TEXT_SCALE = 1.3;
const NOTE_ROOM = LEAST_ROOM + TYPE.body.lineHeight;

/**
 * What must be seen while a sheet covers Scan: news of other cards, and the next card, which may be the one meant.
 * Its room is kept while it is empty, and it never takes more from the sheet.
 */
export function AboveSheet({ flow }: { flow: ScanFlow }) {
  const { till } = useMembership();
  const { warningTint, warning } = usePalette();
  const { waiting } = useFlowState(flow);
  const note = useOutcomes(flow).notes.at(-1);
  const [room, setRoom] = useState(Infinity);

  return (
    <View
      style={[layout.column, styles.stack]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      {note && (room >= 2 * LEAST_ROOM || !waiting) && (
        <OutcomeNote key={note.id} outcome={note.outcome} cramped={room < NOTE_ROOM} style={styles.note} />
      )}
      {waiting && (
        <Card
          key={waiting.serial}
          style={[layout.row, styles.next, { backgroundColor: warningTint, borderColor: warning }]}
        >
          <View role="alert" style={layout.fill}>
            <Text variant="label" tone="warning" oneLine maxFontSizeMultiplier={TEXT_SCALE}>
              {waiting.inView ? 'Another card is in view' : 'Another card was read'}
            </Text>
            <Text variant="bar" numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE}>
              {customerName(till.card(waiting.serial))}
            </Text>
          </View>
          <Button
            kind="secondary"
            small
            icon="swap-horizontal"
            label="Switch"
            onPress={() => flow.open(waiting)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexGrow: 1,
    height: LEAST_ROOM,
    maxWidth: WIDTH.form,
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 8,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  note: { flexShrink: 1, alignItems: 'flex-start', paddingVertical: 10, overflow: 'hidden' },
  next: { gap: 8, paddingVertical: 8, paddingRight: 8 },
});
