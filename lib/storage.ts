import chunk from 'lodash/chunk';
import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const keysUnder = async (storage: DeviceStorage, prefix: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readUnder(storage: DeviceStorage, prefix: string) {
  const found = new Map<string, string | null>();
  // On a phone, AsyncStorage compares each key of a call with all the others.
  for (const keys of chunk(await keysUnder(storage, prefix), 200))
    for (const [key, text] of await storage.multiGet(keys)) found.set(key, text);
  return found;
}

/** AsyncStorage refuses an empty list of keys. */
export async function removeKeys(storage: DeviceStorage, keys: readonly string[]) {
  if (keys.length) await storage.multiRemove(keys);
}

/** Undefined for a value that is missing or damaged. */
export function parseStored<T>(schema: z.ZodType<T>, text: string | null | undefined) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
