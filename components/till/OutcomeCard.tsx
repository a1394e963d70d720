import type { PropsWithChildren } from 'react';
import { Animated, Easing, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Icon, layout, Text } from '@/components/ui';
import { useShortWindow } from '@/hooks/platform/useShortWindow';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import type { Outcome } from '@/lib/scan/outcome';
import type { Note } from '@/lib/scan/outcome-board';

const LOOKS = {
  stamped: { icon: 'checkmark-circle', ground: 'card', edge: 'hairline', tone: 'accentText', ink: 'text' },
  earned: { icon: 'gift', ground: 'reward', edge: 'reward', tone: 'onAccent', ink: 'onAccent' },
  handedOver: {
    icon: 'bag-check',
    ground: 'viewfinder',
    edge: 'accent',
    tone: 'onViewfinder',
    ink: 'onViewfinder',
  },
  undone: { icon: 'arrow-undo-circle', ground: 'card', edge: 'hairline', tone: 'secondary', ink: 'text' },
  refused: { icon: 'close-circle', ground: 'dangerTint', edge: 'danger', tone: 'danger', ink: 'text' },
} as const;

function useLook({ kind }: Outcome) {
  const palette = usePalette();
  const look = LOOKS[kind];
  return {
    ...look,
    color: palette[look.tone],
    paint: { backgroundColor: palette[look.ground], borderColor: palette[look.edge] },
  };
}

interface NoteProps {
  outcome: Outcome;
  /** There is room for one line under its title. */
  cramped?: boolean;
  style?: ViewStyle;
}

/** An outcome in brief. */
export function OutcomeNote({ outcome, cramped, style }: NoteProps) {
  const { title, name, count, detail, warning } = outcome;
  const { icon, tone, ink, paint } = useLook(outcome);
  return (
    <Card style={[layout.row, styles.card, paint, style]}>
      <Icon name={icon} size={30} tone={tone} />
      <View role="alert" style={layout.fill}>
        <Text variant="bar" tone={tone}>
          {name ? `${name}: ${title}` : title}
        </Text>
        <Text tone={ink} numberOfLines={cramped ? 1 : undefined}>
          {[warning, count, detail].filter(Boolean).join(' · ')}
        </Text>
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
  const large = !useShortWindow() && !count;
  // Shows that this is a new one, when two in a row read alike.
  const scale = useTween(1).interpolate({ inputRange: [0, 1], outputRange: [0.96, 1] });
  return (
    <Animated.View style={[layout.shrink, { transform: [{ scale }] }]}>
      <Card style={[styles.card, styles.large, paint]}>
        <View style={[layout.row, styles.words]}>
          <View role="alert" style={layout.fill}>
            <Text variant={large ? 'title' : 'bar'} tone={tone}>
              {large ? title.replace('! ', '!\n') : title}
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  large: { flexShrink: 1, overflow: 'hidden' },
  words: { flexShrink: 1, alignItems: 'flex-start', gap: 4, paddingHorizontal: 4, overflow: 'hidden' },
  timer: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
