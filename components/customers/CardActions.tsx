import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardCode } from '@rules/codes';
import { Confirm, Disc, Icon, type IconName, Loaded, Text, Touch } from '@/components/ui';
import { type Customer, useCustomer, useRemoveCard } from '@/hooks/data/useCustomers';
import { useOpenIfSubscribed } from '@/hooks/till/useTill';
import { whatIsOn } from '@/lib/customers/mending';
import { RADIUS } from '@/theme/metrics';

function RemoveCard({ customer, onClose }: { customer: Customer; onClose(): void }) {
  // Asked again, since a till may have served the card while its page lay open.
  const query = useCustomer(customer.id);
  const card = query.data ?? customer;
  const whose = card.display_name ? `${card.display_name} has` : 'It has';
  return (
    <Confirm
      title={`Remove card ${cardCode(card.serial)}?`}
      text={`${whose} ${whatIsOn(card)}. The pass stops working, and the name and messages are erased. This cannot be undone.`}
      action="Remove for good"
      onConfirm={useRemoveCard(card.id)}
      disabled={query.isFetching || query.isError}
      onClose={onClose}
    >
      <Loaded query={query} />
    </Confirm>
  );
}

/** `word` is what fits under the icon, and `label` what a screen reader says. */
function Action({
  icon,
  word,
  label,
  onPress,
}: {
  icon: IconName;
  word: string;
  label?: string;
  onPress(): void;
}) {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.action}>
      <Disc size={48}>
        <Icon name={icon} size={22} tone="accentText" />
      </Disc>
      <Text variant="label">{word}</Text>
    </Touch>
  );
}

/** What the owner can do to a card. */
export function CardActions({ customer }: { customer: Customer }) {
  const openIfSubscribed = useOpenIfSubscribed();
  const [removing, setRemoving] = useState(false);
  const params = { card: customer.id };
  return (
    <View style={styles.actions}>
      <Action
        icon="pricetag-outline"
        word="Send offer"
        onPress={() => openIfSubscribed({ pathname: '/compose', params })}
      />
      <Action
        icon="create-outline"
        word="Correct"
        label="Correct stamps or rewards"
        onPress={() => router.navigate({ pathname: '/correct-card', params })}
      />
      <Action
        icon="swap-horizontal-outline"
        word="Move"
        label="Move to another card"
        onPress={() => router.navigate({ pathname: '/move-card', params })}
      />
      <Action icon="trash-outline" word="Remove" label="Remove card" onPress={() => setRemoving(true)} />
      {removing && <RemoveCard customer={customer} onClose={() => setRemoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  action: { alignItems: 'center', gap: 6, minWidth: 68, paddingVertical: 4, borderRadius: RADIUS.control },
});
