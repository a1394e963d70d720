/** Making a Google pass. */
import { z } from 'zod';
import { callAsService } from '../database.ts';
import { signAsGoogle, unless } from '../google-api.ts';
import { addresses, publicUrl, wallets } from '../settings.ts';
import { walletCalls } from './google-calls.ts';
import { classOf, idOf, objectOf } from './google-face.ts';
import type { Pass, PassCard } from './pass.ts';

/** Hands a class to `write`, and again without the location for issuers whom Google refuses it. */
export async function writeClass(
  located: Awaited<ReturnType<typeof classOf>>,
  write: (resource: { id: string }) => Promise<unknown>,
) {
  const { merchantLocations: places, ...resource } = located;
  if (!places.length || !(await write(located).then(() => true, unless(400)))) await write(resource);
}

/** Makes what is missing and changes nothing, so that it cannot overwrite a newer update from the worker. */
async function handToGoogle({ serial, modified }: Pass, card: PassCard) {
  const insert = (kind: string, resource: object) =>
    walletCalls('enrolment')('POST', kind, resource).catch(unless(409));
  const [shared, object] = await Promise.all([classOf(card.design), objectOf(serial, card)]);
  await writeClass(shared, (resource) => insert('loyaltyClass', resource));
  const inserted = await insert('loyaltyObject', object);
  await callAsService('note_google_pass', z.unknown(), { pass_serial: serial, as_of: inserted && modified });
}

/** The link that adds a card to Google Wallet. Throws `WalletBusy` when the customer has to try again. */
export async function googleSaveLink(pass: Pass, card: PassCard) {
  if (!pass.in_google) await handToGoogle(pass, card);
  const payload = { loyaltyObjects: [{ id: idOf(pass.serial), classId: idOf(pass.shop_id) }] };
  const claims = { aud: 'google', typ: 'savetowallet', origins: [publicUrl], payload };
  return `${addresses.googleSave}/${await signAsGoogle(wallets.google.get(), claims)}`;
}
