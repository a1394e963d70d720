import { Platform } from 'react-native';
import { recentErrors } from '@/lib/error-log';
import { Fault } from '@/lib/fault';
import * as services from '@/services/billing';
import { fakeBilling } from '../../../dev/fakes/billing';
import { newShop, sql } from '../../helpers/backend';
import { openApp, see, switchApp, tap } from '../app';

describe('the paywall', () => {
  let owner, billing, swapped;

  beforeEach(async () => {
    owner = await newShop();
    billing = fakeBilling(Platform.select({ ios: 'apple', android: 'google' }), (answer) =>
      sql(
        `update subscriptions set (${Object.keys(answer)}) =
           (select ${Object.keys(answer)} from json_populate_record(null::subscriptions, $2))
         where business_id = $1`,
        owner.shop.id,
        answer,
      ),
    );
    swapped = jest.spyOn(services, 'billingFor').mockReturnValue(billing);
  });
  afterEach(() => swapped.mockRestore());

  test('shows each state that the store reports on a return to the app', async () => {
    await openApp('/subscription', owner);
    await see('30 trial days left');
    await see('€14.90 a month');
    for (const [status, words] of [
      ['active', 'Monthly, paid until'],
      ['grace', 'Payment overdue'],
      ['expired', 'Subscription ended'],
    ]) {
      switchApp('background');
      billing.set(status);
      switchApp('active');
      expect(await see(words)).toBeVisible();
    }
  });

  test('says why the plans or a purchase failed, and lets each be tried again', async () => {
    billing.failures.getPlans = new Fault('store_unreachable', 'No plans today.');
    billing.failures.purchase = new Fault('cancelled', 'Nothing has changed.');
    await openApp('/subscription', owner);
    await see('No plans today.');
    delete billing.failures.getPlans;
    await tap('Retry');
    expect(recentErrors()).toContainEqual(
      expect.objectContaining({ code: 'store_unreachable', where: 'billing' }),
    );

    await tap('Subscribe yearly');
    await see('Nothing has changed.');
    await see('30 trial days left');
    delete billing.failures.purchase;
    await tap('Subscribe yearly');
    expect(await see('Yearly, paid until')).toBeVisible();
  });
});
