import type { PropsWithChildren } from 'react';
import { Animated, Modal, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTapGuard } from '@/hooks/platform/useTapGuard';
import { usePalette } from '@/hooks/theme/usePalette';
import { layout } from './layout';

type Props = PropsWithChildren<{
  label: string;
  onClose(): void;
  opacity: Animated.Value;
  style?: ViewStyle;
}>;

/** What sheets and dialogs stand on. A native modal gives them Android's back button, Escape and a focus trap. */
export function Overlay({ label, onClose, opacity, style, children }: Props) {
  const { scrim } = usePalette();
  const guard = useTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[layout.fill, style]}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => guard.allows() && onClose()}
          {...guard.watch}
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim, opacity }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
