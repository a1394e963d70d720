import { z } from 'zod';
import { cardCode } from '@rules/codes';
import { parseStored } from '../storage';
import { fromRow, storedRows, toRows } from './card-rows';
import type { Disk } from './disk';
import type { Card } from './protocol';

// Few keys, since iOS rewrites the list of them all with every small write. A prime spreads card codes evenly.
const SHARDS = Array.from({ length: 7 }, (_, i) => `shard${i}`);

/** How far the server's changes have been read, and whether that was to their end. */
const placeSchema = z.object({ cursor: z.int(), tag: z.string().optional(), loaded: z.boolean() });
export type RosterPlace = z.infer<typeof placeSchema>;

const storedRecord = z.preprocess(
  // 1.0.0 stored bare rows, under other names.
  (stored) => (Array.isArray(stored) ? { rows: stored } : stored),
  z.object({ rows: storedRows, place: placeSchema.optional() }),
);

const shardOf = ({ serial }: Card) => SHARDS[parseInt(cardCode(serial), 36) % SHARDS.length];
const bySerial = (cards: Card[]) => new Map(cards.map((card) => [card.serial, card]));

/**
 * The roster on disk. A changed card is written to a short journal, which overflows into a longer one and at
 * last into the shards, so that a visit writes a few cards and not a share of all.
 */
export class StoredRoster {
  /** Until a save has written every record. */
  incomplete = true;
  private readonly journals = [
    { name: 'latest', limit: 6, cards: bySerial([]) },
    { name: 'newer', limit: 60, cards: bySerial([]) },
    { name: 'older', limit: 800, cards: bySerial([]) },
  ];
  private strayKeys: string[] = [];

  constructor(
    private readonly disk: Disk,
    private readonly prefix: string,
  ) {
    disk.gaveWay.subscribe(() => (this.incomplete = true));
  }

  /** With a record missing or damaged there is no place: the cards serve until the server has sent all again. */
  async load() {
    const stored = await this.disk.read(this.prefix);
    const oldestFirst = [...SHARDS, ...this.journals.map(({ name }) => name).reverse()];
    const keys = oldestFirst.map((name) => this.prefix + name);
    this.strayKeys = [...stored.keys()].filter((key) => !keys.includes(key));

    const records = new Map(
      [...this.strayKeys, ...keys].map((key) => [key, parseStored(storedRecord, stored.get(key))]),
    );
    const cardsIn = (key: string) => records.get(key)?.rows.map(fromRow) ?? [];
    for (const journal of this.journals) journal.cards = bySerial(cardsIn(this.prefix + journal.name));
    this.incomplete = !keys.every((key) => records.get(key));
    return {
      cards: [...bySerial([...records.keys()].flatMap(cardsIn)).values()],
      place: this.incomplete ? undefined : records.get(this.latestKey)?.place,
    };
  }

  /** The place goes last, so that a crash can only make the server send cards again. */
  async save(changed: Card[], all: Iterable<Card>, place: RosterPlace, now: number) {
    const write = (name: string, cards: Card[]) =>
      this.disk.writeExpendable([
        [this.prefix + name, { rows: toRows(cards, now), place: name === 'latest' ? place : undefined }],
      ]);

    // No older copy of a removed card's name and offers may stay behind.
    const afresh = this.incomplete || changed.some(({ deleted }) => deleted);
    const cards = [...all];
    if (afresh) {
      this.incomplete = true;
      await this.disk.remove([this.latestKey, ...this.strayKeys]);
      this.incomplete = false;
      for (const journal of this.journals) journal.cards.clear();
    }

    const depth = this.pour(afresh ? cards : changed);
    const overflowed = depth === this.journals.length;
    // One record a write, since a tap waits for the write before it.
    if (afresh || overflowed)
      for (const name of SHARDS)
        await write(name, overflowed ? cards.filter((c) => shardOf(c) === name) : []);
    for (const journal of this.journals.filter((_, i) => afresh || i <= depth).reverse())
      await write(journal.name, [...journal.cards.values()]);
  }

  private get latestKey() {
    return `${this.prefix}latest`;
  }

  /** Says how many journals overflowed. */
  private pour(cards: Card[]) {
    let carried = bySerial(cards);
    for (const [depth, journal] of this.journals.entries()) {
      carried = new Map([...journal.cards, ...carried]);
      const fits = carried.size <= journal.limit;
      journal.cards = fits ? carried : bySerial([]);
      if (fits) return depth;
    }
    return this.journals.length;
  }
}
