import uniq from 'lodash/uniq';
import { isOnHold } from '../../lib/shop/subscription';
import { troubleWithPasses } from '../../lib/support/passes';
import type { Trouble } from '../../lib/support/troubles';
import type { Known } from './look-up';
import type { PastedMessage } from './read-message';

type Cause = Trouble | 'handed_over_twice' | 'refused_then_renewed';

/** Each likely cause, and the next step. */
export const CAUSES: Record<Cause, [cause: string, next: string]> = {
  revoked: [
    "The till's access was removed.",
    'Only the owner can let it back in, with a new code from More → Staff devices. The device lists its unsent scans, for the owner to give.',
  ],
  session_ended: [
    'The till was signed out, by a new password or by "Sign out other devices".',
    'They sign in again with the same account, and its waiting scans go out.',
  ],
  storage_unreadable: [
    'The app could not read its storage as it started.',
    'They restart the device. Removing Stampfinch would lose its waiting scans.',
  ],
  storage_full: [
    "The device's storage is full.",
    'They delete photos or other apps. Removing Stampfinch would lose its waiting scans.',
  ],
  update_required: [
    'The app is too old for MIN_APP_VERSION.',
    'They update it without removing it, and its waiting scans go out.',
  ],
  no_network: [
    'The device has no network.',
    'They check the Wi-Fi or mobile data, and keep stamping. If web pages open there, check its date and your project.',
  ],
  login_page: [
    'A Wi-Fi login page answers in place of the server.',
    'They log in through a browser or use another network, and keep stamping.',
  ],
  server_problem: [
    'The server was failing for this device.',
    'Read the logs of the `scan` function and the database. Tell them to keep stamping: no scan is lost.',
  ],
  request_failed: [
    'A request failed while the device was online.',
    'Read the logs of Auth, the database and the functions at the time of the message.',
  ],
  subscription_ended: [
    'The subscription has ended.',
    'The owner subscribes, or taps "Restore purchases", under More → Subscription. Then "Give again" in Activity gives the refused stamps.',
  ],
  subscription_on_hold: [
    'The store has the plan on hold, or has not confirmed its renewal.',
    'The owner taps "Update payment method" under More → Subscription, or resumes a paused plan. A second plan could be billed as well.',
  ],
  refused_then_renewed: [
    'The subscription had ended, and has been renewed since.',
    'They bring the till online, and tap "Give again" in its Activity.',
  ],
  payment_overdue: [
    'A payment is overdue. Stamping goes on for now.',
    "The owner mends the payment method in the store's settings.",
  ],
  camera_denied: [
    'The camera is denied.',
    "They allow it in the device's settings, and type card codes until then.",
  ],
  crashed: [
    'The app crashed.',
    "Look up the crash's lines and columns in that build's source map. Tell them not to reinstall while scans wait.",
  ],
  handed_over_twice: [
    'A reward or offer was handed over twice, by a till that had not heard of the first time.',
    'Only the first counted, and the card is right. They dismiss it in Activity. The owner may tap Correct on the card.',
  ],
  refused: [
    'A scan was refused.',
    'Activity on that till says why. They tap "Give again" if it is offered. Otherwise, if the customer is owed something, the owner taps Correct on their card.',
  ],
  unreadable: [
    "Scans were damaged in the device's storage.",
    'They cannot be sent. The owner taps Correct on any card that is short.',
  ],
  wrong_clock: ["The device's clock is wrong.", 'They turn on automatic date and time.'],
  card_void: [
    'The card was removed or replaced.',
    'The customer deletes this pass, and shows their new card or takes one from the counter display.',
  ],
  not_in_wallet: [
    'The pass is in no wallet: never added, deleted, or with its updates off.',
    'The customer scans the counter display again. If that makes a second card, the owner taps Move on this one.',
  ],
  wallet_refusing: [
    "The wallet is refusing this pass's updates.",
    "Mend what its answer names, most often the pass certificate or Google's key. If it was given up, the owner then taps 'Send update again' on the card.",
  ],
  passes_stuck: [
    "The shop's pass updates are stuck.",
    "Mend what the wallet's answer names. With no answer, check that the schedule runs `pass-worker`.",
  ],
  old_cards: [
    "The till's cards are out of date.",
    'They bring it online, and take care with rewards until then.',
  ],
};

/** The server knows these better, and as they are now. */
const SERVER_DECIDES: Trouble[] = [
  'subscription_ended',
  'subscription_on_hold',
  'payment_overdue',
  'card_void',
  'not_in_wallet',
  'wallet_refusing',
  'passes_stuck',
];

const isDouble = (reason?: string, cause?: string | null) =>
  !cause && (reason === 'no_reward' || reason === 'offer_used');

const whyLocked = (subscription: Known['subscription']): Cause =>
  isOnHold(subscription) ? 'subscription_on_hold' : 'subscription_ended';

function whyRefused({ refusal, subscription }: Known): Cause {
  if (refusal?.reason === 'subscription_expired')
    return subscription.status === 'expired' ? whyLocked(subscription) : 'refused_then_renewed';
  return isDouble(refusal?.reason, refusal?.cause) ? 'handed_over_twice' : 'refused';
}

function seenByServer(message: PastedMessage, known: Known) {
  const { status } = known.subscription;
  const sender = known.tills.find(({ id }) => message.till && id.startsWith(message.till));
  const causes: (Cause | false | null | undefined)[] = [
    sender?.revoked && 'revoked',
    known.refusal && whyRefused(known),
    // The pass of a card that only a refusal names is not what was asked about.
    troubleWithPasses({ stuck: known.stuck, card: message.card ? known.card : null }),
    isDouble(known.card?.events[0]?.kind, known.card?.events[0]?.cause) && 'handed_over_twice',
    status === 'expired'
      ? whyLocked(known.subscription)
      : message.found.some((trouble) => trouble.startsWith('subscription_')) && 'refused_then_renewed',
    status === 'grace' && 'payment_overdue',
  ];
  return causes.filter((cause) => typeof cause === 'string');
}

/** Likeliest first: what the device found, in its order, and then what only the server sees. */
export function likelyCauses(message: PastedMessage, known?: Known): Cause[] {
  if (!known) return message.found;
  const seen = seenByServer(message, known);
  const stillTrue = message.found
    .filter((trouble) => !SERVER_DECIDES.includes(trouble) || seen.includes(trouble))
    .map((trouble) => (trouble === 'refused' ? whyRefused(known) : trouble));
  return uniq([...stillTrue, ...seen]);
}
