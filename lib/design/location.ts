const DEGREES = '[-+]?\\d{1,3}(?:[.,]\\d+)? ?°?(?: ?[NSEW])?';
const ONE = new RegExp(`^${DEGREES}$`);
const PAIR = new RegExp(`^\\(?(${DEGREES})(?: ?[;,] ?| )(${DEGREES})\\)?$`);

const AXES = {
  lat: {
    limit: 90,
    sides: 'NS',
    wanted: 'Enter a latitude from -90 to 90, such as 48.8566, or paste both numbers.',
  },
  lng: { limit: 180, sides: 'EW', wanted: 'Enter a longitude from -180 to 180, such as 2.3522.' },
};

type Typed = Record<keyof typeof AXES, string>;

const plain = (text: string) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Spreads a pair that was pasted into either field over both. */
export function splitPair(typed: Typed): Typed {
  for (const text of [typed.lat, typed.lng].map(plain)) {
    // "48,85" is one number, and "48,8,2" could be two different pairs.
    const [, lat, lng] = (!ONE.test(text) && !/^[^, ]+,\d+,\d+$/.test(text) && PAIR.exec(text)) || [];
    if (lat && lng) return { lat, lng };
  }
  return { lat: typed.lat, lng: typed.lng };
}

function readDegrees(axis: keyof Typed, typed: string) {
  const { limit, sides } = AXES[axis];
  const text = plain(typed);
  const side = /[NSEW]/.exec(text)?.[0];
  const degrees = parseFloat(text.replace(',', '.'));
  if (!ONE.test(text) || Math.abs(degrees) > limit || (side && (degrees < 0 || !sides.includes(side))))
    return undefined;
  return side === sides[1] ? -degrees : degrees;
}

export function readLocation(typed: Typed): {
  place?: Record<keyof Typed, number | null>;
  errors?: Partial<Typed>;
} {
  const parts = splitPair(typed);
  if (!plain(parts.lat + parts.lng)) return { place: { lat: null, lng: null } };
  const [lat, lng] = [readDegrees('lat', parts.lat), readDegrees('lng', parts.lng)];
  if (lat === undefined) return { errors: { lat: AXES.lat.wanted } };
  return lng === undefined ? { errors: { lng: AXES.lng.wanted } } : { place: { lat, lng } };
}
