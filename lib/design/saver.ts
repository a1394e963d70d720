import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { type Design, designSchema } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { codeOf, explain } from '../fault';
import type { Shop } from '../shop/membership';
import { createSignal } from '../signal';
import { SyncLoop } from '../till/sync-loop';
import {
  type DesignDraft,
  type DesignPart,
  fieldsOf,
  NO_EDITS,
  partsIn,
  mayReplace,
  withEdits,
  withoutParts,
  withoutSent,
} from './draft';
import { type Edits, toInputs } from './inputs';
import { DesignMemory, type DesignMemoryParts } from './memory';
import { PictureSlot, type PictureSlotParts } from './picture-slot';
import { reviewDraft } from './review';
import type { DesignState } from './state';

const IDLE_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

interface DesignSaverParts extends DesignMemoryParts, PictureSlotParts {
  shop: Shop;
  newId(): string;
  load(): Promise<Design>;
  /** Refuses with `design_changed` unless the server still has `expected`. */
  save(changes: Partial<Design>, expected: Partial<Design>): Promise<Design>;
  countFullCards(goal: number): Promise<number>;
}

/** One owner's design. Edits are stored at once, and go out whichever screen is open. */
export class DesignSaver {
  readonly changed = createSignal();
  /** Undefined until the device's storage has been read. */
  state?: DesignState;

  private readonly memory: DesignMemory;
  private readonly loop: SyncLoop;
  private readonly pictures: Record<PictureKind, PictureSlot>;
  private readonly opened: Promise<void>;
  private saved: Design;
  private partial = true;
  private draft = NO_EDITS;
  private failure?: string;
  private fullCards?: { goal: number; cards: number };
  private agreedGoal?: number;
  private cancelPause?: () => void;
  private closed = false;

  constructor(private readonly parts: DesignSaverParts) {
    this.memory = new DesignMemory(parts);
    this.loop = new SyncLoop(
      parts.clock,
      () => this.exchange(),
      () => LONGEST_WAIT_MS,
    );
    const slot = (kind: PictureKind) =>
      new PictureSlot(kind, parts, this.memory, {
        change: () => this.publish(),
        uploaded: () => void this.loop.request(),
        unusable: () => this.discard(kind),
      });
    this.pictures = { logo: slot('logo'), stamp: slot('stamp') };
    this.saved = designSchema.parse({ type: 'other', logo_url: null, lat: null, lng: null, ...parts.shop });
    this.opened = this.memory.read().then(({ draft, saved }) => {
      this.draft = draft;
      this.saved = saved ?? this.saved;
      this.partial = !saved;
      this.publish();
      void this.memory.dropUnusedPictures();
    });
  }

  /** Saves after a second's pause. */
  edit(change: Edits) {
    if ('stamp_goal' in change) this.fullCards = this.agreedGoal = undefined;
    void this.update(withEdits(this.draft, this.saved, change));
    this.cancelPause?.();
    this.cancelPause = this.parts.clock.after(IDLE_MS, () => this.endPause());
  }

  endPause() {
    if (!this.cancelPause) return;
    this.cancelPause();
    this.cancelPause = undefined;
    void this.loop.request();
  }

  choosePicture(kind: PictureKind, png: string) {
    const [slot, name] = [this.pictures[kind], `unsent:${this.parts.newId()}`];
    slot.choose(name, png);
    this.edit({ [slot.field]: name });
  }

  /** Lets this device's edit replace what another one saved. */
  insist(part: DesignPart) {
    void this.update(mayReplace(this.draft, this.saved, [part]));
    void this.loop.request();
  }

  agreeToGoal() {
    this.agreedGoal = this.draft.edits.stamp_goal;
    this.publish();
    void this.loop.request();
  }

  discard(part: DesignPart) {
    void this.update(withoutParts(this.draft, [part]));
  }

  /** Sends whatever waits, and learns what is saved. */
  async sync() {
    await Promise.all([this.loop.request(), this.pictures.logo.sync(), this.pictures.stamp.sync()]);
  }

  /** Follows other devices' saves, until the result is called. */
  watch() {
    return this.loop.poll();
  }

  close() {
    this.closed = true;
    for (const loop of [this.loop, this.pictures.logo.loop, this.pictures.stamp.loop]) loop.stop();
    return this.memory.dropUnusedPictures();
  }

  private review() {
    return reviewDraft(this.draft, this.saved, Object.values(this.pictures), this.agreedGoal);
  }

  private async exchange() {
    await this.opened;
    try {
      await (this.review().ready.length ? this.send() : this.load());
      await this.countFullCards();
      this.failure = undefined;
      return !this.cancelPause && this.review().ready.length > 0;
    } catch (error) {
      this.failure = explain(error);
      // With nothing to send, the next look at the design is soon enough.
      if (partsIn(this.review().changes).length) throw error;
      return false;
    } finally {
      this.publish();
    }
  }

  private async load() {
    const saved = await this.parts.load();
    await this.update(this.draft, saved);
  }

  /** An edit back to the saved value goes too, since an earlier one that got no answer may yet arrive. */
  private async send() {
    const { changes, ready } = this.review();
    const fields = fieldsOf(ready);
    const [sent, expected] = [pick(this.draft.edits, fields), pick(this.saved, fields)];
    await this.update(mayReplace(this.draft, changes, ready));
    try {
      const saved = await this.parts.save(pick(changes, fields), expected);
      await this.update(withoutSent(this.draft, sent, saved), saved);
    } catch (error) {
      // The server clears away an upload that no design has used for a day.
      if (codeOf(error) === 'invalid')
        for (const slot of Object.values(this.pictures)) slot.lose(explain(error));
      if (codeOf(error) === 'design_changed') await this.load();
      if (isEqual(expected, pick(this.saved, fields))) throw error;
    }
  }

  private async countFullCards() {
    const goal = this.review().lowerGoal;
    if (!goal) return;
    this.fullCards = { goal, cards: await this.parts.countFullCards(goal) };
    if (!this.fullCards.cards) this.agreedGoal = goal;
  }

  private async update(draft: DesignDraft, saved?: Design) {
    if (this.closed) return;
    const writes = [
      saved && (this.partial || !isEqual(saved, this.saved)) && this.memory.keepSaved(saved),
      !isEqual(draft, this.draft) && this.memory.keepDraft(draft),
    ];
    this.draft = draft;
    this.saved = saved ?? this.saved;
    this.partial &&= !saved;
    this.publish();
    await Promise.all(writes);
    this.publish();
  }

  private publish() {
    if (this.closed) return;
    const { saved, draft, fullCards, pictures } = this;
    const inputs = { ...toInputs(saved), ...draft.edits };
    for (const slot of Object.values(pictures)) slot.follow(inputs[slot.field]);
    const { changes, errors, clashes, lowerGoal } = this.review();
    const state = {
      saved,
      partial: this.partial,
      inputs,
      preview: {
        ...saved,
        ...changes,
        logo_url: pictures.logo.source,
        stamp_image_url: pictures.stamp.source,
      },
      errors,
      unsaved: partsIn(draft.edits),
      clashes: this.partial ? [] : clashes,
      fullCards: fullCards && fullCards.goal === lowerGoal && !clashes.includes('goal') ? fullCards.cards : 0,
      failure: this.failure,
      pictures: { logo: pictures.logo.trouble, stamp: pictures.stamp.trouble },
      stored: !this.memory.failing,
    };
    if (isEqual(state, this.state)) return;
    this.state = state;
    this.changed.emit();
  }
}
