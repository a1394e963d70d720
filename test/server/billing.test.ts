import { action, addCard, ago, DAY, endTrial, newShop, post, scan, sql } from '../helpers/backend';
import { askFakes, buy, callsAbout, injectFault, runScheduled } from '../helpers/fakes';

const statusOf = async (owner) => (await scan(owner)).shop.subscription.status;

async function lapsedShop() {
  const owner = await newShop();
  await endTrial(owner, 40 * DAY);
  return owner;
}

/** Moves the shop to some time after its period's end, and runs the scheduled check. */
async function passPeriodEnd({ shop }, state, since = 1000) {
  await askFakes('PUT', `stores/counter/purchases/${shop.id}`, { state });
  await sql('update subscriptions set period_ends_at = $2 where business_id = $1', shop.id, ago(since));
  await sql(
    "update private.purchases set check_at = check_at - interval '31 days' where business_id = $1",
    shop.id,
  );
  await runScheduled('billing/recheck');
}

describe.each(['apple', 'google'])('%s', (store) => {
  const claim = (owner, key) =>
    post('billing', owner.token, { store, key, status: 'active', plan: 'yearly' });

  test('a shop that renews never expires, and one that lapses goes to grace, then expired', async () => {
    const owner = await lapsedShop();
    const card = await addCard(owner);
    const stamp = async () => (await scan(owner, [action('stamp', card)])).results[0].status;
    expect((await claim(owner, await buy(owner))).body).toMatchObject({ status: 'active', plan: 'monthly' });

    for (const [state, status] of [
      ['active', 200],
      ['grace', 200],
      ['expired', 402],
      ['active', 200],
    ]) {
      await passPeriodEnd(owner, state);
      expect([await statusOf(owner), await stamp()]).toEqual([state, status]);
    }
  });

  test("an owner gets nothing from a made-up key, another shop's purchase or another product", async () => {
    const owner = await lapsedShop();
    expect((await claim(owner, '12345')).body.reason).toBe('unknown_purchase');
    expect((await claim(owner, await buy(await newShop()))).body.reason).toBe('other_business');
    expect((await claim(owner, await buy(owner, { productId: 'sticker_pack' }))).body.reason).toBe(
      'unknown_purchase',
    );
    expect(await statusOf(owner)).toBe('expired');
  });

  test('when the store cannot be reached, a paying shop works for 72 hours more', async () => {
    const owner = await lapsedShop();
    const key = await buy(owner);
    await claim(owner, key);
    await injectFault(key, { status: 503 });
    expect((await claim(owner, key)).body.reason).toBe('store_unreachable');
    await passPeriodEnd(owner, 'active', 2.9 * DAY);
    expect(await statusOf(owner)).toBe('active');
    await passPeriodEnd(owner, 'active', 3.1 * DAY);
    expect(await statusOf(owner)).toBe('expired');
  });

  test('an old purchase ends neither a trial nor a newer purchase', async () => {
    const owner = await newShop();
    const old = await buy(owner, { state: 'expired' });
    expect((await claim(owner, old)).body.status).toBe('trial');
    await claim(owner, await buy(owner, { productId: 'stampfinch_yearly' }));
    expect((await claim(owner, old)).body).toMatchObject({ status: 'active', plan: 'yearly' });
  });
});

test("App Review's sandbox purchase is found", async () => {
  const owner = await lapsedShop();
  await post('billing', owner.token, { store: 'apple', key: await buy(owner, { sandbox: true }) });
  expect(await statusOf(owner)).toBe('active');
});

test('Google: pending changes nothing, a purchase is acknowledged once, and a plan change replaces it', async () => {
  const owner = await lapsedShop();
  const claim = async (key) => (await post('billing', owner.token, { store: 'google', key })).body;
  expect((await claim(await buy(owner, { state: 'pending' }))).reason).toBe('pending');
  expect(await statusOf(owner)).toBe('expired');

  const yearly = await buy(owner, { productId: 'stampfinch_yearly' });
  await claim(yearly);
  await claim(yearly);
  expect(await callsAbout(`${yearly}:acknowledge`)).toMatchObject([{ status: 204 }]);
  expect(await claim(await buy(owner, { state: 'cancelled', replaces: yearly }))).toMatchObject({
    status: 'active',
    plan: 'monthly',
  });
});
