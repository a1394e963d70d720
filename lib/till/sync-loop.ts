import { logError } from '../error-log';
import { codeOf } from '../fault';

export interface Clock {
  now(): number;
  /** From 0 up to 1. */
  random(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

const FIRST_RETRY_MS = 500;
/** Trying a dead network costs the server nothing, and the queue must move within 5 s of its return. */
const LONGEST_WAIT_OFFLINE_MS = 3000;
const LONGEST_WAIT_MS = 30_000;

/** Runs one exchange at a time, and retries a failed one with backoff and jitter. */
export class SyncLoop {
  private waiting: ((reached: boolean) => void)[] = [];
  private running = false;
  private stopped = false;
  private failures = 0;
  private cancelRetry?: () => void;

  /** `exchange` answers whether there is more to do. */
  constructor(
    private readonly clock: Clock,
    private readonly exchange: () => Promise<boolean>,
  ) {}

  /** Settles once an exchange that began after this call has ended, and says whether it worked. */
  request() {
    return new Promise<boolean>((resolve) => {
      this.waiting.push(resolve);
      if (!this.running) void this.run();
    });
  }

  stop() {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async run() {
    this.running = true;
    let more = false;
    while (!this.stopped && (more || this.waiting.length)) {
      const served = this.waiting.splice(0);
      this.cancelRetry?.();
      try {
        more = await this.exchange();
        this.failures = 0;
      } catch (error) {
        more = false;
        if (!this.stopped) logError(error, 'sync');
        this.retryLater(codeOf(error) === 'unreachable' ? LONGEST_WAIT_OFFLINE_MS : LONGEST_WAIT_MS);
      }
      for (const resolve of served) resolve(this.failures === 0);
    }
    for (const resolve of this.waiting.splice(0)) resolve(false);
    this.running = false;
  }

  private retryLater(longest: number) {
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, longest);
    if (this.stopped) return;
    this.cancelRetry = this.clock.after((ceiling * (1 + this.clock.random())) / 2, () => void this.request());
  }
}
