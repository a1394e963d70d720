/** What a store says of one subscription. */
export interface StoreAnswer {
  /** What to ask by from now on. */
  key: string;
  productId: string;
  /** The product that the store bills next, unless it will bill no more. */
  renewsAs?: string;
  /** The business id that the app attached. A purchase made outside the app may have none. */
  account?: string;
  status: 'active' | 'grace' | 'expired';
  periodEnd: Date;
  graceEnd: Date;
  /** The key of the purchase that this one follows. */
  replaces?: string;
  /** Tells the store that the purchase was delivered. */
  acknowledge?(business: string): Promise<unknown>;
}

/** A key that is `gone` will never be known again. One that is `unknown` may mean that our settings are wrong. */
export type NoAnswer = 'pending' | 'unknown' | 'gone';

/** Rejects when the store cannot be asked. */
export type AskStore = (key: string) => Promise<StoreAnswer | NoAnswer>;
