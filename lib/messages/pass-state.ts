import { z } from 'zod';

export const passStateSchema = z.object({
  wallet: z.string(),
  in_wallet: z.boolean(),
  update: z.enum(['current', 'sending', 'retrying', 'given_up']).optional().catch(undefined),
  /** The wallet's last refusal. */
  answer: z.string().nullish(),
});
type PassState = z.infer<typeof passStateSchema>;

const WALLETS: Record<string, string> = { apple: 'Apple Wallet', google: 'Google Wallet' };

const UPDATES = {
  current: 'Up to date, as far as we know.',
  sending: 'An update is on its way.',
  retrying: 'Its last update has not got through. We keep trying.',
  given_up: 'Its last update did not get through.',
};

export const isFailing = ({ update }: PassState) => update === 'retrying' || update === 'given_up';

export function describePass(pass: PassState) {
  if (!pass.in_wallet) {
    return { label: 'Not in a wallet', detail: 'The pass was removed or never added. Its stamps are kept.' };
  }
  const reason = isFailing(pass) && pass.answer ? ` (${pass.answer})` : '';
  return {
    label: `In ${WALLETS[pass.wallet] ?? 'a wallet'}`,
    detail: pass.update && UPDATES[pass.update] + reason,
  };
}
