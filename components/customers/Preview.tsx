import { View } from 'react-native';
import { progressText } from '@rules/strip';
import { Group, layout, Meta, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import type { Counts } from '@/lib/customers/mending';
import { counted } from '@/lib/text/format';

interface Props {
  goal: number;
  cards: { label: string; detail?: string; card: Counts }[];
  result: Counts;
}

const line = {
  justifyContent: 'space-between',
  rowGap: 0,
  paddingHorizontal: 14,
  paddingVertical: 12,
} as const;

/** Cards as they are, and under them what a correction or a move will leave. */
export function Preview({ goal, cards, result }: Props) {
  const { accentTint } = usePalette();
  const state = ({ stamps, rewards_open }: Counts) =>
    `${progressText(stamps, goal)} stamps, ${counted(rewards_open, 'reward')}`;
  return (
    <Group>
      {cards.map(({ label, detail, card }) => (
        <View key={label} style={[layout.wrap, line]}>
          <Text variant="row">{label}</Text>
          <Text>{state(card)}</Text>
          {detail ? <Meta style={{ width: '100%' }}>{detail}</Meta> : null}
        </View>
      ))}
      <View
        accessible
        role="status"
        aria-live="polite"
        style={[layout.wrap, line, { backgroundColor: accentTint }]}
      >
        <Text variant="row">Afterwards</Text>
        <Text variant="row">
          {result.stamps < 0 || result.rewards_open < 0 ? 'Not possible' : state(result)}
        </Text>
      </View>
    </Group>
  );
}
