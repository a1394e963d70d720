import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import sortBy from 'lodash/sortBy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Design } from '@rules/pass-face';
import { SYMBOL_GROUPS } from '@rules/symbols';
import { StampSymbol } from '@/components/card/ShopLogo';
import { useColumn } from '@/components/layout/Page';
import { layout, Overlay, Section, SheetHead, Touch } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import { BUSINESS_TYPES, type BusinessType } from '@/lib/shop/business-types';
import { RADIUS, TOUCH, WIDTH } from '@/theme/metrics';

const TITLE = 'Stamp symbol';
const HEIGHT = ['80%'];

export function SymbolPicker({
  design,
  onPick,
  onClose,
}: {
  design: Design;
  onPick(name: string): void;
  onClose(): void;
}) {
  const { sheet, accent, onAccent, accentTint, text } = usePalette();
  const column = useColumn(WIDTH.form);
  const marginHorizontal = Math.max(0, useWindowDimensions().width - WIDTH.form) / 2;
  const ownTypeFirst = sortBy(Object.keys(SYMBOL_GROUPS) as BusinessType[], (type) => type !== design.type);

  const symbol = (name: string) => {
    const chosen = name === design.stamp_icon && !design.stamp_image_url;
    const pick = () => {
      onPick(name);
      onClose();
    };
    return (
      <Touch
        key={name}
        role="radio"
        aria-label={name.replaceAll('-', ' ')}
        aria-checked={chosen}
        onPress={pick}
        style={[layout.center, styles.symbol, { backgroundColor: chosen ? accent : accentTint }]}
      >
        <StampSymbol name={name} size={28} color={chosen ? onAccent : text} />
      </Touch>
    );
  };

  return (
    <Overlay label={TITLE} onClose={onClose} opacity={useTween(1)}>
      <BottomSheet
        snapPoints={HEIGHT}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        // Its own handle, ground and body each announce themselves as a slider.
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        containerStyle={{ marginHorizontal }}
        style={[styles.sheet, { backgroundColor: sheet }]}
      >
        <SheetHead title={TITLE} onClose={onClose} />
        <BottomSheetScrollView contentContainerStyle={{ ...column, ...layout.stack }}>
          {ownTypeFirst.map((type) => (
            <Section key={type} title={BUSINESS_TYPES[type]}>
              <View style={styles.symbols}>{SYMBOL_GROUPS[type].map(symbol)}</View>
            </Section>
          ))}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  symbols: { flexDirection: 'row', gap: 3 },
  symbol: { flex: 1, height: TOUCH + 6, borderRadius: RADIUS.control },
});
