export const TYPE = {
  hero: { fontSize: 44, lineHeight: 50, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  bar: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  empty: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 10, lineHeight: 14, fontWeight: '600' },
} as const;

export const RADIUS = { control: 12, card: 16, dialog: 20, sheet: 24, round: 999 };
export const WIDTH = { page: 820, form: 460, dialog: 420 };
export const SIDE_SPACE = { page: 20, signIn: 24 };
export const TOUCH = 48;
export const MOTION_MS = 220;
export const DOUBLE_TAP_MS = 320;
/** How far apart the two halves of a double tap may land. */
export const DOUBLE_TAP_REACH = 24;
