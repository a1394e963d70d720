import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { usePalette } from '@/hooks/theme/usePalette';
import { TOUCH } from '@/theme/metrics';
import { layout } from './layout';
import { Text } from './Text';

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}) {
  return (
    <View style={[layout.row, { minHeight: TOUCH }]}>
      <Text
        variant="row"
        style={[layout.fill, { paddingVertical: 12 }]}
        aria-hidden
        onPress={() => onChange(!value)}
      >
        {label}
      </Text>
      <Switch aria-label={label} color={usePalette().accent} value={value} onValueChange={onChange} />
    </View>
  );
}
