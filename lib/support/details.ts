/** Every device detail that may leave the app. docs/support.md lists the same, and `npm run support` reads them. */
import { cardCode } from '@rules/codes';
import { knownCode } from '@rules/faults';
import { describeSubscription } from '../shop/subscription';
import type { Till } from '../till/till';
import type { Check } from './checks';
import { passInBrief } from './passes';
import { refusalIn, type Situation } from './situation';

export interface Details {
  long: string;
  compact: string;
}

export const utcMinute = (time: string | number) => `${new Date(time).toISOString().slice(0, 16)}Z`;
const list = (...parts: unknown[]) => parts.filter(Boolean).join(', ');

function queue(till: Till) {
  const [oldest] = till.pending(1);
  const { refused, damaged } = till.attention();
  return list(
    `${till.status.pending} pending${oldest ? ` since ${utcMinute(oldest.at)}` : ''}`,
    refused.length && `${refused.length} refused`,
    damaged && `${damaged} unreadable`,
  );
}

export function deviceDetails(situation: Situation, checks: Check[]): Details {
  const { app, membership, ended, till, card, passes, errors } = situation;
  const { shop, member } = membership ?? {};
  const tillId = member?.id.slice(0, 8);
  const refused = refusalIn(situation);
  const crash = errors.find(({ code }) => code === 'crash');
  const found: string[] = checks.flatMap(({ trouble }) => trouble ?? []);
  if (checks.some(({ state }) => state === 'checking')) found.push('still_checking');
  if (!found.length) found.push('nothing');

  const long = {
    App: app,
    Device: situation.device,
    Role: situation.standing,
    Shop: shop && `${shop.name} (${shop.id})`,
    Till: member && `${member.device_name} (${tillId})`,
    Subscription: till?.status.shopKnown && describeSubscription(till.status.shop.subscription, till.now()),
    Queue: till ? queue(till) : ended && `${ended.unsent} pending`,
    Found: list(...found),
    Card: card,
    Pass: passes?.card && passInBrief(passes.card),
    Refused:
      refused &&
      list(
        refused.action.client_id,
        utcMinute(refused.at),
        knownCode(refused.reason),
        `card ${cardCode(refused.action.serial)}`,
      ),
    Errors: list(
      ...errors.map(
        (error) => error !== crash && `${knownCode(error.code)} (${error.where} ${utcMinute(error.at)})`,
      ),
    ),
    Crash: crash && list(crash.where, utcMinute(crash.at)),
  };
  // Only what the server cannot tell, and the start of each id.
  const compact = {
    App: app,
    Shop: shop?.id.slice(0, 13),
    Till: tillId,
    Queue: (till?.status.pending ?? ended?.unsent)?.toString(),
    Found: found,
    Card: card,
    Refused: !card && refused?.action.client_id,
    Crash: found.includes('crashed') && crash?.where,
  };

  return {
    long: Object.entries(long)
      .flatMap(([label, value]) => (value ? `${label}: ${value.replace(/\s+/g, ' ')}` : []))
      .join('\n'),
    // Capitals, digits and dashes take the least room in a QR code, and no chat app restyles them.
    compact: Object.entries(compact)
      .flatMap(([label, values]) => [values].flat().flatMap((value) => (value ? `${label} ${value}` : [])))
      .map((token) =>
        token
          .toUpperCase()
          .match(/[A-Z\d.]+/g)
          ?.join('-'),
      )
      .join(' '),
  };
}
