import {
  action,
  addCard,
  ago,
  backend,
  cardRow,
  DAY,
  endTrial,
  eventsOf,
  MINUTE,
  newId,
  newShop,
  newStaff,
  post,
  scan,
  sql,
} from '../helpers/backend';
import { withFunction } from '../helpers/lone-function';

let owner, staff;
beforeAll(async () => {
  owner = await newShop();
  staff = await newStaff(owner);
});

const reasons = async (member, actions, fields?) =>
  (await scan(member, actions, fields)).results.map((result) => result.reason ?? 'ok');

describe('stamping', () => {
  test('a batch is applied in order, and one refusal does not stop the rest', async () => {
    const card = await addCard(owner, { stamps: 9 });
    const batch = ['redeem', 'stamp', 'redeem', 'redeem', 'stamp'].map((kind) => action(kind, card));
    const reply = await scan(owner, batch);
    expect(reply.results.map(({ status }) => status)).toEqual([409, 200, 200, 409, 200]);
    expect(reply.results[0]).toEqual({ client_id: batch[0].client_id, status: 409, reason: 'no_reward' });
    expect(reply.cards.find(({ serial }) => serial === card.serial)).toMatchObject({
      stamps: 1,
      rewards_open: 0,
      revision: reply.results[4].revision,
    });
  });

  test('a card above a lowered goal loses no stamp', async () => {
    const card = await addCard(owner, { stamps: 25 });
    await scan(owner, [action('stamp', card)]);
    expect(await cardRow(card)).toMatchObject({ stamps: 6, rewards_open: 2 });
  });

  test("another shop's card is as unknown as one that does not exist", async () => {
    const foreign = await addCard(await newShop());
    const removed = await addCard(owner, { deleted: true });
    const batch = [foreign, { serial: '0'.repeat(21) }, removed].map((card) => action('stamp', card));
    const reply = await scan(owner, batch, { look_up: foreign.serial });
    expect(reply.results.map(({ reason }) => reason)).toEqual([
      'unknown_card',
      'unknown_card',
      'card_removed',
    ]);
    expect(JSON.stringify(reply)).not.toContain(foreign.serial);
  });

  test("a client_id that is an offer's on that card is refused alone", async () => {
    const [card, client_id] = [await addCard(owner), newId()];
    await owner.call('send_message', { client_id, text: 'A free bun', card_id: card.id });
    expect(await reasons(owner, [action('stamp', card, { client_id }), action('stamp', card)])).toEqual([
      'invalid',
      'ok',
    ]);
  });

  test('an event says whether it was typed, what it earned, and when it arrived', async () => {
    const card = await addCard(owner, { stamps: 9 });
    await scan(owner, [action('stamp', card, { typed: true, at: ago(DAY) }), action('redeem', card)]);
    const events = await eventsOf(card);
    expect(events).toMatchObject([
      { typed: true, rewards_delta: 1 },
      { typed: false, rewards_delta: -1 },
    ]);
    expect(Math.round((events[0].arrived_at - events[0].at) / DAY)).toBe(1);
  });

  test('a malformed item is refused alone', async () => {
    const card = await addCard(owner);
    const broken = [
      { count: 11 },
      { count: 1.5 },
      { kind: 'gift' },
      { at: 'noon' },
      { serial: 'a\0b' },
      { client_id: 'x' },
    ];
    const batch = [...broken.map((fields) => action('stamp', card, fields)), null, action('stamp', card)];
    const { results } = await scan(owner, batch);
    expect(results.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400, 400, 400, 200]);
    expect(results.map(({ client_id }) => client_id)).toEqual(batch.map((item) => item?.client_id ?? null));
    expect(await eventsOf(card)).toHaveLength(1);
  });
});

describe('replays', () => {
  test('get their first result, refusal or not, along with the card', async () => {
    const card = await addCard(owner, { stamps: 9 });
    const batch = [action('redeem', card), action('stamp', card)];
    const first = await scan(owner, batch);
    const again = await scan(owner, batch, { cursor: first.cursor });
    expect(again.results).toEqual(first.results);
    expect(again.cards).toMatchObject([{ serial: card.serial, rewards_open: 1 }]);
    expect(await reasons(owner, [{ ...batch[1], count: 2 }])).toEqual(['invalid']);
    expect(await eventsOf(card)).toHaveLength(1);
  });

  test('one client_id sent 20 times at once makes one event', async () => {
    const card = await addCard(owner);
    const stamp = action('stamp', card);
    const answers = await Promise.all(Array.from({ length: 20 }, () => reasons(staff, [stamp])));
    expect(answers.flat()).toEqual(Array(20).fill('ok'));
    expect(await eventsOf(card)).toHaveLength(1);
  });
});

describe('several tills', () => {
  test('8 tills × 200 stamps on one card add up exactly', async () => {
    const shop = await newShop({ stamp_goal: 7 });
    const card = await addCard(shop);
    await Promise.all(
      [1, 2, 4, 5, 10, 20, 50, 100].map(async (size) => {
        const till = await newStaff(shop);
        for (let sent = 0; sent < 200; sent += size) {
          await scan(
            till,
            Array.from({ length: size }, () => action('stamp', card)),
          );
        }
      }),
    );
    expect(await cardRow(card)).toMatchObject({ stamps: 4, rewards_open: 228 });
    expect(await eventsOf(card)).toHaveLength(1600);
  });

  test('crossing batches never deadlock', async () => {
    const cards = await Promise.all(Array.from({ length: 20 }, () => addCard(owner)));
    const batch = () => cards.map((card) => action('stamp', card));
    for (let round = 0; round < 30; round++) {
      await Promise.all([scan(owner, batch()), scan(staff, batch().reverse())]);
    }
    for (const card of cards) expect(await cardRow(card)).toMatchObject({ stamps: 0, rewards_open: 6 });
  });
});

describe('time', () => {
  test('a wrong clock is corrected, nothing lands in the future, and the last visit never moves back', async () => {
    const card = await addCard(owner);
    await scan(owner, [action('stamp', card, { at: ago(-DAY) })]);
    await scan(owner, [action('stamp', card, { at: ago(400 * DAY + 60 * MINUTE) })], {
      sent_at: ago(400 * DAY),
    });
    const [recent, old] = await eventsOf(card);
    expect(Math.round((Date.now() - recent.at) / MINUTE)).toBe(0);
    expect(Math.round((Date.now() - old.at) / MINUTE)).toBe(60);
    expect((await cardRow(card)).last_visit_at).toEqual(recent.at);
  });

  test('a stamp made before the subscription ended counts for 7 days, and redeeming always does', async () => {
    const shop = await newShop();
    const card = await addCard(shop, { rewards_open: 1 });
    await endTrial(shop, 6 * DAY);
    const early = () => action('stamp', card, { at: ago(9 * DAY) });
    expect(await reasons(shop, [early(), action('stamp', card)])).toEqual(['ok', 'subscription_expired']);
    await endTrial(shop, 8 * DAY);
    expect(await reasons(shop, [early(), action('redeem', card)])).toEqual(['subscription_expired', 'ok']);
    expect((await scan(shop)).shop.subscription.status).toBe('expired');
  });
});

describe('undo', () => {
  const undo = (card, original, fields?) => action('undo', card, { undoes: original.client_id, ...fields });

  test('restores the state before, cooldown included, as a new event', async () => {
    const card = await addCard(owner, { stamps: 8, last_visit_at: ago(DAY), last_stamp_at: ago(DAY) });
    const stamp = action('stamp', card, { count: 3 });
    expect(await reasons(owner, [stamp, undo(card, stamp)])).toEqual(['ok', 'ok']);
    expect(await cardRow(card)).toEqual({ ...card, revision: expect.anything() });
    expect(await eventsOf(card)).toMatchObject([
      { kind: 'stamp', delta: 3 },
      { kind: 'stamp', delta: -3 },
    ]);
  });

  test('ends when the card is corrected with the service key', async () => {
    const card = await addCard(owner);
    const stamp = action('stamp', card);
    await scan(owner, [stamp]);
    await sql('update cards set stamps = 7 where id = $1', card.id);
    expect(await reasons(owner, [undo(card, stamp)])).toEqual(['cannot_undo']);
  });

  test("is refused for someone else's action, an old one, one that is not the latest, and an undo", async () => {
    const card = await addCard(owner);
    const [old, first, second] = [6 * MINUTE, 0, 0].map((age) => action('stamp', card, { at: ago(age) }));
    expect(await reasons(owner, [old, undo(card, old)])).toEqual(['ok', 'cannot_undo']);
    expect(await reasons(owner, [first, second, undo(card, first)])).toEqual(['ok', 'ok', 'cannot_undo']);
    expect(await reasons(staff, [undo(card, second)])).toEqual(['cannot_undo']);
    const taken = undo(card, second);
    expect(await reasons(owner, [taken, undo(card, second), undo(card, taken)])).toEqual([
      'ok',
      'cannot_undo',
      'cannot_undo',
    ]);
    expect((await cardRow(card)).stamps).toBe(2);
  });
});

describe('the caller', () => {
  test('with only the public key gets 401, which refuses no stamp', async () => {
    expect((await post('scan', backend.anonKey, { sent_at: ago(0) })).status).toBe(401);
    expect((await post('scan', `${owner.token.slice(0, -21)}${newId()}`, { sent_at: ago(0) })).status).toBe(
      401,
    );
  });

  test('with an app below MIN_APP_VERSION gets 426, and a mistyped secret stops no one', async () => {
    const statuses = [];
    for (const MIN_APP_VERSION of ['1.2.0', 'latest']) {
      await withFunction('scan', { MIN_APP_VERSION }, async (url) => {
        for (const app_version of [undefined, '1.1.0', '1.2.0', '1.10.0']) {
          const body = JSON.stringify({ sent_at: ago(0), app_version });
          const response = await fetch(url, {
            method: 'POST',
            headers: { authorization: `Bearer ${owner.token}` },
            body,
          });
          statuses.push(`${response.status} ${(await response.json()).reason ?? 'ok'}`);
        }
      });
    }
    expect(statuses).toEqual([...Array(2).fill('426 update_required'), ...Array(6).fill('200 ok')]);
  });

  test('who was revoked cannot send the old queue, even after joining again', async () => {
    const leaver = await newStaff(owner);
    const card = await addCard(owner);
    const request = { sent_at: ago(0), member_id: leaver.member.id, actions: [action('stamp', card)] };
    await owner.call('revoke_member', { member_id: leaver.member.id });
    expect(await post('scan', leaver.token, request)).toEqual({ status: 403, body: { reason: 'revoked' } });
    await leaver.call('join_business', {
      code: (await owner.call('create_invite')).code,
      device_name: 'Back',
    });
    expect((await post('scan', leaver.token, request)).status).toBe(403);
    expect(await eventsOf(card)).toEqual([]);
  });
});
