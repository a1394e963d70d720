import { addCard, newShop } from '../helpers/backend';
import { saveElsewhere } from '../helpers/design';

test('a save changes nothing unless the design is as its sender expects', async () => {
  const owner = await newShop();
  const { lat } = await saveElsewhere(owner, { reward_text: 'Newer', lat: 48.85837012345679, lng: 2 });
  const changes = { name: 'Mine', reward_text: 'Older' };
  await expect(saveElsewhere(owner, changes, { reward_text: 'One on the house' })).rejects.toThrow(
    'design_changed',
  );
  expect(await owner.call('shop_design')).toMatchObject({ name: 'Corner Café', reward_text: 'Newer' });
  expect(await saveElsewhere(owner, changes, { reward_text: 'Newer', lat, logo_url: null })).toMatchObject(
    changes,
  );
});

test("a change reaches only the shop's own cards that are in use", async () => {
  const [owner, rival] = [await newShop(), await newShop()];
  await addCard(rival, { stamps: 9, rewards_open: 1 });
  for (const card of [{ stamps: 4, rewards_open: 3 }, { stamps: 5 }, { stamps: 9 }])
    await addCard(owner, card);
  await owner.call('remove_card', { card_id: (await addCard(owner, { stamps: 9, rewards_open: 1 })).id });
  expect(await owner.call('design_reach', { goal: 5 })).toEqual({ at_goal: 2, with_reward: 1 });
});
