import type { Disk } from './disk';
import { type Answer, asPair, type Entry, isUnanswered, readEntries } from './entry';

export const OUTBOX_LIMIT = 5000;

const keyOf = ({ key }: Entry) => key;

/** Every action from its tap until the roster holds it. One key an action, so a tap is one small write. */
export class Outbox {
  readonly pending = new Set<Entry>();
  readonly refused = new Set<Entry>();
  /** Keys of records that cannot be read. They stay as they are until staff dismiss them. */
  readonly damaged = new Set<string>();
  nextOrder = 1;
  private readonly accepted = new Set<Entry>();
  /** Keys that are left on disk only until the roster is stored. */
  private readonly spent: string[] = [];
  private readonly byCard = new Map<string, Set<Entry>>();
  private readonly undos = new Map<string, Entry>();

  constructor(
    private readonly disk: Disk,
    private readonly prefix: string,
  ) {}

  async load() {
    const { entries, damaged } = readEntries(await this.disk.read(this.prefix));
    for (const entry of entries) this.file(entry);
    for (const key of damaged) this.damaged.add(key);
    this.nextOrder = (entries.at(-1)?.order ?? 0) + 1;
  }

  serials() {
    return [...this.byCard.keys()];
  }

  /** One card's entries, oldest first. */
  on(serial: string) {
    return [...(this.byCard.get(serial) ?? [])];
  }

  undoOf({ action }: Entry) {
    return this.undos.get(action.client_id);
  }

  oldest(count: number) {
    const batch: Entry[] = [];
    for (const entry of this.pending) if (batch.push(entry) === count) break;
    return batch;
  }

  /** An entry takes the key of the refusal that it replaces, so that a crash cannot leave both. */
  async add(drafts: Omit<Entry, 'key' | 'order'>[], replacing: Entry[]) {
    const entries = drafts.map((draft, i) => ({
      key: replacing[i]?.key ?? this.prefix + draft.action.client_id,
      order: this.nextOrder++,
      ...draft,
    }));
    try {
      await this.disk.write(entries.map(asPair));
    } catch (error) {
      // Staff will tap again, so a write that landed despite its error must not count as well.
      await Promise.allSettled([
        this.disk.write(replacing.map(asPair)),
        this.disk.remove(entries.slice(replacing.length).map(keyOf)),
      ]);
      throw error;
    }
    for (const entry of replacing) this.forget(entry);
    for (const entry of entries) this.file(entry);
  }

  /** Stores the server's answers. Call the result in the same tick as the roster takes the reply's cards. */
  async storeAnswers(batch: Entry[], answers: Answer[]) {
    const answered = batch.map((entry, i) => ({ ...entry, ...answers[i] }));
    await this.disk.write(answered.map(asPair)).catch(async () => {
      // A full device must still drain, and what the server has accepted is safe there.
      await this.disk.remove(answered.filter(({ reason }) => !reason).map(keyOf));
      // A refusal that finds no room is sent again after a restart, and refused again.
      await Promise.allSettled([this.disk.write(answered.filter(({ reason }) => reason).map(asPair))]);
    });
    return () => batch.forEach((entry, i) => this.file(Object.assign(entry, answers[i])));
  }

  /** For when the roster has caught up with the server, and so holds all that was accepted. */
  dropAccepted() {
    for (const entry of this.accepted) {
      this.forget(entry);
      this.spent.push(entry.key);
    }
  }

  async prune() {
    await this.disk.remove(this.spent);
    this.spent.length = 0;
  }

  async remove(entries: Entry[]) {
    await this.disk.remove(entries.map(keyOf));
    for (const entry of entries) this.forget(entry);
  }

  async removeDamaged() {
    await this.disk.remove([...this.damaged]);
    this.damaged.clear();
  }

  private file(entry: Entry) {
    const { action } = entry;
    this.pending.delete(entry);
    (isUnanswered(entry) ? this.pending : entry.reason ? this.refused : this.accepted).add(entry);
    this.byCard.set(action.serial, (this.byCard.get(action.serial) ?? new Set<Entry>()).add(entry));
    if (action.kind === 'undo') this.undos.set(action.undoes, entry);
  }

  private forget(entry: Entry) {
    const { action } = entry;
    const siblings = this.byCard.get(action.serial);
    for (const set of [this.refused, this.accepted, siblings]) set?.delete(entry);
    if (!siblings?.size) this.byCard.delete(action.serial);
    if (action.kind === 'undo') this.undos.delete(action.undoes);
  }
}
