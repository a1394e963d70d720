import { action, cardRow, newId, newShop, scan } from '../helpers/backend';
import { injectFault, runScheduled } from '../helpers/fakes';
import { addToAppleWallet, openPoster, posterUrl } from '../helpers/phone';
import { recordRows } from './rows';

/** A shop whose wallets have refused a stamp, an offer and a broadcast, and what those wallets still hold. */
export async function recordWaitingPasses() {
  const owner = await newShop();
  const apple = await addToAppleWallet(posterUrl(owner));
  const poster = await openPoster(posterUrl(owner), 'google');
  const google = await (await poster.tap()).json();
  const cards = [await cardRow(apple), await cardRow({ serial: google.object.barcode.value })];

  for (const word of [apple.pushToken, google.object.id, google.class.id])
    await injectFault(word, { status: 503 });
  for (const card of cards) {
    await scan(owner, [action('stamp', card, { count: 3 })]);
    await owner.call('send_message', { client_id: newId(), text: 'A bun on us', card_id: card.id });
  }
  await owner.call('send_message', { client_id: newId(), text: 'Open on Sunday' });
  await runScheduled('pass-worker');

  return {
    ...(await recordRows(owner.shop.id, ...cards.map(({ id }) => id))),
    apple: { serial: apple.serial, pushToken: apple.pushToken, modified: apple.pass.modified },
    google: { ...google, cookie: poster.cookie },
  };
}
