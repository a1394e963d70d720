/** The picture of a card's stamps. Both wallets, the Design preview and the till draw this same SVG. */
import { SYMBOL_PATHS } from './symbols.ts';

/** Apple's strip, in points. */
export const STRIP = { width: 375, height: 144 };
const MARGIN = { x: 16, y: 8 };
const LARGEST_CELL = 104;

export interface StripDesign {
  stamp_goal: number;
  stamp_icon: string;
  color_bg: string;
  color_fg: string;
}

export const symbolPath = (name: string) => SYMBOL_PATHS[Object.hasOwn(SYMBOL_PATHS, name) ? name : 'star']!;

/** Centres and radius of each stamp, in the number of rows that makes them largest. */
export function layOutStamps(goal: number) {
  const [width, height] = [STRIP.width - 2 * MARGIN.x, STRIP.height - 2 * MARGIN.y];
  const { rows, columns, cell } = [1, 2, 3]
    .map((rows) => {
      const columns = Math.ceil(goal / rows);
      return { rows, columns, cell: Math.min(width / columns, height / rows, LARGEST_CELL) };
    })
    .reduce((best, next) => (next.cell > best.cell ? next : best));

  return Array.from({ length: goal }, (_, i) => {
    const row = Math.floor(i / columns);
    const inRow = Math.min(columns, goal - row * columns);
    return {
      x: STRIP.width / 2 + ((i % columns) - (inRow - 1) / 2) * cell,
      y: STRIP.height / 2 + (row - (rows - 1) / 2) * cell,
      r: cell * 0.43,
    };
  });
}

/** A card above a lowered goal fills with its next stamp, so it shows as one short. */
export const shownStamps = (stamps: number, goal: number) => Math.min(stamps, goal - 1);

export const progressText = (stamps: number, goal: number) => `${shownStamps(stamps, goal)} of ${goal}`;

/** `image` is the address of the shop's own stamp picture. `id` keeps two strips on one page apart. */
export function stripSvg(
  { stamp_goal, stamp_icon, color_bg, color_fg }: StripDesign,
  filled: number,
  image?: string,
  id = 'strip',
) {
  const symbol = (paint: string) =>
    `<path transform="translate(-12 -12)" d="${symbolPath(stamp_icon)}" ${paint}/>`;
  const picture =
    image &&
    `<image x="-19" y="-19" width="38" height="38" clip-path="url(#${id}-disc)" href="${encodeURI(image)}"/>`;
  const stamps = layOutStamps(stamp_goal).map(
    ({ x, y, r }, i) =>
      `<g transform="translate(${x} ${y}) scale(${r / 19})"><use href="#${id}-${i < filled ? 'on' : 'off'}"/></g>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${STRIP.width} ${STRIP.height}">
<defs>
<clipPath id="${id}-disc"><circle r="19"/></clipPath>
<g id="${id}-on"><circle r="19" fill="${color_fg}"/>${picture ?? symbol(`fill="${color_bg}"`)}</g>
<g id="${id}-off">
<circle r="18.4" fill="none" stroke="${color_fg}" stroke-opacity="0.55" stroke-width="1.2"/>
${image ? '' : symbol(`fill="${color_fg}" fill-opacity="0.16"`)}
</g>
</defs>
<rect width="${STRIP.width}" height="${STRIP.height}" fill="${color_bg}"/>${stamps.join('')}
</svg>`;
}
