import { colord } from 'colord';
import { layOutStamps, STRIP } from '@rules/strip';
import { SYMBOL_GROUPS, SYMBOL_PATHS } from '@rules/symbols';
import { readEdits } from '@/lib/design/inputs';
import { readLocation } from '@/lib/design/location';
import { BUSINESS_TYPES } from '@/lib/shop/business-types';
import { FIELDS } from '@/lib/text/fields';
import { dark, light } from '@/theme/palette';

test.each([
  ['48,8566', '2,3522', 48.8566, 2.3522],
  ['48.8566, 2.3522', '', 48.8566, 2.3522],
  ['48.8566,2.3522', '9', 48.8566, 2.3522],
  ['', '48,8566; 2,3522', 48.8566, 2.3522],
  ['48,8566, 2,3522', '', 48.8566, 2.3522],
  ['(33.86° S, 70.65° w)', '', -33.86, -70.65],
  [' −33.86\u00a0', '+151', -33.86, 151],
  ['４８．８５６６', '２，３５', 48.8566, 2.35],
  ['0', '0', 0, 0],
  [' ', '', null, null],
])('location %j %j', (typedLat, typedLng, lat, lng) => {
  expect(readLocation({ lat: typedLat, lng: typedLng })).toEqual({ place: { lat, lng } });
});

test.each([
  ['Paris', '2'],
  ['91', '2'],
  ['48', ''],
  ['48', '181'],
  ['1e1', '2'],
  ['48,8,2', ''],
  ['48.8,2,3', '9x'],
  ['48 E', '2 N'],
  ['48°51\'24"N', '2'],
])('location %j %j says what is wanted', (lat, lng) =>
  expect(Object.values(readLocation({ lat, lng }).errors ?? {})).toEqual([
    expect.stringMatching(/^Enter a l\w+ from/),
  ]),
);

test('an invalid field holds up no other', () => {
  expect(
    readEdits(
      {},
      { name: 'x'.repeat(41), color_bg: ' #0a7', color_fg: 'green', reward_text: ' A  bun ', stamp_goal: 12 },
    ),
  ).toEqual({
    changes: { color_bg: '#00AA77', reward_text: 'A bun', stamp_goal: 12 },
    errors: {
      name: 'Use at most 40 characters. This has 41.',
      color_fg: expect.stringContaining('hex digits'),
    },
  });
});

test.each([
  ['email', '\ufeff Anna@Example.com\u00a0', 'anna@example.com'],
  ['emailCode', '１２３ 456\n', '123456'],
  ['inviteCode', 'ab1o – cdel', 'AB10CDE1'],
  ['businessName', '\tCafe\u0301\u00a0 Noir\r\n', 'Café Noir'],
  ['absenceDays', ' 30 days', 30],
  ['absenceDays', '30,0', 30],
  ['absenceDays', '３０', 30],
  ['email', 'ａｎｎａ＠example.com', 'anna@example.com'],
  ['message', 'One\r\ntwo\0 ', 'One\ntwo'],
])('%s takes %j', (field, typed, clean) => expect(FIELDS[field].parse(typed)).toBe(clean));

test.each(['', '6', '181', '7,5', 'a month'])('%j days of absence is refused with the range', (typed) => {
  expect(FIELDS.absenceDays.safeParse(typed).error.issues[0].message).toContain('7 to 180');
});

test('every business type has six symbols, and every goal fits the strip', () => {
  for (const type of Object.keys(BUSINESS_TYPES))
    expect(SYMBOL_GROUPS[type].filter((name) => SYMBOL_PATHS[name])).toHaveLength(6);
  for (let goal = 1; goal <= 30; goal++) {
    const inside = layOutStamps(goal).filter(
      ({ x, y, r }) => r > 14 && x > r && y > r && x + r < STRIP.width && y + r < STRIP.height,
    );
    expect(inside).toHaveLength(goal);
  }
});

test.each([light, dark])('text keeps a contrast of 4.5, on the strongest wash too (%#)', (palette) => {
  const [page, wash] = [palette.page, palette.wash[0]].map((colour) => colord(colour).toRgb());
  const washed = Object.fromEntries(
    ['r', 'g', 'b'].map((part) => [part, page[part] + (wash[part] - page[part]) * wash.a]),
  );
  for (const ground of [washed, palette.card, palette.sheet]) {
    const weak = ['text', 'secondary', 'accentText', 'warning', 'danger'].filter(
      (tone) => !colord(palette[tone]).isReadable(ground),
    );
    expect(weak).toEqual([]);
    expect(colord(palette.inputBorder).contrast(ground)).toBeGreaterThanOrEqual(3);
  }
});
