/** What the paywall says under the subscription's short description. */
import type { Subscription } from '../shop/membership';
import { isOnHold, isPaying, isUnconfirmed, statusAt } from '../shop/subscription';
import { day } from '../text/format';

function explainActive(subscription: Subscription, now: number) {
  const { plan, renews_as = plan, period_ends_at } = subscription;
  const end = period_ends_at && day(period_ends_at);
  if (isUnconfirmed(subscription, now))
    return `The paid period ended on ${end}, and the store has not confirmed another yet. Stamps and messages go on for up to 72 hours from then.`;
  if (!end || renews_as === plan) return 'Stamps and messages are on, for every device in your shop.';
  return renews_as
    ? `Your plan changes to ${renews_as} on ${end}.`
    : `Your plan does not renew, so stamps and messages stop on ${end}.`;
}

export function explainSubscription(subscription: Subscription, now: number) {
  const { grace_ends_at } = subscription;
  switch (statusAt(subscription, now)) {
    case 'trial':
      return 'After the trial, stamps and messages need a subscription. Rewards can always be redeemed.';
    case 'active':
      return explainActive(subscription, now);
    case 'grace': {
      const howLong =
        grace_ends_at && Date.parse(grace_ends_at) > now ? `until ${day(grace_ends_at)}` : 'for now';
      return `The store could not take the payment. Stamps and messages go on ${howLong}.`;
    }
    case 'expired':
      return isOnHold(subscription)
        ? 'Stamps and messages are off until the store confirms the next payment. Rewards can still be redeemed.'
        : 'Stamps and messages need a subscription. Rewards that customers have earned can still be redeemed.';
  }
}

/** The answer to a purchase or a restore that met no error. */
export function checkoutResult(subscription: Subscription, now: number) {
  const warning = (text: string) => ({ kind: 'warning', text }) as const;
  if (subscription.status === 'grace')
    return warning('The payment is still overdue. Update the payment method of the store account that pays.');
  if (isOnHold(subscription))
    return warning('The plan is still on hold. Update its payment method, or resume it if you paused it.');
  if (!isPaying(subscription)) return warning('This store account has no current subscription.');
  if (isUnconfirmed(subscription, now))
    return warning('The store has not renewed the plan yet. We keep asking.');

  const { plan, renews_as, period_ends_at } = subscription;
  const text =
    period_ends_at && renews_as && renews_as !== plan
      ? `Confirmed: ${renews_as} from ${day(period_ends_at)}.`
      : 'Your subscription is up to date.';
  return { kind: 'success', text } as const;
}
