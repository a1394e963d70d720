const NUMBER = '(-?\\d{1,3}\\.\\d+)';
const PAIR = `${NUMBER},\\+?${NUMBER}`;

// Other maps use the same parameters with the longitude first.
const KNOWN_MAP = /geo:|(?:^|[/.])(?:google|apple|openstreetmap|osm)\.|goo\.gl|maps\.apple\//i;

// A link's pin comes before the centre of its view, which may be streets away.
const PLACES = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `(?:[?&](?:q|query|coordinate|destination|daddr)=|/(?:place|search)/)${PAIR}`,
  // The middle of a route is no place, and a search by name has zeros here.
  `^(?!.*/dir/).*?(?:geo:(?!0\\.0+,0\\.0+\\b)|@|[?&](?:ll|center)=)${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

export const holdsLink = (text: string) => /geo:|[a-z]\.[a-z]{2,}[/?]/i.test(text);

/** The coordinates that a map link spells out, or why there are none. Nothing is looked up. */
export function readMapLink(text: string) {
  if (!KNOWN_MAP.test(text))
    return 'Only links from Google Maps, Apple Maps and OpenStreetMap are read. Paste the two numbers instead.';
  const link = text.replace(/%2C/gi, ',').replaceAll('%20', '+');
  const [, lat, lng] = PLACES.map((place) => place.exec(link)).find(Boolean) ?? [];
  return lat && lng
    ? { lat, lng }
    : 'This link holds no coordinates. Press and hold your shop on the map, then copy the two numbers.';
}
