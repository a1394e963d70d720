/** The `PassPush` that speaks to Apple's and Google's own services. */
import { GoogleError } from '../_shared/google-api.ts';
import { Refusal } from '../_shared/http.ts';
import { WalletBusy } from '../_shared/wallet/google-calls.ts';
import { AppleError, pushToApple } from './apns.ts';
import { pushToGoogle } from './google-push.ts';
import type { Job } from './job.ts';
import type { Miss, PassPush } from './pass-push.ts';

/** Drawing is most of what a run spends of its 2 s of CPU. */
const DRAWINGS_PER_RUN = 3;

/** The reasons after which Apple says not to retry. */
const FINAL_REASONS: Record<string, Miss['why']> = {
  BadDeviceToken: 'gone',
  ExpiredToken: 'gone',
  Unregistered: 'gone',
  // The token is kept, since these can also come of a wrong setting.
  DeviceTokenNotForTopic: 'hopeless',
  Forbidden: 'hopeless',
  PayloadTooLarge: 'hopeless',
};

class Postponed extends Error {}

function missOf(error: unknown, { pass, wallet }: Job): Miss {
  if (error instanceof Postponed) return { why: 'postponed' };
  if (error instanceof WalletBusy) return { why: 'busy', answer: 'Google asked us to wait' };
  if (error instanceof Refusal) return { why: 'refused', answer: error.message };
  if (error instanceof AppleError) {
    const why = FINAL_REASONS[error.reason] ?? (error.status === 429 ? 'busy' : 'refused');
    return { why, answer: error.message };
  }
  if (error instanceof GoogleError) {
    // Google deletes nothing, so only a pass that may never have reached it can be missing.
    const gone = error.status === 404 && !pass?.in_google;
    return { why: gone ? 'gone' : 'refused', answer: `Google answered ${error.status}` };
  }
  return { why: 'refused', answer: `${wallet === 'apple' ? 'Apple' : 'Google'} could not be reached` };
}

/** Serves one run. It gives the `PassPush` for each of the run's batches. */
export function walletPush() {
  let drawings = 0;
  function beforeDrawing() {
    if (++drawings > DRAWINGS_PER_RUN) throw new Postponed();
  }

  const logged = new Set<string | undefined>();
  const attempt = (job: Job, push: Promise<void>, registration?: string) =>
    push.then(
      () => [],
      (error: unknown) => {
        const miss = missOf(error, job);
        if (miss.answer && !logged.has(miss.answer)) console.error(`Pass ${job.target}:`, String(error));
        logged.add(miss.answer);
        return [{ ...miss, registration }];
      },
    );

  return (jobs: Job[]): PassPush => ({
    async notify(deviceRegistrationIds, passSerial) {
      const job = jobs.find(({ target }) => target === passSerial)!;
      if (job.wallet === 'google') return attempt(job, pushToGoogle(job, beforeDrawing));
      const phones = job.devices.filter(({ id }) => deviceRegistrationIds.includes(id));
      return (await Promise.all(phones.map(({ id, token }) => attempt(job, pushToApple(token), id)))).flat();
    },
  });
}
