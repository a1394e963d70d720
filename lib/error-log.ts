/** Every caught error goes through here. The console gets it whole, and the device keeps the latest for Support. */
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { knownCode } from '@rules/faults';
import { codeOf, Fault } from './fault';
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
let stored: Promise<void> | undefined;

function keep(errors: LoggedError[]) {
  // Everyday faults must not push a crash out before anyone has asked about it.
  recent = uniqBy(errors, 'code').filter(({ code }, i) => i < KEPT || code === 'crash');
  stored = device
    ?.multiSet([[KEY, JSON.stringify(recent)]])
    .catch((cause: unknown) => console.debug('The error log was not stored.', cause));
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

/** An error's built-in kind, and the line and column of its innermost frames in the bundle. */
function traceOf(error: unknown) {
  if (!(error instanceof Error)) return [];
  const kind = [TypeError, RangeError, ReferenceError, SyntaxError].find((type) => error instanceof type);
  // A stack begins with the message, which could pass for a frame.
  const frames = error.stack?.replace(error.message, '').matchAll(/\S:(\d+:\d+)\)?$/gm) ?? [];
  return [(kind ?? Error).name, ...Array.from(frames, ([, place]) => place).slice(0, 3)];
}

/** `route` is a file's name under app/, with no parameter filled in. Settles once the crash is stored. */
export async function logCrash(error: unknown, route: string) {
  logError(new Fault('crash', 'The app crashed.', error), [route, ...traceOf(error)].join(' '));
  await stored;
}

export const logStorageFailure = (cause: unknown, where: string, message: string) =>
  logError(new Fault('storage_failed', message, cause), where);

/** Takes up what earlier runs kept, and keeps later errors there too. */
export async function keepErrorsIn(storage: DeviceStorage) {
  const [earlier] = await storage.multiGet([KEY]).catch(() => []);
  device = storage;
  keep([...recent, ...(parseStored(storedErrors, earlier?.[1]) ?? [])]);
}

/** Newest first, and one of each code. */
export const recentErrors = () => recent;

export const forgetErrors = () => keep([]);
