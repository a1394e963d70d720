import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS, TOUCH, TYPE } from '@/theme/metrics';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';

interface Props extends TextInputProps {
  /** Shown inside it while it is empty. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...input }: Props) {
  const { card, inputBorder, text, secondary, accentText } = usePalette();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={secondary}
        cursorColor={accentText}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        style={[
          TYPE.input,
          styles.input,
          { paddingRight: input.value ? TOUCH : 12 },
          { backgroundColor: card, borderColor: inputBorder, color: text, outlineColor: accentText },
        ]}
        {...input}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="secondary" />
      </View>
      {input.value !== '' && (
        <View style={layout.fieldEnd}>
          <IconButton
            icon="close-circle"
            tone="secondary"
            label="Clear"
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH,
    paddingLeft: 44,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  glass: { position: 'absolute', left: 16, pointerEvents: 'none' },
});
