import { useLayoutEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/theme/metrics';

const settle = Easing.out(Easing.cubic);

/** A value that starts at 0 and moves to `target`, at once when the system asks for less motion. */
export function useTween(target: number, duration = MOTION_MS, easing = settle) {
  const still = useReducedMotion() || duration === 0;
  const [value] = useState(() => new Animated.Value(still ? target : 0));

  useLayoutEffect(() => {
    if (still) return value.setValue(target);
    const motion = Animated.timing(value, {
      toValue: target,
      duration,
      // In a browser the share comes from the date, and goes below 0 if the clock is set back.
      easing: (share) => (share < 0 ? 1 : easing(share)),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [value, target, duration, easing, still]);

  return value;
}
