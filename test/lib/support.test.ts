import fc from 'fast-check';
import { describeHours, nextOpening } from '@/lib/support/hours';
import { supportLink } from '@/lib/support/link';
import { emailLink } from '@/lib/support/prefill';
import { readSupportSettings } from '@/lib/support/settings';
import { textOf } from '../helpers/support';

const WHATSAPP = 'whatsapp:+49 151 234 5678';

describe('the channel setting', () => {
  const whatsApp = 'https://api.whatsapp.com/send?phone=491512345678';
  test.each([
    ['whatsapp:+49 (0)151 234 5678', whatsApp],
    [' WhatsApp : 0049-151/234.5678 ', whatsApp],
    ['whatsapp:\u202a+49\u00a0151\u00a02345678\u202c', whatsApp],
    ['whatsapp:491512345678', whatsApp],
    ['https://wa.me/491512345678?text=hi', whatsApp],
    ['whatsapp://send?phone=%2B491512345678', whatsApp],
    ['wa.me/4512345678', 'https://api.whatsapp.com/send?phone=4512345678'],
    ['whatsapp:+39 06 1234 5678', 'https://api.whatsapp.com/send?phone=390612345678'],
    ['telegram: @Finch_Help', 'https://t.me/Finch_Help'],
    ['t.me/Finch_Help/', 'https://t.me/Finch_Help'],
    ['telegram:https://t.me/Finch_Help', 'https://t.me/Finch_Help'],
    ['https://signal.me/#p/+491512345678', 'https://signal.me/#p/+491512345678'],
    ['SMS: +1 (202) 555-0142', 'sms:+12025550142'],
  ])('%s', (setting, url) => expect(supportLink(setting, '', 'android')).toEqual({ url, complete: true }));

  test.each([
    [{ channel: 'whatsapp:0151 2345678' }, /CHANNEL: .*no country code/],
    [{ channel: 'sms:(202) 555-0142' }, /no country code/],
    [{ channel: 'signal:+49 1' }, /wrong number of digits/],
    [{ channel: 'https://signal.me/' }, /names no channel/],
    [{ channel: 'https://wa.me.example.com/491512345678' }, /names no channel/],
    [{ channel: 'telegram:a b' }, /not a Telegram username/],
    [{ email: 'help' }, /EMAIL: .*not an e-mail/],
    [{ hours: 'Mon-Fri 9-17' }, /TIME_ZONE: .*need a time zone/],
    [{ hours: 'Mon-Fri 9-17', timeZone: 'Berlin' }, /TIME_ZONE: .*not a time zone/],
    [{ hours: 'Mon-Fri 9-5', timeZone: 'UTC' }, /HOURS: .*24-hour clock/],
    [{ hours: 'whenever', timeZone: 'UTC' }, /HOURS: .*should look like/],
  ])('refuses %j', (written, cause) => expect(() => readSupportSettings(written)).toThrow(cause));
});

test('any text, on any channel and platform, arrives whole or is reported incomplete', () => {
  const settings = fc.constantFrom(
    WHATSAPP,
    'telegram:finch_help',
    'telegram:finch_bot',
    'signal:+12025550142',
    'sms:+12025550142',
  );
  const awkward = fc.constantFrom('&', '#', '+', '%', '\n', ' ', "'", '\ud83d', '👩‍👩‍👧', '🇩🇪', 'م', '助', 'a');
  const texts = fc.oneof(
    ...['binary', 'grapheme', awkward].map((unit) => fc.string({ unit, maxLength: 300, size: 'max' })),
  );
  fc.assert(
    fc.property(settings, texts, fc.constantFrom('ios', 'android', 'web'), (setting, text, platform) => {
      const { url, complete } = supportLink(setting, text, platform);
      const carried = textOf(url);
      expect([new URL(url).href, url.length <= 1800, complete]).toEqual([url, true, carried === text]);
      const whole = text.toWellFormed();
      expect(carried).toBe(
        whole.slice(0, new Intl.Segmenter().segment(whole).containing(carried.length)?.index),
      );
    }),
    { seed: 4, numRuns: 1500 },
  );
});

test('SMS and e-mail links follow their own rules', () => {
  expect(supportLink('sms:+12025550142', 'a b', 'ios').url).toBe('sms:+12025550142&body=a%20b');
  expect(supportLink('sms:+12025550142', 'a b', 'android').url).toBe('sms:+12025550142?body=a%20b');
  expect(emailLink('a@example.com', 'Hi there', 'a\nb').url).toBe(
    'mailto:a@example.com?subject=Hi%20there&body=a%0D%0Ab',
  );
});

describe('hours', () => {
  const read = (hours, timeZone = 'Europe/Berlin') => readSupportSettings({ hours, timeZone }).hours;

  test.each([
    ['across midnight', 'Fri 22:00-02:00', '2027-01-09T00:30Z', '2027-01-08T21:00Z', '2027-01-09T01:00Z'],
    [
      'over the spring change',
      'Mon-Fri 09:00-18:00',
      '2027-03-26T17:00Z',
      '2027-03-29T07:00Z',
      '2027-03-29T16:00Z',
    ],
    ['through the autumn change', 'Sat 22-06', '2027-10-30T21:00Z', '2027-10-30T20:00Z', '2027-10-31T05:00Z'],
    [
      'as people write them',
      'monday to friday: 9am – 5.30pm; Sat, Sun 10-14',
      '2027-01-07T09:00Z',
      '2027-01-07T08:00Z',
      '2027-01-07T16:30Z',
    ],
    [
      'with a lunch break',
      'Mon-Fri 9-12, 13-17',
      '2027-01-09T12:30Z',
      '2027-01-11T08:00Z',
      '2027-01-11T11:00Z',
    ],
  ])('%s', (_, hours, now, opens, closes) => {
    expect(nextOpening(read(hours), Date.parse(now))).toEqual({
      opens: Date.parse(opens),
      closes: Date.parse(closes),
    });
  });

  test("are told in the device's own time", () => {
    const opens = new Date('2027-01-07T00:00Z');
    expect(describeHours(read('daily 9-17', 'Asia/Tokyo'), opens - 60_000).text).toContain(
      `at ${opens.toTimeString().slice(0, 5)}, your time`,
    );
    expect(describeHours(read('daily 00:00-24:00'), +opens)).toEqual({
      open: true,
      text: 'Open now, day and night.',
    });
  });
});
