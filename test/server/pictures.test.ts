import { constants, crc32, deflateRawSync, deflateSync } from 'node:zlib';
import chunk from 'lodash/chunk';
import { pictureAddress } from '@rules/pictures';
import { backend, newShop, sql } from '../helpers/backend';
import { makePng, uploadPicture } from '../helpers/pictures';

const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
/** Each chunk is its type, then the parts of its data. */
const pngOf = (...chunks) =>
  Buffer.concat([
    makePng(1).subarray(0, 8),
    ...[...chunks, ['IEND']].flatMap((parts) => {
      const typed = Buffer.concat(parts.map((part) => Buffer.from(part)));
      return [word(typed.length - 4), typed, word(crc32(typed))];
    }),
  ]);
const header = (side, depth = 8, colourType = 6, interlace = 0) => [
  'IHDR',
  [...word(side), ...word(side), depth, colourType, 0, 0, interlace],
];
const zeros = (bytes) => ['IDAT', deflateSync(Buffer.alloc(bytes))];
const BLANK = zeros(64 * (64 * 4 + 1));

const megabyte = deflateRawSync(Buffer.alloc(2 ** 20), { finishFlush: constants.Z_FULL_FLUSH });
const nothing = deflateSync('');
const GIGABYTE = Buffer.concat([nothing.subarray(0, 2), ...Array(1024).fill(megabyte), nothing.subarray(2)]);

const download = (path) => fetch(pictureAddress(backend.url, path));
const stored = async ({ path }) => Buffer.from(await (await download(path)).arrayBuffer());

let owner;
beforeAll(async () => {
  owner = await newShop();
});

test.each([
  ['a large logo in a small file', 'logo', () => makePng(3000), 400, /660 × 660/],
  ['a stamp over 192 pixels', 'stamp', () => makePng(200), 400, /192 × 192/],
  ['a picture that is not square', 'logo', () => makePng(100, 50), 400, /square/],
  ['an SVG', 'logo', () => '<svg onload="alert(1)"/>', 415, /PNG/],
  ['half a PNG', 'logo', () => makePng(300).subarray(0, 200), 415, /PNG/],
  ['pixels that unpack to a gigabyte', 'logo', () => pngOf(header(64), ['IDAT', GIGABYTE]), 415, /PNG/],
  [
    'the same in small pieces',
    'logo',
    () => pngOf(header(660), ...chunk(GIGABYTE, 1000).map((part) => ['IDAT', part])),
    415,
    /PNG/,
  ],
  ['a second, larger header', 'logo', () => pngOf(header(64), header(20_000), BLANK), 415, /PNG/],
  ['a header after a decoy', 'logo', () => pngOf(['deCo', header(64)[1]], header(20_000), BLANK), 400, /660/],
  ['too few pixels', 'logo', () => pngOf(header(65), BLANK), 415, /PNG/],
  [
    '100,000 empty chunks',
    'logo',
    () => pngOf(header(64), ...Array(100_000).fill(['IDAT']), BLANK),
    415,
    /PNG/,
  ],
  ['over 2 MB', 'logo', () => Buffer.alloc(2 * 1024 * 1024 + 1), 413, /2048 KB/],
])('the server refuses %s', async (_, kind, body, status, message) => {
  expect(await uploadPicture(owner, kind, body())).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});

test.each([
  ['colour profile', [['iCCP', 'x\0\0', GIGABYTE], BLANK]],
  ['packed text', [['zTXt', 'x\0\0', GIGABYTE], BLANK]],
  ['international text', [BLANK, ['iTXt', 'x\0\x01\0\0\0', GIGABYTE]]],
  ['animation frame', [['acTL', word(1), word(0)], BLANK, ['fdAT', word(1), GIGABYTE]]],
])('a gigabyte of %s is dropped unread', async (_, chunks) => {
  expect(await stored(await uploadPicture(owner, 'logo', pngOf(header(64), ...chunks)))).toEqual(
    pngOf(header(64), BLANK),
  );
});

test.each([
  ['16 bits a channel, interlaced', [header(8, 16, 6, 1), zeros(8 * 8 * 8 + 15)]],
  ['a palette with transparency', [header(8, 1, 3), ['PLTE', [1, 2, 3]], ['tRNS', [0]], zeros(16)]],
  ['one grey pixel', [header(1, 8, 0), zeros(2)]],
])('a picture of %s is kept as it is', async (_, chunks) => {
  expect(await stored(await uploadPicture(owner, 'stamp', pngOf(...chunks)))).toEqual(pngOf(...chunks));
});

test('a shop uploads 50 pictures a day, and the next day those that it does not use make room', async () => {
  const owner = await newShop();
  const upload = (side) => uploadPicture(owner, 'logo', makePng(side));
  const [used, unused, again] = [await upload(1), await upload(2), await upload(3)];
  await owner.call('save_design', { changes: { logo_url: used.path }, editor: 'a', edit: 1 });

  const rest = await Promise.all(Array.from({ length: 48 }, (_, i) => upload(4 + i)));
  expect(rest.filter(({ path }) => !path)).toEqual([
    { status: 429, reason: 'too_many_pictures', message: expect.stringContaining('50 pictures in 24 hours') },
  ]);
  expect(await upload(2)).toEqual(unused);

  await sql(
    "update private.allowances set ends_at = ends_at - interval '1 day' where business_id = $1",
    owner.shop.id,
  );
  await sql(
    "update storage.objects set updated_at = now() - interval '1 day' where name like $1 || '/%'",
    owner.shop.id,
  );
  await upload(3);
  const fresh = await upload(60);
  const answers = await Promise.all([used, again, fresh, unused].map(({ path }) => download(path)));
  expect(answers.map(({ ok }) => ok)).toEqual([true, true, true, false]);
});
