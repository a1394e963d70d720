import { z } from 'zod';
import { designSchema } from '../_shared/rules/pass-face.ts';
import { passMessageSchema, passSchema, walletSchema } from '../_shared/wallet/pass.ts';

/** One pass to bring up to date, or the class that a shop's Google passes share. */
export const jobSchema = z.object({
  /** The pass's serial, or the shop's id for its class. */
  target: z.string(),
  shop_id: z.string(),
  wallet: walletSchema,
  urgent: z.boolean(),
  version: z.int(),
  refusals: z.int(),
  /** Whether a worker has had it before, and whether that one reached a phone. */
  tried: z.boolean(),
  reached: z.boolean(),
  /** Null for a class. */
  pass: passSchema.nullable(),
  /** What a class holds. Null for a pass, and for a closed shop. */
  shared: z.object({ design: designSchema, messages: z.array(passMessageSchema) }).nullable(),
  /** The Apple phones that are still to be told. */
  devices: z.array(z.object({ id: z.string(), token: z.string() })),
  /** The ids of the messages that are still to be announced. */
  news: z.array(z.string()),
  messages_changed: z.boolean(),
  announced_today: z.int(),
});
export type Job = z.infer<typeof jobSchema>;

export const messagesOf = ({ pass, shared }: Job) => (pass?.card ?? shared)?.messages ?? [];
