/** The picture of a card's stamps. Both wallets, the enrolment page, the Design preview and the till draw this same SVG. */
import { rewardTicket, TICKET } from './reward-ticket.ts';
import { SYMBOL_PATHS } from './symbols.ts';

/** A picture's size in points, and the room kept above and below what it shows. */
export interface Frame {
  width: number;
  height: number;
  margin: number;
}
/** Apple's strip. */
export const STRIP: Frame = { width: 375, height: 144, margin: 8 };

const SIDE_MARGIN = 16;
const LARGEST_CELL = 104;
const ROWS = [1, 2, 3, 4, 5];

export interface StripDesign {
  stamp_goal: number;
  stamp_icon: string;
  color_bg: string;
  color_fg: string;
}

export interface CardCounts {
  stamps: number;
  rewards_open: number;
}
export const EMPTY_CARD: CardCounts = { stamps: 0, rewards_open: 0 };

export const symbolPath = (name: string) => SYMBOL_PATHS[Object.hasOwn(SYMBOL_PATHS, name) ? name : 'star']!;

/** Centres and radius of `count` stamps below `top`, in the number of rows that makes them largest. */
export function layOutStamps(count: number, frame = STRIP, top = 0) {
  const [width, height] = [frame.width - 2 * SIDE_MARGIN, frame.height - top - 2 * frame.margin];
  const { rows, columns, cell } = ROWS.map((rows) => {
    const columns = Math.ceil(count / rows);
    return { rows, columns, cell: Math.min(width / columns, height / rows, LARGEST_CELL) };
  })
    // The last row must be more than half full.
    .filter(({ rows, columns }) => count > (rows - 0.5) * columns)
    .reduce((best, next) => (next.cell > best.cell ? next : best));

  return Array.from({ length: count }, (_, i) => {
    const row = Math.floor(i / columns);
    const inRow = Math.min(columns, count - row * columns);
    return {
      x: frame.width / 2 + ((i % columns) - (inRow - 1) / 2) * cell,
      y: (top + frame.height) / 2 + (row - (rows - 1) / 2) * cell,
      r: cell * 0.43,
    };
  });
}

/** A card keeps every stamp when the goal is lowered under it, so it may have more circles than the goal. */
export const circlesOf = (goal: number, { stamps, rewards_open }: CardCounts, frame = STRIP) =>
  layOutStamps(Math.max(goal, stamps), frame, rewards_open ? frame.margin + TICKET.height : 0);

export const progressText = (stamps: number, goal: number) => `${stamps} of ${goal}`;

interface Options {
  /** The address of the shop's own stamp picture. */
  image?: string;
  /** Keeps two pictures on one page apart. */
  id?: string;
  frame?: Frame;
}

/** The stamps, under a ticket while a reward is waiting. */
export function stampsSvg(
  design: StripDesign,
  card: CardCounts,
  { image, id = 'strip', frame = STRIP }: Options = {},
) {
  const { stamp_goal, stamp_icon, color_bg, color_fg } = design;
  const symbol = (paint: string) =>
    `<path transform="translate(-12 -12)" d="${symbolPath(stamp_icon)}" ${paint}/>`;
  const picture =
    image &&
    `<image x="-19" y="-19" width="38" height="38" clip-path="url(#${id}-disc)" href="${encodeURI(image)}"/>`;
  const stamps = circlesOf(stamp_goal, card, frame).map(
    ({ x, y, r }, i) =>
      `<g transform="translate(${x} ${y}) scale(${r / 19})"><use href="#${id}-${i < card.stamps ? 'on' : 'off'}"/></g>`,
  );
  const ticket = `<g transform="translate(${(frame.width - TICKET.width) / 2} ${frame.margin})">${rewardTicket(color_fg, color_bg)}</g>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${frame.width} ${frame.height}">
<defs>
<clipPath id="${id}-disc"><circle r="19"/></clipPath>
<g id="${id}-on"><circle r="19" fill="${color_fg}"/>${picture ?? symbol(`fill="${color_bg}"`)}</g>
<g id="${id}-off">
<circle r="18.4" fill="none" stroke="${color_fg}" stroke-opacity="0.55" stroke-width="1.2"/>
${image ? '' : symbol(`fill="${color_fg}" fill-opacity="0.16"`)}
</g>
</defs>
<rect width="${frame.width}" height="${frame.height}" fill="${color_bg}"/>${card.rewards_open ? ticket : ''}${stamps.join('')}
</svg>`;
}
