import { View } from 'react-native';
import { progressText } from '@rules/strip';
import { Group, Meta, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import type { Counts } from '@/lib/customers/mending';
import { counted } from '@/lib/text/format';

interface Props {
  goal: number;
  cards: { label: string; card: Counts }[];
  result: Counts;
}

const line = { gap: 2, paddingHorizontal: 16, paddingVertical: 10 };

/** Cards as they are, and under them what a correction or a move will leave. */
export function Preview({ goal, cards, result }: Props) {
  const { accentTint } = usePalette();
  const state = ({ stamps, rewards_open }: Counts) =>
    `${progressText(stamps, goal)} stamps, ${counted(rewards_open, 'reward')}`;
  const possible = result.stamps >= 0 && result.rewards_open >= 0;
  return (
    <Group>
      {cards.map(({ label, card }) => (
        <View key={label} style={line}>
          <Meta>{label}</Meta>
          <Text variant="row">{state(card)}</Text>
        </View>
      ))}
      <View accessible role="status" aria-live="polite" style={[line, { backgroundColor: accentTint }]}>
        <Meta>Afterwards</Meta>
        <Text variant="heading">{possible ? state(result) : 'Not possible'}</Text>
      </View>
    </Group>
  );
}
