import { counted, customerName } from '../text/format';
import type { Card } from '../till/protocol';
import { type Outcome, rewardsWaiting } from './outcome';

/** What the till tells ears and hands. `look` means that the screen wants a glance. */
export type Cue = 'stamp' | 'reward' | 'refusal' | 'look';

export interface Announcement {
  cue?: Cue;
  /** For a screen reader. */
  words: string;
}

const CUES = {
  stamped: 'stamp',
  earned: 'reward',
  handedOver: 'reward',
  undone: 'look',
  refused: 'refusal',
} as const;

export const announcementOf = ({ kind, title, name, count, detail, warning }: Outcome): Announcement => ({
  cue: warning && kind === 'stamped' ? 'look' : CUES[kind],
  words: [title, [name, count, detail].filter(Boolean).join(' · '), warning].filter(Boolean).join('. '),
});

/** What an opening sheet shows at a glance. */
export const describeArrival = ({ rewards_open, offers, ...card }: Card) =>
  [
    customerName(card),
    rewards_open > 0 && rewardsWaiting(rewards_open),
    offers.length > 0 && counted(offers.length, 'offer'),
  ]
    .filter(Boolean)
    .join('. ');
