import type { Place } from './places';

export type Fix = 'check_again' | 'send_now' | 'allow_camera' | 'open_settings';

export interface Advice {
  title: string;
  advice?: string;
  fix?: Fix;
  place?: Place;
}

/** What Support can find, gravest first. Messages name them by these keys, so a key never changes. */
export const TROUBLES = {
  revoked: {
    title: "This device's access was removed",
    advice: 'Ask the owner for a new invite code, sign in, and choose "Join a shop".',
    place: 'signIn',
  },
  session_ended: {
    title: 'This device was signed out',
    advice:
      'A new password or "Sign out other devices" does that. Sign in again, and any waiting scans go out.',
    place: 'signIn',
  },
  storage_unreadable: {
    title: 'The app cannot read what it stored',
    advice: 'Restart the device. Keep Stampfinch: removing it removes any waiting scans.',
  },
  storage_full: {
    title: "This device's storage is full",
    advice: 'Delete some photos or other apps. Keep Stampfinch: removing it removes any waiting scans.',
    fix: 'check_again',
  },
  update_required: {
    title: 'This app is too old',
    advice: 'Update Stampfinch from {store}. Do not remove it first.',
  },
  no_network: {
    title: 'No internet connection',
    advice: 'Check the Wi-Fi or mobile data. Some Wi-Fi wants a login in the browser.',
  },
  login_page: {
    title: 'The Wi-Fi wants a login',
    advice: 'Open any page in a browser and log in there, or use another network.',
  },
  server_problem: {
    title: 'Our server has a problem',
    advice: 'Your connection is fine. Please tell us if it lasts.',
  },
  request_failed: {
    title: 'A request failed a moment ago',
    advice: 'Our server answers now. Try again, and tell us if it lasts.',
  },
  subscription_ended: {
    title: 'The subscription has ended',
    advice: 'Stamps and messages wait until it is renewed. Rewards can still be redeemed.',
    place: 'subscription',
  },
  subscription_on_hold: {
    title: 'The subscription is on hold',
    advice:
      'Stamps and messages wait until the store confirms a payment. Update the payment method, or resume the plan if it is paused.',
    place: 'subscription',
  },
  camera_denied: {
    title: 'The camera is not allowed',
    advice: 'Allow it in the settings. Until then, type the code under the QR code on the card.',
    fix: 'open_settings',
  },
  crashed: {
    title: 'The app crashed',
    advice:
      'That is our fault, and your stamps are safe. The device details tell us where, so please send them.',
  },
  refused: { title: 'A scan did not count', place: 'activity' },
  unreadable: {
    title: 'Some stored scans cannot be read',
    advice: 'They could not be sent. Please tell us.',
    place: 'activity',
  },
  wrong_clock: {
    title: 'The clock is wrong',
    advice: "Turn on automatic date and time in the device's settings.",
    fix: 'check_again',
  },
  card_void: {
    title: 'This card was removed or replaced',
    advice: 'Its pass is void, and the customer can delete it.',
    place: 'card',
  },
  not_in_wallet: {
    title: 'This pass is in no wallet',
    advice:
      'It was never added, was deleted, or has its updates off. Have them scan your counter code again. If that makes a second card, the owner moves this one to it.',
    place: 'counterCode',
  },
  wallet_refusing: {
    title: 'The wallet is refusing updates',
    advice:
      'The stamps are safe, and your till shows the right count. Please tell us: the cause is usually at our end.',
  },
  passes_stuck: {
    title: 'Pass updates are stuck',
    advice: 'Some customers see an old count. Your till is right. Only we can mend this, so please tell us.',
  },
  payment_overdue: {
    title: 'A payment is overdue',
    advice:
      'Stamping goes on for now. Check the payment method in the store where the subscription was bought.',
    place: 'subscription',
  },
  old_cards: {
    title: "This till's cards are out of date",
    advice:
      'It does not know what other tills have done since. Take care with rewards until it is back online.',
  },
} satisfies Record<string, Advice>;
export type Trouble = keyof typeof TROUBLES;
