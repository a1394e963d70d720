import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Icon, layout, Text, Touch } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { usePurchaseCatchUp } from '@/hooks/data/useBilling';
import { useUnsavedDesign } from '@/hooks/data/useDesign';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS, WIDTH } from '@/theme/metrics';

const TABS = {
  scan: { label: 'Scan', icon: 'scan' },
  customers: { label: 'Customers', icon: 'people' },
  messages: { label: 'Messages', icon: 'chatbubble' },
  design: { label: 'Design', icon: 'color-palette' },
  more: { label: 'More', icon: 'ellipsis-horizontal-circle' },
} as const;

function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const { page, hairline, accentTint, warning } = usePalette();
  const unsavedDesign = useUnsavedDesign();
  return (
    <View
      role="navigation"
      style={[
        styles.strip,
        { backgroundColor: page, borderColor: hairline, paddingBottom: Math.max(insets.bottom, 6) },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ name, key }, i) => {
          const { label, icon } = TABS[name as keyof typeof TABS];
          const active = i === state.index;
          const marked = name === 'design' && unsavedDesign;
          const tone = active ? 'accentText' : 'secondary';
          return (
            <Touch
              key={key}
              role="tab"
              aria-label={marked ? `${label}: not saved` : label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && { backgroundColor: accentTint }]}>
                <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
                {marked && <View style={[styles.dot, { backgroundColor: warning }]} />}
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

export function ShopTabs() {
  const { isOwner } = useMembership();
  usePurchaseCatchUp();
  return (
    <Portal.Host>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />}>
        <Tabs.Screen name="scan" />
        <Tabs.Screen name="customers" />
        <Tabs.Protected guard={isOwner}>
          <Tabs.Screen name="messages" />
          <Tabs.Screen name="design" />
          <Tabs.Screen name="more" />
        </Tabs.Protected>
      </Tabs>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 4, paddingHorizontal: 4 },
  tabs: { flexDirection: 'row', maxWidth: WIDTH.page },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 4, borderRadius: RADIUS.control },
  dot: { position: 'absolute', top: 3, right: 7, width: 9, height: 9, borderRadius: RADIUS.round },
  pill: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADIUS.control, overflow: 'hidden' },
});
