import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { RADIUS } from './metrics';
import { dark, light, type Palette } from './palette';

export type Theme = MD3Theme & { palette: Palette };

const build = (base: MD3Theme, palette: Palette): Theme => ({
  ...base,
  palette,
  roundness: RADIUS.control,
  colors: {
    ...base.colors,
    primary: palette.accentText,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.hairline,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondary,
    outline: palette.inputBorder,
    outlineVariant: palette.hairline,
    error: palette.danger,
  },
});

export const THEMES = { light: build(MD3LightTheme, light), dark: build(MD3DarkTheme, dark) };
