import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { designSchema } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { serverProblem } from '@/lib/connection';
import { isLocalPicture } from '@/lib/design/picture-slot';
import { DesignSaver } from '@/lib/design/saver';
import { Fault, unreachable } from '@/lib/fault';
import { deviceClock } from '@/lib/platform/clock';
import { pictureFiles } from '@/lib/platform/picture-files';
import { newClientId } from '@/lib/platform/random';
import { readFile } from '@/lib/platform/read-file';
import { storage } from '@/lib/platform/storage';
import { pictureUrl } from '@/lib/shop/links';
import type { Till } from '@/lib/till/till';
import { accountStore } from './account';
import { callFunction, callSql } from './api';

export const designReach = (goal: number) =>
  callSql('design_reach', z.object({ at_goal: z.int(), with_reward: z.int() }), { goal });

async function upload(kind: PictureKind, png: string) {
  const answer = await callFunction(`pictures/${kind}`, toByteArray(png).buffer);
  return z.object({ path: z.string() }).parse(answer).path;
}

async function bytesOf(picture: string) {
  // Release 1.0.0 left an unsent picture in the phone's cache folder.
  if (isLocalPicture(picture))
    return readFile(picture).catch(() => {
      throw new Fault('bad_picture', 'The picture is no longer on this device. Choose it again.');
    });
  const response = await fetch(pictureUrl(picture)).catch((cause: unknown) =>
    Promise.reject(unreachable(cause)),
  );
  // A Wi-Fi login page must not be kept as the logo.
  if (response.headers.get('content-type') !== 'image/png') throw serverProblem('The picture is no PNG.');
  return response.arrayBuffer().catch((cause: unknown) => Promise.reject(unreachable(cause)));
}

function openSaver(userId: string, till: Till) {
  // Saves are numbered, so that one that timed out cannot land on top of a later one.
  const editor = newClientId();
  let edit = 0;

  const saver = new DesignSaver({
    userId,
    shop: till.status.shop,
    storage,
    files: pictureFiles,
    clock: deviceClock,
    newId: newClientId,
    upload,
    fetchPicture: async (picture) => fromByteArray(new Uint8Array(await bytesOf(picture))),
    load: () => callSql('shop_design', designSchema),
    countFullCards: async (goal) => (await designReach(goal)).at_goal,
    async save(changes, expected) {
      const saved = await callSql('save_design', designSchema, { changes, expected, editor, edit: ++edit });
      void till.sync();
      return saved;
    },
  });

  const unsubscribe = accountStore.subscribe(() => {
    const account = accountStore.get();
    if (account.phase === 'member' && account.till === till) return;
    unsubscribe();
    void saver.close();
  });
  return saver;
}

const savers = new WeakMap<Till, DesignSaver>();

/** An owner has one saver, for as long as their till is open. */
export function designSaverOf({ user, till }: { user: { id: string }; till: Till }) {
  const saver = savers.get(till) ?? openSaver(user.id, till);
  savers.set(till, saver);
  return saver;
}
