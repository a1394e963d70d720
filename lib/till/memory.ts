import { cardCode } from '@rules/codes';
import { createMutex } from '../mutex';
import type { Shop } from '../shop/membership';
import type { DeviceStorage } from '../storage';
import { cancelledOut, type RefusedItem, refusedItems } from './attention';
import { Disk } from './disk';
import type { Answer, Entry } from './entry';
import { lastSyncKey, outboxPrefix, rosterPrefix } from './keys';
import { LastSync } from './last-sync';
import { Outbox } from './outbox';
import { newCard, predict } from './predict';
import type { Card, ScanAction, ScanReply } from './protocol';
import { Roster } from './roster';
import { type Clock, ServerClock } from './server-clock';
import { StoredRoster } from './stored-roster';

export interface MemoryParts {
  memberId: string;
  /** Serves until the first reply. */
  shop: Shop;
  storage: DeviceStorage;
  clock: Clock;
}

interface Exchange {
  batch: Entry[];
  /** By the device's clock. */
  sentAt: number;
  reply: ScanReply;
  answers: Answer[];
}

/** All that a till knows, and keeps across a restart. */
export class TillMemory {
  /** Taps and answers take turns, so that each meets the cards as the one before left them. */
  readonly inTurn = createMutex();
  readonly clock: ServerClock;
  readonly outbox: Outbox;
  readonly roster: Roster;
  readonly lastSync: LastSync;
  /** As of the last `sortRefusals`. */
  refused: RefusedItem[] = [];
  private readonly disk: Disk;
  private hadSynced = false;
  private rosterLeftOut = false;

  constructor({ memberId, shop, storage, clock }: MemoryParts) {
    this.clock = new ServerClock(clock);
    this.disk = new Disk(storage, rosterPrefix(memberId));
    this.outbox = new Outbox(this.disk, outboxPrefix(memberId));
    this.roster = new Roster(new StoredRoster(this.disk, rosterPrefix(memberId)));
    this.lastSync = new LastSync(this.disk, lastSyncKey(memberId), this.clock, shop);
  }

  async load() {
    const [, [lastSync]] = await Promise.all([
      this.outbox.load(),
      // The server can send these again, so a failure to read them must not close the till.
      Promise.allSettled([this.lastSync.load(), this.roster.load()]),
    ]);
    this.hadSynced = lastSync.status === 'rejected' || lastSync.value || this.roster.size > 0;
    this.sortRefusals();
  }

  close() {
    return this.inTurn(() => this.disk.close());
  }

  /** False when a later record than the one from sign-in has been lost. */
  get shopKnown() {
    return this.lastSync.shopIsFromServer || !this.hadSynced;
  }

  get storage() {
    return this.disk.failing ? 'failing' : this.rosterLeftOut ? 'low' : 'ok';
  }

  /** The last state from the server with the outbox applied on top, or those of its entries that `count`. */
  card(serial: string, counts = (_: Entry) => true): Card {
    const known = this.roster.find(serial) ?? newCard(serial);
    const goal = this.lastSync.shop.stamp_goal;
    return this.outbox
      .on(serial)
      .filter((entry) => !entry.reason && (entry.revision ?? Infinity) > known.revision && counts(entry))
      .reduce((card, entry) => predict(card, entry.action, goal, this.clock.timeOf(entry)), known);
  }

  /** By serial or by card code. */
  serialOf(code: string) {
    const isIt = (serial: string) => serial === code || cardCode(serial) === code;
    return this.roster.find(code)?.serial ?? this.onlyInOutbox().find(isIt);
  }

  /** In the server's time, for an action that is waiting or was sent lately. */
  timeOf({ client_id, serial }: ScanAction) {
    const sent = this.lastSync.recent.find((action) => action.client_id === client_id);
    const entry = this.outbox.on(serial).find(({ action }) => action.client_id === client_id);
    return sent ? Date.parse(sent.at) : entry && this.clock.timeOf(entry);
  }

  /** Cards that were served here before the server had told of them. */
  onlyInOutbox() {
    return this.outbox
      .serials()
      .filter((serial) => !this.roster.find(serial))
      .filter((serial) => this.outbox.on(serial).every(({ reason }) => reason !== 'unknown_card'));
  }

  /** Every card that can be served, least recently changed first, without the outbox applied. */
  liveCards() {
    return [...this.roster.all(), ...this.onlyInOutbox().map(newCard)].filter(({ deleted }) => !deleted);
  }

  sortRefusals() {
    this.refused = refusedItems(this.outbox, (entry) => this.clock.timeOf(entry));
  }

  /** Stores a reply's answers, then shows them together with its cards. */
  async take({ batch, answers, reply, sentAt }: Exchange, served?: string) {
    const showAnswers = await this.outbox.storeAnswers(batch, answers);
    showAnswers();
    this.roster.take(reply, served);
    if (!reply.more) this.outbox.dropAccepted();
    const accepted = batch.filter(({ reason }) => !reason);
    this.lastSync.take(reply, sentAt, accepted);
    if (batch.some(({ reason, predicted }) => reason || predicted)) this.sortRefusals();
  }

  /**
   * Follows the stored answers with the cards, then the pruning: a crash between any two changes no count.
   * What fails is tried again next time, and holds up nothing.
   */
  async save() {
    await Promise.allSettled([this.roster.save(this.clock.now())]);
    await Promise.allSettled([
      this.outbox.prune(),
      this.outbox.remove(cancelledOut(this.outbox)),
      this.lastSync.save(),
    ]);
    this.rosterLeftOut = this.roster.isUnstored;
  }
}
