/** What a request says of the browser that sent it. */
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { isbot } from 'isbot';
import { createHmac } from 'node:crypto';
import { workerSecret } from '../_shared/settings.ts';
import type { Wallet } from '../_shared/wallet/pass.ts';

export interface Browser {
  /** Unknown on a computer, and on a phone that asks for desktop sites. */
  wallet?: Wallet;
  /** Another app's built-in browser, which often cannot hand a pass to the wallet. */
  inApp: boolean;
  /** A crawler, or a link's preview. */
  robot: boolean;
  /** Loading ahead a page that nobody has asked for yet. */
  early: boolean;
}

// Chrome, Firefox and Edge for iOS, and Samsung's browser, keep their names when they ask for desktop sites.
const APPLE = /iPhone|iPod|Macintosh.*(CriOS|FxiOS|EdgiOS)/;
const GOOGLE = /Android|SamsungBrowser/;
// A web view leaves out "Safari" on iOS, and says "wv" on Android. Some apps only add their name.
const IN_APP = /iPhone(?!.*Safari\/).*AppleWebKit|; wv\)|FBAN|FB_IAB|Instagram|Line\/|Snapchat/;

export function browserOf(c: Context): Browser {
  const agent = c.req.header('User-Agent') ?? '';
  return {
    wallet: APPLE.test(agent) ? 'apple' : GOOGLE.test(agent) ? 'google' : undefined,
    inApp: IN_APP.test(agent),
    robot: c.req.raw.method === 'HEAD' || isbot(agent),
    early: ['Sec-Purpose', 'Purpose', 'X-Purpose', 'X-Moz'].some((name) => c.req.header(name)),
  };
}

export const OWN_BROWSERS = { apple: 'Safari', google: 'Chrome' };

export const leaveAppAdvice = (wallet: Wallet) =>
  `This app may not be able to add a card. Open its menu (⋯) and choose to open the page in ${OWN_BROWSERS[wallet]}.`;

/**
 * Stands for the caller's network at one shop. Its key is not in the database, so what is stored there
 * gives no address away, and links no customer across shops.
 */
export function sourceOf(c: Context, shopId: string) {
  // Only what a proxy wrote can be trusted: Cloudflare's header on a hosted project, and elsewhere the last entry.
  const address =
    c.req.header('CF-Connecting-IP') ?? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
  // One IPv6 subscriber may hold a whole /48.
  const network = /^[\da-f]{1,4}(:[\da-f]{0,4}){2,7}$/i.test(address)
    ? expandIPv6(address.toLowerCase()).split(':', 3).join(':')
    : address;
  return createHmac('sha256', workerSecret ?? '')
    .update(`${shopId} ${network}`)
    .digest('hex');
}
