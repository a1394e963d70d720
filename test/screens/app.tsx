import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { AppState, Linking, Modal } from 'react-native';
import { REACTION_MS } from '@/lib/scan/flow';
import { accountActions, signIn } from '@/services/account';
import { camera } from './native/camera';

export const ROUTE_FILES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file}`);

const routes = Object.assign((file) => jest.requireActual(`../../app/${file}`), { keys: () => ROUTE_FILES });
const patiently = { timeout: 20_000 };

/** Opens the app by a deep link, signed in when given an account. */
export async function openApp(path, account?) {
  await accountActions.start();
  if (account) {
    await signIn.withPassword(account.email, account.password);
    await accountActions.enter();
  }
  // iOS asks the first, and Android the second.
  getLinkingURL.mockReturnValue(`stampfinch:/${path}`);
  Linking.getInitialURL.mockResolvedValue(`stampfinch:/${path}`);
  render(<ExpoRoot context={routes} />);
}

export async function closeApp() {
  screen.unmount();
  await accountActions.signOut();
}

export const soon = (check) => waitFor(check, patiently);
export const see = async (text) => (await screen.findAllByText(text, { exact: false }, patiently))[0];
export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patiently));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

export async function holdUp(data) {
  fireEvent(
    await screen.findByTestId('camera', { includeHiddenElements: true }, patiently),
    'barcodeScanned',
    { data },
  );
  await act(() => new Promise((resolve) => setTimeout(resolve, REACTION_MS + 20)));
}

export function switchApp(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

/** Android gives its back button to the topmost modal. */
export async function pressBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await soon(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
}

afterEach(async () => {
  camera.status = 'granted';
  await accountActions.signOut();
});
