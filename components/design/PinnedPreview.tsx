import { Animated, StyleSheet, View } from 'react-native';
import type { Design } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { StampMeter } from '@/components/card/StampMeter';
import { Card, layout, Text } from '@/components/ui';
import { useTween } from '@/hooks/theme/useTween';
import { WIDTH } from '@/theme/metrics';
import { sampleStamps } from './PassPreview';

export const PINNED_HEIGHT = 68;

/** A small form of the preview, which stays above the form. */
export function PinnedPreview({ design }: { design: Design }) {
  const opacity = useTween(1);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, style: { color: design.color_fg } };

  return (
    <Animated.View aria-hidden style={[layout.column, styles.pinned, { opacity }]}>
      <Card style={[layout.row, styles.card, { backgroundColor: design.color_bg }]}>
        <ShopLogo design={design} picture={design.logo_url} size={36} />
        <View style={layout.fill}>
          <Text variant="row" {...line}>
            {design.name}
          </Text>
          <Text variant="meta" {...line}>
            {design.reward_text}
          </Text>
        </View>
        <View style={styles.stamps}>
          <StampMeter design={design} stamps={sampleStamps(design)} />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pinned: { maxWidth: WIDTH.form, paddingHorizontal: 8 },
  card: { height: PINNED_HEIGHT, gap: 8, paddingVertical: 0, paddingLeft: 12, paddingRight: 6 },
  stamps: { width: '40%', maxWidth: 140 },
});
