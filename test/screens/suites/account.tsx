import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { settings } from '@/lib/platform/settings';
import { newShop } from '../../helpers/backend';
import { openApp, see, soon, tap, type } from '../app';

test("deleting an account names only the device's own store, and ends where the legal links still open", async () => {
  const owner = await newShop();
  const [own, other] = Platform.select({
    ios: ['App Store', /Google Play/],
    android: ['Google Play', /App Store/],
  });
  await openApp('/account', owner);
  await tap(/Delete account/);
  await see(own);
  expect(screen.queryByText(other)).toBeNull();

  await type('Password', owner.password);
  await tap('Delete for good');
  await see('Your account has been deleted.');
  await tap('Privacy policy');
  await soon(() => expect(openURL).toHaveBeenCalledWith(settings.privacyUrl));
});
