import { logStorageFailure } from '../error-log';
import type { DeviceStorage } from '../storage';
import { CACHE } from '../till/keys';

const KEY = `${CACHE}room`;
const A_FEW_SCANS = ' '.repeat(2048);

/** A till learns that storage is full only at its next tap, and a device with no till never does. */
export async function hasRoom(storage: DeviceStorage) {
  try {
    await storage.multiSet([[KEY, A_FEW_SCANS]]);
    await storage.multiRemove([KEY]);
    return true;
  } catch (cause) {
    logStorageFailure(cause, 'support', 'There is no room.');
    return false;
  }
}
