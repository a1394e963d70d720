import { View } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';
import { Labelled } from './Field';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Key extends string> {
  label: string;
  options: Record<Key, string>;
  value: Key | undefined;
  onChange(value: NoInfer<Key>): void;
}

export function Choices<Key extends string>({ label, options, value, onChange }: Props<Key>) {
  const { accent, card, hairline } = usePalette();
  const chip = { minHeight: 44, paddingHorizontal: 16, borderRadius: RADIUS.round, borderWidth: 1 };
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {(Object.keys(options) as Key[]).map((key) => {
          const chosen = key === value;
          return (
            <Touch
              key={key}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(key)}
              style={[
                layout.center,
                chip,
                { backgroundColor: chosen ? accent : card, borderColor: chosen ? accent : hairline },
              ]}
            >
              <Text variant="row" tone={chosen ? 'onAccent' : 'text'}>
                {options[key]}
              </Text>
            </Touch>
          );
        })}
      </View>
    </Labelled>
  );
}
