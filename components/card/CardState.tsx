import { View } from 'react-native';
import { progressText } from '@rules/strip';
import { Card, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import type { Shop } from '@/lib/shop/membership';
import { rewardsWaiting } from '@/lib/till/outcome';
import { StampMeter } from './StampMeter';

/** One card's stamps, and its waiting reward where it cannot be missed. */
export function CardState({ card, shop }: { card: { stamps: number; rewards_open: number }; shop: Shop }) {
  const { reward } = usePalette();
  return (
    <>
      {card.rewards_open > 0 && (
        <Card
          role="status"
          aria-live="polite"
          style={[layout.row, { backgroundColor: reward, borderColor: reward, paddingVertical: 12 }]}
        >
          <Icon name="gift" size={28} tone="onAccent" />
          <View style={layout.fill}>
            <Text variant="bar" tone="onAccent">
              {rewardsWaiting(card.rewards_open)}
            </Text>
            <Text tone="onAccent">{shop.reward_text}</Text>
          </View>
        </Card>
      )}
      <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
        <StampMeter design={shop} stamps={card.stamps} />
        <Text variant="heading" center aria-hidden style={{ padding: 10 }}>
          {progressText(card.stamps, shop.stamp_goal)} stamps
        </Text>
      </Card>
    </>
  );
}
