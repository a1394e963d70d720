/** Checks an upload before any decoder sees it, since a small PNG can unpack to a gigabyte. */
import { decode, hasPngSignature } from 'fast-png';
import { Unzlib } from 'fflate';
import { Buffer } from 'node:buffer';
import { Refusal } from '../_shared/http.ts';

const SIGNATURE_BYTES = 8;
// The other chunks are dropped unread: profiles, texts and animation frames can all inflate, and none is drawn.
const DRAWN_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const CHUNK_ORDER = /^IHDR(PLTE)?(tRNS)?(IDAT)+IEND$/;
const MOST_CHUNKS = 2000;
const MOST_BYTES_A_PIXEL = 8;
/** Unpacks to 4 MB at most. */
const SLICE_BYTES = 4096;

const unreadable = () => new Refusal(415, 'invalid', 'The picture is not a readable PNG.');

/** A chunk is its data's length, its type, the data and a checksum. */
function drawnChunks(png: Buffer) {
  const chunks = [];
  for (let at = SIGNATURE_BYTES; at + 12 <= png.length && chunks.length < MOST_CHUNKS;) {
    const whole = png.subarray(at, (at += 12 + png.readUInt32BE(at)));
    chunks.push({ whole, type: whole.toString('latin1', 4, 8), data: whole.subarray(8, -4) });
  }
  return chunks.filter(({ type }) => DRAWN_CHUNKS.includes(type));
}

function requireUnpackedSize(packed: Uint8Array, most: number) {
  let size = 0;
  const stream = new Unzlib((bytes) => (size += bytes.length));
  for (let at = 0; at < packed.length; at += SLICE_BYTES) {
    stream.push(packed.subarray(at, at + SLICE_BYTES));
    if (size > most) throw new Error('More data than its pixels need.');
  }
}

/** The upload's pixels and nothing else, if it is a square PNG of at most `largest` a side. */
export function barePng(upload: Buffer, largest: number) {
  const chunks = drawnChunks(upload);
  const header = chunks[0]?.data;
  if (
    !hasPngSignature(upload) ||
    header?.length !== 13 ||
    !CHUNK_ORDER.test(chunks.map(({ type }) => type).join(''))
  )
    throw unreadable();

  const side = header.readUInt32BE(0);
  if (!side || side > largest || side !== header.readUInt32BE(4))
    throw new Refusal(
      400,
      'invalid',
      `The picture must be square, and at most ${largest} × ${largest} pixels.`,
    );

  const png = Buffer.concat([upload.subarray(0, SIGNATURE_BYTES), ...chunks.map(({ whole }) => whole)]);
  const pixels = Buffer.concat(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
  try {
    // One more pixel a row leaves room for the filter bytes, also when interlaced.
    requireUnpackedSize(pixels, side * (side + 1) * MOST_BYTES_A_PIXEL);
    decode(png, { checkCrc: true });
  } catch {
    throw unreadable();
  }
  return png;
}
