import { StyleSheet, View } from 'react-native';
import { Button, Card, layout, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useShortWindow } from '@/hooks/platform/useShortWindow';
import { usePalette } from '@/hooks/theme/usePalette';
import { useFlowState, useOutcomes } from '@/hooks/till/useScanFlow';
import type { ScanFlow } from '@/lib/scan/flow';
import { customerName } from '@/lib/text/format';
import { WIDTH } from '@/theme/metrics';
import { OutcomeNote } from './OutcomeCard';

/** What must be seen while a sheet covers Scan: news of other cards, and the next card, which may be the one meant. */
export function AboveSheet({ flow }: { flow: ScanFlow }) {
  const { till } = useMembership();
  const { warningTint, warning } = usePalette();
  const { waiting } = useFlowState(flow);
  const note = useOutcomes(flow).notes.at(-1);
  const roomForBoth = !useShortWindow();
  if (!waiting && !note) return null;

  return (
    <View style={[layout.column, styles.stack]}>
      {note && (roomForBoth || !waiting) && <OutcomeNote key={note.id} outcome={note.outcome} />}
      {waiting && (
        <Card
          key={waiting.serial}
          style={[layout.row, styles.next, { backgroundColor: warningTint, borderColor: warning }]}
        >
          <View role="alert" style={layout.fill}>
            <Text variant="label" tone="warning">
              {waiting.inView ? 'Another card is in view' : 'Another card was read'}
            </Text>
            <Text variant="bar" numberOfLines={1}>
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
  stack: { maxWidth: WIDTH.form, gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  next: { paddingVertical: 8, paddingRight: 8 },
});
