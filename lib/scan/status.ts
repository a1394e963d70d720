/** What Scan says about the till itself. */
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { Connection } from '../connection';
import { describeSubscription, statusAt } from '../shop/subscription';
import { counted, timeAgo } from '../text/format';
import { isNew } from '../till/predict';
import type { Card } from '../till/protocol';
import type { TillStatus } from '../till/till';
import { rewardsWaiting } from './outcome';

const TROUBLES: Partial<
  Record<Connection, { state: 'offline' | 'server' | 'update'; name: string; cause?: string }>
> = {
  no_network: { state: 'offline', name: 'Offline' },
  login_page: { state: 'offline', name: 'Offline', cause: 'The Wi-Fi wants a login' },
  server_problem: { state: 'server', name: 'Server problem', cause: 'Not your Wi-Fi. Scans are kept' },
  update_required: { state: 'update', name: 'Update the app', cause: 'Scans are kept until you do' },
};

const STORAGE = {
  ok: undefined,
  low: 'This device is short of storage',
  failing: 'This device cannot store scans',
};

/** A line that has stalled looks healthy until its first request times out. */
const isStale = (heardAt: number | undefined, now: number) => now - (heardAt ?? 0) > 2 * millisecondsInMinute;

/** `slow` when scans have been on their way long enough to mention. */
export function describeQueue(status: TillStatus, now: number, slow: boolean) {
  const { connection, pending, needAttention, rosterLoaded, heardAt } = status;
  const trouble = TROUBLES[connection];
  const attention = needAttention > 0 ? `Needs attention: ${counted(needAttention, 'scan')}` : undefined;
  const storage = STORAGE[status.storage];
  const lines = <State extends string>(
    state: State,
    headline: string,
    detail: string,
    alarm = attention ?? storage,
  ) => ({
    state,
    headline,
    detail: alarm ?? detail,
    alarmed: Boolean(alarm),
  });

  const age = rosterLoaded && heardAt ? `Cards as of ${timeAgo(heardAt, now)}` : 'Not every card is loaded';
  if (trouble) return lines(trouble.state, `${trouble.name} – ${pending} pending`, trouble.cause ?? age);
  if (slow) return lines('sending', `Sending – ${pending} pending`, 'You can keep scanning');
  if (!rosterLoaded) return lines('loading', 'Loading your cards…', 'You can scan meanwhile');
  if (attention) return lines('attention', attention, '', storage ?? 'Tap to see why');
  return connection === 'online'
    ? lines('online', 'Online', isStale(heardAt, now) ? age : 'Cards are up to date')
    : lines('loading', 'Connecting…', 'You can scan meanwhile');
}

/** The line beside Redeem: how far the sheet can be trusted. */
export function describeKnowledge(card: Card, { connection, heardAt }: TillStatus, now: number) {
  const cutOff = Boolean(TROUBLES[connection]);
  if (isNew(card)) return { doubtful: cutOff, text: 'Redeeming waits until this card is loaded' };
  return {
    doubtful: cutOff || isStale(heardAt, now),
    text: `Last checked ${heardAt ? timeAgo(heardAt, now) : 'some time ago'}`,
  };
}

/** How far a card is from its reward. */
export function describeProgress(card: Card, goal: number) {
  if (isNew(card)) return `Reward at ${counted(goal, 'stamp')}`;
  if (card.rewards_open > 0) return rewardsWaiting(card.rewards_open);
  return `${counted(Math.max(1, goal - card.stamps), 'stamp')} to go`;
}

/** Undefined while stamping is in no danger of stopping. */
export function subscriptionWarning({ shop: { subscription }, shopKnown }: TillStatus, now: number) {
  const status = statusAt(subscription, now);
  const endsSoon = status === 'trial' && Date.parse(subscription.trial_ends_at) - now <= millisecondsInWeek;
  const warns = shopKnown && (endsSoon || status === 'grace' || status === 'expired');
  return warns ? describeSubscription(subscription, now) : undefined;
}
