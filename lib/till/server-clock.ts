import type { Entry } from './entry';
import type { ActionContext } from './protocol';

export interface Clock {
  /** The device's date and time, which can be wrong and can jump. */
  now(): number;
  /** In ms from any start. It never jumps, but may pause while the device sleeps. */
  elapsed(): number;
  /** From 0 up to 1. */
  random(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

/** The two clocks are read a moment apart. A step this small is less than any request's way there and back. */
const SLACK_MS = 10;

export const isoTime = (time: number) => new Date(time).toISOString();

/** The server's time, as well as a device can know it. */
export class ServerClock {
  /** Server time minus device time, in ms. */
  gap = 0;
  /** The server's time in its last answer. */
  heardAt?: number;
  private elapsedWhenHeard: number;
  private readonly elapsedAtStart: number;

  constructor(private readonly device: Clock) {
    this.elapsedAtStart = this.elapsedWhenHeard = device.elapsed();
  }

  set(heardAt: number | undefined, gap: number) {
    this.heardAt = heardAt;
    this.gap = gap;
    this.elapsedWhenHeard = this.device.elapsed();
  }

  now() {
    return Math.max(this.device.now() + this.gap, this.earliest() ?? -Infinity);
  }

  /** What an outbox entry keeps of the moment of its tap. */
  mark() {
    return { time: this.now(), earliest: this.earliest(), elapsed: this.device.elapsed() };
  }

  timeOf({ time, action }: Entry) {
    return time ?? Date.parse(action.at) + this.gap;
  }

  /** Lets the server date an action although the device's clock may have changed since. If it has not, there is no need. */
  boundsOf(
    { action, time = -Infinity, earliest, elapsed }: Entry,
    sentAt: number,
  ): ActionContext | undefined {
    const min_age_ms = Math.floor(this.device.elapsed() - (elapsed ?? this.elapsedAtStart));
    const age = sentAt - Date.parse(action.at);
    if (elapsed !== undefined && Math.abs(age - min_age_ms) <= SLACK_MS) return undefined;
    if (earliest === undefined) return { min_age_ms };
    // A clock that read earlier than was possible is no witness.
    const believed_at = time > earliest ? isoTime(time) : undefined;
    return { min_age_ms, not_before: isoTime(earliest), believed_at };
  }

  /** It is at least this late, whatever the device's clock says. */
  private earliest() {
    return this.heardAt && this.heardAt + Math.floor(this.device.elapsed() - this.elapsedWhenHeard);
  }
}
