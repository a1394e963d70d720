import { logError } from '../error-log';
import type { Clock } from './server-clock';

const FIRST_RETRY_MS = 500;
const POLL_MS = 20_000;

/** Runs one exchange at a time, and retries a failed one with backoff and jitter. */
export class SyncLoop {
  private waiting: ((reached: boolean) => void)[] = [];
  private running = false;
  private stopped = false;
  private failures = 0;
  private endedAt?: number;
  private cancelRetry?: () => void;

  /** `exchange` answers whether there is more to do. */
  constructor(
    private readonly clock: Clock,
    private readonly exchange: () => Promise<boolean>,
    private readonly longestWait: () => number,
  ) {}

  /** Settles once an exchange that began after this call has ended, and says whether it worked. */
  request() {
    return new Promise<boolean>((resolve) => {
      this.waiting.push(resolve);
      if (!this.running) void this.run();
    });
  }

  /** Polls until the result is called, at once if one is overdue. After a failure the retries take its place. */
  poll() {
    const next = (ms = POLL_MS) =>
      this.clock.after(ms, () => {
        if (!this.failures && !this.running) void this.request();
        cancel = next();
      });
    const idle = this.endedAt === undefined ? 0 : this.clock.elapsed() - this.endedAt;
    let cancel = next(Math.max(POLL_MS - idle, 0));
    return () => cancel();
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
        this.retryLater();
      }
      for (const resolve of served) resolve(this.failures === 0);
    }
    for (const resolve of this.waiting.splice(0)) resolve(false);
    this.running = false;
    this.endedAt = this.clock.elapsed();
  }

  private retryLater() {
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, this.longestWait());
    if (this.stopped) return;
    this.cancelRetry = this.clock.after((ceiling * (1 + this.clock.random())) / 2, () => void this.request());
  }
}
