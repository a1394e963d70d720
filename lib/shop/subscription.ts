import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { counted, day } from '../text/format';
import type { Subscription } from './membership';

/** A trial ends by its date. A paid period may have renewed, so only the server ends that. */
export const statusAt = ({ status, trial_ends_at }: Subscription, now: number) =>
  status === 'trial' && Date.parse(trial_ends_at) <= now ? 'expired' : status;

// The minute keeps a clock that is a moment behind from showing 31 days on the first.
const trialDaysLeft = ({ trial_ends_at }: Subscription, now: number) =>
  Math.max(1, Math.ceil((Date.parse(trial_ends_at) - now - millisecondsInMinute) / millisecondsInDay));

export const isPaying = ({ status }: Subscription) => status === 'active' || status === 'grace';

/** The store has stopped the plan, and would start it again with a payment. */
export const isOnHold = (subscription: Subscription) =>
  !isPaying(subscription) && Boolean(subscription.renews_as);

/** The server keeps a shop active for a while after its paid period, until the store answers. */
export const isUnconfirmed = ({ status, period_ends_at }: Subscription, now: number) =>
  status === 'active' && period_ends_at !== null && Date.parse(period_ends_at) <= now;

export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };

export function describeSubscription(subscription: Subscription, now: number) {
  const { plan, period_ends_at, renews_as } = subscription;
  switch (statusAt(subscription, now)) {
    case 'trial':
      return `${counted(trialDaysLeft(subscription, now), 'trial day')} left`;
    case 'active':
      if (isUnconfirmed(subscription, now)) return 'Renewal not confirmed';
      if (!plan || !period_ends_at) return 'Active';
      return `${PLAN_NAMES[plan]}, ${renews_as === null ? 'ends' : 'paid until'} ${day(period_ends_at)}`;
    case 'grace':
      return 'Payment overdue';
    case 'expired':
      if (isOnHold(subscription)) return 'Subscription on hold';
      return plan ? 'Subscription ended' : 'Trial ended';
  }
}
