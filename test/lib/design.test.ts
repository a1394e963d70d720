import { colord } from 'colord';
import fc from 'fast-check';
import { layOutStamps, STRIP } from '@rules/strip';
import { SYMBOL_GROUPS, SYMBOL_PATHS } from '@rules/symbols';
import { cropArea, hasMargins, wholeSquare, withinReach } from '@/lib/design/crop';
import { readableInk } from '@/lib/design/ink';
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
  ['48° 51.396', '2° 21,132', 48.8566, 2.3522],
  ['48°51\'23.8"N 2°21\'07.9"E', '', 48.856611, 2.352194],
  ['48º 51′ 23.8″ N', '2 21 7.9 W', 48.856611, -2.352194],
  ["N48°51.396' E002°21.132'", '', 48.8566, 2.3522],
  ['N 48.8566 E 2.3522', '', 48.8566, 2.3522],
  ['S 33.86 W 70.65', '', -33.86, -70.65],
  ['2.35 E, 48.85 N', '', 48.85, 2.35],
  ['48.85N2.35E', '', 48.85, 2.35],
  ['52,52000° N, 13,40500° E', '', 52.52, 13.405],
  ['\u200e48.85\t2.35\r\n', '', 48.85, 2.35],
  ["-0° 30'", '2', -0.5, 2],
  ['48.858370123456789, 2.2944813000000001', '', 48.85837, 2.294481],
  [
    'https://www.google.com/maps/place/Tour/@48.85,2.29,17z/data=!3m1!8m2!3d48.8583701!4d2.2944813',
    '',
    48.85837,
    2.294481,
  ],
  ['https://www.google.de/maps/@-33.86,-70.65,15z', '', -33.86, -70.65],
  ['https://www.google.com/maps/search/?api=1&query=47.59%2C-122.33', '', 47.59, -122.33],
  ['1', 'Our café https://maps.apple.com/?q=Caf%C3%A9&ll=50.89,4.34', 50.89, 4.34],
  ['https://maps.apple.com/place?coordinate=40.77,-73.96', '', 40.77, -73.96],
  ['https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=17/51.4/-0.1', '', 51.5, -0.12],
  ['openstreetmap.org/#map=17/51.4/-0.1', '', 51.4, -0.1],
  ['geo:37.78,-122.39;u=35', '', 37.78, -122.39],
])('location %j %j', (typedLat, typedLng, lat, lng) => {
  expect(readLocation({ lat: typedLat, lng: typedLng })).toEqual({ place: { lat, lng } });
});

test.each([
  ['Paris', '2'],
  ['91', '2'],
  ['48', ''],
  ['48', '181'],
  ['1e1', '2'],
  ['48 E', '2 N'],
  ['48° 61.5', '2'],
  ['-48 S', '2'],
])('location %j %j says what is wanted', (lat, lng) =>
  expect(Object.values(readLocation({ lat, lng }).errors ?? {})).toEqual([
    expect.stringMatching(/^Enter a l\w+ from/),
  ]),
);

test.each([
  ['52,52000° N, 13,40500° O', 'O is east in some languages'],
  ['48 51.396', 'one coordinate or two'],
  ['52, 53', 'one coordinate or two'],
  ['https://maps.apple/p/AbC123', 'holds no coordinates'],
  ['https://www.google.com/maps/dir/48.1,2.1/48.9,2.9/@48.5,2.5,10z', 'holds no coordinates'],
  ['geo:0.0,0.0?q=Cafe', 'holds no coordinates'],
  ['48,8,2', 'two ways'],
  ['48.8,2,3', 'two ways'],
  ['https://maps.app.goo.gl/x7Yq', 'holds no coordinates'],
  ['geo:0,0?q=Rue+Cler', 'holds no coordinates'],
  ['https://yandex.com/maps/?ll=37.62,55.75', 'Only links from'],
])('location %j is refused with its cause', (lat, cause) =>
  expect(readLocation({ lat, lng: '2' })).toEqual({ errors: { lat: expect.stringContaining(cause) } }),
);

test('the counter display has readable text on any two colours', () => {
  const colour = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  const readable = (color_bg, color_fg) =>
    colord(readableInk({ color_bg, color_fg })).contrast(color_bg) >= 4.5;
  fc.assert(fc.property(colour, colour, readable), { seed: 1, numRuns: 1000 });
  expect(readableInk({ color_bg: '#0D2E2A', color_fg: '#F2B84B' })).toBe('#F2B84B');
});

test('a crop has margins only when it is wider than the picture is, and the widest holds all of it', () => {
  const [length, anywhere] = [
    fc.integer({ min: 1, max: 2000 }),
    fc.double({ min: -3000, max: 3000, noNaN: true }),
  ];
  const pictures = fc.record({ kind: fc.constantFrom('logo', 'stamp'), width: length, height: length });
  const holds = (picture, wanted) => {
    const area = cropArea(withinReach(picture, wanted));
    expect(hasMargins(picture, area)).toBe(area.width > Math.min(picture.width, picture.height));
    const { originX, originY, width } = cropArea(wholeSquare(picture));
    expect(
      Math.max(originX, originY, picture.width - originX - width, picture.height - originY - width),
    ).toBeLessThanOrEqual(0);
  };
  fc.assert(fc.property(pictures, fc.record({ x: anywhere, y: anywhere, side: anywhere }), holds), {
    seed: 1,
    numRuns: 500,
  });
});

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
