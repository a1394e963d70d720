import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Plan } from '@rules/plans';
import { useMembership } from '@/contexts/AccountContext';
import type { Billing } from '@/lib/billing/billing';
import { billingFor } from '@/services/billing';
import { useForeground } from '../platform/useForeground';
import { useTask } from '../platform/useTask';

export function useBilling(billing: Billing) {
  const { till } = useMembership();
  return {
    plans: useQuery({ queryKey: ['plans'], queryFn: billing.getPlans }),
    /** With no plan, it restores. */
    checkout: useTask(async (plan?: Plan) => {
      await (plan ? billing.purchase(plan) : billing.restore());
      await till.sync();
    }),
  };
}

/** Tells the server of a purchase that finished while the app was closed or offline. */
export function usePurchaseCatchUp() {
  const { till, isOwner } = useMembership();
  const foreground = useForeground();

  useEffect(() => {
    const { id, subscription } = till.status.shop;
    if (!isOwner || !foreground) return;
    // Quietly: the next return to the app tries again, and "Restore purchases" shows any error.
    billingFor(id)
      ?.status()
      .then(
        ({ status, plan }) => (status !== subscription.status || plan !== subscription.plan) && till.sync(),
      )
      .catch(() => {});
  }, [till, isOwner, foreground]);
}
