import type { Design } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { type DesignPart, partsIn } from './draft';
import type { Inputs } from './inputs';

export interface PictureTrouble {
  /** Why the picture has not been uploaded yet. */
  failure?: string;
  /** Why the last picture was given up. */
  refusal?: string;
}

export interface DesignState {
  /** As the server last told it. */
  saved: Design;
  /** Until the design has been loaded once, `saved` is the till's record, which has no logo or location. */
  partial: boolean;
  inputs: Inputs;
  /** With every valid edit. A picture that the device has is a data URI. */
  preview: Design;
  errors: Partial<Record<keyof Inputs, string>>;
  unsaved: DesignPart[];
  /** Edits that would overwrite a save that the owner has not seen. */
  clashes: DesignPart[];
  /** While a lower goal waits for the owner's word: the cards that it would make full. */
  fullCards: number;
  /** Why the last try to save or load failed. */
  failure?: string;
  pictures: Record<PictureKind, PictureTrouble>;
  /** Whether the edits would outlive a restart. */
  stored: boolean;
}

export function saveProgress({ unsaved, clashes, fullCards, errors, failure, pictures }: DesignState) {
  const asked = fullCards ? [...clashes, 'goal'] : clashes;
  const invalid = partsIn(errors);
  if (unsaved.some((part) => !asked.includes(part) && !invalid.includes(part)))
    return failure || pictures.logo.failure || pictures.stamp.failure ? 'failed' : 'saving';
  return asked.length ? 'asking' : invalid.length ? 'invalid' : 'saved';
}
