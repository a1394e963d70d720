/** Every caught error goes through here. The console gets it whole, and the device keeps the latest for Support. */
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { knownCode } from '@rules/faults';
import { codeOf } from './fault';
import { type DeviceStorage, parseStored } from './storage';

const KEY = 'errors.v1';
const KEPT = 5;
/** An offline till fails every few seconds, which must fill neither the console nor the disk. */
const REPEAT_MS = 60_000;

// Never an error's own text, which may hold anything.
const storedErrors = z.array(
  z.object({ code: z.string().transform(knownCode), where: z.string(), at: z.number() }),
);
export type LoggedError = z.infer<typeof storedErrors>[number];

let recent: LoggedError[] = [];
let device: DeviceStorage | undefined;

function keep(errors: LoggedError[]) {
  recent = uniqBy(errors, 'code').slice(0, KEPT);
  // Storage may be the very thing that failed.
  device?.multiSet([[KEY, JSON.stringify(recent)]]).catch(() => {});
}

/** `where` may end up in a support message, so it is our own name for the place and never a user's text. */
export function logError(error: unknown, where: string) {
  const [code, at] = [codeOf(error), Date.now()];
  const isBug = code === 'other' || code === 'crash';
  const last = recent.find((logged) => logged.code === code && (!isBug || logged.where === where));
  if (last && Math.abs(at - last.at) < REPEAT_MS) return;
  console[isBug ? 'error' : 'debug'](`${where}: ${code}`, error, (error as Error | undefined)?.cause ?? '');
  keep([{ code, where, at }, ...recent]);
}

/** Takes up what earlier runs kept, and keeps later errors there too. */
export async function keepErrorsIn(storage: DeviceStorage) {
  const [stored] = await storage.multiGet([KEY]).catch(() => []);
  device = storage;
  keep([...recent, ...(parseStored(storedErrors, stored?.[1]) ?? [])]);
}

/** Newest first, and one of each code. */
export const recentErrors = () => recent;

export const forgetErrors = () => keep([]);
