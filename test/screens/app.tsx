import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { AppState, Linking, Modal, StyleSheet } from 'react-native';
import { accountActions, signIn } from '@/services/account';
import { abandonRequests } from '@/services/network';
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

const isInert = (view) =>
  Boolean(view) &&
  (StyleSheet.flatten(view.props.style)?.pointerEvents === 'box-only' || isInert(view.parent));

/** Waits until the control takes taps. */
export async function tap(name, role = 'button') {
  const control = await soon(() => {
    const found = screen.getByRole(role, { name, disabled: false });
    expect(isInert(found)).toBe(false);
    return found;
  });
  fireEvent.press(control);
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

export async function holdUp(data) {
  fireEvent(
    await screen.findByTestId('camera', { includeHiddenElements: true }, patiently),
    'barcodeScanned',
    { data },
  );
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

// The last sign-out's request would outlive the tests.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 500)).then(abandonRequests));
