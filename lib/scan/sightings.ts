import { SAME_VISIT_MS } from './stamp-on-scan';

/** Longer than the gap between two readings of a code that is held still, on the slowest camera. */
export const OUT_OF_VIEW_MS = 1500;
/** How long a camera that has just started may take to read what lies before it. */
export const WARM_UP_MS = 3000;

/** Turns a camera's stream of readings into one event each time a code comes into view. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();
  private startedAt = -Infinity;

  constructor(private readonly now: () => number) {}

  cameraStarted() {
    this.startedAt = this.now();
  }

  isInView(text: string) {
    return this.since(this.lastSeen.get(text)) <= OUT_OF_VIEW_MS;
  }

  /** A code that is `back` may have lain there all along, behind another card or while the camera was off. */
  note(text: string): 'still' | 'back' | 'new' {
    const [still, seenLately] = [this.isInView(text), this.since(this.lastSeen.get(text)) < SAME_VISIT_MS];
    this.lastSeen.set(text, this.now());
    if (still) return 'still';
    for (const [code, seen] of this.lastSeen)
      if (this.since(seen) > SAME_VISIT_MS) this.lastSeen.delete(code);
    return seenLately || this.since(this.startedAt) < WARM_UP_MS ? 'back' : 'new';
  }

  /** Seen, but not served yet: it is `back` at its next reading. */
  putOff(text: string) {
    this.lastSeen.set(text, this.now() - OUT_OF_VIEW_MS - 1);
  }

  private since(moment = -Infinity) {
    return this.now() - moment;
  }
}
