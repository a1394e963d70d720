import { createKeyBurst } from '../../lib/scan/key-burst';
import { readScan, readTyped } from '../../lib/scan/reading';
import { createScannerReader, isScannerText } from '../../lib/scan/scanner';
import { openFlow } from '../helpers/scan-flow';
import { replyTo, serialOf, SHOP, wireCard } from '../helpers/till';
import { virtualTime } from '../helpers/virtual-time';

const said = (reading) => reading.serial ?? reading.title;

test.each(['https://example.com/menu', 'x'.repeat(3000), '', 'ELSE0AAAAAAAAAAAAAAAA'])(
  'other text is not a card (%#)',
  async (text) => expect(said(readScan((await openFlow([])).till, text))).toBe('Not a card of this business'),
);

test.each([
  ['aa1011', serialOf(1011)],
  [' AA-lO Il\t', serialOf(1011)],
  ['ＡＡ\u00a01011', serialOf(1011)],
  ['onunez soren', serialOf(1011)],
  ['NÚÑ', serialOf(1011)],
  ['sore', 'Several customers match'],
  ['orel', 'No exact match'],
  ['Jo', 'No exact match'],
  // It could be a card code, and the server is out of reach.
  ['hannah', 'No exact match'],
  ['Quixote', 'No customer found'],
  ['ZZZ999', 'No customer found'],
  ['aaaaa4', 'Card removed'],
])('typing "%s" and Enter gives %s', async (typed, expected) => {
  const { till } = await openFlow([
    wireCard(1011, { display_name: 'Søren O’Núñez' }),
    wireCard(2, { display_name: 'Sorel' }),
    wireCard(3, { serial: serialOf('J04X7Q') }),
    wireCard(4, { deleted: true }),
    wireCard(5, { display_name: 'Shannah' }),
  ]);
  expect(said(await readTyped(till, typed))).toBe(expected);
});

describe('a keyboard scanner', () => {
  const KNOWN = 'CAFE0QWM12345678YZ9AB';
  const NEW = 'CAFE0AAAAAAAAAAYYYYYZ';
  const german = (text) => text.replace(/[YZ]/g, (key) => (key === 'Y' ? 'Z' : 'Y'));
  async function openReader() {
    const rig = await openFlow([wireCard(1, { serial: KNOWN, display_name: 'Wolfeschlegelsteinhausen2' })]);
    const read = createScannerReader(rig.till, () => {});
    return Object.assign(rig, { read: async (text) => said(await read(text)) });
  }

  test.each([
    ['a symbology prefix', `]Q1${KNOWN}`, KNOWN],
    ['a prefix and a suffix', `\u0002A${KNOWN}\u0003`, KNOWN],
    ['a letter as its suffix', `${KNOWN}X`, KNOWN],
    ['caps lock', KNOWN.toLowerCase(), KNOWN],
    ['a German layout', `+Q1${german(KNOWN)}`, KNOWN],
    ['a French layout', `CQFEàAZ?&é"'(-è_YWçQB`, KNOWN],
    ['a Russian layout', 'СФАУ0ЙЦЬ12345678НЯ9ФИ', 'The scanner types other letters'],
    ['a Czech layout', 'CAFEéQWM+ěščřžýáZYíAB', 'The scanner types other letters'],
    ['a lost start', KNOWN.slice(2), 'The scanner misread this card'],
    ['a lost key', KNOWN.replace('5', ''), 'The scanner misread this card'],
    ['a doubled key', KNOWN.replace('5', '55'), 'The scanner misread this card'],
    ["another shop's card", ']Q1E1SE0AAAAAAAAAAAAAAAA', 'Not a card of this business'],
    ['a product', '4006381333931', 'Not a card of this business'],
    ['the counter code', german(`httpsÖ--example.com-${SHOP.enrol_token}`), 'That is your counter code'],
  ])('with %s', async (_, keys, expected) => expect(await (await openReader()).read(keys)).toBe(expected));

  test('offline, a new card with a Y or a Z is taken only once a known card has shown the layout', async () => {
    const { read } = await openReader();
    expect(await read(serialOf(7))).toBe(serialOf(7));
    expect(await read(german(NEW))).toBe('This new card cannot be checked');
    await read(german(KNOWN));
    expect(await read(german(NEW))).toBe(NEW);
  });

  test('online, the server says which serial was meant, if either', async () => {
    const rig = await openReader();
    rig.answer = (request) =>
      replyTo(request, { cards: request.look_up === NEW ? [wireCard(2, { serial: NEW })] : [] });
    expect(await rig.read(NEW.replace('AA', 'BB'))).toBe('Not a card of this business');
    expect(await rig.read(german(NEW))).toBe(NEW);
  });

  test('is told from a person in the search field', async () => {
    const { till } = await openReader();
    const typed = [
      `Ann${KNOWN}`,
      'E1SE0AAAAAAAAAAAAAAAA',
      'Maximiliane Featherstone',
      'Wolfeschlegelsteinhausen2',
    ];
    expect(typed.map((text) => isScannerText(till, text))).toEqual([true, true, false, false]);
  });

  test('ends its code with a suffix or a pause, and may stall before that', async () => {
    const [time, scans] = [virtualTime(), []];
    const burst = createKeyBurst(time);
    burst.ended.subscribe((text) => scans.push(text));
    burst.hold(KNOWN.slice(0, 9));
    await time.pass(600);
    burst.hold(KNOWN);
    await time.pass(200);
    burst.hold(`${NEW}\t`);
    burst.end();
    expect(scans).toEqual([KNOWN, `${NEW}\t`]);
  });
});
