import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Design } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { StampMeter } from '@/components/card/StampMeter';
import { Card, layout, Text } from '@/components/ui';
import { useTween } from '@/hooks/theme/useTween';
import { WIDTH } from '@/theme/metrics';
import { sampleStamps } from './PassPreview';

/** With less of the screen free, it would cover the field that is being typed in. */
const ROOM_NEEDED = 300;

/** A small form of the preview, which stays over the top of the form. */
export function PinnedPreview({ design }: { design: Design }) {
  const opacity = useTween(1);
  const room = useWindowDimensions().height - useKeyboardState(({ height }) => height);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, style: { color: design.color_fg } };
  if (room < ROOM_NEEDED) return null;

  return (
    <Animated.View aria-hidden testID="pinned-preview" style={[layout.column, styles.pinned, { opacity }]}>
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
  pinned: { position: 'absolute', top: 0, maxWidth: WIDTH.form, paddingHorizontal: 8 },
  card: { gap: 8, paddingVertical: 6, paddingLeft: 12, paddingRight: 6 },
  stamps: { width: '40%', maxWidth: 140 },
});
