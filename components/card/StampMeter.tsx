import { useDeferredValue, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { progressText, stampsSvg, STRIP, type StripDesign } from '@rules/strip';
import { pictureUrl } from '@/lib/shop/links';

interface Props {
  design: StripDesign & { stamp_image_url: string | null };
  stamps: number;
  rewards?: number;
}

export const stripShape = { aspectRatio: STRIP.width / STRIP.height };

/** The same strip that the customer's pass shows. */
export function StampMeter({ design, stamps, rewards = 0 }: Props) {
  const image = design.stamp_image_url ? pictureUrl(design.stamp_image_url) : undefined;
  // On the web every SVG shares one page, so each needs ids of its own.
  const id = useId().replace(/\W/g, '');
  // Its dozens of shapes would hold up the words and buttons around it, so they follow a moment later.
  const xml = useDeferredValue(stampsSvg(design, { stamps, rewards_open: rewards }, { image, id }), null);
  return (
    <View
      accessible
      role="img"
      aria-label={`${progressText(stamps, design.stamp_goal)} stamps`}
      style={[stripShape, { backgroundColor: design.color_bg }]}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
