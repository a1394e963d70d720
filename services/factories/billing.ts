import { type Plan, PRODUCTS } from '@rules/plans';
import type { Billing, Store } from '@/lib/billing/billing';
import { serverProblem } from '@/lib/connection';
import { codeOf, Fault } from '@/lib/fault';
import { membershipSchema, type Subscription, subscriptionSchema } from '@/lib/shop/membership';
import { isPaying } from '@/lib/shop/subscription';
import type { ApiService } from './api';

const storeFailed = (message: string) => (cause: unknown) =>
  Promise.reject(new Fault('store_unreachable', message, cause));

export function createBilling(
  { callFunction, callSql }: ApiService,
  { id, open }: Store,
  businessId: string,
): Billing {
  const store = open(businessId);

  async function askServer(path: string, body = {}) {
    const { data, error } = subscriptionSchema.safeParse(await callFunction(path, body));
    return data ?? Promise.reject(serverProblem(error));
  }
  const verify = (key: string) => askServer('billing', { store: id, key });
  const recorded = async () => (await callSql('my_membership', membershipSchema)).shop.subscription;

  /** Shows the server all that this store account has. An `obstacle` is unpaid, or another shop's. */
  async function verifyAll(refresh = false) {
    const found: { key?: string; subscription?: Subscription; obstacle?: unknown } = {};
    for (const key of await store
      .currentKeys(refresh)
      .catch(storeFailed('The store did not answer. Try again.'))) {
      try {
        found.subscription = await verify(key);
        found.key = key;
      } catch (error) {
        if (['other_business', 'pending'].includes(codeOf(error))) found.obstacle = error;
        else if (codeOf(error) !== 'unknown_purchase') throw error;
      }
    }
    return found;
  }

  /** A phone lists neither a plan that has ended nor one that was bought elsewhere. */
  async function refreshed() {
    const subscription = await recorded();
    return subscription.store ? askServer('billing/refresh') : subscription;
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
      // The screen may be out of date, and a wrong purchase cannot be taken back.
      const { key = null, subscription = await recorded(), obstacle } = await verifyAll();
      if (obstacle) throw obstacle;
      if (isPaying(subscription) && subscription.store) {
        if (!key || subscription.store !== id)
          throw new Fault(
            'managed_elsewhere',
            'Another store account pays for this shop. Change the plan there, so that you are not billed twice.',
          );
        if (subscription.renews_as === plan) return subscription;
      }

      const result = await store
        .buy(PRODUCTS[plan], businessId, key)
        .catch(storeFailed('The purchase failed. Nothing has changed.'));
      if (result.outcome === 'cancelled')
        throw new Fault('cancelled', 'The purchase was cancelled. Nothing has changed.');
      if (result.outcome !== 'purchased')
        throw new Fault(
          'pending',
          'The store is waiting for the payment. Open this app within three days of paying, and your plan starts.',
        );
      return verify(result.key).catch((error: unknown) => {
        throw new Fault(
          codeOf(error),
          'The store has your order, but we could not confirm it yet. Tap "Restore purchases" in a moment.',
          error,
        );
      });
    },

    async restore() {
      const { subscription, obstacle } = await verifyAll(true);
      return subscription ?? (obstacle ? Promise.reject(obstacle) : refreshed());
    },

    status: async () => (await verifyAll()).subscription ?? refreshed(),
  };
}
