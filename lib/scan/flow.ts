import { logError } from '../error-log';
import { codeOf } from '../fault';
import { createSignal } from '../signal';
import { customerName } from '../text/format';
import { inCooldown } from '../till/predict';
import type { Card } from '../till/protocol';
import { describeRefusal } from '../till/refusals';
import type { Clock } from '../till/server-clock';
import type { Tap, Till } from '../till/till';
import { type Announcement, announcementOf, describeArrival } from './cues';
import { refusalOutcome } from './outcome';
import { type Confirmation, OutcomeBoard } from './outcome-board';
import { type Reading, readScan, readTyped } from './reading';
import { createScannerReader } from './scanner';
import { OUT_OF_VIEW_MS, Sightings } from './sightings';
import { isOrdinaryVisit } from './stamp-on-scan';

const KEPT_AT_PAYWALL = {
  title: 'Stamp not added',
  advice: 'The subscription has ended. The stamp is kept in Activity, to give again.',
};
const PASSED_OVER = { title: 'Not served', advice: 'Scan it again.' };
/** Fewer keys than the shortest barcode are a hand on the keyboard. */
const FEWEST_KEYS = 6;
/** Starting a request takes long enough on a slow phone to delay the sheet. */
const FIRST_PAINT_MS = 100;
/** How long a finger that is on its way takes to stop. */
export const REACTION_MS = 350;

/** A card that staff have before them. `typed` when they found it by name or code. */
export interface Presented {
  serial: string;
  typed?: boolean;
  /** Which showing of the sheet, when it is on one. */
  id?: number;
}

export interface FlowState {
  /** The card on the sheet, and the offers that it opened with. It stays, closed, while the sheet slides away. */
  visit?: Presented & Pick<Card, 'offers'> & { id: number; open: boolean };
  /** A card that came while another was being served. */
  waiting?: { serial: string; from: 'camera' | 'scanner'; inView: boolean };
  /** The kind of tap that is being stored. */
  busy?: Tap['action']['kind'];
  lookingUp?: boolean;
  /** A card has just taken a confirmation's place, so a tap now was aimed at that one, and must reach no button. */
  settling?: boolean;
}

/** The Scan screen's flow: a reading opens a card, a tap closes it, and an outcome says what happened. */
export class ScanFlow {
  readonly changed = createSignal();
  readonly announced = createSignal<Announcement>();
  readonly metPaywall = createSignal();
  readonly board: OutcomeBoard;
  state: FlowState = {};

  private readonly sightings: Sightings;
  private readonly readKeys: (text: string) => Promise<Reading>;
  private stampOnScan = false;
  private cardsServed = 0;
  private cancelLeaving = () => {};
  private cancelSettling = () => {};

  constructor(
    private readonly till: Till,
    private readonly clock: Clock,
  ) {
    this.board = new OutcomeBoard(till, clock);
    this.board.told.subscribe((outcome) => this.announced.emit(announcementOf(outcome)));
    this.sightings = new Sightings(() => clock.elapsed());
    this.readKeys = createScannerReader(till, () => this.update({ lookingUp: true }));
  }

  /** Follows the server's answers until the result is called. */
  listen() {
    const stops = [
      this.till.changed.subscribe(() => this.catchUp()),
      this.till.refusedByServer.subscribe((item) =>
        this.board.note(refusalOutcome(item, this.till.card(item.action.serial))),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  setStampOnScan(on: boolean) {
    this.stampOnScan = on;
  }

  cameraStarted() {
    this.sightings.cameraStarted();
  }

  /** Every reading of the camera, many a second. */
  fromCamera(text: string) {
    const reading = readScan(this.till, text);
    if ('serial' in reading && this.mustWait(reading.serial) && !this.sightings.isInView(text)) {
      if (this.onSheet) this.sightings.putOff(text);
      return this.keepWaiting(reading.serial, 'camera');
    }
    const sighting = this.sightings.note(text);
    if (sighting !== 'still') this.serve(reading, sighting === 'new');
  }

  async fromScanner(text: string) {
    if (text.trim().length < FEWEST_KEYS) return;
    const reading = await this.readKeys(text);
    this.update({ lookingUp: false });
    if ('serial' in reading && this.mustWait(reading.serial)) this.keepWaiting(reading.serial, 'scanner');
    else this.serve(reading, true);
  }

  /** Undefined when another card was served before the server answered: that one stays. */
  async fromField(text: string) {
    const served = this.cardsServed;
    const reading = await readTyped(this.till, text);
    return served === this.cardsServed ? reading : undefined;
  }

  open(card: Presented) {
    if (this.state.busy) return;
    // The row or button that led here may have outlasted the card.
    const reading = readScan(this.till, card.serial);
    if (!('serial' in reading)) return this.board.note(refusalOutcome(reading));
    this.board.makeWayFor(card.serial);
    const { offers } = this.till.card(card.serial);
    const visit = { serial: card.serial, typed: card.typed, offers, id: ++this.cardsServed, open: true };
    this.update({ visit, waiting: undefined });
    this.clock.after(FIRST_PAINT_MS, () => void this.till.refresh(card.serial));
  }

  close() {
    const { visit, waiting, busy } = this.state;
    // A redeem may still be waiting for the server, and closing would not cancel it.
    if (busy) return;
    this.update({ visit: visit && { ...visit, open: false }, waiting: undefined });
    // Unlike the camera, a scanner does not read a card again.
    if (waiting?.from === 'scanner') this.serve(readScan(this.till, waiting.serial), false);
  }

  stamp(card: Presented, count: number, onScan = false) {
    return this.record('stamp', card, () => this.till.stamp(card.serial, count, card), onScan);
  }

  /** The confirmation's own stamp. If another till has stamped meanwhile, the sheet asks first. */
  async stampAfter({ tap: { action }, stamp }: Confirmation) {
    const more = stamp === '+1 more';
    if (!more && inCooldown(this.till.card(action.serial), this.till.now())) this.open(action);
    else await this.stamp(action, 1, more);
  }

  redeem(card: Presented) {
    return this.record('redeem', card, () => this.till.redeem(card.serial, card));
  }

  markUsed(card: Presented, offer: string) {
    return this.record('use_offer', card, () => this.till.useOffer(card.serial, offer, card));
  }

  undo({ action }: Tap) {
    return this.record('undo', action, () => this.till.undo(action));
  }

  private get onSheet() {
    return this.state.visit?.open ? this.state.visit.serial : undefined;
  }

  private mustWait(serial: string) {
    return Boolean(this.onSheet ?? this.state.busy) && serial !== this.onSheet;
  }

  private serve(reading: Reading, justArrived: boolean) {
    if (!('serial' in reading)) return this.board.note(refusalOutcome(reading));
    if (reading.serial === this.onSheet) return;
    if (this.board.shown.confirmation) this.settle();
    if (this.stampOnScan && justArrived && isOrdinaryVisit(this.till, reading.serial)) {
      this.cardsServed++;
      return void this.stamp(reading, 1, true);
    }
    this.open(reading);
    const words = describeArrival(this.till.card(reading.serial));
    this.announced.emit({ words, cue: this.stampOnScan ? 'look' : undefined });
  }

  private settle() {
    this.cancelSettling();
    this.update({ settling: true });
    this.cancelSettling = this.clock.after(REACTION_MS, () => this.update({ settling: false }));
  }

  private keepWaiting(serial: string, from: 'camera' | 'scanner') {
    const { waiting } = this.state;
    // Of two cards before the camera, the first stays on offer.
    if (from === 'camera' && waiting?.inView && waiting.serial !== serial) return;
    if (waiting?.from === 'scanner' && waiting.serial !== serial)
      this.board.note(refusalOutcome(PASSED_OVER, this.till.card(waiting.serial)));
    const next = { serial, from, inView: from === 'camera' };
    if (from === 'scanner' || !waiting?.inView) this.update({ waiting: next });
    if (this.onSheet && waiting?.serial !== serial)
      this.announced.emit({ cue: 'look', words: `Another card: ${customerName(this.till.card(serial))}` });

    this.cancelLeaving();
    this.cancelLeaving = this.clock.after(OUT_OF_VIEW_MS, () => {
      if (this.state.waiting?.inView) this.update({ waiting: { ...next, inView: false } });
    });
  }

  private async record(
    kind: FlowState['busy'],
    { serial, id }: Presented,
    store: () => Promise<Tap>,
    onScan = false,
  ) {
    const { busy, visit } = this.state;
    // A tap may come from a sheet that has just closed, or a confirmation that a sheet has just covered.
    if (busy || id !== (visit?.open ? visit.id : undefined)) return;
    this.update({ busy: kind });
    try {
      this.board.confirm(await store(), onScan);
    } catch (error) {
      logError(error, 'scan');
      const atPaywall = codeOf(error) === 'subscription_expired';
      const objection = atPaywall ? KEPT_AT_PAYWALL : describeRefusal(codeOf(error));
      this.board.note(refusalOutcome(objection, this.till.card(serial)));
      if (atPaywall) this.metPaywall.emit();
    }
    // The sheet goes at once, since sliding away it would hide the confirmation.
    this.state = { ...this.state, busy: undefined, visit: undefined };
    this.close();
  }

  private catchUp() {
    this.board.correct();
    // The open card may turn out to be removed, or never to have been ours.
    const reading = this.onSheet && readScan(this.till, this.onSheet);
    if (!reading || 'serial' in reading || this.state.busy) return;
    this.close();
    this.board.note(refusalOutcome(reading));
  }

  private update(changes: FlowState) {
    this.state = { ...this.state, ...changes };
    this.changed.emit();
  }
}
