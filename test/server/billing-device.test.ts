/** The app's `Billing`, between the fake stores and the real server. */
import { Fault } from '@/lib/fault';
import { createBilling } from '@/services/factories/billing';
import { post } from '../helpers/backend';
import { inStore, lapsedShop, statusOf } from '../helpers/billing';
import { askFakes } from '../helpers/fakes';

/** `payer` is the owner whose store account the phone is signed in to. */
function phone(store, owner, payer = owner, overrides = {}) {
  const buyer = payer.shop.id;
  const native = {
    currentKeys: () => askFakes('GET', `stores/counter/owned/${buyer}/${store}`),
    buy: (productId, account, key) =>
      askFakes('POST', 'stores/counter/buy', {
        store,
        buyer,
        productId,
        account,
        replaces: key ?? undefined,
      }),
    ...overrides,
  };
  const api = {
    callSql: (name) => owner.call(name),
    async callFunction(path, request) {
      const { status, body } = await post(path, owner.token, request);
      return status === 200 ? body : Promise.reject(new Fault(body.reason, body.message));
    },
  };
  return createBilling(api, { id: store, open: () => native }, owner.shop.id);
}

const refusal = (promise) => promise.catch(({ code }) => code);
const twoShops = () => Promise.all([lapsedShop(), lapsedShop()]);

describe.each([
  ['apple', 'google', 'monthly'],
  ['google', 'apple', 'yearly'],
])('%s', (store, otherStore, planAfterSwitch) => {
  test('a switch leaves one purchase, and a plan that is running is not bought again', async () => {
    const owner = await lapsedShop();
    const billing = phone(store, owner);
    await billing.purchase('monthly');
    await billing.purchase('monthly');
    expect(await inStore(owner)).toHaveLength(1);
    expect(await billing.purchase('yearly')).toMatchObject({ plan: planAfterSwitch, renews_as: 'yearly' });
    expect((await inStore(owner)).filter(({ state }) => state === 'active')).toHaveLength(1);
  });

  test('no second bill starts in the other store or another account, until the first has ended', async () => {
    const [owner, partner] = await twoShops();
    await phone(store, owner).purchase('monthly');
    for (const second of [phone(otherStore, owner), phone(store, owner, partner)])
      expect(await refusal(second.purchase('yearly'))).toBe('managed_elsewhere');
    expect([...(await inStore(owner, { state: 'refunded' })), ...(await inStore(partner))]).toHaveLength(1);

    expect((await phone(otherStore, owner).status()).status).toBe('expired');
    expect(await phone(otherStore, owner).purchase('yearly')).toMatchObject({
      plan: 'yearly',
      store: otherStore,
    });
  });

  test("another shop's purchase is never replaced, and is taken over once that shop is deleted", async () => {
    const [first, second] = await twoShops();
    await phone(store, first).purchase('monthly');
    const billing = phone(store, second, first, { buy: () => Promise.reject(new Error('It was replaced.')) });
    expect(await refusal(billing.purchase('yearly'))).toBe('other_business');
    expect(await refusal(billing.restore())).toBe('other_business');
    expect([(await billing.status()).status, await statusOf(first)]).toEqual(['expired', 'active']);

    await first.call('delete_account');
    expect(await billing.status()).toMatchObject({ status: 'active', plan: 'monthly' });
  });
});

test('a pending payment on Google is not bought twice, and is acknowledged once it is through', async () => {
  const owner = await lapsedShop();
  const billing = phone('google', owner);
  await askFakes('PUT', `stores/counter/next/${owner.shop.id}/pending`);
  for (const plan of ['monthly', 'yearly']) expect(await refusal(billing.purchase(plan))).toBe('pending');
  expect(await refusal(billing.restore())).toBe('pending');
  expect((await billing.status()).status).toBe('expired');

  await inStore(owner, { state: 'active' });
  expect((await billing.status()).status).toBe('active');
  expect(await inStore(owner)).toMatchObject([{ acknowledged: true }]);
});

test("the store's own error is kept as the cause", async () => {
  const [owner, cause] = [await lapsedShop(), new Error('Google Play answered 2')];
  const failing = (call) => phone('google', owner, owner, { [call]: () => Promise.reject(cause) });
  const fault = { code: 'store_unreachable', cause };
  await expect(failing('products').getPlans()).rejects.toMatchObject(fault);
  await expect(failing('buy').purchase('monthly')).rejects.toMatchObject(fault);
  await expect(failing('currentKeys').restore()).rejects.toMatchObject(fault);
});
