import type { PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading, layout, RevealingScroll } from '@/components/ui';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';
import { BackFrame } from './Frame';

/** A centred column that ends clear of the home bar. */
export function useColumn(maxWidth: number): ViewStyle {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return { ...layout.column, maxWidth, paddingHorizontal: SIDE_SPACE.page, paddingTop: 4, paddingBottom };
}

/** Scrolls, and keeps the focused field and the button under it above the keyboard. */
export function Scroller({
  width = WIDTH.page,
  style,
  onScroll,
  children,
}: PropsWithChildren<{ width?: number; style?: ViewStyle } & Pick<ScrollViewProps, 'onScroll'>>) {
  return (
    <RevealingScroll
      as={KeyboardAwareScrollView}
      onScroll={onScroll}
      bottomOffset={100}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[useColumn(width), layout.form, style]}
    >
      {children}
    </RevealingScroll>
  );
}

/** A screen above the tabs. */
export function Page({
  title,
  onBack,
  footer,
  children,
}: PropsWithChildren<{ title: string; onBack?(): void; footer?: ReactNode }>) {
  return (
    <BackFrame width={WIDTH.form} onBack={onBack}>
      <Scroller width={WIDTH.form}>
        <Heading level={1} variant="title">
          {title}
        </Heading>
        {children}
      </Scroller>
      {footer}
    </BackFrame>
  );
}
