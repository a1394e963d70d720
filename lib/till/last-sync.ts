import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { type Shop, shopSchema, type Subscription } from '../shop/membership';
import { parseStored } from '../storage';
import { ACTIVITY_LIMIT, storedSentAction, toSentRow } from './activity';
import type { Disk } from './disk';
import type { Entry } from './entry';
import type { ScanAction, ScanReply } from './protocol';
import { isoTime, type ServerClock } from './server-clock';

/** An answer that brings nothing but the time is stored only this often. */
const TIME_SAVED_MS = 60_000;

const storedRecord = z.object({
  shop: shopSchema.optional().catch(undefined),
  shopTag: z.string().optional(),
  clockGap: z.number(),
  heardAt: z.number().optional(),
  recent: z.array(storedSentAction).catch([]),
});

/** What a till keeps from its last exchange with the server, besides the roster. */
export class LastSync {
  /** False while `shop` is the one from sign-in, which may be months old. */
  shopIsFromServer = false;
  shopTag?: string;
  /** Accepted actions, newest first, with `at` in the server's time. */
  recent: ScanAction[] = [];
  private unsaved = false;
  private savedClock = { heardAt: 0, gap: 0 };

  constructor(
    private readonly disk: Disk,
    private readonly key: string,
    private readonly clock: ServerClock,
    public shop: Shop,
  ) {}

  /** Says whether there was a record, readable or not. */
  async load() {
    const text = (await this.disk.read(this.key)).get(this.key);
    const stored = parseStored(storedRecord, text);
    if (stored) {
      this.takeShop(stored.shop, stored.shopTag);
      this.clock.set(stored.heardAt, stored.clockGap);
      this.recent = stored.recent;
    }
    this.unsaved = false;
    return text !== undefined;
  }

  take({ shop, shop_tag, server_time }: ScanReply, sentAt: number, accepted: Entry[]) {
    this.takeShop(shop, shop_tag);
    if (server_time !== undefined) {
      this.clock.set(server_time, server_time - sentAt);
      const moved = [server_time - this.savedClock.heardAt, this.clock.gap - this.savedClock.gap];
      this.unsaved ||= moved.some((ms) => Math.abs(ms) >= TIME_SAVED_MS);
    }
    if (!accepted.length) return;
    const dated = accepted.map((entry) => ({
      ...entry.action,
      at: isoTime(Math.min(this.clock.timeOf(entry), this.clock.now())),
    }));
    this.recent = [...dated.reverse(), ...this.recent].slice(0, ACTIVITY_LIMIT);
    this.unsaved = true;
  }

  /** With no tag, the next exchange brings the whole shop again. */
  takeSubscription(subscription: Subscription) {
    if (!isEqual(subscription, this.shop.subscription)) this.takeShop({ ...this.shop, subscription });
  }

  /** On a failing disk it writes in any case, to learn when that is over. */
  async save() {
    if (!this.unsaved && !this.disk.failing) return;
    const { gap, heardAt } = this.clock;
    const shop = this.shopIsFromServer ? this.shop : undefined;
    const recent = this.recent.map(toSentRow);
    this.savedClock = { heardAt: heardAt ?? 0, gap };
    this.unsaved = false;
    await this.disk
      .write([[this.key, { shop, shopTag: this.shopTag, clockGap: gap, heardAt, recent }]])
      .catch(() => (this.unsaved = true));
  }

  private takeShop(shop: Shop | null | undefined, tag?: string) {
    if (!shop) return;
    // Screens draw again when it is a new object.
    if (!isEqual(shop, this.shop)) this.shop = shop;
    this.shopTag = tag;
    this.shopIsFromServer = this.unsaved = true;
  }
}
