import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';
import { Providers } from '@/components/system/Providers';
import { Button, Notice, Reveal, RevealingScroll } from '@/components/ui';
import { soon } from '../app';

test('guards: a second touch at the same spot reaches no button, and a screen reader always does', () => {
  const pressed = [];
  render(
    ['Done', 'Sign out'].map((label) => (
      <Button key={label} label={label} onPress={() => pressed.push(label)} />
    )),
    { wrapper: Providers },
  );
  for (const [name, timestamp] of [
    ['Done', 1000],
    ['Sign out', 1180],
  ]) {
    const button = screen.getByRole('button', { name });
    button.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 90, pageY: 600, timestamp } });
    fireEvent.press(button);
  }
  expect(pressed).toEqual(['Done']);
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(pressed).toEqual(['Done', 'Sign out']);
});

test('guards: an error behind the keyboard is scrolled above it', async () => {
  const keyboard = [
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true),
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenY: 400 }),
  ];
  render(
    <RevealingScroll>
      <Notice kind="error" text="Refused" />
    </RevealingScroll>,
    { wrapper: Providers },
  );
  const scroll = screen.UNSAFE_getByType(ScrollView).instance;
  scroll.getNativeScrollRef = () => ({ measureInWindow: (tell) => tell(0, 0, 375, 667) });
  screen.UNSAFE_getByType(Reveal).findByType(View).instance.measureInWindow = (tell) => tell(0, 500, 375, 50);

  await soon(() => expect(scroll.scrollTo.mock.calls[0][0].y).toBeGreaterThanOrEqual(150));
  keyboard.forEach((spy) => spy.mockRestore());
});
