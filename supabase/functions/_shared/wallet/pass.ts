import { z } from 'zod';
import { Constants } from '../database-types.ts';
import { designSchema } from '../rules/pass-face.ts';

const walletSchema = z.enum(Constants.public.Enums.card_platform);
export type Wallet = z.infer<typeof walletSchema>;

const cardSchema = z.object({
  stamps: z.int(),
  rewards_open: z.int(),
  design: designSchema,
  message: z.object({ text: z.string(), sent: z.string() }).nullable(),
});
export type PassCard = z.infer<typeof cardSchema>;

/** A pass as the database describes it. A voided one has no card. */
export const passSchema = z.object({
  serial: z.string(),
  platform: walletSchema,
  secret: z.string(),
  modified: z.string(),
  card: cardSchema.nullable(),
});
export type Pass = z.infer<typeof passSchema>;
