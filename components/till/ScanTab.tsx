import { router } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabFrame } from '@/components/layout/Frame';
import { openSupport } from '@/components/support/SupportButton';
import { IconButton, layout, SearchField } from '@/components/ui';
import { useUnseenDoubles } from '@/hooks/data/useShopActivity';
import { useInView } from '@/hooks/platform/useInView';
import { usePalette } from '@/hooks/theme/usePalette';
import { useCardFinder } from '@/hooks/till/useCardFinder';
import { useFlowState, useScanFlow } from '@/hooks/till/useScanFlow';
import type { ScanFlow } from '@/lib/scan/flow';
import { SIDE_SPACE, TOUCH, WIDTH } from '@/theme/metrics';
import { CardSheet } from './CardSheet';
import { Matches } from './Matches';
import { LatestConfirmation, Notes } from './Outcomes';
import { QueueBanner } from './QueueBanner';
import { ScannerInput } from './ScannerInput';
import { ShopWarnings } from './ShopWarnings';
import { Viewfinder } from './Viewfinder';

const GAP = 8;
const TWO_COLUMNS_FROM = 560;

function HeaderButtons() {
  const dot = useUnseenDoubles() && 'something was handed over twice';
  return (
    <>
      <IconButton
        icon="time-outline"
        label="Activity"
        dot={dot}
        onPress={() => router.navigate('/activity')}
      />
      <IconButton
        icon="options-outline"
        label="Scan options"
        onPress={() => router.navigate('/scan-options')}
      />
      <IconButton
        icon="help-circle-outline"
        label="Support"
        onPress={() => openSupport({ topic: 'scanning' })}
      />
      <IconButton icon="person-circle-outline" label="Account" onPress={() => router.navigate('/account')} />
    </>
  );
}

/** On a phone the sheet is no window of its own, so a screen reader would go on reading what it covers. */
function BehindSheet({ flow, children }: PropsWithChildren<{ flow: ScanFlow }>) {
  const covered = useFlowState(flow).visit?.open;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={layout.fill}
    >
      {children}
    </View>
  );
}

export function ScanTab() {
  const { card, inputBorder } = usePalette();
  const inView = useInView();
  const { width, height } = useWindowDimensions();
  const landscape = width > height && width >= TWO_COLUMNS_FROM;
  const flow = useScanFlow(inView);
  const { typed, typing, answer, pick, field } = useCardFinder(flow);
  const [fieldHeight, setFieldHeight] = useState(TOUCH);

  return (
    <>
      <BehindSheet flow={flow}>
        <TabFrame title="Scan" actions={<HeaderButtons />}>
          <View style={[layout.column, styles.page]}>
            <View style={[styles.parts, landscape && styles.sideBySide]}>
              <View style={[styles.controls, landscape && styles.half]}>
                <View
                  style={[layout.row, styles.controls]}
                  onLayout={({ nativeEvent }) => setFieldHeight(nativeEvent.layout.height)}
                >
                  <View style={layout.fill}>
                    <SearchField label="Card code or name" {...field} />
                  </View>
                  <IconButton
                    icon="qr-code-outline"
                    label="Counter code"
                    style={{ backgroundColor: card, borderColor: inputBorder, borderWidth: 1 }}
                    onPress={() => router.navigate('/counter-code')}
                  />
                </View>
                <QueueBanner />
                {landscape && <ShopWarnings />}
              </View>
              <Viewfinder inView={inView} flow={flow} withWarnings={!landscape} />
              <View style={[styles.over, landscape && styles.half]}>
                <View style={[styles.clearOfField, { height: fieldHeight }]} />
                {typed.trim() !== '' && <Matches typed={typed} answer={answer} onPick={pick} />}
                {!landscape && <Notes flow={flow} />}
                <LatestConfirmation flow={flow} />
              </View>
              {landscape && (
                <View style={[styles.over, styles.overViewfinder]}>
                  <Notes flow={flow} />
                </View>
              )}
            </View>
          </View>
        </TabFrame>
      </BehindSheet>
      {inView && <ScannerInput paused={typing} onScan={(text) => void flow.fromScanner(text)} />}
      <CardSheet flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, maxWidth: WIDTH.page, paddingHorizontal: SIDE_SPACE.page, paddingBottom: 12 },
  parts: { flex: 1, gap: GAP },
  sideBySide: { flexDirection: 'row-reverse' },
  half: { width: '50%' },
  controls: { gap: GAP },
  over: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    justifyContent: 'flex-end',
    gap: GAP,
    pointerEvents: 'box-none',
  },
  overViewfinder: { right: '50%', width: '50%', paddingRight: GAP },
  // A confirmation that needs the room covers the field too.
  clearOfField: { flexShrink: 100, pointerEvents: 'none' },
});
