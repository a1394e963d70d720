import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ErrorBoundary } from '@/app/_layout';
import { NotSetUp } from '@/components/system/NotSetUp';
import { Providers } from '@/components/system/Providers';
import { addCard, newAccount, newShop, newStaff } from '../../helpers/backend';
import { closeApp, openApp, pressBack, ROUTE_FILES, see, tap } from '../app';

const SIGNED_OUT = { 'sign-in': 'Welcome', support: 'No problem found', '+not-found': 'No such page' };
const NEWCOMER = { onboarding: 'Join a shop' };
const OWNER = {
  scan: 'Point at the card',
  customers: 'Anna',
  messages: 'No messages yet',
  design: 'no lock screen hint',
  more: '30 trial days left',
  account: 'Corner Café · Owner',
  activity: 'No scans yet',
  'choose-customer': 'Who gets the offer?',
  compose: '0 of 150 characters',
  'counter-display': 'Scan for your stamp card',
  'customer/[id]': 'Nothing yet',
  'correct-card': 'Afterwards',
  'move-card': 'No other card yet',
  'scan-options': 'Keyboard scanners',
  'counter-code': 'Show this to a customer',
  guide: 'Make the card yours',
  reminder: 'Days of absence',
  staff: 'No staff yet',
  subscription: 'To subscribe or manage your plan',
};

test('every screen renders, clear of the status bar', async () => {
  const owner = await newShop();
  const card = await addCard(owner, { display_name: 'Anna' });
  expect(ROUTE_FILES.map((file) => file.replace(/^\.\/(\(tabs\)\/)?|\.tsx$/g, '')).sort()).toEqual(
    ['_layout', '_layout', 'index', ...Object.keys({ ...SIGNED_OUT, ...NEWCOMER, ...OWNER })].sort(),
  );

  for (const [screens, account] of [[SIGNED_OUT], [NEWCOMER, await newAccount()], [OWNER, owner]]) {
    await openApp('/', account);
    await see(Object.values(screens)[0]);
    for (const [route, text] of Object.entries(screens)) {
      act(() =>
        router.replace(
          `/${route
            .replace('[id]', card.id)
            .replace('+', '')
            .replace(/-card$/, `$&?card=${card.id}`)}`,
        ),
      );
      await see(text);
      for (const ground of screen.UNSAFE_getAllByProps({ role: 'main' }))
        expect(ground.props.style.paddingTop).toBe(59);
    }
    await closeApp();
  }
});

test('the crash screen leads to Support, and a build with no server says what to set', async () => {
  render(<ErrorBoundary retry={jest.fn()} />);
  await tap('Contact support');
  await tap('See the exact message');
  expect(await see('Stampfinch: App crash')).toBeVisible();

  render(<NotSetUp />, { wrapper: Providers });
  expect(await see('EXPO_PUBLIC_SUPABASE_URL')).toBeVisible();
});

test.each([
  ['/design', 'Choose a stamp symbol', 'Bakery'],
  ['/support', 'Continue on my phone', 'Scan this code'],
  ['/account', 'Delete account', 'Delete for good'],
  ['/staff', 'Revoke', 'Revoke access'],
])('the back button closes what %s opens, and stays on the screen', async (link, opener, inside) => {
  const owner = await newShop();
  await newStaff(owner);
  await openApp(link, owner);
  await tap(opener);
  await see(inside);
  await pressBack();
  expect(screen.queryAllByText(inside, { exact: false })).toHaveLength(0);
  expect(await see(opener)).toBeVisible();
});
