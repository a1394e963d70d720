import { runChecks } from '../../lib/support/checks';
import { likelyCauses } from '../../scripts/support/causes';
import { readMessage } from '../../scripts/support/read-message';
import { openRig, serialOf } from '../helpers/till';

const read = (rest) =>
  readMessage(
    `Stampfinch: Scanning (SF-7ZMQZW)\n\nAPP-1.1.0-ANDROID SHOP-B6F74436-43EB TILL-3FA2C1D0 ${rest}`,
  );
const known = (facts) => ({ subscription: { status: 'active' }, tills: [], stuck: null, ...facts });

test.each([
  ['no_reward', 'goal_raised'],
  ['offer_used', 'withdrawn'],
])('%s because of %s accuses no one', (reason, cause) => {
  const facts = known({ refusal: { reason, cause }, card: { events: [{ kind: reason, cause }] } });
  expect(likelyCauses(read('FOUND-REFUSED REFUSED-XC2E00BZKYD3FEBB0Q7CZ'), facts)).toEqual(['refused']);
});

test('a plan on hold is not called ended, which would have the owner buy a second', () => {
  const facts = known({ subscription: { status: 'expired', renews_as: 'monthly' } });
  expect(likelyCauses(read('FOUND-SUBSCRIPTION-ON-HOLD'), facts)).toEqual(['subscription_on_hold']);
});

test('a line broken at a dash, or words that look like details, lose no fact', () => {
  expect(read('FOUND-NO-\nNETWORK\n\nApp: 1.1.0 (android) is slow')).toMatchObject({
    shop: 'b6f74436-43eb',
    found: ['no_network'],
  });
});

const troublesIn = (facts) =>
  runChecks({ connection: 'online', errors: [], ...facts }).flatMap(({ trouble }) => trouble ?? []);

test("help with one card does not blame another's refusal", async () => {
  const { till, hear } = await openRig();
  await till.stamp(serialOf(1), 1);
  await hear({ reason: 'card_removed' });
  expect(troublesIn({ till, card: 'AAAAA1' })).toEqual(['refused']);
  expect(troublesIn({ till, card: 'AAAAA2' })).toEqual([]);
});

test('a save that has just failed is named, though the server answers now', () => {
  const failed = (ago) => [{ code: 'server_error', where: 'request', at: Date.now() - ago }];
  expect(troublesIn({ topic: 'design', errors: failed(5000) })).toEqual(['request_failed']);
  expect(troublesIn({ topic: 'design', errors: failed(600_000) })).toEqual([]);
});
