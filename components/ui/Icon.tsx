import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { layout } from './layout';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export function Icon({ name, size = 20, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

export function Disc({ size, children }: PropsWithChildren<{ size: number }>) {
  const backgroundColor = usePalette().accentTint;
  return (
    <View
      aria-hidden
      style={[layout.center, { width: size, height: size, borderRadius: RADIUS.round, backgroundColor }]}
    >
      {children}
    </View>
  );
}
