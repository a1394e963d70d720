import type { Place } from './places';
import type { Topic } from './topics';

export interface Answer {
  question: string;
  /** `{store}` stands for the device's own store, since App Review refuses an app that names another. */
  text: string;
  place?: Place;
}

const offline: Answer = {
  question: 'Can I stamp without internet?',
  text: 'Yes. Scans wait on this device and go out by themselves once it is back online.',
};
const newCards: Answer = {
  question: 'How do customers get a card?',
  text: 'They scan your counter code with their camera, printed or on this screen, and add the card to their wallet. They need no app.',
  place: 'counterCode',
};
const stalePass: Answer = {
  question: 'Their pass does not update',
  text: 'It updates once both your till and their phone are online. On an iPhone, Automatic Updates must be on in the details of the pass. The count on your till is right, and on their card under Customers the owner can tap "Send update again".',
  place: 'card',
};
const lostPhone: Answer = {
  question: 'They lost or changed their phone',
  text: 'No stamp is lost. They take a new card from your counter display. Then open their old card under Customers, tap Move, and pick the new one.',
  place: 'cardToChange',
};
const oldMistake: Answer = {
  question: 'A mistake is too old to undo',
  text: 'Open their card under Customers and tap Correct, to add or take away stamps and rewards. Their history keeps your reason.',
  place: 'cardToChange',
};

export const ANSWERS: Record<Topic, Answer[]> = {
  customer: [
    stalePass,
    {
      question: 'The pass will not add',
      text: "Have them scan your counter code with the phone's own camera, and open it in Safari or Chrome, not inside another app. Trying again in the same browser makes no second card.",
      place: 'counterCode',
    },
    lostPhone,
    {
      question: 'They have two cards',
      text: 'Open the card they want to give up, tap Move, and pick the other. Stamps and rewards are added together, and the first pass stops working. It cannot be undone.',
      place: 'cardToChange',
    },
    oldMistake,
    {
      question: 'They want to use an offer',
      text: 'Scan their card. The offer shows with it, offline too. Tap "Mark used", and it leaves their pass.',
      place: 'scan',
    },
    {
      question: 'An offer was sent by mistake',
      text: 'Open their card under Customers, and tap Withdraw beside the offer.',
      place: 'cardToChange',
    },
    {
      question: 'They want to be deleted',
      text: 'Open their card under Customers and tap Remove. That erases their name and the words of their messages, and voids the pass. It cannot be undone.',
      place: 'cardToChange',
    },
  ],
  scanning: [
    {
      question: 'A card will not scan',
      text: 'Ask them to turn up the brightness and hold the phone a little further away. Or type the six-character code under their QR code.',
    },
    offline,
    {
      question: 'I stamped by mistake',
      text: 'Tap Undo on the confirmation, or in Activity within 5 minutes. After that, the owner can correct the card.',
      place: 'activity',
    },
    {
      question: '"Stamp on scan" did not stamp',
      text: 'See that it is on under Scan options. It still asks first for a reward, an offer, a typed code, the card you served last, and one that was used or in view in the last 10 minutes.',
      place: 'scanOptions',
    },
    {
      question: 'Our hand scanner reads cards wrongly',
      text: 'Put it in keyboard mode, with the same keyboard layout as this device. It works whenever Scan is open, with no tap.',
      place: 'scan',
    },
    stalePass,
  ],
  refused: [
    {
      question: 'Why was a scan refused later?',
      text: 'Offline, a till works from what it last knew. The card or the subscription had changed since.',
    },
    {
      question: 'Did the other scans count?',
      text: 'Yes. Each is answered on its own. Only those under "Needs attention" in Activity did not count.',
      place: 'activity',
    },
    {
      question: 'Two tills handed over one reward',
      text: "The first to reach the server counts, and the card never goes below zero. The owner sees the second in Activity and in the card's history.",
      place: 'activity',
    },
  ],
  sign_in: [
    {
      question: 'No code arrives',
      text: 'Check the address and your spam folder. Only the newest code works.',
    },
    {
      question: 'I forgot my password',
      text: 'Choose "Forgot password?" or "E-mail me a code" on the sign-in screen.',
      place: 'signIn',
    },
    {
      question: 'My access was removed',
      text: 'Ask the owner for a new invite code, sign in, and choose "Join a shop".',
      place: 'signIn',
    },
    {
      question: 'A tablet is lost, or someone has left',
      text: 'Revoke it under Staff devices. If it was signed in as the owner, tap "Sign out other devices" under More.',
      place: 'staff',
    },
  ],
  setup: [
    {
      question: 'An invite code does not work',
      text: 'A code works once, for 24 hours, and revoking any device cancels it. The owner makes a new one under Staff devices.',
      place: 'staff',
    },
    {
      question: 'I started a shop, but meant to join one',
      text: 'While it has no cards and no purchase, tap "Join another shop" under More.',
      place: 'more',
    },
    newCards,
    {
      question: 'Can I change things later?',
      text: 'Yes. The name, goal, reward and look are all under Design.',
      place: 'design',
    },
  ],
  design: [
    {
      question: 'It says "Not saved"',
      text: 'Your edits are kept on this device, and go out by themselves once it reaches the server.',
    },
    {
      question: 'What if I lower the goal?',
      text: 'No stamp is lost. At its next stamp, a card earns a reward for every full goal on it, and keeps the rest.',
    },
    { question: 'When do passes change?', text: 'Within a few minutes of your last edit.' },
  ],
  subscription: [
    {
      question: 'What stops when it ends?',
      text: 'Stamps and messages. Cards keep their stamps, and rewards and open offers can still be used.',
    },
    {
      question: 'I paid, but it shows as ended',
      text: 'Tap "Restore purchases" under Subscription, on the phone that paid.',
      place: 'subscription',
    },
    {
      question: 'What about stamps that were refused?',
      text: 'They are kept. Once it is renewed, tap "Give again" in Activity on that till.',
      place: 'activity',
    },
    {
      question: 'How do I cancel?',
      text: 'In the settings of {store}. "Manage subscription" under Subscription leads there, on the phone that paid.',
      place: 'subscription',
    },
  ],
  crash: [
    { question: 'Are my scans lost?', text: 'No. Each is stored on this device before it is confirmed.' },
    {
      question: 'Should I reinstall?',
      text: 'Not while scans are waiting: removing the app removes them. Close it and open it again instead.',
    },
  ],
  other: [stalePass, lostPhone, oldMistake, newCards, offline],
};
