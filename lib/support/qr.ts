/** "Continue on my phone". bench/qr.ts measures how dense its code may be. */
import { create } from 'qrcode';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { SIDE_SPACE, WIDTH } from '../../theme/metrics';
import type { Details } from './details';
import type { Draft } from './draft';
import { compactMessage } from './message';
import type { Link } from './prefill';

/** 89 modules a side. Not a count of characters, since capitals, digits and `%` take a third less room. */
export const DENSEST_VERSION = 18;

/** As wide as a sheet allows, less the code's white margin. */
export const qrSizeOn = (screenWidth: number) =>
  Math.floor(((Math.min(screenWidth, WIDTH.form) - 2 * SIDE_SPACE.page) * 6) / 7);

// Any mask gives the same size, and choosing one is most of the work.
const fits = ({ url, complete }: Link) =>
  complete && create(url, { errorCorrectionLevel: 'L', maskPattern: 0 }).version <= DENSEST_VERSION;

/** The link for the code, with the details and then as many of the words as fit. */
export function planQrCode(draft: Draft, details: Details, linkTo: (text: string) => Link) {
  const withWords = (words: string) => compactMessage({ ...draft, words }, details);
  const whole = withWords(draft.words);
  if (fits(linkTo(whole))) return { carries: 'all', url: linkTo(whole).url, text: whole } as const;
  if (!linkTo(withWords('')).complete)
    return { carries: 'nothing', url: linkTo('').url, text: whole } as const;

  const letters = [...splitGraphemes(draft.words.trim())];
  const cutAt = (end: number) =>
    withWords(
      `${letters
        .slice(0, end)
        .join('')
        .replace(/\s\S{0,15}$/u, '')}…`,
    );
  let end = 0;
  for (let step = 512; step >= 1; step /= 2) {
    if (end + step < letters.length && fits(linkTo(cutAt(end + step)))) end += step;
  }
  return { carries: 'part', url: linkTo(cutAt(end)).url, text: cutAt(end) } as const;
}
