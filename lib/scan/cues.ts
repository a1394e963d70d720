import type { Outcome } from './outcome';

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
