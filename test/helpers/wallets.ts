import assert from 'node:assert';
import { addCards, cardRow, eventually, newId, newShop, post, sql } from './backend';
import { askFakes, hurry } from './fakes';
import { addToAppleWallet, addToGoogleWallet, posterUrl } from './phone';

export const drained = ({ shop }, timeout?) =>
  eventually(async () => {
    const left =
      'select from private.pass_jobs where business_id = $1 union all select from private.sweeps where business_id = $1';
    assert.equal((await sql(left, shop.id)).length, 0, 'Updates are still waiting.');
  }, timeout);

/** Runs the worker as the schedule would, until the shop has nothing waiting. */
export const deliverAll = (owner) => hurry(owner).then(() => drained(owner));

/** A shop with a pass in each wallet. `pushes` counts from after the push that follows registering. */
export async function shopWithPasses(fields?) {
  const owner = await newShop(fields);
  const [apple, google] = await Promise.all(
    [addToAppleWallet, addToGoogleWallet].map(async (add) => {
      const wallet = await add(posterUrl(owner));
      return Object.assign(wallet, { id: (await cardRow(wallet)).id });
    }),
  );
  await deliverAll(owner);
  await apple.refresh();
  return { owner, apple, google, pushes: async () => (await apple.pushes()) - 1 };
}

/** Puts each Apple card on a phone. Its push token is its serial after the shop's id. */
export const registerPhones = ({ shop }, phone = '') =>
  sql(
    `insert into device_registrations (card_id, serial, device_library_id, push_token)
     select id, serial, serial || $2, business_id || serial || $2 from cards where business_id = $1 and platform = 'apple'
     on conflict do nothing returning id`,
    shop.id,
    phone,
  );

/** Many cards that Google holds. One enrols, and the fake is handed copies of it, which spends no calls. */
export async function addGoogleCards(owner, count) {
  const { object } = await (await addToGoogleWallet(posterUrl(owner))).look();
  await addCards(owner, count - 1);
  const serials = await sql(
    `with moved as (update cards set platform = 'google' where business_id = $1 returning serial)
     update private.passes p set in_google = true from moved where moved.serial = p.serial returning p.serial`,
    owner.shop.id,
  );
  const ids = serials.map(({ serial }) => object.id.replace(/\w+$/, serial));
  await askFakes('POST', `google-wallet/copies/${object.id}`, ids);
}

export const send = (owner, text, card?) =>
  post('messages', owner.token, { client_id: newId(), text, card_id: card?.id });

export const lastSent = async (owner) => (await owner.call('list_messages'))[0];
