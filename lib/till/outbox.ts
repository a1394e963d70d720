import { z } from 'zod';
import { type DeviceStorage, parseStored, readUnder } from '../storage';
import type { Disk } from './disk';
import { outboxPrefix } from './keys';
import { type ScanAction, scanAction, type ScanResult } from './protocol';

export const OUTBOX_LIMIT = 5000;

const storedEntry = z.object({
  order: z.int(),
  action: scanAction,
  /** Once accepted: the card revision that includes this action. */
  revision: z.int().optional(),
  /** Once refused: why. The entry stays until staff dismiss it. */
  reason: z.string().optional(),
});
export type Entry = z.infer<typeof storedEntry> & { key: string };
export type RefusedEntry = Entry & { reason: string };

export const isRefused = (entry: Entry): entry is RefusedEntry => entry.reason !== undefined;
export const isUnanswered = ({ revision, reason }: z.infer<typeof storedEntry>) =>
  revision === undefined && !reason;
const asPair = ({ key, ...entry }: Entry): [string, unknown] => [key, entry];

export async function countUnsent(storage: DeviceStorage, memberId?: string) {
  const stored = await readUnder(storage, outboxPrefix(memberId));
  return [...stored.values()].flatMap((text) => parseStored(storedEntry, text) ?? []).filter(isUnanswered)
    .length;
}

export function readEntries(stored: Map<string, string | null>) {
  const entries: Entry[] = [];
  const damaged: string[] = [];
  for (const [key, text] of stored) {
    const entry = parseStored(storedEntry, text);
    if (entry) entries.push({ ...entry, key });
    else damaged.push(key);
  }
  return { entries: entries.sort((a, b) => a.order - b.order), damaged };
}

/** Every action from its tap until the roster holds it. One key an action, so a tap is one small write. */
export class Outbox {
  readonly pending = new Set<Entry>();
  readonly refused = new Set<Entry>();
  /** Keys of records that cannot be read. They stay as they are until staff dismiss them. */
  readonly damaged = new Set<string>();
  private readonly accepted = new Set<Entry>();
  private readonly byCard = new Map<string, Set<Entry>>();
  private lastOrder = 0;

  constructor(
    private readonly disk: Disk,
    private readonly prefix: string,
  ) {}

  async load() {
    const { entries, damaged } = readEntries(await this.disk.read(this.prefix));
    for (const entry of entries) this.file(entry);
    for (const key of damaged) this.damaged.add(key);
    this.lastOrder = entries.at(-1)?.order ?? 0;
  }

  /** The actions that a card at this revision does not include yet. */
  after(serial: string, revision: number) {
    return [...(this.byCard.get(serial) ?? [])]
      .filter((entry) => !entry.reason && (entry.revision ?? Infinity) > revision)
      .map((entry) => entry.action);
  }

  oldest(count: number) {
    const batch: Entry[] = [];
    for (const entry of this.pending) if (batch.push(entry) === count) break;
    return batch;
  }

  /** Giving a refused stamp again overwrites the refusal, so that a crash cannot leave both. */
  async add(action: ScanAction, replacing?: Entry) {
    const entry = { key: replacing?.key ?? this.prefix + action.client_id, order: ++this.lastOrder, action };
    try {
      await this.disk.write([asPair(entry)]);
    } catch (error) {
      // Staff will tap again, so a write that landed despite its error must not count as well.
      await (replacing ? this.disk.write([asPair(replacing)]) : this.disk.remove([entry.key])).catch(
        () => {},
      );
      throw error;
    }
    if (replacing) this.forget(replacing);
    this.file(entry);
  }

  /** Stores the server's answers. Call the result in the same tick as the roster takes the reply's cards. */
  async storeAnswers(batch: Entry[], results: ScanResult[]) {
    const answers = results.map((result) =>
      'reason' in result ? { reason: result.reason } : { revision: result.revision },
    );
    const answered = batch.map((entry, i) => ({ ...entry, ...answers[i] }));
    await this.disk.write(answered.map(asPair)).catch(async () => {
      // A full device must still drain, and what the server has accepted is safe there.
      await this.disk.remove(answered.filter(({ reason }) => !reason).map(({ key }) => key));
      await this.disk.write(answered.filter(({ reason }) => reason).map(asPair));
    });
    return () => batch.forEach((entry, i) => this.file(Object.assign(entry, answers[i])));
  }

  prune() {
    return this.remove([...this.accepted]);
  }

  async remove(entries: Entry[]) {
    await this.disk.remove(entries.map(({ key }) => key));
    for (const entry of entries) this.forget(entry);
  }

  async removeDamaged() {
    await this.disk.remove([...this.damaged]);
    this.damaged.clear();
  }

  private file(entry: Entry) {
    const { serial } = entry.action;
    this.pending.delete(entry);
    (isUnanswered(entry) ? this.pending : entry.reason ? this.refused : this.accepted).add(entry);
    this.byCard.set(serial, (this.byCard.get(serial) ?? new Set<Entry>()).add(entry));
  }

  private forget(entry: Entry) {
    const siblings = this.byCard.get(entry.action.serial);
    for (const set of [this.refused, this.accepted, siblings]) set?.delete(entry);
    if (!siblings?.size) this.byCard.delete(entry.action.serial);
  }
}
