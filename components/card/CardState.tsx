import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type CardCounts, progressText } from '@rules/strip';
import { Card, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { rewardsWaiting } from '@/lib/scan/outcome';
import type { Shop } from '@/lib/shop/membership';
import { StampMeter } from './StampMeter';

const LOOKS = {
  reward: { icon: 'gift', ground: 'reward', edge: 'reward', tone: 'onAccent', ink: 'onAccent' },
  plain: { icon: 'flag-outline', ground: 'card', edge: 'hairline', tone: 'secondary', ink: 'secondary' },
  warning: { icon: 'warning-outline', ground: 'warningTint', edge: 'warning', tone: 'warning', ink: 'text' },
} as const;

interface HeadlineProps {
  look: keyof typeof LOOKS;
  title: string;
  text: string;
  oneLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The first thing to know about a card. */
export function CardHeadline({ look, title, text, oneLine, style }: HeadlineProps) {
  const palette = usePalette();
  const { icon, ground, edge, tone, ink } = LOOKS[look];
  const paint = { backgroundColor: palette[ground], borderColor: palette[edge] };
  return (
    <Card role="status" aria-live="polite" style={[layout.row, paint, { paddingVertical: 12 }, style]}>
      <Icon name={icon} size={28} tone={tone} />
      <View style={layout.fill}>
        <Text variant="bar" tone={ink} oneLine>
          {title}
        </Text>
        <Text tone={ink} oneLine={oneLine}>
          {text}
        </Text>
      </View>
    </Card>
  );
}

/** Holds something of a strip's shape, and a caption. */
export function StripCard({ children }: PropsWithChildren) {
  return <Card style={{ padding: 0, paddingBottom: 10, gap: 10, overflow: 'hidden' }}>{children}</Card>;
}

interface Props {
  card: CardCounts;
  shop: Shop;
}

/** Its children lie over the stamps. */
export function Stamps({ card, shop, children }: PropsWithChildren<Props>) {
  return (
    <StripCard>
      <StampMeter design={shop} stamps={card.stamps} />
      {children}
      <Text variant="heading" center oneLine aria-hidden>
        {progressText(card.stamps, shop.stamp_goal)} stamps
      </Text>
    </StripCard>
  );
}

/** One card's stamps, and its waiting reward where it cannot be missed. */
export function CardState({ card, shop }: Props) {
  return (
    <>
      {card.rewards_open > 0 && (
        <CardHeadline look="reward" title={rewardsWaiting(card.rewards_open)} text={shop.reward_text} />
      )}
      <Stamps card={card} shop={shop} />
    </>
  );
}
