import { Fault } from '../fault';
import { counted } from '../text/format';
import { OUTBOX_LIMIT } from './outbox';

/** Why a tap did not count, whether the till or the server said no, and what to do about it. */
export const REFUSALS = {
  unknown_card: {
    title: 'Not a card of this business',
    advice: 'Ask for their card from your shop, or show them your counter display.',
  },
  counter_code: {
    title: 'That is your counter code',
    advice: 'Customers scan it to get a card. Scan the card in their wallet instead.',
  },
  card_removed: { title: 'Card removed', advice: 'They can get a new card from your counter display.' },
  no_reward: {
    title: 'No reward left on this card',
    advice: 'Another till redeemed it first. If you handed it over, tell the owner.',
  },
  subscription_expired: {
    title: 'The subscription had ended',
    advice: 'Once it is renewed, give the stamp again from Activity.',
  },
  cannot_undo: {
    title: 'Too late to undo',
    advice: 'The card has changed since, or 5 minutes have passed. The first action still counts.',
  },
  invalid: {
    title: 'The server could not read this scan',
    advice: 'Scan the card again on their next visit.',
  },
  storage_failed: {
    title: 'Not stored on this device',
    advice: 'Nothing was changed. Free some storage, then tap again.',
  },
  outbox_full: {
    title: `${counted(OUTBOX_LIMIT, 'scan')} are waiting to be sent`,
    advice: 'This one was not added. Go online to send them, then tap again.',
  },
};
export type Reason = keyof typeof REFUSALS;

export const refusal = (reason: Reason) => new Fault(reason, REFUSALS[reason].title);

/** A newer server may give a reason that this app does not know. */
export const describeRefusal = (reason: string) =>
  Object.hasOwn(REFUSALS, reason)
    ? REFUSALS[reason as Reason]
    : { title: 'This scan did not count', advice: 'Contact support if it happens again.' };
