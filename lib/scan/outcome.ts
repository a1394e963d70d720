import { progressText } from '@rules/strip';
import type { Shop } from '../shop/membership';
import { counted, customerName } from '../text/format';
import { inCooldown, isNew } from '../till/predict';
import type { Card } from '../till/protocol';
import type { Tap } from '../till/till';
import type { Objection } from './reading';

/** What staff are told after a scan or a tap. */
export interface Outcome {
  kind: 'stamped' | 'earned' | 'handedOver' | 'undone' | 'refused';
  title: string;
  serial?: string;
  name?: string;
  /** Such as "4 of 10". */
  count?: string;
  detail?: string;
  warning?: string;
}

export const rewardsWaiting = (count: number) =>
  count === 1 ? 'Reward waiting' : `${count} rewards waiting`;

/** `asTapped` is the same tap as the till saw it then, before the server's answer. */
export function tapOutcome({ action, at, before, after }: Tap, asTapped: Tap, shop: Shop): Outcome {
  const card = { serial: after.serial, name: customerName(after) };
  const progress = after.replaced_by
    ? { warning: 'This card was replaced. It counts on their new one.' }
    : isNew(after)
      ? { detail: 'New card' }
      : { count: progressText(after.stamps, shop.stamp_goal) };

  switch (action.kind) {
    case 'undo':
      return { ...card, ...progress, kind: 'undone', title: 'Undone' };
    case 'redeem':
      return { ...card, kind: 'handedOver', title: 'Reward redeemed', detail: shop.reward_text };
    case 'use_offer': {
      const offer = asTapped.before.offers.find(({ id }) => id === action.offer);
      return { ...card, kind: 'handedOver', title: 'Offer used', detail: offer?.text };
    }
    case 'stamp': {
      const unasked = inCooldown(before, at) && !inCooldown(asTapped.before, asTapped.at);
      const stamp = { ...card, ...(unasked && { warning: 'Another till stamped it within a minute.' }) };
      // Another till's stamps may have made an earlier stamp of this visit the one that filled the card.
      const rolledOver =
        after.stamps < asTapped.after.stamps && after.rewards_open > asTapped.after.rewards_open;
      if (after.rewards_open > before.rewards_open || rolledOver) {
        const title = `Card full! ${rewardsWaiting(after.rewards_open)}`;
        return { ...stamp, kind: 'earned', title, detail: shop.reward_text };
      }
      const title = action.count === 1 ? 'Stamp added' : `${counted(action.count, 'stamp')} added`;
      return { ...stamp, ...progress, kind: 'stamped', title };
    }
  }
}

export const refusalOutcome = ({ title, advice }: Objection, card?: Card): Outcome => ({
  kind: 'refused',
  title,
  detail: advice,
  ...(card && { serial: card.serial, name: customerName(card) }),
});
