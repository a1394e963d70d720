import { useTheme } from 'react-native-paper';
import type { Theme } from '@/theme/paper';

export const usePalette = () => useTheme<Theme>().palette;
