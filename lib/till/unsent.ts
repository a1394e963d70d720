/** What stored outboxes hold, for when no till is open. */
import { z } from 'zod';
import { cardCode } from '@rules/codes';
import { type DeviceStorage, readUnder } from '../storage';
import { isUnanswered, readEntries } from './entry';
import { outboxPrefix } from './keys';

/** Enough for the owner to give the scan again, and no name. */
export const unsentSchema = z.object({
  code: z.string(),
  kind: z.enum(['stamp', 'redeem', 'use_offer', 'undo']),
  count: z.int().optional(),
  at: z.number(),
});
export type Unsent = z.infer<typeof unsentSchema>;

const unanswered = async (storage: DeviceStorage, memberId?: string) =>
  readEntries(await readUnder(storage, outboxPrefix(memberId))).entries.filter(isUnanswered);

/** With no member, it counts every outbox on the device. */
export const countUnsent = async (storage: DeviceStorage, memberId?: string) =>
  (await unanswered(storage, memberId)).length;

/** Oldest first. An action and its undo leave nothing to give, so neither is listed. */
export async function listUnsent(storage: DeviceStorage, memberId?: string): Promise<Unsent[]> {
  const listed = new Map<string, Unsent>();
  for (const entry of await unanswered(storage, memberId)) {
    const { action } = entry;
    if (action.kind === 'undo' && listed.delete(action.undoes)) continue;
    listed.set(action.client_id, {
      code: cardCode(action.serial),
      kind: action.kind,
      count: action.kind === 'stamp' ? action.count : undefined,
      at: entry.time ?? Date.parse(action.at),
    });
  }
  return [...listed.values()];
}
