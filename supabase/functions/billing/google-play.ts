import { z } from 'zod';
import { callGoogle, GoogleError } from '../_shared/google-api.ts';
import { addresses, stores } from '../_shared/settings.ts';
import type { AskStore, NoAnswer } from './purchase.ts';

const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscription = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIds,
  // Left by Play's own Resubscribe button, until the purchase is acknowledged.
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIds, expiredPurchaseToken: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().default(new Date(0)),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function statusOf(state: string, expiry: Date) {
  switch (state) {
    case 'ACTIVE':
      return 'active';
    case 'CANCELED':
      return expiry > new Date() ? 'active' : 'expired';
    case 'IN_GRACE_PERIOD':
      return 'grace';
    case 'PENDING':
      return 'pending';
    case 'PENDING_PURCHASE_CANCELED':
      return 'gone';
    default:
      return 'expired';
  }
}

const NOT_FOUND: Record<number, NoAnswer> = { 400: 'unknown', 404: 'unknown', 410: 'gone' };

const whyNotFound = (error: unknown) =>
  (error instanceof GoogleError && NOT_FOUND[error.status]) || Promise.reject(error);

export const askGooglePlay: AskStore = async (token) => {
  const account = stores.google.get();
  const purchases = `${addresses.googlePlay}/androidpublisher/v3/applications/${account.appId}/purchases`;
  const call = (method: string, path: string, body?: object) =>
    callGoogle(account, 'androidpublisher', method, `${purchases}/${path}`, body);

  const answer = await call('GET', `subscriptionsv2/tokens/${token}`).catch(whyNotFound);
  if (typeof answer === 'string') return answer;
  const {
    subscriptionState: state,
    outOfAppPurchaseContext: resubscribed,
    ...found
  } = subscription.parse(answer);
  const [item] = found.lineItems.sort((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime());
  if (!item) return 'unknown';
  const status = statusOf(state, item.expiryTime);
  if (status === 'pending' || status === 'gone') return status;

  // Google refunds a purchase that is not acknowledged within three days.
  const unacknowledged =
    status !== 'expired' && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  // Only a resubscription may be given its shop's id this way.
  const acknowledge = (obfuscatedAccountId: string) =>
    call('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`, {
      externalAccountIds: resubscribed && { obfuscatedAccountId },
    });
  const ids = found.externalAccountIdentifiers ?? resubscribed?.expiredExternalAccountIdentifiers;
  return {
    key: token,
    productId: item.productId,
    renewsAs: state !== 'EXPIRED' && item.autoRenewingPlan?.autoRenewEnabled ? item.productId : undefined,
    account: ids?.obfuscatedExternalAccountId,
    status,
    periodEnd: item.expiryTime,
    // Google moves the expiry time to the end of the grace period.
    graceEnd: item.expiryTime,
    replaces: found.linkedPurchaseToken ?? resubscribed?.expiredPurchaseToken,
    acknowledge: unacknowledged ? acknowledge : undefined,
  };
};
