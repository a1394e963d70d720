import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { layout, Row, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { describeEvent, type HistoryEvent } from '@/lib/customers/history';
import { customerName, dayAndTime } from '@/lib/text/format';
import { RADIUS } from '@/theme/metrics';

/** In the shop's activity it opens its card. In a card's own history, a move opens the card at its other end. */
export function HistoryLine({ event }: { event: HistoryEvent }) {
  const { warningTint } = usePalette();
  const { note, marks, ...row } = describeEvent(event);
  const { card, by, at } = event;
  const linked = card ?? event.other_card;
  return (
    <Row
      {...row}
      detail={[card && customerName(card), by, dayAndTime(at)].filter(Boolean).join(' · ')}
      onPress={linked && (() => router.push(`/customer/${linked.id}`))}
    >
      {note ? <Text>{note}</Text> : null}
      {marks.length > 0 && (
        <View style={[layout.wrap, styles.marks]}>
          {marks.map((mark) => (
            <View key={mark} style={[styles.mark, { backgroundColor: warningTint }]}>
              <Text variant="label" tone="warning">
                {mark}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { gap: 4, marginTop: 4 },
  mark: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.control },
});
