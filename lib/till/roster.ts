import isEqual from 'lodash/isEqual';
import { cardCode } from '@rules/codes';
import type { Card, ScanReply } from './protocol';
import type { RosterPlace, StoredRoster } from './stored-roster';

const ROSTER_LIMIT = 10_000;

const wasUsed = (card: Card) => card.last_visit_at !== null || card.stamps > 0 || card.rewards_open > 0;

/** The shop's cards as the server last told them. */
export class Roster {
  place?: RosterPlace;
  /** By card code, least recently changed first. */
  private readonly cards = new Map<string, Card>();
  private unsaved: Card[] = [];
  private savedPlace?: RosterPlace;

  constructor(private readonly stored: StoredRoster) {}

  async load() {
    const { cards, place } = await this.stored.load();
    for (const card of cards.sort((a, b) => a.revision - b.revision))
      this.cards.set(cardCode(card.serial), card);
    this.place = this.savedPlace = place;
  }

  get size() {
    return this.cards.size;
  }

  /** Whether a restart would lose cards that the till now has. */
  get isUnstored() {
    return this.place !== undefined && this.stored.incomplete;
  }

  /** Least recently changed first. */
  all() {
    return this.cards.values();
  }

  /** By serial or by card code. */
  find(code: string) {
    const card = this.cards.get(cardCode(code));
    return card?.serial.endsWith(code) ? card : undefined;
  }

  /** The card being `served` stays, even if it is new and the roster is full of regulars. */
  take({ cards, cursor, cursor_tag, more, restarted }: ScanReply, served = '') {
    if (!cards || cursor === undefined) return;
    // The server starts again when it has no cursor, or one that is not from its history, as after a restore.
    if (restarted || !this.place || cursor < this.place.cursor) {
      this.cards.clear();
      this.stored.incomplete = true;
    }
    for (const card of cards) if (card) this.put(card);
    this.trim((card) => !wasUsed(card) && card !== this.find(served));
    this.trim((card) => card !== this.find(served));
    this.place = { cursor, tag: cursor_tag, loaded: !more };
  }

  async save(now: number) {
    const { place } = this;
    if (!place || (!this.unsaved.length && !this.isUnstored && isEqual(place, this.savedPlace))) return;
    this.savedPlace = place;
    await this.stored.save(this.unsaved.splice(0), this.all(), place, now);
  }

  private put(card: Card) {
    const code = cardCode(card.serial);
    if (this.cards.get(code)?.revision !== card.revision) {
      this.cards.delete(code);
      this.unsaved.push(card);
    }
    this.cards.set(code, card);
  }

  private trim(mayGo: (card: Card) => boolean) {
    for (const [code, card] of this.cards) {
      if (this.cards.size <= ROSTER_LIMIT) break;
      if (mayGo(card)) this.cards.delete(code);
    }
  }
}
