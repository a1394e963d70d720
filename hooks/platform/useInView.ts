import { useIsFocused } from 'expo-router';
import { useForeground } from './useForeground';

/** Whether this screen is the one that someone is looking at. */
export function useInView() {
  const [focused, foreground] = [useIsFocused(), useForeground()];
  return focused && foreground;
}
