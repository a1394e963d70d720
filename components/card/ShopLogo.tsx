import { Image, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Design } from '@rules/pass-face';
import { symbolPath } from '@rules/strip';
import { layout } from '@/components/ui';
import { pictureUrl } from '@/lib/shop/links';

export function StampSymbol({ name, size, color }: { name: string; size: number; color: string }) {
  return (
    <Svg aria-hidden viewBox="0 0 24 24" width={size} height={size}>
      <Path d={symbolPath(name)} fill={color} />
    </Svg>
  );
}

/** A picture on the card's colour. With none, the stamp symbol stands in, as it does on the pass. */
export function ShopLogo({
  design,
  picture,
  size,
}: {
  design: Design;
  picture: string | null;
  size: number;
}) {
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        box,
        { borderRadius: size / 5, overflow: 'hidden', backgroundColor: design.color_bg },
      ]}
    >
      {picture ? (
        <Image source={{ uri: pictureUrl(picture) }} style={box} />
      ) : (
        <StampSymbol name={design.stamp_icon} size={size * 0.6} color={design.color_fg} />
      )}
    </View>
  );
}
