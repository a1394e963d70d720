import { store } from '@/lib/platform/store';
import { deviceApi } from './api';
import { createBilling } from './factories/billing';

export function billingFor(businessId: string) {
  return store && createBilling(deviceApi, store, businessId);
}
