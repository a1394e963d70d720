import { z } from 'zod';
import { type Design, designSchema } from '@rules/pass-face';
import { userKey } from '../account/records';
import { logStorageFailure } from '../error-log';
import { createMutex } from '../mutex';
import { type DeviceStorage, parseStored } from '../storage';
import { CACHE } from '../till/keys';
import { type DesignDraft, NO_EDITS, partsIn, replacesSchema } from './draft';
import { inputsSchema } from './inputs';

/** Room for pictures, apart from the storage that the till's queue needs. */
export interface PictureFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string | undefined>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface DesignMemoryParts {
  userId: string;
  shop: { id: string };
  storage: DeviceStorage;
  files: PictureFiles;
}

const NAME = 'design';

// Release 1.0.0 stored the edits alone. Nothing says what they may replace, so the owner is asked.
const storedDraft = inputsSchema.partial().extend({
  replaces: replacesSchema.catch({}),
  shop: z.string().optional(),
});

const fileName = (picture: string) => picture.replace(/\W/g, '-');

/** What the device keeps of a design. When that fails, Design goes on in memory and says so. */
export class DesignMemory {
  failing = false;
  private readonly inTurn = createMutex();
  private readonly draftKey: string;
  private readonly savedKey: string;

  constructor(private readonly parts: DesignMemoryParts) {
    this.draftKey = userKey(parts.userId, NAME);
    this.savedKey = `${CACHE}${parts.shop.id}.${NAME}`;
  }

  async read() {
    const { storage, shop: own } = this.parts;
    const texts = new Map(await this.attempt(() => storage.multiGet([this.draftKey, this.savedKey])));
    const {
      replaces = {},
      shop = own.id,
      ...edits
    } = parseStored(storedDraft, texts.get(this.draftKey)) ?? {};
    return {
      draft: shop === own.id ? { edits, replaces } : NO_EDITS,
      saved: parseStored(designSchema, texts.get(this.savedKey)),
    };
  }

  keepDraft({ edits, replaces }: DesignDraft) {
    const { storage, shop } = this.parts;
    return this.attempt(async () => {
      if (partsIn(edits).length)
        return storage.multiSet([[this.draftKey, JSON.stringify({ ...edits, replaces, shop: shop.id })]]);
      await storage.multiRemove([this.draftKey]);
      this.failing = false;
    });
  }

  keepSaved(design: Design) {
    return this.attempt(() => this.parts.storage.multiSet([[this.savedKey, JSON.stringify(design)]]));
  }

  readPicture(name: string) {
    return this.attempt(() => this.parts.files.read(fileName(name)));
  }

  keepPicture(name: string, png: string) {
    return this.attempt(() => this.parts.files.write(fileName(name), png));
  }

  /** Removes the pictures that no stored design names, whichever account's it is. */
  dropUnusedPictures() {
    const { storage, files } = this.parts;
    return this.attempt(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.endsWith(`.${NAME}`));
      const named = keys.length ? fileName((await storage.multiGet(keys)).join()) : '';
      for (const name of await files.names()) if (!named.includes(name)) await files.remove(name);
    });
  }

  private attempt<T>(job: () => Promise<T>) {
    return this.inTurn(job).catch((cause: unknown) => {
      this.failing = true;
      logStorageFailure(cause, 'design', 'The design could not be stored.');
      return undefined;
    });
  }
}
