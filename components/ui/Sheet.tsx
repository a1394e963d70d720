import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Animated, type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShortWindow } from '@/hooks/platform/useShortWindow';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import { MOTION_MS, SIDE_SPACE, RADIUS, WIDTH } from '@/theme/metrics';
import { IconButton } from './Button';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { RevealingScroll } from './Reveal';
import { Heading, Meta } from './Text';

/** The height that a view first had, if it is to keep it. */
function useFirstHeight(keep?: boolean) {
  const [height, setHeight] = useState<number>();
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    keep && !height && setHeight(nativeEvent.layout.height);
  return { height, onLayout };
}

interface HeadProps {
  title: string;
  subtitle?: string;
  /** Icon buttons before Close. */
  actions?: ReactNode;
  onClose(): void;
}

export function SheetHead({ title, subtitle, actions, onClose, steady }: HeadProps & { steady?: boolean }) {
  const { height, onLayout } = useFirstHeight(steady);
  const [firstTitle] = useState(title);
  const lines = useShortWindow() || (steady && title !== firstTitle) ? 1 : 2;
  return (
    <View style={[layout.row, styles.head]}>
      <View style={[layout.fill, styles.titles]}>
        <Heading variant="title" numberOfLines={lines} style={{ minHeight: height }} onLayout={onLayout}>
          {title}
        </Heading>
        {subtitle ? <Meta oneLine>{subtitle}</Meta> : null}
      </View>
      {actions}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

interface ContentProps extends PropsWithChildren<HeadProps> {
  footer?: ReactNode;
}

/** The footer is pinned to the bottom, so nothing that changes above it can move its buttons. */
function Content({
  footer,
  wide,
  steady,
  children,
  ...head
}: ContentProps & { wide: boolean; steady: boolean }) {
  const { height, onLayout } = useFirstHeight(steady);
  // On a phone, growing inside a parent of no set height would fill the screen.
  const fills = { flexGrow: height ? 1 : 0 };
  return (
    <View style={[layout.shrink, { height }]} onLayout={onLayout}>
      <SheetHead {...head} steady={steady} />
      <View style={[layout.shrink, fills, wide && styles.columns]}>
        <RevealingScroll
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          tabIndex={0}
          style={wide ? layout.fill : fills}
          contentContainerStyle={styles.part}
        >
          {children}
        </RevealingScroll>
        {footer ? <View style={[styles.part, wide && styles.side]}>{footer}</View> : null}
      </View>
    </View>
  );
}

interface Props extends ContentProps {
  open: boolean;
  /** While this stays the same the sheet and its title keep their first heights, and its body scrolls if it grows. */
  steadyFor?: number;
  /** Floats over the scrim, above the sheet. */
  above?: ReactNode;
  inWindow?: boolean;
  inert?: boolean;
}

export function Sheet({ open, steadyFor, above, inWindow, inert, ...content }: Props) {
  const { sheet } = usePalette();
  const insets = useSafeAreaInsets();
  // There is then room for the footer only beside the body.
  const wide = useShortWindow() && Boolean(content.footer);
  const { width, height, fontScale } = useWindowDimensions();
  const shown = useTween(open ? 1 : 0);
  // Readable at once. A plain 1 would not do: a phone ignores it once the property has been animated.
  const opacity = useTween(open ? 1 : 0, open ? 0 : MOTION_MS);

  // It stays, once closed, while it slides away.
  const [present, setPresent] = useState(open);
  if (open && !present) setPresent(true);
  useEffect(() => {
    if (open || !present) return;
    const timer = setTimeout(() => setPresent(false), MOTION_MS);
    return () => clearTimeout(timer);
  }, [open, present]);
  if (!present) return null;

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [40, 0] });
  return (
    <Overlay
      inWindow={inWindow}
      label={content.title}
      onClose={content.onClose}
      opacity={shown}
      style={{
        justifyContent: 'flex-end',
        paddingTop: insets.top + 8,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {open && above}
      <Animated.View
        style={[
          layout.column,
          styles.sheet,
          {
            backgroundColor: sheet,
            paddingBottom: insets.bottom + 16,
            opacity,
            transform: [{ translateY }],
          },
          wide && styles.wide,
          inert && layout.inert,
          !open && styles.leaving,
        ]}
      >
        <Content
          key={steadyFor && [steadyFor, width, height, fontScale].join()}
          steady={Boolean(steadyFor)}
          wide={wide}
          {...content}
        />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: WIDTH.form,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  wide: { maxWidth: WIDTH.page },
  columns: { flexDirection: 'row' },
  side: { width: '50%', justifyContent: 'flex-end', paddingLeft: 0 },
  leaving: { pointerEvents: 'none' },
  titles: { alignSelf: 'center' },
  head: { alignItems: 'flex-start', gap: 0, paddingTop: 18, paddingLeft: SIDE_SPACE.page, paddingRight: 8 },
  part: { paddingHorizontal: SIDE_SPACE.page, paddingTop: 14, gap: 12 },
});
