import { View } from 'react-native';
import { cardCode } from '@rules/codes';
import { progressText } from '@rules/strip';
import { Disc, Icon, layout, Row, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { customerName, initial, lastVisit } from '@/lib/text/format';
import { rewardsWaiting } from '@/lib/scan/outcome';
import { RADIUS } from '@/theme/metrics';

interface Props {
  card: {
    serial: string;
    display_name: string | null;
    stamps: number;
    rewards_open: number;
    last_visit_at: string | number | null;
    in_wallet?: boolean;
  };
  goal: number;
  now: number;
  /** The till has not loaded this card, so its count is not known. */
  unloaded?: boolean;
  onPress(): void;
}

export function CustomerRow({ card, goal, now, unloaded, onPress }: Props) {
  const { reward } = usePalette();
  const { display_name: name, rewards_open: rewards } = card;
  const inNoWallet = card.in_wallet === false;
  const details = [
    name && cardCode(card.serial),
    (card.last_visit_at !== null || !inNoWallet) && lastVisit(card.last_visit_at, now),
    inNoWallet && 'Not in a wallet',
  ];
  const badge = {
    alignSelf: 'flex-start',
    gap: 4,
    marginTop: 2,
    paddingHorizontal: 8,
    paddingVertical: 2,
  } as const;
  return (
    <Row
      label={customerName(card)}
      detail={details.filter(Boolean).join(' · ')}
      lead={
        <Disc size={42}>
          {name ? (
            <Text variant="heading" tone="accentText">
              {initial(name)}
            </Text>
          ) : (
            <Icon name="person-outline" tone="accentText" />
          )}
        </Disc>
      }
      trail={<Text variant="label">{unloaded ? 'New card' : progressText(card.stamps, goal)}</Text>}
      onPress={onPress}
    >
      {rewards > 0 && (
        <View style={[layout.row, badge, { borderRadius: RADIUS.round, backgroundColor: reward }]}>
          <Icon name="gift" size={13} tone="onAccent" />
          <Text variant="label" tone="onAccent" style={layout.shrink}>
            {rewardsWaiting(rewards)}
          </Text>
        </View>
      )}
    </Row>
  );
}
