import { describeEvent, historyRow } from '@/lib/customers/history';
import { typedDifference, whatIsOn } from '@/lib/customers/mending';

const at = '2027-01-08T10:00:00.123456+00:00';
const words = (fields) =>
  describeEvent(historyRow.parse({ id: 'a', at, arrived_at: at, delta: 0, by: 'Owner', ...fields }));

test.each([
  [{ delivery: 'sending' }, 'Offer on its way'],
  [{ delivery: 'retrying' }, 'Offer failed, still being tried'],
  [{ delivery: 'sent', closed_as: 'used' }, 'Offer sent · Used'],
  [{ delivery: 'failed', closed_as: 'withdrawn' }, 'Offer failed · Withdrawn'],
  [{ delivery: 'by_pigeon', closed_as: 'eaten' }, 'Offer'],
  [undefined, 'Offer'],
])('an offer is called sent only when it was: %j', (offer, label) => {
  expect(words({ kind: 'offer', offer })).toMatchObject({ label });
});

test("a newer server's kind of row is still shown, with its marks", () => {
  expect(words({ kind: 'gift', wrapped: true, arrived_at: '2027-01-08T11:59:00Z' })).toMatchObject({
    label: 'Other change',
    marks: ['Arrived 1 hour later'],
  });
  expect(words({ kind: 'gift', arrived_at: '2027-01-08T10:59:00Z' }).marks).toEqual([]);
});

test('a difference is read as people type it, or refused', () => {
  const read = (...texts) => texts.map((text) => typedDifference.safeParse(text).data);
  expect(read('3', ' + 3 ', '＋３', '03', '3,0', '3.00')).toEqual(Array(6).fill(3));
  expect(read('-3', '−3', '– 3', '－３')).toEqual(Array(4).fill(-3));
  expect(read('', ' ', '-0')).toEqual([0, 0, 0]);
  expect(read('1,5', '1.000', '1000', '1e2', '3-', '--3', '-', '1 2', 'three')).toEqual(
    Array(9).fill(undefined),
  );
});

test('what is on a card is named in one phrase', () => {
  expect(whatIsOn({ stamps: 0, rewards_open: 0, offers_open: 0 })).toBe('0 stamps');
  expect(whatIsOn({ stamps: 1, rewards_open: 1200, offers_open: 0 })).toBe('1 stamp and 1,200 rewards');
});
