import type { Enums } from '../../types/database';

export type BusinessType = Enums<'business_type'>;

export const BUSINESS_TYPES: Record<BusinessType, string> = {
  cafe: 'Café',
  bakery: 'Bakery',
  restaurant: 'Restaurant',
  takeaway: 'Takeaway',
  ice_cream: 'Ice cream',
  bar: 'Bar',
  hairdresser: 'Hairdresser',
  barber: 'Barber',
  beauty: 'Beauty',
  nails: 'Nails',
  other: 'Other',
};

export const GOAL = { min: 1, max: 30, usual: 10 };
