import { nameAction } from '../../lib/scan/action-words';
import {
  describeKnowledge,
  describeProgress,
  describeQueue,
  subscriptionWarning,
} from '../../lib/scan/status';
import { newCard } from '../../lib/till/predict';
import { SHOP, wireCard } from '../helpers/till';

const [NOW, DAY] = [Date.parse('2027-03-01T12:00Z'), 86_400_000];
const status = (fields) => ({
  shop: SHOP,
  shopKnown: true,
  connection: 'online',
  heardAt: (fields?.connection ?? 'online') === 'online' ? NOW : NOW - 300_000,
  rosterLoaded: true,
  storage: 'ok',
  pending: 2,
  needAttention: 0,
  ...fields,
});

test.each([
  [{}, 'Online', 'Cards are up to date'],
  [{ connection: 'unknown' }, 'Connecting…', 'You can scan meanwhile'],
  [{ rosterLoaded: false }, 'Loading your cards…', 'You can scan meanwhile'],
  [{ connection: 'no_network' }, 'Offline – 2 pending', 'Cards as of 5 minutes ago'],
  [{ connection: 'no_network', rosterLoaded: false }, 'Offline – 2 pending', 'Not every card is loaded'],
  [{ connection: 'no_network', needAttention: 1 }, 'Offline – 2 pending', 'Needs attention: 1 scan'],
  [{ connection: 'login_page' }, 'Offline – 2 pending', 'The Wi-Fi wants a login'],
  [{ connection: 'server_problem' }, 'Server problem – 2 pending', 'Not your Wi-Fi. Scans are kept'],
  [{ connection: 'update_required' }, 'Update the app – 2 pending', 'Scans are kept until you do'],
  [{ needAttention: 3 }, 'Needs attention: 3 scans', 'Tap to see why'],
  [{ storage: 'failing' }, 'Online', 'This device cannot store scans'],
])('the banner for %j', (fields, headline, detail) =>
  expect(describeQueue(status(fields), NOW, false)).toMatchObject({ headline, detail }),
);

test('the sheet says how old its knowledge is, and warns while it cannot renew it', () => {
  const line = (card, connection) => describeKnowledge(card, status({ connection }), NOW);
  expect([
    line(wireCard(1), 'online'),
    line(wireCard(1), 'server_problem'),
    line(newCard('A'), 'no_network'),
  ]).toEqual([
    { doubtful: false, text: 'Last checked just now' },
    { doubtful: true, text: 'Last checked 5 minutes ago' },
    { doubtful: true, text: 'Redeeming waits until this card is loaded' },
  ]);
});

test.each([
  ['4 stamps to go', wireCard(1, { stamps: 6 })],
  // The goal was lowered.
  ['1 stamp to go', wireCard(1, { stamps: 11 })],
  ['2 rewards waiting', wireCard(1, { rewards_open: 2 })],
  // What was given to a card that is not loaded says nothing of what it holds.
  ['Reward at 10 stamps', { ...newCard('A'), rewards_open: 1 }],
])('the sheet is headed "%s"', (headline, card) => expect(describeProgress(card, 10)).toBe(headline));

test.each([
  ['trial', 7.1, undefined],
  ['trial', 7, '7 trial days left'],
  ['trial', -1, 'Trial ended'],
  ['active', 3, undefined],
  ['grace', -40, 'Payment overdue'],
])('with a subscription in %s, %d days before the trial ends, Scan says %s', (state, days, warning) => {
  const subscription = {
    ...SHOP.subscription,
    status: state,
    trial_ends_at: new Date(NOW + days * DAY).toISOString(),
  };
  const shop = { ...SHOP, subscription };
  expect(subscriptionWarning(status({ shop }), NOW)).toBe(warning);
  expect(subscriptionWarning(status({ shop, shopKnown: false }), NOW)).toBeUndefined();
});

test('an action of an unknown kind still has a name', () =>
  expect([{ kind: 'stamp', count: 3 }, { kind: 'gift' }].map(nameAction)).toEqual([
    '+3 stamps',
    'Other action',
  ]));
