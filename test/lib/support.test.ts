import fc from 'fast-check';
import { Fault } from '@/lib/fault';
import { checkDevice } from '@/lib/support/checks';
import { deviceDetails } from '@/lib/support/details';
import { logError, recentErrors } from '@/lib/error-log';
import { describeHours, nextOpening } from '@/lib/support/hours';
import { emailLink, supportLink } from '@/lib/support/link';
import { messageOf, planHandOver, planQrCode } from '@/lib/support/message';
import { readSupportSettings } from '@/lib/support/settings';
import { openRig, serialOf, SHOP, wireCard } from '../helpers/till';

const WHATSAPP = 'whatsapp:+49 151 234 5678';
const textOf = (url) => decodeURIComponent(/[?&](?:text|body)=(.*)$/.exec(url)?.[1] ?? '');
const draft = (words) => ({ topic: 'scanning', words, reference: 'SF-ABC123', withDetails: true });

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

test('a long message drops its details first, and then goes whole by the clipboard', () => {
  const details = 'App: 1.0.0\n'.repeat(20);
  const plan = (length, setting = WHATSAPP) =>
    planHandOver(draft('x'.repeat(length)), details, (text) => supportLink(setting, text, 'ios'));
  expect(
    [plan(10), plan(1600), plan(1800), plan(10, 'signal:+12025550142')].map(({ way, text }) => [
      way,
      text.includes('App:'),
    ]),
  ).toEqual([
    ['link', true],
    ['link_without_details', false],
    ['clipboard_too_long', true],
    ['clipboard_no_prefill', true],
  ]);
  expect(plan(1800).text).toContain('x'.repeat(1800));
  expect(textOf(planQrCode(WHATSAPP, draft('x'.repeat(400))).url)).toBe('Stampfinch: Scanning (SF-ABC123)');
});

test('nothing planted in any source reaches the message', async () => {
  const { till, hear } = await openRig();
  const { action } = await till.stamp(serialOf(1), 1);
  await hear({
    reason: 'PLANTED_reason',
    cards: [wireCard(1, { display_name: 'PLANTED name' })],
    shop: { ...SHOP, reward_text: 'PLANTED' },
  });
  await till.stamp(serialOf(1), 1);
  jest.spyOn(console, 'error').mockImplementation();
  for (const error of [
    new Error('PLANTED token'),
    new Fault('PLANTED', ''),
    new Fault('server_error', 'PLANTED invite'),
  ])
    logError(error, 'test');

  const sources = {
    app: '1.0.0',
    device: 'Pixel',
    signedIn: true,
    till,
    member: { id: 'PLANTED', role: 'staff', device_name: 'PLANTED' },
  };
  const messages = [action.client_id, 'PLANTED link'].map((id) =>
    messageOf(
      draft(''),
      deviceDetails({
        ...sources,
        errors: [...recentErrors().map(({ code }) => code), 'PLANTED'],
        action: id,
      }),
    ),
  );
  expect(messages[0]).toMatch(new RegExp(`Queue: 1 pending[^]*server_error[^]*Refused: ${action.client_id}`));
  expect(messages.join()).not.toMatch(new RegExp(`PLANTED|AAAAA1|${SHOP.enrol_token}|${SHOP.serial_prefix}`));
});

test('each fault of the device has its fix', () => {
  expect(checkDevice({ reached: true, clockGap: 600_000 }, 'denied')).toMatchObject([
    { label: 'Server', state: 'good' },
    { label: 'Camera', fix: 'open_settings' },
    { label: 'Clock', state: 'fault', detail: expect.stringMatching(/^10 minutes behind/) },
  ]);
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
