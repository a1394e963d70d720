import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '@/hooks/theme/usePalette';

interface Props extends AccessibilityProps {
  onPress(): unknown;
  children: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. */
export function Touch({ onPress, children, ...rest }: Props) {
  const { pressed } = usePalette();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => void onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
