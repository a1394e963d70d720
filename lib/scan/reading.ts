import { cleanCode, isCardCode, isSerial } from '@rules/codes';
import { matcherFor } from '../text/search';
import { REFUSALS } from '../till/refusals';
import type { Till } from '../till/till';

export interface Objection {
  title: string;
  advice: string;
}

/** The card that a text names, or why it names none. */
export type Reading = { serial: string } | Objection;

const NOT_FOUND = 'No customer found';

/** What a scanned text means to this till, without the network. */
export function readScan(till: Till, text: string): Reading {
  if (text.includes(till.status.shop.enrol_token)) return REFUSALS.counter_code;
  const serial = cleanCode(text);
  const reason = isSerial(serial) ? till.problemWith(serial) : 'unknown_card';
  return reason ? REFUSALS[reason] : { serial };
}

/** Only a whole card code, or the start of one customer's name and nobody else's, opens a card by itself. */
export async function readTyped(till: Till, text: string): Promise<Reading> {
  const [code, fitOf] = [cleanCode(text), matcherFor(text)];
  const matches = till.search(text, 2);
  const meant = new Set(matches.filter((card) => fitOf(card) !== 'partial').map(({ serial }) => serial));

  if (isCardCode(code)) {
    if (!meant.size && !till.serialOf(code) && !(await till.refresh(code)) && !matches.length) {
      return {
        title: NOT_FOUND,
        advice: 'The server is out of reach. If the card is new, scan its QR code.',
      };
    }
    // A search leaves out removed cards.
    const coded = till.serialOf(code);
    if (coded) meant.add(coded);
  }

  const [serial, another] = meant;
  if (serial && !another) return readScan(till, serial);
  if (matches.length)
    return { title: another ? 'Several customers match' : 'No exact match', advice: 'Choose from the list.' };
  return {
    title: NOT_FOUND,
    advice: till.status.rosterLoaded
      ? 'Try part of the name, or the code under their QR code.'
      : 'This till has not loaded every card yet. Scan their QR code.',
  };
}
