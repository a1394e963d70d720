import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import {
  AccessibilityInfo,
  Animated,
  BackHandler,
  Modal,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { deviceClock } from '@/lib/platform/clock';
import { addCard, eventsOf, newShop } from '../../helpers/backend';
import { holdUp, openApp, see, soon, switchApp, tap } from '../app';
import { speaker } from '../native/audio';
import { camera } from '../native/camera';

async function openTill(...states) {
  const owner = await newShop();
  const cards = await Promise.all(states.map((state) => addCard(owner, state)));
  await openApp('/scan', owner);
  await see('Cards are up to date');
  return cards;
}

async function scan(card) {
  await holdUp(card.serial);
  await see('No visit yet');
}

afterEach(() => AsyncStorage.removeItem('scan-options.v1'));

test('a stamp, a reward and a refusal each have their own haptic, and are heard and announced', async () => {
  speaker.played = [];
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
    'Anna',
    'Stamp added. Anna · 4 of 10',
    'José',
    'Card full! Reward waiting. José · One on the house',
    expect.stringContaining('Not a card of this business'),
  ]);
  await holdUp('https://example.com/wine');
  await soon(() => expect(speaker.played).toHaveLength(4));
  expect(speaker.mode).toEqual({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
});

test('a code that fires 30 times a second opens one sheet, which the back button closes for good', async () => {
  const [card] = await openTill({});
  // The clock moves with the readings, so that a busy machine cannot look like a gap between two.
  const clock = jest.spyOn(deviceClock, 'elapsed');
  clock.mockReturnValue(deviceClock.elapsed());
  const readAfter = (ms) => clock.mockReturnValue(deviceClock.elapsed() + ms) && holdUp(card.serial);
  const back = jest.spyOn(BackHandler, 'addEventListener');
  await scan(card);
  act(() => expect(back.mock.lastCall[1]()).toBe(true));
  await soon(() => expect(screen.queryAllByText('+1 stamp')).toHaveLength(0));
  for (let i = 0; i < 90; i++) await readAfter(33);
  expect(screen.queryAllByText('+1 stamp')).toHaveLength(0);
  await readAfter(2000);
  expect(screen.queryAllByText('+1 stamp')).toHaveLength(1);
  clock.mockRestore();
});

test("the next card's sheet, opening as the last one leaves, is made opaque by its animated value", async () => {
  const [anna, ben] = await openTill({}, { display_name: 'Ben' });
  await scan(anna);
  await tap('Close');
  await holdUp(ben.serial);
  await see('Ben');
  const { opacity } = screen
    .UNSAFE_getAllByType(Animated.View)
    .map(({ props }) => StyleSheet.flatten(props.style))
    .find((style) => style?.borderTopLeftRadius);
  expect(opacity).toBeInstanceOf(Animated.Value);
  expect(JSON.stringify(opacity)).toBe('1');
});

test('a keyboard scanner is heard with no tap and no on-screen keyboard, also behind the sheet', async () => {
  const [anna, ben] = await openTill({ display_name: 'Anna' }, { display_name: 'Ben' });
  const keys = screen.getByTestId('scanner', { includeHiddenElements: true });
  const timesFocused = () =>
    TextInput.prototype.focus.mock.contexts.filter(({ props }) => props.testID === 'scanner').length;
  expect([timesFocused(), keys.props.showSoftInputOnFocus]).toEqual([1, false]);

  fireEvent.changeText(keys, `]Q1${anna.serial}`);
  fireEvent(keys, 'submitEditing');
  await screen.findByRole('heading', { name: 'Anna' });
  // A modal is another window, which would take the keys.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);

  // The phone ignored clear(), and this scanner ends with Tab.
  fireEvent.changeText(keys, `]Q1${anna.serial}]Q1${ben.serial}`);
  fireEvent(keys, 'blur');
  await see('Another card');
  expect(timesFocused()).toBe(2);
  await tap('+1 stamp');
  await screen.findByRole('heading', { name: 'Ben' });
  await tap('+1 stamp');
  for (const card of [anna, ben]) await soon(async () => expect(await eventsOf(card)).toHaveLength(1));

  const field = await screen.findByLabelText('Card code or name');
  fireEvent(keys, 'blur');
  fireEvent(field, 'focus');
  await new Promise((resolve) => setTimeout(resolve, 200));
  expect(timesFocused()).toBe(2);
  fireEvent(field, 'blur');
  expect(timesFocused()).toBe(3);
});

test('a device with one camera uses it, and only an iPhone zooms in', async () => {
  const lens = async () => (await screen.findByTestId('camera')).props;
  camera.missingLenses = ['back', 'front'];
  await openTill();
  await see('The camera did not start');
  camera.missingLenses = ['back'];
  await tap('Try again');
  await soon(async () => expect(await lens()).toMatchObject({ facing: 'front', zoom: 0 }));
  camera.missingLenses = [];
  await tap('Use back camera');
  expect(await lens()).toMatchObject({ facing: 'back', zoom: Platform.OS === 'ios' ? 0.12 : 0 });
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
  await screen.findByLabelText('Use back camera');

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

  for (const [listener] of NetInfo.addEventListener.mock.calls)
    for (const type of ['wifi', 'cellular']) listener({ isConnected: true, type });
  expect(signal.aborted).toBe(true);
  await soon(async () => expect(await eventsOf(card)).toHaveLength(1));
});
