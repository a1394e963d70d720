import type { Plan } from '@rules/plans';
import type { StoreBilling } from '@/modules/store-billing';
import type { Subscription } from '../shop/membership';

export const STORES = {
  apple: { manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: { manageUrl: 'https://play.google.com/store/account/subscriptions' },
};
export type StoreId = keyof typeof STORES;

export interface Billing {
  store: StoreId;
  /** With the store's own prices. */
  getPlans(): Promise<{ plan: Plan; price: string }[]>;
  purchase(plan: Plan): Promise<Subscription>;
  restore(): Promise<Subscription>;
  status(): Promise<Subscription>;
}

/** The app store on this device. */
export interface Store {
  id: StoreId;
  open(businessId: string): StoreBilling;
}
