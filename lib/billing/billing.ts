import type { Plan } from '@rules/plans';
import type { StoreBilling } from '@/modules/store-billing';
import type { Subscription } from '../shop/membership';

export type Standing = Pick<Subscription, 'status' | 'period_ends_at' | 'plan'>;

export interface Billing {
  /** With the store's own prices. */
  getPlans(): Promise<{ plan: Plan; price: string }[]>;
  purchase(plan: Plan): Promise<Standing>;
  restore(): Promise<Standing>;
  status(): Promise<Standing>;
}

/** The app store on this device. */
export interface Store {
  id: keyof typeof STORES;
  open(businessId: string): StoreBilling;
}

export const STORES = {
  apple: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};
