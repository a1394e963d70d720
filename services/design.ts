import { z } from 'zod';
import { type Design, designSchema } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { newClientId } from '@/lib/platform/random';
import { readPicture } from '@/lib/platform/pictures';
import { isUnsent } from '@/lib/shop/links';
import { createMutex } from '@/lib/mutex';
import { callFunction, callSql } from './api';

const inTurn = createMutex();
const uploaded = new Map<string, string>();
let editor: string | undefined;
let edits = 0;

async function stored(kind: PictureKind, picture: string | null | undefined) {
  if (!picture || !isUnsent(picture)) return picture;
  if (!uploaded.has(picture)) {
    const answer = await callFunction(`pictures/${kind}`, await readPicture(picture));
    uploaded.set(picture, z.object({ path: z.string() }).parse(answer).path);
  }
  return uploaded.get(picture);
}

export const design = {
  get: () => callSql('shop_design', designSchema),

  /** Saves go one at a time and are numbered, so that one that timed out cannot land on top of a later one. */
  save: (changes: Partial<Design>) =>
    inTurn(async () => {
      const logo_url = await stored('logo', changes.logo_url);
      const stamp_image_url = await stored('stamp', changes.stamp_image_url);
      editor ??= newClientId();
      return callSql('save_design', designSchema, {
        changes: { ...changes, logo_url, stamp_image_url },
        editor,
        edit: ++edits,
      });
    }),
};
