import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type TextInput as NativeInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '@/hooks/theme/usePalette';
import { TOUCH, TYPE } from '@/theme/metrics';
import { layout } from './layout';
import { Reveal } from './Reveal';
import { Meta, Text } from './Text';

interface Notes {
  label: string;
  hint?: string;
  error?: string;
  /** Counts the tries to submit. Each brings an error into view. */
  attempt?: number;
}

/** Any control, with its label above and its error or hint below. */
export function Labelled({ label, hint, error, attempt, children }: PropsWithChildren<Notes>) {
  return (
    <Reveal when={error && (attempt ?? true)} style={layout.tight}>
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
    </Reveal>
  );
}

export type FieldProps = Notes &
  Omit<TextInputProps, 'selectionColor' | 'cursorColor' | 'placeholderTextColor'> & {
    ref?: Ref<NativeInput>;
    /** An IconButton at the field's end. */
    trail?: ReactNode;
  };

export function Field({ label, hint, error, attempt, trail, ...input }: FieldProps) {
  const { card } = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error} attempt={attempt}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          style={[TYPE.input, { backgroundColor: card }]}
          contentStyle={[
            input.multiline && { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
            Boolean(trail) && { paddingRight: TOUCH },
          ]}
          {...input}
        />
        {trail ? <View style={layout.fieldEnd}>{trail}</View> : null}
      </View>
    </Labelled>
  );
}
