import { z } from 'zod';
import { isTopic, type Topic } from './topics';

export const draftSchema = z.object({
  topic: z.custom<Topic>(isTopic),
  words: z.string(),
  reference: z.string().regex(/^SF-[0-9A-Z]{6}$/),
  withDetails: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;
