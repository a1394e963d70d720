import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import type { Plan } from '@rules/plans';
import { useMembership } from '@/contexts/AccountContext';
import type { Billing } from '@/lib/billing/billing';
import { logError } from '@/lib/error-log';
import type { Subscription } from '@/lib/shop/membership';
import type { Till } from '@/lib/till/till';
import { billingFor } from '@/services/billing';
import { useForeground } from '../platform/useForeground';
import { useTask } from '../platform/useTask';
import { useWrite } from './queries';

const billingKeys = { plans: ['billing', 'plans'], status: ['billing', 'status'] };

const logged =
  <T>(load: () => Promise<T>) =>
  () =>
    load().catch((error: unknown) => {
      logError(error, 'billing');
      throw error;
    });

async function tell(till: Till, subscription: Subscription) {
  await till.takeSubscription(subscription);
  return subscription;
}

export function useBilling(billing: Billing) {
  const { till } = useMembership();
  const checkOut = useWrite(
    async (wanted: Plan | 'restore') =>
      tell(till, await (wanted === 'restore' ? billing.restore() : billing.purchase(wanted))),
    { changesTill: true },
  );
  return {
    plans: useQuery({ queryKey: billingKeys.plans, queryFn: logged(billing.getPlans) }),
    checkout: useTask(checkOut),
  };
}

/**
 * Looks for what was bought, paid or ended outside the app: when its caller opens, on each return to the app,
 * and hourly, since a till can stay open for longer than the three days after which Google refunds a purchase.
 */
export function usePurchaseCatchUp() {
  const { till, isOwner } = useMembership();
  const billing = isOwner && billingFor(till.status.shop.id);
  useQuery({
    queryKey: billingKeys.status,
    queryFn: billing ? logged(async () => tell(till, await billing.status())) : skipToken,
    enabled: useForeground(),
    refetchInterval: millisecondsInHour,
    notifyOnChangeProps: [],
  });
}
