import { View } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  /** What is counted, in the plural. */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ unit, value, min, max, onChange }: Props) {
  const { inputBorder, card } = usePalette();
  const frame = {
    borderWidth: 1,
    borderColor: inputBorder,
    borderRadius: RADIUS.card,
    backgroundColor: card,
  };
  return (
    <View
      style={[frame, { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', minHeight: 56 }]}
    >
      <IconButton
        repeats
        icon="remove"
        label={`Fewer ${unit}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bar" center aria-live="polite" style={{ minWidth: 24 }}>
        {value}
      </Text>
      <IconButton
        repeats
        icon="add"
        label={`More ${unit}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
