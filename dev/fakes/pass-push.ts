import { setTimeout as sleep } from 'node:timers/promises';
import type { Miss, PassPush } from '../../supabase/functions/pass-worker/pass-push';

/** Records its calls, and is slow or refuses on demand. */
export class FakePassPush implements PassPush {
  calls: { deviceRegistrationIds: string[]; passSerial: string }[] = [];
  delayMs = 0;
  /** By registration id, or for Google by serial. */
  refusals = new Map<string, Miss['why']>();

  async notify(deviceRegistrationIds: string[], passSerial: string) {
    this.calls.push({ deviceRegistrationIds, passSerial });
    await sleep(this.delayMs);
    return [undefined, ...deviceRegistrationIds].flatMap((registration) => {
      const why = this.refusals.get(registration ?? passSerial);
      return why ? [{ why, registration, answer: 'Refused on demand' }] : [];
    });
  }
}
