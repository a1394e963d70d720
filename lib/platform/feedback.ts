import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import type { Outcome } from '../till/outcome';

const HAPTICS = {
  done: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  reward: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Tells the result to someone who is not looking at the screen. */
export function giveFeedback({ kind, title, detail }: Outcome) {
  // Many tablets have no motor.
  HAPTICS[kind]().catch(() => {});
  AccessibilityInfo.announceForAccessibilityWithOptions(`${title}. ${detail}`, { queue: true });
}
