/** What a store says of one subscription. */
export interface StoreAnswer {
  /** What to ask by from now on. */
  key: string;
  productId: string;
  /** The business id that the app attached to the purchase. */
  account?: string;
  status: 'active' | 'grace' | 'expired' | 'pending';
  periodEnd: Date;
  graceEnd: Date;
  replaces?: string;
  /** Tells the store that the purchase was delivered. */
  acknowledge?(): Promise<unknown>;
}

/** Undefined when the store does not know the key. Rejects when the store cannot be asked. */
export type AskStore = (key: string) => Promise<StoreAnswer | undefined>;
