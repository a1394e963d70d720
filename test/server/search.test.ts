import fc from 'fast-check';
import range from 'lodash/range';
import { cleanCode } from '@rules/codes';
import { fold } from '../../lib/text/fold';
import { bestMatches } from '../../lib/text/search';
import { addCard, newShop, sql } from '../helpers/backend';

const listed = (owner, typed) =>
  owner.call('list_customers', { search: typed, code_start: cleanCode(typed) });
const serials = (cards) => cards.map(({ serial }) => serial).sort();

test('a search ignores case, accents, word order and punctuation', async () => {
  const typedFor = {
    'Zoë Müller': ' zoe  MULLER ',
    'Łukasz Strauß': 'strauss, lukasz',
    'Anna Berg': 'berg anna',
    'Anna Maria van Roux': 'ro van maria anna',
    'O’Neil': 'oneil',
    'Anne-Marie': 'anne marie',
    Ярослава: 'ЯРОС',
    Nguyễn: 'NGUYEN',
    '100% Ida': '100% ida',
    max_power: 'max power',
    'uu\\u': 'uu\\',
    田中: '田',
  };
  const owner = await newShop();
  const cards = await Promise.all(
    Object.keys(typedFor).map((display_name) => addCard(owner, { display_name })),
  );
  for (const [display_name, typed] of Object.entries(typedFor))
    expect([typed, await listed(owner, typed)]).toMatchObject([typed, [{ display_name }]]);
  for (const wildcard of ['ngu_ex', 'zoe%berg']) expect(await listed(owner, wildcard)).toEqual([]);
  expect(await listed(owner, cards[0].code.toLowerCase().replace(/^.../, '$& '))).toMatchObject([
    { id: cards[0].id },
  ]);
});

test('the till and the database fold each character of the living scripts alike', async () => {
  // Left out: blocks that recent Unicode versions changed, since Node and Postgres may be of different years.
  const characters = [
    [0x1, 0x1c80],
    [0x1c90, 0x2c00],
    [0x3000, 0x3400],
    [0xac00, 0xad00],
    [0xf900, 0xfff0],
    [0x1d400, 0x1d800],
    [0x1f300, 0x1f700],
  ].flatMap(([from, to]) => range(from, to).map((point) => `a${String.fromCodePoint(point)}`));
  const folded = await sql('select text, private.fold(text) from unnest($1::text[]) text', characters);
  expect(folded).toHaveLength(characters.length);
  expect(folded.filter((row) => row.fold !== fold(row.text))).toEqual([]);
});

const SCRIPTS = [
  'anoeANOEéÖßẞæØłİıŉǅ',
  'σςΣάΑΐο',
  'аАёЁеЙиії',
  'اأَمحدـة',
  'שָׁלוֹם־׳',
  'किरण़्ी',
  'สมชาย่ำ',
  '田中たタﾀがｶﾞ',
  '김민수ㄱ',
  'ანიᲐԱաև',
  '☕👩‍🍳❤️𝐀Ａ²07',
];
const PUNCTUATION = " -'’.,%_\\\u00A0\u200B\u3000・";

test('the till and Customers find the same cards, whatever is typed in any script', async () => {
  const shopAndSearches = (script) => {
    const unit = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...script) },
      { weight: 1, arbitrary: fc.constantFrom(...PUNCTUATION) },
    );
    const piece = fc.record({ from: fc.nat(8), length: fc.integer({ min: 1, max: 5 }), upper: fc.boolean() });
    return {
      names: fc.sample(fc.string({ unit, minLength: 3, maxLength: 14 }), { numRuns: 20, seed: 1 }),
      search: fc.record({
        card: fc.nat(20),
        pieces: fc.array(piece, { minLength: 1, maxLength: 3 }),
        between: fc.oneof(fc.constant(' '), unit),
      }),
    };
  };

  let found = 0;
  for (const { names, search } of SCRIPTS.map(shopAndSearches)) {
    const owner = await newShop();
    const cards = await Promise.all([...names, null].map((display_name) => addCard(owner, { display_name })));
    const agree = fc.asyncProperty(search, async ({ card, pieces, between }) => {
      const source = [...(cards[card].display_name ?? cards[card].code.repeat(2))];
      const typed = pieces
        .map(({ from, length, upper }) => {
          const piece = source.slice(from, from + length).join('');
          return upper ? piece.toUpperCase() : piece;
        })
        .join(between);
      const atTheTill = serials(bestMatches(cards, typed, 30));
      expect([typed, serials(await listed(owner, typed))]).toEqual([typed, atTheTill]);
      if (atTheTill.length > 0 && atTheTill.length < cards.length) found++;
    });
    await fc.assert(agree, { numRuns: 40, seed: 1 });
  }
  expect(found).toBeGreaterThan(200);
});
