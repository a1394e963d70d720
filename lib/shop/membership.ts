import { z } from 'zod';
import { Constants } from '../../types/database';

const { member_role, subscription_plan, subscription_status } = Constants.public.Enums;

// A newer server may know more values. A status that this app does not know stops no stamp: the server decides.
export const subscriptionSchema = z.object({
  status: z.enum(subscription_status).or(z.string().transform(() => 'active' as const)),
  trial_ends_at: z.string(),
  period_ends_at: z.string().nullable(),
  plan: z.enum(subscription_plan).nullable().catch(null),
  // 1.0.0 stored none of these.
  grace_ends_at: z.string().nullish(),
  store: z.string().nullish(),
  /** The plan that the store bills next. Null once it will bill no more. */
  renews_as: z.enum(subscription_plan).nullish().catch(undefined),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** What a till knows of its business. */
export const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  serial_prefix: z.string(),
  enrol_token: z.string(),
  stamp_goal: z.int().positive(),
  reward_text: z.string(),
  stamp_icon: z.string(),
  stamp_image_url: z.string().nullable(),
  color_bg: z.string(),
  color_fg: z.string(),
  subscription: subscriptionSchema,
});
export type Shop = z.infer<typeof shopSchema>;

export const membershipSchema = z.object({
  member: z.object({ id: z.string(), role: z.enum(member_role).catch('staff'), device_name: z.string() }),
  shop: shopSchema,
});
export type Membership = z.infer<typeof membershipSchema>;
export type Member = Membership['member'];
