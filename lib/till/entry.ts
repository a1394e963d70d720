/** One action in the outbox, as it is stored. */
import { z } from 'zod';
import { parseStored } from '../storage';
import { type ScanAction, scanAction } from './protocol';

const storedEntry = z.object({
  order: z.int(),
  /** Never changed once stored, since the server's receipt hashes it. */
  action: scanAction,
  /** The server's time at the tap: as the till believed it, and the earliest that it can have been. */
  time: z.number().optional(),
  earliest: z.number().optional(),
  /** When a reward or an offer was only predicted: from the entries since this `order`, with this goal. */
  predicted: z.object({ from: z.int(), goal: z.int().optional() }).optional(),
  /** On an undo: `reward`, or an offer's id. */
  bringsBack: z.string().optional(),
  /** Once accepted: the card revision that includes this action. */
  revision: z.int().optional(),
  /** Once refused: why. The entry stays until staff deal with it. */
  reason: z.string().optional(),
  /** The server's cause behind that reason, or `paywall` for a stamp that staff saw fail. */
  cause: z.string().optional(),
});

/** `elapsed` is the clock's at the tap, which means nothing after a restart. */
export type Entry = z.infer<typeof storedEntry> & { key: string; elapsed?: number };
export type Answer = Pick<Entry, 'revision' | 'reason' | 'cause'>;

export const isUnanswered = ({ revision, reason }: Entry) => revision === undefined && !reason;

/** Whether an entry can put on the card what this action hands over. */
export const maySupply = ({ action, bringsBack }: Entry, handOver: ScanAction) =>
  handOver.kind === 'use_offer'
    ? bringsBack === handOver.offer
    : handOver.kind === 'redeem' && (action.kind === 'stamp' || bringsBack === 'reward');

export const asPair = ({ key, elapsed, ...stored }: Entry): [string, unknown] => [key, stored];

/** The entries in the order of their taps, and the keys of those that cannot be read. */
export function readEntries(stored: Map<string, string | null>) {
  const entries: Entry[] = [];
  const damaged: string[] = [];
  for (const [key, text] of stored) {
    const entry = parseStored(storedEntry, text);
    // 1.0.0 did not note this, so any earlier stamp may have filled the card.
    if (entry?.action.kind === 'redeem' && entry.time === undefined) entry.predicted = { from: 0 };
    if (entry) entries.push(Object.assign(entry, { key }));
    else damaged.push(key);
  }
  return { entries: entries.sort((a, b) => a.order - b.order), damaged };
}
