import { action, addCard, backend, cardRow, newClient, newId, newShop, scan } from '../helpers/backend';
import { move, remove } from '../helpers/mending';

const operator = newClient(backend.serviceKey);

test('a moved card that is brought back is its own again', async () => {
  const owner = await newShop();
  const [old, next] = [await addCard(owner, { display_name: 'Anna' }), await addCard(owner)];
  await move(owner, old, next);
  await operator.from('cards').update({ deleted: false }).eq('id', old.id).throwOnError();
  await scan(owner, [action('stamp', old)]);
  await remove(owner, next);
  expect(await cardRow(old)).toMatchObject({ stamps: 1, display_name: 'Anna', replaced_by: null });
});

test('importing events does not deadlock with a till', async () => {
  const owner = await newShop();
  const cards = await Promise.all(Array.from({ length: 20 }, () => addCard(owner)));
  const event = ({ id }) => ({
    card_id: id,
    member_id: owner.member.id,
    kind: 'stamp',
    delta: 1,
    client_id: newId(),
  });
  for (let round = 0; round < 6; round++) {
    await Promise.all([
      scan(owner, cards.map((card) => action('stamp', card)).reverse()),
      operator
        .from('stamp_events')
        .insert(cards.flatMap((card) => Array(20).fill(card).map(event)))
        .throwOnError(),
    ]);
  }
  expect((await cardRow(cards[0])).stamps).toBe(6);
});
