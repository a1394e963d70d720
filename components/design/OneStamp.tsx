import { View } from 'react-native';
import type { Design } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';

/** As the card draws it: round, and in the card's colours the other way about. */
export function OneStamp({ design, size }: { design: Design; size: number }) {
  const { color_bg, color_fg, stamp_image_url } = design;
  const borderColor = usePalette().hairline;
  return (
    <View style={{ borderRadius: RADIUS.round, overflow: 'hidden', borderWidth: 1, borderColor }}>
      <ShopLogo
        design={{ ...design, color_bg: color_fg, color_fg: color_bg }}
        picture={stamp_image_url}
        size={size - 2}
      />
    </View>
  );
}
