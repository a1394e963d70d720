import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type IconName, layout, Notice } from '@/components/ui';
import type { HandOvers } from '@/hooks/support/useHandOver';

/** Under this width, the three stay in one row only without their icons. */
const ROOM_FOR_ICONS = 390;

export function OtherWays({ handOver: { email, copy, share } }: { handOver: HandOvers }) {
  const roomy = useWindowDimensions().width >= ROOM_FOR_ICONS;
  const way = (label: string, icon: IconName, onPress: () => unknown) => (
    <Button
      kind="secondary"
      small
      label={label}
      icon={roomy ? icon : undefined}
      style={{ flexGrow: 1 }}
      onPress={onPress}
    />
  );
  return (
    <View style={layout.wrap}>
      {email && way('E-mail', 'mail-outline', email.open)}
      {way('Copy', 'copy-outline', copy)}
      {way('Share', 'share-outline', share)}
    </View>
  );
}

/** How the last hand-over went. Its children are buttons for after one that worked. */
export function HandOverResult({ handOver, children }: PropsWithChildren<{ handOver: HandOvers }>) {
  return (
    <>
      <Notice kind="error" text={handOver.error} />
      <Notice kind="info" reveal text={handOver.nextStep}>
        {children}
      </Notice>
    </>
  );
}
