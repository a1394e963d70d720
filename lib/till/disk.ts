import { createMutex } from '../mutex';
import { type DeviceStorage, keysUnder, readUnder, removeKeys } from '../storage';

type Pairs = [key: string, value: unknown][];

/** A till's storage. Writes land in the order they were asked for, and the roster gives way when it is full. */
export class Disk {
  private readonly inTurn = createMutex();
  private full = false;
  private closed = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly expendablePrefix: string,
  ) {}

  read(prefix: string) {
    return readUnder(this.storage, prefix);
  }

  write(pairs: Pairs) {
    return this.change(() => this.set(pairs).catch(() => this.giveWay().then(() => this.set(pairs))));
  }

  /** After one failure these stop for good, since a roster with a hole in it would look complete. */
  writeExpendable(pairs: Pairs) {
    return this.change(async () => {
      if (!this.full) await this.set(pairs).catch(() => this.giveWay());
    });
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
    return this.inTurn(() => (this.closed ? Promise.reject(new Error('The till is closed.')) : job()));
  }

  private async set(pairs: Pairs) {
    if (pairs.length) await this.storage.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  private async giveWay() {
    this.full = true;
    await removeKeys(this.storage, await keysUnder(this.storage, this.expendablePrefix));
  }
}
