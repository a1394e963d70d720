import { isCutOff, serverProblem } from '../connection';
import { unreachable } from '../fault';
import type { Subscription } from '../shop/membership';
import { statusAt } from '../shop/subscription';
import { createSignal } from '../signal';
import { bestMatches } from '../text/search';
import { activityRows } from './activity';
import type { RefusedItem } from './attention';
import { type MemoryParts, TillMemory } from './memory';
import { OUTBOX_LIMIT } from './outbox';
import { canRedeem, UNDO_WINDOW_MS, withoutLastAction } from './predict';
import type { Card, ScanAction } from './protocol';
import { type Reason, refusal } from './refusals';
import { isoTime } from './server-clock';
import { type LinkParts, ServerLink } from './server-link';
import { type TillStatus, tillStatus } from './status';
import { keepAtPaywall, storeAgain, storeTap, type Tap } from './taps';

export type { RefusedItem, Tap, TillStatus };

export interface TillParts extends MemoryParts, LinkParts {
  newId(): string;
}

/** `typed`: the card was found by a name or a code, and not scanned. */
interface Found {
  typed?: boolean;
}
type Intent<Action = ScanAction> = Action extends unknown ? Omit<Action, 'client_id' | 'at'> : never;
type Objection = (card: Card, action: ScanAction) => Reason | undefined | Promise<Reason | undefined>;

/** One member's till. A tap is confirmed once it is stored; the network only ever catches up. */
export class Till {
  readonly changed = createSignal();
  readonly refusedByServer = createSignal<RefusedItem>();
  status: TillStatus;
  private readonly link: ServerLink;

  private constructor(
    private readonly parts: TillParts,
    private readonly memory: TillMemory,
  ) {
    this.link = new ServerLink(parts, memory, (refused) => {
      this.publish();
      refused?.forEach(this.refusedByServer.emit);
    });
    this.status = tillStatus(this.memory, this.link);
  }

  static async open(parts: TillParts) {
    const memory = new TillMemory(parts);
    await memory.load();
    return new Till(parts, memory);
  }

  async close() {
    this.link.loop.stop();
    await this.memory.close();
  }

  /** The server's time, as well as this device knows it. */
  now() {
    return this.memory.clock.now();
  }

  /** The last state from the server with the outbox applied on top. */
  card(serial: string) {
    return this.memory.card(serial);
  }

  /** Every card that can be served, least recently changed first. */
  cards() {
    return this.memory.liveCards().map(({ serial }) => this.card(serial));
  }

  /** The best matches first. */
  search(typed: string, limit: number) {
    return bestMatches(this.memory.liveCards(), typed, limit).map(({ serial }) => this.card(serial));
  }

  serialOf(code: string) {
    return this.memory.serialOf(code);
  }

  /** Ids are not stored, so this may need the server. */
  async idOf(serial: string) {
    if (!this.card(serial).id && !(await this.refresh(serial)))
      throw isCutOff(this.status.connection) ? unreachable() : serverProblem();
    return this.card(serial).id ?? Promise.reject(refusal('unknown_card'));
  }

  /** Why this card cannot be served, if it cannot. */
  problemWith(serial: string): Reason | undefined {
    const known = this.memory.roster.find(serial);
    if (known) return known.replaced_by ? 'card_replaced' : known.deleted ? 'card_removed' : undefined;
    const disowned = this.link.lookUp?.code === serial && this.link.lookUp.answered;
    return disowned || !serial.startsWith(this.status.shop.serial_prefix) ? 'unknown_card' : undefined;
  }

  /** A till that has lost its shop record leaves this to the server. */
  canStamp() {
    return !this.status.shopKnown || statusAt(this.status.shop.subscription, this.now()) !== 'expired';
  }

  canUndo(action: ScanAction) {
    const at = this.card(action.serial).undo?.client_id === action.client_id && this.memory.timeOf(action);
    return typeof at === 'number' && Math.abs(this.now() - at) < UNDO_WINDOW_MS;
  }

  /** A tap as it is known now, since another till may have got to the card first. */
  corrected(tap: Tap): Tap {
    const after = this.card(tap.action.serial);
    if (after.replaced_by) return { ...tap, after };
    if (after.undo?.client_id !== tap.action.client_id) return tap;
    return { ...tap, before: withoutLastAction(after), after };
  }

  /** Oldest first. */
  pending(limit = OUTBOX_LIMIT) {
    return this.memory.outbox.oldest(limit).map(({ action }) => action);
  }

  /** Newest first: the latest waiting actions, then the latest sent ones. */
  activity() {
    return activityRows(this.memory);
  }

  attention() {
    return { refused: this.memory.refused, damaged: this.memory.outbox.damaged.size };
  }

  sync() {
    return this.link.loop.request();
  }

  /** Syncs through the Edge Function, even with nothing to send, and tries failing storage again. */
  check() {
    return this.link.check();
  }

  /** Keeps an idle till fresh, until the result is called. */
  watch() {
    return this.link.loop.poll();
  }

  /** Syncs and asks for one card by serial or code, since it may not be in the roster. */
  refresh(code: string) {
    return this.link.refresh(code);
  }

  /** The server's answer to a purchase, which counts even if the next sync fails. */
  takeSubscription(subscription: Subscription) {
    this.memory.lastSync.takeSubscription(subscription);
    return this.change(() => this.memory.lastSync.save());
  }

  /** Without a subscription it throws, having kept the stamp to be given again. */
  stamp(serial: string, count: number, { typed }: Found = {}) {
    return this.record({ kind: 'stamp', serial, count, typed }, async (_, action) => {
      if (this.canStamp()) return undefined;
      await keepAtPaywall(this.memory, action);
      return 'subscription_expired';
    });
  }

  async redeem(serial: string, { typed }: Found = {}) {
    await this.link.awaitLookUp(serial);
    return this.record({ kind: 'redeem', serial, typed }, (card) =>
      canRedeem(card) ? undefined : 'no_reward',
    );
  }

  async useOffer(serial: string, offer: string, { typed }: Found = {}) {
    await this.link.awaitLookUp(serial);
    return this.record({ kind: 'use_offer', serial, offer, typed }, ({ offers }) =>
      offers.some(({ id }) => id === offer) ? undefined : 'offer_used',
    );
  }

  undo(action: ScanAction) {
    return this.record({ kind: 'undo', serial: action.serial, undoes: action.client_id }, () =>
      this.canUndo(action) ? undefined : 'cannot_undo',
    );
  }

  /** Gives nothing if the item has been dealt with meanwhile. */
  async giveAgain(item: RefusedItem) {
    // The subscription may have been renewed on another device.
    if (!this.canStamp()) await this.sync();
    return this.change(async () => {
      if (!item.entries.every((entry) => this.memory.outbox.refused.has(entry))) return undefined;
      // On a replaced card they count on the new one.
      if (this.problemWith(item.action.serial) === 'card_removed') throw refusal('card_removed');
      if (!this.canStamp()) throw refusal('subscription_expired');
      return storeAgain(
        this.memory,
        item,
        item.actions.map((action) => this.actionFor(action)),
      );
    });
  }

  dismiss(what: RefusedItem[] | 'damaged') {
    const { outbox } = this.memory;
    return this.change(async () => {
      if (what === 'damaged') return outbox.removeDamaged();
      // A refusal that was given again has handed its key to the new stamp.
      await outbox.remove(
        what.flatMap(({ entries }) => entries).filter((entry) => outbox.refused.has(entry)),
      );
      this.memory.sortRefusals();
    });
  }

  private record(intent: Intent, objection: Objection) {
    return this.change(async () => {
      const action = this.actionFor(intent);
      const reason = this.problemWith(action.serial) ?? (await objection(this.card(action.serial), action));
      if (reason) throw refusal(reason);
      return storeTap(this.memory, action);
    });
  }

  private actionFor({ typed, ...intent }: Intent): ScanAction {
    const at = isoTime(this.parts.clock.now());
    return { ...intent, ...(typed && { typed }), client_id: this.parts.newId(), at };
  }

  /** Changes the memory in its turn, shows the result, and sends whatever it added. */
  private change<T>(job: () => Promise<T>) {
    return this.memory.inTurn(async () => {
      const { pending } = this.status;
      try {
        return await job();
      } finally {
        this.publish();
        if (this.status.pending > pending) void this.sync();
      }
    });
  }

  private publish() {
    this.status = tillStatus(this.memory, this.link);
    this.changed.emit();
  }
}
