import { colord } from 'colord';
import { z } from 'zod';
import { type Design, designSchema } from '@rules/pass-face';
import { FIELDS } from '../text/fields';
import { readLocation } from './location';

/** A design as its form holds it: what was typed, valid or not. */
export const inputsSchema = designSchema
  .omit({ id: true, type: true })
  .extend({ lat: z.string(), lng: z.string() });
export type Inputs = z.infer<typeof inputsSchema>;
export type Edits = Partial<Inputs>;

const colour = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/\s/g, '').replace(/^#?/, '#'))
  .pipe(z.string().regex(/^#([0-9a-f]{3}){1,2}$/i, 'Enter 3 or 6 hex digits, such as #0A7 or 00AA77.'))
  .transform((hex) => colord(hex).toHex().toUpperCase());

const TEXT_RULES = {
  name: FIELDS.businessName,
  reward_text: FIELDS.reward,
  color_bg: colour,
  color_fg: colour,
};

export const toInputs = (design: Design): Inputs => ({
  ...design,
  lat: `${design.lat ?? ''}`,
  lng: `${design.lng ?? ''}`,
});

/** Sorts edits into changes to save and errors to show, so that one bad field holds up no other. */
export function readEdits(saved: Design, edits: Edits) {
  const { lat, lng, ...rest } = edits;
  const location =
    lat === undefined && lng === undefined ? {} : readLocation({ ...toInputs(saved), ...edits });
  const changes: Partial<Design> = { ...rest, ...location.place };
  const errors: Partial<Record<keyof Inputs, string>> = { ...location.errors };

  for (const field of Object.keys(TEXT_RULES) as (keyof typeof TEXT_RULES)[]) {
    if (edits[field] === undefined) continue;
    const { data, error } = TEXT_RULES[field].safeParse(edits[field]);
    if (error) {
      delete changes[field];
      errors[field] = error.issues[0]?.message;
    } else changes[field] = data;
  }
  return { changes, errors };
}
