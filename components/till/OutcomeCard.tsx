import type { PropsWithChildren } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Card, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import type { Outcome } from '@/lib/scan/outcome';
import type { Note } from '@/lib/scan/outcome-board';

const LOOKS = {
  stamped: { icon: 'checkmark-circle', ground: 'card', tone: 'accentText', ink: 'text' },
  earned: { icon: 'gift', ground: 'reward', tone: 'onAccent', ink: 'onAccent' },
  handedOver: { icon: 'bag-check', ground: 'card', tone: 'accentText', ink: 'text' },
  undone: { icon: 'arrow-undo-circle', ground: 'card', tone: 'secondary', ink: 'text' },
  refused: { icon: 'close-circle', ground: 'dangerTint', tone: 'danger', ink: 'text' },
} as const;

function useLook({ kind }: Outcome) {
  const palette = usePalette();
  const look = LOOKS[kind];
  const borderColor = kind === 'refused' ? palette.danger : palette.hairline;
  return {
    ...look,
    color: palette[look.tone],
    paint: { backgroundColor: palette[look.ground], borderColor },
  };
}

/** An outcome in brief. */
export function OutcomeNote({ outcome }: { outcome: Outcome }) {
  const { title, name, count, detail, warning } = outcome;
  const { icon, tone, ink, paint } = useLook(outcome);
  return (
    <Card style={[layout.row, styles.card, paint]}>
      <Icon name={icon} size={30} tone={tone} />
      <View role="alert" style={layout.fill}>
        <Text variant="bar" tone={tone}>
          {title}
        </Text>
        <Text tone={ink}>{[name, count, detail, warning].filter(Boolean).join(' · ')}</Text>
      </View>
    </Card>
  );
}

function TimeLeft({ ms, color }: { ms: number; color: string }) {
  const scaleX = useTween(1, ms, Easing.linear).interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  return <Animated.View style={[styles.timer, { backgroundColor: color, transform: [{ scaleX }] }]} />;
}

/** An outcome that can be read at arm's length. Its children are its buttons, which the words never push. */
export function OutcomeCard({ id, outcome, stays, children }: PropsWithChildren<Note>) {
  const { title, name, count, detail, warning } = outcome;
  const { icon, tone, ink, color, paint } = useLook(outcome);
  return (
    <Card style={[styles.card, styles.large, paint]}>
      <View style={[layout.row, styles.words]}>
        <View role="alert" style={layout.fill}>
          <Text variant={count ? 'bar' : 'title'} tone={tone}>
            {title}
          </Text>
          {warning ? (
            <Text variant="row" tone={ink === 'text' ? 'warning' : ink}>
              {warning}
            </Text>
          ) : null}
          {count ? (
            <Text variant="hero" tone={ink} maxFontSizeMultiplier={1}>
              {count}
            </Text>
          ) : null}
          <Text variant="bar" tone={ink} numberOfLines={1}>
            {name}
          </Text>
          {detail ? (
            <Text tone={ink} numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon name={icon} size={48} tone={tone} />
      </View>
      {children}
      <TimeLeft key={id} ms={stays} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  large: { flexShrink: 1, overflow: 'hidden' },
  words: { flexShrink: 1, alignItems: 'flex-start', gap: 4, paddingHorizontal: 4, overflow: 'hidden' },
  timer: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
