import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { recentErrors } from '@/lib/error-log';
import { Fault } from '@/lib/fault';
import * as services from '@/services/billing';
import { fakeBilling } from '../../../dev/fakes/billing';
import { newShop, sql } from '../../helpers/backend';
import { openApp, see, soon, switchApp, tap } from '../app';

const APPLE = { id: 'apple', name: 'the App Store', words: /App Store|Apple|iPhone/ };
const GOOGLE = { id: 'google', name: 'Google Play', words: /Google|Android/ };
const [own, other] = Platform.select({ ios: [APPLE, GOOGLE], android: [GOOGLE, APPLE] });

describe('the paywall', () => {
  let owner, billing, answers, swapped;

  async function record(answer) {
    const columns = Object.keys(answer).join();
    await sql(
      `update subscriptions set (${columns}) = (select ${columns} from json_populate_record(null::subscriptions, $2))
       where business_id = $1`,
      owner.shop.id,
      answer,
    );
    answers++;
  }

  function returnWith(status, details?) {
    switchApp('background');
    billing.set(status, details);
    switchApp('active');
  }

  beforeEach(async () => {
    [owner, billing, answers] = [await newShop(), fakeBilling(own.id, record), 0];
    swapped = jest.spyOn(services, 'billingFor').mockReturnValue(billing);
  });
  afterEach(() => swapped.mockRestore());

  test("shows each state on a return to the app, and names only the device's own store", async () => {
    await openApp('/subscription', owner);
    await see('30 trial days left');
    await see(`until you cancel in ${own.name}`);
    for (const [status, words, details] of [
      ['active', 'Monthly, paid until'],
      ['grace', 'Payment overdue'],
      ['expired', 'Subscription ended'],
      ['active', `not by ${own.name}`, { store: other.id }],
    ]) {
      returnWith(status, details);
      expect(await see(words)).toBeVisible();
      expect(screen.queryByText(other.words)).toBeNull();
    }
    expect(screen.queryByRole('button', { name: /Switch to|Subscribe|Manage/ })).toBeNull();
  });

  test('a payment is noticed on a return to any screen, and on opening the paywall', async () => {
    await openApp('/more', owner);
    await see('30 trial days left');
    await soon(() => expect(answers).toBe(1));
    returnWith('expired');
    await see('Subscription ended');
    billing.set('active');
    await tap(/Subscription/);
    expect(await see('Your plan')).toBeVisible();
  });

  test('the wait for a payment is no longer shown once it is through', async () => {
    billing.failures.purchase = new Fault('pending', 'Waiting for the payment.');
    await openApp('/subscription', owner);
    await tap('Subscribe monthly');
    await see('Waiting for the payment.');
    returnWith('active');
    await see('Monthly, paid until');
    await soon(() => expect(screen.queryByText(/Waiting/)).toBeNull());
  });

  test('a restore during grace is still overdue, and leads to the payment method', async () => {
    billing.set('grace');
    await openApp('/subscription', owner);
    await tap('Restore purchases');
    await see('still overdue');
    expect(screen.queryByText(/up to date/)).toBeNull();
    await tap('Update payment method');
    await soon(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`${own.id}.com`)));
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
