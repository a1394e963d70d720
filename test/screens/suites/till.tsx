import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { addCard, eventsOf, newShop } from '../../helpers/backend';
import { holdUp, openApp, pressBack, see, soon, switchApp, tap } from '../app';
import { camera } from '../native/camera';

async function openTill(...states) {
  const owner = await newShop();
  const cards = await Promise.all(states.map((state) => addCard(owner, state)));
  await openApp('/scan', owner);
  return cards;
}

async function scan(card) {
  await holdUp(card.serial);
  await see('No visit yet');
}

test('a stamp, a reward and a refusal each have their own haptic, and are announced', async () => {
  const [anna, jose] = await openTill(
    { stamps: 3, display_name: 'Anna' },
    { stamps: 9, display_name: 'José' },
  );
  for (const [card, outcome] of [
    [anna, 'Stamp added'],
    [jose, 'Card full!'],
  ]) {
    await scan(card);
    await tap('+1 stamp');
    await see(outcome);
  }
  await holdUp('https://example.com/menu');

  expect(Haptics.impactAsync.mock.calls).toEqual([['medium']]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text)).toEqual([
    'Stamp added. Anna · 4 of 10',
    'Card full! Reward waiting. José · One on the house',
    expect.stringContaining('Not a card of this business'),
  ]);
});

test('a code that fires 30 times a second opens one sheet, which the back button closes for good', async () => {
  const [card] = await openTill({});
  // The clock moves with the readings, so that a busy machine cannot look like a gap between two.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const readAfter = (ms) => clock.mockReturnValue(Date.now() + ms) && holdUp(card.serial);
  await scan(card);
  await pressBack();
  for (let i = 0; i < 90; i++) await readAfter(33);
  expect(screen.queryAllByText('+1 stamp')).toHaveLength(0);
  await readAfter(2000);
  expect(screen.queryAllByText('+1 stamp')).toHaveLength(1);
  clock.mockRestore();
});

test('a tap that cannot be stored says so, and gives no stamp', async () => {
  const [card] = await openTill({});
  await scan(card);
  await AsyncStorage.multiSet.withImplementation(
    () => Promise.reject(new Error('Disk full')),
    async () => {
      await tap('+1 stamp');
      await see('Not stored on this device');
    },
  );
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
  expect(await eventsOf(card)).toEqual([]);
});

test('the camera and the wake lock stop with the app, and the torch and front camera switch', async () => {
  await openTill();
  await tap('Turn torch on');
  expect((await screen.findByTestId('camera')).props).toMatchObject({ enableTorch: true, facing: 'back' });
  await tap('Use front camera');

  switchApp('background');
  expect(screen.queryAllByTestId('camera')).toHaveLength(0);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  switchApp('active');
  expect(screen.getByTestId('camera').props).toMatchObject({ enableTorch: false, facing: 'front' });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

test('the camera is asked for, and a grant made in Settings is noticed on return', async () => {
  camera.status = 'undetermined';
  await openTill();
  await tap('Allow camera');
  await screen.findByTestId('camera');

  const changeInSettings = (status) => {
    switchApp('background');
    camera.status = status;
    switchApp('active');
  };
  changeInSettings('denied');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  changeInSettings('granted');
  expect(await screen.findByTestId('camera')).toBeVisible();
});

test('a change of network gives up the hanging request', async () => {
  const [card] = await openTill({});
  await scan(card);
  const hanging = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  await tap('+1 stamp');
  await see('Sending – 1 pending');
  const [, { signal }] = hanging.mock.lastCall;
  hanging.mockRestore();

  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'cellular']) listener({ isConnected: true, type });
  expect(signal.aborted).toBe(true);
  await soon(async () => expect(await eventsOf(card)).toHaveLength(1));
});
