/** Latitude and longitude as people type and paste them. What could mean two places is refused, never guessed. */
import round from 'lodash/round';
import { holdsLink, readMapLink } from './map-link';

const AXES = {
  lat: {
    limit: 90,
    sides: 'NS',
    wanted: 'Enter a latitude from -90 to 90, such as 48.8566, or paste both numbers.',
  },
  lng: { limit: 180, sides: 'EW', wanted: 'Enter a longitude from -180 to 180, such as 2.3522.' },
};
type Axis = keyof typeof AXES;
type Typed = Record<Axis, string>;

const AMBIGUOUS: [RegExp, string][] = [
  [/[\d°'"] ?O\b|\bO ?\d/, 'O is east in some languages and west in others. Write E or W.'],
  [
    /^[-+]?\d+( \d+){1,2}([.,]\d+)?$/,
    'This could be one coordinate or two. Put ° after the degrees, or a semicolon between the two.',
  ],
  [
    /^[-+]?\d+(?: , ?|, )\d+$/,
    'This could be one coordinate or two. Take out the space, or put a semicolon between the two.',
  ],
  [/^[^, ]+,\d+,\d+$/, 'These commas can be read in two ways. Put a semicolon between the two numbers.'],
];

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';
/** Degrees, then perhaps minutes and seconds, with a sign or a side of the globe. */
const ANGLE = new RegExp(
  `^([-+NSEW]?) ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW]?)$`,
);
/** About 10 cm. */
const DECIMALS = 6;
const LONGEST_PAIR = 100;

// The marks go first, since NFKC would turn º into a letter.
const plain = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s()]+/g, ' ')
    .trim();

function readAngle(axis: Axis, text: string) {
  const { limit, sides } = AXES[axis];
  const [, before = '', degrees, minutes, seconds, after = ''] = ANGLE.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].flatMap((part) => (part ? Number(part.replace(',', '.')) : []));
  const size = parts.reduce((sum, part, i) => sum + part / 60 ** i, 0);
  const side = before + after;
  const sound =
    parts.length > 0 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every((part) => part < 60) &&
    ['', '+', '-', ...sides].includes(side) &&
    size <= limit;
  return sound ? round(side === '-' || side === sides[1] ? -size : size, DECIMALS) : undefined;
}

/** Every way to cut a text into a latitude and a longitude. The longitude may come first if both name their side. */
function pairsIn(text: string) {
  if (text.length > LONGEST_PAIR || (readAngle('lat', text) ?? readAngle('lng', text)) !== undefined)
    return [];
  return (
    [...text.matchAll(/ ?[,;/] ?| |(?<=[NS])(?=\d)/g)]
      .map(({ index, 0: gap }) => {
        const [first, second] = [text.slice(0, index), text.slice(index + gap.length)];
        return /[EW]/.test(first) && /[NS]/.test(second)
          ? { lat: second, lng: first }
          : { lat: first, lng: second };
      })
      .filter(({ lat, lng }) => readAngle('lat', lat) !== undefined && readAngle('lng', lng) !== undefined)
      // "48° 61.5" is a mistyped latitude, not a pair.
      .filter(({ lat, lng }) => lat.includes('°') === lng.includes('°'))
  );
}

/** The pair that one field holds, if it holds one, or why it cannot be read. */
function readPair(typed: string): Typed | string | undefined {
  if (holdsLink(typed)) return readMapLink(typed);
  const text = plain(typed);
  const [pair, another] = pairsIn(text);
  if (another) return 'This can be read in two ways. Put a semicolon between latitude and longitude.';
  return AMBIGUOUS.find(([form]) => form.test(text))?.[1] ?? pair;
}

export function readLocation(typed: Typed): { place?: Record<Axis, number | null>; errors?: Partial<Typed> } {
  let parts = { lat: plain(typed.lat), lng: plain(typed.lng) };
  if (!parts.lat && !parts.lng) return { place: { lat: null, lng: null } };
  for (const axis of ['lng', 'lat'] as const) {
    const pair = readPair(typed[axis]);
    if (typeof pair === 'string') return { errors: { [axis]: pair } };
    parts = pair ?? parts;
  }
  const [lat, lng] = [readAngle('lat', parts.lat), readAngle('lng', parts.lng)];
  if (lat === undefined) return { errors: { lat: AXES.lat.wanted } };
  return lng === undefined ? { errors: { lng: AXES.lng.wanted } } : { place: { lat, lng } };
}

/** A pair or a link in one field, as the text of both. */
export function spreadPair(typed: string) {
  const pair = readPair(typed);
  return typeof pair === 'object' ? pair : undefined;
}
