import { z } from 'zod';
import { Constants } from '../database-types.ts';
import { designSchema } from '../rules/pass-face.ts';

export const walletSchema = z.enum(Constants.public.Enums.card_platform);
export type Wallet = z.infer<typeof walletSchema>;

export const passMessageSchema = z.object({
  id: z.string(),
  kind: z.enum(Constants.public.Enums.message_kind),
  text: z.string(),
  /** Its date in words, in the shop's time zone. */
  sent: z.string(),
  until: z.string().nullable(),
  /** Whether it is the last one that the card was sent. */
  latest: z.boolean(),
});
export type PassMessage = z.infer<typeof passMessageSchema>;

const cardSchema = z.object({
  stamps: z.int(),
  rewards_open: z.int(),
  design: designSchema,
  /** Newest first. */
  messages: z.array(passMessageSchema),
});
export type PassCard = z.infer<typeof cardSchema>;

/** A pass as the database describes it. A voided one has no card, and so no platform. */
export const passSchema = z.object({
  serial: z.string(),
  secret: z.string(),
  shop_id: z.string(),
  platform: walletSchema.nullable(),
  /** Null when it is not known whether Google took it. */
  in_google: z.boolean().nullable(),
  modified: z.string(),
  card: cardSchema.nullable(),
});
export type Pass = z.infer<typeof passSchema>;
