import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Button, Card, Icon, layout, Meta, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import type { ScanFlow } from '@/hooks/till/useScanFlow';
import { useTill } from '@/hooks/till/useTill';
import type { Outcome } from '@/lib/till/outcome';
import { canRedeem } from '@/lib/till/predict';
import { WIDTH } from '@/theme/metrics';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'accentText', stays: 6000 },
  reward: { icon: 'gift', tone: 'accentText', stays: 12_000 },
  refusal: { icon: 'close-circle', tone: 'danger', stays: 9000 },
} as const;

/** Drops over the live camera and leaves by itself. Activity offers the same Undo for longer. */
export function OutcomeCard({ outcome, flow }: { outcome: Outcome; flow: ScanFlow }) {
  const till = useTill();
  const palette = usePalette();
  const { kind, title, detail, action } = outcome;
  const { icon, tone, stays } = LOOKS[kind];
  const translateY = useTween(1).interpolate({ inputRange: [0, 1], outputRange: [-16, 0] });
  const scaleX = useTween(1, stays, Easing.linear).interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  const { dismissOutcome } = flow;

  useEffect(() => {
    const timer = setTimeout(dismissOutcome, stays);
    return () => clearTimeout(timer);
  }, [dismissOutcome, stays]);

  return (
    <Animated.View style={[styles.drop, { transform: [{ translateY }] }]}>
      <Card style={[layout.column, styles.card]}>
        <View style={layout.row}>
          <Icon name={icon} size={30} tone={tone} />
          <View role="alert" style={layout.fill}>
            <Text variant="heading">{title}</Text>
            <Meta>{detail}</Meta>
          </View>
          {action && till.canUndo(action) && (
            <Button kind="quiet" label="Undo" onPress={() => flow.undo(action)} />
          )}
        </View>
        {kind === 'reward' && action?.kind === 'stamp' && canRedeem(till.card(action.serial)) && (
          <Button small label="Redeem now" busy={flow.busy} onPress={() => flow.redeem(action.serial)} />
        )}
        <Animated.View style={[styles.timer, { backgroundColor: palette[tone], transform: [{ scaleX }] }]} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drop: { position: 'absolute', top: 8, left: 8, right: 8 },
  card: { maxWidth: WIDTH.form, padding: 14, overflow: 'hidden' },
  timer: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
