export const TOPICS = {
  customer: "A customer's card",
  scanning: 'Scanning',
  refused: 'Refused scan',
  sign_in: 'Signing in',
  setup: 'Setting up',
  design: 'Card design',
  subscription: 'Subscription',
  crash: 'App crash',
  other: 'Something else',
};
export type Topic = keyof typeof TOPICS;

export const isTopic = (value: unknown): value is Topic =>
  typeof value === 'string' && Object.hasOwn(TOPICS, value);

/** Where the user came from. It arrives in a link, so nothing in it is passed on unchecked. */
export interface SupportEntry {
  topic?: Topic;
  /** The client_id of a refused action. */
  action?: string;
  /** A card's six-character code. */
  card?: string;
}
