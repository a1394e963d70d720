/** The product of each plan, under the same id in both stores. */
export const PRODUCTS = { monthly: 'stampfinch_monthly', yearly: 'stampfinch_yearly' };
export type Plan = keyof typeof PRODUCTS;

export const planOf = (productId?: string) =>
  (Object.keys(PRODUCTS) as Plan[]).find((plan) => PRODUCTS[plan] === productId);
