import { z } from 'zod';
import { callGoogle, unless } from '../_shared/google-api.ts';
import { addresses, stores } from '../_shared/settings.ts';
import type { AskStore, StoreAnswer } from './purchase.ts';

const subscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().default(new Date(0)) })),
});

function statusOf(state: string, expiry: Date): StoreAnswer['status'] {
  switch (state.replace('SUBSCRIPTION_STATE_', '')) {
    case 'ACTIVE':
      return 'active';
    case 'CANCELED':
      return expiry > new Date() ? 'active' : 'expired';
    case 'IN_GRACE_PERIOD':
      return 'grace';
    case 'PENDING':
    case 'PENDING_PURCHASE_CANCELED':
      return 'pending';
    default:
      return 'expired';
  }
}

export const askGooglePlay: AskStore = async (token) => {
  const account = stores.google.get();
  const purchases = `${addresses.googlePlay}/androidpublisher/v3/applications/${account.appId}/purchases`;
  const call = (method: string, path: string, body?: object) =>
    callGoogle(account, 'androidpublisher', method, `${purchases}/${path}`, body);

  const answer = await call('GET', `subscriptionsv2/tokens/${token}`).catch(unless(400, 404, 410));
  if (!answer) return undefined;
  const found = subscription.parse(answer);
  const [item] = found.lineItems.sort((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime());
  if (!item) return undefined;

  const status = statusOf(found.subscriptionState, item.expiryTime);
  // Google refunds a purchase that is not acknowledged within three days.
  const unacknowledged =
    status === 'active' && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    key: token,
    productId: item.productId,
    account: found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    status,
    periodEnd: item.expiryTime,
    // Google moves the expiry time to the end of the grace period.
    graceEnd: item.expiryTime,
    replaces: found.linkedPurchaseToken,
    acknowledge: unacknowledged
      ? () => call('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`, {})
      : undefined,
  };
};
