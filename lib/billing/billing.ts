import type { Plan } from '@rules/plans';
import type { StoreBilling } from '@/modules/store-billing';
import type { Subscription } from '../shop/membership';

const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

export const STORES = {
  apple: {
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    paymentUrl: 'https://apps.apple.com/account/billing',
    switching: 'A switch takes effect at the next renewal.',
  },
  google: {
    manageUrl: PLAY_SUBSCRIPTIONS,
    paymentUrl: PLAY_SUBSCRIPTIONS,
    switching: 'A switch takes effect at once, and the time that you have paid for counts towards it.',
  },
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
