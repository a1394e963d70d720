import { knownCode } from '@rules/faults';
import type { Member } from '../shop/membership';
import { describeSubscription } from '../shop/subscription';
import type { Till } from '../till/till';

interface Sources {
  app: string;
  device: string;
  signedIn: boolean;
  member?: Member;
  till?: Till;
  errors: string[];
  /** The client_id of the refusal that the user came from. It arrives in a link, so it is only looked up. */
  action?: string;
}

const minute = (time: string) => `${time.slice(0, 16)}Z`;

/** Every device detail that may leave the app. docs/support.md lists the same. */
export function deviceDetails({ app, device, signedIn, member, till, errors, action }: Sources) {
  const status = till?.status;
  const [oldest] = till?.pending(1) ?? [];
  const refused = till?.attention().refused.find((entry) => entry.action.client_id === action);
  const damaged = till?.attention().damaged;

  const fields = {
    App: app,
    Device: device,
    Role: member?.role ?? (signedIn ? 'no shop yet' : 'signed out'),
    Shop: status && `${status.shop.name} (${status.shop.id})`,
    Subscription: till && describeSubscription(till.status.shop.subscription, till.now()),
    Queue:
      status &&
      [
        `${status.pending} pending${oldest ? ` since ${minute(oldest.at)}` : ''}`,
        status.needAttention && `${status.needAttention} to attend to`,
        damaged && `${damaged} unreadable`,
        status.online === false && 'offline',
      ]
        .filter(Boolean)
        .join(', '),
    Errors: errors.map(knownCode).join(', '),
    Refused:
      refused && `${refused.action.client_id}, ${minute(refused.action.at)}, ${knownCode(refused.reason)}`,
  };
  return Object.entries(fields)
    .flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []))
    .join('\n');
}
