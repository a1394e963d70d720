import { type Plan, PRODUCTS } from '@rules/plans';
import type { Billing, Store } from '@/lib/billing/billing';
import { codeOf, Fault } from '@/lib/fault';
import { membershipSchema, type Subscription, subscriptionSchema } from '@/lib/shop/membership';
import type { ApiService } from './api';

const storeFailed = (message: string) => (cause: unknown) =>
  Promise.reject(new Fault('store_unreachable', message, cause));

export function createBilling(
  { callFunction, callSql }: ApiService,
  { id, open }: Store,
  businessId: string,
): Billing {
  const store = open(businessId);
  const currentKeys = (refresh: boolean) =>
    store.currentKeys(refresh).catch(storeFailed('The store did not answer. Try again.'));
  const verify = async (key: string) =>
    subscriptionSchema.parse(await callFunction('billing', { store: id, key }));

  async function verifyAll(refresh: boolean) {
    let standing: Subscription | undefined;
    for (const key of await currentKeys(refresh)) standing = await verify(key);
    return standing;
  }

  return {
    store: id,

    async getPlans() {
      const unlisted = storeFailed('The store did not list the plans. Check the connection and retry.');
      const products = await store.products(Object.values(PRODUCTS)).catch(unlisted);
      const plans = (Object.keys(PRODUCTS) as Plan[]).flatMap((plan) =>
        products.filter((product) => product.id === PRODUCTS[plan]).map(({ price }) => ({ plan, price })),
      );
      return plans.length ? plans : unlisted('The store has none of our products.');
    },

    async purchase(plan) {
      const [current = null] = await currentKeys(false);
      const result = await store
        .buy(PRODUCTS[plan], businessId, current)
        .catch(storeFailed('The purchase failed. Nothing has changed.'));
      if (result.outcome === 'cancelled')
        throw new Fault('cancelled', 'The purchase was cancelled. Nothing has changed.');
      if (result.outcome !== 'purchased')
        throw new Fault(
          'pending',
          'The store is waiting for the payment. Your plan starts once it is through.',
        );
      return verify(result.key).catch((error: unknown) => {
        throw new Fault(
          codeOf(error),
          'You have paid, but we could not confirm it yet. Tap "Restore purchases" in a moment.',
          error,
        );
      });
    },

    async restore() {
      const standing = await verifyAll(true);
      if (!standing) throw new Fault('nothing_to_restore', 'This store account has no current subscription.');
      return standing;
    },

    status: async () =>
      (await verifyAll(false)) ?? (await callSql('my_membership', membershipSchema)).shop.subscription,
  };
}
