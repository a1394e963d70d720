import { DAY, endTrial, newShop, post, scan, sql } from './backend';
import { askFakes, runScheduled } from './fakes';

export const YEARLY = { productId: 'stampfinch_yearly' };

export async function lapsedShop() {
  const owner = await newShop();
  await endTrial(owner, 40 * DAY);
  return owner;
}

/** As a till is told it. */
export const subscriptionOf = async (owner) => (await scan(owner)).shop.subscription;
export const statusOf = async (owner) => (await subscriptionOf(owner)).status;

export const claimIn = (store) => async (owner, key) =>
  (await post('billing', owner.token, { store, key })).body;

/** Changes, and answers with, everything that this owner's store account has bought. */
export const inStore = ({ shop }, change = {}) =>
  askFakes('PUT', `stores/counter/purchases/${shop.id}`, change);

/** Runs the scheduled check as if this long had passed since the last. */
export async function checkAfter({ shop }, interval = '31 days') {
  await sql(
    'update private.purchases set check_at = check_at - $2::interval where business_id = $1',
    shop.id,
    interval,
  );
  await runScheduled('billing/recheck');
}
