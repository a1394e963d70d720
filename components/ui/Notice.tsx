import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Reveal } from './Reveal';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'information-circle-outline', tone: 'accentText', tint: 'accentTint' },
  success: { icon: 'checkmark-circle', tone: 'accentText', tint: 'accentTint' },
  warning: { icon: 'warning-outline', tone: 'warning', tint: 'warningTint' },
  error: { icon: 'alert-circle-outline', tone: 'danger', tint: 'dangerTint' },
} as const;

type Props = PropsWithChildren<{
  kind: keyof typeof KINDS;
  title?: string;
  text: string | false | undefined;
  /** Whether it scrolls into view, as the answer to a tap must. Errors and successes do. */
  reveal?: boolean;
}>;

/** Draws nothing without a text. Its children are its buttons. */
export function Notice({
  kind,
  title,
  text,
  reveal = kind === 'error' || kind === 'success',
  children,
}: Props) {
  const palette = usePalette();
  const { icon, tone, tint } = KINDS[kind];
  if (!text) return null;
  return (
    <Reveal when={reveal && text}>
      <Card style={{ backgroundColor: palette[tint], borderRadius: RADIUS.control, padding: 12, gap: 8 }}>
        <View style={layout.row} role={kind === 'error' ? 'alert' : 'status'} aria-live="polite">
          <Icon name={icon} tone={tone} />
          <View style={layout.fill}>
            {title ? <Text variant="heading">{title}</Text> : null}
            <Text>{text}</Text>
          </View>
        </View>
        {children ? <View style={layout.wrap}>{children}</View> : null}
      </Card>
    </Reveal>
  );
}
