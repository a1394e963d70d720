/** The ticket that a card's picture carries while a reward is waiting. */
import { SYMBOL_PATHS } from './symbols.ts';

export const TICKET = { width: 343, height: 72 };

// The passes' renderer has no fonts, so the letters are strokes, 14 high. Each has its width first.
const LETTERS: Record<string, [number, string]> = {
  A: [11, 'm0 14 5.5-14 5.5 14m-9.2-4h7.4'],
  D: [10.5, 'v14h3.5a7 7 0 0 0 0-14z'],
  E: [8, 'm8 0h-8v14h8m-8-7h7'],
  G: [12.5, 'm11.3 1.6a7 7.1 0 1 0 1.2 9.8v-4h-4.5'],
  I: [0.5, 'v14'],
  N: [10.5, 'm0 14v-14l10 14v-14'],
  R: [9.5, 'm0 14v-14h5a4 4 0 0 1 0 8h-5m5 0 4 6'],
  T: [10, 'h10m-5 0v14'],
  W: [14, 'l3.8 14 4.2-13 4.2 13 3.8-14'],
  ' ': [3, ''],
};
const LETTER_GAP = 5.5;

const WORDS = [...'REWARD WAITING'].reduce(
  ({ x, path }, letter) => {
    const [width, strokes] = LETTERS[letter]!;
    return { x: x + width + LETTER_GAP, path: `${path}M${x} 0${strokes}` };
  },
  { x: 0, path: '' },
).path;

const OUTLINE =
  'M12 0H73a7 7 0 0 0 14 0H331a12 12 0 0 1 12 12V60a12 12 0 0 1-12 12H87a7 7 0 0 0-14 0H12A12 12 0 0 1 0 60V12A12 12 0 0 1 12 0z';

export const rewardTicket = (paper: string, ink: string) => `<path d="${OUTLINE}" fill="${paper}"/>
<path transform="translate(16 12) scale(2)" d="${SYMBOL_PATHS.gift}" fill="${ink}"/>
<g fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
<path d="M80 14V59" stroke-width="1.5" stroke-dasharray="2 5"/>
<path transform="translate(102 28.3) scale(1.1)" d="${WORDS}" stroke-width="3"/>
</g>`;
