import { action, addCard, cardRow, newId, newShop, newStaff, scan } from './backend';
import { buy } from './fakes';
import { addToAppleWallet, posterUrl } from './phone';
import { makePng, uploadPicture } from './pictures';

/** A shop with a row in every table that a request could reach. */
export async function busyShop() {
  const owner = await newShop();
  const [staff, spare] = [await newStaff(owner), await newStaff(owner, 'Back till')];
  const wallet = await addToAppleWallet(posterUrl(owner));
  const card = await cardRow(wallet);
  await scan(staff, [action('stamp', card)]);
  await owner.call('send_message', { client_id: newId(), text: 'Hello', card_id: card.id });
  const [{ id: offer }] = await owner.call('list_messages');
  const { path: logo } = await uploadPicture(owner, 'logo', makePng(8));
  const spareCards = [await addCard(owner), await addCard(owner), await addCard(owner)];
  return { spareCards, owner, staff, spare, wallet, card, offer, logo, purchase: await buy(owner) };
}
