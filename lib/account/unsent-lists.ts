/** Scans that no open till is sending: those that wait for their account, and those of a membership that has ended. */
import { z } from 'zod';
import { type DeviceStorage, keysUnder, parseStored, readUnder, removeKeys } from '../storage';
import { outboxPrefix } from '../till/keys';
import { listUnsent, type Unsent, unsentSchema } from '../till/unsent';

const UNCOUNTED = 'uncounted.v1.';

export interface UnsentList {
  /** What its keys start with. */
  prefix: string;
  kind: 'waiting' | 'uncounted';
  scans: Unsent[];
}

export const removeUnder = async (storage: DeviceStorage, prefix: string) =>
  removeKeys(storage, await keysUnder(storage, prefix));

/** Swaps the outbox of a membership that has ended for a list of what it had not sent, and counts those. */
export async function setOutboxAside(storage: DeviceStorage, memberId: string) {
  const scans = await listUnsent(storage, memberId);
  if (scans.length) await storage.multiSet([[UNCOUNTED + memberId, JSON.stringify(scans)]]);
  await removeUnder(storage, outboxPrefix(memberId));
  return scans.length;
}

/** One list for each membership that has left scans on this device. */
export async function readUnsentLists(storage: DeviceStorage) {
  const lists: UnsentList[] = [];
  for (const [prefix, text] of await readUnder(storage, UNCOUNTED))
    lists.push({ prefix, kind: 'uncounted', scans: parseStored(z.array(unsentSchema), text) ?? [] });

  const keys = await keysUnder(storage, outboxPrefix());
  for (const memberId of new Set(keys.map((key) => key.slice(outboxPrefix().length).split('.')[0])))
    lists.push({
      prefix: outboxPrefix(memberId),
      kind: 'waiting',
      scans: await listUnsent(storage, memberId),
    });
  return lists.filter(({ scans }) => scans.length);
}
