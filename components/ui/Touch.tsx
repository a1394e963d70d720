import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTapGuard } from '@/hooks/platform/useTapGuard';
import { usePalette } from '@/hooks/theme/usePalette';

interface Props extends AccessibilityProps {
  onPress(): unknown;
  children: ReactNode;
  disabled?: boolean;
  /** Every quick press counts, as on a stepper. Otherwise a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. */
export function Touch({ onPress, children, repeats, ...rest }: Props) {
  const { pressed } = usePalette();
  const guard = useTapGuard(repeats);
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={(event) => void (guard.allows(event) && onPress())}
      {...guard.watch}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
