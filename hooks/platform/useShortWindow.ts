import { useWindowDimensions } from 'react-native';

/** Whether the window is like a phone on its side. */
export function useShortWindow() {
  const { width, height } = useWindowDimensions();
  return width > height && height < 500;
}
