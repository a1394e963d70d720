import fc from 'fast-check';
import QRCode from 'qrcode';
import { logCrash, logError, recentErrors } from '@/lib/error-log';
import { Fault } from '@/lib/fault';
import { runChecks } from '@/lib/support/checks';
import { deviceDetails } from '@/lib/support/details';
import { supportLink } from '@/lib/support/link';
import { compactMessage, longMessage, planHandOver } from '@/lib/support/message';
import { DENSEST_VERSION, planQrCode } from '@/lib/support/qr';
import { lineOf } from '@/lib/support/situation';
import { readMessage } from '@/scripts/support/read-message';
import { textOf } from '../helpers/support';
import { openRig, serialOf, SHOP, wireCard } from '../helpers/till';

const MEMBER = { id: '3fa2c1d0-1111-4222-8333-444455556666', role: 'staff', device_name: 'Front till' };
const NO_WALLET = {
  id: 'id',
  deleted: false,
  pass: { wallet: 'apple', in_wallet: false, update: 'current' },
};

const draft = (words, withDetails = true) => ({
  topic: 'customer',
  words,
  reference: 'SF-ABC123',
  withDetails,
});
const linkFor = (setting) => (text) => supportLink(setting, text, 'web');
const whatsApp = linkFor('whatsapp:+49 151 2345 6789');

const situationOf = (till, fields = {}) => ({
  app: '1.1.0 (android)',
  device: 'Pixel 9 Android 16',
  storeName: 'Google Play',
  standing: 'staff',
  membership: { member: MEMBER, shop: SHOP },
  till,
  ...lineOf(till, true, till.now()),
  camera: 'granted',
  hasRoom: true,
  passes: { stuck: null, card: null },
  errors: [],
  ...fields,
});
const detailsOf = (situation) => deviceDetails(situation, runChecks(situation));
const titlesOf = (situation) => runChecks(situation).flatMap(({ trouble, title }) => (trouble ? title : []));

/** A till that is offline, with one scan refused and one waiting. */
async function troubledTill(reply = {}) {
  const rig = await openRig();
  const { action } = await rig.till.stamp(serialOf(1), 1);
  await rig.hear({ reason: 'subscription_expired', cards: [wireCard(1)], ...reply });
  await rig.till.stamp(serialOf(2), 1);
  await rig.till.sync();
  return { ...rig, action };
}

describe('the checks', () => {
  test('find nothing on a healthy till, nor in a camera that was never asked for', async () => {
    const { till, hear } = await openRig();
    await hear({});
    expect(titlesOf(situationOf(till, { camera: 'undetermined' }))).toEqual([]);
  });

  test('put the gravest first, unless someone came about another', async () => {
    const { till } = await troubledTill();
    const stuck = { count: 3, since: '2027-01-01T00:00:00Z' };
    const first = (topic, card = null) =>
      titlesOf(situationOf(till, { topic, camera: 'denied', passes: { stuck, card } }))[0];
    expect([first('scanning'), first('refused'), first('customer'), first('customer', NO_WALLET)]).toEqual([
      'No internet connection',
      till.attention().refused[0].title,
      'Pass updates are stuck',
      'This pass is in no wallet',
    ]);
  });

  test('tell the age of the cards, and a clock that fell back, with no server to ask', async () => {
    const { till, hear, time } = await openRig();
    await hear({});
    await time.pass(3 * 3_600_000);
    await till.sync();
    expect(titlesOf(situationOf(till))).toEqual([
      'No internet connection',
      "This till's cards are 3 hours old",
    ]);
    const yearsAgo = till.status.heardAt - 2 * 365 * 86_400_000;
    expect(titlesOf(situationOf(till, lineOf(till, true, yearsAgo)))).toContain(
      'The clock is 2 years behind',
    );
  });

  test('do not pass off an earlier answer as good news', async () => {
    const { till, hear } = await openRig();
    await hear({});
    const details = detailsOf(situationOf(till, lineOf(till, false, 0)));
    for (const form of [longMessage, compactMessage])
      expect(readMessage(form(draft(''), details)).checked).toBe(false);
  });
});

test('a long message takes its compact details, and then goes whole by the clipboard', async () => {
  const details = detailsOf(situationOf((await troubledTill()).till));
  const plan = (length, linkTo = whatsApp) => {
    const words = 'x'.repeat(length);
    const { text, copiedBecause } = planHandOver(
      [longMessage, compactMessage].map((form) => form(draft(words), details)),
      linkTo,
    );
    expect(text).toContain(words);
    return [/Shop:|SHOP-/.exec(text)[0], copiedBecause];
  };
  expect([plan(10), plan(1400), plan(1800), plan(10, linkFor('signal:+12025550142'))]).toEqual([
    ['Shop:', undefined],
    ['SHOP-', undefined],
    ['Shop:', 'too_long'],
    ['Shop:', 'no_prefill'],
  ]);
});

test('nothing planted in any source reaches the message', async () => {
  const { till, action } = await troubledTill({
    reason: 'PLANTED_reason',
    cards: [wireCard(1, { display_name: 'PLANTED name' })],
    shop: { ...SHOP, reward_text: 'PLANTED' },
  });
  jest.spyOn(console, 'error').mockImplementation();
  for (const error of [
    new Error('PLANTED token'),
    new Fault('PLANTED', ''),
    new Fault('server_error', 'PLANTED invite'),
  ])
    logError(error, 'test');
  await logCrash(new TypeError('PLANTED'), '/scan');
  const card = { ...NO_WALLET, id: 'PLANTED', pass: { ...NO_WALLET.pass, answer: 'PLANTED' } };

  const { long, compact } = detailsOf(
    situationOf(till, {
      topic: 'crash',
      action: 'PLANTED link',
      errors: recentErrors(),
      passes: { stuck: null, card },
    }),
  );
  expect(long).toMatch(
    new RegExp(
      `Till: Front till[^]*Refused: ${action.client_id}, \\S+, other, card AAAAA1\nErrors: server_error.*\nCrash: /scan TypeError \\d`,
    ),
  );
  expect(long + compact).not.toMatch(new RegExp(`PLANTED|${SHOP.enrol_token}|${SHOP.serial_prefix}`));
});

describe('the QR code', () => {
  let details;
  beforeAll(
    async () => (details = detailsOf(situationOf((await troubledTill()).till, { camera: 'denied' }))),
  );

  const sixty = (word) => Array(12).fill(word).join(' ');
  test.each([
    [
      'three English sentences',
      "Since this morning the tablet at the front counter won't send any of our stamps to the customers' phones. We have restarted it twice, and the Wi-Fi works on everything else in the shop. Could you tell us whether those stamps are lost, and what we should do?",
    ],
    ['60 Cyrillic letters', sixty('штамп')],
    ['60 Arabic letters', sixty('بطاقة')],
    ['60 Georgian letters', sixty('ბარათ')],
    ['60 Chinese characters', '扫描不成功'.repeat(12)],
  ])('carries a refusal, three findings and %s', (_, words) => {
    const { carries, url } = planQrCode(draft(words), details, whatsApp);
    expect([carries, textOf(url)]).toEqual([
      'all',
      `Stampfinch: A customer's card (SF-ABC123)\n\n${details.compact}\n\n${words}`,
    ]);
  });

  test('carries a card, one finding and 60 Adlam letters, which take four bytes each', async () => {
    const { till } = await openRig();
    const about = detailsOf(
      situationOf(till, { card: 'K3M9QX', connection: 'online', passes: { stuck: null, card: NO_WALLET } }),
    );
    expect(planQrCode(draft(sixty('𞤀𞤣𞤤𞤢𞤥')), about, whatsApp).carries).toBe('all');
  });

  test('is never too dense, keeps the details, and cuts words only where it says so', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.constantFrom('a', 'Z ', 'я', '助', '👩‍👩‍👧', '\n', '&'),
          maxLength: 200,
          size: 'max',
        }),
        (words) => {
          const { carries, url, text } = planQrCode(draft(words), details, whatsApp);
          expect(QRCode.create(url, { errorCorrectionLevel: 'L' }).version).toBeLessThanOrEqual(
            DENSEST_VERSION,
          );
          expect(textOf(url)).toBe(text);
          const carried = text.split(details.compact)[1].trim();
          expect(carried).toBe(
            carries === 'all' ? words.trim() : `${words.trim().slice(0, carried.length - 1)}…`,
          );
        },
      ),
      { seed: 15, numRuns: 25 },
    );
  });

  test('holds no details when they are switched off, and admits a chat that takes no text', () => {
    expect(planQrCode(draft('Hi', false), details, whatsApp).text).toBe(
      "Stampfinch: A customer's card (SF-ABC123)\n\nHi",
    );
    expect(planQrCode(draft('Hi'), details, linkFor('telegram:finch_bot'))).toMatchObject({
      carries: 'nothing',
      url: 'https://t.me/finch_bot',
    });
  });
});

describe('a pasted message', () => {
  const OTHER = 'Stampfinch: Scanning (SF-000000)\n\nAPP-1.0.1-IOS SHOP-AAAAAAAA-AAAA CARD-ZZZZZZ';
  const WORDS =
    'Card: ZZZZZZ is gone. Found: revoked\nShop: ours (aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa) CARD-ZZZZZZ';

  test.each([
    ['as it is', (text) => text],
    [
      'from a WhatsApp export',
      (text) =>
        `\u200e[08/01/2027, 14:02:11] \u202a+49 151 2345678\u202c: ${text}\n[08/01/2027, 14:03:40] Us: On it`,
    ],
    [
      'from Telegram, after another',
      (text) => `Mia, [08.01.2027 09:10]\n${OTHER}\n\nMia, [08.01.2027 14:02]\n${text}\n`,
    ],
    [
      'wrapped and quoted by a mail program',
      (text) =>
        `Subject: Re: ${text.split('\n')[0]}\r\n\r\n${text
          .replace(/(.{20,}?) /g, '$1\n')
          .replace(/^/gm, '> > ')
          .replaceAll('\n', '\r\n')}\r\n-- \r\nMia`,
    ],
    [
      'on one line, with hard spaces and a curly apostrophe',
      (text) => `“${text.replace(/\s+/g, '\u00a0').replace("'", '’')}”`,
    ],
  ])('is read %s, long or compact', async (_, wrap) => {
    const { till, action } = await troubledTill();
    const shop = { ...SHOP, name: 'Till: Dawn (Soho)' };
    const details = detailsOf(situationOf(till, { membership: { member: MEMBER, shop } }));
    for (const form of [longMessage, compactMessage]) {
      expect(readMessage(wrap(form(draft(WORDS), details)))).toEqual({
        reference: 'SF-ABC123',
        app: '1.1.0',
        shop: form === longMessage ? SHOP.id : SHOP.id.slice(0, 13),
        till: '3fa2c1d0',
        pending: 1,
        refused: action.client_id,
        found: ['no_network', 'refused'],
        checked: true,
      });
    }
  });

  test('is read as 1.0.0 wrote it', () => {
    const message = `Stampfinch: Refused scan (SF-7ZMQZW)

App: 1.0.0 (web)
Device: Linux
Role: owner
Shop: Corner Café (${SHOP.id})
Subscription: 30 trial days left
Queue: 2 pending since 2027-01-07T19:02Z, 1 to attend to, offline
Errors: card_removed, unreachable
Refused: XC2E00BZKYD3FEBB0Q7CZ, 2027-01-07T19:01Z, card_removed`;
    expect(readMessage(message)).toMatchObject({
      app: '1.0.0',
      shop: SHOP.id,
      pending: 2,
      refused: 'XC2E00BZKYD3FEBB0Q7CZ',
      checked: false,
    });
  });
});
