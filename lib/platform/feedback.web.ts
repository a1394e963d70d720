import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import type { Cue } from '../scan/cues';
import { TONE_FILES } from './tones';

// Not expo-audio, which leaves a browser's refusal to play as an unhandled rejection.
export const loadTones = once(async () =>
  mapValues(TONE_FILES, (file) => new Audio(Asset.fromModule(file).uri)),
);

export async function playTone(cue: Cue) {
  const player = (await loadTones())[cue];
  player.currentTime = 0;
  // A browser plays nothing until the page has been touched, which is no fault.
  await player.play().catch(() => {});
}

export function vibrateFor() {}

/** A browser reads an alert or a dialog aloud by itself. */
export function readAloud() {}
