/** Takes an owner's logo or stamp picture. Storage could check bytes and type, but not pixels. */
import { decode } from 'fast-png';
import { sha256 } from 'hono/utils/crypto';
import { imageDimensionsFromData } from 'image-dimensions';
import { z } from 'zod';
import { callAsUser } from '../_shared/database.ts';
import { createRouter, Refusal, validate } from '../_shared/http.ts';
import { storePicture } from '../_shared/pictures.ts';
import { PICTURE_MAX_KB, PICTURE_SIZES } from '../_shared/rules/pictures.ts';

function requirePng(bytes: Uint8Array, largest: number) {
  // The header is read first, since a small file can unpack to a gigabyte.
  const size = imageDimensionsFromData(bytes);
  if (size && (size.width !== size.height || size.width > largest)) {
    throw new Refusal(
      400,
      'invalid',
      `The picture must be square, and at most ${largest} × ${largest} pixels.`,
    );
  }
  try {
    decode(bytes, { checkCrc: true });
  } catch {
    throw new Refusal(415, 'invalid', 'The picture is not a readable PNG.');
  }
}

const app = createRouter('pictures', { maxBodyKb: PICTURE_MAX_KB }).post('/:kind', async (c) => {
  const kind = validate(z.enum(['logo', 'stamp']), c.req.param('kind'));
  const png = new Uint8Array(await c.req.arrayBuffer());
  const business = await callAsUser(c, 'owned_business', z.string());
  requirePng(png, PICTURE_SIZES[kind]);

  const path = `${business}/${kind}-${await sha256(png)}.png`;
  await storePicture(path, png);
  return c.json({ path });
});

Deno.serve(app.fetch);
