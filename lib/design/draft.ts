/** Edits that the server does not have yet, and which of its values each may replace. */
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { z } from 'zod';
import type { Design } from '@rules/pass-face';
import { type Edits, type Inputs, inputsSchema } from './inputs';

type Field = keyof Inputs;

/** The fields of one part are saved together or wait together. No part waits for another. */
const PARTS = {
  name: ['name'],
  reward: ['reward_text'],
  goal: ['stamp_goal'],
  logo: ['logo_url'],
  stamp: ['stamp_icon', 'stamp_image_url'],
  background: ['color_bg'],
  ink: ['color_fg'],
  location: ['lat', 'lng'],
} satisfies Record<string, Field[]>;
export type DesignPart = keyof typeof PARTS;

export const fieldsOf = (parts: DesignPart[]): Field[] => parts.flatMap((part) => PARTS[part]);

export const partsIn = (fields: Partial<Record<Field, unknown>>) =>
  (Object.keys(PARTS) as DesignPart[]).filter((part) => PARTS[part].some((field) => field in fields));

export const replacesSchema = z.partialRecord(inputsSchema.keyof(), z.array(z.unknown()));

export interface DesignDraft {
  edits: Edits;
  /** What the owner saw on starting an edit, and whatever this device has sent since, which may have arrived. */
  replaces: z.infer<typeof replacesSchema>;
}
export const NO_EDITS: DesignDraft = { edits: {}, replaces: {} };

export function mayReplace({ edits, replaces }: DesignDraft, values: Partial<Design>, parts: DesignPart[]) {
  const more = { ...replaces };
  for (const field of fieldsOf(parts).filter((field) => field in values))
    more[field] = [...new Set(replaces[field]).add(values[field])];
  return { edits, replaces: more };
}

export function withEdits(draft: DesignDraft, saved: Design, change: Edits): DesignDraft {
  const begun = partsIn(change).filter((part) => !partsIn(draft.edits).includes(part));
  return mayReplace({ ...draft, edits: { ...draft.edits, ...change } }, saved, begun);
}

export const withoutParts = ({ edits, replaces }: DesignDraft, parts: DesignPart[]): DesignDraft => ({
  edits: omit(edits, fieldsOf(parts)),
  replaces: omit(replaces, fieldsOf(parts)),
});

/** The server has taken `sent`. A part that was edited again meanwhile starts anew, from what is saved now. */
export function withoutSent(draft: DesignDraft, sent: Edits, saved: Design) {
  const editedAgain = partsIn(sent).filter(
    (part) => !isEqual(pick(draft.edits, PARTS[part]), pick(sent, PARTS[part])),
  );
  return withEdits(withoutParts(draft, partsIn(sent)), saved, pick(draft.edits, fieldsOf(editedAgain)));
}

/** The parts in which `changes` would overwrite something that the owner has not seen. */
export function clashesOf({ replaces }: DesignDraft, saved: Design, changes: Partial<Design>) {
  const clashes = (field: Field) =>
    field in changes && changes[field] !== saved[field] && !replaces[field]?.includes(saved[field]);
  return partsIn(changes).filter((part) => PARTS[part].some(clashes));
}
