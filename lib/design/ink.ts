import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import type { Design } from '@rules/pass-face';

extend([a11y]);

type Colours = Pick<Design, 'color_bg' | 'color_fg'>;

export const isReadable = ({ color_bg, color_fg }: Colours) => colord(color_fg).isReadable(color_bg);

/** The card's text colour where it can be read. Otherwise black or white, one of which always can. */
export const readableInk = ({ color_bg, color_fg }: Colours) =>
  [color_fg, '#000000'].find((ink) => isReadable({ color_bg, color_fg: ink })) ?? '#FFFFFF';
