import type { FaultCode } from '@rules/faults';
import type { PictureKind } from '@rules/pictures';
import { logError } from '../error-log';
import { codeOf, explain } from '../fault';
import type { Clock } from '../till/server-clock';
import { SyncLoop } from '../till/sync-loop';
import type { DesignMemory } from './memory';
import type { PictureTrouble } from './state';

const PICTURE_FIELDS = { logo: 'logo_url', stamp: 'stamp_image_url' } as const;

/** A picture is saved as its path in the bucket, which survives a change of domain. On the device it has a URI. */
export const isLocalPicture = (picture: string) => picture.includes(':');

/** Pictures are PNGs in base 64. */
export interface PictureSlotParts {
  clock: Clock;
  upload(kind: PictureKind, png: string): Promise<string>;
  fetchPicture(name: string): Promise<string>;
}

/** Each try may cost two megabytes. */
const LONGEST_WAIT_MS = 300_000;
/** The picture itself is at fault, so no retry can help. */
const UNUSABLE: FaultCode[] = ['bad_picture', 'invalid', 'too_large'];

interface Held {
  name: string;
  png?: string;
  /** Made once, since every keystroke asks for it. */
  uri?: string;
  /** Where an unsent picture has been uploaded to. */
  path?: string;
  failure?: string;
}

/** The logo or the stamp image. It is kept on the device for use offline, and uploaded apart from other edits. */
export class PictureSlot {
  readonly field;
  readonly loop: SyncLoop;
  held?: Held;
  private refusal?: string;

  constructor(
    readonly kind: PictureKind,
    private readonly parts: PictureSlotParts,
    private readonly memory: DesignMemory,
    private readonly on: { change(): void; uploaded(): void; unusable(): void },
  ) {
    this.field = PICTURE_FIELDS[kind];
    this.loop = new SyncLoop(
      parts.clock,
      () => this.upload().then(() => false),
      () => LONGEST_WAIT_MS,
    );
  }

  /** What to draw. */
  get source() {
    const { held } = this;
    if (held?.png) return (held.uri ??= `data:image/png;base64,${held.png}`);
    return held && !isLocalPicture(held.name) ? held.name : null;
  }

  get awaitsUpload() {
    return Boolean(this.held && isLocalPicture(this.held.name) && !this.held.path);
  }

  get trouble(): PictureTrouble {
    return { failure: this.held?.failure, refusal: this.refusal };
  }

  choose(name: string, png: string) {
    this.held = { name, png };
    this.refusal = undefined;
    void this.memory.keepPicture(name, png).then(this.on.change);
    void this.loop.request();
  }

  /** Takes up the picture that the design names now. */
  follow(name: string | null) {
    const { held } = this;
    if (name === (held?.name ?? null)) return;
    if (name && name === held?.path && held.png) return this.choose(name, held.png);
    this.held = name ? { name } : undefined;
    void this.sync();
  }

  /** Forgets an upload, so that the next sync makes it again. */
  lose(failure: string) {
    if (this.held?.path) this.held = { ...this.held, path: undefined, failure };
  }

  async sync() {
    if (this.awaitsUpload) await this.loop.request();
    else if (this.held) this.load(this.held).catch((error: unknown) => logError(error, 'design'));
  }

  private async load(held: Held) {
    if (held.png) return held.png;
    const kept = await this.memory.readPicture(held.name);
    held.png = kept ?? (await this.parts.fetchPicture(held.name));
    if (!kept) await this.memory.keepPicture(held.name, held.png);
    this.on.change();
    return held.png;
  }

  private async upload() {
    const { held } = this;
    if (!held || !this.awaitsUpload) return;
    try {
      held.path = await this.parts.upload(this.kind, await this.load(held));
      held.failure = undefined;
      this.on.uploaded();
    } catch (error) {
      if (held !== this.held) return;
      if (UNUSABLE.includes(codeOf(error))) {
        this.refusal = explain(error);
        return this.on.unusable();
      }
      held.failure = explain(error);
      this.on.change();
      if (codeOf(error) !== 'too_many_pictures') throw error;
    }
  }
}
