import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { AccessibilityInfo } from 'react-native';
import type { Cue } from '../scan/cues';
import { TONE_FILES } from './tones';

const HAPTICS = {
  stamp: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  reward: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  look: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

/** Called ahead of the first scan, so that its tone is not late. */
export const loadTones = once(async () => {
  // A till is often kept on silent, and may be what plays the shop's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return mapValues(TONE_FILES, (file) => createAudioPlayer(file, { keepAudioSessionActive: true }));
});

export async function playTone(cue: Cue) {
  const player = (await loadTones())[cue];
  await player.seekTo(0);
  player.play();
}

/** Many tablets have no motor, which is no fault. */
export const vibrateFor = (cue: Cue) => void HAPTICS[cue]().catch(() => {});

export const readAloud = (words: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
