import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { support } from '@/hooks/support/useHandOver';
import { readSupportSettings } from '@/lib/support/settings';
import { openApp, see, soon, tap, type } from '../app';

const WORDS = 'Tea & cake #1 + 100% 🍰\nمرحبا こんにちは';
const asBuilt = { ...support };
afterEach(() => void Object.assign(support, asBuilt));

async function writeTo(channel, email?) {
  Object.assign(support, readSupportSettings({ channel, email }));
  await openApp('/support');
  await type('What happened? (optional)', WORDS);
  return (await see('Stampfinch: Something else')).props.children;
}

test("the deep link opens Support signed out, and an SMS link takes this platform's form", async () => {
  const shown = await writeTo('sms:+1 202 555 0142');
  await tap('Open SMS');
  await see('SMS opened');
  const [start, body] = openURL.mock.lastCall[0].split('body=');
  expect(start).toBe(`sms:+12025550142${{ ios: '&', android: '?' }[Platform.OS]}`);
  expect(decodeURIComponent(body)).toBe(shown);
  expect(shown).toContain(`${WORDS}\n\nApp: `);
  expect(shown).toContain(`(${Platform.OS})`);
});

test('a channel that cannot prefill says so first, and copies before it opens', async () => {
  const shown = await writeTo('signal:+1 202 555 0142');
  await see('Signal cannot fill in a message');
  await tap('Open Signal');
  await see('Paste your message there');
  expect(setStringAsync).toHaveBeenCalledWith(shown);
  expect(openURL).toHaveBeenCalledWith('https://signal.me/#p/+12025550142');
  expect(setStringAsync.mock.invocationCallOrder[0]).toBeLessThan(openURL.mock.invocationCallOrder[0]);
});

test('a refused link keeps the message, and offers e-mail, Share, Copy and the address', async () => {
  const shown = await writeTo('telegram:@example_support', 'help@example.com');
  openURL.mockRejectedValueOnce(new Error('No app takes this link'));
  await tap('Open Telegram');
  for (const text of ['Telegram did not open', 'Telegram: @example_support', 'Share', 'Copy'])
    await see(text);

  await tap('Open E-mail');
  await see('E-mail opened');
  const mail = new URL(openURL.mock.lastCall[0]);
  expect([mail.pathname, mail.searchParams.get('body')]).toEqual([
    'help@example.com',
    shown.replaceAll('\n', '\r\n'),
  ]);
});

test('a build with no channel says so, and still copies and shares', async () => {
  const shown = await writeTo(undefined);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await see('This build has no support channel');
  await tap('Copy');
  await see('Message copied');
  await tap('Share');
  await soon(() => expect(share).toHaveBeenCalledWith({ message: shown }));
  expect(setStringAsync).toHaveBeenCalledWith(shown);
});
