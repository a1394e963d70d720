import { StyleSheet, View } from 'react-native';
import { Button, Card, Disc, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';

export function OfferCard({ text, onUse }: { text: string; onUse(): void }) {
  const { accentTint } = usePalette();
  return (
    <Card style={[layout.wrap, styles.offer, { backgroundColor: accentTint }]}>
      <View style={styles.words}>
        <Text variant="section" tone="accentText">
          Offer
        </Text>
        <Text variant="row">{text}</Text>
      </View>
      <Button kind="secondary" small label="Mark used" onPress={onUse} />
    </Card>
  );
}

/** In place of the stamps, which the till does not know. */
export function UnloadedCard() {
  return (
    <Card style={[layout.center, styles.unloaded]}>
      <Disc size={56}>
        <Icon name="sparkles-outline" size={26} tone="accentText" />
      </Disc>
      <Text variant="heading" center>
        Not loaded on this till yet
      </Text>
      <Text tone="secondary" center>
        Stamp it as usual. Any stamps that it already has are safe.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long offer takes the whole width, and its button the next line.
  words: { flexGrow: 1, maxWidth: '100%' },
  offer: { justifyContent: 'flex-end', paddingVertical: 12, paddingRight: 12 },
  unloaded: { gap: 6 },
});
