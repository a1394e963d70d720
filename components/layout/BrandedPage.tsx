import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Heading, layout, Text } from '@/components/ui';
import { MARK } from '@/theme/mark';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';
import { PageBackground } from './Frame';
import { Scroller } from './Page';

/** A screen seen outside a shop, under our own name. */
export function BrandedPage({ title, text, children }: PropsWithChildren<{ title: string; text: string }>) {
  return (
    <PageBackground>
      <Scroller width={WIDTH.form} style={{ paddingHorizontal: SIDE_SPACE.signIn, paddingTop: 32 }}>
        <View style={layout.row}>
          <SvgXml aria-hidden width={52} height={52} xml={`<svg viewBox="0 0 100 100">${MARK}</svg>`} />
          <Text variant="bar">Stampfinch</Text>
        </View>
        <View style={layout.tight}>
          <Heading level={1} variant="title">
            {title}
          </Heading>
          <Text tone="secondary">{text}</Text>
        </View>
        {children}
      </Scroller>
    </PageBackground>
  );
}
