import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { counted, day } from '../text/format';
import type { Subscription } from './membership';

/** A trial ends by its date. A paid period may have renewed, so only the server ends that. */
export const statusAt = ({ status, trial_ends_at }: Subscription, now: number) =>
  status === 'trial' && Date.parse(trial_ends_at) <= now ? 'expired' : status;

// The minute keeps a clock that is a moment behind from showing 31 days on the first.
const trialDaysLeft = ({ trial_ends_at }: Subscription, now: number) =>
  Math.max(1, Math.ceil((Date.parse(trial_ends_at) - now - millisecondsInMinute) / millisecondsInDay));

export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };

export function describeSubscription(subscription: Subscription, now: number) {
  const { plan, period_ends_at } = subscription;
  switch (statusAt(subscription, now)) {
    case 'trial':
      return `${counted(trialDaysLeft(subscription, now), 'trial day')} left`;
    case 'active':
      return plan && period_ends_at ? `${PLAN_NAMES[plan]}, paid until ${day(period_ends_at)}` : 'Active';
    case 'grace':
      return 'Payment overdue';
    case 'expired':
      return plan ? 'Subscription ended' : 'Trial ended';
  }
}
