/** Which refusals staff must deal with, and which of them belong together. */
import { type Entry, isUnanswered, maySupply } from './entry';
import type { Outbox } from './outbox';
import type { ScanAction } from './protocol';
import { describeRefusal } from './refusals';

/** One thing to deal with: a refused action, or several with the redeem that needed them. */
export interface RefusedItem {
  /** The first of `actions`. */
  action: ScanAction;
  actions: ScanAction[];
  /** In the server's time. */
  at: number;
  reason: string;
  title: string;
  advice: string;
  canGiveAgain: boolean;
  entries: Entry[];
}

/** Causes that name another refusal. */
const KNOCK_ON = ['stamp_refused', 'undo_refused'];

export const restsOn = ({ action, predicted, order }: Entry, earlier: Entry) =>
  maySupply(earlier, action) && earlier.order >= (predicted?.from ?? order) && earlier.order < order;

/** The entries from which a reward or an offer was predicted. */
export const neededBy = (outbox: Outbox, handOver: Entry) =>
  outbox
    .on(handOver.action.serial)
    .filter((entry) => restsOn(handOver, entry) && !outbox.undoOf(entry) && entry.cause !== 'taken_back');

/** Refused actions that staff had taken back, each before its undo, once the server has answered both. */
export function cancelledOut(outbox: Outbox) {
  return [...outbox.refused].flatMap((entry) => {
    const undo = outbox.undoOf(entry);
    // A crash can leave the undo without its action.
    return undo?.reason ? [entry, undo] : entry.cause === 'taken_back' ? [entry] : [];
  });
}

/** Oldest first. */
export function refusedItems(outbox: Outbox, timeOf: (entry: Entry) => number) {
  const cancelled = new Set(cancelledOut(outbox));
  const groupOf = new Map<Entry, Entry[]>();
  for (const entry of outbox.refused) {
    if (cancelled.has(entry) || outbox.undoOf(entry)) continue;
    const needed = KNOCK_ON.includes(entry.cause ?? '') ? neededBy(outbox, entry) : [];
    const group = [...new Set(needed.map((earlier) => groupOf.get(earlier) ?? [])), [entry]].flat();
    for (const member of group) groupOf.set(member, group);
  }

  // Giving a stamp again before its redeem is answered would leave the reward owed twice.
  const awaitsRedeem = (stamp: Entry) =>
    outbox.on(stamp.action.serial).some((later) => isUnanswered(later) && restsOn(later, stamp));
  return [...new Set(groupOf.values())]
    .filter((group) => !group.some(awaitsRedeem))
    .map((entries): RefusedItem => {
      const [first, { cause }] = [entries[0]!, entries.at(-1)!];
      const reason = first.reason!;
      return {
        action: first.action,
        actions: entries.map(({ action }) => action),
        at: timeOf(first),
        reason,
        ...describeRefusal(reason, cause),
        canGiveAgain: reason === 'subscription_expired' || cause === 'stamp_refused',
        entries,
      };
    });
}
