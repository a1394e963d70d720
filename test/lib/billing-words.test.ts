import { checkoutResult, explainSubscription } from '../../lib/billing/words';
import { subscriptionSchema } from '../../lib/shop/membership';
import { describeSubscription } from '../../lib/shop/subscription';

const on = (day) => new Date(2027, 2, day, 12).toISOString();
const NOW = Date.parse(on(10));
const FROM_1_0_0 = { status: 'active', trial_ends_at: on(-90), period_ends_at: on(20), plan: 'monthly' };
const OVER = { period_ends_at: on(8), renews_as: 'monthly' };

test.each([
  [{}, 'Monthly, paid until 20 Mar 2027', 'are on', 'up to date'],
  [{ renews_as: 'weekly', store: 'newer' }, 'Monthly, paid until 20 Mar 2027', 'are on', 'up to date'],
  [{ renews_as: 'yearly' }, 'Monthly, paid until 20 Mar 2027', 'to yearly on 20 Mar', 'yearly from 20 Mar'],
  [{ renews_as: null }, 'Monthly, ends 20 Mar 2027', 'stop on 20 Mar', 'up to date'],
  [OVER, 'Renewal not confirmed', /ended on 8 Mar.*72 hours/, 'not renewed'],
  [{ ...OVER, status: 'grace', grace_ends_at: on(24) }, 'Payment overdue', 'until 24 Mar', 'still overdue'],
  [{ ...OVER, status: 'grace', grace_ends_at: on(9) }, 'Payment overdue', 'for now', 'still overdue'],
  [{ ...OVER, status: 'expired' }, 'Subscription on hold', 'until the store confirms', 'still on hold'],
  [
    { ...OVER, status: 'expired', renews_as: null },
    'Subscription ended',
    'need a subscription',
    'no current',
  ],
])('a subscription with %j reads "%s"', (fields, heading, explanation, result) => {
  const subscription = subscriptionSchema.parse({ ...FROM_1_0_0, ...fields });
  expect(describeSubscription(subscription, NOW)).toBe(heading);
  expect(explainSubscription(subscription, NOW)).toMatch(explanation);
  expect(checkoutResult(subscription, NOW).text).toMatch(result);
});
