import isEqual from 'lodash/isEqual';
import { createSignal } from '../signal';
import { canRedeem, inCooldown } from '../till/predict';
import type { Clock } from '../till/server-clock';
import type { Tap, Till } from '../till/till';
import { type Outcome, tapOutcome } from './outcome';

const STAYS_MS = { stamped: 6000, undone: 4000, earned: 12_000, handedOver: 12_000, refused: 9000 };
/** After this the customer has left, and a correction would only puzzle. */
const CORRECTS_FOR_MS = 60_000;
const READING_MS = 1000;
const MOST_NOTES = 2;

export interface Note {
  id: number;
  outcome: Outcome;
  stays: number;
}

export interface Confirmation extends Note {
  tap: Tap;
  /** The stamp that it offers, so that one scan serves a whole visit. */
  stamp?: '+1 more' | '+1 stamp';
  /** What else it offers. A correction only adds to these, so that no button moves. */
  next: ('redeem' | 'offer')[];
}

/**
 * What Scan says: the confirmation of the latest tap, and notes, which have no buttons. A refusal is a note, so
 * it covers no other card's confirmation, and a confirmation that must be read becomes one when the next card comes.
 */
export class OutcomeBoard {
  readonly changed = createSignal();
  readonly told = createSignal<Outcome>();
  shown: { confirmation?: Confirmation; notes: Note[] } = { notes: [] };

  private recent: { asTapped: Tap; tap: Tap; outcome: Outcome }[] = [];
  private lastId = 0;

  constructor(
    private readonly till: Till,
    private readonly clock: Clock,
  ) {}

  confirm(tap: Tap, onScan: boolean) {
    const { kind, serial } = tap.action;
    const outcome = tapOutcome(tap, tap, this.till.status.shop);
    const mayStamp = outcome.kind === 'handedOver' && !inCooldown(tap.after, tap.at);
    const stamp: Confirmation['stamp'] = onScan ? '+1 more' : mayStamp ? '+1 stamp' : undefined;
    // What was taken back or redeemed since needs no correcting.
    if (kind !== 'stamp') this.recent = this.recent.filter((earlier) => earlier.outcome.serial !== serial);
    this.recent.push({ asTapped: tap, tap, outcome });
    this.show(this.timed({ outcome, tap, stamp, next: nextSteps(tap) }), this.keptFor(serial));
    this.told.emit(outcome);
  }

  note(outcome: Outcome) {
    const { confirmation, notes } = this.shown;
    const aboutAnother = (shown: Note) => shown.outcome.serial !== outcome.serial;
    const refuted = outcome.kind === 'refused' && confirmation && !aboutAnother(confirmation);
    this.show(refuted ? undefined : confirmation, [...notes.filter(aboutAnother), this.timed({ outcome })]);
    this.told.emit(outcome);
  }

  makeWayFor(serial: string) {
    this.show(undefined, this.keptFor(serial));
  }

  dismiss() {
    this.show(undefined, []);
  }

  /** Says again whatever the server's answers have made untrue. */
  correct() {
    // As from Activity.
    const undone = ({ action, at }: Tap) =>
      action.kind !== 'undo' &&
      (this.till.card(action.serial).undone_at ?? 0) > at &&
      !this.till.canUndo(action);
    if (this.shown.confirmation && undone(this.shown.confirmation.tap))
      this.show(undefined, this.shown.notes);
    this.recent = this.recent.filter(({ tap }) => this.till.now() - tap.at < CORRECTS_FOR_MS && !undone(tap));
    for (const told of this.recent) {
      const said = told.outcome;
      told.tap = this.till.corrected(told.tap);
      const outcome = (told.outcome = tapOutcome(told.tap, told.asTapped, this.till.status.shop));
      const matters = outcome.kind !== said.kind || outcome.warning !== said.warning;
      const { confirmation, notes } = this.shown;
      if (confirmation?.tap === told.asTapped) {
        const next = [...new Set([...confirmation.next, ...nextSteps(told.tap)])];
        if (isEqual([outcome, next], [said, confirmation.next])) continue;
        this.show(this.timed({ ...confirmation, outcome, next }), notes);
        if (matters) this.told.emit(outcome);
      } else if (matters) this.note(outcome);
    }
  }

  /** What stays readable while the next card is served. */
  private keptFor(serial: string) {
    const { confirmation, notes } = this.shown;
    const unread = confirmation && this.till.now() - confirmation.tap.at < READING_MS && confirmation.outcome;
    return [...notes, ...(confirmation ? [confirmation] : [])].filter(
      ({ outcome }) =>
        outcome.serial &&
        outcome.serial !== serial &&
        (outcome === unread || outcome.warning || outcome.kind === 'earned' || outcome.kind === 'refused'),
    );
  }

  private timed<T extends Omit<Note, 'id' | 'stays'>>(told: T) {
    const [id, stays] = [++this.lastId, STAYS_MS[told.outcome.warning ? 'earned' : told.outcome.kind]];
    this.clock.after(stays, () => {
      const { confirmation, notes } = this.shown;
      this.show(
        confirmation?.id === id ? undefined : confirmation,
        notes.filter((note) => note.id !== id),
      );
    });
    return { ...told, id, stays };
  }

  private show(confirmation: Confirmation | undefined, notes: Note[]) {
    this.shown = { confirmation, notes: notes.slice(-MOST_NOTES) };
    this.changed.emit();
  }
}

const nextSteps = ({ action, after }: Tap): Confirmation['next'] => [
  ...(action.kind !== 'redeem' && canRedeem(after) ? (['redeem'] as const) : []),
  ...(after.offers.length ? (['offer'] as const) : []),
];
