import type { PropsWithChildren, Ref } from 'react';
import { type TextInput as NativeInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '@/hooks/theme/usePalette';
import { TYPE } from '@/theme/metrics';
import { layout } from './layout';
import { Meta, Text } from './Text';

interface Notes {
  label: string;
  hint?: string;
  error?: string;
}

/** Any control, with its label above and its error or hint below. */
export function Labelled({ label, hint, error, children }: PropsWithChildren<Notes>) {
  return (
    <View style={layout.tight}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Meta tone="danger" role="alert" aria-live="polite">
          {error}
        </Meta>
      ) : hint ? (
        <Meta>{hint}</Meta>
      ) : null}
    </View>
  );
}

export type FieldProps = Notes &
  Omit<TextInputProps, 'selectionColor' | 'cursorColor' | 'placeholderTextColor'> & {
    ref?: Ref<NativeInput>;
  };

export function Field({ label, hint, error, ...input }: FieldProps) {
  const { card } = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        style={[TYPE.input, { backgroundColor: card }]}
        contentStyle={input.multiline && { minHeight: 96, paddingTop: 14, paddingBottom: 14 }}
        {...input}
      />
    </Labelled>
  );
}
