import { StyleSheet, View } from 'react-native';
import { CardHeadline, StripCard } from '@/components/card/CardState';
import { stripShape } from '@/components/card/StampMeter';
import { Button, Card, Icon, layout, Meta, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useKeptPlaces } from '@/hooks/platform/useKeptPlaces';
import { useNow } from '@/hooks/platform/useNow';
import { usePalette } from '@/hooks/theme/usePalette';
import { describeProgress } from '@/lib/scan/status';
import { timeAgo } from '@/lib/text/format';
import { canRedeem, inCooldown } from '@/lib/till/predict';
import type { Card as TillCard } from '@/lib/till/protocol';

/** Always there and of one height, whatever the till learns. Once `asked`, the question stays though the minute runs out. */
export function Standing({ card, asked }: { card: TillCard; asked: boolean }) {
  const { till } = useMembership();
  const { shop } = till.status;
  useNow(1000);
  const rewarded = canRedeem(card);
  const stampedAt = (asked || (!rewarded && inCooldown(card, till.now()))) && card.last_stamp_at;
  return (
    <View>
      <CardHeadline
        look={rewarded ? 'reward' : 'plain'}
        title={describeProgress(card, shop.stamp_goal)}
        text={shop.reward_text}
      />
      {stampedAt ? (
        <CardHeadline
          look="warning"
          title="Stamp again?"
          text={`Stamped ${timeAgo(stampedAt, till.now())}`}
          oneLine
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function Offers({ offers, onUse }: { offers: TillCard['offers']; onUse(offer: string): void }) {
  const { accentTint } = usePalette();
  return useKeptPlaces(offers, ({ id }) => id).map(({ first: { id, text }, now: open }) => (
    <Card key={id} style={[layout.wrap, styles.offer, open && { backgroundColor: accentTint }]}>
      <View style={styles.words}>
        <Text variant="section" tone={open ? 'accentText' : 'warning'} aria-live="polite">
          {open ? 'Offer' : 'Closed'}
        </Text>
        <Text variant="row" tone={open ? 'text' : 'secondary'}>
          {text}
        </Text>
      </View>
      <Button kind="secondary" small label="Mark used" disabled={!open} onPress={() => onUse(id)} />
    </Card>
  ));
}

/** In place of the stamps, which the till does not know, and of their size. */
export function UnloadedCard() {
  return (
    <StripCard>
      <View
        style={[layout.center, stripShape, styles.unloaded, { backgroundColor: usePalette().accentTint }]}
      >
        <Icon name="sparkles-outline" size={24} tone="accentText" />
        <Text variant="heading" oneLine>
          Not loaded on this till yet
        </Text>
        <Meta oneLine>Any stamps that it has are safe.</Meta>
      </View>
      <Text variant="heading" center oneLine>
        Stamp it as usual
      </Text>
    </StripCard>
  );
}

const styles = StyleSheet.create({
  // A long offer takes the whole width, and its button the next line.
  words: { flexGrow: 1, maxWidth: '100%' },
  offer: { justifyContent: 'flex-end', paddingVertical: 12, paddingRight: 12 },
  unloaded: { gap: 4, paddingHorizontal: 16, overflow: 'hidden' },
});
