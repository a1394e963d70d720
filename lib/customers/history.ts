/** A row of a card's history or of the shop's activity, and its words. */
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';
import { cardCode } from '@rules/codes';
import { counted } from '../text/format';

/** A till that was away for less than this is not worth a question. */
const LATE_MS = 60 * 60_000;

export const cardLink = z.object({
  id: z.string(),
  serial: z.string(),
  display_name: z.string().nullable().default(null),
});

// Kinds and states are any string, since a newer server may know more of them.
const offer = z.object({
  text: z.string().optional(),
  delivery: z.string().optional(),
  closed_as: z.string().optional(),
});

export const historyRow = z.object({
  id: z.string(),
  at: z.string(),
  arrived_at: z.string(),
  kind: z.string(),
  delta: z.int(),
  by: z.string().optional(),
  /** Put on or taken off outright, by a correction or a move. */
  rewards: z.int().default(0),
  /** Rewards that its stamps earned. */
  earned: z.int().default(0),
  typed: z.boolean().default(false),
  reason: z.string().optional(),
  /** Why a hand-over was refused, unless another till had been first. */
  cause: z.string().optional(),
  offer: offer.default({}),
  other_card: cardLink.optional(),
  /** Only in the shop's activity. */
  card: cardLink.optional(),
});
export type HistoryEvent = z.infer<typeof historyRow>;

const DELIVERIES: Record<string, string> = {
  sending: 'Offer on its way',
  retrying: 'Offer failed, still being tried',
  sent: 'Offer sent',
  not_in_wallet: 'Offer: not in a wallet',
  failed: 'Offer failed',
};
const ENDINGS: Record<string, string> = { used: 'Used', withdrawn: 'Withdrawn', lapsed: 'Ended' };
const CAUSES: Record<string, string> = {
  goal_raised: 'the goal had been raised',
  withdrawn: 'it had been withdrawn',
};

const parts = (list: (string | false | 0 | undefined)[]) => list.filter((part) => typeof part === 'string');
const signed = (count: number, noun: string) =>
  count !== 0 && `${count > 0 ? '+' : '−'}${counted(Math.abs(count), noun)}`;

function headline({ kind, delta, rewards, cause, offer, other_card }: HistoryEvent) {
  const undone = (what: string) => ({ label: `${what} undone`, icon: 'arrow-undo-outline' }) as const;
  const refused = (what: string, why: string) =>
    ({
      label: `${what}, but ${CAUSES[cause ?? ''] ?? why}`,
      icon: 'alert-circle-outline',
      tone: 'warning',
    }) as const;
  const amounts = parts([signed(delta, 'stamp'), signed(rewards, 'reward')]).join(', ');
  const withAmounts = (what: string) => (amounts ? `${what}: ${amounts}` : what);
  const other = other_card ? `card ${cardCode(other_card.serial)}` : 'another card';
  const tone = 'accentText';

  switch (kind) {
    case 'stamp':
      if (delta < 0) return undone(counted(-delta, 'stamp'));
      return { label: amounts, icon: 'add-circle-outline', tone } as const;
    case 'redeem':
      if (delta > 0) return undone('Redeem');
      return { label: 'Reward redeemed', icon: 'gift-outline', tone } as const;
    case 'use_offer':
      if (delta > 0) return undone('Use of offer');
      return { label: 'Offer used', icon: 'pricetag-outline', tone } as const;
    case 'offer': {
      const story = [DELIVERIES[offer.delivery ?? ''] ?? 'Offer', ENDINGS[offer.closed_as ?? '']];
      return { label: parts(story).join(' · '), icon: 'pricetag-outline' } as const;
    }
    case 'adjust':
      return { label: withAmounts('Corrected'), icon: 'create-outline' } as const;
    case 'move_out':
      return { label: withAmounts(`Moved to ${other}`), icon: 'swap-horizontal-outline' } as const;
    case 'move_in':
      return { label: withAmounts(`Moved from ${other}`), icon: 'swap-horizontal-outline' } as const;
    case 'remove':
      return { label: 'Card removed', icon: 'trash-outline' } as const;
    case 'no_reward':
      return refused('Redeemed', 'no reward was left');
    case 'offer_used':
      return refused('Offer given', 'it was already used');
    default:
      return { label: 'Other change', icon: 'ellipse-outline' } as const;
  }
}

/** What an owner would ask about. */
function marksOf({ kind, delta, typed, cause, at, arrived_at }: HistoryEvent) {
  const late = Date.parse(arrived_at) - Date.parse(at) >= LATE_MS;
  return parts([
    (kind === 'no_reward' || kind === 'offer_used') && !cause && 'Handed over twice',
    typed && 'Typed, not scanned',
    kind === 'stamp' && delta > 1 && 'Several at once',
    late && `Arrived ${formatDistanceStrict(at, arrived_at, { roundingMethod: 'floor' })} later`,
  ]);
}

export function describeEvent(event: HistoryEvent) {
  const { earned, reason, offer } = event;
  const { label, ...look } = headline(event);
  const rewards = Math.abs(earned) === 1 ? 'Reward' : counted(Math.abs(earned), 'reward');
  const words = reason ?? offer.text;
  return {
    ...look,
    label: earned ? `${label} · ${rewards} ${earned > 0 ? 'earned' : 'taken back'}` : label,
    note: words && `“${words}”`,
    marks: marksOf(event),
  };
}
