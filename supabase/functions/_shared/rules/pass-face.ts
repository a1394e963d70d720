/** The words on a card. Both wallets and the Design preview show these. */
import { z } from 'zod';
import { type CardCounts, progressText } from './strip.ts';

export const designSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.string(),
  color_bg: z.string(),
  color_fg: z.string(),
  logo_url: z.string().nullable(),
  stamp_icon: z.string(),
  stamp_image_url: z.string().nullable(),
  stamp_goal: z.int(),
  reward_text: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Design = z.infer<typeof designSchema>;

export const offerText = ({ stamp_goal }: Design) =>
  `Collect ${stamp_goal} stamp${stamp_goal === 1 ? '' : 's'} and get`;

export function passFace(design: Design, card: CardCounts) {
  const { lat: latitude, lng: longitude } = design;
  return {
    stamps: { label: 'Stamps', value: progressText(card.stamps, design.stamp_goal) },
    reward: { label: 'Reward', value: design.reward_text },
    waiting: { label: 'Rewards waiting', value: String(card.rewards_open) },
    places: latitude === null || longitude === null ? [] : [{ latitude, longitude }],
  };
}

/** What a card's picture shows, for someone who cannot see it. */
export function describeCard({ stamp_goal }: Design, { stamps, rewards_open }: CardCounts) {
  const waiting = rewards_open === 1 ? 'a reward waiting' : `${rewards_open} rewards waiting`;
  return `${progressText(stamps, stamp_goal)} stamps${rewards_open ? `, and ${waiting}` : ''}`;
}

export const NEW_PHONE = {
  label: 'New phone?',
  value:
    'Look in its wallet first. If your card is not there, add a new one and ask at the counter to have your stamps moved to it.',
};

export const VOID_FACE = {
  issuer: 'Stampfinch',
  title: 'Closed stamp card',
  notice: { label: 'Stamp card', value: 'This card is no longer valid' },
};
