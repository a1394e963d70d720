import minBy from 'lodash/minBy';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { circlesOf, STRIP } from '@rules/strip';
import { stripShape } from '@/components/card/StampMeter';
import { useTapGuard } from '@/hooks/platform/useTapGuard';
import { usePalette } from '@/hooks/theme/usePalette';

interface Props {
  goal: number;
  stamps: number;
  /** How many stamps the button will give. */
  count: number;
  onChange(count: number): void;
}

/** Lies over the meter: tapping an empty circle fills the card up to it. Screen readers have the stepper. */
export function StampPicker({ goal, stamps, count, onChange }: Props) {
  const { accent, onAccent } = usePalette();
  const guard = useTapGuard(true);
  const scale = useRef(1);
  const circles = circlesOf(goal, { stamps, rewards_open: 0 });

  // The nearest circle, since thirty of them are each smaller than a thumb.
  function pick({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const nearest = minBy(circles, ({ x, y }) =>
      Math.hypot(x * scale.current - locationX, y * scale.current - locationY),
    );
    const wanted = circles.indexOf(nearest!) + 1 - stamps;
    if (guard.allows() && wanted > 0) onChange(wanted);
  }

  return (
    <View
      aria-hidden
      testID="stamp-picker"
      onLayout={({ nativeEvent }) => (scale.current = nativeEvent.layout.width / STRIP.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={pick}
      {...guard.watch}
      style={styles.cover}
    >
      {count > 1 && (
        <Svg viewBox={`0 0 ${STRIP.width} ${STRIP.height}`} width="100%" height="100%">
          {circles.slice(stamps, stamps + count).map(({ x, y, r }, i) => (
            <G key={i} transform={`translate(${x} ${y}) scale(${r / 19})`}>
              <Circle r={19.5} fill={accent} />
              <Path d="M-8 0H8M0-8V8" stroke={onAccent} strokeWidth={3} strokeLinecap="round" />
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...stripShape, position: 'absolute', top: 0, width: '100%', pointerEvents: 'box-only' },
});
