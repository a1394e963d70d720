import { storeBilling } from '@/modules/store-billing';
import type { Store } from '../billing/billing';
import { platform } from './device';

const native = storeBilling;

/** Null where there is no store to buy from. */
export const store: Store | null = native && {
  id: platform === 'ios' ? 'apple' : 'google',
  open: () => native,
};
