import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { describeSubscription, statusAt } from '../shop/subscription';
import { counted, dayAndTime } from '../text/format';
import type { Till } from '../till/till';

const CLOCK_TOLERANCE_MS = 2 * 60_000;

export type Fix = 'check_again' | 'send_now' | 'allow_camera' | 'open_settings' | 'subscription';

export interface Check {
  label: string;
  state: 'good' | 'fault' | 'unknown';
  detail: string;
  fix?: Fix;
}
type Finding = Omit<Check, 'label'>;

export interface Probe {
  /** Undefined while the first try is under way. */
  reached?: boolean;
  /** Server time minus device time, in ms. */
  clockGap?: number;
}

const good = (detail: string): Finding => ({ state: 'good', detail });
const fault = (detail: string, fix: Fix): Finding => ({ state: 'fault', detail, fix });
const CHECKING: Finding = { state: 'unknown', detail: 'Checking…' };

function server({ reached }: Probe) {
  if (reached === undefined) return CHECKING;
  return reached
    ? good('Reachable')
    : fault('Not reachable. The Wi-Fi may want a login first.', 'check_again');
}

function clock({ reached, clockGap }: Probe): Finding {
  if (reached === undefined) return CHECKING;
  if (clockGap === undefined) return { state: 'unknown', detail: 'Cannot be checked offline' };
  if (Math.abs(clockGap) < CLOCK_TOLERANCE_MS) return good('Right');
  const off = `${formatDistanceStrict(0, clockGap)} ${clockGap > 0 ? 'behind' : 'ahead'}`;
  return fault(`${off}. Turn on automatic date and time in the device's settings.`, 'check_again');
}

function queue(till: Till) {
  const [oldest] = till.pending(1);
  if (!oldest) return good('All sent');
  return fault(`${counted(till.status.pending, 'scan')} waiting since ${dayAndTime(oldest.at)}`, 'send_now');
}

function subscription(till: Till) {
  const [current, now] = [till.status.shop.subscription, till.now()];
  const detail = describeSubscription(current, now);
  return ['expired', 'grace'].includes(statusAt(current, now)) ? fault(detail, 'subscription') : good(detail);
}

function camera(status: string | undefined) {
  if (!status) return CHECKING;
  if (status === 'granted') return good('Allowed');
  return status === 'denied' ? fault('Not allowed', 'open_settings') : fault('Not asked yet', 'allow_camera');
}

export function checkDevice(probe: Probe, cameraStatus: string | undefined, till?: Till): Check[] {
  const findings = {
    Server: server(probe),
    Scans: till && queue(till),
    Camera: camera(cameraStatus),
    Subscription: till && subscription(till),
    Clock: clock(probe),
  };
  return Object.entries(findings).flatMap(([label, finding]) => (finding ? [{ label, ...finding }] : []));
}
