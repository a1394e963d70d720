/** The calls that make and update Google passes. */
import { z } from 'zod';
import { callAsService } from '../database.ts';
import { callGoogle, GoogleError, signAsGoogle, unless } from '../google-api.ts';
import type { Design } from '../rules/pass-face.ts';
import { addresses, publicUrl, wallets } from '../settings.ts';
import { classOf, idOf, objectOf, plain } from './google-face.ts';
import type { PassCard } from './pass.ts';

const MESSAGES_KEPT = 10;

type Kind = 'loyaltyClass' | 'loyaltyObject';
type Stored = { messages?: { id?: string }[] };
export type News = { id: string; text: string }[];

export const callWallet = (method: string, path: string, body?: object): Promise<Stored> =>
  callGoogle(
    wallets.google.get(),
    'wallet_object.issuer',
    method,
    `${addresses.googleWallet}/walletobjects/v1/${path}`,
    body,
  );

/** The worker passes a `call` that keeps to Google's rate, and a limit on drawing. */
export function googleWallet(call = callWallet, beforeDrawing?: () => void) {
  /** Hands the class to `write`, and again without the location for issuers whom Google refuses it. */
  async function withClass<T>(design: Design, write: (resource: { id: string }) => Promise<T>) {
    const located = await classOf(design, beforeDrawing);
    const { merchantLocations: places, ...resource } = located;
    if (!places.length || !(await write(located).then(() => true, unless(400)))) await write(resource);
  }

  async function put(kind: Kind, resource: { id: string }, header: string, news: News) {
    const path = `${kind}/${resource.id}`;
    const stored = await call('GET', path).catch(unless(404));
    // Google does not deduplicate messages, so a retry skips those that are there.
    const fresh = news
      .slice(-MESSAGES_KEPT)
      .filter(({ id }) => !stored?.messages?.some((old) => old.id === id));
    const old = stored?.messages ?? [];
    const messages = old.slice(Math.max(0, old.length + fresh.length - MESSAGES_KEPT));
    await (stored ? call('PUT', path, { ...resource, messages }) : call('POST', kind, resource));

    for (const { id, text } of fresh) {
      const add = (messageType: string) =>
        call('POST', `${path}/addMessage`, { message: { id, header, body: plain(text), messageType } });
      // Past three notifications a day, a message can still be added quietly.
      await add('TEXT_AND_NOTIFY').catch((error: unknown) =>
        error instanceof GoogleError && /quota/i.test(error.message) ? add('TEXT') : Promise.reject(error),
      );
    }
  }

  return {
    /** Makes what is missing and changes nothing, so that it cannot overwrite a newer update from the worker. */
    async saveLink(serial: string, card: PassCard) {
      const object = await objectOf(serial, card, beforeDrawing);
      await withClass(card.design, (resource) => call('POST', 'loyaltyClass', resource).catch(unless(409)));
      await call('POST', 'loyaltyObject', object).catch(unless(409));
      await callAsService('note_google_pass', z.unknown(), { pass_serial: serial });
      const payload = { loyaltyObjects: [{ id: object.id, classId: object.classId }] };
      const claims = { aud: 'google', typ: 'savetowallet', origins: [publicUrl], payload };
      return `${addresses.googleSave}/${await signAsGoogle(wallets.google.get(), claims)}`;
    },

    updateShop: (design: Design, news: News) =>
      withClass(design, (resource) => put('loyaltyClass', resource, design.name, news)),

    async updateCard(serial: string, card: PassCard | null, news: News) {
      // A 404 means that the enrolment never got as far as Google, so no wallet holds this card.
      const update = card
        ? put('loyaltyObject', await objectOf(serial, card, beforeDrawing), card.design.name, news)
        : call('PATCH', `loyaltyObject/${idOf(serial)}`, { state: 'INACTIVE' });
      await update.catch(unless(404));
    },
  };
}
