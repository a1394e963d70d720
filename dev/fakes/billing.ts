/** A `Billing` with no store and no server behind it. */
import { millisecondsInDay } from 'date-fns/constants';
import type { Plan } from '@rules/plans';
import type { Billing, StoreId } from '@/lib/billing/billing';
import type { Subscription } from '@/lib/shop/membership';

type Status = Subscription['status'];
type Method = Exclude<keyof Billing, 'store'>;

interface FakeBilling extends Billing {
  /** What the store says from now on. */
  set(status: Status, details?: Partial<Subscription>): void;
  /** Each method named here rejects with its error. */
  failures: Partial<Record<Method, Error>>;
}

const inDays = (days: number) => new Date(Date.now() + days * millisecondsInDay).toISOString();

/** `record` is handed each answer first, as the server would be. */
export function fakeBilling(store: StoreId, record?: (answer: Subscription) => unknown) {
  function subscriptionIn(status: Status, plan: Plan = 'monthly'): Subscription {
    if (status === 'trial') return { status, trial_ends_at: inDays(30), period_ends_at: null, plan: null };
    return {
      status,
      plan,
      store,
      trial_ends_at: inDays(-60),
      period_ends_at: inDays(status === 'active' ? 30 : -5),
      grace_ends_at: status === 'grace' ? inDays(11) : null,
      renews_as: status === 'expired' ? null : plan,
    };
  }

  let subscription = subscriptionIn('trial');

  async function answer(method: Method, next = subscription) {
    if (fake.failures[method]) throw fake.failures[method];
    subscription = next;
    await record?.(next);
    return next;
  }

  const fake: FakeBilling = {
    store,
    failures: {},
    set: (status, details) => void (subscription = { ...subscriptionIn(status), ...details }),
    async getPlans() {
      if (fake.failures.getPlans) throw fake.failures.getPlans;
      return [
        { plan: 'monthly', price: '€14.90' },
        { plan: 'yearly', price: '€149.00' },
      ];
    },
    purchase: (plan) => answer('purchase', subscriptionIn('active', plan)),
    restore: () => answer('restore'),
    status: () => answer('status'),
  };
  return fake;
}
