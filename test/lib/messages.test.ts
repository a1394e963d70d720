import { describePass, passStateSchema } from '@/lib/messages/pass-state';
import { describeSent, sentMessageSchema } from '@/lib/messages/sent';

function words(row) {
  const { title, status, note } = describeSent(
    sentMessageSchema.parse({ id: 'a', at: '2027-03-01', ...row }),
  );
  return [title, status?.label, note || undefined];
}

test.each([
  [
    { kind: 'offer', recipient: 'Anna', delivery: 'not_in_wallet' },
    ['Offer to Anna', 'Not in a wallet', undefined],
  ],
  [
    { kind: 'offer', recipient: 'Anna', delivery: 'failed', closed_as: 'used' },
    ['Offer to Anna', 'Used', undefined],
  ],
  [
    { kind: 'reminder', recipient: 'Anna', reminders: 1, delivery: 'retrying' },
    ['Reminder to Anna', 'Failed', 'The wallet did not take it. We keep trying.'],
  ],
  [
    { kind: 'reminder', reminders: 1450, delivery: 'sending', told: 1400, not_in_wallet: 30, trying: 20 },
    ['1,450 reminders', 'Sending', '1,400 told · 30 not in a wallet · 20 still being tried'],
  ],
  [{ kind: 'broadcast', delivery: 'sent', told: null }, ['To all card holders', 'Sent', undefined]],
  [
    { kind: 'birthday', recipient: 'Anna', delivery: 'scheduled', extra: 1 },
    ['Message to Anna', undefined, undefined],
  ],
])('the list reads %j as %j', (row, expected) => expect(words(row)).toEqual(expected));

test("a newer server's wallet or update state makes no claim", () => {
  const pass = passStateSchema.parse({ wallet: 'samsung', in_wallet: true, update: 'paused' });
  expect(describePass(pass)).toEqual({ label: 'In a wallet', detail: undefined });
});
