/** What the server tells both ends of Support about a shop's passes. */
import { z } from 'zod';
import { isFailing, passStateSchema } from '../messages/pass-state';

export const checkedCard = z.object({
  id: z.string(),
  deleted: z.boolean(),
  pass: passStateSchema,
});

export const passCheck = z.object({
  stuck: z.object({ count: z.int(), since: z.string(), answer: z.string().nullish() }).nullable(),
  card: checkedCard.nullable(),
});
export type PassCheck = z.infer<typeof passCheck>;

/** The card's own trouble comes before the shop's. */
export function troubleWithPasses({ card, stuck }: PassCheck) {
  if (card?.deleted) return 'card_void';
  if (card && !card.pass.in_wallet) return 'not_in_wallet';
  if (card && isFailing(card.pass)) return 'wallet_refusing';
  return stuck ? 'passes_stuck' : undefined;
}

export const passInBrief = ({ pass }: z.infer<typeof checkedCard>) =>
  `${pass.wallet}, ${pass.in_wallet ? `update ${pass.update ?? 'unknown'}` : 'in no wallet'}`;
