import { BRAND } from './palette';

const { ground, accent, paper, beak } = BRAND;

const scallops = Array.from(
  { length: 18 },
  (_, i) => `<circle cx="50" cy="10" r="8" transform="rotate(${i * 20} 50 50)"/>`,
);

/** A finch on a scalloped seal, drawn in a 100 × 100 box. The app icon is made from it. */
export const MARK = `
<g fill="${accent}"><circle cx="50" cy="50" r="42"/>${scallops.join('')}</g>
<circle cx="50" cy="50" r="36" fill="${ground}"/>
<path d="M48 66v9M55 65v10" stroke="${beak}" stroke-width="2.2" stroke-linecap="round"/>
<path d="M67 33.5l11 5.5-10 5z" fill="${beak}"/>
<path d="M21 62l24-19c1-9 5-15.5 13-15.5 7 0 11.5 5.5 11.5 13 0 3 .5 5 .5 8C70 60 62 68 50 68c-5 0-9-1.5-12-4l-14 3z" fill="${paper}"/>
<path d="M33 59l15-13c5-4 12 0 10 6-2 7-13 9-25 7z" fill="${accent}"/>
<circle cx="61" cy="37" r="2.1" fill="${ground}"/>`;
