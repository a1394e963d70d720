import { likelyCauses } from '../../scripts/support/causes';
import { readMessage } from '../../scripts/support/read-message';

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
