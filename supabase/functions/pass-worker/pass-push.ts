import pThrottle from 'p-throttle';
import { z } from 'zod';
import { designSchema } from '../_shared/rules/pass-face.ts';
import { callWallet, googleWallet } from '../_shared/wallet/google-pass.ts';
import { passSchema } from '../_shared/wallet/pass.ts';
import { pushToApple } from './apns.ts';

/** Google allows 20 a second. The rest is left for enrolment and for stamps in other runs. */
const GOOGLE_CALLS_PER_SECOND = 15;

export const jobSchema = z.object({
  target: z.string(),
  version: z.int(),
  /** Null when the target is a whole shop, which has a design instead. */
  pass: passSchema.nullable(),
  design: designSchema.nullable(),
  devices: z.array(z.object({ id: z.string(), token: z.string() })),
  messages: z.array(z.object({ id: z.string(), text: z.string() })),
});
export type Job = z.infer<typeof jobSchema>;

export interface PassPush {
  /** Rejects when the wallet refuses. Answers the registrations whose phones are gone. */
  notify(deviceRegistrationIds: string[], passSerial: string): Promise<string[]>;
}

/** Speaks to Apple's and Google's own services about one batch of jobs. */
export function walletPush(jobs: Job[], beforeDrawing: () => void): PassPush {
  const google = googleWallet(
    pThrottle({ limit: GOOGLE_CALLS_PER_SECOND, interval: 1000 })(callWallet),
    beforeDrawing,
  );
  return {
    async notify(deviceRegistrationIds, passSerial) {
      const { pass, design, devices, messages } = jobs.find(({ target }) => target === passSerial)!;
      if (design) await google.updateShop(design, messages);
      if (pass?.platform === 'google') await google.updateCard(passSerial, pass.card, messages);

      const asked = devices.filter(({ id }) => deviceRegistrationIds.includes(id));
      const answers = await Promise.all(asked.map(({ token }) => pushToApple(token)));
      return asked.filter((_, i) => answers[i] === 'dead').map(({ id }) => id);
    },
  };
}
