/** A keyboard scanner presses keys, and the device's layout decides which characters they give. */
import { cardCode, cleanCode, isSerial, SERIAL_LENGTH } from '@rules/codes';
import { isCutOff } from '../connection';
import { REFUSALS } from '../till/refusals';
import type { Till } from '../till/till';
import { type Reading, readScan } from './reading';

/** What a device shows for the keys that a scanner, set to a US layout as they are sold, means. */
const LAYOUTS = [
  { name: 'QWERTY', shows: '', means: '' },
  { name: 'QWERTZ', shows: 'ZY', means: 'YZ' },
  { name: 'AZERTY', shows: `QAZW?,&É"'(-È_ÇÀ§!`, means: 'AQWZMM123456789068' },
];
type Layout = (typeof LAYOUTS)[number];

/** The three characters, such as "]Q1", with which a scanner may name the kind of barcode. */
const SYMBOLOGY_LENGTH = 3;

const MISREAD = {
  cut: {
    title: 'The scanner misread this card',
    advice: 'Part of its code was lost or doubled. Scan it again.',
  },
  layout: {
    title: 'The scanner types other letters',
    advice: 'Set the scanner and this device to the same keyboard layout.',
  },
  unsure: {
    title: 'This new card cannot be checked',
    advice: 'Scanners can swap letters such as Y and Z, and the server is out of reach. Use the camera.',
  },
};

function decode(text: string, layout: Layout, prefix: string) {
  const meant = [...text.toUpperCase()].map((key) => layout.means[layout.shows.indexOf(key)] ?? key);
  const code = cleanCode(meant.join(''));
  const fromPrefix = code.includes(prefix) ? code.slice(code.indexOf(prefix)) : '';
  return {
    layout,
    code,
    serial: fromPrefix.slice(0, SERIAL_LENGTH),
    /** More follows, which a suffix or a doubled key would explain. */
    runsOn: /^[0-9A-Z]/.test(fromPrefix.slice(SERIAL_LENGTH)),
  };
}
type Decoded = ReturnType<typeof decode>;

const decodings = (till: Till, text: string) =>
  LAYOUTS.map((layout) => decode(text, layout, till.status.shop.serial_prefix));

/** Whether text in the search field came from a scanner: nobody types a serial or a link. */
export const isScannerText = (till: Till, text: string) =>
  decodings(till, text).some(({ serial }) => isSerial(serial)) ||
  (text.length >= SERIAL_LENGTH && /^\S*\d\S*$/.test(text) && !till.search(text, 1).length);

function whyNoCard(till: Till, text: string) {
  const codes = decodings(till, text);
  if (codes.some(({ code }) => code.includes(cleanCode(till.status.shop.enrol_token))))
    return REFUSALS.counter_code;
  if (codes.some(({ code, serial }) => serial || till.serialOf(cardCode(code)))) return MISREAD.cut;
  const keys = text.trim();
  const asLongAsASerial = [SERIAL_LENGTH, SERIAL_LENGTH + SYMBOLOGY_LENGTH].includes(keys.length);
  const foreign = codes.some(({ code }) => isSerial(code.slice(-SERIAL_LENGTH)) || code.includes('HTTP'));
  return asLongAsASerial && !foreign ? MISREAD.layout : REFUSALS.unknown_card;
}

/** The serial, if the keys can mean no other. */
function onlyMeaning(candidates: Decoded[]) {
  const serial = candidates[0]?.serial;
  return candidates.every((other) => other.serial === serial && !other.runsOn) ? serial : undefined;
}

/** Looks each up until one is found. False when the server cannot be asked. */
async function lookUp(till: Till, candidates: Decoded[], onWait: () => void) {
  if (isCutOff(till.status.connection)) return false;
  onWait();
  for (const serial of new Set(candidates.map((candidate) => candidate.serial))) {
    if (!(await till.refresh(serial))) return false;
    if (till.serialOf(serial)) break;
  }
  return true;
}

/** Reads one till's scanner. It waits for the server only when a new card's keys could mean two serials. */
export function createScannerReader(till: Till, onWait: () => void) {
  /** The layouts that fit the known cards scanned so far. */
  let likely = LAYOUTS;

  return async (text: string): Promise<Reading> => {
    const candidates = decodings(till, text).filter(({ serial }) => isSerial(serial));
    if (!candidates.length) return whyNoCard(till, text);

    const isKnown = ({ serial }: Decoded) => till.serialOf(serial);
    const unasked =
      !candidates.some(isKnown) && !onlyMeaning(candidates) && !(await lookUp(till, candidates, onWait));
    const known = candidates.filter(isKnown);
    if (known.length) {
      const proven = known.map(({ layout }) => layout);
      const stillLikely = proven.filter((layout) => likely.includes(layout));
      likely = stillLikely.length ? stillLikely : proven;
    }

    const trusted = unasked ? candidates.filter(({ layout }) => likely.includes(layout)) : candidates;
    const serial = known[0]?.serial ?? onlyMeaning(trusted);
    if (serial) return readScan(till, serial);
    if (candidates.some(({ runsOn }) => runsOn)) return MISREAD.cut;
    return unasked ? MISREAD.unsure : REFUSALS.unknown_card;
  };
}
