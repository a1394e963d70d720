import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import sortBy from 'lodash/sortBy';
import { cardCode } from '@rules/codes';
import { describeSubscription, isOnHold, statusAt } from '../shop/subscription';
import { counted, timeAgo } from '../text/format';
import type { Till } from '../till/till';
import { troubleWithPasses } from './passes';
import { refusalIn, type Situation } from './situation';
import type { Topic } from './topics';
import { type Advice, type Trouble, TROUBLES } from './troubles';

const MINUTE = 60_000;
const CLOCK_TOLERANCE_MS = 2 * MINUTE;
const OLD_CARDS_MS = 30 * MINUTE;

type Finding = Advice & { state: 'good' | 'fault' | 'unknown' | 'checking'; trouble?: Trouble };
export type Check = Finding & { label: string };

const good = (title: string): Finding => ({ state: 'good', title });
const fault = (trouble: Trouble, particular?: Partial<Advice>): Finding => ({
  state: 'fault',
  trouble,
  ...TROUBLES[trouble],
  ...particular,
});
const CHECKING: Finding = { state: 'checking', title: 'Checking…' };
const NEEDS_SERVER: Finding = { state: 'unknown', title: 'Cannot be checked without the server' };

const isUnserved = ({ connection }: Situation) => connection !== 'online' && connection !== 'unknown';

/** These are about requests of their own, which may fail while the till's go through. */
const OWN_REQUESTS: (Topic | undefined)[] = ['sign_in', 'setup', 'design', 'subscription', 'customer'];

// A failure that goes on is logged again every minute.
const justFailed = ({ topic, errors }: Situation) =>
  OWN_REQUESTS.includes(topic) &&
  errors.some(
    ({ code, where, at }) =>
      Date.now() - at < 2 * MINUTE &&
      (code === 'server_error' || (code === 'unreachable' && where === 'sign-in')),
  );

function server(situation: Situation) {
  const { connection, till, hasRoom, storeName } = situation;
  if (connection === 'unknown') return CHECKING;
  if (connection === 'online')
    return justFailed(situation) ? fault('request_failed') : good('Our server answers');
  const pending = till?.status.pending;
  const advice = [
    TROUBLES[connection].advice.replace('{store}', storeName),
    pending && `This device is keeping ${counted(pending, 'scan')} safe.`,
    hasRoom !== false && till?.canStamp() && 'You can go on stamping.',
  ];
  return fault(connection, {
    advice: advice.filter(Boolean).join(' '),
    fix: pending ? 'send_now' : 'check_again',
  });
}

function scans(situation: Situation, till: Till): Finding {
  const refused = refusalIn(situation);
  if (refused) {
    const advice = `Card ${cardCode(refused.action.serial)}. ${refused.advice}`;
    return fault('refused', { title: refused.title, advice });
  }
  if (till.attention().damaged) return fault('unreadable');
  const { pending, needAttention } = till.status;
  if (needAttention)
    return {
      state: 'unknown',
      title: `${counted(needAttention, 'scan')} refused on other cards`,
      place: 'activity',
    };
  if (!pending) return good('All sent');
  // Whatever holds them up is a finding of its own.
  return {
    state: 'unknown',
    title: `${counted(pending, 'scan')} ${isUnserved(situation) ? 'waiting' : 'being sent'}`,
  };
}

function cards(situation: Situation, till: Till): Finding {
  const { heardAt, rosterLoaded } = till.status;
  if (!heardAt || !rosterLoaded) {
    const title = 'This till has not loaded all cards';
    return isUnserved(situation)
      ? fault('old_cards', { title })
      : { state: 'unknown', title: 'Still loading' };
  }
  const title = `This till's cards are ${formatDistanceStrict(heardAt, till.now())} old`;
  const old = isUnserved(situation) && till.now() - heardAt > OLD_CARDS_MS;
  return old ? fault('old_cards', { title }) : good(`Updated ${timeAgo(heardAt, till.now())}`);
}

function subscription(till: Till) {
  if (!till.status.shopKnown) return NEEDS_SERVER;
  const current = till.status.shop.subscription;
  const status = statusAt(current, till.now());
  if (status === 'expired' && isOnHold(current)) return fault('subscription_on_hold');
  if (status === 'expired')
    return fault('subscription_ended', current.plan ? {} : { title: 'The trial has ended' });
  return status === 'grace' ? fault('payment_overdue') : good(describeSubscription(current, till.now()));
}

function camera({ camera }: Situation): Finding {
  if (!camera) return CHECKING;
  if (camera === 'denied') return fault('camera_denied');
  return camera === 'granted'
    ? good('Allowed')
    : { state: 'unknown', title: 'Not asked yet', fix: 'allow_camera' };
}

function storage({ unreadable, hasRoom, till }: Situation) {
  if (unreadable) return fault('storage_unreadable');
  if (hasRoom === false || (till && till.status.storage !== 'ok')) return fault('storage_full');
  return hasRoom ? good('There is room for more scans') : CHECKING;
}

function clock({ connection, clockGap }: Situation) {
  if (connection === 'unknown') return CHECKING;
  if (clockGap === undefined) return NEEDS_SERVER;
  if (Math.abs(clockGap) < CLOCK_TOLERANCE_MS) return good('Right');
  const title = `The clock is ${formatDistanceStrict(0, clockGap)} ${clockGap > 0 ? 'behind' : 'ahead'}`;
  return fault('wrong_clock', { title });
}

function passUpdates(situation: Situation) {
  const { passes, card } = situation;
  if (!passes) return passes === null || isUnserved(situation) ? NEEDS_SERVER : CHECKING;
  const trouble = troubleWithPasses(passes);
  if (trouble) return fault(trouble);
  return good(passes.card ? `${card} is in a wallet, and no update is stuck` : 'No update is stuck');
}

/** What someone came about goes before a graver trouble that they did not. */
const CAME_ABOUT: Partial<Record<Topic, string>> = {
  customer: 'Passes',
  refused: 'Scans',
  subscription: 'Subscription',
  crash: 'App',
};

/** Every check that applies, with the likeliest cause first. */
export function runChecks(situation: Situation): Check[] {
  const { till, ended, topic, errors } = situation;
  const findings = {
    Access: (ended?.why === 'revoked' || ended?.why === 'session_ended') && fault(ended.why),
    App: topic === 'crash' && errors.some(({ code }) => code === 'crash') && fault('crashed'),
    Connection: server(situation),
    ...(till && {
      Scans: scans(situation, till),
      Cards: cards(situation, till),
      Passes: passUpdates(situation),
      Subscription: subscription(till),
      Camera: camera(situation),
    }),
    Storage: storage(situation),
    Clock: clock(situation),
  };
  const gravestFirst: (string | undefined)[] = [...Object.keys(TROUBLES), undefined];
  return sortBy(
    Object.entries(findings).flatMap(([label, finding]) => (finding ? [{ label, ...finding }] : [])),
    ({ label, trouble }) =>
      trouble && topic && label === CAME_ABOUT[topic] ? -1 : gravestFirst.indexOf(trouble),
  );
}
