import { type PropsWithChildren, useEffect } from 'react';
import { Animated, BackHandler, Modal, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useTapGuard } from '@/hooks/platform/useTapGuard';
import { usePalette } from '@/hooks/theme/usePalette';
import { layout } from './layout';

type LayerProps = PropsWithChildren<{ label: string; onClose(): void }>;

/** A native modal brings Android's back button, Escape and a focus trap. */
function OwnWindow({ label, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function SameWindow({ label, onClose, children }: LayerProps) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} style={layout.fill}>
        {children}
      </View>
    </Portal>
  );
}

type Props = LayerProps & {
  opacity: Animated.Value;
  style?: ViewStyle;
  /** Leaves a hardware keyboard with the screen behind. On a phone, a native modal would take its keys. */
  inWindow?: boolean;
};

/** What sheets and dialogs stand on. */
export function Overlay({ label, onClose, opacity, style, inWindow, children }: Props) {
  const { scrim } = usePalette();
  const guard = useTapGuard();
  const Layer = inWindow && Platform.OS !== 'web' ? SameWindow : OwnWindow;
  return (
    <Layer label={label} onClose={onClose}>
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
    </Layer>
  );
}
