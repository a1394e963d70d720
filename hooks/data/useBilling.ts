import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Plan } from '@rules/plans';
import { useMembership } from '@/contexts/AccountContext';
import type { Billing } from '@/lib/billing/billing';
import { logError } from '@/lib/error-log';
import type { Subscription } from '@/lib/shop/membership';
import { onReconnect } from '@/lib/platform/network';
import { billingFor } from '@/services/billing';
import { useForeground } from '../platform/useForeground';
import { useTask } from '../platform/useTask';
import { useShop } from '../till/useTill';
import { useWrite } from './queries';

const billingKeys = {
  plans: ['billing', 'plans'],
  // Leaving the app changes the key, which drops a check that began before the visit to the store.
  status: (foreground: boolean) => ['billing', 'status', foreground],
};

const log = (error: unknown) => logError(error, 'billing');

function logAndThrow(error: unknown): never {
  log(error);
  throw error;
}

/** The till takes the server's answer at once, so that a sync which fails leaves no paying shop locked. */
function useBillingWrite() {
  const { till } = useMembership();
  return useWrite(
    async (write: () => Promise<Subscription | undefined>) => {
      const subscription = await write();
      // A full disk does not undo a purchase.
      if (subscription) await till.takeSubscription(subscription).catch(log);
    },
    { changesTill: true },
  );
}

/** Null for staff, and where there is no store to buy from. */
export function useBilling() {
  const { till, isOwner } = useMembership();
  return isOwner ? billingFor(till.status.shop.id) : null;
}

export function useCheckout(billing: Billing) {
  const write = useBillingWrite();
  const { status } = useShop().subscription;
  const [wanted, setWanted] = useState<Plan | 'restore'>();
  const checkout = useTask((choice: Plan | 'restore') => {
    setWanted(choice);
    return write(() => (choice === 'restore' ? billing.restore() : billing.purchase(choice)));
  });

  // "Waiting for the payment" must not outlive the payment.
  const dropError = useEffectEvent(() => checkout.error && checkout.reset());
  useEffect(() => void dropError(), [status]);

  return {
    plans: useQuery({ queryKey: billingKeys.plans, queryFn: () => billing.getPlans().catch(logAndThrow) }),
    checkout: { ...checkout, busyWith: checkout.busy && wanted },
  };
}

/**
 * Looks for what was bought, paid or ended outside the app: when its caller opens, on each return to the app,
 * and hourly, since a till can stay open for longer than the three days after which Google refunds a purchase.
 */
export function usePurchaseCatchUp() {
  const [billing, write, foreground] = [useBilling(), useBillingWrite(), useForeground()];
  const enabled = foreground && billing !== null;
  const { refetch } = useQuery({
    queryKey: billingKeys.status(foreground),
    async queryFn({ signal }) {
      await write(async () => {
        const subscription = await billing?.status();
        return signal.aborted ? undefined : subscription;
      }).catch(log);
      return null;
    },
    enabled,
    refetchInterval: millisecondsInHour,
    notifyOnChangeProps: [],
  });
  useEffect(() => (enabled ? onReconnect(() => void refetch()) : undefined), [enabled, refetch]);
}
