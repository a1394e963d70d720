export const TOPICS = {
  scanning: 'Scanning',
  refused: 'Refused scan',
  customer: "A customer's card",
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

const offline = {
  'Can I stamp without internet?':
    'Yes. Scans wait on this device and go out by themselves once it is back online.',
};
const newCards = {
  'How do customers get a card?':
    'They scan your counter display with their camera. The owner prints it under More.',
};
const stalePass = {
  "The customer's pass shows too few stamps":
    'Their wallet updates once both your till and their phone are online. The count on your till is right.',
};

export const ANSWERS: Record<Topic, Record<string, string>> = {
  scanning: {
    'A card will not scan':
      'Ask them to turn up the brightness, or type the six-character code under their QR code.',
    ...offline,
    'I stamped by mistake': 'Tap Undo on the confirmation, or in Activity within 5 minutes.',
    ...stalePass,
  },
  refused: {
    'Why was a scan refused later?':
      'Offline, a till works from what it last knew. The card or the subscription had changed since.',
    'Did the other scans count?':
      'Yes. Each is answered on its own, and only those under "Needs attention" did not count.',
    'Two tills redeemed one reward':
      "The first to reach the server counts. The owner sees the second in the card's history.",
  },
  customer: { ...stalePass, ...newCards },
  sign_in: {
    'No code arrives': 'Check the address and your spam folder. Only the newest code works.',
    'I forgot my password': 'Choose "Forgot password?" or "E-mail me a code" on the sign-in screen.',
    'My access was removed': 'Ask the owner for a new invite code, sign in, and choose "Join a shop".',
  },
  setup: {
    'My invite code does not work':
      'A code works once, for 24 hours. The owner makes a new one under More → Staff devices.',
    ...newCards,
    'Can I change things later?': 'Yes. The name, goal, reward and look are all under Design.',
  },
  design: {
    'It says "Not saved"':
      'Your edits are kept on this device. Check the connection, then tap "Not saved – retry".',
    'What if I lower the goal?': 'A card at or above the new goal earns one reward with its next stamp.',
    'When do passes change?': 'Within a few minutes of your last edit.',
  },
  subscription: {
    'What stops when it ends?':
      'Stamps and messages. Cards keep their stamps, and rewards can still be redeemed.',
    'I paid, but it shows as ended': 'The owner taps "Restore purchases" under More → Subscription.',
    'How do I cancel?': 'In the subscription settings of the App Store or Google Play.',
  },
  crash: {
    'Are my scans lost?': 'No. Each is stored on this device before it is confirmed.',
    'Should I reinstall?':
      'Not while scans are waiting: removing the app removes them. Close it and open it again instead.',
  },
  other: { ...newCards, ...offline, ...stalePass },
};
