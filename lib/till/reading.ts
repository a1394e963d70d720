import { cleanCode, isCardCode, isSerial } from '@rules/codes';
import { Fault } from '../fault';
import type { Reason } from './refusals';
import type { Till } from './till';

/** Longer than the gap between two readings of a code that is held still, on the slowest camera. */
const OUT_OF_VIEW_MS = 1500;

export type Reading = { serial: string } | { reason: Reason };

/** What a scanned text means to this till, without the network. */
export function readScan(till: Till, text: string): Reading {
  if (text.includes(till.status.shop.enrol_token)) return { reason: 'counter_code' };
  const serial = cleanCode(text);
  const reason = isSerial(serial) ? till.problemWith(serial) : 'unknown_card';
  return reason ? { reason } : { serial };
}

/** Typed text may also be a card code, looked up when it is not in the roster, or one customer's name. */
export async function readTyped(till: Till, text: string): Promise<Reading> {
  const code = cleanCode(text);
  const named = till.search(text, 2);
  if (isCardCode(code) && !till.serialOf(code) && !named.length && !(await till.refresh(code))) {
    throw new Fault(
      'unreachable',
      "That code is not on this device, and you are offline. Scan the card's QR code.",
    );
  }
  const exact = isCardCode(code) ? till.serialOf(code) : undefined;
  if (!exact && named.length > 1)
    throw new Fault('several', 'Several customers match. Choose one from the list.');
  return readScan(till, exact ?? named[0]?.serial ?? text);
}

/** Turns a camera's stream of readings into one event each time a code comes into view. */
export function createSightings() {
  const lastSeen = new Map<string, number>();
  /** While `busy`, a new code is left for later, so the next customer's card opens once the sheet closes. */
  return (text: string, now: number, busy: boolean) => {
    for (const [code, seen] of lastSeen) if (Math.abs(now - seen) > OUT_OF_VIEW_MS) lastSeen.delete(code);
    const arrived = !lastSeen.has(text);
    if (!(arrived && busy)) lastSeen.set(text, now);
    return arrived && !busy;
  };
}
