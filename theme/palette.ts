export const BRAND = { ground: '#0D2E2A', accent: '#00B67A', paper: '#F4EFE6', beak: '#FF9500' };

const always = {
  accent: BRAND.accent,
  onAccent: '#191C1F',
  accentTint: '#00B67A20',
  /** Not the accent, which would make a waiting reward look like a button. */
  reward: '#F2B84B',
  scrim: '#00000099',
  viewfinder: BRAND.ground,
  onViewfinder: '#FFFFFF',
  qrInk: '#000000',
  qrPaper: '#FFFFFF',
};

export const light = {
  ...always,
  page: BRAND.paper,
  card: '#FEFDFC',
  sheet: '#FFFFFF',
  hairline: '#0000002B',
  pressed: '#0000001F',
  inputBorder: '#767C85',
  text: '#191C1F',
  secondary: '#565D68',
  accentText: '#006B47',
  warning: '#92400E',
  danger: '#B91C1C',
  // Opaque, since the green wash would muddy them.
  warningTint: '#FEF6EA',
  dangerTint: '#FDF0EF',
  wash: ['#00B67A33', '#00B67A1F', '#00B67A12', '#00B67A08'] as [string, string, ...string[]],
};
export type Palette = typeof light;

export const dark: Palette = {
  ...always,
  page: '#000000',
  card: '#141414',
  sheet: '#16181C',
  hairline: '#FFFFFF1F',
  pressed: '#FFFFFF29',
  inputBorder: '#7B8188',
  text: '#FFFFFF',
  secondary: '#A3A9AF',
  accentText: BRAND.accent,
  warning: '#FF9500',
  danger: '#F28B82',
  warningTint: '#241D13',
  dangerTint: '#231717',
  wash: ['#00B67A4D', '#00B67A2E', '#00B67A1A', '#00B67A0D'],
};

export const WASH_STOPS = [0, 0.28, 0.58, 1] as const;

/** The colours that text and icons may take. */
export type Tone = 'text' | 'secondary' | 'accentText' | 'warning' | 'danger' | 'onAccent' | 'onViewfinder';

/** What Design offers for a shop's own card. */
export const CARD_SWATCHES = {
  color_bg: {
    Forest: BRAND.ground,
    Espresso: '#4A2C1D',
    Berry: '#8A1C4A',
    Navy: '#16325C',
    Charcoal: '#191C1F',
    Brick: '#A63A22',
    Honey: '#F2B84B',
    Blush: '#F6CFCB',
    Mint: '#BFE8D5',
    Cream: BRAND.paper,
  },
  color_fg: {
    Cream: BRAND.paper,
    White: '#FFFFFF',
    Honey: '#F2B84B',
    Espresso: '#4A2C1D',
    Charcoal: '#191C1F',
  },
};
