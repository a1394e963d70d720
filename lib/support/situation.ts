import { cardCode } from '@rules/codes';
import type { Connection } from '../connection';
import type { LoggedError } from '../error-log';
import type { Member, Shop } from '../shop/membership';
import type { Till } from '../till/till';
import type { PassCheck } from './passes';
import type { Standing } from './places';
import type { SupportEntry } from './topics';

/** All that Support knows. The checks and the message are both made from it, and so cannot disagree. */
export interface Situation extends SupportEntry {
  app: string;
  device: string;
  storeName: string;
  standing: Standing;
  /** Also the one that has just ended. */
  membership?: { member: Member; shop: Pick<Shop, 'id' | 'name'> } | null;
  ended?: { why: string; unsent: number };
  till?: Till;
  /** Unknown until the first try since Support was opened has ended. */
  connection: Connection;
  /** Server time minus device time, in ms. */
  clockGap?: number;
  camera?: string;
  hasRoom?: boolean;
  /** The app could not read its storage as it started. */
  unreadable?: boolean;
  /** Undefined while the server is being asked, and null if it did not say. */
  passes?: PassCheck | null;
  errors: LoggedError[];
}

/** The refusal that the user came from, or else the latest. Asked about one card, it looks at no other. */
export function refusalIn({ till, action, card }: Pick<Situation, 'till' | 'action' | 'card'>) {
  const refused = (till?.attention().refused ?? []).filter(
    (item) => !card || cardCode(item.action.serial) === card,
  );
  return refused.find((item) => item.action.client_id === action) ?? refused.at(-1);
}

/** The banner's own state, except that good news from before Support `asked` does not count. */
export function lineOf(
  { status }: Till,
  asked: boolean,
  deviceNow: number,
): Pick<Situation, 'connection' | 'clockGap'> {
  const { connection, clockGap, heardAt } = status;
  if (connection === 'online') return asked ? { connection, clockGap } : { connection: 'unknown' };
  // With no server to ask, a clock that shows a time before the server's last answer is still surely wrong.
  const behind = asked && heardAt ? heardAt - deviceNow : 0;
  return { connection, clockGap: behind > 0 ? behind : undefined };
}
