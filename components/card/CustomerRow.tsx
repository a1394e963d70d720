import { StyleSheet, View } from 'react-native';
import { cardCode } from '@rules/codes';
import { progressText } from '@rules/strip';
import { Disc, Icon, layout, Row, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { counted, customerName, initial, lastVisit } from '@/lib/text/format';
import { rewardsWaiting } from '@/lib/scan/outcome';
import { RADIUS } from '@/theme/metrics';

function RewardBadge({ text }: { text: string }) {
  return (
    <View style={[layout.row, styles.badge, { backgroundColor: usePalette().reward }]}>
      <Icon name="gift" size={13} tone="onAccent" />
      <Text variant="label" tone="onAccent" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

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
  /** A reward goes under the count, so that the row's height never changes. */
  oneLine?: boolean;
  onPress(): void;
}

export function CustomerRow({ card, goal, now, unloaded, oneLine, onPress }: Props) {
  const { display_name: name, rewards_open: rewards } = card;
  const inNoWallet = card.in_wallet === false;
  const details = [
    name && cardCode(card.serial),
    (card.last_visit_at !== null || !inNoWallet) && lastVisit(card.last_visit_at, now),
    inNoWallet && 'Not in a wallet',
  ];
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
      trail={
        <View style={styles.count}>
          <Text variant="label">{unloaded ? 'New card' : progressText(card.stamps, goal)}</Text>
          {oneLine && rewards > 0 && <RewardBadge text={counted(rewards, 'reward')} />}
        </View>
      }
      oneLine={oneLine}
      onPress={onPress}
    >
      {!oneLine && rewards > 0 && <RewardBadge text={rewardsWaiting(rewards)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end' },
  badge: {
    alignSelf: 'flex-start',
    gap: 4,
    marginTop: 2,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
});
