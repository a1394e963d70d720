import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { storage } from '@/lib/platform/storage';
import { support } from '@/lib/platform/support';
import { readSupportSettings } from '@/lib/support/settings';
import { addCard, newShop } from '../../helpers/backend';
import { openApp, see, soon, tap, type } from '../app';

const WORDS = 'Tea & cake #1 + 100% 🍰\nمرحبا こんにちは';
const asBuilt = { ...support };
afterEach(() => void Object.assign(support, asBuilt));

async function writeTo(channel, email?) {
  Object.assign(support, readSupportSettings({ channel, email }));
  await openApp('/support');
  await type('What happened? (optional)', WORDS);
  await see(/No problem found|other checks passed/);
  await tap('See the exact message');
  const shown = (await see('Stampfinch: Something else')).props.children;
  await tap('Close');
  await soon(() => expect(screen.queryByText('Your message')).toBeNull());
  return shown;
}

test("the deep link opens Support signed out, and an SMS link takes this platform's form", async () => {
  const shown = await writeTo('sms:+1 202 555 0142');
  await tap('Open SMS');
  await see('Send your message in SMS');
  const [start, body] = openURL.mock.lastCall[0].split('body=');
  expect(start).toBe(`sms:+12025550142${{ ios: '&', android: '?' }[Platform.OS]}`);
  expect(decodeURIComponent(body)).toBe(shown);
  expect(shown).toContain(`${WORDS}\n\nApp: `);
  expect(shown).toContain(`(${Platform.OS})`);
});

test('a Support channel that cannot prefill says so first, copies before it opens, and has a code for e-mail', async () => {
  const shown = await writeTo('signal:+1 202 555 0142', 'help@example.com');
  await see('Signal cannot fill in a message');
  await tap('Open Signal');
  await see('Paste and send it in Signal');
  expect(setStringAsync).toHaveBeenCalledWith(shown);
  expect(openURL).toHaveBeenCalledWith('https://signal.me/#p/+12025550142');
  expect(setStringAsync.mock.invocationCallOrder[0]).toBeLessThan(openURL.mock.invocationCallOrder[0]);

  await tap('Continue on my phone');
  await see('Send a photo');
  await tap('E-mail', 'radio');
  expect(screen.UNSAFE_getByProps({ label: 'QR code of your message' }).props.value).toMatch(
    /^mailto:help@.*Tea/,
  );
});

test('a refused Support link keeps the message, and gives the address and the other ways', async () => {
  const shown = await writeTo('telegram:@example_support', 'help@example.com');
  openURL.mockRejectedValueOnce(new Error('No app takes this link'));
  await tap('Open Telegram');
  await see('Could not open Telegram. Use another way, or write to @example_support.');

  await tap('E-mail');
  await see('Send your message in your mail app');
  const mail = new URL(openURL.mock.lastCall[0]);
  expect([mail.pathname, mail.searchParams.get('body')]).toEqual([
    'help@example.com',
    expect.stringContaining(shown.replaceAll('\n', '\r\n')),
  ]);
});

test('a build with no Support channel says so, and still copies and shares', async () => {
  const shown = await writeTo(undefined);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await see('This build has no support channel');
  await tap('Copy');
  await see('Message copied');
  await tap('Share');
  await soon(() => expect(share).toHaveBeenCalledWith({ message: shown }));
  expect(setStringAsync).toHaveBeenCalledWith(shown);
});

test("Support names only this device's store", async () => {
  await openApp('/support?topic=subscription');
  await tap('How do I cancel?');
  await see(`settings of ${{ ios: 'the App Store', android: 'Google Play' }[Platform.OS]}.`);
});

test('an uncaught error is stored for Support, with its screen but no id, before it closes the app', async () => {
  const [usual, closeTheApp] = [ErrorUtils.getGlobalHandler(), jest.fn(() => storage.getItem('errors.v1'))];
  ErrorUtils.setGlobalHandler(closeTheApp);
  const owner = await newShop();
  const card = await addCard(owner);
  await openApp(`/customer/${card.id}`, owner);
  await see(card.code);

  console.error.mockImplementationOnce(() => {});
  ErrorUtils.getGlobalHandler()(new TypeError(card.code), true);
  await soon(() => expect(closeTheApp).toHaveBeenCalledWith(expect.any(TypeError), true));
  expect(JSON.parse(await closeTheApp.mock.results[0].value)[0].where).toMatch(
    /^\/customer\/\[id\] TypeError[ \d:]+$/,
  );
  console.error.mockClear();
  screen.unmount();
  ErrorUtils.setGlobalHandler(usual);
});
