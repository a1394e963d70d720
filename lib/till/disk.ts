import { logError } from '../error-log';
import { createMutex } from '../mutex';
import { createSignal } from '../signal';
import { type DeviceStorage, keysUnder, readUnder, removeKeys } from '../storage';
import { refusal } from './refusals';

type Pairs = [key: string, value: unknown][];

function reported(cause: unknown) {
  const fault = refusal('storage_failed', cause);
  logError(fault, 'till');
  return fault;
}
const fail = (cause: unknown) => Promise.reject(reported(cause));

/**
 * A till's storage. Writes land in the order they were asked for, and the roster gives way when it is full.
 * Every failure is logged here, and thrown as `storage_failed`.
 */
export class Disk {
  readonly gaveWay = createSignal();
  /** From a write that failed although the roster had given way, until one works. */
  failing = false;
  private readonly inTurn = createMutex();
  private closed = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly expendablePrefix: string,
  ) {}

  read(prefix: string) {
    return readUnder(this.storage, prefix).catch(fail);
  }

  async write(pairs: Pairs) {
    if (!pairs.length) return;
    await this.change(async () => {
      await this.set(pairs).catch(async () => {
        this.failing = true;
        await this.giveWay();
        await this.set(pairs);
      });
      this.failing = false;
    });
  }

  /** If it fails, the rest of the roster goes too, since it would be out of date. */
  writeExpendable(pairs: Pairs) {
    return this.change(() =>
      this.set(pairs).catch(async (error: unknown) => {
        await this.giveWay();
        throw error;
      }),
    );
  }

  remove(keys: string[]) {
    return this.change(() => removeKeys(this.storage, keys));
  }

  /** Lets earlier writes finish and refuses later ones. */
  close() {
    return this.inTurn(async () => {
      this.closed = true;
    });
  }

  private change(job: () => Promise<void>) {
    return this.inTurn(() =>
      this.closed ? Promise.reject(refusal('storage_failed', 'The till is closed.')) : job().catch(fail),
    );
  }

  /** Tries twice, so that a passing failure does not cost the roster. */
  private set(pairs: Pairs) {
    const texts = pairs.map(([key, value]): [string, string] => [key, JSON.stringify(value)]);
    return this.storage.multiSet(texts).catch((cause: unknown) => {
      reported(cause);
      return this.storage.multiSet(texts);
    });
  }

  private async giveWay() {
    this.gaveWay.emit();
    await removeKeys(this.storage, await keysUnder(this.storage, this.expendablePrefix));
  }
}
