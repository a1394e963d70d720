import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'accentText', danger: 'danger' } as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof TONES;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  repeats,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const tone = TONES[kind];
  const paint = {
    primary: { backgroundColor: palette.accent },
    secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
    quiet: styles.quiet,
    danger: { backgroundColor: palette.dangerTint, borderWidth: 1, borderColor: palette.danger },
  }[kind];

  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={repeats}
      onPress={onPress}
      style={[layout.center, styles.button, small && styles.small, paint, disabled && styles.off, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={small || kind === 'quiet' ? 'row' : 'heading'} tone={tone} center style={layout.shrink}>
        {label}
      </Text>
    </Touch>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'repeats' | 'style'> & {
  icon: IconName;
  tone?: Tone;
  /** Marks that something new lies behind it, and says what to a screen reader. */
  dot?: string | false;
};

export function IconButton({ label, icon, tone, dot, style, ...rest }: IconButtonProps) {
  const { danger } = usePalette();
  return (
    <Touch
      aria-label={dot ? `${label}: ${dot}` : label}
      {...rest}
      style={[layout.center, styles.round, rest.disabled && styles.off, style]}
    >
      <Icon name={icon} size={22} tone={tone} />
      {dot ? <View style={[styles.dot, { backgroundColor: danger }]} /> : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  small: { minHeight: TOUCH, paddingHorizontal: 14, borderRadius: RADIUS.control },
  quiet: { minHeight: TOUCH, paddingHorizontal: 10 },
  round: { width: TOUCH, height: TOUCH, borderRadius: RADIUS.round },
  dot: { position: 'absolute', top: 10, right: 10, width: 10, height: 10, borderRadius: RADIUS.round },
  off: { opacity: 0.4 },
});
