import pick from 'lodash/pick';
import { Till } from '@/lib/till/till';
import { backend, newId, newLogin } from '../helpers/backend';
import { memoryStorage } from '../helpers/memory-storage';
import { verifiedPass } from '../helpers/phone';
import { RELEASES, storedBy } from '../helpers/releases';
import { upgradeFrom } from '../helpers/upgrade';
import { virtualTime } from '../helpers/virtual-time';

describe.each(RELEASES)('data stored by release %s', (release) => {
  const database = storedBy(release, 'database');
  const { tables } = database;
  let stack, owner, leaver;

  beforeAll(async () => {
    stack = await upgradeFrom(database, async (old) => {
      leaver = await old.hire(old.owner, newLogin(), 'Old tablet');
      await old.owner.call('revoke_member', { member_id: leaver.member.id });
    });
    owner = stack.owner;
  });
  afterAll(() => stack.stop());

  test('the shop is whole', async () => {
    const customers = await owner.call('list_customers');
    expect(customers).toMatchObject([
      { display_name: 'Anna', stamps: 2, rewards_open: 0 },
      { display_name: 'Zoë 🍰', stamps: 0, rewards_open: 1 },
    ]);
    expect(await owner.call('card_history', { card_id: customers[0].id })).toMatchObject([
      { kind: 'stamp', by: 'Owner' },
      { kind: 'offer' },
      { kind: 'stamp', by: 'Front till' },
    ]);
    expect(await owner.call('shop_design')).toMatchObject({
      reward_text: 'A free bun',
      lat: 48.8566,
      lng: 0,
    });
    expect(await owner.call('list_messages')).toMatchObject([{ text: 'Open on Sunday' }, { text: 'Hello' }]);
    expect(await owner.call('customer_counts')).toMatchObject({ cards: 2, rewards_open: 1 });
    expect(await owner.call('shop_activity')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ kind: 'stamp', delta: 10, earned: 1 }),
        expect.objectContaining({ kind: 'offer', offer: expect.objectContaining({ text: 'Hello' }) }),
      ]),
    );
    expect(await owner.call('list_staff')).toHaveLength(2);
    expect((await owner.call('my_membership')).shop.subscription).toMatchObject({
      status: 'active',
      plan: 'monthly',
      store: 'apple',
      renews_as: 'monthly',
    });
  });

  test("stored names are found by today's search", async () => {
    expect(
      await stack.sql(
        "select from cards where search_name is distinct from replace(private.fold(display_name), ' ', '')",
      ),
    ).toEqual([]);
    expect(await owner.call('list_customers', { search: 'ZOE' })).toMatchObject([{ display_name: 'Zoë 🍰' }]);
  });

  test('a tablet that was revoked stays out when its account joins again elsewhere', async () => {
    const elsewhere = stack.newClient();
    await elsewhere.auth.signInWithPassword({ email: leaver.email, password: leaver.password });
    const { code } = await owner.call('create_invite');
    await elsewhere.rpc('join_business', { code, device_name: 'New tablet' }).throwOnError();
    await expect(leaver.call('list_customers')).rejects.toThrow('revoked');
  });

  test('a pass in a wallet still opens with its old secret', async () => {
    const [{ serial }] = tables['public.device_registrations'];
    const { secret } = tables['private.passes'].find((pass) => pass.serial === serial);
    const url = `${stack.url}/functions/v1/passes/v1/passes/${backend.keys.APPLE_PASS_TYPE_ID}/${serial}`;
    const pass = await verifiedPass(await fetch(url, { headers: { authorization: `ApplePass ${secret}` } }));
    expect(pass.fields).toMatchObject({ stamps: '2 of 10', reward: 'A free bun' });
  });

  test("a till's queue arrives, and the stamp whose reply was lost counts once", async () => {
    const device = storedBy(release, 'device');
    const { member, shop } = JSON.parse(device['account.v1']).membership;
    const till = await Till.open({
      memberId: member.id,
      shop,
      storage: memoryStorage(new Map(Object.entries(device))),
      clock: virtualTime(),
      newId,
      send: async (body) => (await owner.client.functions.invoke('scan', { body })).data,
    });
    expect(till.status).toMatchObject({ pending: 2, needAttention: 1 });
    await till.sync();
    expect(till.status).toMatchObject({ pending: 0, needAttention: 1 });
    expect(
      await stack.sql('select display_name, stamps, rewards_open from cards where not deleted order by 1'),
    ).toEqual([
      { display_name: 'Anna', stamps: 2, rewards_open: 0 },
      { display_name: 'Zoë 🍰', stamps: 0, rewards_open: 0 },
    ]);
  });
});

test('tills keep their place through the upgrade from 1.1.0, however far behind they are', async () => {
  const places = [];
  const poll = (owner, place?) => owner.call('scan', { sent_at: new Date(), ...place });
  const change = ({ sql }) => sql("update cards set stamps = stamps where display_name = 'Anna'");
  const stack = await upgradeFrom(storedBy('1.1.0', 'database'), async (old) => {
    while (places.length < 25) {
      places.push(pick(await poll(old.owner), 'cursor', 'cursor_tag'));
      await change(old);
    }
  });
  try {
    places.push(pick(await poll(stack.owner), 'cursor', 'cursor_tag'));
    for (let changes = 0; changes < 12; changes++) {
      const replies = await Promise.all(places.map((place) => poll(stack.owner, place)));
      expect(replies.filter(({ restarted }) => restarted)).toEqual([]);
      await change(stack);
    }
  } finally {
    await stack.stop();
  }
});
