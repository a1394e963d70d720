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
  card_replaced: {
    title: 'This card was replaced',
    advice: 'Its stamps were moved to another card. Ask for their new one.',
  },
  offer_used: {
    title: 'This offer is no longer open',
    advice: 'It was used at another till, or withdrawn. If you handed it over, tell the owner.',
  },
  unknown_offer: {
    title: 'This card has no such offer',
    advice: 'If you handed it over, tell the owner.',
  },
  no_reward: {
    title: 'No reward left on this card',
    advice: 'Another till redeemed it first, or the card was changed. If you handed it over, tell the owner.',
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

/** When the server knows that a missing reward or offer was not handed over elsewhere. */
const CAUSES = new Map([
  [
    'stamp_refused',
    {
      title: 'The subscription had ended',
      advice:
        'The stamp that filled the card did not count, so neither did the reward that you handed over. Once it is renewed, Give again puts both right.',
    },
  ],
  ['withdrawn', { title: 'This offer had been withdrawn', advice: 'If you handed it over, tell the owner.' }],
  [
    'undo_refused',
    {
      title: 'Too late to undo',
      advice: 'The first tap still counts, and stands for the second. It has come off the card once.',
    },
  ],
  [
    'goal_raised',
    {
      title: 'The stamp goal had been raised',
      advice:
        'The stamps count, but they did not fill the card. If you handed the reward over, tell the owner.',
    },
  ],
]);

export const refusal = (reason: Reason, cause?: unknown) => new Fault(reason, REFUSALS[reason].title, cause);

/** A newer server may give a reason that this app does not know. */
export const describeRefusal = (reason: string, cause = '') =>
  CAUSES.get(cause) ??
  (Object.hasOwn(REFUSALS, reason)
    ? REFUSALS[reason as Reason]
    : { title: 'This scan did not count', advice: 'Contact support if it happens again.' });
