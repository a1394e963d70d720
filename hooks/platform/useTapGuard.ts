import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createDoubleTapFilter } from '@/lib/double-tap';

// One for the whole app, since the second tap may land on another screen.
const isMeant = createDoubleTapFilter();

/** Spread `watch` over a control, and ask `allows` when it fires. Keys and screen readers always pass. */
export function useTapGuard(repeats = false) {
  const finger = useRef<{ x: number; y: number; downAt: number; seenAt: number }>(undefined);
  return {
    watch: {
      onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
        // The event's own time: a phone that is busy with the first tap hears of the second late.
        finger.current = { x: pageX, y: pageY, downAt: timestamp, seenAt: performance.now() };
        return false;
      },
    },
    allows(event?: { nativeEvent: object }) {
      const down = finger.current;
      finger.current = undefined;
      // A browser clicks whatever lies under a finger as it lifts, even if it was not there when the finger landed.
      if (!down) return (event?.nativeEvent as Partial<PointerEvent> | undefined)?.pointerType !== 'touch';
      return isMeant({
        ...down,
        upAt: down.downAt + performance.now() - down.seenAt,
        control: finger,
        repeats,
      });
    },
  };
}
