import look from '../../assets/tones/look.wav';
import refusal from '../../assets/tones/refusal.wav';
import reward from '../../assets/tones/reward.wav';
import stamp from '../../assets/tones/stamp.wav';

/** Made by scripts/make-tones.ts. */
export const TONE_FILES = { stamp, reward, refusal, look };
