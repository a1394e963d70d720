import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { TYPE } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof TYPE;
  tone?: Tone;
  center?: boolean;
  /** Shrinks rather than wraps, so that other words move nothing. */
  oneLine?: boolean;
}

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.6 };

/** Not Paper's, whose extra layer and inline styles slow a screen of many labels. */
export function Text({ variant = 'body', tone = 'text', center, oneLine, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...(oneLine && ONE_LINE)}
      {...rest}
      style={[styles.text, styles[variant], center && styles.center, { color }, style]}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}

export const Meta = (props: Props) => <Text variant="meta" tone="secondary" {...props} />;

const styles = StyleSheet.create({
  ...TYPE,
  // A line that starts with a name in Arabic is still laid out as English.
  text: { textAlign: 'left', writingDirection: 'ltr' },
  center: { textAlign: 'center' },
});
