import { useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { progressText, shownStamps, STRIP, type StripDesign, stripSvg } from '@rules/strip';
import { pictureUrl } from '@/lib/shop/links';

interface Props {
  design: StripDesign & { stamp_image_url: string | null };
  stamps: number;
}

/** The same strip that the customer's pass shows. */
export function StampMeter({ design, stamps }: Props) {
  const image = design.stamp_image_url ? pictureUrl(design.stamp_image_url) : undefined;
  // On the web every SVG shares one page, so each needs ids of its own.
  const id = useId().replace(/\W/g, '');
  const xml = stripSvg(design, shownStamps(stamps, design.stamp_goal), image, id);
  return (
    <View
      accessible
      role="img"
      aria-label={`${progressText(stamps, design.stamp_goal)} stamps`}
      style={{ aspectRatio: STRIP.width / STRIP.height }}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}
