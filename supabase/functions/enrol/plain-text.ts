/** What a customer reads on Supabase's shared domain, which sends HTML as plain text. */
import type { Design } from '../_shared/rules/pass-face.ts';
import { type Browser, leaveAppAdvice } from './browser.ts';

const PHONES = { apple: 'an iPhone', google: 'Android' };

/** The way on for a browser that cannot go straight to a pass. */
export function plainDirections({ name }: Design, { wallet, inApp }: Browser, posterUrl: string) {
  const advice =
    wallet && inApp
      ? [`The stamp card of ${name}`, leaveAppAdvice(wallet)]
      : [
          `Open this link on an iPhone or an Android phone to add the stamp card of ${name} to your wallet.`,
          'Already on your phone? In the browser\'s menu, choose "Request Mobile Website" or turn off "Desktop site".',
        ];
  const addresses = Object.entries(PHONES)
    .filter(([key]) => key === (wallet ?? key))
    .map(([key, phone]) => `Or, on ${phone}, open this address:\n${posterUrl}?wallet=${key}`);
  return [...advice, ...addresses].join('\n\n');
}
