import { action, addCard, addCards, ago, DAY, newShop, post, scan, sql } from '../helpers/backend';
import {
  checkAfter,
  claimIn,
  inStore,
  lapsedShop,
  statusOf,
  subscriptionOf,
  YEARLY,
} from '../helpers/billing';
import { buy, callsAbout, injectFault } from '../helpers/fakes';

const backdate = ({ shop }, table, since) =>
  sql(`update ${table} set period_ends_at = $2 where business_id = $1`, shop.id, ago(since));

/** Moves the shop to some time after its period's end, and runs the scheduled check. */
async function passPeriodEnd(owner, state, since = 1000) {
  await inStore(owner, { state });
  await backdate(owner, 'subscriptions', since);
  await checkAfter(owner);
}

async function isStillAskedAbout(owner, key) {
  const before = await callsAbout(key);
  await checkAfter(owner);
  return (await callsAbout(key)).length > before.length;
}

async function payingShop(store) {
  const owner = await lapsedShop();
  const key = await buy(owner);
  expect(await claimIn(store)(owner, key)).toMatchObject({ status: 'active', plan: 'monthly', store });
  return [owner, key];
}

const buyOutsideApp = (owner, fields?) => buy(owner, { account: undefined, buyer: owner.shop.id, ...fields });

describe.each(['apple', 'google'])('%s', (store) => {
  const claim = claimIn(store);

  test('a shop that renews never expires, and one that lapses goes to grace, then expired', async () => {
    const [owner] = await payingShop(store);
    const card = await addCard(owner);
    const stamp = async () => (await scan(owner, [action('stamp', card)])).results[0].status;

    for (const [state, status, renews_as, stamped] of [
      ['active', 'active', 'monthly', 200],
      ['grace', 'grace', 'monthly', 200],
      ['on_hold', 'expired', 'monthly', 402],
      ['expired', 'expired', null, 402],
      ['cancelled', 'active', null, 200],
    ]) {
      await passPeriodEnd(owner, state);
      const grace_ends_at = state === 'grace' ? expect.any(String) : null;
      expect([await subscriptionOf(owner), await stamp()]).toMatchObject([
        { status, renews_as, grace_ends_at },
        stamped,
      ]);
    }
  });

  test("an owner gets nothing from a made-up key, another shop's purchase or another product", async () => {
    const owner = await lapsedShop();
    const madeUp = await post('billing', owner.token, {
      store,
      key: '12345',
      status: 'active',
      plan: 'yearly',
    });
    expect(madeUp).toMatchObject({ status: 404, body: { reason: 'unknown_purchase' } });
    const key = await buy(await newShop());
    const foreign = await post('billing', owner.token, { store, key });
    expect(foreign).toMatchObject({ status: 409, body: { reason: 'other_business' } });
    expect(await callsAbout(`${key}:acknowledge`)).toEqual([]);
    expect((await claim(owner, await buy(owner, { productId: 'sticker_pack' }))).reason).toBe(
      'unknown_purchase',
    );
    expect(await statusOf(owner)).toBe('expired');
  });

  test('when the store cannot be reached, a paying shop works for 72 hours more', async () => {
    const [owner, key] = await payingShop(store);
    await injectFault(key, { status: 503 });
    expect((await claim(owner, key)).reason).toBe('store_unreachable');
    await passPeriodEnd(owner, 'active', 2.9 * DAY);
    expect(await statusOf(owner)).toBe('active');
    await passPeriodEnd(owner, 'active', 3.1 * DAY);
    expect(await statusOf(owner)).toBe('expired');
  });

  test('an old purchase ends neither a trial nor a newer purchase', async () => {
    const owner = await newShop();
    const old = await buy(owner, { state: 'expired' });
    expect((await claim(owner, old)).status).toBe('trial');
    await claim(owner, await buy(owner, YEARLY));
    expect(await claim(owner, old)).toMatchObject({ status: 'active', plan: 'yearly' });
  });

  test('a refunded plan ended at the refund, however often the store is asked', async () => {
    const [owner] = await payingShop(store);
    await inStore(owner, { state: 'refunded' });
    const { body } = await post('billing/refresh', owner.token, {});
    expect(body).toMatchObject({ status: 'expired', renews_as: null });
    expect((Date.now() - Date.parse(body.period_ends_at)) / DAY).toBeCloseTo(0.5);
    await checkAfter(owner);
    expect(await subscriptionOf(owner)).toEqual(body);
  });

  test('a purchase that the store does not find keeps its paid time, and is given up 60 days later', async () => {
    const [owner, key] = await payingShop(store);
    await injectFault(key, { status: 404, body: { errorCode: 4040010 } });
    expect(await isStillAskedAbout(owner, key)).toBe(true);
    expect(await statusOf(owner)).toBe('active');
    await backdate(owner, 'private.purchases', 61 * DAY);
    await checkAfter(owner);
    expect(await isStillAskedAbout(owner, key)).toBe(false);
  });

  test('a purchase that names no shop serves exactly one of those that claim it at once', async () => {
    const owners = await Promise.all([1, 2, 3, 4].map(lapsedShop));
    const key = await buyOutsideApp(owners[0]);
    const answers = await Promise.all([...owners, ...owners].map((owner) => claim(owner, key)));
    expect(answers.map(({ status, reason }) => status ?? reason).sort()).toEqual([
      ...Array(2).fill('active'),
      ...Array(6).fill('other_business'),
    ]);
    for (const owner of owners) await checkAfter(owner);
    expect((await Promise.all(owners.map(statusOf))).sort()).toEqual([
      'active',
      'expired',
      'expired',
      'expired',
    ]);
  });

  test("a deleted shop's purchase goes to the next shop, even while the first is still being cleared", async () => {
    const [[first, key], next, third] = await Promise.all([payingShop(store), lapsedShop(), lapsedShop()]);
    await addCards(first, 201);
    await first.call('delete_account');
    const lateAnswer = { store, key, status: 'active', plan: 'monthly', period_ends_at: ago(-DAY) };
    await expect(sql('select record_purchase($1, $2)', first.shop.id, lateAnswer)).rejects.toThrow('revoked');

    expect((await claim(next, key)).status).toBe('active');
    expect((await claim(third, key)).reason).toBe('other_business');
    await passPeriodEnd(next, 'active', 4 * DAY);
    expect(await statusOf(next)).toBe('active');
  });
});

describe('Apple', () => {
  const claim = claimIn('apple');

  test("App Review's sandbox purchase is found", async () => {
    const owner = await lapsedShop();
    expect((await claim(owner, await buy(owner, { sandbox: true }))).status).toBe('active');
  });

  test.each(['its new shop', 'the scheduled check'])(
    'a subscription bought again for another shop leaves the first, when noticed by %s',
    async (first) => {
      const [[old, key], owner] = await Promise.all([payingShop('apple'), lapsedShop()]);
      await inStore(old, { account: owner.shop.id });
      await (first === 'its new shop' ? claim(owner, key) : checkAfter(old));
      expect(await statusOf(old)).toBe('expired');
      expect((await claim(owner, key)).status).toBe('active');
      expect((await claim(old, key)).reason).toBe('other_business');
    },
  );

  test('a retryable 404 is tried again at once, and later by the schedule', async () => {
    const [owner, key] = await payingShop('apple');
    const refusals = async () => (await callsAbout(key)).filter(({ status }) => status === 404).length;
    const end = await injectFault(key, { status: 404, body: { errorCode: 4040006 } });
    expect((await claim(owner, key)).reason).toBe('store_unreachable');
    expect(await refusals()).toBe(3);

    await passPeriodEnd(owner, 'grace');
    await end();
    await checkAfter(owner, '10 minutes');
    expect(await statusOf(owner)).toBe('grace');
  });
});

describe('Google', () => {
  const claim = claimIn('google');

  test('pending changes nothing, a purchase is acknowledged once, and a plan change replaces it', async () => {
    const owner = await lapsedShop();
    expect((await claim(owner, await buy(owner, { state: 'pending' }))).reason).toBe('pending');
    expect(await statusOf(owner)).toBe('expired');

    const yearly = await buy(owner, YEARLY);
    await claim(owner, yearly);
    await claim(owner, yearly);
    expect(await callsAbout(`${yearly}:acknowledge`)).toMatchObject([{ status: 204 }]);
    const monthly = await buy(owner, { state: 'cancelled', replaces: yearly });
    expect(await claim(owner, monthly)).toMatchObject({ status: 'active', plan: 'monthly' });
  });

  test('a failed acknowledgement is made at the next scheduled check', async () => {
    const owner = await lapsedShop();
    const key = await buy(owner);
    const end = await injectFault(`${key}:acknowledge`, { status: 503 });
    expect((await claim(owner, key)).status).toBe('active');
    await end();
    await checkAfter(owner, '10 minutes');
    expect(await inStore(owner)).toMatchObject([{ acknowledged: true }]);
  });

  test.each([
    ['named', buy],
    ['held', buyOutsideApp],
  ])("Play's Resubscribe serves the shop that its expired purchase %s, and no other", async (_, buyFirst) => {
    const [owner, other] = await Promise.all([lapsedShop(), lapsedShop()]);
    const expired = await buyFirst(owner, { state: 'expired' });
    if (buyFirst === buyOutsideApp) await claim(owner, expired);
    const key = await buyOutsideApp(owner, { resubscribes: expired });

    expect((await claim(other, key)).reason).toBe('other_business');
    expect((await claim(owner, key)).status).toBe('active');
    expect((await inStore(owner))[1]).toMatchObject({ acknowledged: true, account: owner.shop.id });
    await checkAfter(owner);
    expect(await statusOf(owner)).toBe('active');
  });

  test('after a 410 the purchase has ended, and is not asked about again', async () => {
    const [owner, key] = await payingShop('google');
    await passPeriodEnd(owner, 'forgotten');
    expect(await subscriptionOf(owner)).toMatchObject({ status: 'expired', renews_as: null });
    expect(await isStillAskedAbout(owner, key)).toBe(false);
  });
});
