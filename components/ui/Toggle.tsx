import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTapGuard } from '@/hooks/platform/useTapGuard';
import { usePalette } from '@/hooks/theme/usePalette';
import { TOUCH } from '@/theme/metrics';
import { layout } from './layout';
import { Meta, Text } from './Text';

export function Toggle({
  label,
  hint,
  value,
  onChange,
}: {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}) {
  const guard = useTapGuard(true);
  const flip = () => void (guard.allows() && onChange(!value));
  return (
    <View {...guard.watch} style={[layout.row, { minHeight: TOUCH }]}>
      <Text variant="row" style={[layout.fill, { paddingVertical: 12 }]} aria-hidden onPress={flip}>
        {label}
        {hint ? <Meta>{`\n${hint}`}</Meta> : null}
      </Text>
      <Switch
        aria-label={label}
        accessibilityHint={hint}
        color={usePalette().accent}
        value={value}
        onValueChange={flip}
      />
    </View>
  );
}
