/** Takes an owner's logo or stamp picture. Storage could check bytes and type, but not pixels. */
import { sha256 } from 'hono/utils/crypto';
import { Buffer } from 'node:buffer';
import { z } from 'zod';
import { callAsService, callAsUser } from '../_shared/database.ts';
import { createRouter, validate } from '../_shared/http.ts';
import { pictureBucket, storePicture } from '../_shared/pictures.ts';
import { PICTURE_MAX_KB, PICTURE_SIZES } from '../_shared/rules/pictures.ts';
import { barePng } from './png.ts';

const app = createRouter('pictures', { maxBodyKb: PICTURE_MAX_KB }).post('/:kind', async (c) => {
  const kind = validate(z.enum(['logo', 'stamp']), c.req.param('kind'));
  const upload = Buffer.from(await c.req.arrayBuffer());
  const business = await callAsUser(c, 'owned_business', z.string());
  const png = barePng(upload, PICTURE_SIZES[kind]);

  const path = `${business}/${kind}-${await sha256(png)}.png`;
  const unused = await callAsService('admit_picture', z.array(z.string()), { business, path });
  await storePicture(path, png);
  // Whatever a failure here leaves is listed again at the next upload.
  if (unused.length) await pictureBucket().remove(unused);
  return c.json({ path });
});

Deno.serve(app.fetch);
