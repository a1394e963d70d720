import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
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

export function Text({ variant = 'body', tone = 'text', center, oneLine, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <PaperText
      {...(oneLine && ONE_LINE)}
      {...rest}
      style={[TYPE[variant], { color }, center && { textAlign: 'center' }, style]}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}

export const Meta = (props: Props) => <Text variant="meta" tone="secondary" {...props} />;
