import { codeOf, unreachable } from '../fault';
import type { Shop } from '../shop/membership';
import { statusAt } from '../shop/subscription';
import { createSignal } from '../signal';
import { createMutex } from '../mutex';
import { type DeviceStorage, parseStored } from '../storage';
import { type LastSync, lastSyncAfter, lastSyncSchema } from './last-sync';
import { Disk } from './disk';
import { lastSyncKey, outboxPrefix, rosterPrefix } from './keys';
import { type Entry, isRefused, Outbox, OUTBOX_LIMIT, type RefusedEntry } from './outbox';
import { canRedeem, newCard, predict, UNDO_WINDOW_MS } from './predict';
import { type Card, MAX_BATCH, type ScanAction, scanReply, type ScanRequest } from './protocol';
import { type Reason, refusal } from './refusals';
import { Roster } from './roster';
import { type Clock, SyncLoop } from './sync-loop';

const REDEEM_WAIT_MS = 1000;

export interface TillParts {
  memberId: string;
  /** Serves until the first reply. */
  shop: Shop;
  storage: DeviceStorage;
  send(request: ScanRequest): Promise<unknown>;
  clock: Clock;
  newId(): string;
}

export interface TillStatus extends LastSync {
  /** Whether the last request got an answer. Undefined until the first has ended. */
  online?: boolean;
  pending: number;
  /** Answered since the queue was last empty, for the progress bar. */
  sent: number;
  needAttention: number;
}

/** A stored action, with its card before and after. */
export interface Tap {
  action: ScanAction;
  before: Card;
  after: Card;
}

type Intent = { kind: 'stamp'; count: number } | { kind: 'redeem' } | { kind: 'undo'; undoes: string };

/** One member's till. A tap is confirmed once it is stored; the network only ever catches up. */
export class Till {
  readonly changed = createSignal();
  readonly refusedByServer = createSignal<RefusedEntry>();
  status: TillStatus;

  private lastSync: LastSync;
  private readonly disk: Disk;
  private readonly outbox: Outbox;
  private readonly roster: Roster;
  private readonly loop: SyncLoop;
  private readonly inTurn = createMutex();
  private lookUp?: { code: string; asked: Promise<boolean>; answered?: boolean };

  private constructor(private readonly parts: TillParts) {
    this.lastSync = { shop: parts.shop, clockGap: 0, recent: [] };
    this.status = { ...this.lastSync, pending: 0, sent: 0, needAttention: 0 };
    this.disk = new Disk(parts.storage, rosterPrefix(parts.memberId));
    this.outbox = new Outbox(this.disk, outboxPrefix(parts.memberId));
    this.roster = new Roster(this.disk, rosterPrefix(parts.memberId));
    this.loop = new SyncLoop(parts.clock, () => this.exchange());
  }

  static async open(parts: TillParts) {
    const till = new Till(parts);
    await till.outbox.load();
    // The server can send these again, so a failure to read them must not close the till.
    await Promise.allSettled([till.roster.load(), till.loadLastSync()]);
    till.publish();
    return till;
  }

  async close() {
    this.loop.stop();
    await this.inTurn(() => this.disk.close());
  }

  /** The server's time, as well as this device knows it. */
  now() {
    return this.parts.clock.now() + this.lastSync.clockGap;
  }

  /** The last state from the server with the outbox applied on top. */
  card(serial: string): Card {
    const known = this.roster.find(serial) ?? newCard(serial);
    const { shop, clockGap } = this.lastSync;
    return this.outbox
      .after(serial, known.revision)
      .reduce((card, action) => predict(card, action, shop.stamp_goal, clockGap), known);
  }

  serialOf(code: string) {
    return this.roster.find(code)?.serial;
  }

  search(typed: string, limit: number) {
    return this.roster.search(typed, limit).map(({ serial }) => this.card(serial));
  }

  /** Why this card cannot be served, if it cannot. */
  problemWith(serial: string): Reason | undefined {
    const known = this.roster.find(serial);
    if (known) return known.deleted ? 'card_removed' : undefined;
    const disowned = this.lookUp?.code === serial && this.lookUp.answered;
    return disowned || !serial.startsWith(this.lastSync.shop.serial_prefix) ? 'unknown_card' : undefined;
  }

  canStamp() {
    return statusAt(this.lastSync.shop.subscription, this.now()) !== 'expired';
  }

  canUndo({ client_id, serial, at }: ScanAction) {
    return (
      this.parts.clock.now() - Date.parse(at) < UNDO_WINDOW_MS &&
      this.card(serial).undo?.client_id === client_id
    );
  }

  /** Oldest first. */
  pending(limit = OUTBOX_LIMIT) {
    return this.outbox.oldest(limit).map(({ action }) => action);
  }

  attention() {
    return { refused: [...this.outbox.refused].filter(isRefused), damaged: this.outbox.damaged.size };
  }

  sync() {
    return this.loop.request();
  }

  /** Syncs and asks for one card by serial or code, since it may not be in the roster. */
  refresh(code: string) {
    const lookUp = { code, asked: Promise.resolve(false) };
    this.lookUp = lookUp;
    return (lookUp.asked = this.sync());
  }

  stamp(serial: string, count: number, replacing?: Entry) {
    return this.record(serial, { kind: 'stamp', count }, replacing, () => {
      if (replacing && !this.outbox.refused.has(replacing)) return 'invalid';
      return this.canStamp() ? undefined : 'subscription_expired';
    });
  }

  /** A reward handed over cannot be taken back, so this one tap waits briefly for the scan's sync. */
  async redeem(serial: string) {
    const asked = this.lookUp?.code === serial && this.status.online !== false && this.lookUp.asked;
    if (asked) {
      await new Promise<void>((resolve) => {
        const cancel = this.parts.clock.after(REDEEM_WAIT_MS, resolve);
        void asked.then(cancel).then(resolve);
      });
    }
    return this.record(serial, { kind: 'redeem' }, undefined, () =>
      canRedeem(this.card(serial)) ? undefined : 'no_reward',
    );
  }

  undo(action: ScanAction) {
    return this.record(action.serial, { kind: 'undo', undoes: action.client_id }, undefined, () =>
      this.canUndo(action) ? undefined : 'cannot_undo',
    );
  }

  dismiss(what: Entry[] | 'damaged') {
    return this.inTurn(async () => {
      if (what === 'damaged') await this.outbox.removeDamaged();
      // A refusal that was given again has handed its key to the new stamp.
      else await this.outbox.remove(what.filter((entry) => this.outbox.refused.has(entry)));
      this.publish();
    });
  }

  /** Taps take turns, so that each is checked against the card as the one before left it. */
  private record(
    serial: string,
    intent: Intent,
    replacing: Entry | undefined,
    objection: () => Reason | undefined,
  ) {
    return this.inTurn(async (): Promise<Tap> => {
      const full = this.outbox.pending.size >= OUTBOX_LIMIT;
      const reason = full ? 'outbox_full' : (this.problemWith(serial) ?? objection());
      if (reason) throw refusal(reason);

      const before = this.card(serial);
      const at = new Date(this.parts.clock.now()).toISOString();
      const action = { ...intent, client_id: this.parts.newId(), serial, at };
      await this.outbox.add(action, replacing).catch(() => Promise.reject(refusal('storage_failed')));
      this.publish();
      void this.sync();
      return { action, before, after: this.card(serial) };
    });
  }

  private async exchange() {
    // Always the oldest, so that a reply answers every action that was ever sent.
    const batch = this.outbox.oldest(MAX_BATCH);
    const actions = batch.map(({ action }) => action);
    const lookUp = this.lookUp?.answered ? undefined : this.lookUp;
    const sentAt = this.parts.clock.now();
    const reply = await this.ask({
      sent_at: new Date(sentAt).toISOString(),
      member_id: this.parts.memberId,
      cursor: this.roster.cursor,
      look_up: lookUp?.code,
      actions,
    });

    // Answers first, then cards, then the pruning: a crash between any two changes no count.
    const showAnswers = await this.outbox.storeAnswers(batch, reply.results);
    showAnswers();
    this.roster.take(reply);
    this.lastSync = lastSyncAfter(this.lastSync, actions, sentAt, reply);
    if (lookUp) lookUp.answered = true;
    this.publish({ online: true, sent: this.outbox.pending.size ? this.status.sent + batch.length : 0 });
    for (const entry of batch.filter(isRefused)) this.refusedByServer.emit(entry);

    await this.roster.save();
    await this.outbox.prune();
    await this.disk.write([[lastSyncKey(this.parts.memberId), this.lastSync]]);
    return reply.more || this.outbox.pending.size > 0;
  }

  private async ask(request: ScanRequest) {
    try {
      const reply = scanReply.safeParse(await this.parts.send(request)).data;
      const ids = (items: { client_id: string }[]) => items.map(({ client_id }) => client_id).join();
      if (!reply || ids(reply.results) !== ids(request.actions)) throw unreachable();
      return reply;
    } catch (error) {
      if (codeOf(error) !== 'revoked') this.publish({ online: false });
      throw error;
    }
  }

  private async loadLastSync() {
    const key = lastSyncKey(this.parts.memberId);
    this.lastSync = parseStored(lastSyncSchema, (await this.disk.read(key)).get(key)) ?? this.lastSync;
  }

  private publish(change?: Partial<TillStatus>) {
    const { pending, refused, damaged } = this.outbox;
    const counts = { pending: pending.size, needAttention: refused.size + damaged.size };
    this.status = { ...this.status, ...this.lastSync, ...counts, ...change };
    this.changed.emit();
  }
}
