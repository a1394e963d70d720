import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { type CardCounts, progressText } from '@rules/strip';
import { Card, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { rewardsWaiting } from '@/lib/scan/outcome';
import type { Shop } from '@/lib/shop/membership';
import { StampMeter } from './StampMeter';

type Props = PropsWithChildren<{ card: CardCounts; shop: Shop; overStamps?: ReactNode }>;

/** One card's stamps, and its waiting reward where it cannot be missed. Its children go between the two. */
export function CardState({ card, shop, overStamps, children }: Props) {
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
      {children}
      <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
        <StampMeter design={shop} stamps={card.stamps} />
        {overStamps}
        <Text variant="heading" center aria-hidden style={{ padding: 10 }}>
          {progressText(card.stamps, shop.stamp_goal)} stamps
        </Text>
      </Card>
    </>
  );
}
