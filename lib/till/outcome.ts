import { progressText } from '@rules/strip';
import type { Shop } from '../shop/membership';
import { counted, customerName, dayAndTime } from '../text/format';
import type { Card, ScanAction } from './protocol';
import { describeRefusal } from './refusals';
import type { Tap, Till } from './till';

/** What staff are told after a scan or a tap. */
export interface Outcome {
  kind: 'done' | 'reward' | 'refusal';
  title: string;
  detail: string;
  action?: ScanAction;
}

export const rewardsWaiting = (count: number) =>
  count === 1 ? 'Reward waiting' : `${count} rewards waiting`;

export function tapOutcome({ action, before, after }: Tap, shop: Shop): Outcome {
  const name = customerName(after);
  const reward = { kind: 'reward', detail: `${name} · ${shop.reward_text}`, action } as const;
  const progress = {
    kind: 'done',
    detail: `${name} · ${progressText(after.stamps, shop.stamp_goal)}`,
    action,
  } as const;
  if (action.kind === 'undo') return { ...progress, title: 'Undone' };
  if (action.kind === 'redeem') return { ...reward, title: 'Reward redeemed' };
  if (after.rewards_open > before.rewards_open) {
    return { ...reward, title: `Card full! ${rewardsWaiting(after.rewards_open)}` };
  }
  return {
    ...progress,
    title: action.count === 1 ? 'Stamp added' : `${counted(action.count, 'stamp')} added`,
  };
}

export function refusalOutcome(reason: string, card?: Card): Outcome {
  const { title, advice } = describeRefusal(reason);
  return { kind: 'refusal', title, detail: card ? `${customerName(card)} · ${advice}` : advice };
}

/** An action as the activity list shows it. */
export function describeAction(till: Till, action: ScanAction) {
  const what =
    action.kind === 'stamp'
      ? `+${counted(action.count, 'stamp')}`
      : { redeem: 'Redeem reward', undo: 'Taken back' }[action.kind];
  return {
    label: customerName(till.card(action.serial)),
    detail: `${what} · ${dayAndTime(Date.parse(action.at) + till.status.clockGap)}`,
  };
}
