import { z } from 'zod';
import { cardCode, cleanCode } from '@rules/codes';
import { parseStored } from '../storage';
import { fold } from '../text/fold';
import type { Disk } from './disk';
import type { Card, ScanReply } from './protocol';

const ROSTER_LIMIT = 10_000;

/** A stamp rewrites one shard of about 150 cards, far from Android's 2 MB row limit. */
const SHARDS = 64;
/** A tap waits for at most one such write. */
const SHARDS_PER_WRITE = 8;

const moment = z.number().nullable();
const storedUndo = z.object({
  client_id: z.string(),
  stamps: z.number(),
  rewards_open: z.number(),
  last_visit_at: moment,
  last_stamp_at: moment,
});

// Rows, not objects: Android gives the whole app 6 MB.
const storedShard = z.array(
  z.tuple([
    z.string(),
    z.string().nullable(),
    z.number(),
    z.number(),
    moment,
    moment,
    z.boolean(),
    z.number(),
    storedUndo.nullable(),
  ]),
);
type Row = z.infer<typeof storedShard>[number];

const toRow = (c: Card): Row => [
  c.serial,
  c.display_name,
  c.stamps,
  c.rewards_open,
  c.last_visit_at,
  c.last_stamp_at,
  c.deleted,
  c.revision,
  c.undo,
];

function fromRow(row: Row): Card {
  const [serial, display_name, stamps, rewards_open, last_visit_at, last_stamp_at, deleted, revision, undo] =
    row;
  return {
    serial,
    display_name,
    stamps,
    rewards_open,
    last_visit_at,
    last_stamp_at,
    deleted,
    revision,
    undo,
  };
}

const shardOf = (code: string) => parseInt(code, 36) % SHARDS;

/** The shop's cards as the server last told them. */
export class Roster {
  cursor?: number;
  /** By card code, least recently changed first. */
  private readonly cards = new Map<string, Card>();
  private readonly shards = Array.from({ length: SHARDS }, () => new Map<string, Card>());
  private readonly unsaved = new Set<number>();
  private readonly foldedNames = new WeakMap<Card, string>();
  private storedCursorIsVoid = false;

  constructor(
    private readonly disk: Disk,
    private readonly prefix: string,
  ) {}

  async load() {
    const stored = await this.disk.read(this.prefix);
    const shards = this.shards.map((_, i) => parseStored(storedShard, stored.get(this.prefix + i)));
    const cards = shards.flatMap((rows) => rows?.map(fromRow) ?? []);
    for (const card of cards.sort((a, b) => a.revision - b.revision)) this.put(card);
    this.unsaved.clear();
    // With a shard missing or damaged, the cards that are left serve until the server has sent all again.
    if (shards.every(Boolean)) this.cursor = parseStored(z.int(), stored.get(this.cursorKey));
  }

  /** By serial or by card code. */
  find(code: string) {
    const card = this.cards.get(cardCode(code));
    return card?.serial.endsWith(code) ? card : undefined;
  }

  /** Most recently changed first, by part of a name or the start of a card code. */
  search(typed: string, limit: number) {
    const [name, code] = [fold(typed), cleanCode(typed)];
    const found: Card[] = [];
    for (const [key, card] of this.cards) {
      if (card.deleted) continue;
      if ((code && key.startsWith(code)) || (name && this.foldedName(card).includes(name))) found.push(card);
    }
    return found.slice(-limit).reverse();
  }

  take({ cards, cursor }: ScanReply) {
    // The server starts again when it has no cursor, or one from its future, as after a restored backup.
    if (this.cursor === undefined || cursor < this.cursor) {
      for (const code of this.cards.keys()) this.drop(code);
      this.shards.forEach((_, i) => this.unsaved.add(i));
      this.storedCursorIsVoid = true;
    }
    for (const card of cards) this.put(card);
    for (const code of this.cards.keys()) {
      if (this.cards.size <= ROSTER_LIMIT) break;
      this.drop(code);
    }
    this.cursor = cursor;
  }

  /** The cursor goes last, so that a crash can only make the server send cards again. */
  async save() {
    const changed = [...this.unsaved];
    if (!changed.length) return;
    if (this.storedCursorIsVoid) await this.disk.remove([this.cursorKey]);
    this.storedCursorIsVoid = false;
    while (changed.length) {
      const some = changed.splice(0, SHARDS_PER_WRITE);
      await this.disk.writeExpendable(
        some.map((i) => [this.prefix + i, [...this.shards[i]!.values()].map(toRow)]),
      );
    }
    this.unsaved.clear();
    await this.disk.writeExpendable([[this.cursorKey, this.cursor]]);
  }

  private get cursorKey() {
    return `${this.prefix}cursor`;
  }

  private put(card: Card) {
    const code = cardCode(card.serial);
    this.drop(code);
    this.cards.set(code, card);
    this.shards[shardOf(code)]?.set(code, card);
  }

  private drop(code: string) {
    this.cards.delete(code);
    this.shards[shardOf(code)]?.delete(code);
    this.unsaved.add(shardOf(code));
  }

  private foldedName(card: Card) {
    if (!card.display_name) return '';
    if (!this.foldedNames.has(card)) this.foldedNames.set(card, fold(card.display_name));
    return this.foldedNames.get(card)!;
  }
}
