import { useWindowDimensions } from 'react-native';

/** Whether the window lies on its side, with room for two columns. */
export function useLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height && width >= 560;
}
