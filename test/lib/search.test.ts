import { bestMatches, matcherFor } from '../../lib/text/search';

const card = (display_name, code = 'XXXXXX') => ({ display_name, serial: `CAFE0AAAAAAAAAA${code}` });

test.each([
  ['berg anna', 'Anna Berg', 'exact'],
  ['oneil', 'O’Neil', 'exact'],
  ["O'NEIL", 'Oneil', 'partial'],
  ['anne marie', 'Anne-Marie', 'exact'],
  ['annemarie', 'Anne-Marie Roux', 'wordStarts'],
  [' zoe  MULL ', 'Zoë Müller', 'wordStarts'],
  ['lukasz strauss', 'Łukasz Strauß', 'exact'],
  ['isik', 'IŞIK', 'exact'],
  ['ΟΔΥΣ', 'Οδυσσέας', 'wordStarts'],
  ['алена', 'Алёна', 'exact'],
  ['احمد', 'أَحْمَد', 'exact'],
  ['田中太郎', '田中\u3000太郎', 'exact'],
  ['ﾀﾅｶ', 'タナカ', 'exact'],
  ['anna a', 'Anna Berg', 'partial'],
  ['jo', 'Marjorie', 'partial'],
  ['anna roux', 'Anna Berg', undefined],
  ['कीरण', 'किरण', undefined],
])('"%s" fits %s: %s', (typed, name, fit) => expect(matcherFor(typed)(card(name))).toBe(fit));

test('a whole code is an exact match, and its start only a partial one', () => {
  const fits = ['jo4-x7q', 'Jo', 'X7Q'].map((typed) => matcherFor(typed)(card(null, 'J04X7Q')));
  expect(fits).toEqual(['exact', 'partial', undefined]);
});

test('exact matches come first, then word starts, then the rest, each newest first', () => {
  const cards = ['Ann', 'Anna', 'Hannah', 'Mary Anne', 'Joanna', 'Tom'].map((name) => card(name));
  expect(bestMatches(cards, 'ann', 4).map(({ display_name }) => display_name)).toEqual([
    'Ann',
    'Mary Anne',
    'Anna',
    'Joanna',
  ]);
});
