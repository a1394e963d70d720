/** What a correction or a move will make of a card. SQL decides; a test holds the two equal. */
import { z } from 'zod';
import { counted } from '../text/format';
import { addStamps } from '../till/predict';

export const LARGEST_CORRECTION = 999;

export interface Counts {
  stamps: number;
  rewards_open: number;
}

/** Below 0 takes away. */
export interface Differences {
  stamps: number;
  rewards: number;
}

/** A whole number with or without its sign, whichever dash the keyboard gave. Nothing typed is 0. */
export const typedDifference = z
  .string()
  .transform((text) =>
    text
      .normalize('NFKC')
      .trim()
      .replace(/[\u2010-\u2015\u2212]/, '-')
      .replace(/^([+-])\s+/, '$1'),
  )
  .pipe(z.string().regex(/^([+-]?\d{1,3}([.,]0{0,2})?)?$/, 'Enter a whole number from -999 to 999.'))
  .transform((text) => parseInt(text, 10) || 0);

/** A count below 0 means that the correction would be refused. */
export function afterCorrection(card: Counts, { stamps, rewards }: Differences, goal: number): Counts {
  const after = stamps > 0 ? addStamps(card, stamps, goal) : { ...card, stamps: card.stamps + stamps };
  return { stamps: after.stamps, rewards_open: after.rewards_open + rewards };
}

export const afterMove = (from: Counts, to: Counts, goal: number): Counts =>
  addStamps({ stamps: to.stamps, rewards_open: to.rewards_open + from.rewards_open }, from.stamps, goal);

/** Such as "7 stamps, 1 reward and 2 open offers". */
export function whatIsOn({ stamps, rewards_open, offers_open }: Counts & { offers_open: number }) {
  return [
    counted(stamps, 'stamp'),
    rewards_open && counted(rewards_open, 'reward'),
    offers_open && counted(offers_open, 'open offer'),
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/^(.*), /, '$1 and ');
}
