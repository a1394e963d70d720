import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading, Icon, layout, Text, Touch } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { SIDE_SPACE, RADIUS, TOUCH, WIDTH } from '@/theme/metrics';
import { WASH_STOPS } from '@/theme/palette';

/** The washed background of every screen, clear of the status bar and of notches at the sides. */
export function PageBackground({ children }: PropsWithChildren) {
  const { page, wash } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={{ flex: 1, backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <LinearGradient colors={wash} locations={WASH_STOPS} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

export function TabFrame({
  title,
  actions,
  width = WIDTH.page,
  children,
}: PropsWithChildren<{ title: string; actions?: ReactNode; width?: number }>) {
  return (
    <PageBackground>
      <View style={[layout.column, styles.bar, { maxWidth: width }]}>
        <Heading level={1} variant="bar" numberOfLines={1} style={layout.fill}>
          {title}
        </Heading>
        {actions}
      </View>
      {children}
    </PageBackground>
  );
}

/** A page opened by link has nothing behind it. */
export const stepBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** The frame of a page that has a Back button. */
export function BackFrame({
  width,
  onBack = stepBack,
  children,
}: PropsWithChildren<{ width: number; onBack?(): void }>) {
  return (
    <PageBackground>
      <View style={[layout.column, { maxWidth: width }]}>
        <Touch aria-label="Back" onPress={onBack} style={[layout.row, styles.back]}>
          <Icon name="arrow-back" size={22} />
          <Text variant="row">Back</Text>
        </Touch>
      </View>
      {children}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SIDE_SPACE.page,
    paddingRight: 8,
  },
  back: {
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: TOUCH,
    marginTop: 4,
    marginLeft: 8,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
});
